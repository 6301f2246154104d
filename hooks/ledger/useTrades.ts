import { skipToken, useQuery, type QueryClient, type QueryState } from '@tanstack/react-query';
import { MINUTE_MS } from '@/core/common/dates';
import { shownAccounts, type LedgerAccount } from '@/core/ledger/model/account';
import type { CollectionItems } from '@/core/ledger/sync/collections';
import { isDenied, isUnsynced, liveItems, type LocalVersion, type Version } from '@/core/ledger/sync/merge';
import type { RegularPlan } from '@/core/ledger/plans/plan';
import type { CollectionName } from '@/core/ledger/sync/stored';
import type { LedgerTrade } from '@/core/ledger/model/trade';
import { memoize } from '@/lib/common/memoize';
import { queryClient } from '@/lib/common/queries';
import { loadAndSync, useLedgerStore } from '@/stores/ledger/ledger';
import { useSyncStatus } from '@/stores/ledger/syncStatus';
import { userQueryKey, useSession } from '@/stores/user/session';
import type { Loaded } from '../common/useResources';
import { useStoreWhileFocused, type ReadableStore } from '../common/useStoreWhileFocused';

export type Overwrite<Names extends CollectionName = CollectionName> = {
  [Name in Names]: { collection: Name; mine: Version<CollectionItems[Name]>; theirs: Version<CollectionItems[Name]> };
}[Names];

export interface Trades {
  trades: LedgerTrade[];
  /** With the deleted ones. */
  tradeVersions: readonly Version<LedgerTrade>[];
  /** Never empty: the default account comes first. */
  accounts: LedgerAccount[];
  plans: RegularPlan[];
  unsyncedCount: number;
  /** Those of the unsynced items that the server's rules denied. */
  denied: CollectionItems[CollectionName][];
  overwrites: Overwrite[];
  /** This device has had the whole ledger from the cloud at least once. */
  hasPulled: boolean;
}

/** What a screen is narrowed to. */
export interface LedgerScope {
  fundCode?: string;
  accountId?: string;
}

export function isInScope(item: LedgerScope, { fundCode, accountId }: LedgerScope): boolean {
  return (!fundCode || item.fundCode === fundCode) && (!accountId || item.accountId === accountId);
}

export function overwritesInScope(overwrites: readonly Overwrite[], scope: LedgerScope): Overwrite[] {
  return overwrites.filter(({ mine, theirs }) =>
    [mine.item, theirs.item].some((item) => isInScope('fundCode' in item ? item : { accountId: item.id }, scope)),
  );
}

type Collections = { [Name in CollectionName]: readonly LocalVersion<CollectionItems[Name]>[] };

const SYNC_EVERY_MS = MINUTE_MS;
const RETRY_UNSYNCED_MS = 10_000;
const NONE: never[] = [];

function overwritesIn<Name extends CollectionName>(collections: Collections, collection: Name): Overwrite<Name>[] {
  return collections[collection].flatMap((theirs) =>
    theirs.lost ? [{ collection, mine: theirs.lost, theirs }] : NONE,
  );
}

function tradesOf(collections: Collections, hasPulled: boolean): Trades {
  const [trades, plans] = [liveItems(collections.trades), liveItems(collections.plans)];
  const unsynced = Object.values<readonly LocalVersion<CollectionItems[CollectionName]>[]>(collections).flatMap(
    (versions) => versions.filter(isUnsynced),
  );
  return {
    trades,
    tradeVersions: collections.trades,
    accounts: shownAccounts(collections.accounts, new Set([...trades, ...plans].map((each) => each.accountId))),
    plans: plans.sort((a, b) => a.createdAt - b.createdAt),
    unsyncedCount: unsynced.length,
    denied: unsynced.filter(isDenied).map(({ item }) => item),
    overwrites: [
      ...overwritesIn(collections, 'trades'),
      ...overwritesIn(collections, 'accounts'),
      ...overwritesIn(collections, 'plans'),
    ],
    hasPulled,
  };
}

const sharedTrades = memoize(
  (trades: Collections['trades'], accounts: Collections['accounts'], plans: Collections['plans'], hasPulled: boolean) =>
    tradesOf({ trades, accounts, plans }, hasPulled),
);

const QUERIES: ReadableStore<QueryClient> = {
  getState: () => queryClient,
  subscribe: (onChange) => queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && onChange()),
};

function outcomeOf(sync: QueryState | undefined): 'none' | 'failed' | 'done' {
  if (!sync || sync.dataUpdateCount + sync.errorUpdateCount === 0) return 'none';
  return sync.errorUpdatedAt > sync.dataUpdatedAt ? 'failed' : 'done';
}

/** It asks the stores, because a covered screen's own copy of the ledger may be old. */
function syncIntervalMs(): number {
  const { stored } = useLedgerStore.getState();
  if (!stored || useSyncStatus.getState().fullCollection !== null) return SYNC_EVERY_MS;
  const { trades, accounts, plans } = stored;
  const ledger = sharedTrades(trades.versions, accounts.versions, plans.versions, trades.pulledRev !== null);
  return ledger.unsyncedCount > ledger.denied.length ? RETRY_UNSYNCED_MS : SYNC_EVERY_MS;
}

/** The user's trades, accounts and plans, kept in sync for as long as anything shows them. A guest has none. */
export function useTrades(): Loaded<Trades | undefined> {
  const account = useSession((session) => session.account);
  const stored = useStoreWhileFocused(useLedgerStore, (state) =>
    state.stored?.uid === account?.uid ? state.stored : null,
  );
  const [isRead, hasPulled] = [!account || !!stored, (stored?.trades.pulledRev ?? null) !== null];
  const trades = stored?.trades.versions ?? NONE;
  const accounts = stored?.accounts.versions ?? NONE;
  const plans = stored?.plans.versions ?? NONE;
  const data = isRead ? sharedTrades(trades, accounts, plans, hasPulled) : undefined;

  const queryKey = userQueryKey(account?.uid, 'ledger');
  const lastSync = useStoreWhileFocused(QUERIES, (client) => outcomeOf(client.getQueryState(queryKey)));
  useQuery({
    queryKey,
    queryFn: account ? () => loadAndSync(account).then(() => true) : skipToken,
    staleTime: RETRY_UNSYNCED_MS,
    refetchInterval: syncIntervalMs,
    // Most syncs end like the one before, and should redraw nothing.
    notifyOnChangeProps: [],
  });

  // A new device must not call a ledger empty, or show half of it, before it has asked the cloud.
  const isFirstSync = account !== null && !hasPulled && lastSync === 'none' && !data?.trades.length;
  return {
    data: isFirstSync ? undefined : data,
    isLoading: isFirstSync,
    hasFailed: lastSync === 'failed',
  };
}
