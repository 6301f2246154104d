import { useMemo } from 'react';
import type { ListedFund } from '@/core/funds/catalogue/families';
import type { NamedFund } from '@/core/funds/names';
import { searchFunds, type FundMatches } from '@/core/funds/search/fundSearch';
import { listSearch } from '@/core/funds/search/search';
import { NO_SYLLABLES } from '@/core/funds/search/syllables';
import type { ScreenData } from '../common/useScreenData';
import { useCatalogue } from './useCatalogue';

/** Where several classes of a family match equally, its row shows a preferred one. */
export function useFundSearch(text: string, preferred?: readonly NamedFund[]): ScreenData<FundMatches | null> {
  const { data: catalogue, ...screen } = useCatalogue();
  const data = useMemo(() => {
    const preferredCodes = preferred?.map(({ code }) => code);
    return catalogue && searchFunds(catalogue, text, preferredCodes);
  }, [catalogue, text, preferred]);
  return { ...screen, data };
}

export interface FundChoices {
  rows: number[];
  fundAt: (row: number) => ListedFund | NamedFund;
}

/** What a picker lists. The suggested funds show before anything is typed, and stand in for a missing catalogue. */
export function useFundChoices(text: string, suggested?: readonly NamedFund[]): ScreenData<FundChoices | null> {
  const market = useFundSearch(text, suggested);
  if (!suggested || (market.data && text.trim() !== '')) return market;
  const { items } = listSearch(suggested, ({ code, name }) => [code, name], NO_SYLLABLES)(text);
  return items.length === 0 ? market : { ...market, data: { rows: [...items.keys()], fundAt: (row) => items[row] } };
}
