import type { Auth } from 'firebase-admin/auth';
import { newUser } from '@/backend/user/ensureUser';
import type { Server } from '@/backend/common/server';
import { paths } from '@/core/common/documents/paths';
import { TEST_LOGINS, type TestLogin } from './logins';

export async function uidOf(auth: Auth, { email }: TestLogin): Promise<string> {
  return (await auth.getUserByEmail(email)).uid;
}

/** Creates the test logins that do not exist yet, and leaves the others as their users left them. */
export async function seedLogins({ db, auth }: Server): Promise<void> {
  for (const { email, password, displayName, role } of Object.values(TEST_LOGINS)) {
    if ((await auth.getUsers([{ email }])).users.length > 0) continue;
    const { uid } = await auth.createUser({ email, password });
    await db.doc(paths.user(uid)).set({ ...newUser(uid, displayName), role });
    await auth.setCustomUserClaims(uid, { role });
  }
}
