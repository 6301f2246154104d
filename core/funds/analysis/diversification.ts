import { sortedBy } from '../../common/collections/sortRows';
import { weightedMean } from '../../common/math/sum';
import type { Fen } from '../../common/money';
import type { Calendar } from '../../market/calendar';
import type { Curve } from '../../market/growth';
import { chartDays } from '../charts';
import { correlationOnSharedDays, dailyReturnsOn } from '../comparison';
import type { StockHolding } from '../stocks/stocks';

interface Candidate {
  growth: Curve;
  /** Its top ten. */
  stocks: readonly StockHolding[];
}

export interface OwnedFund extends Candidate {
  name: string;
  valueFen: Fen;
}

/** How much a fund resembles what the user already holds. */
export interface Diversification {
  /** With today's mix of the held funds, over the fund's last year. */
  correlation: number | null;
  closest: { name: string; correlation: number } | null;
  /** Those of its top ten that are in a held fund's top ten too. Null when either side reports no stocks. */
  sharedStocks: StockHolding[] | null;
}

export type Likeness = 'high' | 'medium' | 'low';

export function likenessOf(correlation: number): Likeness {
  if (correlation >= 0.8) return 'high';
  return correlation >= 0.5 ? 'medium' : 'low';
}

export function diversificationOf(fund: Candidate, owned: readonly OwnedFund[], calendar: Calendar): Diversification {
  const days = chartDays(fund.growth, calendar, 12);
  const own = dailyReturnsOn(fund.growth, days);
  const others = owned.map((other) => ({ ...other, returns: dailyReturnsOn(other.growth, days) }));
  // On a day for which a held fund has no return, the rest share its weight.
  const mixReturnAt = (place: number): number | null =>
    weightedMean(
      others,
      ({ returns }) => (Number.isNaN(returns[place]) ? null : returns[place]),
      ({ valueFen }) => valueFen,
    );
  const mix = own.map((_, place) => mixReturnAt(place) ?? NaN);
  const pairs = others.flatMap(({ name, returns }) => {
    const correlation = correlationOnSharedDays(own, returns);
    return correlation === null ? [] : { name, correlation };
  });

  const heldCodes = new Set(owned.flatMap(({ stocks }) => stocks.map(({ stockCode }) => stockCode)));
  const canOverlap = fund.stocks.length > 0 && heldCodes.size > 0;
  return {
    correlation: correlationOnSharedDays(own, mix),
    closest: sortedBy(pairs, ({ correlation }) => correlation, true).at(0) ?? null,
    sharedStocks: canOverlap ? fund.stocks.filter(({ stockCode }) => heldCodes.has(stockCode)) : null,
  };
}
