import type { Firestore } from 'firebase-admin/firestore';
import { learningQueries } from '@/core/learning/queries';
import { bindQuery } from '@/core/common/documents/queryShape';
import { changeEach, deleteEach, queryOf } from '../common/queries';

/** Deletes the user's live comments, and releases their purchases for a new account to restore. It may be run again. */
export async function eraseLearning(db: Firestore, userId: string): Promise<void> {
  await deleteEach(queryOf(db, bindQuery(learningQueries.commentsBy, { userId })));
  for (const owned of [learningQueries.transactionsOwnedBy, learningQueries.storeAccountsOf])
    await changeEach(queryOf(db, bindQuery(owned, { userId })), (batch, { ref }) =>
      batch.update(ref, { userId: null }),
    );
}
