import { sortRows } from '../../common/collections/sortRows';
import type { Catalogue } from '../catalogue/catalogue';
import type { SearchIndex } from './search';
import { searchTextOf } from './searchText';
import { initialsOf } from './syllables';

/** Families by their first rows, the largest first. A family is silent when all its classes are. */
export interface FamiliesBySize {
  active: number[];
  silent: number[];
}

/** It has an entry for each active family, and then for each silent one. */
export type FundIndex = SearchIndex & FamiliesBySize;

type SearchedColumns = Pick<Catalogue, 'code' | 'name' | 'initials' | 'formerNames' | 'syllables'>;

/** An entry for each run of catalogue rows. `ends` has, at a run's first row, the row after its last. */
export function indexOfRows(catalogue: SearchedColumns, starts: readonly number[], ends?: Uint32Array): SearchIndex {
  const { code, name, initials, formerNames, syllables } = catalogue;
  const [nameLines, keyLines, formerLines] = [0, 1, 2].map(() => new Array<string>(starts.length).fill(''));
  starts.forEach((start, entry) => {
    for (let row = start, end = ends?.[start] ?? start + 1; row < end; row++) {
      nameLines[entry] += `\t${name[row]}`;
      keyLines[entry] += `\t${code[row]}\t${initials[row] ?? initialsOf(name[row], syllables).join('\t')}`;
      const former = formerNames[row];
      if (former !== null) formerLines[entry] += `\t${former.replaceAll(';', '\t')}`;
    }
  });
  return { names: searchTextOf(nameLines), keys: searchTextOf(keyLines), formerNames: searchTextOf(formerLines) };
}

function buildIndex(catalogue: Catalogue): FundIndex {
  const { familyStarts, sizeBn, isSilent } = catalogue;
  const totalSizesBn = new Array<number>(sizeBn.length).fill(0);
  const ends = new Uint32Array(sizeBn.length);
  const families: FamiliesBySize = { active: [], silent: [] };
  for (let family = 0; family < familyStarts.length - 1; family++) {
    const start = familyStarts[family];
    let isActive = false;
    ends[start] = familyStarts[family + 1];
    for (let row = start; row < ends[start]; row++) {
      totalSizesBn[start] += sizeBn[row] ?? 0;
      isActive ||= !isSilent[row];
    }
    (isActive ? families.active : families.silent).push(start);
  }
  const [active, silent] = [families.active, families.silent].map((starts) => sortRows(starts, totalSizesBn, true));
  return { active, silent, ...indexOfRows(catalogue, active.concat(silent), ends) };
}

const indexes = new WeakMap<Catalogue, FundIndex>();

/** Built once for a catalogue, however many search boxes and pickers use it. */
export function fundIndexOf(catalogue: Catalogue): FundIndex {
  const index = indexes.get(catalogue) ?? buildIndex(catalogue);
  indexes.set(catalogue, index);
  return index;
}
