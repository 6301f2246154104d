import type { IsoDate } from '../../common/dates';
import { groupBy } from '../../common/collections/groupBy';
import type { FundProfile } from '../fund';
import type { NamedFund } from '../names';
import { E2, roundScaled } from '../../common/money';
import { sum } from '../../common/math/sum';

/** A stock in a fund's report. */
export interface StockHolding {
  fundCode: string;
  reportDate: IsoDate;
  stockCode: string;
  stockName: string;
  weightPct: number;
  industry?: string | null;
}

/** A row of `market/stocks`. A fund counts once, however many share classes it has. */
export interface StockSummary {
  code: string;
  name: string;
  /** With the silent funds, which the next two figures leave out. */
  holderCount: number;
  fundCount: number;
  totalWeightPct: number;
  /** The latest report that lists it. */
  reportDate: IsoDate;
}

/** A row of `stockHolders/{code}~{page}`, which also has the stock's summary. Releases up to 0.2.1 listed every class. */
export interface Holder extends NamedFund, Pick<StockHolding, 'weightPct' | 'reportDate'> {
  isSilent?: boolean;
  otherClasses?: NamedFund[];
}

export const HOLDERS_PER_PAGE = 500;

/** A fund with the stocks of its latest report. */
export interface FundReport {
  fund: FundProfile & { isSilent: boolean };
  holdings: readonly StockHolding[];
}

type ClassHolding = StockHolding & Pick<FundReport, 'fund'>;

export function byWeight(a: { weightPct: number }, b: { weightPct: number }): number {
  return b.weightPct - a.weightPct;
}

export function totalWeightPctOf(holdings: readonly { weightPct: number }[]): number {
  const totalPct = sum(holdings, (holding) => holding.weightPct);
  return roundScaled(totalPct, E2) / E2;
}

/** Rows of the latest so many report dates among them. */
export function latestReports<Row extends { reportDate: IsoDate }>(rows: readonly Row[], count: number): Row[] {
  const dates = [...new Set(rows.map((row) => row.reportDate))].sort().slice(-count);
  return rows.filter((row) => dates.includes(row.reportDate));
}

/** A family is shown by its active class with the latest report, and then by its largest. */
function holderOf(classes: readonly ClassHolding[]): Holder {
  const active = classes.filter(({ fund }) => !fund.isSilent);
  const listed = active.length > 0 ? active : classes;
  const [shown] = latestReports(listed, 1).sort((a, b) => (b.fund.sizeBn ?? 0) - (a.fund.sizeBn ?? 0));
  const named = ({ fund: { code, name, type } }: ClassHolding): NamedFund => ({ code, name, type });
  return {
    ...named(shown),
    weightPct: shown.weightPct,
    reportDate: shown.reportDate,
    isSilent: active.length === 0,
    otherClasses: listed.filter((other) => other !== shown).map(named),
  };
}

export function stocksOf(reports: readonly FundReport[]): { stock: StockSummary; holders: Holder[] }[] {
  const positions = reports.flatMap(({ fund, holdings }) => holdings.map((holding) => ({ fund, holding })));
  return [...groupBy(positions, ({ holding }) => holding.stockCode)].map(([code, own]) => {
    const classes = own.map(({ fund, holding }) => ({ fund, ...holding }));
    const holders = [...groupBy(classes, ({ fund }) => fund.family ?? fund.code).values()].map(holderOf).sort(byWeight);
    const active = holders.filter(({ isSilent }) => !isSilent);
    // Companies rename themselves, and the latest report has the name in use.
    const [{ stockName: name, reportDate }] = latestReports(classes, 1);
    const totals = { holderCount: holders.length, fundCount: active.length, totalWeightPct: totalWeightPctOf(active) };
    return { stock: { code, name, ...totals, reportDate }, holders };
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
