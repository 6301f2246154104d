import type { IsoDate } from '../../common/dates';
import { lastDateOf, lastValueOf, type Curve, type TradingCurve } from '../../market/growth';
import { packCurve, unpackCurve, type PackedCurve } from '../../market/packedCurve';
import { MIN_DAILY_VALUES, performanceOf, type Performance } from '../../market/risk';
import { MIN_BACKTEST_DAYS } from '../backtest/backtest';
import { afterFeesOf, contributionsOf, type TradingCosts } from '../simulation/afterFees';
import { packFollower } from '../simulation/follower';
import { addedByRebalances } from './followerResults';
import { replayLog, type LogEntry, type Replay } from './replayLog';
import type { LogMarket } from './timing';

const CURVE_DECIMALS = 8;

/** The figures that are computed from a portfolio's log and its funds' NAVs. */
export interface Results extends Pick<Replay, 'effectiveDays' | 'drifted' | 'isFrozen'>, TradingCosts {
  curve: PackedCurve;
  /** The curve's last date. It and both returns are null until the first entry takes effect. */
  valuedOn: IsoDate | null;
  /** Calendar days from the curve's first day to its last. */
  ageDays: number;
  cumulativeReturn: number | null;
  /** Null while the record is shorter than a backtest may be, since a few days annualise to nonsense. */
  performance: Performance | null;
  /** 1 − the max drawdown. Firestore sorts a null last only in descending order. */
  troughOverPeak: number | null;
  returnAfterFees: number | null;
  annualisedAfterFees: number | null;
  curveAfterFees: PackedCurve;
  /** Each fund's part of the return after fees. */
  contributions: Record<string, number>;
  /** What each rebalance added against doing nothing, by its `seq`. */
  addedBySeq: Partial<Record<string, number>>;
  /** The lots of somebody who has followed from the start, from which the next rebalance's cost is estimated. */
  followerLots: string;
}

export function ageDaysOf({ days }: Curve): number {
  return days.length === 0 ? 0 : days[days.length - 1] - days[0];
}

function performanceIfOldEnough(curve: TradingCurve): Performance | null {
  const isOldEnough = curve.days.length >= MIN_DAILY_VALUES && ageDaysOf(curve) >= MIN_BACKTEST_DAYS;
  return isOldEnough ? performanceOf(curve.values) : null;
}

export function resultsOf(log: readonly LogEntry[], market: LogMarket): Results {
  const replay = replayLog(log, market);
  const { curve, effectiveDays, drifted, isFrozen } = replay;
  const { feesPaid, turnover, codesWithoutFees, follower, ...afterFees } = afterFeesOf(replay);
  const hasStarted = curve.days.length > 0;
  const performance = performanceIfOldEnough(curve);
  return {
    ...{ effectiveDays, drifted, isFrozen, performance, feesPaid, turnover, codesWithoutFees },
    curve: packCurve(curve, CURVE_DECIMALS),
    valuedOn: lastDateOf(curve),
    ageDays: ageDaysOf(curve),
    cumulativeReturn: hasStarted ? lastValueOf(curve) - 1 : null,
    troughOverPeak: performance && 1 - performance.maxDrawdown,
    returnAfterFees: hasStarted ? afterFees.return : null,
    annualisedAfterFees: performanceIfOldEnough(afterFees.curve)?.annualisedReturn ?? null,
    curveAfterFees: packCurve(afterFees.curve, CURVE_DECIMALS),
    contributions: contributionsOf(follower),
    addedBySeq: addedByRebalances(replay, afterFees.periods, market),
    followerLots: packFollower(follower),
  };
}

export type RecordCurves = Record<'curve' | 'curveAfterFees', Curve>;

export function recordCurvesOf({ curve, curveAfterFees }: Results): RecordCurves {
  return { curve: unpackCurve(curve), curveAfterFees: unpackCurve(curveAfterFees) };
}

export function emptyResults(): Results {
  return resultsOf([], { calendar: [], marketDay: 0, funds: new Map() });
}
