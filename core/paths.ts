/** Hong Kong: the region nearest to the app's users. */
export const FUNCTIONS_REGION = 'asia-east2';

const CATALOGUE_SHARDS = 8;

/** Fund codes are six digits, and their last two spread evenly. */
export function estimateShardOf(fundCode: string): string {
  return fundCode.slice(-2);
}

export function catalogueShardOf(fundCode: string): number {
  return Number(fundCode) % CATALOGUE_SHARDS;
}

/** Every Firestore path that the app and the server share. */
export const paths = {
  status: 'market/status',
  calendar: 'market/calendar',
  benchmark: 'market/benchmark',
  catalogueShards: Array.from({ length: CATALOGUE_SHARDS }, (_, shard) => `catalogue/${shard}`),
  estimateShard: (shard: string): string => `estimates/${shard}`,
  fund: (code: string): string => `funds/${code}`,
  navHistory: (code: string): string => `navHistory/${code}`,
  navRecent: (code: string): string => `navRecent/${code}`,
  user: (uid: string): string => `users/${uid}`,
  trades: (uid: string): string => `users/${uid}/trades`,
  tradeCounter: (uid: string): string => `users/${uid}/counters/trades`,
  portfolios: (uid: string): string => `users/${uid}/portfolios`,
} as const;
