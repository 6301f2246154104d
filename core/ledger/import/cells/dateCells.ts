import { isIsoDate, isoDate, shanghaiDateTime, type IsoDate } from '../../../common/dates';
import { cachedByText, normaliseCell } from './text';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateCell {
  /** What it means in each order of day, month and year in which it is a real date. Most forms mean one thing. */
  readings: Partial<Record<DateOrder, IsoDate>>;
  /** Since midnight; 0 without a time. */
  seconds: number;
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** A spreadsheet counts days from 1899-12-30. These are 1990-01-01 and 2099-12-31. */
const SERIALS = { ofEpoch: 25_569, first: 32_874, last: 73_050 };

const INSTANT = /^\d{4}-\d\d-\d\dt\d\d:\d\d(:[\d.]+)?(z|[-+]\d\d:\d\d)$/;
const TIME = /(?:^|[ t,]{1,3}|(日))(上午|下午)? ?(\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?([ap]m)?$/;
const WEEKDAY = / ?\(?(星期|周)[一二三四五六日天]\)?|^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? ?/;
const PLAIN_DATE_AND_TIME = /^([\d/.-]{8,10}) (\d\d?):(\d\d)(?::(\d\d))?$/;

/** No date with its weekday and time is longer, and the patterns are then quick whatever the cell. */
const MAX_DATE_LENGTH = 50;

function secondsOf(hours: string | number, minutes: string, seconds = '0'): number {
  return (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
}

/** The time that a folded text ends in, as seconds since midnight. */
function endingTimeOf(text: string): number | null {
  const [, , chineseHalf, hours, minutes, seconds, half] = TIME.exec(text) ?? [];
  if (!hours) return null;
  const isAfternoon = half === 'pm' || chineseHalf === '下午';
  return secondsOf(half || chineseHalf ? (Number(hours) % 12) + (isAfternoon ? 12 : 0) : hours, minutes, seconds);
}

/** A time of day in a column of its own, as 13:48:09 or 134809. */
export function timeCellOf(cell: string): number | null {
  if (cell.length > MAX_DATE_LENGTH) return null;
  return endingTimeOf(normaliseCell(cell).replace(/^([01]?\d|2[0-3])([0-5]\d)([0-5]\d)$/, '$1:$2:$3'));
}

function dateOf(year: string, month: string, day: string): IsoDate | undefined {
  const century = year.length === 2 ? (year >= '90' ? '19' : '20') : '';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(date) ? date : undefined;
}

function inAnyOrder(date: IsoDate | undefined): DateCell['readings'] {
  return { dmy: date, mdy: date, ymd: date };
}

function readingsOf(text: string): DateCell['readings'] {
  const serial = Number(/^(\d\d)[,. ]?(\d{3})(?:[.,]\d+)?$/.exec(text)?.slice(1).join(''));
  if (serial >= SERIALS.first && serial <= SERIALS.last) return inAnyOrder(isoDate(serial - SERIALS.ofEpoch));

  const parts = text
    .replace(/^(\d{4})(\d\d)(\d\d)(\.0+)?$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .split(/[-/.,\s年月日号]+/)
    .filter(Boolean);
  if (parts.length !== 3) return {};
  const monthAt = parts.findIndex((part) => MONTHS.includes(part.slice(0, 3)));
  if (monthAt >= 0) parts[monthAt] = String(MONTHS.indexOf(parts[monthAt].slice(0, 3)) + 1);
  const [a, b, c] = parts;
  if (a.length === 4) return inAnyOrder(dateOf(a, b, c));
  if (monthAt >= 0) return inAnyOrder(monthAt === 0 ? dateOf(c, a, b) : dateOf(c, b, a));
  return { dmy: dateOf(c, b, a), mdy: dateOf(c, a, b), ymd: dateOf(a, b, c) };
}

/** Null when the cell is no real date in any order. An instant with a zone is put on Shanghai's clock. */
export function dateCellOf(cell: string): DateCell | null {
  if (cell.length > MAX_DATE_LENGTH) return null;
  if (isIsoDate(cell)) return { readings: inAnyOrder(cell), seconds: 0 };
  const typed = normaliseCell(cell);
  const atMs = INSTANT.test(typed) ? Date.parse(typed.toUpperCase()) : NaN;
  const text = Number.isNaN(atMs)
    ? typed.replace(WEEKDAY, '').replace(/^(\d{8})[ t]?(\d\d)(\d\d)(\d\d)$/, '$1 $2:$3:$4')
    : shanghaiDateTime(atMs);
  const readings = readingsOf(text.replace(TIME, '$1'));
  return DATE_ORDERS.some((order) => readings[order]) ? { readings, seconds: endingTimeOf(text) ?? 0 } : null;
}

/** `dateCellOf` for a whole file, whose rows each have their own time but share their days. */
export function dateCellReader(): (cell: string) => DateCell | null {
  const read = cachedByText(dateCellOf);
  return (cell) => {
    const parts = PLAIN_DATE_AND_TIME.exec(cell);
    const day = read(parts ? parts[1] : cell);
    return day && parts ? { readings: day.readings, seconds: secondsOf(parts[2], parts[3], parts[4]) } : day;
  };
}

/** The orders that a file could be in: those that fit all its dates, or if its dates disagree, those that fit any. */
export function possibleOrders(dates: readonly DateCell['readings'][]): DateOrder[] {
  const fitting = DATE_ORDERS.filter((order) => dates.every((readings) => readings[order]));
  const telling = dates.filter((readings) => isReadManyWays(readings, DATE_ORDERS));
  return fitting.length > 0 ? fitting : DATE_ORDERS.filter((order) => telling.some((readings) => readings[order]));
}

export function isReadManyWays(readings: DateCell['readings'], orders: readonly DateOrder[]): boolean {
  return orders.some((order) => readings[order] !== readings[orders[0]]);
}
