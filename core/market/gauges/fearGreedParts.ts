import { curveOf, freshValueOn, type Curve } from '../growth';
import { TRADING_DAYS_PER_YEAR } from '../risk';
import { sum, weightedMean } from '../../common/math/sum';
import { bondYieldOn } from './stockBond';
import type { IndexCurves } from './valuation';

export interface GaugeInputs {
  benchmark: IndexCurves;
  indices: readonly IndexCurves[];
  bondYields: Curve;
}

const MONTH_DAYS = 20;
const QUARTER_DAYS = 60;
const HALF_YEAR_DAYS = 125;
const YEAR_DAYS = 250;
const BOND_DURATION_YEARS = 8;

/** A measure of each run of so many values, dated by its last. One that divides by zero or meets a blank has none. */
function rolling({ days, values }: Curve, length: number, measure: (run: number[], lastRow: number) => number): Curve {
  const all = Array.from(values);
  return curveOf(days, (_, row) => {
    const value = row + 1 < length ? NaN : measure(all.slice(row + 1 - length, row + 1), row);
    return Number.isFinite(value) ? value : null;
  });
}

function dailyReturns(closes: Curve): Curve {
  return rolling(closes, 2, ([before, close]) => close / before - 1);
}

function momentum({ benchmark }: GaugeInputs): Curve {
  return rolling(
    benchmark.close,
    HALF_YEAR_DAYS,
    (closes) => closes[closes.length - 1] / (sum(closes, Number) / closes.length),
  );
}

function placeInRange(closes: number[]): number {
  const low = Math.min(...closes);
  return (closes[closes.length - 1] - low) / (Math.max(...closes) - low);
}

function strength({ benchmark, indices }: GaugeInputs): Curve {
  const places = indices.map((index) => rolling(index.close, QUARTER_DAYS, placeInRange));
  return curveOf(benchmark.close.days, (day) => weightedMean(places, (place) => freshValueOn(place, day)));
}

function volume({ benchmark }: GaugeInputs): Curve {
  const returns = dailyReturns(benchmark.close);
  const turnovers = returns.days.map((day) => freshValueOn(benchmark.turnoverBn, day) ?? NaN);
  return rolling(returns, MONTH_DAYS, (run, lastRow) => {
    const traded = turnovers.slice(lastRow + 1 - run.length, lastRow + 1);
    return (
      sum(
        traded.map((turnover, place) => Math.sign(run[place]) * turnover),
        Number,
      ) / sum(traded, Number)
    );
  });
}

function downsideDeviation(returns: number[]): number {
  return Math.sqrt(sum(returns, (dayReturn) => Math.min(0, dayReturn) ** 2) / returns.length);
}

function calm({ benchmark }: GaugeInputs): Curve {
  return rolling(
    dailyReturns(benchmark.close),
    YEAR_DAYS,
    (returns) => -downsideDeviation(returns.slice(-MONTH_DAYS)) / downsideDeviation(returns),
  );
}

/** A month's interest, less what the change of yield did to the price. */
function bondMonthReturn(yieldThen: number, yieldNow: number): number {
  return ((yieldThen * MONTH_DAYS) / TRADING_DAYS_PER_YEAR - BOND_DURATION_YEARS * (yieldNow - yieldThen)) / 100;
}

function safeHaven({ benchmark: { close }, bondYields }: GaugeInputs): Curve {
  const yieldAt = (row: number): number => bondYieldOn(bondYields, close.days[row]) ?? NaN;
  return rolling(
    close,
    MONTH_DAYS + 1,
    (closes, row) => closes[MONTH_DAYS] / closes[0] - 1 - bondMonthReturn(yieldAt(row - MONTH_DAYS), yieldAt(row)),
  );
}

/** Each is higher when the market is greedier. */
export const PART_MEASURES = { momentum, strength, volume, calm, safeHaven };
