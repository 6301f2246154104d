import { useMemo } from 'react';
import type { Catalogue } from '@/core/funds/catalogue/catalogue';
import { rankFunds, type Ranked, type RankingScope } from '@/core/funds/catalogue/rankings';
import type { ReturnPeriod } from '@/core/funds/fund';
import type { ScreenData } from '../common/useScreenData';
import { useCatalogue } from './useCatalogue';

export interface Ranking {
  catalogue: Catalogue;
  ranked: Ranked[];
}

export function useRankings(scope: RankingScope, period: ReturnPeriod): ScreenData<Ranking | null> {
  const { data: catalogue, ...screen } = useCatalogue();
  const data = useMemo(
    () => catalogue && { catalogue, ranked: rankFunds(catalogue, scope, period) },
    [catalogue, scope, period],
  );
  return { ...screen, data };
}
