import { useMemo } from 'react';
import type { EpochDay } from '@/core/common/dates';
import type { Position } from '@/core/ledger/accounting/position';
import { dealingDayAt, sellableLots, type LotStatus } from '@/core/ledger/reports/saleQuote';
import { useNow } from '../common/useNow';

export interface SellableLots {
  position: Position;
  /** The day on which a sell ordered now is dealt. */
  sellDay: EpochDay;
  lots: LotStatus[];
}

/** Each position's lots, as a sell ordered now would find them. */
export function useSellableLots(positions: readonly Position[] | undefined): SellableLots[] {
  const sellDay = dealingDayAt(positions?.at(0)?.market.calendar ?? [], useNow());
  return useMemo(
    () => positions?.map((position) => ({ position, sellDay, lots: sellableLots(position, sellDay) })) ?? [],
    [positions, sellDay],
  );
}
