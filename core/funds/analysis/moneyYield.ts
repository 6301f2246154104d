import { incomeRatio } from '../../market/growth';
import type { NavSeries } from '../../market/navSeries';

const WEEK_DAYS = 7;
const DAYS_PER_YEAR = 365;

/** The last row's income covers every day since the row before, as it does after a holiday. */
export function oneDayIncomeE4({ days, incomePer10kE4 }: NavSeries): number | null {
  const last = days.length - 1;
  if (last < 0) return null;
  return Math.round(incomePer10kE4[last] / (last === 0 ? 1 : days[last] - days[last - 1]));
}

/** The last seven calendar days' growth as a yearly rate. A row that began before them counts for its days within. */
export function sevenDayYield({ days, incomePer10kE4 }: NavSeries): number | null {
  const start = days[days.length - 1] - WEEK_DAYS;
  if (days.length === 0 || start < days[0]) return null;
  let growth = 1;
  for (let row = days.length - 1; days[row] > start; row--) {
    const shareWithin = (days[row] - Math.max(start, days[row - 1])) / (days[row] - days[row - 1]);
    growth *= incomeRatio(incomePer10kE4[row] * shareWithin);
  }
  return growth ** (DAYS_PER_YEAR / WEEK_DAYS) - 1;
}
