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

/** It is worth `units * values[index + shift]` on the curve's day of that index. */
interface HeldUnits {
  units: number;
  values: ArrayLike<number>;
  shift: number;
}

/** Without a JIT, a pass over the days costs as much as one fund's arithmetic, so several funds share each pass. */
const FUNDS_PER_PASS = 5;

/** Adds to `totals` what these amounts, put into the period's funds at its start, have become on each later day. */
export function addHoldings(totals: Float64Array, { start, end, growths }: HoldingPeriod, amounts: number[]): void {
  // A place past the last fund holds no units.
  const held = (fund: number): HeldUnits => {
    const { values, firstRow } = growths[fund] ?? growths[0];
    return { units: (amounts[fund] ?? 0) / values[firstRow], values, shift: firstRow - start };
  };
  for (let fund = 0; fund < growths.length; fund += FUNDS_PER_PASS) {
    const { units: unitsA, values: valuesA, shift: shiftA } = held(fund);
    const { units: unitsB, values: valuesB, shift: shiftB } = held(fund + 1);
    const { units: unitsC, values: valuesC, shift: shiftC } = held(fund + 2);
    const { units: unitsD, values: valuesD, shift: shiftD } = held(fund + 3);
    const { units: unitsE, values: valuesE, shift: shiftE } = held(fund + 4);
    for (let index = start + 1; index <= end; index++) {
      totals[index] =
        totals[index] +
        unitsA * valuesA[index + shiftA] +
        unitsB * valuesB[index + shiftB] +
        unitsC * valuesC[index + shiftC] +
        unitsD * valuesD[index + shiftD] +
        unitsE * valuesE[index + shiftE];
    }
  }
}
