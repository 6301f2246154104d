import { HOUR_MS } from '@/core/common/dates';
import { unpackBenchmark, unpackMarketBenchmark, type Benchmark } from '@/core/market/benchmark';
import { unpackCalendar } from '@/core/market/calendar';
import type { FundMarket } from '@/core/market/dealing';
import { unpackEstimates, type EstimatesByCode } from '@/core/market/estimate';
import type { Fund } from '@/core/funds/fund';
import { fundOfDocs, type FundDoc, type FundFiguresRow } from '@/core/funds/fundDocs';
import { unpackFundSeries, type FundSeries, type NavHistoryDoc, type NavRecentDoc } from '@/core/market/navSeries';
import { estimateShardOf, paths } from '@/core/common/documents/paths';
import { fetchDoc } from '../common/firebase/firebase';
import { queryClient } from '../common/queries';
import { CACHE_RANK } from './cache';
import { fetchRow, oneDoc, PRICES_FRESH_MS } from './oneDoc';
import { defineResource, type Fetched, type Resource } from './resource';
import { statusResource, withImportCheck } from './status';

export { statusResource };
export const calendarResource = oneDoc(paths.calendar, CACHE_RANK.essential, HOUR_MS, unpackCalendar);
export const benchmarkResource = oneDoc(paths.benchmark, CACHE_RANK.essential, PRICES_FRESH_MS, unpackMarketBenchmark);

export function indexBenchmarkResource(code: string): Resource<Benchmark | null> {
  return oneDoc(paths.indexBenchmark(code), CACHE_RANK.browsed, PRICES_FRESH_MS, unpackBenchmark);
}

export function fundResource(code: string): Resource<Fund | null> {
  return defineResource<Fund | null, [FundDoc | null, (FundFiguresRow | null)?]>({
    name: paths.fund(code),
    rank: CACHE_RANK.browsed,
    freshMs: PRICES_FRESH_MS,
    fetch: () =>
      withImportCheck([
        fetchDoc<FundDoc>(paths.fund(code)),
        fetchRow<FundFiguresRow>(paths.fundFigures(code), (row) => row.code === code),
      ]),
    decode: ([doc, figures]) => doc && fundOfDocs(doc, figures),
  });
}

export function estimatesResource(shard: string): Resource<EstimatesByCode | null> {
  return oneDoc(paths.estimateShard(shard), CACHE_RANK.browsed, PRICES_FRESH_MS, unpackEstimates);
}

export function seriesResource(code: string): Resource<FundSeries | null> {
  const fetchHistory = (): Promise<NavHistoryDoc | null> => fetchDoc(paths.navHistory(code));
  return defineResource<FundSeries | null, [NavHistoryDoc | null, NavRecentDoc | null]>({
    name: `series/${code}`,
    rank: CACHE_RANK.browsed,
    freshMs: PRICES_FRESH_MS,
    async fetch(held) {
      const [history, recent] = await withImportCheck([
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

/** The copy that the screens already have, or else the server's or the device's. */
async function loadValue<Value>(resource: Resource<Value>): Promise<Value | undefined> {
  await queryClient.ensureQueryData(resource).catch(() => undefined);
  return queryClient.getQueryData<Fetched<Value>>(resource.queryKey)?.value;
}

export async function loadFundMarket(code: string): Promise<FundMarket | null> {
  const [fund, calendar] = await Promise.all([loadValue(seriesResource(code)), loadValue(calendarResource)]);
  return fund && calendar ? { fund, calendar } : null;
}

/** All that it takes to value a ledger of these funds. */
export function ledgerResources(codes: readonly string[]): Resource<unknown>[] {
  const shards = new Set(codes.map(estimateShardOf));
  return [statusResource, calendarResource, ...codes.map(seriesResource), ...[...shards].map(estimatesResource)];
}
