import { useMemo } from 'react';
import { listSearch } from '@/core/funds/search/search';
import { NO_SYLLABLES } from '@/core/funds/search/syllables';
import { sortedBy } from '@/core/common/collections/sortRows';

/** How a list is searched and ordered. Keep it the same object between renders. */
export interface SearchOptions<Item> {
  textsOf: (item: Item) => (string | null)[];
  weightOf: (item: Item) => number | null;
}

/** The items that match the text. Among equally good matches, the highest weight comes first. */
export function useListSearch<Item>(
  items: Item[] | null | undefined,
  options: SearchOptions<Item>,
  text: string,
  syllables = NO_SYLLABLES,
): Item[] | null | undefined {
  const search = useMemo(
    () => items && listSearch(sortedBy(items, options.weightOf, true), options.textsOf, syllables),
    [items, options, syllables],
  );
  return useMemo(() => search && search(text).items, [search, text]);
}
