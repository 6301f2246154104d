import type { Call } from '../common/documents/call';
import type { RecordSummary } from '../portfolios/record/summary';

export type Role = 'investor' | 'planner' | 'moderator';

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_BIO_LENGTH = 160;
export const MAX_BLOCKED_USERS = 500;
export const MAX_CREDENTIAL_LENGTH = 80;

/** `users/{id}`, which anyone may read, so it holds no e-mail. `Instant` is the reading SDK's Timestamp. */
export interface User<Instant> {
  id: string;
  displayName: string;
  role: Role;
  avatarUrl: string | null;
  createdAt: Instant;
  bannedUntil: Instant | null;
  deleted: boolean;
  /** These are absent until they are first set. */
  searchKey?: string;
  /** What a moderator checked before approving a planner. */
  credential?: { text: string; checkedAt: Instant };
  bio?: string;
  followerCount?: number;
  postCount?: number;
  recordSummary?: RecordSummary;
  /** A deleted account whose data is not all gone yet. */
  isErasing?: boolean;
}

/** The idempotent callable that creates the caller's user document and sets their role claim. */
export const ENSURE_USER = 'ensureUser';

export interface EnsureUserRequest {
  /** Used only when the document is new. Without it the server picks a neutral name. */
  displayName: string | null;
}

export type EnsureUserReply = Pick<User<never>, 'displayName' | 'role'>;

/** The user's document exists, and the deletion of their account has not begun. */
export function isOpenAccount<Doc extends { deleted?: unknown }>(user: Doc | null | undefined): user is Doc {
  return user?.deleted === false;
}

/** For a user with no name of their own. It is never made from the e-mail address, since anyone can read it. */
export function neutralNameOf(uid: string): string {
  return `Ringwood ${uid.slice(0, 6)}`;
}

/** A ban ends by itself. */
export function isBanned(bannedUntilMs: number | null, nowMs: number): bannedUntilMs is number {
  return bannedUntilMs !== null && bannedUntilMs > nowMs;
}

/** Stands in for the author of whatever outlasts their account. */
export const DELETED_USER_ID = 'deleted-user';

export const DELETE_ACCOUNT: Call<null> = { name: 'community-deleteAccount' };
