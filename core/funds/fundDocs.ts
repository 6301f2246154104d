import { keysOf } from '../common/collections/records';
import { packRows } from '../common/documents/packedRows';
import type { Fund, FundFigures } from './fund';
import type { PeerRanking } from './scores/peerRankings';

/** What moves with every import of NAVs. A fund's rank moves even when only its peers' NAVs have come. */
type DailyFigures = FundFigures & PeerRanking & Pick<Fund, 'tenureYears' | 'yearsOnFund'>;

/** `funds/{code}`: what seldom changes. */
export interface FundDoc extends Omit<Fund, keyof DailyFigures> {
  isSilent?: boolean;
}

/** A row of `fundFigures/{shard}`. */
export type FundFiguresRow = DailyFigures & Pick<Fund, 'code'>;

const NO_FIGURES: DailyFigures = {
  navDate: null,
  navE4: null,
  dayReturn: null,
  incomePer10kE4: null,
  sevenDayYield: null,
  return1m: null,
  return3m: null,
  return6m: null,
  returnYtd: null,
  return1y: null,
  return3y: null,
  return5y: null,
  maxDrawdown1y: null,
  maxDrawdown3y: null,
  volatility1y: null,
  volatility3y: null,
  sharpe1y: null,
  sharpe3y: null,
  score: null,
  scoreParts: null,
  scoreBasis: 'tooYoung',
  ranks: {},
  quartiles: {},
  tenureYears: null,
  yearsOnFund: null,
};

/** What a document that a release up to 0.2.1 stored does not have. */
const ADDED_FIELDS: Partial<FundDoc> = {
  category: null,
  tracks: null,
  indexCode: null,
  buyFeePct: null,
  sellFeePct: null,
  yearlyFeePct: null,
  lockDays: null,
  buyStatus: null,
  currency: null,
  formerNames: null,
  benchmarkCode: null,
  peerCategory: null,
  otherClasses: [],
  managerChanges: [],
  priorReportDate: null,
  formerTopHoldings: [],
};

const ROW_FIELDS = ['code' as const, ...keysOf(NO_FIGURES)];

export function packFundFigures(funds: readonly FundFiguresRow[]): string {
  return packRows(funds, ROW_FIELDS);
}

export function withoutDailyFigures<Whole extends DailyFigures>(fund: Whole): Omit<Whole, keyof DailyFigures> {
  return Object.fromEntries(Object.entries(fund).filter(([field]) => !(field in NO_FIGURES))) as Whole;
}

/** A document that a release up to 0.2.1 stored has its figures in it, and no row. */
export function fundOfDocs(doc: FundDoc, figures: FundFiguresRow | null | undefined): Fund {
  return { ...NO_FIGURES, ...ADDED_FIELDS, ...doc, ...figures };
}
