import { router } from 'expo-router';
import { portfolioKey, type PortfolioRef } from '@/core/portfolios/portfolio';

export function portfolioHref(portfolio: PortfolioRef, page: '' | '/edit' | '/rebalance' | '/describe' = ''): string {
  return `/portfolio/${portfolioKey(portfolio)}${page}`;
}

export function openMyTrades(portfolio: PortfolioRef): void {
  router.push({ pathname: '/ledger/target', params: { portfolio: portfolioKey(portfolio) } });
}
