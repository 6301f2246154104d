import type { AlertNews } from '../alerts/alert';
import type { CommunityNews } from '../../community/notices';

export interface RebalanceNews {
  kind: 'rebalance';
  portfolioKey: string;
  name: string;
  isClosing: boolean;
  note: string | null;
}

export type News = RebalanceNews | CommunityNews | AlertNews;

/** `users/{uid}/inbox/{id}` */
export interface Notice<Instant> {
  id: string;
  news: News;
  /** The user whose doing it tells of. Deleting their account deletes it. */
  fromId: string | null;
  isRead: boolean;
  at: Instant;
}

/** A notice in the reader's language, with the route that it opens. */
export interface ToldNews {
  title: string;
  body: string;
  href: string;
}

export function noticePath(uid: string, id: string): string {
  return `users/${uid}/inbox/${id}`;
}
