import type { IsoDate } from '../dates';
import type { NavE4 } from '../money';

export const FUND_TYPES = ['equity', 'bond', 'hybrid', 'index', 'money', 'qdii'] as const;

export type FundType = (typeof FUND_TYPES)[number];

export function isFundCode(text: string): boolean {
  return /^\d{6}$/.test(text);
}

/** What the feed's `funds` table says of a fund. */
export interface FundProfile {
  code: string;
  name: string;
  type: FundType;
  inception: IsoDate;
  sizeBn: number | null;
  company: string | null;
  initials: string | null;
  family: string | null;
}

/** Returns, drawdowns and volatilities are fractions. A figure is null when the fund is too young for it. */
export interface FundFigures {
  navDate: IsoDate | null;
  navE4: NavE4 | null;
  dayReturn: number | null;
  return1m: number | null;
  return3m: number | null;
  return1y: number | null;
  return3y: number | null;
  maxDrawdown1y: number | null;
  maxDrawdown3y: number | null;
  volatility1y: number | null;
  volatility3y: number | null;
  sharpe1y: number | null;
  sharpe3y: number | null;
}

/** `funds/{code}` */
export type Fund = FundProfile & FundFigures;
