import { useMemo } from 'react';
import { shanghaiDate, type IsoDate } from '@/core/common/dates';
import { draftsOf, nextInstalmentDate, type Instalment, type RegularPlan } from '@/core/ledger/plans/plan';
import { fundCodesOf, orderDay, pricedAt } from '@/core/ledger/model/trade';
import { dealingFor } from '@/core/market/dealing';
import { calendarResource } from '@/lib/market/resources';
import { useFundMarkets } from '../market/useFundMarkets';
import { useNow } from '../common/useNow';
import { useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { useTrades, type Trades } from './useTrades';

export interface PlansView extends Trades {
  /** Priced, where their NAVs are out. */
  drafts: Instalment[];
  syncHasFailed: boolean;
  fundName: (code: string) => string;
  nextDateOf: (plan: RegularPlan) => IsoDate | null;
}

export function usePlans(): ScreenData<PlansView> {
  const { data: ledger, isLoading, hasFailed } = useTrades();
  const calendar = useResource(calendarResource).data;
  const markets = useFundMarkets(fundCodesOf(ledger?.plans ?? []));
  const today = shanghaiDate(useNow());

  const drafts = useMemo(() => {
    // Before its first pull, a device cannot know which instalments were confirmed elsewhere.
    const due = ledger?.hasPulled && calendar ? draftsOf(ledger.plans, ledger.tradeVersions, calendar, today) : [];
    return due.map(({ trade, ...draft }) => {
      const market = markets.data.get(trade.fundCode);
      const priced = pricedAt(trade, (market && dealingFor(market, orderDay(trade))?.navE4) ?? null);
      return { ...draft, trade: priced.units === 0 ? trade : priced };
    });
  }, [ledger, calendar, markets.data, today]);

  const data: PlansView | undefined = ledger && {
    ...ledger,
    drafts,
    syncHasFailed: hasFailed,
    fundName: (code) => markets.data.get(code)?.fund.name ?? code,
    nextDateOf: (plan) => nextInstalmentDate(plan, calendar ?? [], today),
  };
  return useScreenData({ data, isLoading, hasFailed: markets.hasFailed || (hasFailed && !data) });
}
