import type { Timestamp } from 'firebase-admin/firestore';
import { HttpsError, onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import { z } from 'zod';
import type { CallErrorDetails } from '@/core/common/documents/call';
import { paths } from '@/core/common/documents/paths';
import { isBanned, isOpenAccount, type User } from '@/core/user/user';
import { readDoc } from './documents';
import type { Server } from './server';
import { DEFAULT_FUNCTION_OPTIONS } from './triggers';

export type Caller = User<Timestamp>;

/** A reader is anyone with an open account, banned or not. A writer is not banned. */
export type Access = 'reader' | 'writer' | 'moderator';

/** An error with a `reason`, which the app explains in the user's language. */
export function callError(reason: string, message: string): HttpsError {
  return new HttpsError('failed-precondition', message, { reason } satisfies CallErrorDetails);
}

/** It has a reason, since the app takes a bare 403 for a function that was left private. */
export function accountClosedError(): HttpsError {
  return new HttpsError('permission-denied', 'This account is closed.', { reason: 'accountClosed' });
}

function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const parsed = schema.safeParse(data);
  if (!parsed.success) throw new HttpsError('invalid-argument', z.prettifyError(parsed.error));
  return parsed.data;
}

/** A callable that is open to guests too. */
export function publicCall<Request, Reply>(
  { schema, ...options }: { schema: z.ZodType<Request> } & CallableOptions,
  handle: (request: Request) => Reply,
): object {
  return onCall({ ...DEFAULT_FUNCTION_OPTIONS, ...options }, ({ data }) => handle(parseRequest(schema, data)));
}

/** A token lives for an hour, so bans, deletions and roles are read from the user's document. */
async function requireAccess({ db, clock }: Server, access: Access, uid: string | undefined): Promise<Caller> {
  if (!uid) throw new HttpsError('unauthenticated', 'Sign in first.');
  const user = await readDoc<Caller>(db, paths.user(uid));
  if (!isOpenAccount(user)) throw accountClosedError();
  if (access !== 'reader' && isBanned(user.bannedUntil?.toMillis() ?? null, clock()))
    throw new HttpsError('permission-denied', 'This account is banned.', { reason: 'banned' });
  if (access === 'moderator' && user.role !== 'moderator')
    throw new HttpsError('permission-denied', 'Only moderators can do this.', { reason: 'notModerator' });
  return user;
}

/** A callable that checks who is calling, and then what they sent. */
export function guardedCall<Request, Reply>(
  server: Server,
  { access, schema, ...options }: { access: Access; schema: z.ZodType<Request> } & CallableOptions,
  handle: (request: Request, caller: Caller) => Promise<Reply>,
): CallableFunction<unknown, Promise<Reply>> {
  return onCall<unknown, Promise<Reply>>({ ...DEFAULT_FUNCTION_OPTIONS, ...options }, async ({ auth, data }) => {
    const caller = await requireAccess(server, access, auth?.uid);
    return handle(parseRequest(schema, data), caller);
  });
}
