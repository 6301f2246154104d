import type { EpochDay, IsoDate } from '../common/dates';
import { fromDeltas, toDeltas } from '../common/documents/deltas';
import type { NavE4 } from '../common/money';
import { indexAtOrAfter } from '../common/collections/sorted';
import type { FundType } from '../funds/fund';
import { termsOf, type FundTerms, type StatedTerms } from '../funds/terms';

/** A dividend, a split or both, on the day of one of the series' rows. */
export interface NavEvent {
  day: EpochDay;
  /** Yuan per unit, after that day's split; 0 for none. */
  dividendE8: number;
  /** New units per old unit; `E9` for none. */
  splitE9: number;
}

/** A fund's NAV points as columns, ascending by day. Rows may fall on non-trading days, and may skip trading days. */
export interface NavSeries {
  days: EpochDay[];
  navE4: NavE4[];
  /** 0 where the feed gave none, which no real accumulated NAV can be. */
  accNavE4: NavE4[];
  /** A money fund's income per 10,000 units since the row before; 0 for other funds. */
  incomePer10kE4: number[];
  events: NavEvent[];
}

/** `navHistory/{code}`: the older rows. It seldom changes, so a phone downloads it once. */
export interface NavHistoryDoc {
  hash: string;
  packed: string;
}

/** `navRecent/{code}`: the rows that follow the history whose hash it names. */
export interface NavRecentDoc extends Partial<StatedTerms> {
  code: string;
  name: string;
  type: FundType;
  /** The index that it tracks, if the feed has that index. */
  indexCode?: string;
  historyHash: string;
  /** Set while a bad dividend or split row in the feed keeps the series from going past this date. */
  stoppedBefore: IsoDate | null;
  packed: string;
}

/** A fund with its whole series: what charts, backtests and the ledger work from. */
export interface FundSeries extends Pick<NavRecentDoc, 'code' | 'name' | 'type' | 'indexCode' | 'stoppedBefore'> {
  terms: FundTerms;
  series: NavSeries;
}

interface PackedSeries {
  days: number[];
  nav: number[];
  acc: number[];
  income: number[];
  events: [day: EpochDay, dividendE8: number, splitE9: number][];
}

/** A column of zeros is stored as no column. */
function packOptional(column: number[]): number[] {
  return column.some((value) => value !== 0) ? toDeltas(column) : [];
}

function unpackOptional(deltas: number[], rowCount: number): number[] {
  return deltas.length > 0 ? fromDeltas(deltas) : new Array<number>(rowCount).fill(0);
}

/** The rows from one day up to, but not including, another. */
function packBetween(series: NavSeries, fromDay: EpochDay, untilDay: EpochDay): string {
  const [first, end] = [fromDay, untilDay].map((day) => indexAtOrAfter(series.days, day));
  const events = series.events.filter(({ day }) => day >= fromDay && day < untilDay);
  const packed: PackedSeries = {
    days: toDeltas(series.days.slice(first, end)),
    nav: toDeltas(series.navE4.slice(first, end)),
    acc: packOptional(series.accNavE4.slice(first, end)),
    income: packOptional(series.incomePer10kE4.slice(first, end)),
    events: events.map(({ day, dividendE8, splitE9 }) => [day, dividendE8, splitE9]),
  };
  return JSON.stringify(packed);
}

function unpackSeries(text: string): NavSeries {
  const { days, nav, acc, income, events } = JSON.parse(text) as PackedSeries;
  return {
    days: fromDeltas(days),
    navE4: fromDeltas(nav),
    accNavE4: unpackOptional(acc, days.length),
    incomePer10kE4: unpackOptional(income, days.length),
    events: events.map(([day, dividendE8, splitE9]) => ({ day, dividendE8, splitE9 })),
  };
}

/** History grows in steps of this many days, and leaves the last month, where corrections fall, to the recent part. */
const HISTORY_STEP_DAYS = 180;
const ALWAYS_RECENT_DAYS = 30;

export function packSeries(series: NavSeries): { history: string; recent: string } {
  const settledDay = (series.days.at(-1) ?? 0) - ALWAYS_RECENT_DAYS;
  const cutDay = Math.floor(settledDay / HISTORY_STEP_DAYS) * HISTORY_STEP_DAYS;
  return { history: packBetween(series, -Infinity, cutDay), recent: packBetween(series, cutDay, Infinity) };
}

export function unpackFundSeries(history: NavHistoryDoc, recent: NavRecentDoc): FundSeries {
  const older = unpackSeries(history.packed);
  const newer = unpackSeries(recent.packed);
  return {
    code: recent.code,
    name: recent.name,
    type: recent.type,
    indexCode: recent.indexCode,
    stoppedBefore: recent.stoppedBefore,
    terms: termsOf(recent),
    series: {
      days: older.days.concat(newer.days),
      navE4: older.navE4.concat(newer.navE4),
      accNavE4: older.accNavE4.concat(newer.accNavE4),
      incomePer10kE4: older.incomePer10kE4.concat(newer.incomePer10kE4),
      events: older.events.concat(newer.events),
    },
  };
}
