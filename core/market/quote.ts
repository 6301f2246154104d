import { MINUTE_MS, shanghaiDay } from '../common/dates';
import type { Curve } from './growth';

/** A row of `market/quotes`: an index's latest price. */
export interface Quote {
  code: string;
  name: string;
  price: number;
  changePct: number;
  atMs: number;
}

/** A quote this old still counts as current. */
export const QUOTE_GRACE_MS = 20 * MINUTE_MS;

export function newestQuoteMs(quotes: readonly Quote[]): number {
  return Math.max(...quotes.map((quote) => quote.atMs));
}

/** A screen is dated by its newest quote, so one that lags behind it must show its own time. */
export function lagOf({ atMs }: Quote, newestMs: number): 'none' | 'sameDay' | 'earlierDay' {
  if (shanghaiDay(atMs) < shanghaiDay(newestMs)) return 'earlierDay';
  return newestMs - atMs > QUOTE_GRACE_MS ? 'sameDay' : 'none';
}

/** A day's official close replaces that day's quotes. */
export function isAfterLastClose({ atMs }: Quote, closes: Curve): boolean {
  return shanghaiDay(atMs) > (closes.days.at(-1) ?? -Infinity);
}
