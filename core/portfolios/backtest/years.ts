import { yearlyReturns, type YearReturn } from '../../funds/figures';
import { valuesOn, type Curve } from '../../market/growth';

export interface BacktestYear extends YearReturn {
  afterFees: number;
  /** Over the same days. Null for a year that the benchmark does not cover. */
  benchmark: number | null;
}

/** An index's closes may come a few days after the NAVs. */
const MAX_BENCHMARK_LAG_DAYS = 7;

/** Latest first. */
export function backtestYears(curve: Curve, afterFees: Curve, benchmark: Curve | undefined): BacktestYear[] {
  const { days } = curve;
  const coveredUntil = (benchmark?.days.at(-1) ?? -Infinity) + MAX_BENCHMARK_LAG_DAYS;
  const values = benchmark && valuesOn(benchmark, days).map((value, row) => (days[row] > coveredUntil ? NaN : value));
  const [netYears, benchmarkYears] = [yearlyReturns(afterFees), values ? yearlyReturns({ days, values }) : []];
  return yearlyReturns(curve).map((year, place) => {
    const other = benchmarkYears.at(place)?.value ?? NaN;
    return { ...year, afterFees: netYears[place].value, benchmark: Number.isNaN(other) ? null : other };
  });
}
