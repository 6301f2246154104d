import { MINUTE_MS } from '../common/dates';

/** How many writes of each kind a user may make in any window of time. quotas.rules has the same figures. */
export const QUOTA_LIMITS = {
  posts: { maxWrites: 10, windowMinutes: 60 },
  replies: { maxWrites: 10, windowMinutes: 5 },
  comments: { maxWrites: 10, windowMinutes: 1 },
  reports: { maxWrites: 10, windowMinutes: 10 },
  likes: { maxWrites: 40, windowMinutes: 2 },
  follows: { maxWrites: 30, windowMinutes: 5 },
  memberships: { maxWrites: 30, windowMinutes: 5 },
  blocks: { maxWrites: 30, windowMinutes: 5 },
  alerts: { maxWrites: 30, windowMinutes: 5 },
  watchlist: { maxWrites: 40, windowMinutes: 2 },
  profile: { maxWrites: 10, windowMinutes: 10 },
  applications: { maxWrites: 5, windowMinutes: 60 },
  privatePortfolios: { maxWrites: 10, windowMinutes: 60 },
} as const;

export type QuotaKind = keyof typeof QUOTA_LIMITS;

/** `users/{uid}/quotas/{kind}`: the times of the latest writes, by slot. Each slot takes one write in any window. */
export interface Quota<Instant> {
  count: number;
  lastPath: string;
  times: Partial<Record<string, Instant>>;
}

export const UNUSED_QUOTA: Quota<never> = { count: 0, lastPath: '', times: {} };

export function quotaPath(uid: string, kind: QuotaKind): string {
  return `users/${uid}/quotas/${kind}`;
}

/** The first slot that was never used, or else the oldest. `Number` keeps Firestore's timestamps in their order. */
export function nextSlotOf({ times }: Quota<unknown>, kind: QuotaKind): number {
  const usedAt = Array.from({ length: QUOTA_LIMITS[kind].maxWrites }, (_, slot) => Number(times[slot] ?? -Infinity));
  return usedAt.indexOf(Math.min(...usedAt));
}

export function withWrite<Instant>(quota: Quota<Instant>, kind: QuotaKind, path: string, at: Instant): Quota<Instant> {
  return { count: quota.count + 1, lastPath: path, times: { ...quota.times, [nextSlotOf(quota, kind)]: at } };
}

/** When the next write is allowed, on the server's clock. Null while the quota has a slot that was never used. */
export function freeAtMs(quota: Quota<number>, kind: QuotaKind): number | null {
  const oldestMs = quota.times[nextSlotOf(quota, kind)];
  return oldestMs === undefined ? null : oldestMs + QUOTA_LIMITS[kind].windowMinutes * MINUTE_MS;
}
