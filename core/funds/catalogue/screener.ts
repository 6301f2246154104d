import type { Catalogue } from './catalogue';
import { bestOfEachFamily } from './families';
import type { FundType, RiskPeriod } from '../fund';
import { keysOf } from '../../common/collections/records';
import { sortRows } from '../../common/collections/sortRows';

export const SCREEN_FIGURES = [
  'score',
  'return6m',
  'returnYtd',
  'return1y',
  'return3y',
  'return5y',
  'maxDrawdown',
  'sharpe',
  'sizeBn',
  'yearlyFeePct',
  'buyFeePct',
  'yearsOnFund',
  'tenureYears',
] as const;

export type ScreenFigure = (typeof SCREEN_FIGURES)[number];

export const LOWER_IS_BETTER: readonly ScreenFigure[] = ['maxDrawdown', 'yearlyFeePct', 'buyFeePct'];

export const LIMITS = {
  minSizeBn: { figure: 'sizeBn', side: 'min' },
  maxSizeBn: { figure: 'sizeBn', side: 'max' },
  minReturn6m: { figure: 'return6m', side: 'min' },
  maxReturn6m: { figure: 'return6m', side: 'max' },
  minReturnYtd: { figure: 'returnYtd', side: 'min' },
  maxReturnYtd: { figure: 'returnYtd', side: 'max' },
  minReturn1y: { figure: 'return1y', side: 'min' },
  maxReturn1y: { figure: 'return1y', side: 'max' },
  minReturn3y: { figure: 'return3y', side: 'min' },
  maxReturn3y: { figure: 'return3y', side: 'max' },
  minReturn5y: { figure: 'return5y', side: 'min' },
  maxReturn5y: { figure: 'return5y', side: 'max' },
  maxDrawdown: { figure: 'maxDrawdown', side: 'max' },
  minSharpe: { figure: 'sharpe', side: 'min' },
  maxYearlyFeePct: { figure: 'yearlyFeePct', side: 'max' },
  maxBuyFeePct: { figure: 'buyFeePct', side: 'max' },
  minYearsOnFund: { figure: 'yearsOnFund', side: 'min' },
  minTenureYears: { figure: 'tenureYears', side: 'min' },
  minScore: { figure: 'score', side: 'min' },
} as const satisfies Record<string, { figure: ScreenFigure; side: 'min' | 'max' }>;

export type Limit = keyof typeof LIMITS;

export type Condition = Limit | 'type' | 'category';

/** A type, or one category within it. */
export interface FundKind {
  type: FundType | 'all';
  category?: string;
}

/** Limits are inclusive, and in the catalogue's units. */
export interface FundFilter extends FundKind {
  riskPeriod: RiskPeriod;
  limits: Partial<Record<Limit, number>>;
  includesSilent?: boolean;
}

export interface FundOrder {
  figure: ScreenFigure;
  isDescending: boolean;
}

export const NO_FILTER: FundFilter = { type: 'all', riskPeriod: '3y', limits: {} };

export const PRESETS = {
  topRated: { ...NO_FILTER, limits: { minScore: 75 } },
  steady: { ...NO_FILTER, limits: { minReturn3y: 0.06, maxDrawdown: 0.05 } },
  veterans: { ...NO_FILTER, limits: { minTenureYears: 10, minScore: 60 } },
} satisfies Record<string, FundFilter>;

type RiskFigure = 'maxDrawdown' | 'sharpe';

export function columnOf(
  figure: ScreenFigure,
  riskPeriod: RiskPeriod,
): Exclude<ScreenFigure, RiskFigure> | `${RiskFigure}${RiskPeriod}` {
  return figure === 'maxDrawdown' || figure === 'sharpe' ? `${figure}${riskPeriod}` : figure;
}

/** The limits that can be set on a figure, the minimum first. */
export function limitsOn(figure: ScreenFigure): Limit[] {
  return keysOf(LIMITS).filter((limit) => LIMITS[limit].figure === figure);
}

type Bounds = Record<'min' | 'max', number>;

const NO_BOUNDS: Bounds = { min: -Infinity, max: Infinity };

