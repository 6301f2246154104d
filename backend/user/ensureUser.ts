import type { Auth } from 'firebase-admin/auth';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { paths } from '@/core/common/documents/paths';
import {
  MAX_DISPLAY_NAME_LENGTH,
  neutralNameOf,
  type EnsureUserReply,
  type EnsureUserRequest,
  type User,
} from '@/core/user/user';
import { accountClosedError } from '../common/calls';
import { syncClaims } from './claims';
import { displayNameSchema, nameErrorOf } from './nameCheck';

const requestSchema: z.ZodType<EnsureUserRequest> = z.object({ displayName: displayNameSchema.nullable() });

export function newUser(uid: string, displayName: string | null): User<Timestamp> {
  return {
    id: uid,
    displayName: displayName ?? neutralNameOf(uid),
    role: 'investor',
    avatarUrl: null,
    createdAt: Timestamp.now(),
    bannedUntil: null,
    deleted: false,
  };
}

/** Creates the caller's user document if it is missing, and brings their role claim into line with it. */
export async function ensureUser(
  db: Firestore,
  auth: Auth,
  request: CallableRequest<unknown>,
): Promise<EnsureUserReply> {
  if (!request.auth) throw new HttpsError('unauthenticated', 'Sign in first.');
  const { data } = requestSchema.safeParse(request.data);
  if (!data) throw new HttpsError('invalid-argument', `A name has 1 to ${MAX_DISPLAY_NAME_LENGTH} characters.`);

  // A token outlives its account by up to an hour.
  const { uid } = request.auth;
  const [account] = (await auth.getUsers([{ uid }])).users;
  if (!account || account.disabled) throw accountClosedError();

  const ref = db.doc(paths.user(uid));
  const user = await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(ref)).data() as User<Timestamp> | undefined;
    if (stored) return stored;
    // The sign-up form has checked the name. An account that got past it still needs a document.
    const isAllowed = data.displayName !== null && (await nameErrorOf(db, data.displayName)) === null;
    const created = newUser(uid, isAllowed ? data.displayName : null);
    transaction.create(ref, created);
    return created;
  });
  if (user.deleted) throw accountClosedError();

  const { displayName, role } = user;
  if (account.customClaims?.role !== role) await syncClaims({ db, auth }, uid);
  return { displayName, role };
}
