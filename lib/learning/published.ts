import { failureOf } from '../common/failures';
import { fetchDoc } from '../common/firebase/firebase';

/** Null too for what staff have not published, which the rules refuse to show. */
export function fetchPublished<Doc>(path: string): Promise<Doc | null> {
  return fetchDoc<Doc>(path).catch((error: unknown) => {
    if (failureOf(error) === 'refused') return null;
    throw error;
  });
}
