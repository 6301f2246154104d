import type { Position } from '@/core/ledger/accounting/position';
import { linkedFundCodes } from '@/core/ledger/accounting/replay';
import type { LedgerAccount } from '@/core/ledger/model/account';
import type { LedgerTrade } from '@/core/ledger/model/trade';
import type { FundMarket } from '@/core/market/dealing';
import { memoize } from '@/lib/common/memoize';
import { replayPreview, replayStored } from '@/stores/ledger/replays';
import type { Loaded } from '../common/useResources';
import { useFundMarkets } from '../market/useFundMarkets';
import { useTrades } from './useTrades';

export interface Positions {
  /** With those of the funds that switches link them to. */
  positions: Position[];
  markets: ReadonlyMap<string, FundMarket>;
}

const NO_TRADES: LedgerTrade[] = [];

const sharedLinkedCodes = memoize(linkedFundCodes);
const sharedPositions = memoize(
  (trades: readonly LedgerTrade[], accounts: LedgerAccount[], markets: Positions['markets'], isPreview: boolean) => ({
    markets,
    positions: (isPreview ? replayPreview : replayStored)({ trades, accounts, markets }),
  }),
);

/** Replays the trades in some funds. It waits for all their prices, since a total over only some would be wrong. */
export function usePositions(
  trades: readonly LedgerTrade[] | undefined,
  codes: readonly string[],
  { isPreview = false } = {},
): Loaded<Positions | undefined> {
  const accounts = useTrades().data?.accounts;
  const linked = sharedLinkedCodes(trades ?? NO_TRADES, codes);
  const { data: markets, ...state } = useFundMarkets(linked);
  const isLoading = linked.length > 0 && state.isLoading;
  const data = trades && !isLoading ? sharedPositions(trades, accounts ?? [], markets, isPreview) : undefined;
  return { ...state, isLoading, data };
}
