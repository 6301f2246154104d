import type { EpochDay } from '../../common/dates';
import type { Fen, NavE4, UnitsE2 } from '../../common/money';
import type { LedgerTrade, TradeFigures, TradeKind } from '../model/trade';
import type { Lot } from './lots';

/** A dividend in the feed, as it concerns one account. */
export interface Payout {
  exDay: EpochDay;
  dividendE8: number;
  navE4: NavE4;
  /** What the units held on the eve of the ex-date earned. The replay fills it in. */
  earnedFen: Fen;
  /** The user's own record of it. */
  record: LedgerTrade | null;
}

/** What one event did to one fund in one account. Every figure of the ledger is a fold over these. */
export interface Posting {
  kind: TradeKind | 'split' | 'income';
  /** The day whose NAV prices it. */
  day: EpochDay;
  accountId: string;
  /** The trade that caused it, or null if the feed did. */
  trade: LedgerTrade | null;
  /** Only a settled posting changes anything. */
  state: 'settled' | 'pending' | 'oversold';
  /** The changes in units held, in their cost, and in the owner's cash. */
  unitsE2: UnitsE2;
  costFen: Fen;
  cashFen: Fen;
  /** The trade or dividend as a confirmation would state it. */
  figures: TradeFigures | null;
  /** The units that could be sold just before it. */
  sellableE2: UnitsE2;
  /** For a dividend, the one in the feed that it stands for. */
  payout: Payout | null;
  /** The parts of lots that it took, if it took units. */
  takenLots: Lot[] | null;
  /** For a money fund's income over several rows, each row's part. The last row is the posting's day. */
  unitsByRowE2: UnitsE2[] | null;
}

export type TradePosting = Posting & { trade: LedgerTrade };

export function isTradePosting(posting: Posting): posting is TradePosting {
  return posting.trade !== null;
}

export function isDividend({ kind }: Pick<Posting, 'kind'>): boolean {
  return kind === 'cashDividend' || kind === 'reinvestedDividend';
}
