import { useMemo } from 'react';
import type { Catalogue } from '@/core/funds/catalogue/catalogue';
import { rankFunds, type Ranked } from '@/core/funds/catalogue/rankings';
import type { FundType, ReturnPeriod } from '@/core/funds/fund';
import type { ScreenData } from '../common/useScreenData';
import { useCatalogue } from './useCatalogue';

export interface Ranking {
  catalogue: Catalogue;
  ranked: Ranked[];
}

export function useRankings(type: FundType | 'all', period: ReturnPeriod): ScreenData<Ranking | null> {
  const { data: catalogue, ...screen } = useCatalogue();
  const data = useMemo(
    () => catalogue && { catalogue, ranked: rankFunds(catalogue, type, period) },
    [catalogue, type, period],
  );
  return { ...screen, data };
}
