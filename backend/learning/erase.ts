import type { Firestore } from 'firebase-admin/firestore';
import { learningQueries } from '@/core/learning/queries';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { changeEach, deleteEach, queryOf } from '../common/queries';

/**
 * Deletes the user's live comments, unlinks their courses and sessions, and releases their purchases for a new account
 * to restore. It may be run again.
 */
export async function eraseLearning(db: Firestore, userId: string): Promise<void> {
  await deleteEach(queryOf(db, bindQuery(learningQueries.commentsBy, { userId })));
  for (const linked of [learningQueries.coursesLinkedTo, learningQueries.sessionsLinkedTo])
    await changeEach(queryOf(db, bindQuery(linked, { profilePath: paths.user(userId) })), (batch, { ref }) =>
      batch.update(ref, { profilePath: null }),
    );
  for (const owned of [learningQueries.transactionsOwnedBy, learningQueries.storeAccountsOf])
    await changeEach(queryOf(db, bindQuery(owned, { userId })), (batch, { ref }) =>
      batch.update(ref, { userId: null }),
    );
}
