import { groupBy } from '../../common/collections/groupBy';
import { sum } from '../../common/math/sum';
import { worthFen, YUAN, type Fen } from '../../common/money';
import type { Position } from '../accounting/position';

/** P/L and its three parts, in one currency. What needs a NAV is null without one. */
export interface Valuation {
  currency: string;
  costFen: Fen;
  marketValueFen: Fen | null;
  profitFen: Fen | null;
  /** P/L over the most ever invested. */
  totalReturn: number | null;
  mostInvestedFen: Fen;
  holdingProfitFen: Fen | null;
  /** Holding P/L over the cost of the units held. */
  holdingReturn: number | null;
  realisedFen: Fen;
  cashDividendsFen: Fen;
  feesFen: Fen;
}

export function marketValueFen({ unitsE2, market }: Position): Fen | null {
  const navE4 = market.fund.series.navE4.at(-1);
  return navE4 === undefined && unitsE2 > 0 ? null : worthFen(unitsE2, navE4 ?? 0);
}

/** The highest that cash paid less cash received has been at a day's end. */
function mostInvested(positions: readonly Position[]): Fen {
  const ends = positions.flatMap(({ postings }) => [postings.at(0)?.day ?? [], postings.at(-1)?.day ?? []].flat());
  const firstDay = Math.min(...ends);
  const paidByDay = new Array<Fen>(Math.max(0, Math.max(...ends) - firstDay + 1));
  for (const { postings } of positions)
    for (let place = 0, count = postings.length; place < count; place++) {
      const posting = postings[place];
      const offset = posting.day - firstDay;
      paidByDay[offset] = (paidByDay[offset] || 0) - posting.cashFen;
    }
  let netCostFen = 0;
  let maxFen = 0;
  paidByDay.forEach((paidFen) => {
    netCostFen += paidFen;
    if (netCostFen > maxFen) maxFen = netCostFen;
  });
  return maxFen;
}

export function shareOf(partFen: Fen | null, wholeFen: Fen): number | null {
  return partFen === null || wholeFen === 0 ? null : partFen / wholeFen;
}

/** Each position is valued by itself, so that the accounts' subtotals add up to the combined view. */
export function valuationOf(positions: readonly Position[]): Valuation {
  const values = positions.map(marketValueFen);
  const valueFen = values.length === 0 || values.includes(null) ? null : sum(values, Number);
  const costFen = sum(positions, (position) => position.costFen);
  const cashFen = sum(positions, (position) => position.cashFen);
  const cashDividendsFen = sum(positions, (position) => position.cashDividendsFen);
  const mostInvestedFen = mostInvested(positions);
  const [profitFen, holdingProfitFen] = valueFen === null ? [null, null] : [valueFen + cashFen, valueFen - costFen];
  return {
    currency: positions.at(0)?.market.fund.terms.currency ?? YUAN,
    costFen,
    marketValueFen: valueFen,
    profitFen,
    totalReturn: shareOf(profitFen, mostInvestedFen),
    mostInvestedFen,
    holdingProfitFen,
    holdingReturn: shareOf(holdingProfitFen, costFen),
    realisedFen: cashFen + costFen - cashDividendsFen,
    cashDividendsFen,
    feesFen: sum(positions, (position) => position.feesFen),
  };
}

/** A total for each currency, with yuan first. Positions that cannot be valued are left out. */
export function totalsOf(positions: readonly Position[]): Valuation[] {
  const valued = positions.filter((position) => marketValueFen(position) !== null);
  return [...groupBy(valued, ({ market }) => market.fund.terms.currency).values()]
    .map(valuationOf)
    .sort((a, b) => Number(b.currency === YUAN) - Number(a.currency === YUAN));
}
