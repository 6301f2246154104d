import { errorKindOf } from '../errors';
import { fetchDoc } from './firebase';

/** Null if the document is missing, or if the rules deny it because it is private, hidden or unpublished. */
export function fetchIfVisible<Doc>(path: string): Promise<Doc | null> {
  return fetchDoc<Doc>(path).catch((error: unknown) => {
    if (errorKindOf(error) === 'denied') return null;
    throw error;
  });
}
