import type { EpochDay } from '../common/dates';
import type { Calendar } from '../market/calendar';
import { chartDays } from './charts';
import { valuesOn, type Curve } from '../market/growth';
import { correlation, returnsBetween } from '../common/math/statistics';

export const MAX_COMPARED = 4;

/** Fewer daily returns than a month's make a correlation mostly chance. */
const MIN_RETURNS = 15;

/** The last months that all the curves cover, or all that they share when that is null or less. */
export function commonDays(curves: readonly Curve[], calendar: Calendar, months: number | null): EpochDay[] {
  const first = Math.max(...curves.map(({ days }) => days[0] ?? Infinity));
  const last = Math.min(...curves.map(({ days }) => days.at(-1) ?? -Infinity));
  return curves.length > 0 && first < last ? chartDays({ days: [first, last] }, calendar, months) : [];
}

/** The correlation of daily returns between each pair of curves, by their places. */
export function pairCorrelations(
  curves: readonly Curve[],
  days: readonly EpochDay[],
): { pair: [number, number]; value: number | null }[] {
  const returns = curves.map((curve) => returnsBetween(valuesOn(curve, days)));
  return returns.flatMap((own, first) =>
    returns.slice(first + 1).map((other, after) => ({
      pair: [first, first + 1 + after] as [number, number],
      value: own.length < MIN_RETURNS ? null : correlation(own, other),
    })),
  );
}
