import { groupBy } from '../../common/collections/groupBy';
import type { IsoDate } from '../../common/dates';
import { byWeight, latestReports, totalWeightPctOf, type StockHolding } from './stocks';

export interface TopHolding extends StockHolding {
  /** Null when the report before did not list it. */
  priorWeightPct?: number | null;
}

export interface TopHoldings {
  topHoldings: TopHolding[];
  /** Null when there is no earlier report to compare with. */
  priorReportDate: IsoDate | null;
  /** The stocks that have left the top ten since then. */
  formerTopHoldings: Pick<StockHolding, 'stockCode' | 'stockName'>[];
}

const TOP_HOLDING_COUNT = 10;

function heaviestOf(report: readonly StockHolding[]): StockHolding[] {
  return [...report].sort(byWeight).slice(0, TOP_HOLDING_COUNT);
}

/** The top ten of the latest of one fund's reports, against the report before it. */
export function topHoldingsOf(rows: readonly StockHolding[]): TopHoldings {
  const top = heaviestOf(latestReports(rows, 1));
  const earlier = rows.filter(({ reportDate }) => reportDate < top[0].reportDate);
  const prior = latestReports(earlier, 1);
  const priorWeights = new Map(prior.map(({ stockCode, weightPct }) => [stockCode, weightPct]));
  return {
    topHoldings: top.map((holding) => ({ ...holding, priorWeightPct: priorWeights.get(holding.stockCode) ?? null })),
    priorReportDate: prior.at(0)?.reportDate ?? null,
    formerTopHoldings: heaviestOf(prior)
      .filter(({ stockCode }) => !top.some((holding) => holding.stockCode === stockCode))
      .map(({ stockCode, stockName }) => ({ stockCode, stockName })),
  };
}

/** The heaviest first. Stocks whose industry the feed does not give are under null. */
export function industriesOf(holdings: readonly StockHolding[]): { industry: string | null; weightPct: number }[] {
  return [...groupBy(holdings, ({ industry }) => industry ?? null)]
    .map(([industry, own]) => ({ industry, weightPct: totalWeightPctOf(own) }))
    .sort(byWeight);
}
