import { useMemo } from 'react';
import type { IsoDate } from '@/core/common/dates';
import type { Calendar } from '@/core/market/calendar';
import type { FundMarket } from '@/core/market/dealing';
import { fundFigures, withoutOutdatedYtd } from '@/core/funds/figures';
import type { Fund } from '@/core/funds/fund';
import { growthCurve, type Curve } from '@/core/market/growth';
import { fundResource, statusResource } from '@/lib/market/resources';
import { useFundMarkets } from '../market/useFundMarkets';
import { allOf, useResource, useResources } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

type ComparedFund = Fund & { growth: Curve };

export interface FundComparison {
  funds: ComparedFund[];
  calendar: Calendar;
}

/** The figures come from the series that is charted, so that the table and the chart never stand at different dates. */
function comparedFundOf(profile: Fund, { fund, calendar }: FundMarket, marketDate: IsoDate): ComparedFund {
  const growth = growthCurve(fund.type, fund.series);
  return { ...profile, ...withoutOutdatedYtd(fundFigures(fund, growth, calendar), marketDate), growth };
}

/** Its data is null when the server does not know one of them. */
export function useFundComparison(codes: readonly string[]): ScreenData<FundComparison | null> {
  const markets = useFundMarkets(codes);
  const docs = useResources(codes.map(fundResource));
  const marketDate = useResource(statusResource).data?.sets.nav?.latestDate ?? '';
  const data = useMemo(() => {
    if (docs.data.includes(null)) return null;
    const loaded = docs.data.flatMap((doc) => {
      const market = doc && markets.data.get(doc.code);
      return market ? [{ fund: comparedFundOf(doc, market, marketDate), calendar: market.calendar }] : [];
    });
    return loaded.length < docs.data.length
      ? undefined
      : { funds: loaded.map(({ fund }) => fund), calendar: loaded.at(0)?.calendar ?? [] };
  }, [docs.data, markets.data, marketDate]);
  return useScreenData(
    { ...allOf(markets, docs), data },
    { sets: ['nav', 'research'], funds: [...markets.data.values()].map(({ fund }) => fund) },
  );
}
