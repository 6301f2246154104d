import { lazyRecordOf } from '../../common/collections/records';
import { normaliseForSearch } from '../search/query';
import type { Columns } from './catalogue';

export interface FundName {
  code: string;
  name: string;
}

/** Finds funds by their whole names, as statements give them. Search, by contrast, takes any part of a name. */
export interface NameLookup {
  /** The funds of this name, share class included. Real names are not unique, so there may be several. */
  find(name: string): FundName[];
  /** The funds to offer when `find` does not give exactly one, the closest first. */
  suggest(name: string): FundName[];
  /** A fund's name and its former ones. Empty for a code that no fund has. */
  namesOf(code: string): string[];
}

/** Words that one platform puts in a fund's name and another leaves out. */
const OPTIONAL_WORDS = /证券投资基金|基金|发起式?|灵活配置|人民币|份额|QDII|LOF|FOF|[型类期()-]/g;
const TYPE_WORDS = /混合|股票|指数|债券/g;

const MAX_SUGGESTIONS = 4;
const MAX_NAME_LENGTH = 60;

function withoutOptionalWords(foldedNames: string): string {
  return foldedNames.replace(OPTIONAL_WORDS, '').replace(TYPE_WORDS, '');
}

/** 博时新收益混合C may be 博时新收益C, but not 博时新收益债券C. */
function haveOneType(one: string, other: string): boolean {
  const [ours, theirs] = [one, other].map((name): string[] => name.match(TYPE_WORDS) ?? []);
  return ours.every((word) => theirs.includes(word)) || theirs.every((word) => ours.includes(word));
}

/** The share of a name's pairs of neighbouring characters that another name has too. */
export function similarityTo(name: string): (other: string) => number {
  const pairs = Array.from(name.slice(1), (_, place) => name.slice(place, place + 2));
  return (other) => pairs.filter((pair) => other.includes(pair)).length / Math.max(1, pairs.length);
}

function placesOf(keys: readonly string[], key: string): number[] {
  const places: number[] = [];
  for (let place = keys.indexOf(key); place >= 0; place = keys.indexOf(key, place + 1)) places.push(place);
  return places;
}

export function nameLookupOf({ code, name, formerNames }: Pick<Columns, 'code' | 'name' | 'formerNames'>): NameLookup {
  const [allNames, allCodes] = [[...name], [...code]];
  formerNames.forEach((names, row) => {
    for (const former of names ? names.split(';') : []) {
      allNames.push(former);
      allCodes.push(code[row]);
    }
  });
  const fundAt = (place: number): FundName => ({ code: allCodes[place], name: name[code.indexOf(allCodes[place])] });
  const fundsAt = (places: number[]): FundName[] =>
    [...new Map(places.map((place) => [allCodes[place], place])).values()].map(fundAt);

  // One long string folds far faster than 30,000 short ones.
  const keys = lazyRecordOf(['exact', 'loose'], (kind) => {
    const folded = normaliseForSearch(allNames.join('\0'));
    const list = (kind === 'exact' ? folded : withoutOptionalWords(folded)).split('\0');
    return { list, set: new Set(list) };
  });
  const placesBy = (kind: keyof typeof keys, key: string): number[] =>
    key && keys[kind].set.has(key) ? placesOf(keys[kind].list, key) : [];

  function find(typed: string): FundName[] {
    const folded = normaliseForSearch(typed);
    const exact = placesBy('exact', folded);
    const current = exact.filter((place) => place < name.length);
    if (exact.length > 0) return fundsAt(current.length > 0 ? current : exact);
    const loose = placesBy('loose', withoutOptionalWords(folded));
    return loose.length > 0 ? fundsAt(loose.filter((place) => haveOneType(typed, allNames[place]))) : [];
  }

  function suggest(typed: string): FundName[] {
    const found = find(typed);
    if (found.length > 0) return found;
    const { list } = keys.loose;
    const similarity = similarityTo(withoutOptionalWords(normaliseForSearch(typed.slice(0, MAX_NAME_LENGTH))));
    const close = list
      .map((key, place) => ({ place, share: similarity(key) }))
      .filter(({ share }) => share >= 0.5)
      .sort((a, b) => b.share - a.share || list[a.place].length - list[b.place].length);
    return fundsAt(close.slice(0, MAX_SUGGESTIONS).map(({ place }) => place));
  }

  return { find, suggest, namesOf: (wanted) => placesOf(allCodes, wanted).map((place) => allNames[place]) };
}

export function nameLookupOfFunds(funds: readonly (FundName & { formerNames?: string | null })[]): NameLookup {
  return nameLookupOf({
    code: funds.map(({ code }) => code),
    name: funds.map(({ name }) => name),
    formerNames: funds.map(({ formerNames = null }) => formerNames),
  });
}
