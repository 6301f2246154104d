import { useMemo } from 'react';
import { fundCodesOf } from '@/core/ledger/model/trade';
import type { FundSeries } from '@/core/market/navSeries';
import { usePositions } from './usePositions';
import { useTrades } from './useTrades';

/** The funds in the ledger, by the cost still held, for a picker to offer. The device always has them, even offline. */
export function useHeldFunds(): FundSeries[] {
  const trades = useTrades().data?.trades;
  const codes = useMemo(() => fundCodesOf(trades ?? []), [trades]);
  const positions = usePositions(trades, codes).data?.positions;
  return useMemo(() => {
    const byCost = [...(positions ?? [])].sort((a, b) => b.costFen - a.costFen);
    return [...new Set(byCost.map(({ market }) => market.fund))];
  }, [positions]);
}
