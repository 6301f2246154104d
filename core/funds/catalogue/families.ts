import { recordOf } from '../../common/collections/records';
import { indexAtOrBefore } from '../../common/collections/sorted';
import { YUAN } from '../../common/money';
import type { Catalogue, Columns, FundSummary } from './catalogue';

const LISTED_COLUMNS = ['code', 'name', 'type', 'family', 'navDate', 'return1y', 'isSilent', 'isBeforeLaunch'] as const;

/** What every list shows of a fund. */
export type ShareClass = Pick<FundSummary, (typeof LISTED_COLUMNS)[number]>;

/** The share class that stands for its family in a list. */
export interface ListedFund extends ShareClass {
  otherClasses: ShareClass[];
}

export function familyStartsOf({ code, family }: Columns): number[] {
  const starts: number[] = [];
  for (let row = 0, count = code.length, last = ''; row < count; row++) {
    const own = family[row] ?? code[row];
    if (own !== last) starts.push(row);
    last = own;
  }
  return starts.concat(code.length);
}

/**
 * The rows of a row's family: the largest class first, and silent ones last. Vendors repeat a class's size for its
 * dollar twin, so among equals yuan comes first.
 */
export function classRowsOf({ familyStarts, isSilent, sizeBn, currency }: Catalogue, row: number): number[] {
  const isYuan = (own: number): boolean => (currency[own] ?? YUAN) === YUAN;
  const family = indexAtOrBefore(familyStarts, row);
  const [start, end] = familyStarts.slice(family, family + 2);
  return Array.from({ length: end - start }, (_, place) => start + place).sort(
    (a, b) =>
      Number(isSilent[a]) - Number(isSilent[b]) ||
      (sizeBn[b] ?? 0) - (sizeBn[a] ?? 0) ||
      Number(isYuan(b)) - Number(isYuan(a)),
  );
}

export function listedFundAt(catalogue: Catalogue, row: number): ListedFund {
  const others = classRowsOf(catalogue, row).filter((other) => other !== row);
  const classAt = (own: number): ShareClass =>
    recordOf(LISTED_COLUMNS, (column) => catalogue[column][own]) as ShareClass;
  return { ...classAt(row), otherClasses: others.map(classAt) };
}

/** Of each family's rows that do not fail, the one that would sort first by these values, or else the largest. */
export function bestOfEachFamily(
  { familyStarts, sizeBn }: Catalogue,
  fails: Uint8Array,
  values: readonly (number | null)[],
  isDescending: boolean,
): number[] {
  const best = new Array<number>(familyStarts.length);
  let count = 0;
  for (let next = 1, row = 0, last = familyStarts.length; next < last; next++) {
    let leader = -1;
    for (const end = familyStarts[next]; row < end; row++) {
      if (fails[row]) continue;
      if (leader >= 0) {
        const value = values[row];
        const leading = values[leader];
        const isBetter =
          value === leading
            ? (sizeBn[row] ?? 0) > (sizeBn[leader] ?? 0)
            : value !== null && (leading === null || value > leading === isDescending);
        if (!isBetter) continue;
      }
      leader = row;
    }
    if (leader >= 0) best[count++] = leader;
  }
  best.length = count;
  return best;
}
