import { useMemo } from 'react';
import type { FundMarket } from '@/core/market/dealing';
import type { Estimate } from '@/core/market/estimate';
import { fundFigures, hasNavThisYear } from '@/core/funds/figures';
import { isFundCode, type Fund, type FundFigures } from '@/core/funds/fund';
import { growthCurve, type Curve } from '@/core/market/growth';
import { estimateShardOf } from '@/core/common/documents/paths';
import { estimatesResource, fundResource, statusResource } from '@/lib/market/resources';
import { useFundMarkets } from '../market/useFundMarkets';
import { allOf, useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

export interface FundDetail extends FundMarket {
  growth: Curve;
  /** From the series on screen, so that figures and chart never stand at different dates. */
  figures: FundFigures;
  hasNavThisYear: boolean;
  /** Null while it loads, and if it could not be loaded. */
  profile: Fund | null;
  isProfileLoading: boolean;
  /** Empty while the server's ranks are of another date than these figures. */
  ranks: Fund['ranks'];
  /** Only while its date's official NAV is still to come. */
  estimate: Estimate | null;
}

/** Its data is null when there is no such fund. */
export function useFundDetail(code: string): ScreenData<FundDetail | null> {
  const isCode = isFundCode(code);
  const markets = useFundMarkets([code]);
  const profile = useResource(isCode ? fundResource(code) : null);
  const estimates = useResource(isCode ? estimatesResource(estimateShardOf(code)) : null);
  const marketDate = useResource(statusResource).data?.sets.nav?.latestDate;

  const market = markets.data.get(code);
  const derived = useMemo(() => {
    if (!market) return undefined;
    const growth = growthCurve(market.fund.type, market.fund.series);
    return { ...market, growth, figures: fundFigures(market.fund, growth, market.calendar) };
  }, [market]);

  const estimate = estimates.data?.[code];
  const navDate = derived?.figures.navDate ?? null;
  const detail = derived && {
    ...derived,
    hasNavThisYear: hasNavThisYear(navDate, marketDate ?? ''),
    profile: profile.data ?? null,
    isProfileLoading: profile.isLoading,
    ranks: profile.data?.navDate === navDate ? profile.data.ranks : {},
    estimate: estimate && estimate.date > (navDate ?? '') ? estimate : null,
  };
  const data = detail ?? (markets.isLoading || markets.hasFailed ? undefined : null);
  return useScreenData(
    { ...allOf(markets, profile), data },
    { sets: ['nav', 'research'], funds: market && [market.fund] },
  );
}
