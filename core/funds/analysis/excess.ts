import type { EpochDay } from '../../common/dates';
import { covariance, returnsBetween } from '../../common/math/statistics';
import { tradingDaysBetween, type Calendar } from '../../market/calendar';
import { valuesOn, type Curve } from '../../market/growth';
import { MIN_DAILY_VALUES, TRADING_DAYS_PER_YEAR } from '../../market/risk';
import { periodDays, periodStart, type Span } from '../figures';

/** An index has no value on a holiday, so it covers a span that ends on one if it reaches the trading day before. */
function covers({ days }: Curve, { start, end }: Span, calendar: Calendar): boolean {
  return days[0] <= start && tradingDaysBetween(calendar, days[days.length - 1], end) <= 0;
}

/** Null unless the curve covers the whole span, since returns over different dates cannot be compared. */
export function spanReturn(curve: Curve, span: Span | null, calendar: Calendar): number | null {
  if (!span || !covers(curve, span, calendar)) return null;
  const [startValue, endValue] = valuesOn(curve, [span.start, span.end]);
  return endValue / startValue - 1;
}

export function excessOf(own: number | null, other: number | null): number | null {
  return own === null || other === null ? null : own - other;
}

/** From a day to the curve's last. */
export function spanSince({ days }: Curve, start: EpochDay | null): Span | null {
  return start === null ? null : { start, end: days[days.length - 1] };
}

export function lastYearOf(curve: Curve): Span | null {
  return spanSince(curve, periodStart(curve, 12));
}

/** How closely a fund followed its index over its last year. Both are fractions. */
export interface Tracking {
  trackingError1y: number | null;
  excessReturn1y: number | null;
}

function trackingErrorOver({ start, end }: Span, growth: Curve, index: Curve, calendar: Calendar): number | null {
  const days = periodDays(calendar, start, end);
  if (days.length < MIN_DAILY_VALUES) return null;
  const [own, tracked] = [growth, index].map((curve) => returnsBetween(valuesOn(curve, days)));
  const differences = own.map((dayReturn, place) => dayReturn - tracked[place]);
  return Math.sqrt(covariance(differences, differences) * TRADING_DAYS_PER_YEAR);
}

export function trackingOf(growth: Curve, index: Curve, calendar: Calendar): Tracking {
  const year = lastYearOf(growth);
  return {
    trackingError1y: year && covers(index, year, calendar) ? trackingErrorOver(year, growth, index, calendar) : null,
    excessReturn1y: excessOf(spanReturn(growth, year, calendar), spanReturn(index, year, calendar)),
  };
}
