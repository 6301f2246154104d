import { sortedExactly, type SortOrder } from '../../common/collections/sortOrder';
import { shanghaiDate } from '../../common/dates';
import type { Quote } from '../../market/quote';
import type { Holding, Ledger } from './holdings';

const SORT_VALUES = {
  value: (holding) => holding.marketValueFen,
  weight: (holding) => holding.weight,
  day: (holding) => holding.move?.changeFen ?? null,
  return: (holding) => holding.totalReturn,
} satisfies Record<string, (holding: Holding) => number | null>;

export type HoldingOrder = SortOrder<keyof typeof SORT_VALUES>;

export function sortHoldings(holdings: readonly Holding[], { by, isDescending }: HoldingOrder): Holding[] {
  return sortedExactly(holdings, SORT_VALUES[by], isDescending);
}

export function isSoldOut({ unitsE2, pendingCount }: Holding): boolean {
  return unitsE2 === 0 && pendingCount === 0;
}

/** The holdings that moved the day's total most, up or down. */
export function biggestMovers({ holdings, total }: Ledger, count: number): Holding[] {
  const moved = holdings.filter(({ move, currency }) => move?.changeFen && currency === total.currency);
  return sortedExactly(moved, ({ move }) => Math.abs(move?.changeFen ?? 0), true).slice(0, count);
}

/** The quote of the index that a fund tracks, while the fund has no figure of its own for that day. No total counts it. */
export function trackedIndexQuote(holding: Holding, { day }: Ledger, quotes: readonly Quote[]): Quote | null {
  const quote = quotes.find(({ code }) => code === holding.fund.indexCode);
  if (!quote || holding.unitsE2 === 0) return null;
  const latestOwnDate = (holding.move && day?.date) ?? holding.navDate ?? '';
  const date = shanghaiDate(quote.atMs);
  return date > latestOwnDate && date >= (day?.date ?? '') ? quote : null;
}
