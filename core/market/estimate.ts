import type { IsoDate } from '../common/dates';
import type { NavE4 } from '../common/money';

/** The operator's latest guess at a fund's NAV for a date. */
export interface Estimate {
  date: IsoDate;
  navE4: NavE4;
  atMs: number;
  /** The day's return in percent. It wins over the NAV, which falls on an ex-date without any loss. */
  changePct: number | null;
}

export type EstimatesByCode = Partial<Record<string, Estimate>>;

/** `estimates/{shard}`. A shard with no estimates has no document. */
export interface EstimateShardDoc {
  packed: string;
}

type PackedEstimate = [code: string, date: IsoDate, navE4: NavE4, atMs: number, changePct?: number | null];

export function packEstimates(estimates: EstimatesByCode): EstimateShardDoc {
  const rows = Object.entries(estimates).flatMap(([code, estimate]): PackedEstimate[] =>
    estimate ? [[code, estimate.date, estimate.navE4, estimate.atMs, estimate.changePct]] : [],
  );
  return { packed: JSON.stringify(rows.sort()) };
}

export function unpackEstimates(doc: EstimateShardDoc): EstimatesByCode {
  const rows = JSON.parse(doc.packed) as PackedEstimate[];
  return Object.fromEntries(
    rows.map(([code, date, navE4, atMs, changePct = null]) => [code, { date, navE4, atMs, changePct }]),
  );
}
