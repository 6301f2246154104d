import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { noticePath, type Notice } from '@/core/notices/notice';
import { paths } from '@/core/paths';

export type Delivery = Pick<Notice<never>, 'id' | 'news' | 'fromId'>;

/** Puts a notice in these users' inboxes, once each however often it is called. A closed account gets and sends none. */
export async function deliver(db: Firestore, uids: readonly string[], delivery: Delivery): Promise<void> {
  for (const uid of uids) {
    await db.runTransaction(async (transaction) => {
      const people = [uid, delivery.fromId ?? uid].map((id) => db.doc(paths.user(id)));
      const [held, ...users] = await transaction.getAll(db.doc(noticePath(uid, delivery.id)), ...people);
      if (held.exists || users.some((user) => user.get('deleted') !== false)) return;
      const notice: Notice<FieldValue> = { ...delivery, isRead: false, at: FieldValue.serverTimestamp() };
      transaction.create(held.ref, notice);
    });
  }
}
