import { useMemo } from 'react';
import type { Benchmark } from '@/core/market/benchmark';
import type { FundMarket } from '@/core/market/dealing';
import type { Estimate } from '@/core/market/estimate';
import { fundFigures, yearlyReturns, type YearReturn } from '@/core/funds/figures';
import { isFundCode, type Fund, type FundFigures } from '@/core/funds/fund';
import { growthCurve, type Curve } from '@/core/market/growth';
import { estimateShardOf } from '@/core/common/documents/paths';
import { benchmarkResource, estimatesResource, fundResource } from '@/lib/market/resources';
import { useFundMarkets } from '../market/useFundMarkets';
import { allOf, useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

export interface FundDetail extends FundMarket {
  growth: Curve;
  /** From the series on screen, so that figures and chart never stand at different dates. */
  figures: FundFigures;
  years: YearReturn[];
  profile: Fund | null;
  benchmark: Benchmark | null;
  /** Only while its date's official NAV is still to come. */
  estimate: Estimate | null;
}

/** Its data is null when there is no such fund. */
export function useFundDetail(code: string): ScreenData<FundDetail | null> {
  const isCode = isFundCode(code);
  const markets = useFundMarkets([code]);
  const profile = useResource(isCode ? fundResource(code) : null);
  const estimates = useResource(isCode ? estimatesResource(estimateShardOf(code)) : null);
  const benchmark = useResource(benchmarkResource);

  const market = markets.data.get(code);
  const derived = useMemo(() => {
    if (!market) return undefined;
    const { type, series } = market.fund;
    const growth = growthCurve(type, series);
    return { ...market, growth, figures: fundFigures(growth, series, market.calendar), years: yearlyReturns(growth) };
  }, [market]);

  const estimate = estimates.data?.[code];
  const detail = derived && {
    ...derived,
    profile: profile.data ?? null,
    benchmark: benchmark.data ?? null,
    estimate: estimate && estimate.date > (derived.figures.navDate ?? '') ? estimate : null,
  };
  const data = detail ?? (markets.isLoading || markets.hasFailed ? undefined : null);
  return useScreenData(
    { ...allOf(markets, profile), data },
    { sets: ['nav', 'research'], funds: market && [market.fund] },
  );
}
