import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { COLLECTIONS, type CollectionItems } from '@/core/ledger/sync/collections';
import { afterEdit, isUnsynced, liveItems, MAX_PER_FLUSH, type Version } from '@/core/ledger/sync/merge';
import type { CollectionName } from '@/core/ledger/sync/stored';
import { fundCodesOf } from '@/core/ledger/model/trade';
import { keysOf } from '@/core/common/collections/records';
import { sum } from '@/core/common/math/sum';
import { callServer } from '@/lib/common/firebase/calls';
import { userStorage } from '@/lib/common/device/deviceStorage';
import { afterNextFrame, nextFrame } from '@/lib/common/device/firstFrame';
import { firebase } from '@/lib/common/firebase/firebase';
import { newId } from '@/lib/common/ids';
import { newQueue } from '@/lib/common/taskQueue';
import { fetchRevTotal, openRemoteStore } from '@/lib/ledger/remoteStore';
import { openLocalStore, type LocalStore, type StoredCollection, type LocalUpdate } from '@/lib/ledger/localStore';
import { syncCollection, type SyncOutcome, type SyncProgress } from '@/lib/ledger/sync';
import { ledgerResources } from '@/lib/market/resources';
import { queryClient } from '@/lib/common/queries';
import { actAs, userQueryKey, useSession, type Account } from '../user/session';
import { useSyncStatus } from './syncStatus';
import { forgetAllAnswers, useImportAnswers } from './importAnswers';
import { forgetAllUpdates, useImportUpdates } from './importUpdates';
import { useUpgradeNotice } from './upgradeNotice';

export type StoredLedger = { [Name in CollectionName]: StoredCollection<CollectionItems[Name]> };

type LocalStores = { [Name in CollectionName]: LocalStore<CollectionItems[Name]> };

interface LedgerState {
  /** A mirror of the device's storage. It names its user, so that nobody is shown another's for a single frame. */
  stored: (StoredLedger & { uid: string }) | null;
}

export const useLedgerStore = create<LedgerState>(() => ({ stored: null }));

const localStoresByUser = new Map<string, LocalStores>();
const syncInTurn = newQueue();

function localStoresOf(uid: string): LocalStores {
  const localStores = localStoresByUser.get(uid) ?? {
    accounts: openLocalStore(userStorage, uid, COLLECTIONS.accounts),
    trades: openLocalStore(userStorage, uid, COLLECTIONS.trades),
    plans: openLocalStore(userStorage, uid, COLLECTIONS.plans),
  };
  localStoresByUser.set(uid, localStores);
  return localStores;
}

/** Reads the ledger from storage, where another browser tab may have changed it, and gives it to the screens. */
export async function showStoredLedger(uid: string): Promise<StoredLedger> {
  const { accounts, trades, plans } = localStoresOf(uid);
  const stored = { accounts: await accounts.read(), plans: await plans.read(), trades: await trades.read() };
  const shown = useLedgerStore.getState().stored;
  // Most syncs bring nothing, and should redraw nothing.
  const isShown = shown?.uid === uid && keysOf(COLLECTIONS).every((name) => shallow(shown[name], stored[name]));
  if (!isShown && useSession.getState().account?.uid === uid) useLedgerStore.setState({ stored: { ...stored, uid } });
  return stored;
}

/** Reads the user's ledger and its prices from the device, without asking the server. */
export async function restoreLedger(): Promise<void> {
  const { account } = useSession.getState();
  await Promise.all([
    account && showStoredLedger(account.uid),
    useUpgradeNotice.persist.rehydrate(),
    useImportAnswers.persist.rehydrate(),
    useImportUpdates.persist.rehydrate(),
  ]);
  const codes = fundCodesOf(liveItems(useLedgerStore.getState().stored?.trades.versions ?? []));
  await Promise.all(ledgerResources(codes).map((resource) => resource.restore()));
}

function syncOne<Name extends CollectionName>(uid: string, name: Name): Promise<SyncOutcome> {
  function onProgress(progress: SyncProgress): Promise<unknown> {
    if (progress.totalCount > MAX_PER_FLUSH) useSyncStatus.setState({ progress });
    return showStoredLedger(uid);
  }
  const remoteStore = openRemoteStore({ db: firebase().db, call: callServer }, uid, COLLECTIONS[name]);
  return syncInTurn(() =>
    syncCollection(localStoresOf(uid)[name], remoteStore, { nowMs: Date.now, onProgress }).finally(() =>
      useSyncStatus.setState({ progress: null }),
    ),
  );
}

/** Most syncs have nothing to send or fetch, and one request finds that out for all the collections. */
async function isInStep(uid: string, stored: StoredLedger): Promise<boolean> {
  const collections = Object.values<StoredCollection<unknown>>(stored);
  if (collections.some(({ pulledRev, versions }) => pulledRev === null || versions.some(isUnsynced))) return false;
  return (await fetchRevTotal(firebase().db, uid)) === sum(collections, ({ pulledRev }) => pulledRev ?? 0);
}

/** Shows what the device has, then exchanges changes with the cloud. A collection that fails holds up no other. */
export async function loadAndSync(account: Account): Promise<void> {
  const { uid } = account;
  // A screen that has just opened with the ledger in it is drawn first.
  if (useLedgerStore.getState().stored?.uid === uid) await nextFrame();
  const stored = await showStoredLedger(uid);
  await actAs(account, async () => {
    const names = (await isInStep(uid, stored)) ? [] : keysOf(COLLECTIONS);
    const syncs = names.map((name) => syncOne(uid, name));
    await Promise.allSettled(syncs);
    await showStoredLedger(uid);
    const outcomes = await Promise.all(syncs);
    useSyncStatus.setState({ fullCollection: names.find((_, place) => outcomes[place].isFull) ?? null });
  });
}

function update<Name extends CollectionName>(
  uid: string,
  name: Name,
  updates: LocalUpdate<CollectionItems[Name]>[],
): Promise<void> {
  return localStoresOf(uid)
    [name].update(updates)
    .finally(() => showStoredLedger(uid));
}

/** Resolves once the edits are safe on the device. The cloud gets them when it can. */
export async function storeVersions<Name extends CollectionName>(
  uid: string,
  name: Name,
  versions: readonly Version<CollectionItems[Name]>[],
): Promise<void> {
  if (versions.length === 0) return;
  const [editId, nowMs] = [newId(), Date.now()];
  await update(
    uid,
    name,
    versions.map((version) => ({ id: version.item.id, apply: (before) => afterEdit(before, version, editId, nowMs) })),
  );
  // A sync that is under way has already read the outbox, so a new one must follow it. The screens draw first.
  const queryKey = userQueryKey(uid, 'ledger');
  afterNextFrame(() => queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey })));
}

export function dismissOverwrites({ uid }: Account, name: CollectionName, ids: readonly string[]): Promise<void> {
  return update(
    uid,
    name,
    ids.map((id) => ({ id, apply: (mine) => mine && { ...mine, lost: null } })),
  );
}

/** Removes the user's whole ledger from the device. It waits for any sync under way, which would write some back. */
export async function forgetLedger(uid: string): Promise<void> {
  await syncInTurn(() => Promise.all(Object.values(localStoresOf(uid)).map((localStore) => localStore.clear())));
  localStoresByUser.delete(uid);
  forgetAllAnswers(uid);
  forgetAllUpdates(uid);
  if (useLedgerStore.getState().stored?.uid === uid) useLedgerStore.setState({ stored: null });
}
