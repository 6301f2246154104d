import type { AlertPayload } from '../alerts/alert';
import type { CommunityPayload } from '../../community/notices';

export interface RebalancePayload {
  kind: 'rebalance';
  portfolioKey: string;
  /** The log entry that it tells of. Absent from a notice that 0.2.1 stored. */
  seq?: number;
  /** Empty if a moderator had hidden the portfolio. */
  name: string;
  isClosing: boolean;
  note: string | null;
}

export type NoticePayload = RebalancePayload | CommunityPayload | AlertPayload;

/** `users/{uid}/inbox/{id}` */
export interface Notice<Instant> {
  id: string;
  news: NoticePayload;
  /** The user who caused the notice. Deleting their account deletes it. */
  fromId: string | null;
  isRead: boolean;
  at: Instant;
}

/** A notice in the reader's language, with the route that it opens. */
export interface NoticeText {
  title: string;
  body: string;
  href: string;
}

export function noticePath(uid: string, id: string): string {
  return `users/${uid}/inbox/${id}`;
}
