import { useMemo } from 'react';
import { fundTermsOf, summaryAt, type FundSummary } from '@/core/funds/catalogue/catalogue';
import { searchRows } from '@/core/funds/catalogue/search';
import { useCatalogue } from './useCatalogue';
import type { ScreenData } from '../common/useScreenData';

/** Matches are catalogue rows, so that only the few on screen are made into objects. */
export interface FundMatches {
  rows: number[];
  fundAt: (row: number) => FundSummary;
}

export function useFundSearch(text: string): ScreenData<FundMatches | null> {
  const { data: catalogue, ...screen } = useCatalogue();
  const terms = useMemo(() => (catalogue ? fundTermsOf(catalogue) : []), [catalogue]);
  const data = useMemo(
    () => catalogue && { rows: searchRows(terms, text), fundAt: (row: number) => summaryAt(catalogue, row) },
    [catalogue, terms, text],
  );
  return { ...screen, data };
}
