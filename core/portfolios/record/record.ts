import { shanghaiDay, type EpochDay, type IsoDate } from '../../common/dates';
import { returnSince } from '../../funds/figures';
import type { Curve } from '../../market/growth';
import { unpackCurve } from '../../market/packedCurve';
import { indexAtOrAfter } from '../../common/collections/sorted';
import { roundedMix, type Mix } from '../mix';
import { mixOf, portfolioKey, type Portfolio, type PortfolioRef, type Target } from '../portfolio';
import { logEntryKindOf, statusAfter, type LogEntryKind, type Rebalance } from '../rebalance';
import { publicNameOf, UNLISTED, type Listing, type PublicName } from './listing';
import { ageDaysOf, emptyResults, type Results } from './results';
import { isReplaced } from './timing';

/** The server recomputes a record that was stored with another. Those of 0.2.1 have none. */
export const RECORD_SCHEMA = 2;

/** What the latest entry says. */
export interface PortfolioState {
  seq: number;
  status: 'live' | 'closed';
  /** For a closed portfolio, the last that it had. */
  target: Target;
}

/** The part of a record that follows from the log and the market. */
export interface RecordFigures extends PortfolioState, Results {
  schema: number;
  /** The first entry's time, and never the draft's. Null only in a record that the server has yet to write. */
  publishedAtMs: number | null;
  /** Of every known fund in the log. */
  fundNames: Partial<Record<string, string>>;
  /** The feed knows every fund in the log, and they are all in one currency. */
  hasValidFunds: boolean;
  /** The market that it was worked out from: its date, and when its NAVs were imported. */
  marketDate: IsoDate | null;
  navsAtMs: number;
}

/** `portfolioRecords/{ownerId}~{id}`, which only the server writes. */
export interface PortfolioRecord extends PortfolioRef, RecordFigures, PublicName, Listing {
  isPublic: boolean;
  followerCount: number;
}

export type EntryState = { kind: 'pending' | 'replaced' } | { kind: 'effective'; day: EpochDay };

export function recordPath(portfolio: PortfolioRef): string {
  return `portfolioRecords/${portfolioKey(portfolio)}`;
}

export function stateAfter(entry: Rebalance<unknown>): PortfolioState {
  const status = statusAfter(entry);
  return { seq: entry.seq, status, target: status === 'closed' ? entry.before : entry.after };
}

/** The kind of change that is waiting for a NAV. A closing comes before a publication, and that before a rebalance. */
export function pendingKindOf({ seq, status, effectiveDays }: PortfolioRecord): LogEntryKind | null {
  if (effectiveDays.length === seq) return null;
  if (status === 'closed') return 'closed';
  return effectiveDays.length === 0 ? 'published' : 'rebalanced';
}

/** The weights that the next rebalance starts from: the drifted ones, or the latest entry's while that is pending. */
export function currentMixOf(
  { seq, target }: Omit<PortfolioState, 'status'>,
  { effectiveDays, drifted }: Results,
): Mix {
  return effectiveDays.length < seq ? mixOf(target) : roundedMix(mixOf(drifted));
}

/** Two entries of one date wait for the same day's NAVs, so the first shows as replaced while both are pending. */
export function entryStateOf(
  { effectiveDays }: Results,
  { seq, at }: Rebalance<number>,
  next: Rebalance<number> | undefined,
): EntryState {
  if (seq > effectiveDays.length)
    return { kind: next && shanghaiDay(next.at) === shanghaiDay(at) ? 'replaced' : 'pending' };
  return isReplaced(effectiveDays, seq) ? { kind: 'replaced' } : { kind: 'effective', day: effectiveDays[seq - 1] };
}

/** The target that an entry really moves from, which is not that of a rebalance it replaced. */
export function targetBefore(results: Results, entry: Rebalance<number>, log: readonly Rebalance<number>[]): Target {
  const previous = log.find((each) => each.seq === entry.seq - 1 && logEntryKindOf(each) === 'rebalanced');
  const replacesPrevious = previous && entryStateOf(results, previous, entry).kind === 'replaced';
  return replacesPrevious ? targetBefore(results, previous, log) : entry.before;
}

/** An empty record, shown for a newly published portfolio until the server has written the real one. */
export function placeholderRecord(
  portfolio: Omit<Portfolio<never>, 'createdAt' | 'baseValue' | 'backtest'>,
): PortfolioRecord {
  const { id, ownerId, isPublic, status, target } = portfolio;
  return {
    ...{ id, ownerId, isPublic, target },
    ...emptyResults(),
    ...publicNameOf(portfolio),
    ...UNLISTED,
    schema: 0,
    status: status === 'closed' ? status : 'live',
    seq: 0,
    publishedAtMs: null,
    fundNames: {},
    hasValidFunds: true,
    marketDate: null,
    navsAtMs: 0,
    followerCount: 0,
  };
}

/** A record that 0.2.1 stored shows its newer figures as missing, until the server has recomputed it. */
export function withNewerFields(stored: PortfolioRecord): PortfolioRecord {
  if (stored.schema === RECORD_SCHEMA) return stored;
  const derived: Partial<PortfolioRecord> = {
    ageDays: ageDaysOf(unpackCurve(stored.curve)),
    hasValidFunds: Object.keys(stored.target).every((code) => code in stored.fundNames),
  };
  return { ...placeholderRecord(stored), ...derived, ...stored };
}

/** The return since the first NAV after the day of `atMs`, as for a log entry. Null until that NAV is published. */
export function returnSinceNextNav(curve: Curve, atMs: number): number | null {
  const start = indexAtOrAfter(curve.days, shanghaiDay(atMs) + 1);
  return returnSince(curve, curve.days[start] ?? null);
}
