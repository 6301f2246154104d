import { groupBy } from '../common/collections/groupBy';
import { sortedBy } from '../common/collections/sortRows';
import type { Tracking } from './analysis/excess';
import type { FundProfile } from './fund';
import type { FundMetrics } from './scores/fundMetrics';

/** A row of `indexFunds/{code}`: an active share class that tracks that index. */
export type IndexFund = Pick<FundProfile, 'code' | 'name' | 'type' | 'family' | 'yearlyFeePct' | 'sizeBn'> &
  Tracking & { indexCode: string };

export const INDEX_FUND_FIGURES = ['yearlyFeePct', 'sizeBn', 'trackingError1y', 'excessReturn1y'] as const;

export type IndexFundFigure = (typeof INDEX_FUND_FIGURES)[number];

export type IndexFamily = IndexFund & { otherClasses: IndexFund[] };

export function indexFundsOf(funds: readonly FundMetrics[]): IndexFund[] {
  return funds.flatMap(
    ({ facts: { code, name, type, family, yearlyFeePct, sizeBn, indexCode }, tracking, isSilent }) =>
      tracking && indexCode && !isSilent
        ? { code, name, type, family, yearlyFeePct, sizeBn, indexCode, ...tracking }
        : [],
  );
}

/** Each family by its best class: the cheapest, the largest, the closest to the index, or the furthest ahead of it. */
export function indexFamiliesBy(figure: IndexFundFigure, funds: readonly IndexFund[]): IndexFamily[] {
  const bySize = sortedBy(funds, (fund) => fund.sizeBn, true);
  const sorted = sortedBy(bySize, (fund) => fund[figure], figure === 'sizeBn' || figure === 'excessReturn1y');
  return [...groupBy(sorted, (fund) => fund.family ?? fund.code).values()].map(([best, ...otherClasses]) => ({
    ...best,
    otherClasses,
  }));
}
