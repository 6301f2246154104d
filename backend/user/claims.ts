import { isDeepStrictEqual } from 'node:util';
import type { Timestamp } from 'firebase-admin/firestore';
import { paths } from '@/core/common/documents/paths';
import { isOpenAccount, type User } from '@/core/user/user';
import { readDoc } from '../common/documents';
import type { Server } from '../common/server';

/** Copies a user's role and ban into their claims. It looks again after writing, in case it raced with a newer change. */
export async function syncClaims({ db, auth }: Pick<Server, 'db' | 'auth'>, uid: string): Promise<void> {
  const user = await readDoc<User<Timestamp>>(db, paths.user(uid));
  const [account] = (await auth.getUsers([{ uid }])).users;
  if (!isOpenAccount(user) || !account) return;
  const claims = { ...account.customClaims, role: user.role, bannedUntilMs: user.bannedUntil?.toMillis() ?? 0 };
  if (isDeepStrictEqual(account.customClaims, claims)) return;
  await auth.setCustomUserClaims(uid, claims);
  await syncClaims({ db, auth }, uid);
}
