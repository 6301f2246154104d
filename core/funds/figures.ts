import { dayPlusMonths, epochDay, isoDate, periodStartsBetween, type EpochDay, type IsoDate } from '../common/dates';
import { indexAtOrBefore } from '../common/collections/sorted';
import type { Calendar } from '../market/calendar';
import { oneDayIncomeE4, sevenDayYield } from './analysis/moneyYield';
import { PERIOD_MONTHS, type FundFigures, type ReturnPeriod } from './fund';
import { lastDateOf, valueOn, valuesOn, type Curve } from '../market/growth';
import type { FundSeries } from '../market/navSeries';
import { MIN_DAILY_VALUES, performanceOf, type Performance } from '../market/risk';

/** The day that a period ending on the curve's last day starts from, or null when the curve is younger. */
export function periodStart(curve: Pick<Curve, 'days'>, months: number): EpochDay | null {
  const lastDay = curve.days.at(-1);
  if (lastDay === undefined) return null;
  const start = dayPlusMonths(lastDay, -months);
  return start >= curve.days[0] ? start : null;
}

export function yearOf(date: IsoDate): string {
  return date.slice(0, 4);
}

/** The same for a named period. "This year" starts from the last day of the year before the curve's last. */
export function returnPeriodStart(curve: Pick<Curve, 'days'>, period: ReturnPeriod): EpochDay | null {
  if (period !== 'ytd') return periodStart(curve, PERIOD_MONTHS[period]);
  const lastDate = lastDateOf(curve);
  if (lastDate === null) return null;
  const start = epochDay(`${yearOf(lastDate)}-01-01`) - 1;
  return start >= curve.days[0] ? start : null;
}

/** Until a fund has a NAV in the market's year, its "this year" would be the whole of an earlier one. */
export function hasNavThisYear(navDate: IsoDate | null, marketDate: IsoDate): boolean {
  return navDate !== null && yearOf(navDate) >= yearOf(marketDate);
}

export function withoutOutdatedYtd<Figures extends FundFigures>(figures: Figures, marketDate: IsoDate): Figures {
  return hasNavThisYear(figures.navDate, marketDate) ? figures : { ...figures, returnYtd: null };
}

/** A new fund's first NAV can come some weeks after its launch, and after its first manager's start. */
const MAX_FIRST_NAV_LAG_DAYS = 31;

/** Whether NAVs from this day on can stand for the whole time since the date. */
export function startsSoonAfter(firstDay: EpochDay, date: IsoDate | null | undefined): boolean {
  return !!date && firstDay - epochDay(date) <= MAX_FIRST_NAV_LAG_DAYS;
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
export function storedFigure(figure: number | null | undefined): number | null {
  if (figure === null || figure === undefined) return null;
  return Math.trunc(figure * 1e6 + Math.sign(figure) * 1e-7) / 1e6 + 0;
}

export function fundFigures(
  { type, series }: Pick<FundSeries, 'type' | 'series'>,
  growth: Curve,
  calendar: Calendar,
): FundFigures {
  const isMoney = type === 'money';
  const [oneYear, threeYears] = [12, 36].map((months) =>
    isMoney ? null : periodPerformance(growth, calendar, months),
  );
  const returnOf = (period: ReturnPeriod): number | null =>
    storedFigure(returnSince(growth, returnPeriodStart(growth, period)));
  return {
    navDate: lastDateOf(series),
    navE4: series.navE4.at(-1) ?? null,
    dayReturn: isMoney ? null : storedFigure(returnSince(growth, series.days.at(-2) ?? null)),
    incomePer10kE4: isMoney ? oneDayIncomeE4(series) : null,
    sevenDayYield: isMoney ? storedFigure(sevenDayYield(series)) : null,
    return1m: returnOf('1m'),
    return3m: returnOf('3m'),
    return6m: returnOf('6m'),
    returnYtd: returnOf('ytd'),
    return1y: returnOf('1y'),
    return3y: returnOf('3y'),
    return5y: returnOf('5y'),
    maxDrawdown1y: storedFigure(oneYear?.maxDrawdown),
    maxDrawdown3y: storedFigure(threeYears?.maxDrawdown),
    volatility1y: storedFigure(oneYear?.volatility),
    volatility3y: storedFigure(threeYears?.volatility),
    sharpe1y: storedFigure(oneYear?.sharpe),
    sharpe3y: storedFigure(threeYears?.sharpe),
  };
}

/** From one day's value to a later one's. */
export interface Span {
  start: EpochDay;
  end: EpochDay;
}

export interface YearReturn extends Span {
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
      year: yearOf(end),
      start: bounds[before],
      end: bounds[before + 1],
      value: values[before + 1] / values[before] - 1,
      isPartial: !YEAR_END.test(end) || yearOf(dates[before]) === yearOf(end),
    }))
    .reverse();
}
