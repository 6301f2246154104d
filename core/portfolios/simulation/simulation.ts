import type { FundMarket } from '../../market/dealing';
import type { TradingCurve } from '../../market/growth';
import { totalWeightBp, type Mix } from '../mix';

/** A mix that is bought on one day of a curve, and left to drift until another. An empty mix sells everything. */
export interface HoldingPeriod {
  /** Indices into the curve's days. The next period starts where this one ends. */
  start: number;
  end: number;
  mix: Mix;
  /** The growth of each fund of the mix, on each day from `start`. */
  growths: readonly Float64Array[];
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

/** Adds to `values` what these amounts, put into the period's funds at its start, have become on each later day. */
export function addHoldings(values: Float64Array, { start, end, growths }: HoldingPeriod, amounts: number[]): void {
  const held = values.subarray(start);
  growths.forEach((growth, fund) => addUnits(held, growth, end - start, amounts[fund] / growth[0]));
}

function addUnits(values: Float64Array, growth: Float64Array, last: number, units: number): void {
  for (let index = last; index > 0; index--) values[index] += units * growth[index];
}
