import { epochDay, HOUR_MS, shanghaiDay, shanghaiMidnightMs, type IsoDate } from '../common/dates';
import { indexAtOrAfter, indexAtOrBefore } from '../common/collections/sorted';
import { sum } from '../common/math/sum';
import { tradingDayOnOrAfter, tradingDayOnOrBefore, tradingDaysBetween, type Calendar } from './calendar';
import { lastDateOf } from './growth';
import type { FundSeries } from './navSeries';
import { QUOTE_GRACE_MS } from './quote';

/** What the feed delivers, then what the jobs work out from it. */
export type DataSet =
  | 'nav'
  | 'estimates'
  | 'indices'
  | 'bondYields'
  | 'tenures'
  | 'holdings'
  | 'filings'
  | 'prices'
  | 'news'
  | 'research'
  | 'gauges'
  | 'institutions'
  | 'quotes';

export interface DataSetStatus {
  /** The latest date in daily data. For `nav` it is the market date. */
  latestDate: IsoDate | null;
  /** When a job last brought new data of this set. */
  lastGoodAtMs: number | null;
  /** The last job could not read some of this set. */
  failed: boolean;
}

/** `market/status`. The import writes it after the documents that it describes. */
export interface MarketStatus {
  label: string | null;
  /** Each catalogue shard's hash, so that a phone downloads only those that changed. */
  catalogueHashes: string[];
  /** A set that the feed has never carried is absent. */
  sets: Partial<Record<DataSet, DataSetStatus>>;
}

/** A trading day's figures come out through its evening, and are overdue at this hour of the next morning. */
const OVERDUE_HOUR = 8;

const SILENT_TRADING_DAYS = 10;

/** The exchanges' morning and afternoon, in hours. */
const SESSIONS = [
  [9.5, 11.5],
  [13, 15],
] as const;

function hasEnded(calendar: Calendar, nowMs: number): boolean {
  return tradingDayOnOrAfter(calendar, shanghaiDay(nowMs)) === null;
}

/** Judges daily data against the trading calendar, so that a holiday is no delay. */
export function isDayOverdue(latestDate: IsoDate, calendar: Calendar, nowMs: number): boolean {
  const dueDay = tradingDayOnOrBefore(calendar, shanghaiDay(nowMs - OVERDUE_HOUR * HOUR_MS) - 1);
  return hasEnded(calendar, nowMs) || (dueDay !== null && epochDay(latestDate) < dueDay);
}

/** How long the exchanges were open between two instants. */
function tradingMsBetween(calendar: Calendar, fromMs: number, toMs: number): number {
  const days = calendar.slice(
    indexAtOrAfter(calendar, shanghaiDay(fromMs)),
    indexAtOrBefore(calendar, shanghaiDay(toMs)) + 1,
  );
  const sessions = days.flatMap((day) =>
    SESSIONS.map((hours) => hours.map((hour) => shanghaiMidnightMs(day) + hour * HOUR_MS)),
  );
  return sum(sessions, ([openMs, closeMs]) => Math.max(0, Math.min(closeMs, toMs) - Math.max(openMs, fromMs)));
}

/** A quote ages only while the market trades, so neither lunch nor the night is a delay. */
export function isQuoteOverdue(atMs: number, calendar: Calendar, nowMs: number): boolean {
  return hasEnded(calendar, nowMs) || tradingMsBetween(calendar, atMs, nowMs) > QUOTE_GRACE_MS;
}

export function hasFailed(status: MarketStatus, sets: readonly DataSet[]): boolean {
  return sets.some((set) => status.sets[set]?.failed);
}

export type SetHealth = 'failing' | 'delayed' | 'working';

/** Only the sets that gain a row every trading day have a latest date to be late by. */
export function healthOf({ failed, latestDate }: DataSetStatus, calendar: Calendar, nowMs: number): SetHealth {
  if (failed) return 'failing';
  return latestDate !== null && isDayOverdue(latestDate, calendar, nowMs) ? 'delayed' : 'working';
}

export function isSilent(navDate: IsoDate | null, calendar: Calendar, marketDate: IsoDate): boolean {
  return (
    navDate !== null && tradingDaysBetween(calendar, epochDay(navDate), epochDay(marketDate)) >= SILENT_TRADING_DAYS
  );
}

/** A fund is delayed by itself when a bad row has stopped its series, or when it has gone silent. */
export function isFundDelayed(fund: FundSeries, calendar: Calendar, marketDate: IsoDate): boolean {
  return fund.stoppedBefore !== null || isSilent(lastDateOf(fund.series), calendar, marketDate);
}
