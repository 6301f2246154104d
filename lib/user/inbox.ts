import { doc, getCount, limit, query, writeBatch } from 'firebase/firestore/lite';
import { noticePath } from '@/core/user/notices/notice';
import { unreadOf } from '@/core/user/notices/queries';
import { firebase } from '../common/firebase/firebase';
import { overNetwork } from '../common/network';
import { queryOf } from '../common/firebase/queryOf';

/** One read, whatever the count. */
export async function countUnread(uid: string, maxCount: number): Promise<number> {
  const counted = await overNetwork(() => getCount(query(queryOf(firebase().db, unreadOf(uid)), limit(maxCount))));
  return counted.data().count;
}

export function markRead(uid: string, ids: readonly string[]): Promise<void> {
  const { db } = firebase();
  const batch = writeBatch(db);
  for (const id of ids) batch.update(doc(db, noticePath(uid, id)), { isRead: true });
  return overNetwork(() => batch.commit());
}
