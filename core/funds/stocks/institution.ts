import type { IsoDate } from '../../common/dates';

export interface ReportedShares {
  institutionId: string;
  reportDate: IsoDate;
  stockCode: string;
  stockName: string;
  shares: number;
}

export interface InstitutionHolding extends Pick<ReportedShares, 'stockCode' | 'stockName' | 'shares'> {
  /** Since the prior report. Null when there is none. */
  changeShares: number | null;
}

/** A row of `market/institutions`. */
export interface InstitutionSummary {
  id: string;
  name: string;
  reportDate: IsoDate | null;
  priorDate: IsoDate | null;
  stockCount: number;
}

/** `institutions/{id}` holds it with its holdings packed. */
export interface Institution<Holdings = InstitutionHolding[]> extends InstitutionSummary {
  holdings: Holdings;
}

export const SHARE_CHANGES = ['new', 'raised', 'cut', 'soldOut'] as const;

export type ShareChange = (typeof SHARE_CHANGES)[number];

export function shareChangeOf({ shares, changeShares }: InstitutionHolding): ShareChange | null {
  if (!changeShares) return null;
  if (changeShares > 0) return changeShares === shares ? 'new' : 'raised';
  return shares === 0 ? 'soldOut' : 'cut';
}

/** The latest report against the one before. A stock that was sold out stays, with no shares. */
export function institutionOf(naming: Pick<Institution, 'id' | 'name'>, rows: readonly ReportedShares[]): Institution {
  const [reportDate = null, priorDate = null] = [...new Set(rows.map((row) => row.reportDate))].sort().reverse();
  const [latest, prior] = [reportDate, priorDate].map(
    (date) =>
      new Map(rows.filter((row) => row.reportDate === date && row.shares > 0).map((row) => [row.stockCode, row])),
  );
  const holdings = [...new Map([...prior, ...latest]).values()].map(({ stockCode, stockName }) => {
    const shares = latest.get(stockCode)?.shares ?? 0;
    return {
      stockCode,
      stockName,
      shares,
      changeShares: priorDate === null ? null : shares - (prior.get(stockCode)?.shares ?? 0),
    };
  });
  return {
    ...naming,
    reportDate,
    priorDate,
    stockCount: latest.size,
    holdings: holdings.sort((a, b) => b.shares - a.shares),
  };
}
