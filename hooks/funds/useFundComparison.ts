import { useMemo } from 'react';
import type { Calendar } from '@/core/market/calendar';
import type { Fund } from '@/core/funds/fund';
import { growthCurve, type Curve } from '@/core/market/growth';
import { fundResource } from '@/lib/market/resources';
import { useFundMarkets } from '../market/useFundMarkets';
import { allOf, useResources } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

export interface FundComparison {
  funds: (Fund & { growth: Curve })[];
  calendar: Calendar;
}

export function useFundComparison(codes: readonly string[]): ScreenData<FundComparison> {
  const markets = useFundMarkets(codes);
  const docs = useResources(codes.map(fundResource));
  const data = useMemo(() => {
    const loaded = docs.data.flatMap((doc) => {
      const market = doc && markets.data.get(doc.code);
      return market
        ? [{ fund: { ...doc, growth: growthCurve(doc.type, market.fund.series) }, calendar: market.calendar }]
        : [];
    });
    return loaded.length < docs.data.length
      ? undefined
      : { funds: loaded.map(({ fund }) => fund), calendar: loaded.at(0)?.calendar ?? [] };
  }, [docs.data, markets.data]);
  return useScreenData(
    { ...allOf(markets, docs), data },
    { sets: ['nav', 'research'], funds: [...markets.data.values()].map(({ fund }) => fund) },
  );
}
