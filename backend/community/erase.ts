import { FieldValue, type Firestore, type Query } from 'firebase-admin/firestore';
import { communityPaths } from '@/core/community/paths';
import { communityQueries as queries } from '@/core/community/queries';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { DELETED_USER_ID } from '@/core/user/user';
import { changeEach, deleteEach, queryOf } from '../common/queries';
import { removePortfolioCards } from './evidence';
import { deleteAndClearQuotas } from './quotas';

/** The log's entries for these hold a planner's credential, which identifies them. */
const CREDENTIAL_ACTIONS: unknown[] = ['approvePlanner', 'recordCredential'];

function updateEach(query: Query, fields: Record<string, unknown>): Promise<void> {
  return changeEach(query, (batch, { ref }) => batch.update(ref, fields));
}

/** Removes a user from all documents outside `users/{uid}`. The triggers then correct the counts. */
export async function eraseFromCommunity(db: Firestore, uid: string): Promise<void> {
  const targetPath = paths.user(uid);
  await updateEach(queryOf(db, bindQuery(queries.allPostsOf, { authorId: uid })), { authorId: DELETED_USER_ID });
  await deleteEach(queryOf(db, bindQuery(queries.repliesOf, { authorId: uid })));
  await deleteEach(queryOf(db, bindQuery(queries.portfolioEventsOf, { authorId: [uid] })));
  await removePortfolioCards(db, uid);
  await deleteEach(queryOf(db, bindQuery(queries.namesReservedBy, { userId: uid })));
  const follows = queryOf(db, bindQuery(queries.followers, { targetType: 'user', targetId: uid }));
  await deleteAndClearQuotas(follows, 'follows');
  await updateEach(queryOf(db, bindQuery(queries.blockers, { userIds: uid })), {
    userIds: FieldValue.arrayRemove(uid),
  });
  await updateEach(queryOf(db, bindQuery(queries.followingLists, { followedIds: uid })), {
    followedIds: FieldValue.arrayRemove(uid),
  });
  await deleteAndClearQuotas(queryOf(db, bindQuery(queries.reportsOn, { targetPath })), 'reports');
  for (const path of [communityPaths.review(targetPath), communityPaths.application(uid), communityPaths.ban(uid)])
    await db.doc(path).delete();
  await updateEach(queryOf(db, bindQuery(queries.loggedBy, { moderatorId: uid })), { moderatorId: DELETED_USER_ID });
  await changeEach(queryOf(db, bindQuery(queries.loggedAbout, { subjectId: uid })), (batch, entry) => {
    const hasCredential = CREDENTIAL_ACTIONS.includes(entry.get('action'));
    batch.update(entry.ref, { subjectId: DELETED_USER_ID, ...(hasCredential && { detail: '' }) });
  });
}