function boundsByFigure(limits: FundFilter['limits']): Map<ScreenFigure, Bounds> {
  const bounds = new Map<ScreenFigure, Bounds>();
  for (const limit of keysOf(limits)) {
    const { figure, side } = LIMITS[limit];
    bounds.set(figure, { ...(bounds.get(figure) ?? NO_BOUNDS), [side]: limits[limit] });
  }
  return bounds;
}

/** One pass over the column, with no callback and no needless comparison, since a phone has no JIT to remove them. */
function markOutside(values: readonly (number | null)[], { min, max }: Bounds, fails: Uint8Array): void {
  const { min: lowest, max: highest } = NO_BOUNDS;
  if (max === highest) {
    for (let row = values.length; row--;) if (min > (values[row] ?? lowest)) fails[row] = 1;
  } else if (min === lowest) {
    for (let row = values.length; row--;) if (max < (values[row] ?? highest)) fails[row] = 1;
  } else {
    for (let row = values.length; row--;) {
      const value = values[row] ?? lowest;
      if (min > value || max < value) fails[row] = 1;
    }
  }
}

function markOthers(values: readonly (string | null)[], wanted: string, fails: Uint8Array): void {
  for (let row = values.length; row--;) if (values[row] !== wanted) fails[row] = 1;
}

/** Has a 1 for each row that the filter leaves out. A fund that lacks a figure fails any limit on it. */
export function failingRows(
  catalogue: Catalogue,
  { type, category, riskPeriod, limits, includesSilent }: FundFilter,
): Uint8Array {
  const { type: types, isSilent } = catalogue;
  const fails = new Uint8Array(types.length);
  if (!includesSilent) for (let row = -1; (row = isSilent.indexOf(true, row + 1)) >= 0;) fails[row] = 1;
  if (type !== 'all') markOthers(types, type, fails);
  if (category) markOthers(catalogue.category, category, fails);
  for (const [figure, bounds] of boundsByFigure(limits))
    markOutside(catalogue[columnOf(figure, riskPeriod)], bounds, fails);
  return fails;
}

/** A row for each family with a class that passes. It is the one of those that comes first in the order. */
export function screenFunds(catalogue: Catalogue, filter: FundFilter, { figure, isDescending }: FundOrder): number[] {
  const values = catalogue[columnOf(figure, filter.riskPeriod)];
  const rows = bestOfEachFamily(catalogue, failingRows(catalogue, filter), values, isDescending);
  return sortRows(rows, values, isDescending);
}

export function countFamilies(catalogue: Catalogue, filter: FundFilter): number {
  return bestOfEachFamily(catalogue, failingRows(catalogue, filter), catalogue.sizeBn, true).length;
}

/** The categories of a type's active funds, the largest first. */
export function categoriesOf(catalogue: Catalogue, wanted: FundKind['type']): string[] {
  if (wanted === 'all') return [];
  const { type, category, isSilent } = catalogue;
  const counts = new Map<string, number>();
  for (let row = -1; (row = type.indexOf(wanted, row + 1)) >= 0;) {
    const own = category[row];
    if (own !== null && !isSilent[row]) counts.set(own, (counts.get(own) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([name]) => name);
}

export function conditionsOf({ type, category, limits }: FundFilter): Condition[] {
  if (type === 'all') return keysOf(limits);
  return category ? ['type', 'category', ...keysOf(limits)] : ['type', ...keysOf(limits)];
}

export function withoutCondition(filter: FundFilter, dropped: Condition): FundFilter {
  if (dropped === 'type') return { ...filter, type: 'all', category: undefined };
  if (dropped === 'category') return { ...filter, category: undefined };
  return {
    ...filter,
    limits: Object.fromEntries(Object.entries(filter.limits).filter(([limit]) => limit !== dropped)),
  };
}

/** The one condition whose removal lets most funds through. Null when no single one lets any. */
export function tightestCondition(
  catalogue: Catalogue,
  filter: FundFilter,
): { condition: Condition; count: number } | null {
  const freed = conditionsOf(filter).map((condition) => ({
    condition,
    count: countFamilies(catalogue, withoutCondition(filter, condition)),
  }));
  return freed.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count)[0] ?? null;
}
