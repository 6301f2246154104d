import type { FirebaseAuthError } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import pMap from 'p-map';
import { communityQueries } from '@/core/community/queries';
import { MINUTE_MS } from '@/core/common/dates';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import type { User } from '@/core/user/user';
import { callError } from '../common/calls';
import { eraseFromCommunity } from '../community/erase';
import { readDoc } from '../common/documents';
import { eraseLearning } from '../learning/erase';
import { erasePortfolios } from '../portfolios/erase';
import { queryOf } from '../common/queries';
import type { Server } from '../common/server';

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

/** All that remains of a deleted user. The rules read it to reject a token that has not expired yet. */
function tombstoneOf(id: string, isErasing: boolean): User<Timestamp> {
  const createdAt = Timestamp.fromMillis(0);
  return {
    id,
    displayName: '',
    role: 'investor',
    avatarUrl: null,
    createdAt,
    bannedUntil: null,
    deleted: true,
    isErasing,
  };
}

/** Every step can be repeated, so a run that is cut off is simply run again. */
async function erase({ db, auth }: Server, uid: string): Promise<void> {
  const user = db.doc(paths.user(uid));
  // The community goes last, because it also removes the user's id from the moderation log.
  for (const eraseFrom of [erasePortfolios, eraseLearning, eraseFromCommunity]) await eraseFrom(db, uid);
  for (const collection of await user.listCollections()) await db.recursiveDelete(collection);
  await auth.deleteUser(uid).catch((error: FirebaseAuthError) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await user.set(tombstoneOf(uid, false));
}

/** Open to a banned user too. Only starting needs the password, so anyone can finish their own deletion. */
export async function deleteAccount(server: Server, caller: CallableRequest['auth']): Promise<void> {
  if (!caller) throw new HttpsError('unauthenticated', 'Sign in first.');
  const path = paths.user(caller.uid);
  const isStarted = (await readDoc<User<Timestamp>>(server.db, path))?.deleted;
  if (!isStarted && server.clock() - caller.token.auth_time * 1000 > RECENT_SIGN_IN_MS)
    throw callError('signInAgain', 'Enter your password again first.');
  await server.db.doc(path).set(tombstoneOf(caller.uid, true));
  await erase(server, caller.uid);
}

export async function resumeDeletions(server: Server): Promise<void> {
  const { docs } = await queryOf(server.db, bindQuery(communityQueries.unfinishedDeletions, { isErasing: true })).get();
  await pMap(docs, ({ id }) => erase(server, id), { concurrency: 1, stopOnError: false });
}
