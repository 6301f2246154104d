import type { AlertPayload } from '../alerts/alert';
import type { CommunityPayload } from '../../community/notices';

export interface RebalancePayload {
  kind: 'rebalance';
  portfolioKey: string;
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
