import type { IsoDate } from '../../common/dates';
import type { Calendar } from '../../market/calendar';
import type { Catalogue } from './catalogue';
import type { FundType, ReturnPeriod } from '../fund';
import { isSilent } from '../../market/status';
import { sortRows } from '../../common/collections/sortRows';
import { rowsOfType } from './screener';

export interface Ranked {
  row: number;
  rank: number;
}

const RANKING_LENGTH = 100;

/** The best returns of a period, leaving out silent funds and those too young for it. Equal returns share a rank. */
export function rankFunds(
  catalogue: Catalogue,
  type: FundType | 'all',
  period: ReturnPeriod,
  calendar: Calendar,
  marketDate: IsoDate,
): Ranked[] {
  const returns = catalogue[`return${period}`];
  const top: Ranked[] = [];
  for (const row of sortRows(rowsOfType(catalogue, type), returns, true)) {
    if (top.length === RANKING_LENGTH || returns[row] === null) break;
    if (isSilent(catalogue.navDate[row], calendar, marketDate)) continue;
    const above = top.at(-1);
    top.push({ row, rank: above && returns[above.row] === returns[row] ? above.rank : top.length + 1 });
  }
  return top;
}
