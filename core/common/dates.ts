import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD` on the Shanghai calendar. It is never an instant, so no time zone can shift it. */
export type IsoDate = string;

/** Whole days since 1970-01-01: the form of a date that series store and search. */
export type EpochDay = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// China has had no daylight saving since 1991.
const SHANGHAI_OFFSET_MS = 8 * HOUR_MS;

/** A ledger or a feed names the same few thousand dates over and over, and parsing one is slow without a JIT. */
const daysByDate = new Map<IsoDate, EpochDay>();

export function epochDay(date: IsoDate): EpochDay {
  const known = daysByDate.get(date);
  if (known !== undefined) return known;
  // Rounding changes no value, but lets the engine keep days as small integers, which it compares and indexes faster.
  const day = Math.round(Date.parse(date) / DAY_MS);
  if (!Number.isNaN(day)) daysByDate.set(date, day);
  return day;
}

export function isoDate(day: EpochDay): IsoDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function isIsoDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const day = epochDay(text);
  return !Number.isNaN(day) && isoDate(day) === text;
}

export function shanghaiDay(atMs: number): EpochDay {
  return Math.floor((atMs + SHANGHAI_OFFSET_MS) / DAY_MS);
}

export function shanghaiDate(atMs: number): IsoDate {
  return isoDate(shanghaiDay(atMs));
}

/** `YYYY-MM-DD HH:mm` on a clock in Shanghai. */
export function shanghaiDateTime(atMs: number): string {
  return new Date(atMs + SHANGHAI_OFFSET_MS).toISOString().slice(0, 16).replace('T', ' ');
}

export function shanghaiMidnightMs(day: EpochDay): number {
  return day * DAY_MS - SHANGHAI_OFFSET_MS;
}

/** The same calendar day in the device's zone, which is how date-fns and the system's pickers take a date. */
export function toLocalDate(date: IsoDate): Date {
  return parseISO(date);
}

export function fromLocalDate(local: Date): IsoDate {
  return formatISO(local, { representation: 'date' });
}

/** Clamps to the month's end: a month after 31 January is the last of February. */
export function dayPlusMonths(day: EpochDay, months: number): EpochDay {
  const date = new Date(day * DAY_MS);
  const dayOfMonth = date.getUTCDate();
  const monthEndDay = date.setUTCMonth(date.getUTCMonth() + months + 1, 0) / DAY_MS;
  return monthEndDay - Math.max(0, date.getUTCDate() - dayOfMonth);
}

export function plusMonths(date: IsoDate, months: number): IsoDate {
  return isoDate(dayPlusMonths(epochDay(date), months));
}

/** The first day of each calendar quarter (3) or year (12) that begins after `from` and no later than `to`. */
export function periodStartsBetween(from: EpochDay, to: EpochDay, months: 3 | 12): EpochDay[] {
  const periodOf = (day: EpochDay): number => {
    const date = new Date(day * DAY_MS);
    return Math.floor((12 * (date.getUTCFullYear() - 1970) + date.getUTCMonth()) / months);
  };
  const first = periodOf(from) + 1;
  return Array.from(
    { length: periodOf(to) + 1 - first },
    (_, later) => Date.UTC(1970, (first + later) * months) / DAY_MS,
  );
}

export function latestDate(dates: readonly (IsoDate | null | undefined)[]): IsoDate | null {
  return dates.reduce<IsoDate | null>((latest, date) => (date && date > (latest ?? '') ? date : latest), null);
}
