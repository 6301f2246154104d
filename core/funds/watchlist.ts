import { sortedExactly, type SortOrder } from '../common/collections/sortOrder';
import { epochDay, type IsoDate } from '../common/dates';
import { growthCurve } from '../market/growth';
import type { FundSeries } from '../market/navSeries';
import { periodReturn, returnSince } from './figures';

export const MAX_WATCHED = 100;
export const MAX_GROUP_NAME_LENGTH = 20;
export const MAX_WATCHED_NAME_LENGTH = 80;

/** `users/{uid}/lists/watchlist`. The maps are by fund code, and lack the funds that 0.2.1 added. */
export interface WatchlistDoc {
  /** Oldest first. */
  codes: string[];
  /** So that a device can list a fund whose data it does not have. */
  names?: Partial<Record<string, string>>;
  since?: Partial<Record<string, IsoDate>>;
  groups?: Partial<Record<string, string>>;
}

export interface WatchEntry {
  code: string;
  name: string | null;
  since: IsoDate | null;
  group: string | null;
}

export interface WatchedFund extends WatchEntry {
  /** Null while the device does not have it. */
  fund: FundSeries | null;
  dayReturn: number | null;
  return1y: number | null;
  returnSinceWatched: number | null;
}

export type WatchlistOrder = SortOrder<'added' | 'dayReturn' | 'return1y' | 'returnSinceWatched'>;

/** Latest first. */
export function watchEntriesOf(doc: WatchlistDoc | null): WatchEntry[] {
  return [...(doc?.codes ?? [])].reverse().map((code) => ({
    code,
    name: doc?.names?.[code] ?? null,
    since: doc?.since?.[code] ?? null,
    group: doc?.groups?.[code] ?? null,
  }));
}

/** A group exists for as long as a fund is in it. */
export function groupsOf(entries: readonly WatchEntry[]): string[] {
  return [...new Set(entries.flatMap(({ group }) => group ?? []))].sort();
}

/** A name as the rules accept it: on one line, and not too long. */
export function storedName(text: string, maxLength: number): string {
  return [...text.replace(/\s+/g, ' ').trim()].slice(0, maxLength).join('');
}

export function watchedFundOf(entry: WatchEntry, fund: FundSeries | null): WatchedFund {
  if (!fund) return { ...entry, fund, dayReturn: null, return1y: null, returnSinceWatched: null };
  const growth = growthCurve(fund.type, fund.series);
  // A fund that was watched before its launch counts from its first NAV.
  const watchedDay = entry.since === null ? null : Math.max(epochDay(entry.since), growth.days.at(0) ?? 0);
  return {
    ...entry,
    name: fund.name,
    fund,
    dayReturn: fund.type === 'money' ? null : returnSince(growth, growth.days.at(-2) ?? null),
    return1y: periodReturn(growth, 12),
    returnSinceWatched: returnSince(growth, watchedDay),
  };
}

/** `funds` are latest first. */
export function sortWatched(funds: readonly WatchedFund[], { by, isDescending }: WatchlistOrder): WatchedFund[] {
  if (by === 'added') return isDescending ? [...funds] : [...funds].reverse();
  return sortedExactly(funds, (fund) => fund[by], isDescending);
}
