import { searchQueryOf, type Query } from './query';
import {
  SUBSEQUENCE_MATCH,
  markSubsequenceMatches,
  markPinyinMatches,
  markSubstringMatches,
  searchTextOf,
  SUBSTRING_MATCH,
  type SearchText,
} from './searchText';
import { initialsOf, type Syllables } from './syllables';

/** A list made ready to search. Each part has a line for every entry. */
export interface SearchIndex {
  names: SearchText;
  /** Codes and initials. */
  keys: SearchText;
  formerNames?: SearchText;
}

export interface Matches<Item> {
  /** Unbroken matches first, and otherwise in the list's order. */
  items: Item[];
  hasSubstringMatch: boolean;
}

/** How well each entry matches. An empty query matches all. */
export function matchEntries({ names, keys, formerNames }: SearchIndex, query: Query): Uint8Array {
  const matches = new Uint8Array(names.starts.length - 1);
  if (query.text === '') return matches.fill(SUBSTRING_MATCH);
  for (const texts of [names, keys, formerNames]) if (texts) markSubstringMatches(texts, query.text, matches);
  for (const reading of query.readings) markPinyinMatches(names, reading, matches, SUBSTRING_MATCH);
  for (const reading of query.unfinishedReadings) markPinyinMatches(names, reading, matches, SUBSEQUENCE_MATCH);
  for (const texts of [keys, names]) markSubsequenceMatches(texts, query.text, matches);
  return matches;
}

export function rankMatches<Item>(items: readonly Item[], matches: Uint8Array): Matches<Item> {
  const unbroken: Item[] = [];
  const broken: Item[] = [];
  for (let entry = 0, count = items.length; entry < count; entry++)
    if (matches[entry]) (matches[entry] === SUBSTRING_MATCH ? unbroken : broken).push(items[entry]);
  return { items: unbroken.concat(broken), hasSubstringMatch: unbroken.length > 0 };
}

/** A search over any list by its items' texts, their initials and their pinyin. It is indexed when first used. */
export function listSearch<Item>(
  items: readonly Item[],
  textsOf: (item: Item) => (string | null)[],
  syllables: Syllables,
): (typed: string) => Matches<Item> {
  let index: SearchIndex | undefined;
  function buildIndex(): SearchIndex {
    const lines = items.map((item) => textsOf(item).join('\t').replaceAll('\n', '\t'));
    return {
      names: searchTextOf(lines),
      keys: searchTextOf(lines.map((line) => initialsOf(line, syllables).join('\t'))),
    };
  }
  return (typed) => {
    const query = searchQueryOf(typed, syllables);
    if (query.text === '') return { items: [...items], hasSubstringMatch: false };
    return rankMatches(items, matchEntries((index ??= buildIndex()), query));
  };
}
