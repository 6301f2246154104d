import { communityQueries, communityUnindexed } from '@/core/community/queries';
import { learningQueries, learningUnindexed } from '@/core/learning/queries';
import { ledgerQueries, ledgerUnindexed } from '@/core/ledger/sync/queries';
import { marketQueries, marketUnindexed } from '@/core/market/queries';
import { noticeQueries, noticeUnindexed } from '@/core/user/notices/queries';
import { portfolioQueries, portfolioUnindexed } from '@/core/portfolios/queries';
import type { QueryShape } from '@/core/common/documents/queryShape';
import type { Unindexed } from './indexes';

/** Every query that the app or the server makes. ESLint allows no other way to make one. */
export const QUERY_SHAPES = [
  marketQueries,
  ledgerQueries,
  portfolioQueries,
  noticeQueries,
  communityQueries,
  learningQueries,
].flatMap((queries) => Object.values<QueryShape>(queries));

export const UNINDEXED: Unindexed = {
  ...marketUnindexed,
  ...ledgerUnindexed,
  ...portfolioUnindexed,
  ...noticeUnindexed,
  ...communityUnindexed,
  ...learningUnindexed,
};
