import type { EpochDay } from '../common/dates';
import { indexAtOrAfter, indexAtOrBefore } from '../common/collections/sorted';
import type { Calendar } from '../market/calendar';
import { periodDays, periodStart } from './figures';
import { curveOf, valuesOn, type Curve } from '../market/growth';
import type { NavSeries } from '../market/navSeries';
import { drawdownsOf } from '../market/risk';

/** A curve's return over those of the days that it spans. Null when they are fewer than two. */
export function returnsOver(curve: Curve, days: readonly EpochDay[]): Curve | null {
  const [first, last] = [curve.days.at(0) ?? Infinity, curve.days.at(-1) ?? -Infinity];
  const covered = days.slice(indexAtOrAfter(days, first), indexAtOrBefore(days, last) + 1);
  if (covered.length < 2) return null;
  const values = valuesOn(curve, covered);
  return { days: covered, values: values.map((value) => value / values[0] - 1) };
}

/** A curve's own points over its last months, or all of them when that is null or more. */
export function lastMonthsOf(curve: Curve, months: number | null): Curve {
  const start = (months === null ? null : periodStart(curve, months)) ?? -Infinity;
  return curveOf(curve.days, (day, row) => (day >= start ? curve.values[row] : null));
}

export function drawdownsOver(curve: Curve, days: readonly EpochDay[]): Curve {
  return { days, values: drawdownsOf(valuesOn(curve, days)) };
}

export function isYoungerThan(curve: Pick<Curve, 'days'>, months: number | null): boolean {
  return months !== null && periodStart(curve, months) === null;
}

/** The start, then each trading day, and the end even if that is a holiday, as a fund's last NAV may be. */
export function spanDays(calendar: Calendar, start: EpochDay, end: EpochDay): EpochDay[] {
  if (start > end) return [];
  const days = periodDays(calendar, start, end);
  return days.at(-1) === end ? days : [...days, end];
}

/** The days that a chart of the last `months` plots. It shows the whole curve when that is null or shorter. */
export function chartDays(curve: Pick<Curve, 'days'>, calendar: Calendar, months: number | null): EpochDay[] {
  const lastDay = curve.days.at(-1);
  if (lastDay === undefined) return [];
  return spanDays(calendar, (months === null ? null : periodStart(curve, months)) ?? curve.days[0], lastDay);
}

/** Unit and accumulated NAV in ten-thousandths. The second leaves out the days for which the feed gave none. */
export function navsOver(series: NavSeries, days: readonly EpochDay[]): { unit: Curve; accumulated: Curve } {
  const accumulated = valuesOn({ days: series.days, values: series.accNavE4 }, days);
  return {
    unit: { days, values: valuesOn({ days: series.days, values: series.navE4 }, days) },
    accumulated: {
      days: days.filter((_, index) => accumulated[index] > 0),
      values: accumulated.filter((value) => value > 0),
    },
  };
}

/** The points worth drawing across so many columns: both ends, and each column's lowest and highest. */
export function downsampledIndexes(values: ArrayLike<number>, columnCount: number): number[] {
  const perColumn = Math.ceil(values.length / columnCount);
  const kept = new Set([0]);
  for (let first = 0; first < values.length; first += perColumn) {
    let lowest = first;
    let highest = first;
    for (let index = first + 1, end = Math.min(first + perColumn, values.length); index < end; index++) {
      if (values[index] < values[lowest]) lowest = index;
      if (values[index] > values[highest]) highest = index;
    }
    kept.add(Math.min(lowest, highest)).add(Math.max(lowest, highest));
  }
  return [...kept.add(values.length - 1)];
}
