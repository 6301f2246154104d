import { useMemo } from 'react';
import type { FundMarket } from '@/core/market/dealing';
import { isFundCode } from '@/core/funds/fund';
import type { Calendar } from '@/core/market/calendar';
import { memoize } from '@/lib/common/memoize';
import { calendarResource, seriesResource } from '@/lib/market/resources';
import { allOf, useResource, useResources, type Loaded } from '../common/useResources';

/** Every screen gets the same object for a fund, so that they can share what is worked out from it. */
const marketOf = memoize((fund: FundMarket['fund'], calendar: Calendar): FundMarket => ({ fund, calendar }));

/** Each fund's series with the calendar, by code. A fund that is unknown, or not at hand yet, is absent. */
export function useFundMarkets(codes: readonly string[]): Loaded<ReadonlyMap<string, FundMarket>> {
  const calendar = useResource(calendarResource);
  const series = useResources([...new Set(codes)].filter(isFundCode).map(seriesResource));
  const data = useMemo(() => {
    const markets = new Map<string, FundMarket>();
    for (const fund of series.data) if (fund && calendar.data) markets.set(fund.code, marketOf(fund, calendar.data));
    return markets;
  }, [series.data, calendar.data]);
  return { ...allOf(calendar, series), data };
}
