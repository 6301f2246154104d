import type { EpochDay } from '../../common/dates';
import type { Calendar } from '../../market/calendar';
import { periodDays, periodPerformance, periodStart } from '../figures';
import { valuesOn, type Curve } from '../../market/growth';
import { RISK_FREE_RATE } from '../../market/risk';
import { covariance, mean, returnsBetween } from '../../common/math/statistics';

/** A fund's five measures or their percentiles, each higher when better. */
export type ScoreParts = Record<'return' | 'risk' | 'stability' | 'selection' | 'timing', number | null>;

const WEEKLY_RISK_FREE = RISK_FREE_RATE / 52;

/** A benchmark that covers less of a window than this share of it says little about a fund's skill in it. */
const MIN_COVERAGE = 0.9;

/** Weeks start on Monday, and day 0 was a Thursday. */
function weekOf(day: EpochDay): number {
  return Math.floor((day + 3) / 7);
}

function weeklyExcess(curve: Curve, weekEnds: readonly EpochDay[]): Float64Array {
  return returnsBetween(valuesOn(curve, weekEnds)).map((weekReturn) => weekReturn - WEEKLY_RISK_FREE);
}

/** The least-squares fit of y = α + βx + γx². Null when x varies too little to tell the terms apart. */
export function treynorMazuy(y: Float64Array, x: Float64Array): { alpha: number; gamma: number } | null {
  const square = x.map((value) => value * value);
  const [xx, xs, ss] = [covariance(x, x), covariance(x, square), covariance(square, square)];
  const [xy, sy] = [covariance(x, y), covariance(square, y)];
  const determinant = xx * ss - xs * xs;
  if (!(determinant > 1e-24)) return null;
  const beta = (xy * ss - sy * xs) / determinant;
  const gamma = (sy * xx - xy * xs) / determinant;
  return { alpha: mean(y) - beta * mean(x) - gamma * mean(square), gamma };
}

function skillOver(tradingDays: EpochDay[], growth: Curve, benchmark: Curve): ReturnType<typeof treynorMazuy> {
  const covered = tradingDays.filter(
    (day) => day >= benchmark.days[0] && day <= benchmark.days[benchmark.days.length - 1],
  );
  if (covered.length < MIN_COVERAGE * tradingDays.length) return null;
  const weekEnds = covered.filter((day, place) => weekOf(day) !== weekOf(covered[place + 1]));
  return treynorMazuy(weeklyExcess(growth, weekEnds), weeklyExcess(benchmark, weekEnds));
}

/** Null for a fund younger than the window. Selection and timing are null without a benchmark. */
export function measuresOf(
  growth: Curve,
  calendar: Calendar,
  months: number,
  benchmark: Curve | null,
): ScoreParts | null {
  const start = periodStart(growth, months);
  const performance = periodPerformance(growth, calendar, months);
  if (start === null || !performance) return null;
  const tradingDays = periodDays(calendar, start - 1, growth.days[growth.days.length - 1]).slice(1);
  const skill = benchmark && skillOver(tradingDays, growth, benchmark);
  return {
    return: performance.annualisedReturn,
    risk: -performance.maxDrawdown,
    stability: -performance.volatility,
    selection: skill?.alpha ?? null,
    timing: skill?.gamma ?? null,
  };
}
