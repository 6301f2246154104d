import { RISK_PERIODS, type FundType, type RiskPeriod } from '../fund';
import { midPercentileAmong } from '../../common/math/percentile';
import { keysOf, recordOf } from '../../common/collections/records';
import { weightedMean } from '../../common/math/sum';
import type { ScoreParts } from './measures';
import { isActiveFund, MIN_PEERS, type PeerGroup } from './peers';

const PART_WEIGHTS = { return: 40, risk: 15, stability: 15, selection: 15, timing: 15 };

export const SCORE_PARTS = keysOf(PART_WEIGHTS);

/** Selection and timing are skills of funds whose managers pick stocks. */
export const STOCK_PICKING_TYPES: readonly FundType[] = ['equity', 'hybrid'];

export const LONGEST_WINDOW_FIRST = ['3y', '1y'] as const;

/** Each fund's measures as percentiles among its peers, by code. A fund that cannot be rated on a window is absent. */
export type PercentilesByWindow = Record<RiskPeriod, Map<string, ScoreParts>>;

/** The weights of the parts that apply are scaled to 100%. */
export function scoreOf(parts: ScoreParts): number | null {
  return weightedMean(
    SCORE_PARTS,
    (part) => parts[part],
    (part) => PART_WEIGHTS[part],
  );
}

function percentileOf(value: number | null, ascending: Float64Array): number | null {
  return value === null || ascending.length < 2 ? null : midPercentileAmong(ascending, value);
}

function percentilesIn({ peers, funds }: PeerGroup, period: RiskPeriod): [code: string, parts: ScoreParts][] {
  const ascending = recordOf(SCORE_PARTS, (part) =>
    Float64Array.from(peers.flatMap(({ windows }) => windows[period].measures?.[part] ?? [])).sort(),
  );
  if (peers.length < MIN_PEERS || ascending.return.length < 2) return [];
  return funds.filter(isActiveFund).flatMap(({ facts, windows }) => {
    const { measures } = windows[period];
    return measures
      ? [[facts.code, recordOf(SCORE_PARTS, (part) => percentileOf(measures[part], ascending[part]))]]
      : [];
  });
}

export function percentilesOf(groups: readonly PeerGroup[]): PercentilesByWindow {
  return recordOf(RISK_PERIODS, (period) => new Map(groups.flatMap((group) => percentilesIn(group, period))));
}
