import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE_MS } from '@/core/dates';
import { isUnsent, liveTrades, type DeviceTrade, type TradeVersion } from '@/core/ledger/merge';
import type { LedgerTrade } from '@/core/ledger/trade';
import { loadAndSync, useLedgerStore } from '@/stores/ledger';
import { userQueryKey, useSession } from '@/stores/session';
import type { Loaded } from './useResources';

export interface Overwrite {
  mine: TradeVersion;
  theirs: TradeVersion;
}

export interface Trades {
  trades: LedgerTrade[];
  unsentCount: number;
  overwrites: Overwrite[];
}

const SYNC_EVERY_MS = MINUTE_MS;
const RETRY_UNSENT_MS = 10_000;
const NO_TRADES: DeviceTrade[] = [];

function tradesOf(stored: readonly DeviceTrade[]): Trades {
  return {
    trades: liveTrades(stored),
    unsentCount: stored.filter(isUnsent).length,
    overwrites: stored.flatMap((theirs) => (theirs.lost ? { mine: theirs.lost, theirs } : [])),
  };
}

/** The user's trades, kept in sync for as long as anything shows them. A guest has none. */
export function useTrades(): Loaded<Trades | undefined> {
  const account = useSession((session) => session.account);
  const stored = useLedgerStore((state) => (state.stored?.uid === account?.uid ? state.stored : null));
  const onDevice = account ? stored?.trades : NO_TRADES;
  const data = useMemo(() => onDevice && tradesOf(onDevice), [onDevice]);

  const sync = useQuery({
    queryKey: userQueryKey(account?.uid, 'ledger'),
    queryFn: account ? () => loadAndSync(account).then(() => true) : skipToken,
    staleTime: RETRY_UNSENT_MS,
    refetchInterval: data?.unsentCount ? RETRY_UNSENT_MS : SYNC_EVERY_MS,
  });

  // A new device must not call a ledger empty, or show half of it, before it has asked the cloud.
  const isFirstSync =
    account !== null && (stored?.pulledRev ?? null) === null && !sync.isFetched && !data?.trades.length;
  return {
    data: isFirstSync ? undefined : data,
    isLoading: isFirstSync,
    hasFailed: sync.errorUpdatedAt > sync.dataUpdatedAt,
  };
}
