import { useMemo } from 'react';
import type { Catalogue } from '@/core/market/catalogue';
import { screenFunds } from '@/core/research/screener';
import { useScreenerStore, type Screening } from '@/stores/screener';
import { useCatalogue } from './useCatalogue';
import type { ScreenData } from './useScreenData';

export interface Screened extends Screening {
  catalogue: Catalogue;
  rows: number[];
}

export function useScreener(): ScreenData<Screened | null> {
  const { data: catalogue, ...screen } = useCatalogue();
  const { filter, order } = useScreenerStore();
  const data = useMemo(
    () => catalogue && { catalogue, filter, order, rows: screenFunds(catalogue, filter, order) },
    [catalogue, filter, order],
  );
  return { ...screen, data };
}
