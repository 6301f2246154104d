import { useMemo } from 'react';
import { indexFamiliesBy, type IndexFamily, type IndexFundFigure } from '@/core/funds/indexFunds';
import type { IndexValuation } from '@/core/market/gauges/valuation';
import { indexFundsResource } from '@/lib/funds/research';
import { valuationsResource } from '@/lib/market/gauges';
import { useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

/** Its data is null when no active fund tracks the index. */
export function useIndexFunds(indexCode: string, figure: IndexFundFigure): ScreenData<IndexFamily[] | null> {
  const { data: funds, ...state } = useResource(indexFundsResource(indexCode));
  const data = useMemo(() => funds && indexFamiliesBy(figure, funds), [funds, figure]);
  return useScreenData({ ...state, data }, { sets: ['nav', 'research'] });
}

export function useIndexValuation(indexCode: string | null): IndexValuation | undefined {
  return useResource(indexCode ? valuationsResource : null).data?.find((row) => row.indexCode === indexCode);
}
