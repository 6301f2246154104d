import { useMemo } from 'react';
import { searchRows, searchTermsOf } from '@/core/funds/catalogue/search';
import { sortedBy } from '@/core/common/collections/sortRows';

/** How a list is searched and ordered. Keep it the same object between renders. */
export interface Listing<Item> {
  textsOf: (item: Item) => (string | null)[];
  weightOf: (item: Item) => number | null;
}

/** The items that match the text. Among equally good matches, the highest weight comes first. */
export function useSearched<Item>(
  items: Item[] | null | undefined,
  listing: Listing<Item>,
  text: string,
): Item[] | null | undefined {
  const ordered = useMemo(() => items && sortedBy(items, listing.weightOf, true), [items, listing]);
  const terms = useMemo(
    () => searchTermsOf(ordered?.map((item) => listing.textsOf(item).join('\t')) ?? []),
    [ordered, listing],
  );
  return useMemo(() => ordered && searchRows(terms, text).map((row) => ordered[row]), [ordered, terms, text]);
}
