import { useMemo } from 'react';
import { shanghaiDate, type IsoDate } from '@/core/common/dates';
import { isFundCode } from '@/core/funds/fund';
import { benchmarkCodeOf } from '@/core/funds/ownBenchmark';
import type { IndexHistory, IndexValuation } from '@/core/market/gauges/valuation';
import type { FundMarket } from '@/core/market/dealing';
import { runDcaEntry, type DcaEntry, type DcaRun } from '@/core/portfolios/dca/dcaEntry';
import { indexResource, valuationsResource } from '@/lib/market/gauges';
import { benchmarkResource, fundResource } from '@/lib/market/resources';
import { useFundMarkets } from '../market/useFundMarkets';
import { useNow } from '../common/useNow';
import { allOf, useResource, type Loaded } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

interface ValuationIndex {
  /** The index that a plan by valuation goes by: the chosen one, or else the fund's own benchmark. */
  index: IndexHistory | undefined;
  /** All that have a PE. */
  indices: IndexValuation[];
}

export interface DcaView extends DcaRun, ValuationIndex {
  entry: DcaEntry;
  market: FundMarket | undefined;
  today: IsoDate;
}

function useValuationIndex({ fund, by, index: chosenCode }: DcaEntry): Loaded<ValuationIndex> {
  const isNeeded = by === 'valuation';
  const valuations = useResource(isNeeded ? valuationsResource : null);
  const market = useResource(isNeeded ? benchmarkResource : null);
  const profile = useResource(isNeeded && chosenCode === null && isFundCode(fund) ? fundResource(fund) : null);
  const all = valuations.data ?? [];
  const feed = { indexCodes: all.map(({ indexCode }) => indexCode), marketCode: market.data?.code ?? null };
  const code = chosenCode ?? (profile.data && benchmarkCodeOf(profile.data, feed));
  const index = useResource(code && feed.indexCodes.includes(code) ? indexResource(code) : null);
  const data = { index: index.data ?? undefined, indices: all.filter(({ pePct }) => pePct !== null) };
  return { ...allOf(valuations, market, profile, index), data };
}

export function useDca(entry: DcaEntry): ScreenData<DcaView> & { data: DcaView } {
  const today = shanghaiDate(useNow());
  const markets = useFundMarkets([entry.fund]);
  const market = markets.data.get(entry.fund);
  const valuation = useValuationIndex(entry);
  const pePercentiles = valuation.data.index?.curves.pePct;
  const run = useMemo(() => runDcaEntry(entry, market, today, pePercentiles), [entry, market, today, pePercentiles]);
  const data = { ...run, ...valuation.data, entry, market, today };
  return { ...useScreenData({ ...allOf(markets, valuation), data }, { funds: market && [market.fund] }), data };
}
