import { useMemo } from 'react';
import { shanghaiDate, type IsoDate } from '@/core/common/dates';
import { runDcaEntry, type DcaEntry, type DcaRun } from '@/core/portfolios/dca/dcaEntry';
import type { FundSeries } from '@/core/market/navSeries';
import { useFundMarkets } from '../market/useFundMarkets';
import { useNow } from '../common/useNow';
import { useScreenData, type ScreenData } from '../common/useScreenData';

export interface DcaView extends DcaRun {
  fund: FundSeries | undefined;
  today: IsoDate;
}

export function useDca({ fund, amount, every, from, to }: DcaEntry): ScreenData<DcaView> & { data: DcaView } {
  const today = shanghaiDate(useNow());
  const { data: markets, ...state } = useFundMarkets([fund]);
  const market = markets.get(fund);
  const data = useMemo(
    () => ({ ...runDcaEntry({ fund, amount, every, from, to }, market, today), fund: market?.fund, today }),
    [fund, amount, every, from, to, market, today],
  );
  return { ...useScreenData({ ...state, data }, { funds: market && [market.fund] }), data };
}
