import { useMemo } from 'react';
import { shanghaiDate, type IsoDate } from '@/core/common/dates';
import { fundCodesOf } from '@/core/ledger/model/trade';
import { draftsOf } from '@/core/ledger/plans/drafts';
import { nextInstalmentDate, type Instalment, type RegularPlan } from '@/core/ledger/plans/plan';
import type { FundSeries } from '@/core/market/navSeries';
import { calendarResource } from '@/lib/market/resources';
import { useNow } from '../common/useNow';
import { useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { useFundMarkets } from '../market/useFundMarkets';
import { isInScope, overwritesInScope, useTrades, type Trades } from './useTrades';

export interface PlansView extends Trades {
  drafts: Instalment[];
  syncHasFailed: boolean;
  fundOf: (code: string) => FundSeries | undefined;
  nextDateOf: (plan: RegularPlan) => IsoDate | null;
}

/** The plans and their due instalments, in all accounts or in one. */
export function usePlans(accountId?: string): ScreenData<PlansView> {
  const { data: ledger, isLoading, hasFailed } = useTrades();
  const calendar = useResource(calendarResource).data;
  const markets = useFundMarkets(fundCodesOf(ledger?.plans ?? []));
  const today = shanghaiDate(useNow());

  const drafts = useMemo(() => {
    // Before its first pull, a device cannot know which instalments were confirmed elsewhere.
    const due = ledger?.hasPulled && calendar ? draftsOf(ledger.plans, ledger.tradeVersions, calendar, today) : [];
    return due.filter(({ trade }) => isInScope(trade, { accountId }));
  }, [ledger, calendar, today, accountId]);

  const data: PlansView | undefined = ledger && {
    ...ledger,
    plans: ledger.plans.filter((plan) => isInScope(plan, { accountId })),
    overwrites: overwritesInScope(ledger.overwrites, { accountId }),
    drafts,
    syncHasFailed: hasFailed,
    fundOf: (code) => markets.data.get(code)?.fund,
    nextDateOf: (plan) => nextInstalmentDate(plan, calendar ?? [], today),
  };
  return useScreenData({ data, isLoading, hasFailed: markets.hasFailed || (hasFailed && !data) });
}
