import type { EpochDay } from '../common/dates';
import { fromDeltas, toDeltas } from '../common/documents/deltas';
import { dayIndexAtOrAfter } from '../common/collections/dayIndex';
import { indexAtOrBefore } from '../common/collections/sorted';

/** The trading days, ascending, running into the future. */
export type Calendar = readonly EpochDay[];

/** `market/calendar` */
export interface CalendarDoc {
  packed: string;
}

export function packCalendar(calendar: Calendar): CalendarDoc {
  return { packed: JSON.stringify(toDeltas(calendar)) };
}

export function unpackCalendar(doc: CalendarDoc): Calendar {
  return fromDeltas(JSON.parse(doc.packed) as number[]);
}

/** Null past the calendar's end. */
export function tradingDayOnOrAfter(calendar: Calendar, day: EpochDay): EpochDay | null {
  return calendar[dayIndexAtOrAfter(calendar, day)] ?? null;
}

/** Null before the calendar's start. */
export function tradingDayOnOrBefore(calendar: Calendar, day: EpochDay): EpochDay | null {
  return calendar[indexAtOrBefore(calendar, day)] ?? null;
}

/** How many trading days come after `from`, up to and including `to`. */
export function tradingDaysBetween(calendar: Calendar, from: EpochDay, to: EpochDay): number {
  return indexAtOrBefore(calendar, to) - indexAtOrBefore(calendar, from);
}

export function isTradingDay(calendar: Calendar, day: EpochDay): boolean {
  return calendar[dayIndexAtOrAfter(calendar, day)] === day;
}

/** The place of the first trading day from this day on, for counting days between orders. Before the calendar, every day counts. */
export function tradingDayIndex(calendar: Calendar, day: EpochDay): number {
  return day < calendar[0] ? day - calendar[0] : dayIndexAtOrAfter(calendar, day);
}
