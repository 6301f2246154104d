import { epochDay, type IsoDate } from '../../common/dates';
import type { Calendar } from '../../market/calendar';
import { curveOf, type Curve, type TradingCurve } from '../../market/growth';
import { indexAtOrAfter, indexAtOrBefore } from '../../common/collections/sorted';

export interface Tenure {
  managerId: string;
  fundCode: string;
  /** A tenure with no start is listed, but counts for nothing. */
  from: IsoDate | null;
  to: IsoDate | null;
}

/** By trading day: how many funds count towards an average, and the sum of their returns. */
export interface ReturnSums {
  fundCounts: Uint16Array;
  returnSums: Float64Array;
}

export function newReturnSums(calendar: Calendar): ReturnSums {
  return { fundCounts: new Uint16Array(calendar.length), returnSums: new Float64Array(calendar.length) };
}

/** The first day's return was earned by the predecessor's holdings, so a tenure counts from that day's close. */
export function addFundReturns(
  sums: ReturnSums,
  { from, to }: Pick<Tenure, 'from' | 'to'>,
  { days, values }: TradingCurve,
  calendar: Calendar,
): void {
  if (from === null) return;
  const offset = indexAtOrAfter(calendar, days[0]);
  const lastRow = to === null ? days.length - 1 : indexAtOrBefore(days, epochDay(to));
  for (let row = Math.max(1, indexAtOrBefore(days, epochDay(from)) + 1); row <= lastRow; row++) {
    sums.fundCounts[offset + row] += 1;
    sums.returnSums[offset + row] += values[row] / values[row - 1] - 1;
  }
}

/** Chains the mean daily return of the funds that count on each day, from 1 on the day before the first. */
export function averageCurve({ fundCounts, returnSums }: ReturnSums, calendar: Calendar): Curve {
  let value = 1;
  return curveOf(calendar, (_, place) => {
    if (fundCounts[place] > 0) return (value *= 1 + returnSums[place] / fundCounts[place]);
    return fundCounts[place + 1] > 0 ? value : null;
  });
}
