import { groupBy } from '../../common/collections/groupBy';
import type { FundType } from '../fund';
import { percentileAmong } from '../../common/math/percentile';
import { keysOf, recordOf } from '../../common/collections/records';
import { weightedMean } from '../../common/math/sum';
import type { ScoreParts } from './measures';

const PART_WEIGHTS = { return: 40, risk: 15, stability: 15, selection: 15, timing: 15 };

export const SCORE_PARTS = keysOf(PART_WEIGHTS);

const MIN_PEERS = 5;

/** Selection and timing are skills of funds whose managers pick stocks. */
export const STOCK_PICKING_TYPES: readonly FundType[] = ['equity', 'hybrid'];

/** The weights of the parts that apply are scaled to 100%. */
export function scoreOf(parts: ScoreParts): number | null {
  return weightedMean(
    SCORE_PARTS,
    (part) => parts[part],
    (part) => PART_WEIGHTS[part],
  );
}

interface Measured {
  code: string;
  type: FundType;
  measures: ScoreParts;
}

/** Each fund's measures as percentiles within its type, by code. Funds of a type with too few are absent. */
export function percentilesByType(funds: readonly Measured[]): Map<string, ScoreParts> {
  const types = [...groupBy(funds, (fund) => fund.type).values()].filter((peers) => peers.length >= MIN_PEERS);
  return new Map(
    types.flatMap((peers) => {
      const ascending = recordOf(SCORE_PARTS, (part) =>
        Float64Array.from(peers.flatMap(({ measures }) => measures[part] ?? [])).sort(),
      );
      const percentileOf = (value: number | null, among: Float64Array): number | null =>
        value === null || among.length < MIN_PEERS ? null : percentileAmong(among, value);
      return peers.map(
        ({ code, measures }) =>
          [code, recordOf(SCORE_PARTS, (part) => percentileOf(measures[part], ascending[part]))] as const,
      );
    }),
  );
}
