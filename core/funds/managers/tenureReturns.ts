import { epochDay, isoDate, type IsoDate } from '../../common/dates';
import { tradingDaysBetween, type Calendar } from '../../market/calendar';
import { curveOf, valuesOn, type Curve } from '../../market/growth';
import { spanReturn } from '../analysis/excess';
import { startsSoonAfter, storedFigure, type Span } from '../figures';
import type { Tenure } from './managerCurve';

export type TenureDates = Pick<Tenure, 'from' | 'to'>;

/** A fund's return over the part of a tenure that it has NAVs for. */
export interface TenureSpan extends TenureDates, Span {
  value: number | null;
}

export interface TenureReturn {
  fund: number | null;
  peers: number | null;
  /** Given when the fund's NAVs begin long after the tenure did, so that the returns cover only part of it. */
  since?: IsoDate;
}

/** By `tenureKey`. A tenure with no start date, or no NAVs, is absent. */
export type TenureReturns = Partial<Record<string, TenureReturn>>;

export function tenureKey(fundCode: string, from: Tenure['from']): string {
  return `${fundCode} ${from}`;
}

/** A tenure counts from its first day's close. Null when its start is not known. */
function spanOf({ from, to }: TenureDates): Span | null {
  return from === null ? null : { start: epochDay(from), end: to === null ? Infinity : epochDay(to) };
}

export function tenureSpansOf(tenures: readonly TenureDates[], growth: Curve): TenureSpan[] {
  return tenures.flatMap(({ from, to }) => {
    const whole = spanOf({ from, to });
    if (!whole || growth.days.length === 0) return [];
    const start = Math.max(whole.start, growth.days[0]);
    const end = Math.min(whole.end, growth.days[growth.days.length - 1]);
    if (start >= end) return [];
    const [startValue, endValue] = valuesOn(growth, [start, end]);
    return { from, to, start, end, value: storedFigure(endValue / startValue - 1) };
  });
}

/** What a fund's tenures are judged by. */
export interface TenureRecord {
  spans: readonly TenureSpan[];
  peerAverage: Curve;
}

/** Each tenure's return, beside what the fund's peers made over the same days. */
export function tenureReturnsOf(
  tenures: readonly Tenure[],
  recordsByFund: ReadonlyMap<string, TenureRecord>,
  calendar: Calendar,
): TenureReturns {
  const returns: TenureReturns = {};
  for (const { fundCode, from, to } of tenures) {
    const record = recordsByFund.get(fundCode);
    const span = record?.spans.find((each) => each.from === from && each.to === to);
    if (!record || !span) continue;
    const since = startsSoonAfter(span.start, from) ? undefined : isoDate(span.start);
    const peers = storedFigure(spanReturn(record.peerAverage, span, calendar));
    returns[tenureKey(fundCode, from)] = { fund: span.value, peers, since };
  }
  return returns;
}

/** An index's growth over only the days of a manager's curve on which they ran a fund. It is flat while they ran none. */
export function onManagerDays(
  index: Curve,
  { days }: Curve,
  tenures: readonly TenureDates[],
  calendar: Calendar,
): Curve {
  const spans = tenures.flatMap((tenure) => spanOf(tenure) ?? []);
  const covered = days.filter((day) => day >= index.days[0] && day <= index.days[index.days.length - 1]);
  const values = valuesOn(index, covered);
  let value = 1;
  return curveOf(covered, (day, row) => {
    const isNextTradingDay = row > 0 && tradingDaysBetween(calendar, covered[row - 1], day) === 1;
    if (isNextTradingDay && spans.some(({ start, end }) => start < day && day <= end))
      value *= values[row] / values[row - 1];
    return value;
  });
}
