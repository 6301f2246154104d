import { indexAtOrBefore } from '../../common/collections/sorted';
import type { EpochDay } from '../../common/dates';

const MAX_STEPS_FROM_GUESS = 16;

/**
 * The row of a fund's last NAV on or before a day, or -1. A long record asks this thousands of times. NAVs are spread
 * evenly through time, so a guess in proportion is usually within a few rows, which is quicker than a binary search.
 */
export function navRowOn(navDays: readonly EpochDay[], day: EpochDay): number {
  const last = navDays.length - 1;
  if (last < 0 || day < navDays[0]) return -1;
  if (day >= navDays[last]) return last;
  let row = Math.floor((last * (day - navDays[0])) / (navDays[last] - navDays[0]));
  for (let steps = 0; steps < MAX_STEPS_FROM_GUESS; steps++) {
    if (navDays[row] > day) row--;
    else if (navDays[row + 1] <= day) row++;
    else return row;
  }
  return indexAtOrBefore(navDays, day);
}
