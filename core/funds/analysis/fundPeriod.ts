import { epochDay, type EpochDay } from '../../common/dates';
import type { Calendar } from '../../market/calendar';
import type { Curve } from '../../market/growth';
import { spanDays } from '../charts';
import { returnPeriodStart, startsSoonAfter } from '../figures';
import type { Fund, ReturnPeriod } from '../fund';
import { earliestStart } from '../managers/manager';

/** `manager` runs from the day on which the longest-serving of its current managers took over. */
export type FundPeriod = ReturnPeriod | 'all' | 'manager';

/** What a fund's screen charts for a period. */
export interface ChartedPeriod {
  period: FundPeriod;
  days: EpochDay[];
  /** The NAVs begin after the period does, so the days are only a part of it. */
  isShortened: boolean;
}

export function chartedPeriod(
  period: FundPeriod,
  growth: Curve,
  calendar: Calendar,
  profile: Pick<Fund, 'inception' | 'managers'> | null,
): ChartedPeriod {
  const [firstDay, lastDay] = [growth.days.at(0), growth.days.at(-1)];
  if (firstDay === undefined || lastDay === undefined) return { period, days: [], isShortened: false };
  if (period === 'all' || period === 'manager') {
    const since = period === 'all' ? profile?.inception : earliestStart(profile?.managers ?? []);
    const start = period === 'manager' && since ? Math.max(firstDay, epochDay(since)) : firstDay;
    return { period, days: spanDays(calendar, start, lastDay), isShortened: !startsSoonAfter(firstDay, since) };
  }
  const start = returnPeriodStart(growth, period);
  return { period, days: spanDays(calendar, start ?? firstDay, lastDay), isShortened: start === null };
}
