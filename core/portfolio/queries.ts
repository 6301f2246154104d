import type { QueryShape } from '../queryShape';

export const portfolioQueries = {
  mine: { collection: 'portfolios', order: { createdAt: 'desc' } },
} satisfies Record<string, QueryShape>;

export const portfolioUnindexed = { portfolios: ['target'] };
