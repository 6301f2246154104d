import { groupBy } from '../../common/collections/groupBy';
import type { Catalogue } from '../catalogue/catalogue';
import { classRowsOf, listedFundAt, type ListedFund } from '../catalogue/families';
import { fundIndexOf, indexOfRows } from './fundIndex';
import { searchQueryOf, type Query } from './query';
import { matchEntries, rankMatches } from './search';

/** Matches are families' first rows, so that only the few on screen are made into objects. */
export interface FundMatches {
  rows: number[];
  hasSubstringMatch: boolean;
  fundAt: (row: number) => ListedFund;
}

/** The class that matches best. Among equals it is a preferred one, or else the largest. */
function matchedClass(catalogue: Catalogue, row: number, query: Query, preferredCodes: readonly string[]): number {
  const classes = classRowsOf(catalogue, row);
  if (classes.length === 1) return row;
  const matches = matchEntries(indexOfRows(catalogue, classes), query);
  const best = classes.filter((_, place) => matches[place] === Math.max(...matches));
  return best.find((each) => preferredCodes.includes(catalogue.code[each])) ?? best[0];
}

/** A row for each family that matches: unbroken matches first, then the larger family, and silent funds last. */
export function searchFunds(catalogue: Catalogue, typed: string, preferredCodes: readonly string[] = []): FundMatches {
  const index = fundIndexOf(catalogue);
  const query = searchQueryOf(typed, catalogue.syllables);
  const matches = matchEntries(index, query);
  const active = rankMatches(index.active, matches);
  const silent = rankMatches(index.silent, matches.subarray(index.active.length));
  return {
    rows: active.items.concat(silent.items),
    hasSubstringMatch: active.hasSubstringMatch || silent.hasSubstringMatch,
    fundAt: (row) => listedFundAt(catalogue, matchedClass(catalogue, row, query, preferredCodes)),
  };
}

export interface Company {
  name: string;
  /** Its active families' first rows, the largest first. */
  rows: number[];
}

/** The company with the most funds comes first. */
export function companiesOf(catalogue: Catalogue): Company[] {
  return [...groupBy(fundIndexOf(catalogue).active, (row) => catalogue.company[row])]
    .flatMap(([name, rows]) => (name === null ? [] : { name, rows }))
    .sort((a, b) => b.rows.length - a.rows.length);
}
