import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { MODERATION_LOG, type ModerationLogEntry } from '@/core/community/log';

type NewLogFields = Pick<ModerationLogEntry<never>, 'action' | 'moderatorId'> &
  Partial<Pick<ModerationLogEntry<never>, 'subjectId' | 'detail'>>;

/** Logs a staff action in that action's own transaction, so that none goes unlogged. */
export function logAction(db: Firestore, transaction: Transaction, fields: NewLogFields): void {
  const ref = db.collection(MODERATION_LOG).doc();
  const entry: ModerationLogEntry<FieldValue> = {
    id: ref.id,
    subjectId: null,
    detail: '',
    at: FieldValue.serverTimestamp(),
    ...fields,
  };
  transaction.create(ref, entry);
}
