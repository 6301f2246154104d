import { keysOf } from '../common/collections/records';
import type { IsoDate } from '../common/dates';
import type { NavE4 } from '../common/money';
import type { ShareClassFees } from './analysis/shareClassCosts';
import type { FundTeam } from './managers/fundTeam';
import type { PeerRanking } from './scores/peerRankings';
import type { TopHoldings } from './stocks/topHoldings';
import type { StatedTerms } from './terms';

export const FUND_TYPES = ['equity', 'bond', 'hybrid', 'index', 'money', 'qdii'] as const;

export type FundType = (typeof FUND_TYPES)[number];

export const PERIOD_MONTHS = {
  '1m': 1,
  '3m': 3,
  '6m': 6,
  '1y': 12,
  '3y': 36,
  '5y': 60,
  '10y': 120,
  all: null,
} as const;
export const RETURN_FIELDS = {
  '1m': 'return1m',
  '3m': 'return3m',
  '6m': 'return6m',
  ytd: 'returnYtd',
  '1y': 'return1y',
  '3y': 'return3y',
  '5y': 'return5y',
} as const;
export const RETURN_PERIODS = keysOf(RETURN_FIELDS);
export const RISK_PERIODS = ['1y', '3y'] as const;

export type Period = keyof typeof PERIOD_MONTHS;
export type ReturnPeriod = keyof typeof RETURN_FIELDS;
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

/**
 * Returns, yields, drawdowns and volatilities are fractions. A figure is null when the fund is too young for it.
 * A money fund has its income and yield in place of a day's return and the risk figures.
 */
export interface FundFigures {
  navDate: IsoDate | null;
  navE4: NavE4 | null;
  dayReturn: number | null;
  /** For one day. */
  incomePer10kE4: number | null;
  sevenDayYield: number | null;
  return1m: number | null;
  return3m: number | null;
  return6m: number | null;
  returnYtd: number | null;
  return1y: number | null;
  return3y: number | null;
  return5y: number | null;
  maxDrawdown1y: number | null;
  maxDrawdown3y: number | null;
  volatility1y: number | null;
  volatility3y: number | null;
  sharpe1y: number | null;
  sharpe3y: number | null;
}

/** Joined from `funds/{code}` and its row of the day's figures. */
export interface Fund extends FundProfile, FundFigures, PeerRanking, FundTeam, TopHoldings {
  benchmarkCode: string | null;
  /** Null when its peers are its whole type. */
  peerCategory: string | null;
  /** The active classes of its family that are in the same currency. */
  otherClasses: ShareClassFees[];
}
