export type Role = 'investor' | 'planner' | 'moderator';

export const DISPLAY_NAME_MAX_LENGTH = 30;

/** `users/{id}`, which anyone may read, so it holds no e-mail. `Instant` is the reading SDK's Timestamp. */
export interface User<Instant> {
  id: string;
  displayName: string;
  role: Role;
  avatarUrl: string | null;
  createdAt: Instant;
  bannedUntil: Instant | null;
  deleted: boolean;
}

/** The idempotent callable that creates the caller's user document and sets their role claim. */
export const ENSURE_USER = 'ensureUser';

export interface EnsureUserRequest {
  /** Used only when the document is new. Without it the server picks a neutral name. */
  displayName: string | null;
}

export type EnsureUserReply = Pick<User<never>, 'displayName' | 'role'>;

/** A ban ends by itself. */
export function isBanned(bannedUntilMs: number | null, nowMs: number): boolean {
  return bannedUntilMs !== null && bannedUntilMs > nowMs;
}
