import { indexAtOrAfter } from '../../common/collections/sorted';
import { isoDate, periodStartsBetween, shanghaiDay, shanghaiMidnightMs, type EpochDay } from '../../common/dates';
import type { FundMarket } from '../../market/dealing';
import { growthCurve, lastValueOf, type Curve } from '../../market/growth';
import { unpackCurve } from '../../market/packedCurve';
import { runDca } from '../../portfolios/dca/dca';
import { targetOf } from '../../portfolios/portfolio';
import { returnSinceNextNav } from '../../portfolios/record/record';
import { replayLog } from '../../portfolios/record/replayLog';
import { withGrowth } from '../../portfolios/record/timing';
import { afterFeesOf } from '../../portfolios/simulation/afterFees';
import { knownAfterFees, type EvidenceSources } from './card';
import { mixOfEvidence, type Evidence, type EvidenceOf } from './evidence';

/** What has happened from the first NAV after a post's day, which its author could not have known. */
export interface SincePosted {
  firstDay: EpochDay;
  lastDay: EpochDay;
  /** One for each fund of a comparison, and otherwise one. */
  returns: (number | null)[];
  afterFees?: number | null;
}

function lastNavDayOf(markets: readonly FundMarket[]): EpochDay {
  return Math.max(...markets.map(({ fund }) => fund.series.days.at(-1) ?? 0));
}

function spanOf({ days }: Curve): Pick<SincePosted, 'firstDay' | 'lastDay'> {
  return { firstDay: days[0], lastDay: days[days.length - 1] };
}

function curvesSince(curves: readonly Curve[], postedAtMs: number): SincePosted | null {
  const nextDay = shanghaiDay(postedAtMs) + 1;
  const firstDays = curves.flatMap(({ days }) => days[indexAtOrAfter(days, nextDay)] ?? []);
  if (firstDays.length === 0) return null;
  return {
    firstDay: Math.min(...firstDays),
    lastDay: Math.max(...curves.map(({ days }) => days.at(-1) ?? 0)),
    returns: curves.map((curve) => returnSinceNextNav(curve, postedAtMs)),
  };
}

/** The mix as a portfolio that was published with the post, and is rebalanced by the backtest's rule. */
function mixSince(
  evidence: EvidenceOf<'backtest'>,
  markets: readonly FundMarket[],
  postedAtMs: number,
): SincePosted | null {
  const marketDay = lastNavDayOf(markets);
  const months = evidence.rebalance === 'yearly' ? 12 : 3;
  const resetDays =
    evidence.rebalance === 'none' ? [] : periodStartsBetween(shanghaiDay(postedAtMs), marketDay, months);
  // An entry takes effect on the first trading day after its own.
  const entryTimesMs = [postedAtMs, ...resetDays.map((day) => shanghaiMidnightMs(day) - 1)];
  const log = entryTimesMs.map((at) => ({ at, after: targetOf(mixOfEvidence(evidence)) }));
  const funds = new Map(markets.map((market) => [market.fund.code, withGrowth(market)]));
  const replay = replayLog(log, { calendar: markets[0].calendar, marketDay, funds });
  if (replay.curve.days.length === 0) return null;
  return {
    ...spanOf(replay.curve),
    returns: [lastValueOf(replay.curve) - 1],
    afterFees: knownAfterFees(afterFeesOf(replay)),
  };
}

function planSince(
  evidence: EvidenceOf<'dca'>,
  { markets, pePercentiles }: EvidenceSources,
  postedAtMs: number,
): SincePosted | null {
  const [from, to] = [shanghaiDay(postedAtMs) + 1, lastNavDayOf(markets) + 1].map(isoDate);
  const { dca } = runDca({ ...evidence, from, to }, markets[0], pePercentiles);
  return dca ? { ...spanOf(dca.curves.value), returns: [dca.return], afterFees: dca.afterFees.return } : null;
}

function recordSince({ record }: EvidenceSources, postedAtMs: number): SincePosted | null {
  const since = record && curvesSince([unpackCurve(record.curve)], postedAtMs);
  return since ? { ...since, afterFees: returnSinceNextNav(unpackCurve(record.curveAfterFees), postedAtMs) } : null;
}

/** Null until the first NAV after the post's day is out. `sources` must have every fund. */
export function sincePosted(evidence: Evidence, sources: EvidenceSources, postedAtMs: number): SincePosted | null {
  switch (evidence.kind) {
    case 'backtest':
      return mixSince(evidence, sources.markets, postedAtMs);
    case 'dca':
      return planSince(evidence, sources, postedAtMs);
    case 'funds':
      return curvesSince(
        sources.markets.map(({ fund }) => growthCurve(fund.type, fund.series)),
        postedAtMs,
      );
    case 'portfolio':
      return recordSince(sources, postedAtMs);
  }
}
