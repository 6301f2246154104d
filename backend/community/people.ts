import type { Firestore } from 'firebase-admin/firestore';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { communityQueries } from '@/core/community/queries';
import { searchKeyOf } from '@/core/community/text';
import { learningQueries } from '@/core/learning/queries';
import { isNameReserved, reservedNamePath, type ReservedName } from '@/core/user/reservedNames';
import { isOpenAccount, neutralNameOf, type User } from '@/core/user/user';
import { readDoc } from '../common/documents';
import { changeEach, queryOf } from '../common/queries';

/**
 * Makes a user searchable, and reserves the name of a moderator or a planner. Someone who has just got a reserved name
 * past the rules is given a neutral one. Someone who had it before it was reserved keeps it.
 */
export function indexPerson(db: Firestore, uid: string, { isRenamed = false } = {}): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const stored = await transaction.get(db.doc(paths.user(uid)));
    const user = stored.data() as User<unknown> | undefined;
    if (!isOpenAccount(user)) return;
    const reservation = await transaction.get(db.doc(reservedNamePath(user.displayName)));
    const held = await transaction.get(queryOf(db, bindQuery(communityQueries.namesReservedBy, { userId: uid })));
    const isTaken = isNameReserved(user.displayName, reservation.data() as ReservedName | undefined, uid);

    for (const { ref } of held.docs) transaction.delete(ref);
    if (user.role !== 'investor' && !isTaken) transaction.set(reservation.ref, { userId: uid } satisfies ReservedName);
    const displayName = isTaken && isRenamed ? neutralNameOf(uid) : user.displayName;
    // The planners' directory orders by followers, and a query leaves out whoever lacks that field.
    const { followerCount = 0 } = user;
    transaction.update(stored.ref, { displayName, searchKey: searchKeyOf(displayName), followerCount });
  });
}

/** A live comment carries its author's role, which must not outlast a revoked badge. */
export async function updateCommentBadges(db: Firestore, userId: string): Promise<void> {
  const user = await readDoc<User<unknown>>(db, paths.user(userId));
  if (!isOpenAccount(user)) return;
  await changeEach(queryOf(db, bindQuery(learningQueries.commentsBy, { userId })), (batch, { ref }) =>
    batch.update(ref, { authorRole: user.role }),
  );
}
