export type ModerationOutcome =
  | 'hidden'
  | 'autoHidden'
  | 'restored'
  | 'banned'
  | 'unbanned'
  | 'plannerApproved'
  | 'plannerDeclined'
  | 'plannerRevoked'
  | 'reportUpheld'
  | 'reportDismissed';

export type CommunityPayload =
  | { kind: 'reply'; postId: string; replyId: string; excerpt: string }
  | { kind: 'moderation'; outcome: ModerationOutcome; reason: string; postId: string | null };
