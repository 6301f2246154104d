import type { Auth } from 'firebase-admin/auth';
import { newUser } from '@/backend/user/ensureUser';
import type { Server } from '@/backend/common/server';
import { paths } from '@/core/common/documents/paths';
import { TEST_LOGINS, type TestLogin } from './logins';

export async function uidOf(auth: Auth, { email }: TestLogin): Promise<string> {
  return (await auth.getUserByEmail(email)).uid;
}

/** Returns the new user's uid. */
export async function createLogin(
  { db, auth }: Server,
  { email, password, displayName, role }: Omit<TestLogin, 'about'>,
): Promise<string> {
  const { uid } = await auth.createUser({ email, password });
  await db.doc(paths.user(uid)).set({ ...newUser(uid, displayName), role });
  await auth.setCustomUserClaims(uid, { role });
  return uid;
}

/** Creates the test logins that do not exist yet, and leaves the others as their users left them. */
export async function seedLogins(server: Server): Promise<void> {
  for (const login of Object.values(TEST_LOGINS)) {
    const { users } = await server.auth.getUsers([{ email: login.email }]);
    if (users.length === 0) await createLogin(server, login);
  }
}
