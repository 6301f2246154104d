import { useMemo } from 'react';
import { summaryAt, type FundSummary } from '@/core/funds/catalogue/catalogue';
import type { FundType, ReturnPeriod } from '@/core/funds/fund';
import { rankFunds } from '@/core/funds/catalogue/rankings';
import { calendarResource } from '@/lib/market/resources';
import { useCatalogue } from './useCatalogue';
import { allOf, useResource } from '../common/useResources';
import type { ScreenData } from '../common/useScreenData';

export function useRankings(
  type: FundType | 'all',
  period: ReturnPeriod,
): ScreenData<{ rank: number; fund: FundSummary }[] | null> {
  const { data: catalogue, ...screen } = useCatalogue();
  const { data: calendar, ...calendarState } = useResource(calendarResource);
  const state = allOf(screen, calendarState);
  const marketDate = screen.freshness.asOf;
  const data = useMemo(() => {
    if (catalogue === undefined || calendar === undefined) return undefined;
    if (!catalogue || !calendar || !marketDate) return null;
    return rankFunds(catalogue, type, period, calendar, marketDate).map(({ rank, row }) => ({
      rank,
      fund: summaryAt(catalogue, row),
    }));
  }, [catalogue, calendar, marketDate, type, period]);
  return { ...screen, ...state, data };
}
