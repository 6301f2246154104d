import { useMemo } from 'react';
import type { Catalogue } from '@/core/funds/catalogue/catalogue';
import { screenFunds } from '@/core/funds/catalogue/screener';
import { useScreenerStore, type ScreenerState } from '@/stores/funds/screener';
import { useCatalogue } from './useCatalogue';
import type { ScreenData } from '../common/useScreenData';

export interface ScreenerResult extends ScreenerState {
  catalogue: Catalogue;
  rows: number[];
}

export function useScreener(): ScreenData<ScreenerResult | null> {
  const { data: catalogue, ...screen } = useCatalogue();
  const { filter, order } = useScreenerStore();
  const data = useMemo(
    () => catalogue && { catalogue, filter, order, rows: screenFunds(catalogue, filter, order) },
    [catalogue, filter, order],
  );
  return { ...screen, data };
}
