import { dayIndexAtOrAfter } from '../../common/collections/dayIndex';
import type { EpochDay } from '../../common/dates';
import { E8, mulDiv, type UnitsE2 } from '../../common/money';
import type { Calendar } from '../../market/calendar';
import type { FundMarket } from '../../market/dealing';
import type { NavSeries } from '../../market/navSeries';

/** Money-fund units that have been bought or sold, while their income still goes to the former owner. */
export interface UnitsInTransit {
  unitsE2: UnitsE2;
  until: EpochDay;
}

/** Income changes hands on the first trading day after a trade. */
export function incomeChangesOn(calendar: Calendar, day: EpochDay): EpochDay {
  return calendar[dayIndexAtOrAfter(calendar, day) + 1] ?? Infinity;
}

/** A row may cover a weekend or a holiday, so its income is shared by the days on which each unit earned. */
export function rowIncomeE2(
  { days, incomePer10kE4 }: NavSeries,
  row: number,
  heldE2: UnitsE2,
  inTransit: readonly UnitsInTransit[],
): UnitsE2 {
  const dayCount = row === 0 ? 1 : days[row] - days[row - 1];
  const firstDay = days[row] - dayCount + 1;
  let unitDaysE2 = heldE2 * dayCount;
  for (let place = inTransit.length - 1; place >= 0 && inTransit[place].until > firstDay; place--)
    unitDaysE2 -= inTransit[place].unitsE2 * Math.min(inTransit[place].until - firstDay, dayCount);
  return mulDiv(unitDaysE2, incomePer10kE4[row], E8 * dayCount);
}

/** What is still earned if all the units are sold on this day: the income of the days off that follow it. */
export function lastIncomeE2(
  { fund: { series }, calendar }: FundMarket,
  day: EpochDay,
  heldE2: UnitsE2,
  inTransit: readonly UnitsInTransit[],
): UnitsE2 {
  const until = incomeChangesOn(calendar, day);
  const afterSell = [...inTransit.filter((each) => each.until > day), { unitsE2: -heldE2, until }];
  let earnedE2 = 0;
  for (
    let row = dayIndexAtOrAfter(series.days, day + 1);
    row < series.days.length && series.days[row - 1] + 1 < until;
    row++
  )
    earnedE2 += rowIncomeE2(series, row, earnedE2, afterSell);
  return earnedE2;
}
