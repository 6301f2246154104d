import { isoDate, type EpochDay, type IsoDate } from '../common/dates';
import { E4, E8, E9, type NavE4 } from '../common/money';
import { indexAtOrAfter, indexAtOrBefore } from '../common/collections/sorted';
import type { Calendar } from './calendar';
import type { FundType } from '../funds/fund';
import type { NavEvent, NavSeries } from './navSeries';

/** Values through time, ascending by day. */
export interface Curve {
  days: readonly EpochDay[];
  values: ArrayLike<number>;
}

/** How many units one unit becomes on an event's day, with the dividend reinvested at that day's NAV. */
export function unitsPerUnit(event: Omit<NavEvent, 'day'>, navE4: NavE4): number {
  return (event.splitE9 / E9) * (1 + event.dividendE8 / E4 / navE4);
}

export function incomeRatio(incomePer10kE4: number): number {
  return 1 + incomePer10kE4 / E8;
}

function incomeGrowth({ incomePer10kE4 }: NavSeries): Float64Array {
  const growth = new Float64Array(incomePer10kE4.length).fill(1);
  for (let row = 1, value = 1, count = growth.length; row < count; row++) {
    value *= incomeRatio(incomePer10kE4[row]);
    growth[row] = value;
  }
  return growth;
}

/** The daily chain telescopes to units held × NAV, which costs less and gathers no rounding error. */
function navGrowth({ days, navE4, events }: NavSeries): Float64Array {
  const growth = new Float64Array(days.length);
  let baseE4 = navE4[0];
  let row = 0;
  for (const event of events) {
    const eventRow = indexAtOrAfter(days, event.day);
    for (; row < eventRow; row++) growth[row] = navE4[row] / baseE4;
    if (row > 0) baseE4 /= unitsPerUnit(event, navE4[row]);
  }
  for (const count = days.length; row < count; row++) growth[row] = navE4[row] / baseE4;
  return growth;
}

/** What 1 yuan held from the first row is worth on every row, with payouts reinvested. All returns come from it. */
export function growthCurve(type: FundType, series: NavSeries): Curve {
  return { days: series.days, values: type === 'money' ? incomeGrowth(series) : navGrowth(series) };
}

/** The last value on or before the day, or null before the curve starts. */
export function valueOn(curve: Curve, day: EpochDay): number | null {
  return curve.values[indexAtOrBefore(curve.days, day)] ?? null;
}

/** For a curve that starts at 1. Before it starts, nothing is gained or lost. */
export function growthBetween(curve: Curve, from: EpochDay, to: EpochDay): number {
  return (valueOn(curve, to) ?? 1) / (valueOn(curve, from) ?? 1);
}

/** `valueOn` for many ascending days in one pass. A day before the curve starts gives NaN. */
export function valuesOn({ days, values }: Curve, wanted: readonly EpochDay[]): Float64Array {
  const sampled = new Float64Array(wanted.length);
  for (let index = 0, row = 0, count = wanted.length; index < count; index++, row++) {
    // The next day wanted is nearly always the curve's next.
    if (days[row] !== wanted[index]) row = indexAtOrBefore(days, wanted[index]);
    sampled[index] = values[row];
  }
  return sampled;
}

/** A curve with a value on every trading day of its life, and on no other day. */
export interface TradingCurve extends Curve {
  values: Float64Array;
}

const MONDAY_TO_FRIDAY_DAYS = 4;

/** The first index after `start` whose day is not that of the row `shift` places further on. */
function endOfRun(days: readonly EpochDay[], rowDays: readonly EpochDay[], start: number, shift: number): number {
  const step = MONDAY_TO_FRIDAY_DAYS;
  let end = start + 1;
  for (const count = days.length; end < count; end++) {
    const day = days[end];
    if (rowDays[end + shift] !== day) break;
    // Where both lists have a Friday four places after its Monday, the three days between need no check.
    const friday = day + step;
    if (days[end + step] === friday && rowDays[end + step + shift] === friday) end += step;
  }
  return end;
}

export function onTradingDays(curve: Curve, calendar: Calendar): TradingCurve {
  const lastDay = curve.days.at(-1);
  const days =
    lastDay === undefined
      ? []
      : calendar.slice(indexAtOrAfter(calendar, curve.days[0]), indexAtOrBefore(calendar, lastDay) + 1);
  // Most rows are on successive trading days. Without a JIT, copying each such run whole is twice as fast as `valuesOn`.
  const [rowDays, rowValues, values] = [curve.days, new Float64Array(curve.values), new Float64Array(days.length)];
  let row = indexAtOrBefore(rowDays, days[0]);
  for (let start = 0, count = days.length; start < count;) {
    const day = days[start];
    while (rowDays[row + 1] <= day) row++;
    const length = endOfRun(days, rowDays, start, row - start) - start;
    values.set(rowValues.subarray(row, row + length), start);
    start += length;
    row += length - 1;
  }
  return { days, values };
}

/** The curve of those days that have a value. */
export function curveOf(days: readonly EpochDay[], valueAt: (day: EpochDay, row: number) => number | null): Curve {
  const curve = { days: [] as EpochDay[], values: [] as number[] };
  days.forEach((day, row) => {
    const value = valueAt(day, row);
    if (value === null) return;
    curve.days.push(day);
    curve.values.push(value);
  });
  return curve;
}

/** The value of that very day, or failing that one from at most `maxAgeDays` before. */
export function freshValueOn(curve: Curve, day: EpochDay, maxAgeDays = 0): number | null {
  const row = indexAtOrBefore(curve.days, day);
  return row >= 0 && day - curve.days[row] <= maxAgeDays ? curve.values[row] : null;
}

export function lastDateOf({ days }: Pick<Curve, 'days'>): IsoDate | null {
  return days.length === 0 ? null : isoDate(days[days.length - 1]);
}

/** The curve must not be empty. */
export function lastValueOf({ values }: Curve): number {
  return values[values.length - 1];
}
