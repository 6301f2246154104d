import { useMemo } from 'react';
import { replay } from '@/core/ledger/accounting/replay';
import type { LedgerAccount } from '@/core/ledger/model/account';
import { fundCodesOf } from '@/core/ledger/model/trade';
import { dailyResultsOf } from '@/core/ledger/reports/dailyResults';
import { dealingDayAt } from '@/core/ledger/reports/saleQuote';
import { againstRecord, type AgainstRecord } from '@/core/ledger/target/againstRecord';
import { projectAccount, type Projection } from '@/core/ledger/target/projection';
import { accountTargetOf } from '@/core/ledger/target/target';
import { mixOf } from '@/core/portfolios/portfolio';
import type { PortfolioRecord } from '@/core/portfolios/record/record';
import { recordCurvesOf } from '@/core/portfolios/record/results';
import { sum } from '@/core/common/math/sum';
import { statusResource } from '@/lib/market/resources';
import { useNow } from '../common/useNow';
import { allOf, useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { useFundMarkets } from '../market/useFundMarkets';
import { useRecord } from '../portfolios/usePortfolio';
import { useAccountScope } from './useAccountScope';
import { useTrades } from './useTrades';

export interface TargetView {
  account: LedgerAccount;
  /** Null for a mix of the user's own. */
  record: PortfolioRecord | null;
  projection: Projection;
  pendingCount: number;
  comparison: AgainstRecord | null;
  nameOf: (fundCode: string) => string;
}

/** The account that the route names. Failing that, one that follows this portfolio or has any target, or else the default. */
export function useTargetAccount(portfolioKey?: string): LedgerAccount | undefined {
  const { accounts, accountId } = useAccountScope();
  const fits = (account: LedgerAccount): boolean =>
    portfolioKey === undefined ? accountTargetOf(account) !== null : account.targetPortfolio === portfolioKey;
  return accounts.find(({ id }) => id === accountId) ?? accounts.find(fits) ?? accounts.at(0);
}

/** Null when the account has no target, or its portfolio has gone. */
export function useAccountTarget(account: LedgerAccount | undefined): ScreenData<TargetView | null> {
  const ledger = useTrades();
  const allTrades = ledger.data?.trades;
  const trades = useMemo(
    () => allTrades?.filter((trade) => trade.accountId === account?.id) ?? [],
    [allTrades, account],
  );
  const target = useMemo(() => account && accountTargetOf(account), [account]);
  const followed = useRecord(target?.portfolioKey);
  const record = followed.data?.record ?? null;
  const mix = useMemo(() => (record ? mixOf(record.target) : target?.mix), [record, target]);
  const { data: markets, ...prices } = useFundMarkets(mix ? fundCodesOf([...trades, ...mix]) : []);
  const dealingDay = dealingDayAt([...markets.values()].at(0)?.calendar ?? [], useNow());
  const marketDate = useResource(statusResource).data?.sets.nav?.latestDate;
  const { isLoading, hasFailed } = allOf(followed, prices);
  // Without one fund's prices every other weight would be wrong.
  const lacksPrices = hasFailed && fundCodesOf([...trades, ...(mix ?? [])]).some((code) => !markets.has(code));

  const view = useMemo((): TargetView | undefined => {
    if (!account || !mix || isLoading || lacksPrices) return undefined;
    const inputs = { trades, accounts: [account], markets };
    const projection = projectAccount(inputs, mix, dealingDay, marketDate);
    const positions = replay(inputs).filter(({ market }) => market.fund.terms.currency === projection.currency);
    return {
      ...{ account, record, projection },
      pendingCount: sum(positions, ({ counts }) => counts.pending),
      comparison:
        record && againstRecord(dailyResultsOf(positions), recordCurvesOf(record), account.targetSinceMs ?? 0),
      nameOf: (code) => markets.get(code)?.fund.name ?? code,
    };
  }, [account, mix, isLoading, lacksPrices, trades, markets, dealingDay, marketDate, record]);

  const funds = view?.projection.holdings.flatMap(({ fundCode }) => markets.get(fundCode)?.fund ?? []);
  const data = target === null || followed.data === null ? null : view;
  return useScreenData({ isLoading: isLoading || ledger.isLoading, hasFailed, data }, { funds });
}
