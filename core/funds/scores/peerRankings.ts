import { indexAtOrBefore } from '../../common/collections/sorted';
import { roundScaled } from '../../common/money';
import { RETURN_FIELDS, RETURN_PERIODS, type ReturnPeriod, type RiskPeriod } from '../fund';
import type { FundMetrics } from './fundMetrics';
import type { ScoreParts } from './measures';
import type { PeerGroup } from './peers';
import { LONGEST_WINDOW_FIRST, scoreOf, type PercentilesByWindow } from './scores';

export interface Rank {
  rank: number;
  of: number;
}

/** 1 is the best quarter. */
export type Quartile = 1 | 2 | 3 | 4;

/** Where a fund stands among its peers. */
export interface PeerRanking {
  /** A whole number, so that a filter on it agrees with what is shown. */
  score: number | null;
  scoreParts: ScoreParts | null;
  /** The window that it was scored on, or why it is not rated. */
  scoreBasis: RiskPeriod | 'tooYoung' | 'tooFewPeers' | 'silent';
  ranks: Partial<Record<ReturnPeriod, Rank | null>>;
  /** By calendar year. */
  quartiles: Partial<Record<string, Quartile>>;
}

const QUARTERS = 4;

export function quartileOf(rank: Rank | null | undefined): Quartile | undefined {
  return rank && rank.of >= QUARTERS ? (Math.ceil((QUARTERS * rank.rank) / rank.of) as Quartile) : undefined;
}

function scoringOf(fund: FundMetrics, percentiles: PercentilesByWindow): Omit<PeerRanking, 'ranks' | 'quartiles'> {
  for (const period of LONGEST_WINDOW_FIRST) {
    const parts = percentiles[period].get(fund.facts.code);
    if (parts) return { score: roundScaled(scoreOf(parts) ?? 0, 1), scoreParts: parts, scoreBasis: period };
  }
  const reason = fund.windows['1y'].measures ? 'tooFewPeers' : 'tooYoung';
  return { score: null, scoreParts: null, scoreBasis: fund.isSilent ? 'silent' : reason };
}

/** Gives a fund's rank among the peers that have this return. Equal returns share a rank. */
function rankerOf(
  peers: readonly FundMetrics[],
  returnOf: (fund: FundMetrics) => number | null,
): (fund: FundMetrics) => Rank | null {
  const ascending = Float64Array.from(peers.map(returnOf).filter((value) => value !== null)).sort();
  return (fund) => {
    const own = fund.isSilent ? null : returnOf(fund);
    return own === null ? null : { rank: ascending.length - indexAtOrBefore(ascending, own), of: ascending.length };
  };
}

/** For each of the group's funds, in their order. */
export function peerRankingsOf({ peers, funds }: PeerGroup, percentiles: PercentilesByWindow): PeerRanking[] {
  const byPeriod = RETURN_PERIODS.map((period) => ({
    period,
    rankOf: rankerOf(peers, ({ facts }) => facts[RETURN_FIELDS[period]]),
  }));
  const years = new Set(peers.flatMap(({ yearReturns }) => Object.keys(yearReturns)));
  const byYear = [...years].map((year) => ({
    year,
    rankOf: rankerOf(peers, ({ yearReturns }) => yearReturns[year] ?? null),
  }));
  return funds.map((fund) => ({
    ...scoringOf(fund, percentiles),
    ranks: Object.fromEntries(byPeriod.map(({ period, rankOf }) => [period, rankOf(fund)])),
    quartiles: Object.fromEntries(
      byYear.map(({ year, rankOf }) => [year, quartileOf(rankOf(fund))] as const).filter(([, quartile]) => quartile),
    ),
  }));
}
