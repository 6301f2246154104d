import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { chunksOf } from '@/core/common/collections/chunks';
import { communityPaths } from '@/core/community/paths';
import { noticePath, type Notice, type NoticePayload } from '@/core/user/notices/notice';
import { paths } from '@/core/common/documents/paths';
import { isOpenAccount } from '@/core/user/user';

export interface NewNotice extends Pick<Notice<never>, 'id' | 'news' | 'fromId'> {
  /** Whether it takes the place of a notice with the same id, and so turns it unread again. */
  replaces?: (earlier: NoticePayload) => boolean;
}

const INBOXES_PER_COMMIT = 200;
const PARALLEL_COMMITS = 4;

/** Uses a transaction, so that no notice is left in the inbox of an account that is being deleted. */
function deliverBatch(db: Firestore, uids: readonly string[], { replaces, ...delivery }: NewNotice): Promise<void> {
  const { fromId } = delivery;
  const notice: Notice<FieldValue> = { ...delivery, isRead: false, at: FieldValue.serverTimestamp() };
  const pathsToRead = [
    ...uids.map((uid) => noticePath(uid, delivery.id)),
    ...uids.map(paths.user),
    ...(fromId === null ? [] : [...uids.map(communityPaths.blocks), paths.user(fromId)]),
  ];
  return db.runTransaction(async (transaction) => {
    const fieldMask = ['deleted', 'news', 'userIds'];
    const snapshots = await transaction.getAll(...pathsToRead.map((path) => db.doc(path)), { fieldMask });
    const [existingNotices, recipients, blockLists = [], senders = []] = chunksOf(snapshots, uids.length);
    if (!senders.every((sender) => isOpenAccount(sender.data()))) return;
    existingNotices.forEach((existing, index) => {
      const isNews = !existing.exists || replaces?.(existing.get('news') as NoticePayload);
      const isBlocked = (blockLists.at(index)?.get('userIds') as unknown[] | undefined)?.includes(fromId);
      if (isNews && !isBlocked && isOpenAccount(recipients[index].data())) transaction.set(existing.ref, notice);
    });
  });
}

/**
 * Puts a notice in these users' inboxes, once each however often it is called. A closed account gets and sends none,
 * and nobody gets one from a person they have blocked.
 */
export async function deliver(db: Firestore, uids: readonly string[], delivery: NewNotice): Promise<void> {
  const groups = chunksOf([...new Set(uids)], INBOXES_PER_COMMIT);
  await pMap(groups, (group) => deliverBatch(db, group, delivery), { concurrency: PARALLEL_COMMITS });
}
