import type { EpochDay } from '../../common/dates';
import { curveOf, freshValueOn, type Curve } from '../growth';
import { rollingPercentiles } from './percentiles';
import { positiveOnly, type IndexCurves } from './valuation';

/** Yields and the spread are in points. `market/stockBond` holds the curves packed. */
export type StockBond<Series = Curve> = Record<'equityYield' | 'bond10y' | 'spread' | 'spreadPct', Series>;

const MAX_YIELD_AGE_DAYS = 7;

export function bondYieldOn(bondYields: Curve, day: EpochDay): number | null {
  return freshValueOn(bondYields, day, MAX_YIELD_AGE_DAYS);
}

/** The Fed model: what the benchmark's earnings yield over the ten-year government bond. */
export function stockBondOf(benchmark: IndexCurves, bondYields: Curve): StockBond {
  const pe = positiveOnly(benchmark.pe);
  const equityYield = curveOf(pe.days, (_, row) => 100 / pe.values[row]);
  const spread = curveOf(pe.days, (day, row) => {
    const bondYield = bondYieldOn(bondYields, day);
    return bondYield === null ? null : equityYield.values[row] - bondYield;
  });
  return {
    equityYield,
    bond10y: curveOf(benchmark.close.days, (day) => bondYieldOn(bondYields, day)),
    spread,
    spreadPct: rollingPercentiles(spread),
  };
}
