import type { EpochDay } from '../../common/dates';
import { periodStart } from '../../funds/figures';
import type { Curve } from '../../market/growth';
import type { DailyResults } from './dailyResults';

/**
 * P/L in fen, added up over the last `months`. Money paid in or taken out does not move it. With null it covers the
 * whole ledger and ends at the total P/L, so it starts at the part that belongs to no trading day.
 */
export function profitCurveOf(
  { calendar, isValued, profit, undatedFen }: DailyResults,
  months: number | null,
): Curve | null {
  const [first, last] = [isValued.indexOf(1), isValued.lastIndexOf(1)];
  if (first < 0) return null;
  const eve = calendar[first] - 1;
  const start = (months === null ? null : periodStart({ days: [eve, calendar[last]] }, months)) ?? eve;
  const days: EpochDay[] = [start];
  const values = [months === null ? undatedFen : 0];
  for (let index = first; index <= last; index++) {
    if (calendar[index] <= start) continue;
    days.push(calendar[index]);
    values.push(values[values.length - 1] + profit[index]);
  }
  return { days, values };
}
