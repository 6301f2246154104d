import type { IsoDate } from '@/core/common/dates';
import { useResource } from '@/hooks/common/useResources';
import { statusResource } from '@/lib/market/resources';

export function useMarketDate(): IsoDate | null {
  return useResource(statusResource).data?.sets.nav?.latestDate ?? null;
}
