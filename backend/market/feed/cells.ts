import { z } from 'zod';
import { HOUR_MS, shanghaiDate, type IsoDate } from '@/core/common/dates';
import { isFundCode } from '@/core/funds/fund';
import { rateE8Of, sellScheduleOf } from '@/core/funds/terms';
import { E4 } from '@/core/common/money';

type Cell<Value> = z.ZodType<Value, string>;

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Each message follows the column's name and the cell's text in the import report. */
export const fundCode = z.string().refine(isFundCode, 'is not six digits');

export const date = z.iso.date('is not a date in the form YYYY-MM-DD');

export const IN_THE_FUTURE = 'is in the future';

/** One row dated 2052 for 2025 would otherwise become the market date. */
export function dateUpTo(today: IsoDate): Cell<IsoDate> {
  return date.refine((text) => text <= today, IN_THE_FUTURE);
}

export function oneLine(maxLength: number): Cell<string> {
  return z
    .string()
    .max(maxLength, `is over ${maxLength} characters`)
    .transform((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim());
}

export function decimal(least: number, most: number): Cell<number> {
  const isInRange = (text: string): boolean => DECIMAL.test(text) && Number(text) >= least && Number(text) <= most;
  return z.string().refine(isInRange, `is not a number from ${least} to ${most}`).transform(Number);
}

export const nav = decimal(1 / E4, 100_000);

const MAX_FEE_PCT = 10;

export const feePct = decimal(0, MAX_FEE_PCT);

export const days = z
  .string()
  .regex(/^\d{1,5}$/, 'is not a whole number of days')
  .transform(Number);

export const currency = z.string().regex(/^[A-Z]{3}$/, 'is not a currency code such as CNY or USD');

function isSellSchedule(text: string): boolean {
  if (!/^0:\d+(\.\d+)?(;\d+:\d+(\.\d+)?){0,19}$/.test(text)) return false;
  return sellScheduleOf(text).every(
    ({ fromDays, rateE8 }, place, steps) =>
      rateE8 <= rateE8Of(MAX_FEE_PCT) && (place === 0 || fromDays > steps[place - 1].fromDays),
  );
}

export const sellSchedule = z.string().refine(isSellSchedule, 'is not a schedule such as 0:1.5;7:0.5;30:0');

/** An id or a code of the operator's own. Firestore keeps the refused ones for itself. */
export const id = oneLine(100).refine((text) => !/^(\.*|__.*__)$/.test(text), 'cannot be used as an id');

/** A stock's or an index's. Read as it stands, "600,519" would be another stock than 600519. */
export const securityCode = id.refine(
  (text) => !/^\d+([.,' ]\d+)+(e\+\d+)?$/i.test(text),
  'is a code that a spreadsheet has formatted as a number',
);

export const name = oneLine(100);

/** Data frames write 1.0 in a column that has blanks. */
export const withdrawn = z
  .string()
  .regex(/^[01](\.0+)?$/, 'is not 0 or 1')
  .optional()
  .transform((text) => Number(text) === 1);

export function orNull<Value>(cell: Cell<Value>): z.ZodType<Value | null, string | undefined> {
  return cell.optional().transform((value) => value ?? null);
}

/** A clock a little ahead is no error, but a later day would stay "latest" until it came. */
export function instantUpTo(today: IsoDate): Cell<number> {
  return z.iso
    .datetime({ offset: true, error: 'is not an ISO 8601 time with an offset' })
    .transform(Date.parse)
    .refine((atMs) => shanghaiDate(atMs - HOUR_MS) <= today, IN_THE_FUTURE);
}
