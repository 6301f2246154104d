import { sortedBy } from '../../common/collections/sortRows';
import { weightedMean } from '../../common/math/sum';
import type { Fen } from '../../common/money';
import type { Calendar } from '../../market/calendar';
import type { Curve } from '../../market/growth';
import { chartDays } from '../charts';
import { correlationOnSharedDays, dailyReturnsOn } from '../comparison';
import type { StockHolding } from '../stocks/stocks';

interface HeldFund {
  name: string;
  growth: Curve;
  valueFen: Fen;
}

/** How much a fund resembles what the user already holds. */
export interface Diversification {
  /** With today's mix of the held funds, over the fund's last year. */
  correlation: number | null;
  closest: { name: string; correlation: number } | null;
}

export type CorrelationLevel = 'high' | 'medium' | 'low';

export function correlationLevelOf(correlation: number): CorrelationLevel {
  if (correlation >= 0.8) return 'high';
  return correlation >= 0.5 ? 'medium' : 'low';
}

export function diversificationOf(growth: Curve, held: readonly HeldFund[], calendar: Calendar): Diversification {
  const days = chartDays(growth, calendar, 12);
  const own = dailyReturnsOn(growth, days);
  const others = held.map((other) => ({ ...other, returns: dailyReturnsOn(other.growth, days) }));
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
  return {
    correlation: correlationOnSharedDays(own, mix),
    closest: sortedBy(pairs, ({ correlation }) => correlation, true).at(0) ?? null,
  };
}

/** Those of a fund's top ten that are in a held fund's top ten too. Null when no held fund reports any stocks. */
export function stocksAlreadyHeld(
  stocks: readonly StockHolding[],
  heldStocks: readonly StockHolding[],
): StockHolding[] | null {
  const heldCodes = new Set(heldStocks.map(({ stockCode }) => stockCode));
  return heldCodes.size === 0 ? null : stocks.filter(({ stockCode }) => heldCodes.has(stockCode));
}
