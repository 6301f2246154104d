import { dayPlusMonths, type EpochDay } from '../../common/dates';
import type { Calendar } from '../../market/calendar';
import { curveOf, lastValueOf, valuesOn, type Curve } from '../../market/growth';
import { mapValues } from '../../common/collections/records';
import type { Span } from '../figures';

export const HOLDING_MONTHS = { '6m': 6, '1y': 12, '2y': 24, '3y': 36 };

export interface HoldingExperience {
  /** The share of starting days that showed a gain one period later. Null for a fund younger than the period. */
  gainOdds: Record<keyof typeof HOLDING_MONTHS, number | null>;
  /** From a peak to the day that regained it, or to the last NAV while it is still below. */
  longestRecovery: Span & { isOngoing: boolean };
  /** Without a fall, the longest recovery is only the longest gap between two NAVs. */
  hasFallen: boolean;
  /** How far the last NAV is below the highest value, as a positive fraction, and that peak's day. */
  fallFromPeak: number;
  peakDay: EpochDay;
}

/** Two values of one NAV can differ by this share, from floating point alone. */
const ROUNDING_NOISE = 1e-10;

function gainOddsOf(starts: Curve, growth: Curve, months: number): number | null {
  const lastDay = growth.days[growth.days.length - 1];
  const endDays = starts.days.map((day) => dayPlusMonths(day, months)).filter((day) => day <= lastDay);
  if (endDays.length === 0) return null;
  const gains = valuesOn(growth, endDays).filter((value, row) => value > starts.values[row] * (1 + ROUNDING_NOISE));
  return gains.length / endDays.length;
}

function recoveriesOf({ days, values }: Curve, growth: Curve): Omit<HoldingExperience, 'gainOdds'> {
  let peakRow = 0;
  let hasFallen = false;
  let longest = { start: days[0], end: days[0], isOngoing: false };
  const consider = (end: EpochDay, isOngoing: boolean): void => {
    if (end - days[peakRow] > longest.end - longest.start) longest = { start: days[peakRow], end, isOngoing };
  };
  for (let row = 1; row < days.length; row++) {
    if (values[row] < values[peakRow] * (1 - ROUNDING_NOISE)) {
      hasFallen = true;
    } else {
      consider(days[row], false);
      peakRow = row;
    }
  }
  if (peakRow < days.length - 1) consider(growth.days[growth.days.length - 1], true);
  const fallFromPeak = Math.max(0, 1 - lastValueOf(growth) / values[peakRow]);
  return { longestRecovery: longest, hasFallen, fallFromPeak, peakDay: days[peakRow] };
}

/** Over a fund's whole history, for someone who could buy on any trading day with a NAV. Null with under two. */
export function holdingExperienceOf(growth: Curve, calendar: Calendar): HoldingExperience | null {
  const tradingDays = new Set(calendar);
  const dealt = curveOf(growth.days, (day, row) => (tradingDays.has(day) ? growth.values[row] : null));
  if (dealt.days.length < 2) return null;
  return {
    gainOdds: mapValues(HOLDING_MONTHS, (months) => gainOddsOf(dealt, growth, months)),
    ...recoveriesOf(dealt, growth),
  };
}
