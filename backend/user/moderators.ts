import { communityPaths } from '@/core/community/paths';
import { paths } from '@/core/common/documents/paths';
import { isOpenAccount } from '@/core/user/user';
import { logAction } from '../community/log';
import type { Server } from '../common/server';
import { syncClaims } from './claims';

/** Grants or revokes the moderator role. Only the operator's command calls this. */
export async function setModerator(
  server: Pick<Server, 'db' | 'auth'>,
  email: string,
  isModerator: boolean,
): Promise<void> {
  const { db, auth } = server;
  const [account] = (await auth.getUsers([{ email }])).users;
  const noAccount = new Error(`${email} has no account. Sign up in the app first.`);
  if (!account) throw noAccount;
  const { uid } = account;
  await db.runTransaction(async (transaction) => {
    const user = await transaction.get(db.doc(paths.user(uid)));
    if (!isOpenAccount(user.data())) throw noAccount;
    if (!isModerator && user.get('role') !== 'moderator') throw new Error(`${email} is not a moderator.`);
    transaction.update(user.ref, { role: isModerator ? 'moderator' : 'investor', bannedUntil: null });
    for (const pathOf of [communityPaths.ban, communityPaths.application]) transaction.delete(db.doc(pathOf(uid)));
    logAction(db, transaction, {
      action: isModerator ? 'grantModerator' : 'revokeModerator',
      moderatorId: null,
      subjectId: uid,
    });
  });
  await syncClaims(server, uid);
}
