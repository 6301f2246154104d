import { portfolioKey, type PortfolioRef } from '@/core/portfolios/portfolio';

export function portfolioHref(portfolio: PortfolioRef, page: '' | '/edit' | '/rebalance' = ''): string {
  return `/portfolio/${portfolioKey(portfolio)}${page}`;
}
