import { shanghaiDay, type IsoDate } from '../../common/dates';
import { returnSince } from '../../funds/figures';
import { lastDateOf, lastValueOf, type Curve, type TradingCurve } from '../../market/growth';
import { packCurve, type PackedCurve } from '../../market/packedCurve';
import { MIN_DAILY_VALUES, performanceOf, type Performance } from '../../market/risk';
import { indexAtOrAfter } from '../../common/collections/sorted';
import { MIN_BACKTEST_DAYS } from '../backtest/backtest';
import { portfolioKey, type Portfolio, type PortfolioRef, type Target } from '../portfolio';
import { statusAfter, type LogEntryKind, type Rebalance } from '../rebalance';
import { replayLog, type LogEntry, type Replay } from './replayLog';
import type { LogMarket } from './timing';

const CURVE_DECIMALS = 8;

/** The figures that are computed from a portfolio's log and its funds' NAVs. */
export interface Results extends Omit<Replay, 'curve'> {
  curve: PackedCurve;
  /** The curve's last date. It and the return are null until the first entry takes effect. */
  valuedOn: IsoDate | null;
  cumulativeReturn: number | null;
  /** Null while the record is shorter than a backtest may be, since a few days annualise to nonsense. */
  performance: Performance | null;
  /** 1 − the max drawdown. Firestore sorts a null last only in descending order. */
  troughOverPeak: number | null;
}

/** What the latest entry says. */
export interface PortfolioState {
  seq: number;
  status: 'live' | 'closed';
  /** For a closed portfolio, the last that it had. */
  target: Target;
}

/** `portfolioRecords/{ownerId}~{id}`, which only the server writes. */
export interface PortfolioRecord
  extends Pick<Portfolio<never>, 'id' | 'ownerId' | 'name' | 'isPublic'>, PortfolioState, Results {
  /** The first entry's time, and never the draft's. Null only in a record that the server has yet to write. */
  publishedAtMs: number | null;
  /** Of every known fund in the log. */
  fundNames: Partial<Record<string, string>>;
  /** The market that it was worked out from: its date, and when its NAVs were imported. */
  marketDate: IsoDate | null;
  navsAtMs: number;
  followerCount: number;
}

export function recordPath(portfolio: PortfolioRef): string {
  return `portfolioRecords/${portfolioKey(portfolio)}`;
}

function isMeasurable({ days }: TradingCurve): boolean {
  return days.length >= MIN_DAILY_VALUES && days[days.length - 1] - days[0] >= MIN_BACKTEST_DAYS;
}

export function resultsOf(log: readonly LogEntry[], market: LogMarket): Results {
  const { curve, ...replay } = replayLog(log, market);
  const performance = isMeasurable(curve) ? performanceOf(curve.values) : null;
  return {
    ...replay,
    curve: packCurve(curve, CURVE_DECIMALS),
    valuedOn: lastDateOf(curve),
    cumulativeReturn: curve.days.length === 0 ? null : lastValueOf(curve) - 1,
    performance,
    troughOverPeak: performance && 1 - performance.maxDrawdown,
  };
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

/** An empty record, shown for a newly published portfolio until the server has written the real one. */
export function placeholderRecord({
  id,
  ownerId,
  name,
  isPublic,
  status,
  target,
}: Portfolio<unknown>): PortfolioRecord {
  return {
    ...resultsOf([], { calendar: [], marketDay: 0, growths: new Map() }),
    id,
    ownerId,
    name,
    isPublic,
    status: status === 'closed' ? status : 'live',
    target,
    seq: 0,
    publishedAtMs: null,
    fundNames: {},
    marketDate: null,
    navsAtMs: 0,
    followerCount: 0,
  };
}

/** The return since the first NAV after the day of `atMs`, as for a log entry. Null until that NAV is published. */
export function returnSinceNextNav(curve: Curve, atMs: number): number | null {
  const start = indexAtOrAfter(curve.days, shanghaiDay(atMs) + 1);
  return returnSince(curve, curve.days[start] ?? null);
}
