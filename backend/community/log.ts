import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { MODERATION_LOG, type ModerationLogEntry } from '@/core/community/log';

type Logged = Pick<ModerationLogEntry<never>, 'action' | 'moderatorId'> &
  Partial<Pick<ModerationLogEntry<never>, 'subjectId' | 'detail'>>;

/** In the action's own transaction, so that nothing is done unlogged. */
export function logAction(db: Firestore, transaction: Transaction, logged: Logged): void {
  const ref = db.collection(MODERATION_LOG).doc();
  const entry: ModerationLogEntry<FieldValue> = {
    id: ref.id,
    subjectId: null,
    detail: '',
    at: FieldValue.serverTimestamp(),
    ...logged,
  };
  transaction.create(ref, entry);
}
