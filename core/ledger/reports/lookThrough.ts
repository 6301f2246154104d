import type { IsoDate } from '../../common/dates';
import { groupBy } from '../../common/collections/groupBy';
import type { FundProfile, FundType } from '../../funds/fund';
import { E2, type Fen } from '../../common/money';
import { latestReports, sharedHoldings, type StockHolding } from '../../funds/stocks/stocks';
import { sum } from '../../common/math/sum';

/** A fund that the user holds, with the top ten of its latest report. */
export interface HeldFund extends Pick<FundProfile, 'code' | 'name' | 'type'> {
  valueFen: Fen;
  stocks: readonly StockHolding[];
}

/** An amount, and the fraction that it is of all that the user holds. */
export interface Exposure {
  valueFen: Fen;
  share: number;
}

export interface StockExposure extends Exposure {
  code: string;
  name: string;
  fundCount: number;
  /** Of the reports that list it, ascending. */
  reportDates: IsoDate[];
}

export interface Overlap {
  funds: [HeldFund, HeldFund];
  /** The smaller of the two weights, summed over the stocks that both hold. */
  weightPct: number;
  stockNames: string[];
}

export interface LookThrough {
  funds: HeldFund[];
  types: (Exposure & { type: FundType })[];
  stocks: StockExposure[];
  /** How much of the whole those stocks are. The rest is in smaller positions, bonds and cash. */
  coverage: Exposure;
  overlaps: Overlap[];
}

const MAX_OVERLAPS = 5;

export function reportedWeightPct({ stocks }: HeldFund): number {
  return sum(stocks, (stock) => stock.weightPct);
}

function overlapOf(a: HeldFund, b: HeldFund): Overlap {
  const shared = sharedHoldings([a.stocks, b.stocks]);
  const weightPct = sum(shared, ({ weightsPct }) => Math.min(...weightsPct.map(Number)));
  return { funds: [a, b], weightPct, stockNames: shared.map((stock) => stock.stockName) };
}

/** Null when nothing is held. */
export function lookThroughOf(funds: HeldFund[]): LookThrough | null {
  const wholeFen = sum(funds, (fund) => fund.valueFen);
  if (wholeFen === 0) return null;
  const exposureOf = (parts: readonly { valueFen: number }[]): Exposure => {
    const valueFen = sum(parts, (part) => part.valueFen);
    return { valueFen: Math.round(valueFen), share: valueFen / wholeFen };
  };
  const bySize = (a: Exposure, b: Exposure): number => b.share - a.share;
  const positions = funds.flatMap(({ valueFen, stocks }) =>
    stocks.map((stock) => ({ ...stock, valueFen: (valueFen * stock.weightPct) / E2 })),
  );
  const stocks = [...groupBy(positions, (position) => position.stockCode)].map(([code, own]) => ({
    ...exposureOf(own),
    code,
    name: latestReports(own, 1)[0].stockName,
    fundCount: own.length,
    reportDates: [...new Set(own.map((position) => position.reportDate))].sort(),
  }));
  const reporting = funds.filter((fund) => fund.stocks.length > 0);
  return {
    funds,
    types: [...groupBy(funds, (fund) => fund.type)].map(([type, own]) => ({ type, ...exposureOf(own) })).sort(bySize),
    stocks: stocks.sort(bySize),
    coverage: exposureOf(positions),
    overlaps: reporting
      .flatMap((fund, place) => reporting.slice(place + 1).map((other) => overlapOf(fund, other)))
      .filter((overlap) => overlap.weightPct > 0)
      .sort((a, b) => b.weightPct - a.weightPct)
      .slice(0, MAX_OVERLAPS),
  };
}
