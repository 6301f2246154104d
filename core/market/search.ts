import type { Catalogue } from './catalogue';
import type { FundType } from './fund';

export interface FundQuery {
  text: string;
  type: FundType | null;
}

export interface SearchIndex {
  catalogue: Catalogue;
  /** Catalogue rows in the order of their codes. */
  rows: Uint32Array;
  /** By catalogue row: its code, name and initials, folded, each with a tab before and after. */
  terms: string[];
}

const ROW_SPAN = 2 ** 20;

/** Evens out letter case and full-width forms, so that "（qdii）" finds "(QDII)". */
function fold(text: string): string {
  return text.normalize('NFKC').toUpperCase();
}

export function searchIndexOf(catalogue: Catalogue): SearchIndex {
  const { code, name, initials } = catalogue;
  // One fold and one native sort: per-fund calls and comparators are several times slower on a phone.
  const lines = code.map((each, row) => `\t${each}\t${name[row]}\t${initials[row] ?? ''}\t`);
  const keys = new Float64Array(code.map((each, row) => Number(each) * ROW_SPAN + row)).sort();
  return {
    catalogue,
    rows: new Uint32Array(keys.map((key) => key % ROW_SPAN)),
    terms: fold(lines.join('\n')).split('\n'),
  };
}

/** The catalogue rows that hold every word: whole matches first, then those that start with it, then the rest. */
export function searchFunds({ catalogue, rows, terms }: SearchIndex, query: FundQuery): number[] {
  const [first, ...others] = fold(query.text).trim().split(/\s+/);
  const [start, whole] = [`\t${first}`, `\t${first}\t`];
  const ranked: [number[], number[], number[]] = [[], [], []];
  const { type } = query;
  const hasOthers = (term: string): boolean => others.every((word) => term.includes(word));
  for (let place = 0, count = rows.length; place < count; place++) {
    const row = rows[place];
    const term = terms[row];
    if (!term.includes(first) || (type !== null && catalogue.type[row] !== type)) continue;
    if (others.length > 0 && !hasOthers(term)) continue;
    ranked[first === '' || !term.includes(start) ? 2 : term.includes(whole) ? 0 : 1].push(row);
  }
  return ranked[0].concat(ranked[1], ranked[2]);
}
