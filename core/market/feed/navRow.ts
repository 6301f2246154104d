import type { EpochDay } from '../../common/dates';
import type { NavE4 } from '../../common/money';

/** Where the feed said something. Lines count from 1. */
export interface Origin {
  file: string;
  line: number;
}

/** A row of the feed's `nav` table, as given. */
export interface NavRow {
  day: EpochDay;
  navE4: NavE4;
  /** 0 when not given. */
  accNavE4: NavE4;
  /** Null when its file had no such column, so that it is implied by the accumulated NAV. */
  dividendE8: number | null;
  splitE9: number;
  incomePer10kE4: number | null;
  /** The day's return as the fund published it, as a fraction. */
  publishedReturn: number | null;
  /** Null for a row from an earlier run, which has been reported on already. */
  origin: Origin | null;
}

/** A day's return beyond this is suspect until something confirms it. */
export const JUMP_RETURN = 0.5;

/** How far our own daily return may stand from the published one, which is rounded. */
export const PUBLISHED_TOLERANCE = 0.0005;
