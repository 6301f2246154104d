import type { Call } from '../common/documents/call';
import type { Topic } from './circle';

/** A permanent ban is stored as one of a hundred years. */
export const BAN_DAYS = { day: 1, week: 7, month: 30, permanent: 36_500 } as const;

export type BanLength = keyof typeof BAN_DAYS;

export const MIN_STATEMENT_LENGTH = 20;
export const MAX_STATEMENT_LENGTH = 500;

/** `bans/{userId}`. The reason is kept out of the user's document, which anyone reads. */
export interface Ban<Instant> {
  userId: string;
  reason: string;
  until: Instant;
}

/** `applications/{userId}`: an investor asks to be a planner. Approval deletes it. */
export interface Application<Instant> {
  userId: string;
  statement: string;
  state: 'pending' | 'declined';
  /** Why it was declined. */
  reason: string;
  createdAt: Instant;
}

/** A `seen…` field says what the moderator's screen showed. The server rejects the command if that is out of date. */
export type ModerationCommand =
  | { action: 'hide'; targetPath: string; reason: string }
  | { action: 'restore' | 'dismiss'; targetPath: string; seenReason?: string | null }
  | { action: 'pin' | 'unpin' | 'feature' | 'unfeature'; postId: string }
  | { action: 'ban'; userId: string; length: BanLength; reason: string; seenUntilMs?: number | null }
  | { action: 'unban'; userId: string; seenUntilMs?: number | null }
  | { action: 'approvePlanner' | 'recordCredential'; userId: string; credential: string; seenStatement?: string }
  | { action: 'declinePlanner' | 'revokePlanner'; userId: string; reason: string }
  | { action: 'saveCircle'; circle: Topic; seenCircle?: Topic }
  | { action: 'blockWord' | 'allowWord'; word: string };

export type CommandOf<Field extends string> = Extract<ModerationCommand, Record<Field, unknown>>;

/** The reasons that the community's Cloud Functions give for rejecting a call. */
export const COMMUNITY_ERROR_REASONS = [
  'banned',
  'notModerator',
  'gone',
  'outdated',
  'nameReserved',
  'notOnSale',
  'staffAccount',
  'tooManyPins',
  'tooManyTopics',
  'tooManyWords',
  'nameTaken',
  'signInAgain',
] as const;

export const MODERATE: Call<ModerationCommand> = { name: 'community-moderate' };

/** A callable, because other people's replies and likes go with the post. */
export const DELETE_POST: Call<{ postId: string }> = { name: 'community-deletePost' };
