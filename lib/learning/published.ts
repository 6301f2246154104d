import { errorKindOf } from '../common/errors';
import { fetchDoc } from '../common/firebase/firebase';

/** Null too for what staff have not published, which the rules refuse to show. */
export function fetchPublished<Doc>(path: string): Promise<Doc | null> {
  return fetchDoc<Doc>(path).catch((error: unknown) => {
    if (errorKindOf(error) === 'denied') return null;
    throw error;
  });
}
