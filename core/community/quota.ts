import { MINUTE_MS } from '../common/dates';

/** How many posts, replies, comments or reports one time window allows. The rules have the same figures. */
export const WRITES_PER_WINDOW = 10;

export const WINDOW_MINUTES = { posts: 60, replies: 5, comments: 1, reports: 10 } as const;

export type QuotaKind = keyof typeof WINDOW_MINUTES;

/** `users/{uid}/quotas/{kind}`: the times of the last ten writes, as a ring buffer keyed by slot. */
export interface Quota<Instant> {
  count: number;
  lastPath: string;
  times: Partial<Record<string, Instant>>;
}

export const UNUSED_QUOTA: Quota<never> = { count: 0, lastPath: '', times: {} };

export function quotaPath(uid: string, kind: QuotaKind): string {
  return `users/${uid}/quotas/${kind}`;
}

export function nextSlotOf({ count }: Quota<unknown>): number {
  return count % WRITES_PER_WINDOW;
}

/** When the next write is allowed, on the server's clock. Null while the ring has a slot that was never used. */
export function freeAtMs(quota: Quota<number>, kind: QuotaKind): number | null {
  const oldestMs = quota.times[nextSlotOf(quota)];
  return oldestMs === undefined ? null : oldestMs + WINDOW_MINUTES[kind] * MINUTE_MS;
}
