import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { chunksOf } from '@/core/common/collections/chunks';
import { noticePath, type Notice } from '@/core/user/notices/notice';
import { paths } from '@/core/common/documents/paths';
import { isOpenAccount } from '@/core/user/user';

export type NewNotice = Pick<Notice<never>, 'id' | 'news' | 'fromId'>;

const INBOXES_PER_COMMIT = 200;
const PARALLEL_COMMITS = 4;

/** Uses a transaction, so that no notice is left in the inbox of an account that is being deleted. */
function deliverBatch(db: Firestore, uids: readonly string[], delivery: NewNotice): Promise<void> {
  const notice: Notice<FieldValue> = { ...delivery, isRead: false, at: FieldValue.serverTimestamp() };
  const pathsToRead = [
    ...uids.map((uid) => noticePath(uid, delivery.id)),
    ...uids.map(paths.user),
    ...(delivery.fromId === null ? [] : [paths.user(delivery.fromId)]),
  ];
  return db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...pathsToRead.map((path) => db.doc(path)), { fieldMask: ['deleted'] });
    const [existingNotices, recipients, senders = []] = chunksOf(snapshots, uids.length);
    if (!senders.every((sender) => isOpenAccount(sender.data()))) return;
    existingNotices.forEach(({ exists, ref }, index) => {
      if (!exists && isOpenAccount(recipients[index].data())) transaction.create(ref, notice);
    });
  });
}

/** Puts a notice in these users' inboxes, once each however often it is called. A closed account gets and sends none. */
export async function deliver(db: Firestore, uids: readonly string[], delivery: NewNotice): Promise<void> {
  const groups = chunksOf([...new Set(uids)], INBOXES_PER_COMMIT);
  await pMap(groups, (group) => deliverBatch(db, group, delivery), { concurrency: PARALLEL_COMMITS });
}
