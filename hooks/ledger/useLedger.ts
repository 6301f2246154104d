import { useEffect, useMemo } from 'react';
import { shanghaiDateTime } from '@/core/common/dates';
import { estimateShardOf } from '@/core/common/documents/paths';
import { fundCodesOf, type LedgerTrade } from '@/core/ledger/model/trade';
import { ledgerOf, type Ledger } from '@/core/ledger/reports/holdings';
import type { EstimatesByCode } from '@/core/market/estimate';
import type { Quote } from '@/core/market/quote';
import { memoize } from '@/lib/common/memoize';
import { quotesResource } from '@/lib/market/gauges';
import { markEssential } from '@/lib/market/resource';
import { estimatesResource, ledgerResources } from '@/lib/market/resources';
import { allOf, useResource, useResources, type Loaded } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { usePositions, type Positions } from './usePositions';
import { overwritesInScope, useTrades, type LedgerScope, type Trades } from './useTrades';

export interface LedgerView extends Ledger, Trades {
  scope: LedgerScope;
  syncHasFailed: boolean;
}

const NONE: never[] = [];

function useEstimates(codes: readonly string[]): Loaded<EstimatesByCode> {
  const { data: shards, ...state } = useResources([...new Set(codes.map(estimateShardOf))].map(estimatesResource));
  return { ...state, data: useMemo(() => Object.assign({}, ...shards) as EstimatesByCode, [shards]) };
}

const tradesInScope = memoize((all: LedgerTrade[], scope: LedgerScope) => {
  const inAccount = scope.accountId ? all.filter((trade) => trade.accountId === scope.accountId) : all;
  const trades = scope.fundCode ? inAccount.filter((trade) => trade.fundCode === scope.fundCode) : inAccount;
  return { inAccount, trades, codes: fundCodesOf(trades) };
});

const sharedLedger = memoize(({ positions, markets }: Positions, trades: LedgerTrade[], estimates: EstimatesByCode) => {
  const live = [...markets].map(([code, market]) => [code, { ...market, estimate: estimates[code] }] as const);
  return ledgerOf(trades, positions, new Map(live));
});

/** The indices' quotes, which are read only if some holding tracks an index. */
export function useIndexQuotes(ledger: Ledger | undefined): Quote[] {
  const isNeeded = ledger?.holdings.some(({ fund }) => fund.indexCode !== undefined);
  return useResource(isNeeded ? quotesResource : null).data ?? NONE;
}

/** The whole ledger, or its part in one fund or one account. */
export function useLedger({ fundCode, accountId }: LedgerScope = {}): ScreenData<LedgerView> {
  const stored = useTrades();
  const scope = useMemo(() => ({ fundCode, accountId }), [fundCode, accountId]);
  const { inAccount, trades, codes } = tradesInScope(stored.data?.trades ?? NONE, scope);
  const replayed = usePositions(stored.data && inAccount, codes);
  const estimates = useEstimates(codes);
  useEffect(() => markEssential(ledgerResources(codes)), [codes]);

  const { isLoading } = allOf(stored, replayed, estimates);
  const ledger = replayed.data && !isLoading ? sharedLedger(replayed.data, trades, estimates.data) : undefined;
  const data = useMemo(() => {
    if (!ledger || !stored.data) return undefined;
    const overwrites = overwritesInScope(stored.data.overwrites, scope);
    return { ...ledger, ...stored.data, trades, overwrites, scope, syncHasFailed: stored.hasFailed };
  }, [ledger, trades, scope, stored.data, stored.hasFailed]);

  const current = ledger?.holdings.filter((holding) => holding.unitsE2 > 0) ?? [];
  const estimatedAt = current.flatMap(({ move, fund }) => (move?.estimated && estimates.data[fund.code]?.atMs) || []);
  return useScreenData(
    { data, isLoading, hasFailed: allOf(replayed, estimates).hasFailed || (!data && stored.hasFailed) },
    {
      funds: current.map((holding) => holding.fund),
      ...(estimatedAt.length > 0 && { sets: ['nav', 'estimates'], asOf: shanghaiDateTime(Math.max(...estimatedAt)) }),
    },
  );
}
