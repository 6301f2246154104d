import { CATALOGUE_SHARDS } from '../../funds/catalogue/shards';
import { shortHash } from './shortHash';

/** Hong Kong: the region nearest to the app's users. */
export const FUNCTIONS_REGION = 'asia-east2';

/** Fund codes are six digits, and their last two spread evenly. */
export function estimateShardOf(fundCode: string): string {
  return fundCode.slice(-2);
}

/** The feed's own ids and codes may hold a slash, as BRK/B does. */
export function docIdOf(feedId: string): string {
  return encodeURIComponent(feedId);
}

const SYLLABLES = 'catalogue/syllables';

function catalogueShards(prefix: string): string[] {
  return Array.from({ length: CATALOGUE_SHARDS }, (_, shard) => `catalogue/${prefix}${shard}`);
}

/** Every Firestore path that the app and the server share. */
export const paths = {
  status: 'market/status',
  calendar: 'market/calendar',
  benchmark: 'market/benchmark',
  quotes: 'market/quotes',
  fearGreed: 'market/fearGreed',
  stockBond: 'market/stockBond',
  valuations: 'market/valuations',
  managers: 'market/managers',
  stocks: 'market/stocks',
  institutions: 'market/institutions',
  news: 'news',
  catalogue: [...catalogueShards(''), ...catalogueShards('figures-'), SYLLABLES] as string[],
  syllables: SYLLABLES,
  estimateShard: (shard: string): string => `estimates/${shard}`,
  fund: (code: string): string => `funds/${code}`,
  navHistory: (code: string): string => `navHistory/${code}`,
  fundFigures: (code: string): string => `fundFigures/${code.slice(-3)}`,
  navRecent: (code: string): string => `navRecent/${code}`,
  index: (code: string): string => `indices/${docIdOf(code)}`,
  indexBenchmark: (code: string): string => `benchmarks/${docIdOf(code)}`,
  indexFunds: (code: string): string => `indexFunds/${docIdOf(code)}`,
  peerAverage: (groupId: string, part: 'settled' | 'recent'): string => `peerAverages/${part}~${docIdOf(groupId)}`,
  manager: (id: string): string => `managers/${docIdOf(id)}`,
  managerFigures: (id: string): string => `managerFigures/${parseInt(shortHash(id).slice(-4), 36) % 100}`,
  stockHolders: (code: string, page: number): string => `stockHolders/${docIdOf(code)}~${page}`,
  institution: (id: string): string => `institutions/${docIdOf(id)}`,
  newsItem: (id: string): string => `news/${docIdOf(id)}`,
  user: (uid: string): string => `users/${uid}`,
  portfolios: (uid: string): string => `users/${uid}/portfolios`,
  watchlist: (uid: string): string => `users/${uid}/lists/watchlist`,
} as const;
