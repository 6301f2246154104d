import { DAY_MS } from '../common/dates';

// The rules hold the same figures.
export const MAX_LIVE_PUBLIC_PORTFOLIOS = 5;
export const MAX_PUBLICATIONS_PER_WINDOW = 5;
export const PUBLICATION_WINDOW_DAYS = 30;
export const MAX_ENTRIES_PER_DAY = 10;

/** `users/{uid}/limits/publications`. The owner advances it in the commit that publishes a public portfolio. */
export interface Publications<Instant> {
  count: number;
  lastId: string;
  /** Of the last five, as a ring buffer keyed by slot. */
  times: Partial<Record<string, Instant>>;
  /** The public portfolios that are live. Only the server removes one, when it closes. */
  liveIds: string[];
}

export const NO_PUBLICATIONS: Publications<never> = { count: 0, lastId: '', times: {}, liveIds: [] };

export function publicationsPath(uid: string): string {
  return `users/${uid}/limits/publications`;
}

export function withPublication<Instant>(
  { count, times, liveIds }: Publications<Instant>,
  id: string,
  at: Instant,
): Publications<Instant> {
  return {
    count: count + 1,
    lastId: id,
    times: { ...times, [count % MAX_PUBLICATIONS_PER_WINDOW]: at },
    liveIds: [...liveIds, id],
  };
}

/** When the next public portfolio may be published. Null before the fifth. */
export function nextPublicationAtMs({ count, times }: Publications<number>): number | null {
  const oldestMs = times[count % MAX_PUBLICATIONS_PER_WINDOW];
  return oldestMs === undefined ? null : oldestMs + PUBLICATION_WINDOW_DAYS * DAY_MS;
}
