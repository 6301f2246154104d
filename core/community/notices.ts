import type { Role } from '../user/user';

/** What can happen to a post, a reply, a live comment or a portfolio. */
export type ContentOutcome = 'hidden' | 'autoHidden' | 'restored';

export type ModerationOutcome =
  | ContentOutcome
  | 'banned'
  | 'unbanned'
  | 'plannerApproved'
  | 'plannerDeclined'
  | 'plannerRevoked'
  | 'reportUpheld'
  | 'reportDismissed';

export interface ReplyPayload {
  kind: 'reply';
  postId: string;
  replyId: string;
  excerpt: string;
  /** Notices stored by 0.2.1 lack these three. */
  from?: { name: string; role: Role };
  postTitle?: string;
  /** It answers the reader's own reply, and not their post. */
  isAnswer?: boolean;
}

export interface ModerationPayload {
  kind: 'moderation';
  outcome: ModerationOutcome;
  reason: string;
  postId: string | null;
  /** What was hidden or restored. Notices stored by 0.2.1 lack it. */
  content?: { path: string; excerpt: string };
}

export type CommunityPayload = ReplyPayload | ModerationPayload;
