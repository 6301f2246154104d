export type Outcome =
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

export type CommunityNews =
  | { kind: 'reply'; postId: string; replyId: string; excerpt: string }
  | { kind: 'moderation'; outcome: Outcome; reason: string; postId: string | null };
