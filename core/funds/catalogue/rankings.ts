import { sortRows } from '../../common/collections/sortRows';
import { RETURN_FIELDS, type ReturnPeriod } from '../fund';
import type { Catalogue } from './catalogue';
import { bestOfEachFamily } from './families';
import { failingRows, NO_FILTER, type FundFilter } from './screener';

export type RankingScope = Pick<FundFilter, 'type' | 'category' | 'includesSilent'>;

export interface Ranked {
  row: number;
  rank: number;
}

const RANKING_LENGTH = 100;

/**
 * The families with the best returns of a period, each by its best class. Funds too young for the period are left out,
 * and equal returns share a rank.
 */
export function rankFunds(catalogue: Catalogue, scope: RankingScope, period: ReturnPeriod): Ranked[] {
  const returns = catalogue[RETURN_FIELDS[period]];
  const rows = bestOfEachFamily(catalogue, failingRows(catalogue, { ...NO_FILTER, ...scope }), returns, true);
  const top: Ranked[] = [];
  for (const row of sortRows(rows, returns, true)) {
    if (top.length === RANKING_LENGTH || returns[row] === null) break;
    const above = top.at(-1);
    top.push({ row, rank: above && returns[above.row] === returns[row] ? above.rank : top.length + 1 });
  }
  return top;
}
