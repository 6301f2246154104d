import { getDocs, limit, query, startAfter } from 'firebase/firestore/lite';
import { PAGE_SIZE, type BoundQuery } from '@/core/common/documents/queryShape';
import { firebase } from './firebase';
import { withMillis } from './timestamps';
import { overNetwork } from '../network';
import { queryOf } from './queryOf';

/** Where a page starts: null for the first, then the last page's `next`, or the values of the query's order. */
export type Cursor = readonly unknown[] | null;

export interface Page<Doc> {
  docs: Doc[];
  /** Null after the last page. */
  next: Cursor;
}

export async function fetchPage<Doc>(
  boundQuery: BoundQuery,
  after: Cursor = null,
  size = PAGE_SIZE,
): Promise<Page<Doc> & { cursors: Cursor[] }> {
  const { docs } = await overNetwork(() => {
    const bounds = [...(after ? [startAfter(...after)] : []), limit(size)];
    return getDocs(query(queryOf(firebase().db, boundQuery), ...bounds));
  });
  const cursors = docs.map((snapshot) => [snapshot]);
  return { docs: docs.map((snapshot) => withMillis<Doc>(snapshot.data())), cursors, next: cursors[size - 1] ?? null };
}
