import { errorKindOf } from '../common/errors';
import { fetchDoc } from '../common/firebase/firebase';

/** Null if the document is missing, or if the rules deny it because it is not published. */
export function fetchPublished<Doc>(path: string): Promise<Doc | null> {
  return fetchDoc<Doc>(path).catch((error: unknown) => {
    if (errorKindOf(error) === 'denied') return null;
    throw error;
  });
}
