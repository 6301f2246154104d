import { useMemo } from 'react';
import { companiesOf, searchFunds, type FundMatches } from '@/core/funds/search/fundSearch';
import type { ScreenData } from '../common/useScreenData';
import { useCatalogue } from './useCatalogue';

/** Its data is null when no active fund is that company's. */
export function useCompanyFunds(name: string): ScreenData<FundMatches | null> {
  const { data: catalogue, ...screen } = useCatalogue();
  const data = useMemo(() => {
    if (!catalogue) return catalogue;
    const company = companiesOf(catalogue).find((each) => each.name === name);
    return company ? { ...searchFunds(catalogue, ''), rows: company.rows } : null;
  }, [catalogue, name]);
  return { ...screen, data };
}
