import { latestDate } from '@/core/common/dates';
import type { FearGreed } from '@/core/market/gauges/fearGreed';
import type { StockBond } from '@/core/market/gauges/stockBond';
import type { IndexHistory, IndexValuation } from '@/core/market/gauges/valuation';
import type { MarketBenchmark } from '@/core/market/benchmark';
import { lastDateOf } from '@/core/market/growth';
import type { DataSet } from '@/core/market/status';
import { fearGreedResource, indexResource, stockBondResource, valuationsResource } from '@/lib/market/gauges';
import { benchmarkResource } from '@/lib/market/resources';
import { useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

const FROM_INDICES: DataSet[] = ['indices', 'gauges'];
const WITH_BONDS: DataSet[] = [...FROM_INDICES, 'bondYields'];

export function useFearGreed(): ScreenData<(FearGreed & { benchmark: MarketBenchmark | null }) | null> {
  const { data, ...state } = useResource(fearGreedResource);
  const benchmark = useResource(benchmarkResource).data ?? null;
  return useScreenData(
    { ...state, data: data && { ...data, benchmark } },
    { sets: WITH_BONDS, dailyDate: data ? lastDateOf(data.fearGreed) : null },
  );
}

export function useStockBond(): ScreenData<StockBond | null> {
  const loaded = useResource(stockBondResource);
  return useScreenData(loaded, { sets: WITH_BONDS, dailyDate: loaded.data ? lastDateOf(loaded.data.spread) : null });
}

export function useValuations(): ScreenData<IndexValuation[] | null> {
  const loaded = useResource(valuationsResource);
  return useScreenData(loaded, {
    sets: FROM_INDICES,
    dailyDate: latestDate(loaded.data?.map(({ date }) => date) ?? []),
  });
}

export function useIndexHistory(code: string): ScreenData<IndexHistory | null> {
  const loaded = useResource(indexResource(code));
  return useScreenData(loaded, {
    sets: FROM_INDICES,
    dailyDate: loaded.data ? lastDateOf(loaded.data.curves.close) : null,
  });
}
