import { useEffect, useMemo } from 'react';
import { shanghaiDateTime } from '@/core/common/dates';
import type { LiveFundMarket } from '@/core/ledger/accounting/dayMove';
import { ledgerOf, type Ledger } from '@/core/ledger/accounting/holdings';
import { fundCodesOf } from '@/core/ledger/model/trade';
import type { EstimatesByCode } from '@/core/market/estimate';
import { estimateShardOf } from '@/core/common/documents/paths';
import { keepLongest } from '@/lib/market/resource';
import { estimatesResource, ledgerResources } from '@/lib/market/resources';
import { useFundMarkets } from '../market/useFundMarkets';
import { allOf, useResources, type Loaded } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { useTrades, type Trades } from './useTrades';

export interface LedgerView extends Ledger, Trades {
  markets: ReadonlyMap<string, LiveFundMarket>;
  syncHasFailed: boolean;
}

/** The prices that a ledger needs, which the device keeps longest of all market data. */
function useLedgerMarkets(codes: readonly string[]): Loaded<ReadonlyMap<string, LiveFundMarket>> {
  const markets = useFundMarkets(codes);
  const estimates = useResources([...new Set(codes.map(estimateShardOf))].map(estimatesResource));
  useEffect(() => keepLongest(ledgerResources(codes)), [codes]);

  const data = useMemo(() => {
    const byCode = Object.assign({}, ...estimates.data) as EstimatesByCode;
    return new Map([...markets.data].map(([code, market]) => [code, { ...market, estimate: byCode[code] }]));
  }, [markets.data, estimates.data]);
  return { ...allOf(markets, estimates), data };
}

export interface LedgerScope {
  fundCode?: string;
  accountId?: string;
}

/** The whole ledger, or its part in one fund or one account. */
export function useLedger({ fundCode, accountId }: LedgerScope = {}): ScreenData<LedgerView> {
  const stored = useTrades();
  const trades = useMemo(
    () =>
      stored.data?.trades.filter(
        (trade) => (!fundCode || trade.fundCode === fundCode) && (!accountId || trade.accountId === accountId),
      ),
    [stored.data, fundCode, accountId],
  );
  const codes = useMemo(() => fundCodesOf(trades ?? []), [trades]);
  const markets = useLedgerMarkets(codes);

  // A total over only the funds that have arrived so far would be a wrong figure.
  const isLoading = stored.isLoading || (codes.length > 0 && markets.isLoading);
  const ledger = useMemo(
    () => (trades && !isLoading ? ledgerOf(trades, markets.data) : undefined),
    [trades, isLoading, markets.data],
  );
  const data = useMemo(
    () =>
      ledger &&
      trades &&
      stored.data && { ...ledger, ...stored.data, trades, markets: markets.data, syncHasFailed: stored.hasFailed },
    [ledger, trades, markets.data, stored.data, stored.hasFailed],
  );

  const current = ledger?.holdings.filter((holding) => holding.unitsE2 > 0) ?? [];
  const estimatedAt = current.flatMap(
    ({ move, fund }) => (move?.estimated && markets.data.get(fund.code)?.estimate?.atMs) || [],
  );
  return useScreenData(
    { data, isLoading, hasFailed: markets.hasFailed || (!data && stored.hasFailed) },
    {
      funds: current.map((holding) => holding.fund),
      ...(estimatedAt.length > 0 && { sets: ['nav', 'estimates'], asOf: shanghaiDateTime(Math.max(...estimatedAt)) }),
    },
  );
}
