import type { FundMarket } from '../../market/dealing';
import type { TradingCurve } from '../../market/growth';
import { totalWeightBp, type Mix } from '../mix';

/** A fund's growth on each day of a period, which is in the rows from `firstRow` on. */
export interface PeriodGrowth {
  values: ArrayLike<number>;
  firstRow: number;
}

/** A mix that is bought on one day of a curve, and left to drift until another. An empty mix sells everything. */
export interface HoldingPeriod {
  /** Indices into the curve's days. The next period starts where this one ends. */
  start: number;
  end: number;
  mix: Mix;
  /** For each fund of the mix. */
  growths: readonly PeriodGrowth[];
}

/** A backtest or a live portfolio's record, before fees. */
export interface Simulation {
  /** The worth of 1 yuan put in on the first day. */
  curve: TradingCurve;
  periods: readonly HoldingPeriod[];
  /** A code that is not here is cash. */
  markets: ReadonlyMap<string, FundMarket>;
}

export function targetAmounts(mix: Mix, total: number): number[] {
  const totalBp = totalWeightBp(mix);
  return mix.map(({ weight }) => (total * weight) / totalBp);
}

/** What 1 yuan, put in at the period's start, has become so many trading days later. */
export function growthAfter({ values, firstRow }: PeriodGrowth, dayCount: number): number {
  return values[firstRow + dayCount] / values[firstRow];
}

/** Adds to `totals` what these amounts, put into the period's funds at its start, have become on each later day. */
export function addHoldings(totals: Float64Array, { start, end, growths }: HoldingPeriod, amounts: number[]): void {
  for (let fund = 0; fund < growths.length; fund++) {
    const { values, firstRow } = growths[fund];
    const units = amounts[fund] / values[firstRow];
    const shift = firstRow - start;
    for (let index = end; index > start; index--) totals[index] += units * values[index + shift];
  }
}
