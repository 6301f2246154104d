import type { QueryShape } from '../common/documents/queryShape';

const PUBLIC_AND_LIVE = { collection: 'portfolioRecords', where: { isPublic: '==', status: '==' } } as const;

export const discoverQueries = {
  return: { ...PUBLIC_AND_LIVE, order: { cumulativeReturn: 'desc' } },
  drawdown: { ...PUBLIC_AND_LIVE, order: { troughOverPeak: 'desc' } },
  age: { ...PUBLIC_AND_LIVE, order: { publishedAtMs: 'asc' } },
  followers: { ...PUBLIC_AND_LIVE, order: { followerCount: 'desc' } },
} satisfies Record<string, QueryShape>;

export type DiscoverOrder = keyof typeof discoverQueries;

export const portfolioQueries = {
  ...discoverQueries,
  mine: { collection: 'portfolios', order: { createdAt: 'desc' } },
  published: { collection: 'portfolios', isGroup: true, where: { status: 'in' } },
  log: { collection: 'rebalances', order: { seq: 'desc' } },
  recordsOf: { collection: 'portfolioRecords', where: { ownerId: '==' } },
  publicRecordsOf: {
    collection: 'portfolioRecords',
    where: { ownerId: '==', isPublic: '==' },
    order: { publishedAtMs: 'desc' },
  },
  followed: { collection: 'follows', where: { targetType: '==' }, order: { createdAt: 'desc' } },
  followsOf: { collection: 'follows', isGroup: true, where: { targetType: '==', targetId: '==' } },
} satisfies Record<string, QueryShape>;

export const portfolioUnindexed = { portfolios: ['target'], rebalances: ['*'], portfolioRecords: ['*'] };
