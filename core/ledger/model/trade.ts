import { epochDay, type EpochDay, type IsoDate } from '../../common/dates';
import type { Calendar } from '../../market/calendar';
import { unitsE2For, worthFen, type Fen, type NavE4, type UnitsE2 } from '../../common/money';
import { indexAtOrAfter } from '../../common/collections/sorted';

export const TRADE_TYPES = ['buy', 'sell', 'dividend'] as const;

export type TradeType = (typeof TRADE_TYPES)[number];

export const MAX_TRADES = 10_000;
export const MAX_TRADE_FEN = 1e12;
export const MAX_TRADE_UNITS_E2 = 1e14;
export const MAX_NAV_E4 = 1e9;
export const EARLIEST_TRADE_DATE = '1990-01-01';

/** A platform confirms a trade up to this many trading days after it. */
export const CONFIRMED_WITHIN_DAYS = 2;

/**
 * What a user says of a trade. While its NAV is not out, `nav` and one of `amount` and `units` are null, and
 * replay derives them. A cash dividend has 0 units and no NAV.
 */
export interface TradeTerms {
  fundCode: string;
  type: TradeType;
  date: IsoDate;
  /** Ordered after 15:00, so it counts as the next day's order. */
  afterCutoff: boolean;
  /** Cash paid with the fee, cash received after the fee, or a dividend's payout. */
  amount: Fen | null;
  units: UnitsE2 | null;
  nav: NavE4 | null;
  fee: Fen;
  /** A buy that stands for all that came before: the units held at the date's close, and their total cost. */
  isOpening?: true;
}

export interface LedgerTrade extends TradeTerms {
  id: string;
  /** Milliseconds. It only orders one day's trades of one type. */
  createdAt: number;
  accountId: string;
  /** When the import that brought it ran, in milliseconds. It is how that import is known, and undone. */
  importedAt?: number;
}

export interface TradeFigures {
  amountFen: Fen;
  unitsE2: UnitsE2;
  navE4: NavE4 | null;
}

export type TradeKind = 'buy' | 'sell' | 'cashDividend' | 'reinvestedDividend' | 'opening';

export function tradeKind({ type, units, isOpening }: TradeTerms): TradeKind {
  if (isOpening) return 'opening';
  if (type !== 'dividend') return type;
  return units === 0 ? 'cashDividend' : 'reinvestedDividend';
}

export function orderDay({ date, afterCutoff }: Pick<TradeTerms, 'date' | 'afterCutoff'>): EpochDay {
  return epochDay(date) + (afterCutoff ? 1 : 0);
}

/** Where in the calendar an order is dealt, for counting trading days between orders. Before it, every day counts. */
export function dealingPlace(order: TradeTerms, calendar: Calendar): number {
  const day = orderDay(order);
  return day < calendar[0] ? day - calendar[0] : indexAtOrAfter(calendar, day);
}

/** Whether the first is an opening balance that counts the second. Two balances of one day are two lots. */
export function standsFor(opening: TradeTerms, trade: TradeTerms): boolean {
  return !!opening.isOpening && orderDay(trade) + (trade.isOpening ? 1 : 0) <= orderDay(opening);
}

/** The opening balance that already counts a trade, or a trade that an opening balance would count again. */
export function overlapOf(trade: LedgerTrade, ledger: readonly LedgerTrade[]): LedgerTrade | undefined {
  return ledger.find(
    (other) =>
      other.fundCode === trade.fundCode &&
      other.accountId === trade.accountId &&
      other.id !== trade.id &&
      (standsFor(other, trade) || standsFor(trade, other)),
  );
}

/** Derives whichever of amount and units is missing. Null when that takes a NAV and there is none. */
export function figuresAt({ type, amount, units, fee }: TradeTerms, navE4: NavE4 | null): TradeFigures | null {
  if (amount !== null && units !== null) return { amountFen: amount, unitsE2: units, navE4 };
  if (navE4 === null) return null;
  const feeOnTopFen = type === 'sell' ? -fee : fee;
  if (amount !== null) return { amountFen: amount, unitsE2: unitsE2For(amount - feeOnTopFen, navE4), navE4 };
  return units === null ? null : { amountFen: worthFen(units, navE4) + feeOnTopFen, unitsE2: units, navE4 };
}

/** Fixes the derived figure in the trade, so that it is rounded once and no later NAV correction moves it. */
export function pricedAt<Terms extends TradeTerms>(terms: Terms, navE4: NavE4 | null): Terms {
  const figures = figuresAt(terms, navE4);
  return figures ? { ...terms, amount: figures.amountFen, units: figures.unitsE2, nav: navE4 } : terms;
}

export function fundCodesOf(trades: readonly { fundCode: string }[]): string[] {
  return [...new Set(trades.map((trade) => trade.fundCode))].sort();
}
