import { weightedMean } from '../../common/math/sum';
import type { PortfolioRecord } from './record';

/** All of one owner's public records, closed and hidden ones included. Returns are after fees, and null with none. */
export interface RecordSummary {
  liveCount: number;
  closedCount: number;
  /** How many have made money. */
  gainCount: number;
  meanReturn: number | null;
  bestReturn: number | null;
  worstReturn: number | null;
  longestAgeDays: number;
}

export const SUMMARISED_FIELDS = ['status', 'returnAfterFees', 'ageDays'] as const;

export type SummarisedRecord = Partial<Pick<PortfolioRecord, (typeof SUMMARISED_FIELDS)[number]>>;

export function recordSummaryOf(records: readonly SummarisedRecord[]): RecordSummary {
  const returns = records.flatMap(({ returnAfterFees }) => returnAfterFees ?? []).sort((a, b) => a - b);
  const closedCount = records.filter(({ status }) => status === 'closed').length;
  return {
    liveCount: records.length - closedCount,
    closedCount,
    gainCount: returns.filter((each) => each > 0).length,
    meanReturn: weightedMean(returns, Number),
    bestReturn: returns.at(-1) ?? null,
    worstReturn: returns.at(0) ?? null,
    longestAgeDays: Math.max(0, ...records.map(({ ageDays = 0 }) => ageDays)),
  };
}
