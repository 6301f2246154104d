import { HOUR_MS, MINUTE_MS } from '@/core/dates';
import { unpackBenchmark } from '@/core/market/benchmark';
import { unpackCalendar } from '@/core/market/calendar';
import { unpackCatalogue, type CatalogueShardDoc } from '@/core/market/catalogue';
import type { FundMarket } from '@/core/market/dealing';
import { unpackEstimates, type EstimatesByCode } from '@/core/market/estimate';
import type { Fund } from '@/core/market/fund';
import { unpackFundSeries, type FundSeries, type NavHistoryDoc, type NavRecentDoc } from '@/core/market/navSeries';
import { searchIndexOf, type SearchIndex } from '@/core/market/search';
import type { MarketStatus } from '@/core/market/status';
import { estimateShardOf, paths } from '@/core/paths';
import { fetchDoc } from '../firebase';
import { queryClient } from '../queries';
import { RANK, type Rank } from './cache';
import { defineResource, type Fetched, type Resource } from './resource';

const PRICES_FRESH_MS = 5 * MINUTE_MS;

/** Its value is null when the server has no such document. */
function oneDoc<Doc, Value>(
  path: string,
  rank: Rank,
  freshMs: number,
  decode: (doc: Doc) => Value,
): Resource<Value | null> {
  return defineResource<Value | null, [Doc | null]>({
    name: path,
    rank,
    freshMs,
    fetch: async () => [await fetchDoc<Doc>(path)],
    decode: ([doc]) => (doc === null ? null : decode(doc)),
  });
}

export const statusResource = oneDoc(paths.status, RANK.essential, PRICES_FRESH_MS, (doc: MarketStatus) => doc);
export const calendarResource = oneDoc(paths.calendar, RANK.essential, HOUR_MS, unpackCalendar);
export const benchmarkResource = oneDoc(paths.benchmark, RANK.catalogue, PRICES_FRESH_MS, unpackBenchmark);

export function fundResource(code: string): Resource<Fund | null> {
  return oneDoc(paths.fund(code), RANK.browsed, HOUR_MS, (doc: Fund) => doc);
}

export function estimatesResource(shard: string): Resource<EstimatesByCode | null> {
  return oneDoc(paths.estimateShard(shard), RANK.browsed, PRICES_FRESH_MS, unpackEstimates);
}

export function seriesResource(code: string): Resource<FundSeries | null> {
  const fetchHistory = (): Promise<NavHistoryDoc | null> => fetchDoc(paths.navHistory(code));
  return defineResource<FundSeries | null, [NavHistoryDoc | null, NavRecentDoc | null]>({
    name: `series/${code}`,
    rank: RANK.browsed,
    freshMs: PRICES_FRESH_MS,
    async fetch(held) {
      const [history, recent] = await Promise.all([
        held?.[0] ?? fetchHistory(),
        fetchDoc<NavRecentDoc>(paths.navRecent(code)),
      ]);
      return [history?.hash === recent?.historyHash ? history : await fetchHistory(), recent];
    },
    decode([history, recent]) {
      if (history?.hash !== recent?.historyHash) throw new Error(`The two parts of fund ${code}'s series do not join.`);
      return history && recent && unpackFundSeries(history, recent);
    },
  });
}

export const catalogueResource = defineResource<SearchIndex, (CatalogueShardDoc | null)[]>({
  name: 'catalogue',
  rank: RANK.catalogue,
  freshMs: PRICES_FRESH_MS,
  async fetch(held) {
    const hashes = held && (await queryClient.fetchQuery(statusResource)).value?.catalogueHashes;
    const shardAt = async (path: string, shard: number): Promise<CatalogueShardDoc | null> =>
      held?.[shard] && held[shard].hash === hashes?.[shard] ? held[shard] : await fetchDoc<CatalogueShardDoc>(path);
    return Promise.all(paths.catalogueShards.map(shardAt));
  },
  decode: (shards) => searchIndexOf(unpackCatalogue(shards.filter((shard) => shard !== null))),
});

/** The copy that the screens already have, or else the server's or the device's. */
async function atHand<Value>(resource: Resource<Value>): Promise<Value | undefined> {
  await queryClient.ensureQueryData(resource).catch(() => undefined);
  return queryClient.getQueryData<Fetched<Value>>(resource.queryKey)?.value;
}

export async function marketAtHand(code: string): Promise<FundMarket | null> {
  const [fund, calendar] = await Promise.all([atHand(seriesResource(code)), atHand(calendarResource)]);
  return fund && calendar ? { fund, calendar } : null;
}

/** All that it takes to value a ledger of these funds. */
export function ledgerResources(codes: readonly string[]): Resource<unknown>[] {
  const shards = new Set(codes.map(estimateShardOf));
  return [statusResource, calendarResource, ...codes.map(seriesResource), ...[...shards].map(estimatesResource)];
}
