import { paths } from '../common/documents/paths';
import type { BacktestRequest, BacktestSettings } from './backtest/backtest';
import type { Mix } from './mix';

export const MAX_PORTFOLIO_NAME_LENGTH = 40;

/** A card can cost three reads: the follow, the record and its owner. */
export const PORTFOLIO_PAGE_SIZE = 8;

/** Basis points by fund code. */
export type Target = Record<string, number>;

export const MAX_STRATEGY_LENGTH = 300;
export const MAX_AUDIENCE_LENGTH = 100;

/** How long a portfolio is meant to be held. */
export const HORIZONS = ['under1y', '1to3y', '3to5y', 'over5y'] as const;

/** It is no part of the record, so it can be edited until the portfolio closes. */
export interface Description {
  strategy: string;
  /** Whom it suits. */
  audience: string;
  horizon: (typeof HORIZONS)[number] | null;
}

export const NO_DESCRIPTION: Description = { strategy: '', audience: '', horizon: null };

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
  /** Empty once it is closed. */
  target: Target;
  /** The backtest that it was saved from. */
  backtest: BacktestSettings;
  description?: Description;
  /** Set by the server while a moderator has hidden its words. */
  hiddenReason?: string | null;
}

export type PortfolioRef = Pick<Portfolio<never>, 'ownerId' | 'id'>;

/** Clients choose ids, so only the owner's and the portfolio's together name one. */
export function portfolioKey({ ownerId, id }: PortfolioRef): string {
  return `${ownerId}~${id}`;
}

/** Null for text that is no key, as a mistyped link may be. */
export function refOfKey(key: string): PortfolioRef | null {
  const parts = /^([\w-]{1,128})~([\w-]{1,64})$/.exec(key);
  return parts && { ownerId: parts[1], id: parts[2] };
}

export function portfolioPath({ ownerId, id }: PortfolioRef): string {
  return `${paths.portfolios(ownerId)}/${id}`;
}

export function targetOf(mix: Mix): Target {
  return Object.fromEntries(mix.map(({ fundCode, weight }) => [fundCode, weight]));
}

export function isSameTarget(a: Target, b: Target): boolean {
  return Object.keys({ ...a, ...b }).every((code) => a[code] === b[code]);
}

export function draftOf<Instant>(
  identity: Pick<Portfolio<Instant>, 'id' | 'ownerId' | 'name'>,
  { mix, from, to, rebalance }: BacktestRequest,
  createdAt: Instant,
): Portfolio<Instant> {
  return {
    ...identity,
    status: 'draft',
    isPublic: false,
    createdAt,
    baseValue: 1,
    seq: 0,
    target: targetOf(mix),
    backtest: { from, to, rebalance },
  };
}

/** Heaviest first, since a map keeps no order. */
export function mixOf(target: Target): Mix {
  return Object.keys(target)
    .map((fundCode) => ({ fundCode, weight: target[fundCode] }))
    .sort((a, b) => b.weight - a.weight || (a.fundCode < b.fundCode ? -1 : 1));
}
