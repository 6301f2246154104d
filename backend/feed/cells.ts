import { z } from 'zod';
import type { IsoDate } from '@/core/dates';
import { isFundCode } from '@/core/market/fund';
import { E4 } from '@/core/money';

type Cell<Value> = z.ZodType<Value, string>;

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Each message follows the column's name and the cell's text in the import report. */
export const fundCode = z.string().refine(isFundCode, 'is not six digits');

export const date = z.iso.date('is not a date in the form YYYY-MM-DD');

export const instantMs = z.iso
  .datetime({ offset: true, error: 'is not an ISO 8601 time with an offset' })
  .transform(Date.parse);

/** One row dated 2052 for 2025 would otherwise become the market date. */
export function dateUpTo(today: IsoDate): Cell<IsoDate> {
  return date.refine((text) => text <= today, 'is in the future');
}

export function oneLine(mostLetters: number): Cell<string> {
  return z
    .string()
    .max(mostLetters, `is over ${mostLetters} characters`)
    .transform((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim());
}

export function decimal(least: number, most: number): Cell<number> {
  const isInRange = (text: string): boolean => DECIMAL.test(text) && Number(text) >= least && Number(text) <= most;
  return z.string().refine(isInRange, `is not a number from ${least} to ${most}`).transform(Number);
}

export const nav = decimal(1 / E4, 100_000);
