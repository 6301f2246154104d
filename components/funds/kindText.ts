import type { TFunction } from 'i18next';
import type { FundType } from '@/core/funds/fund';
import type { PeerGroupKey } from '@/core/funds/scores/peers';

/** A fund's type and category. A category often starts with its type's name, which is then not said twice. */
export function kindText(t: TFunction, type: FundType, category: string | null | undefined): string {
  const typeName = t(`fundType.${type}`);
  if (!category) return typeName;
  return category.startsWith(typeName) ? category : `${typeName} · ${category}`;
}

export function peersText(t: TFunction, { type, peerCategory }: PeerGroupKey): string {
  return peerCategory ?? t(`fundType.${type}`);
}
