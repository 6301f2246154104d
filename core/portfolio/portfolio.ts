import type { BacktestRequest, BacktestSettings } from './backtest';
import type { Mix } from './mix';

export const PORTFOLIO_NAME_MAX_LENGTH = 40;
export const PORTFOLIO_PAGE_SIZE = 20;

/** Basis points by fund code. */
export type Target = Record<string, number>;

/** `users/{ownerId}/portfolios/{id}`. `Instant` is the reading SDK's Timestamp, or milliseconds on the device. */
export interface Portfolio<Instant> {
  id: string;
  ownerId: string;
  name: string;
  status: 'draft' | 'live' | 'closed';
  isPublic: boolean;
  createdAt: Instant;
  baseValue: 1;
  /** How many entries its rebalance log has: 0 for a draft. */
  seq: number;
  target: Target;
  /** The backtest that it was saved from. */
  backtest: BacktestSettings;
}

export function draftOf<Instant>(
  naming: Pick<Portfolio<Instant>, 'id' | 'ownerId' | 'name'>,
  { mix, from, to, rebalance }: BacktestRequest,
  createdAt: Instant,
): Portfolio<Instant> {
  const target = Object.fromEntries(mix.map(({ fundCode, weight }) => [fundCode, weight]));
  return {
    ...naming,
    status: 'draft',
    isPublic: false,
    createdAt,
    baseValue: 1,
    seq: 0,
    target,
    backtest: { from, to, rebalance },
  };
}

/** Heaviest first, since a map keeps no order. */
export function mixOf(target: Target): Mix {
  return Object.entries(target)
    .map(([fundCode, weight]) => ({ fundCode, weight }))
    .sort((a, b) => b.weight - a.weight || Number(a.fundCode) - Number(b.fundCode));
}
