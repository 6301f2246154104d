import { groupBy } from '../../common/collections/groupBy';
import type { PackedCurve } from '../../market/packedCurve';
import type { Fund } from '../fund';
import type { FundMetrics } from './fundMetrics';

export const MIN_PEERS = 5;

export type PeerGroupKey = Pick<Fund, 'type' | 'peerCategory'>;

export interface PeerGroup extends PeerGroupKey {
  /** The active funds of the category, or of the whole type. */
  peers: FundMetrics[];
  /** The funds that are compared with them, silent ones included. */
  funds: FundMetrics[];
}

/** `peerAverages/settled~{group}` and `recent~{group}`: two parts of the peers' chained mean daily return. */
export interface PeerAverageDoc {
  curve: PackedCurve;
}

export function peerGroupId({ type, peerCategory }: PeerGroupKey): string {
  return peerCategory === null ? type : `${type}-${peerCategory}`;
}

export function isActiveFund({ isSilent, facts }: FundMetrics): boolean {
  return !isSilent && facts.navDate !== null;
}

/** A fund's peers are the active funds of its type and category, or of its whole type if those are too few. */
export function peerGroupsOf(all: readonly FundMetrics[]): PeerGroup[] {
  return [...groupBy(all, ({ facts }) => facts.type)].flatMap(([type, ofType]) => {
    const active = ofType.filter(isActiveFund);
    const categories = groupBy(active, ({ facts }) => facts.category);
    const peerCategoryOf = ({ facts: { category } }: FundMetrics): string | null =>
      category && (categories.get(category)?.length ?? 0) >= MIN_PEERS ? category : null;
    return [...groupBy(ofType, peerCategoryOf)].map(([peerCategory, funds]) => ({
      type,
      peerCategory,
      peers: peerCategory === null ? active : funds.filter(isActiveFund),
      funds,
    }));
  });
}
