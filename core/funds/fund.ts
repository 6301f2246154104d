import type { IsoDate } from '../common/dates';
import type { NavE4 } from '../common/money';
import type { PeerRanking } from './scores/peerRankings';
import type { StockHolding } from './stocks/stocks';
import type { StatedTerms } from './terms';

export const FUND_TYPES = ['equity', 'bond', 'hybrid', 'index', 'money', 'qdii'] as const;

export type FundType = (typeof FUND_TYPES)[number];

export const PERIOD_MONTHS = { '1m': 1, '3m': 3, '1y': 12, '3y': 36, '5y': 60, '10y': 120, all: null } as const;
export const RETURN_PERIODS = ['1m', '3m', '1y', '3y'] as const;
export const RISK_PERIODS = ['1y', '3y'] as const;

export type Period = keyof typeof PERIOD_MONTHS;
export type ReturnPeriod = (typeof RETURN_PERIODS)[number];
export type RiskPeriod = (typeof RISK_PERIODS)[number];

export function isFundCode(text: string): boolean {
  return /^\d{6}$/.test(text);
}

/** What the feed's `funds` table says of a fund. */
export interface FundProfile extends StatedTerms {
  code: string;
  name: string;
  type: FundType;
  /** Null before it is launched. */
  inception: IsoDate | null;
  sizeBn: number | null;
  company: string | null;
  initials: string | null;
  family: string | null;
  /** Its peer group, in the vendor's words. */
  category: string | null;
  /** The name of the index that it tracks, and that index's code if the feed has it. */
  tracks: string | null;
  indexCode: string | null;
  /** Already in the NAV. */
  yearlyFeePct: number | null;
  /** Separated by `;`. */
  formerNames: string | null;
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

/** Joined from `funds/{code}` and its row of the day's figures. */
export interface Fund extends FundProfile, FundFigures, PeerRanking {
  managerIds: string[];
  /** Those who run it now. */
  managers: { id: string; name: string; from: IsoDate | null }[];
  /** The longest career among them. */
  tenureYears: number | null;
  topHoldings: StockHolding[];
}
