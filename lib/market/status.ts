import { paths } from '@/core/common/documents/paths';
import type { DataSet, MarketStatus } from '@/core/market/status';
import { queryClient } from '../common/queries';
import { CACHE_RANK } from './cache';
import { fetchWholeDoc, PRICES_FRESH_MS } from './oneDoc';
import { defineResource } from './resource';

const NIGHTLY_SETS: readonly DataSet[] = ['nav', 'research', 'gauges'];

/** The fetches of one screen share one look at the status. */
const RECHECK_AFTER_MS = 5000;

function importTimesOf(status: MarketStatus | null): string {
  return NIGHTLY_SETS.map((set) => status?.sets[set]?.lastGoodAtMs).join();
}

/** Screens in view fetch these again at once, and the others when they next open. */
function expireFetchedBefore(atMs: number): void {
  void queryClient.invalidateQueries({
    queryKey: ['market'],
    fetchStatus: 'idle',
    predicate: ({ state }) => state.dataUpdatedAt < atMs,
  });
}

/** When it tells of a new import, all market data from before that is fetched again, so that screens agree. */
export const statusResource = defineResource<MarketStatus | null, [MarketStatus | null]>({
  name: paths.status,
  rank: CACHE_RANK.essential,
  freshMs: PRICES_FRESH_MS,
  async fetch(held) {
    const askedAtMs = Date.now();
    const status = await fetchWholeDoc<MarketStatus>(paths.status);
    if (held && importTimesOf(held[0]) !== importTimesOf(status)) expireFetchedBefore(askedAtMs);
    return [status];
  },
  decode: ([status]) => status,
});

export async function fetchLatestStatus(): Promise<MarketStatus | null> {
  return (await queryClient.fetchQuery({ ...statusResource, staleTime: RECHECK_AFTER_MS })).value;
}

/** Awaits some figures. They may come from a newer import than other screens', so the status is checked beside them. */
export function withImportCheck<Fetches extends unknown[] | []>(
  fetches: Fetches,
): ReturnType<typeof Promise.all<Fetches>> {
  // The figures do not depend on it, so they are shown even if it fails.
  fetchLatestStatus().catch(() => undefined);
  return Promise.all(fetches);
}
