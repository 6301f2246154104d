import { useMemo } from 'react';
import { recordOf } from '@/core/common/collections/records';
import { sortedBy } from '@/core/common/collections/sortRows';
import type { ManagerSummary } from '@/core/funds/managers/manager';
import { companiesOf, searchFunds, type Company, type FundMatches } from '@/core/funds/search/fundSearch';
import { listSearch, type Matches } from '@/core/funds/search/search';
import type { Syllables } from '@/core/funds/search/syllables';
import type { StockSummary } from '@/core/funds/stocks/stocks';
import type { IndexValuation } from '@/core/market/gauges/valuation';
import { managersResource, stocksResource } from '@/lib/funds/research';
import { valuationsResource } from '@/lib/market/gauges';
import { SEARCH_KINDS, type SearchKind } from '@/stores/funds/recentPicks';
import { useResource } from '../common/useResources';
import type { ScreenData } from '../common/useScreenData';
import { useCatalogue } from './useCatalogue';

/** A company, manager, stock or index, as a search lists it. */
export interface OtherMatch {
  id: string;
  name: string;
  code?: string;
  company?: string | null;
  fundCount?: number;
}

export interface MarketMatches extends Record<Exclude<SearchKind, 'funds'>, Matches<OtherMatch>> {
  funds: FundMatches;
  counts: Record<SearchKind, number>;
  /** The first kind with an unbroken match, or else with any. */
  bestKind: SearchKind;
}

const ofCompany = ({ name, rows }: Company): OtherMatch => ({ id: name, name, fundCount: rows.length });
const ofManager = ({ id, name, company, fundCount }: ManagerSummary): OtherMatch => ({ id, name, company, fundCount });
const ofStock = ({ code, name, fundCount }: StockSummary): OtherMatch => ({ id: code, name, code, fundCount });
const ofIndex = ({ indexCode, name }: IndexValuation): OtherMatch => ({ id: indexCode, name, code: indexCode });

const NO_MATCHES: Matches<OtherMatch> = { items: [], hasSubstringMatch: false };

function useOtherMatches<Item>(
  items: readonly Item[] | null | undefined,
  matchOf: (item: Item) => OtherMatch,
  syllables: Syllables | undefined,
  text: string,
): Matches<OtherMatch> {
  const search = useMemo(() => {
    if (!items || !syllables) return undefined;
    const listed = sortedBy(items.map(matchOf), ({ fundCount }) => fundCount ?? null, true);
    return listSearch(listed, ({ code, name }) => [code ?? null, name], syllables);
  }, [items, matchOf, syllables]);
  return useMemo(() => search?.(text) ?? NO_MATCHES, [search, text]);
}

/** The main search. Funds show as soon as the catalogue is at hand, and the other kinds join as their lists arrive. */
export function useMarketSearch(text: string): ScreenData<MarketMatches | null> {
  const { data: catalogue, ...screen } = useCatalogue();
  const syllables = catalogue?.syllables;
  const companies = useMemo(() => catalogue && companiesOf(catalogue), [catalogue]);
  const funds = useMemo(() => catalogue && searchFunds(catalogue, text), [catalogue, text]);
  const others = {
    companies: useOtherMatches(companies, ofCompany, syllables, text),
    managers: useOtherMatches(useResource(managersResource).data, ofManager, syllables, text),
    stocks: useOtherMatches(useResource(stocksResource).data, ofStock, syllables, text),
    indices: useOtherMatches(useResource(valuationsResource).data, ofIndex, syllables, text),
  };
  if (!funds) return { ...screen, data: funds };

  const all = { funds, ...others };
  const counts = recordOf(SEARCH_KINDS, (kind) => (kind === 'funds' ? funds.rows : others[kind].items).length);
  const bestKind =
    SEARCH_KINDS.find((kind) => all[kind].hasSubstringMatch) ??
    SEARCH_KINDS.find((kind) => counts[kind] > 0) ??
    'funds';
  return { ...screen, data: { ...all, counts, bestKind } };
}
