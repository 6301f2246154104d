import type { IsoDate } from '../../common/dates';
import { groupBy } from '../../common/collections/groupBy';
import type { Fund, FundProfile } from '../fund';
import { E2, roundScaled } from '../../common/money';
import { sum } from '../../common/math/sum';

/** A stock in a fund's report. */
export interface StockHolding {
  fundCode: string;
  reportDate: IsoDate;
  stockCode: string;
  stockName: string;
  weightPct: number;
}

/** A row of `market/stocks`. */
export interface StockSummary {
  code: string;
  name: string;
  /** Every share class that holds it. */
  holderCount: number;
  /** These two count a fund once, however many share classes it has. */
  fundCount: number;
  totalWeightPct: number;
  /** The latest report that lists it. */
  reportDate: IsoDate;
}

/** A row of `stockHolders/{code}~{page}`, which also has the stock's summary. */
export type Holder = Pick<FundProfile, 'code' | 'name' | 'type'> & Pick<StockHolding, 'weightPct' | 'reportDate'>;

export const HOLDERS_PER_PAGE = 500;
const TOP_HOLDINGS = 10;

/** A fund with the stocks of its latest report. */
export interface FundReport {
  fund: FundProfile & Pick<Fund, 'scoreBasis'>;
  holdings: readonly StockHolding[];
}

function byWeight(a: { weightPct: number }, b: { weightPct: number }): number {
  return b.weightPct - a.weightPct;
}

export function topHoldingsOf(holdings: readonly StockHolding[]): StockHolding[] {
  return [...holdings].sort(byWeight).slice(0, TOP_HOLDINGS);
}

/** Rows of the latest so many report dates among them. */
export function latestReports<Row extends { reportDate: IsoDate }>(rows: readonly Row[], count: number): Row[] {
  const dates = [...new Set(rows.map((row) => row.reportDate))].sort().slice(-count);
  return rows.filter((row) => dates.includes(row.reportDate));
}

/** Of each family, the share class with the latest report speaks for the rest. */
function familySpeakers(reports: readonly FundReport[]): Set<string> {
  const dated = reports.flatMap(({ fund, holdings }) =>
    holdings.slice(0, 1).map(({ reportDate }) => ({ ...fund, reportDate })),
  );
  return new Set(
    [...groupBy(dated, (fund) => fund.family ?? fund.code).values()].map((family) => latestReports(family, 1)[0].code),
  );
}

/** A silent fund holds nothing now, whatever its last report said. */
export function stocksOf(allReports: readonly FundReport[]): { stock: StockSummary; holders: Holder[] }[] {
  const reports = allReports.filter(({ fund }) => fund.scoreBasis !== 'silent');
  const speakers = familySpeakers(reports);
  const positions = reports.flatMap(({ fund, holdings }) => holdings.map((holding) => ({ fund, holding })));
  return [...groupBy(positions, ({ holding }) => holding.stockCode)].map(([code, own]) => {
    const holdings = own.map(({ holding }) => holding);
    const counted = holdings.filter((holding) => speakers.has(holding.fundCode));
    // Companies rename themselves, and the latest report has the name in use.
    const [{ stockName: name, reportDate }] = latestReports(holdings, 1);
    const totalWeightPct =
      roundScaled(
        sum(counted, (holding) => holding.weightPct),
        E2,
      ) / E2;
    const holders = own.map(({ fund, holding }) => ({
      code: fund.code,
      name: fund.name,
      type: fund.type,
      weightPct: holding.weightPct,
      reportDate: holding.reportDate,
    }));
    return {
      stock: { code, name, holderCount: own.length, fundCount: counted.length, totalWeightPct, reportDate },
      holders: holders.sort(byWeight),
    };
  });
}

/** The stocks that two or more of the lists hold, most widely held first, with each list's weight or null. */
export function sharedHoldings(
  lists: readonly (readonly StockHolding[])[],
): { stockCode: string; stockName: string; weightsPct: (number | null)[] }[] {
  return [...groupBy(lists.flat(), (holding) => holding.stockCode).values()]
    .filter((held) => held.length > 1)
    .sort((a, b) => b.length - a.length || sum(b, (each) => each.weightPct) - sum(a, (each) => each.weightPct))
    .map(([{ stockCode, stockName }]) => ({
      stockCode,
      stockName,
      weightsPct: lists.map((list) => list.find((holding) => holding.stockCode === stockCode)?.weightPct ?? null),
    }));
}
