import type { Catalogue } from './catalogue';
import type { FundType, RiskPeriod } from '../fund';
import { keysOf } from '../../common/collections/records';
import { sortRows } from '../../common/collections/sortRows';

export const SCREEN_FIGURES = [
  'score',
  'return1y',
  'return3y',
  'maxDrawdown',
  'sharpe',
  'sizeBn',
  'tenureYears',
] as const;

export type ScreenFigure = (typeof SCREEN_FIGURES)[number];

export const LIMITS = {
  minSizeBn: { figure: 'sizeBn', side: 'min' },
  maxSizeBn: { figure: 'sizeBn', side: 'max' },
  minReturn1y: { figure: 'return1y', side: 'min' },
  maxReturn1y: { figure: 'return1y', side: 'max' },
  minReturn3y: { figure: 'return3y', side: 'min' },
  maxReturn3y: { figure: 'return3y', side: 'max' },
  maxDrawdown: { figure: 'maxDrawdown', side: 'max' },
  minSharpe: { figure: 'sharpe', side: 'min' },
  minTenureYears: { figure: 'tenureYears', side: 'min' },
  minScore: { figure: 'score', side: 'min' },
} as const satisfies Record<string, { figure: ScreenFigure; side: 'min' | 'max' }>;

export type Limit = keyof typeof LIMITS;

/** Limits are inclusive, and in the catalogue's units. */
export interface FundFilter {
  type: FundType | 'all';
  riskPeriod: RiskPeriod;
  limits: Partial<Record<Limit, number>>;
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

export function rowsOfType({ type: types }: Catalogue, type: FundFilter['type']): number[] {
  const rows = new Array<number>(types.length);
  let kept = 0;
  for (let row = 0, count = types.length; row < count; row++)
    if (type === 'all' || types[row] === type) rows[kept++] = row;
  rows.length = kept;
  return rows;
}

/** The limits that can be set on a figure, the minimum first. */
export function limitsOn(figure: ScreenFigure): Limit[] {
  return keysOf(LIMITS).filter((limit) => LIMITS[limit].figure === figure);
}

/** The catalogue rows that pass. A fund that lacks a figure fails any limit on it. */
export function filterFunds(catalogue: Catalogue, { type, riskPeriod, limits }: FundFilter): number[] {
  return (Object.entries(limits) as [Limit, number][]).reduce(
    (rows, [limit, bound]) => {
      const { figure, side } = LIMITS[limit];
      const values = catalogue[columnOf(figure, riskPeriod)];
      return rows.filter(
        side === 'min' ? (row) => (values[row] ?? NaN) >= bound : (row) => (values[row] ?? NaN) <= bound,
      );
    },
    rowsOfType(catalogue, type),
  );
}

export function screenFunds(catalogue: Catalogue, filter: FundFilter, { figure, isDescending }: FundOrder): number[] {
  return sortRows(filterFunds(catalogue, filter), catalogue[columnOf(figure, filter.riskPeriod)], isDescending);
}

export function conditionsOf({ type, limits }: FundFilter): (Limit | 'type')[] {
  return type === 'all' ? keysOf(limits) : ['type', ...keysOf(limits)];
}

export function without(filter: FundFilter, dropped: Limit | 'type'): FundFilter {
  if (dropped === 'type') return { ...filter, type: 'all' };
  return {
    ...filter,
    limits: Object.fromEntries(Object.entries(filter.limits).filter(([limit]) => limit !== dropped)),
  };
}

/** The one condition whose removal lets most funds through. Null when no single one lets any. */
export function tightestCondition(
  catalogue: Catalogue,
  filter: FundFilter,
): { condition: Limit | 'type'; count: number } | null {
  const freed = conditionsOf(filter).map((condition) => ({
    condition,
    count: filterFunds(catalogue, without(filter, condition)).length,
  }));
  return freed.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count)[0] ?? null;
}
