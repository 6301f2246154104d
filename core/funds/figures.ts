import { epochDay, isoDate, periodStartsBetween, plusMonths, type EpochDay } from '../common/dates';
import { indexAtOrBefore } from '../common/collections/sorted';
import type { Calendar } from '../market/calendar';
import type { FundFigures } from './fund';
import { lastDateOf, valueOn, valuesOn, type Curve } from '../market/growth';
import type { NavSeries } from '../market/navSeries';
import { MIN_DAILY_VALUES, performanceOf, type Performance } from '../market/risk';

/** The day that a period ending on the curve's last day starts from, or null when the curve is younger. */
export function periodStart(curve: Pick<Curve, 'days'>, months: number): EpochDay | null {
  const lastDay = curve.days.at(-1);
  if (lastDay === undefined) return null;
  const start = epochDay(plusMonths(isoDate(lastDay), -months));
  return start >= curve.days[0] ? start : null;
}

/** The start day itself, then each trading day up to the end. */
export function periodDays(calendar: Calendar, start: EpochDay, end: EpochDay): EpochDay[] {
  return [start].concat(calendar.slice(indexAtOrBefore(calendar, start) + 1, indexAtOrBefore(calendar, end) + 1));
}

export function returnSince(curve: Curve, start: EpochDay | null): number | null {
  const startValue = start === null ? null : valueOn(curve, start);
  return startValue === null ? null : curve.values[curve.days.length - 1] / startValue - 1;
}

export function periodReturn(curve: Curve, months: number): number | null {
  return returnSince(curve, periodStart(curve, months));
}

export function periodPerformance(curve: Curve, calendar: Calendar, months: number): Performance | null {
  const start = periodStart(curve, months);
  if (start === null) return null;
  const days = periodDays(calendar, start, curve.days[curve.days.length - 1]);
  return days.length < MIN_DAILY_VALUES ? null : performanceOf(valuesOn(curve, days));
}

/**
 * Six decimals keep the catalogue small. They are cut, not rounded, because a screen rounds once more and
 * 0.1234496 must not become 12.35%. The nudge keeps a float's 0.0999…9 at 0.1.
 */
function stored(figure: number | null | undefined): number | null {
  if (figure === null || figure === undefined) return null;
  return Math.trunc(figure * 1e6 + Math.sign(figure) * 1e-7) / 1e6 + 0;
}

export function fundFigures(growth: Curve, series: NavSeries, calendar: Calendar): FundFigures {
  const oneYear = periodPerformance(growth, calendar, 12);
  const threeYears = periodPerformance(growth, calendar, 36);
  return {
    navDate: lastDateOf(series),
    navE4: series.navE4.at(-1) ?? null,
    dayReturn: stored(returnSince(growth, series.days.at(-2) ?? null)),
    return1m: stored(periodReturn(growth, 1)),
    return3m: stored(periodReturn(growth, 3)),
    return1y: stored(periodReturn(growth, 12)),
    return3y: stored(periodReturn(growth, 36)),
    maxDrawdown1y: stored(oneYear?.maxDrawdown),
    maxDrawdown3y: stored(threeYears?.maxDrawdown),
    volatility1y: stored(oneYear?.volatility),
    volatility3y: stored(threeYears?.volatility),
    sharpe1y: stored(oneYear?.sharpe),
    sharpe3y: stored(threeYears?.sharpe),
  };
}

export interface YearReturn {
  year: string;
  value: number;
  /** The curve starts or ends inside this year. */
  isPartial: boolean;
}

/** The last trading day of a year can be a few days before its end. */
const YEAR_END = /12-(2[89]|3[01])$/;

/** The return of each calendar year, latest first. */
export function yearlyReturns(curve: Curve): YearReturn[] {
  const { days } = curve;
  if (days.length < 2) return [];
  const [first, last] = [days[0], days[days.length - 1]];
  const bounds = [...new Set([first, ...periodStartsBetween(first, last, 12).map((start) => start - 1), last])];
  const values = valuesOn(curve, bounds);
  const dates = bounds.map(isoDate);
  return dates
    .slice(1)
    .map((end, before) => ({
      year: end.slice(0, 4),
      value: values[before + 1] / values[before] - 1,
      isPartial: !YEAR_END.test(end) || dates[before].slice(0, 4) === end.slice(0, 4),
    }))
    .reverse();
}
