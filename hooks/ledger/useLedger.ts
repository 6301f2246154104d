import { useEffect, useMemo } from 'react';
import { shanghaiDateTime } from '@/core/common/dates';
import { estimateShardOf } from '@/core/common/documents/paths';
import { fundCodesOf } from '@/core/ledger/model/trade';
import { ledgerOf, type Ledger } from '@/core/ledger/reports/holdings';
import type { EstimatesByCode } from '@/core/market/estimate';
import { keepLongest } from '@/lib/market/resource';
import { estimatesResource, ledgerResources } from '@/lib/market/resources';
import { allOf, useResources, type Loaded } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { usePositions } from './usePositions';
import { isInScope, overwritesInScope, useTrades, type LedgerScope, type Trades } from './useTrades';

export interface LedgerView extends Ledger, Trades {
  scope: LedgerScope;
  syncHasFailed: boolean;
}

function useEstimates(codes: readonly string[]): Loaded<EstimatesByCode> {
  const { data: shards, ...state } = useResources([...new Set(codes.map(estimateShardOf))].map(estimatesResource));
  return { ...state, data: useMemo(() => Object.assign({}, ...shards) as EstimatesByCode, [shards]) };
}

/** The whole ledger, or its part in one fund or one account. */
export function useLedger({ fundCode, accountId }: LedgerScope = {}): ScreenData<LedgerView> {
  const stored = useTrades();
  const scope = useMemo(() => ({ fundCode, accountId }), [fundCode, accountId]);
  const all = stored.data?.trades;
  const inAccount = useMemo(() => all?.filter((trade) => isInScope(trade, { accountId })), [all, accountId]);
  const trades = useMemo(() => inAccount?.filter((trade) => isInScope(trade, scope)) ?? [], [inAccount, scope]);
  const codes = useMemo(() => fundCodesOf(trades), [trades]);
  const replayed = usePositions(inAccount, codes);
  const estimates = useEstimates(codes);
  useEffect(() => keepLongest(ledgerResources(codes)), [codes]);

  const { isLoading } = allOf(stored, replayed, estimates);
  const ledger = useMemo(() => {
    if (!replayed.data || isLoading) return undefined;
    const live = [...replayed.data.markets].map(
      ([code, market]) => [code, { ...market, estimate: estimates.data[code] }] as const,
    );
    return ledgerOf(trades, replayed.data.positions, new Map(live));
  }, [trades, isLoading, replayed.data, estimates.data]);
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
