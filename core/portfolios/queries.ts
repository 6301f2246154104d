import type { QueryShape } from '../common/documents/queryShape';

/** The rules let a list through only if it asks for public records. */
const LISTED = { isPublic: '==', isListed: '==' } as const;

/** The values that go with those two comparisons. */
export const IS_LISTED = { isPublic: true, isListed: true } as const;

const OF_AN_AGE = { collection: 'portfolioRecords', where: { ...LISTED, ageSteps: 'array-contains' } } as const;

export const discoverQueries = {
  return: { ...OF_AN_AGE, order: { returnAfterFees: 'desc' } },
  drawdown: { ...OF_AN_AGE, order: { troughOverPeak: 'desc' } },
  followers: { ...OF_AN_AGE, order: { followerCount: 'desc' } },
  newest: { ...OF_AN_AGE, order: { publishedAtMs: 'desc' } },
  oldest: { ...OF_AN_AGE, order: { publishedAtMs: 'asc' } },
} satisfies Record<string, QueryShape>;

export type DiscoverOrder = keyof typeof discoverQueries;

export const portfolioQueries = {
  ...discoverQueries,
  byName: { collection: 'portfolioRecords', where: { ...LISTED, nameKey: 'startsWith' }, order: { nameKey: 'asc' } },
  byOwner: { collection: 'portfolioRecords', where: { ...LISTED, ownerKey: 'startsWith' }, order: { ownerKey: 'asc' } },
  holding: {
    collection: 'portfolioRecords',
    where: { ...LISTED, fundCodes: 'array-contains' },
    order: { followerCount: 'desc' },
  },
  publicAndLive: {
    collection: 'portfolioRecords',
    where: { isPublic: '==', status: '==' },
    order: { followerCount: 'desc' },
  },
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
  noticesFrom: { collection: 'inbox', where: { fromId: '==' } },
} satisfies Record<string, QueryShape>;

export const portfolioUnindexed = {
  portfolios: ['target', 'description'],
  rebalances: ['*'],
  portfolioRecords: ['*'],
  limits: ['*'],
};
