import { create } from 'zustand';
import { edited, liveTrades, type TradeVersion } from '@/core/ledger/merge';
import { fundCodesOf } from '@/core/ledger/trade';
import { userStorage } from '@/lib/deviceStorage';
import { firebase } from '@/lib/firebase';
import { newId } from '@/lib/ids';
import { newQueue } from '@/lib/inTurn';
import { openCloud } from '@/lib/ledger/cloud';
import { openShelf, type Shelf, type StoredLedger, type TradeUpdate } from '@/lib/ledger/shelf';
import { syncLedger } from '@/lib/ledger/sync';
import { ledgerResources } from '@/lib/market/resources';
import { queryClient } from '@/lib/queries';
import { confirmAccount, userQueryKey, useSession, type Account } from './session';

interface LedgerState {
  /** A mirror of the device's storage. It names its user, so that nobody is shown another's for a single frame. */
  stored: (StoredLedger & { uid: string }) | null;
}

export const useLedgerStore = create<LedgerState>(() => ({ stored: null }));

const shelves = new Map<string, Shelf>();
const syncInTurn = newQueue();

function shelfOf(uid: string): Shelf {
  const shelf = shelves.get(uid) ?? openShelf(userStorage, uid);
  shelves.set(uid, shelf);
  return shelf;
}

async function mirror(uid: string): Promise<void> {
  const stored = await shelfOf(uid).read();
  if (useSession.getState().account?.uid === uid) useLedgerStore.setState({ stored: { ...stored, uid } });
}

/** Reads the user's ledger and its prices from the device, so that the first screen is drawn once, and whole. */
export async function restoreLedger(): Promise<void> {
  const { account } = useSession.getState();
  if (account) await mirror(account.uid);
  const codes = fundCodesOf(liveTrades(useLedgerStore.getState().stored?.trades ?? []));
  await Promise.all(ledgerResources(codes).map((resource) => resource.restore()));
}

/** Shows what the device has, then exchanges changes with the cloud. */
export async function loadAndSync(account: Account): Promise<void> {
  const { uid } = account;
  await mirror(uid);
  await confirmAccount(account);
  await syncInTurn(() => syncLedger(shelfOf(uid), openCloud(firebase().db, uid), Date.now)).finally(() => mirror(uid));
}

async function update(uid: string, change: TradeUpdate): Promise<void> {
  await shelfOf(uid).update([change]);
  await mirror(uid);
}

/** Resolves once the edit is safe on the device. The cloud gets it when it can. */
export async function storeVersion(uid: string, version: TradeVersion): Promise<void> {
  await update(uid, { id: version.trade.id, apply: (before) => edited(before, version, newId(), Date.now()) });
  void queryClient.invalidateQueries({ queryKey: userQueryKey(uid, 'ledger') });
}

export async function dismissOverwrite(id: string): Promise<void> {
  const { account } = useSession.getState();
  if (account) await update(account.uid, { id, apply: (mine) => mine && { ...mine, lost: null } });
}

/** Read from storage, so that a change is checked against what another browser tab has saved too. */
export async function storedTrades(uid: string): Promise<StoredLedger['trades']> {
  return (await shelfOf(uid).read()).trades;
}
