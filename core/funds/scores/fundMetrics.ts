import { mapValues, recordOf } from '../../common/collections/records';
import type { EpochDay } from '../../common/dates';
import type { Benchmark } from '../../market/benchmark';
import type { Calendar } from '../../market/calendar';
import type { Curve } from '../../market/growth';
import type { NavSeries } from '../../market/navSeries';
import { trackingOf, type Tracking } from '../analysis/excess';
import { fundFigures, periodStart, storedFigure, yearlyReturns } from '../figures';
import { PERIOD_MONTHS, RISK_PERIODS, type Fund, type FundFigures, type FundProfile, type RiskPeriod } from '../fund';
import { tenureSpansOf, type TenureDates, type TenureSpan } from '../managers/tenureReturns';
import { measuresOf, type ScoreParts } from './measures';
import { STOCK_PICKING_TYPES } from './scores';

/** All that comparing funds needs of one, so that its series need not be kept. */
export interface FundMetrics {
  facts: FundProfile & FundFigures & Pick<Fund, 'benchmarkCode'>;
  isSilent: boolean;
  windows: Record<RiskPeriod, { start: EpochDay | null; measures: ScoreParts | null }>;
  /** By year, for the calendar years that it has whole. */
  yearReturns: Partial<Record<string, number | null>>;
  /** Null unless it tracks an index of the feed. */
  tracking: Tracking | null;
  tenureSpans: TenureSpan[];
}

export interface MetricInputs {
  calendar: Calendar;
  /** The fund's own. */
  benchmark: Pick<Benchmark, 'code' | 'growth'> | null;
  tenures: readonly TenureDates[];
}

function scoredMeasures(
  { type }: FundProfile,
  growth: Curve,
  months: number,
  { calendar, benchmark }: MetricInputs,
): ScoreParts | null {
  const picksStocks = STOCK_PICKING_TYPES.includes(type);
  const measures = measuresOf(growth, calendar, months, picksStocks && benchmark ? benchmark.growth : null);
  // A money fund never falls, so it is scored on return alone.
  return measures && type === 'money' ? { ...measures, risk: null, stability: null } : measures;
}

/** Nothing here may depend on the market date or on other funds, since it is kept until the fund's own inputs change. */
export function fundMetricsOf(
  profile: FundProfile,
  series: NavSeries,
  growth: Curve,
  inputs: MetricInputs,
): Omit<FundMetrics, 'isSilent'> {
  const { calendar, benchmark, tenures } = inputs;
  const figures = fundFigures({ type: profile.type, series }, growth, calendar);
  const wholeYears = yearlyReturns(growth).filter(({ isPartial }) => !isPartial);
  const tracksBenchmark = benchmark !== null && benchmark.code === profile.indexCode;
  return {
    facts: { ...profile, ...figures, benchmarkCode: benchmark?.code ?? null },
    windows: recordOf(RISK_PERIODS, (period) => ({
      start: periodStart(growth, PERIOD_MONTHS[period]),
      measures: scoredMeasures(profile, growth, PERIOD_MONTHS[period], inputs),
    })),
    yearReturns: Object.fromEntries(wholeYears.map(({ year, value }) => [year, storedFigure(value)])),
    tracking: tracksBenchmark ? mapValues(trackingOf(growth, benchmark.growth, calendar), storedFigure) : null,
    tenureSpans: tenureSpansOf(tenures, growth),
  };
}
