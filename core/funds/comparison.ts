import { dayPlusMonths, isoDate, type EpochDay } from '../common/dates';
import type { Calendar } from '../market/calendar';
import { returnsOver, spanDays } from './charts';
import { lastDateOf, valuesOn, type Curve } from '../market/growth';
import { isSilent } from '../market/status';
import { correlation, returnsBetween } from '../common/math/statistics';

export const MAX_COMPARED = 4;

/** Fewer daily returns than a month's make a correlation mostly chance. */
const MIN_RETURNS = 15;

export interface ComparedReturn {
  curve: Curve;
  startsLate: boolean;
  endsEarly: boolean;
}

export interface ComparedReturns {
  days: EpochDay[];
  /** Null for a curve with no return in the period. */
  returns: (ComparedReturn | null)[];
}

/**
 * Each curve's return over the last months, or since the youngest began when that is null. A curve that is too young,
 * or has ended, covers its own part of the period and leaves the others whole.
 */
export function comparedReturns(curves: readonly Curve[], calendar: Calendar, months: number | null): ComparedReturns {
  const started = curves.filter(({ days }) => days.length > 0);
  if (started.length === 0) return { days: [], returns: curves.map(() => null) };
  const lastDay = Math.max(...started.map(({ days }) => days[days.length - 1]));
  const startBefore = (end: EpochDay): EpochDay =>
    months === null ? Math.max(...started.map(({ days }) => days[0])) : dayPlusMonths(end, -months);

  const returns = curves.map((own) => {
    const end = own.days.at(-1);
    if (end === undefined) return null;
    const endsEarly = isSilent(lastDateOf(own), calendar, isoDate(lastDay));
    // A fund whose NAV is a day late keeps its own whole period, so that its line agrees with its period's return.
    const start = startBefore(endsEarly ? lastDay : end);
    const curve = returnsOver(own, spanDays(calendar, Math.max(start, own.days[0]), end));
    return curve && { curve, startsLate: own.days[0] > start, endsEarly };
  });
  return { days: spanDays(calendar, startBefore(lastDay), lastDay), returns };
}

/** The return from each of the days to the next. It is NaN before the curve starts and after it ends. */
export function dailyReturnsOn(curve: Curve, days: readonly EpochDay[]): Float64Array {
  const [firstDay, lastDay] = [curve.days[0], curve.days[curve.days.length - 1]];
  return returnsBetween(valuesOn(curve, days)).map((dayReturn, place) =>
    days[place] >= firstDay && days[place + 1] <= lastDay ? dayReturn : NaN,
  );
}

export function correlationOnSharedDays(a: Float64Array, b: Float64Array): number | null {
  const isShared = (_: number, place: number): boolean => !Number.isNaN(a[place] + b[place]);
  const [sharedA, sharedB] = [a.filter(isShared), b.filter(isShared)];
  return sharedA.length < MIN_RETURNS ? null : correlation(sharedA, sharedB);
}

/** The correlation of daily returns between each pair of curves, by their places. */
export function pairCorrelations(
  curves: readonly Curve[],
  days: readonly EpochDay[],
): { pair: [number, number]; value: number | null }[] {
  const returns = curves.map((curve) => dailyReturnsOn(curve, days));
  return returns.flatMap((own, first) =>
    returns.slice(first + 1).map((other, after) => ({
      pair: [first, first + 1 + after] as [number, number],
      value: correlationOnSharedDays(own, other),
    })),
  );
}
