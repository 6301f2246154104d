import { epochDay, HOUR_MS, shanghaiDay, type IsoDate } from '../dates';
import { tradingDayOnOrAfter, tradingDayOnOrBefore, tradingDaysBetween, type Calendar } from './calendar';
import type { FundSeries } from './navSeries';

export type DataSet = 'nav' | 'estimates' | 'benchmark';

export interface DataSetStatus {
  /** The latest date in the data. For `nav` it is the market date. */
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

export const SILENT_TRADING_DAYS = 10;

/** Judges a daily set against the trading calendar, so that a holiday is no delay. */
export function isDelayed(set: DataSetStatus, calendar: Calendar, nowMs: number): boolean {
  const calendarEnded = tradingDayOnOrAfter(calendar, shanghaiDay(nowMs)) === null;
  if (set.failed || set.latestDate === null || calendarEnded) return true;
  const dueDay = tradingDayOnOrBefore(calendar, shanghaiDay(nowMs - OVERDUE_HOUR * HOUR_MS) - 1);
  return dueDay !== null && epochDay(set.latestDate) < dueDay;
}

/** A fund is delayed by itself when a bad row has stopped its series, or when it has gone silent. */
export function isFundDelayed(fund: FundSeries, calendar: Calendar, marketDate: IsoDate): boolean {
  const lastDay = fund.series.days.at(-1);
  if (fund.stoppedBefore !== null) return true;
  return lastDay !== undefined && tradingDaysBetween(calendar, lastDay, epochDay(marketDate)) >= SILENT_TRADING_DAYS;
}
