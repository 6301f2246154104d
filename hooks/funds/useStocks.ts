import { useMemo, useState } from 'react';
import { latestDate } from '@/core/common/dates';
import { HOLDERS_PER_PAGE, type Holder, type StockSummary } from '@/core/funds/stocks/stocks';
import { holdersResource, stocksResource } from '@/lib/funds/research';
import { useResource, useResources } from '../common/useResources';
import { useScreenData, type ScreenData, type ShownData } from '../common/useScreenData';
import { useListSearch, type SearchOptions } from '../common/useListSearch';
import { useSyllables } from './useCatalogue';

export type StockOrder = 'fundCount' | 'totalWeightPct';

export interface StockHolders {
  stock: StockSummary;
  holders: Holder[];
  hasSilentHolders: boolean;
  loadMore: () => void;
}

const REPORTS: ShownData = { sets: ['holdings', 'research'], dailyDate: null };

export function useStockSearch(text: string, order: StockOrder): ScreenData<StockSummary[] | null> {
  const { data: all, ...state } = useResource(stocksResource);
  const listing = useMemo(
    (): SearchOptions<StockSummary> => ({
      textsOf: ({ code, name }) => [code, name],
      weightOf: (stock) => stock[order],
    }),
    [order],
  );
  const asOf = useMemo(() => latestDate(all?.map((stock) => stock.reportDate) ?? []), [all]);
  return useScreenData({ ...state, data: useListSearch(all, listing, text, useSyllables()) }, { ...REPORTS, asOf });
}

/** Its data is null when no fund holds the stock. */
export function useStockHolders(code: string): ScreenData<StockHolders | null> {
  const [pageCount, setPageCount] = useState(1);
  const { data: pages, ...state } = useResources(
    Array.from({ length: pageCount }, (_, page) => holdersResource(code, page)),
  );
  const holders = useMemo(() => pages.flatMap((page) => page?.holders ?? []), [pages]);
  const [first] = pages;
  const hasMore = holders.length === pageCount * HOLDERS_PER_PAGE && holders.length < (first?.stock.holderCount ?? 0);
  const data = first && {
    stock: first.stock,
    holders,
    // A page that 0.2.1 stored marks no holder as silent. Its two counts differ by share classes instead.
    hasSilentHolders: first.stock.holderCount > first.stock.fundCount && 'isSilent' in holders[0],
    loadMore: (): void => setPageCount(pageCount + Number(hasMore)),
  };
  return useScreenData({ ...state, data }, { ...REPORTS, asOf: first?.stock.reportDate });
}
