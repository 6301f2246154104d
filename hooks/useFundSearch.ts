import { useDeferredValue, useMemo } from 'react';
import { summaryAt, type FundSummary } from '@/core/market/catalogue';
import type { FundType } from '@/core/market/fund';
import { searchFunds } from '@/core/market/search';
import { catalogueResource } from '@/lib/market/resources';
import { useResource } from './useResources';
import { useScreenData, type ScreenData } from './useScreenData';

/** Matches are catalogue rows, so that only the few on screen are made into objects. */
export interface FundMatches {
  rows: number[];
  fundAt: (row: number) => FundSummary;
  isMarketEmpty: boolean;
}

export function useFundSearch(typed: string, type: FundType | null = null): ScreenData<FundMatches> {
  const { data: index, ...state } = useResource(catalogueResource);
  const text = useDeferredValue(typed);
  const data = useMemo(
    (): FundMatches | undefined =>
      index && {
        rows: searchFunds(index, { text, type }),
        fundAt: (row) => summaryAt(index.catalogue, row),
        isMarketEmpty: index.rows.length === 0,
      },
    [index, text, type],
  );
  return useScreenData({ ...state, data });
}
