import { useMemo } from 'react';
import { nameLookupOf, nameLookupOfFunds, type NameLookup } from '@/core/funds/catalogue/nameLookup';
import { useResource } from '@/hooks/common/useResources';
import { catalogueResource } from '@/lib/funds/catalogue';
import { useHeldFunds } from '../useHeldFunds';

/** The whole market's names, or only those of the ledger's funds if the device is offline without them. Undefined while loading. */
export function useNameLookup(isNeeded: boolean): NameLookup | undefined {
  const { data: catalogue, isLoading } = useResource(isNeeded ? catalogueResource : null);
  const heldFunds = useHeldFunds();
  const ofMarket = useMemo(() => catalogue && nameLookupOf(catalogue), [catalogue]);
  const ofLedger = useMemo(() => nameLookupOfFunds(heldFunds), [heldFunds]);
  return ofMarket ?? (isNeeded && !isLoading ? ofLedger : undefined);
}
