import { sortRows } from '../../common/collections/sortRows';
import type { FundType, ReturnPeriod } from '../fund';
import type { Catalogue } from './catalogue';
import { bestOfEachFamily } from './families';
import { failingRows, NO_FILTER } from './screener';

export interface Ranked {
  row: number;
  rank: number;
}

const RANKING_LENGTH = 100;

/**
 * The families with the best returns of a period, each by its best class. Silent funds and those too young for the
 * period are left out. Equal returns share a rank.
 */
export function rankFunds(catalogue: Catalogue, type: FundType | 'all', period: ReturnPeriod): Ranked[] {
  const returns = catalogue[`return${period}`];
  const rows = bestOfEachFamily(catalogue, failingRows(catalogue, { ...NO_FILTER, type }), returns, true);
  const top: Ranked[] = [];
  for (const row of sortRows(rows, returns, true)) {
    if (top.length === RANKING_LENGTH || returns[row] === null) break;
    const above = top.at(-1);
    top.push({ row, rank: above && returns[above.row] === returns[row] ? above.rank : top.length + 1 });
  }
  return top;
}
