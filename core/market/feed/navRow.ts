import type { EpochDay } from '../../common/dates';
import { E9, type NavE4 } from '../../common/money';
import type { FileId, FileRow, UpsertRules } from './upsert';

/** Where the feed said something. Lines count from 1. */
export interface FileLocation {
  file: string;
  line: number;
}

/** A bit for each column that a NAV file may lack. */
export const NAV_COLUMN_BITS = { accNav: 1, dividend: 2, split: 4, incomePer10k: 8, dailyReturnPct: 16 } as const;

/** Stands for a split that was lost with a bad row. No real split is 0. */
export const LOST_SPLIT_E9 = 0;

export type NavRowState =
  | 'good'
  /** Its NAV was corrected by a file with no accNav, so the difference between the two is only roughly right. */
  | 'staleAccNav'
  /** A bad row that carried a dividend or a split. Every return across it would be wrong, so the series ends there. */
  | 'lostEvent'
  | 'withdrawn';

/** A row of the feed's `nav` table, as given. */
export interface NavRow extends FileRow {
  day: EpochDay;
  state: NavRowState;
  /** The optional columns that its file had. */
  columnBits: number;
  navE4: NavE4;
  /** How far later files have moved the NAV since its accNav was given. It is not stored. */
  correctionE4?: number;
  /** 0 when not given. */
  accNavE4: NavE4;
  /** Null when its file had no such column, so that it is implied by the accumulated NAV. */
  dividendE8: number | null;
  splitE9: number;
  incomePer10kE4: number | null;
  /** The day's return as the fund published it, in hundredths of a percent. */
  publishedReturnBp: number | null;
  /** Null for a row from an earlier run, which has been reported on already. */
  origin: FileLocation | null;
}

export function blankNavRow(day: EpochDay, state: NavRowState, file: FileId | null): NavRow {
  return {
    file,
    day,
    state,
    columnBits: 0,
    navE4: 0,
    accNavE4: 0,
    dividendE8: null,
    splitE9: E9,
    incomePer10kE4: null,
    publishedReturnBp: null,
    origin: null,
  };
}

/** A column that the later row's file lacks keeps the earlier value. */
function merge(earlier: NavRow, later: NavRow): NavRow {
  if (earlier.state === 'withdrawn' || later.state === 'withdrawn') return later;
  if (later.state === 'lostEvent')
    return { ...earlier, state: 'lostEvent', splitE9: (later.splitE9 === LOST_SPLIT_E9 ? later : earlier).splitE9 };

  const has = (column: keyof typeof NAV_COLUMN_BITS): boolean => (later.columnBits & NAV_COLUMN_BITS[column]) !== 0;
  const restatesEvent = has('split') || (earlier.splitE9 !== LOST_SPLIT_E9 && (has('dividend') || has('accNav')));
  const isEventStillLost = earlier.state === 'lostEvent' && !restatesEvent;
  const isAccNavStale = !has('accNav') && (earlier.state === 'staleAccNav' || earlier.navE4 !== later.navE4);
  return {
    ...later,
    state: isEventStillLost ? 'lostEvent' : isAccNavStale ? 'staleAccNav' : 'good',
    columnBits: earlier.columnBits | later.columnBits,
    correctionE4: has('accNav') ? 0 : (earlier.correctionE4 ?? 0) + Math.abs(later.navE4 - earlier.navE4),
    accNavE4: (has('accNav') ? later : earlier).accNavE4,
    dividendE8: (has('dividend') ? later : earlier).dividendE8,
    splitE9: (has('split') ? later : earlier).splitE9,
    incomePer10kE4: (has('incomePer10k') ? later : earlier).incomePer10kE4,
    publishedReturnBp: (has('dailyReturnPct') ? later : earlier).publishedReturnBp,
  };
}

export const NAV_RULES: UpsertRules<NavRow> = { compareKeys: (a, b) => a.day - b.day, merge };
