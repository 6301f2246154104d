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

/** By trading day: how many funds a manager ran, and the sum of their returns. */
export interface Career {
  fundCounts: Uint16Array;
  returnSums: Float64Array;
}

export function newCareer(calendar: Calendar): Career {
  return { fundCounts: new Uint16Array(calendar.length), returnSums: new Float64Array(calendar.length) };
}

/** The first day's return was earned by the predecessor's holdings, so a tenure counts from that day's close. */
export function addTenure(
  career: Career,
  { from, to }: Pick<Tenure, 'from' | 'to'>,
  { days, values }: TradingCurve,
  calendar: Calendar,
): void {
  if (from === null) return;
  const offset = indexAtOrAfter(calendar, days[0]);
  const lastRow = to === null ? days.length - 1 : indexAtOrBefore(days, epochDay(to));
  for (let row = Math.max(1, indexAtOrBefore(days, epochDay(from)) + 1); row <= lastRow; row++) {
    career.fundCounts[offset + row] += 1;
    career.returnSums[offset + row] += values[row] / values[row - 1] - 1;
  }
}

/** Chains the mean daily return of the funds run on each day, from 1 on the day before the first. */
export function careerCurve({ fundCounts, returnSums }: Career, calendar: Calendar): Curve {
  let value = 1;
  return curveOf(calendar, (_, turn) => {
    if (fundCounts[turn] > 0) return (value *= 1 + returnSums[turn] / fundCounts[turn]);
    return fundCounts[turn + 1] > 0 ? value : null;
  });
}
