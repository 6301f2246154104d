import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth, type Auth, type User } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import type { Call } from '@/core/common/documents/call';
import { FUNCTIONS_REGION } from '@/core/common/documents/paths';
import { DEFAULT_ACCOUNT_ID } from '@/core/ledger/model/account';
import { TRADE_SCHEMA, type LedgerTrade } from '@/core/ledger/model/trade';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { afterEdit, savedVersion, liveItems } from '@/core/ledger/sync/merge';
import { ENSURE_USER } from '@/core/user/user';
import type { KeyValue } from '@/lib/common/device/keyValue';
import { openLocalStore } from '@/lib/ledger/localStore';
import { openRemoteStore, type LedgerServer } from '@/lib/ledger/remoteStore';
import { syncCollection, type SyncHost } from '@/lib/ledger/sync';
import type { Defer } from '../common/cleanUp';
import type { Ports } from '../emulators/portPlan';
import { LOOPBACK } from '../emulators/ports';

export interface Deployment {
  projectId: string;
  apiKey: string;
  /** Set when it is the local emulators. */
  ports?: Ports;
}

/** The Firebase services as the app reaches them. It starts as a guest. */
export interface Client extends LedgerServer {
  auth: Auth;
}

export function openClient({ projectId, apiKey, ports }: Deployment, defer: Defer): Client {
  setLogLevel('silent');
  const app = initializeApp({ projectId, apiKey }, randomUUID());
  defer(() => deleteApp(app));
  const [auth, db, functions] = [getAuth(app), getFirestore(app), getFunctions(app, FUNCTIONS_REGION)];
  if (ports) {
    connectAuthEmulator(auth, `http://${LOOPBACK}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(db, LOOPBACK, ports.firestore);
    connectFunctionsEmulator(functions, LOOPBACK, ports.functions);
  }
  const call = async <Request, Reply>({ name }: Call<Request, Reply>, request: Request): Promise<Reply> =>
    (await httpsCallable<Request, Reply>(functions, name)(request)).data;
  return { auth, db, call };
}

export async function createThrowawayLogin({ auth }: Client): Promise<User> {
  // The prefix satisfies a password policy that asks for every kind of character.
  const [email, password] = [`smoke-${randomUUID()}@example.com`, `Aa1!${randomUUID()}`];
  return (await createUserWithEmailAndPassword(auth, email, password)).user;
}

export async function createProfile({ call }: Client): Promise<void> {
  await call({ name: ENSURE_USER }, { displayName: null });
}

export interface Device {
  addTrades(count: number): Promise<void>;
  sync(onProgress?: SyncHost['onProgress']): Promise<unknown>;
  countTrades(): Promise<number>;
}

function storageInMemory(): KeyValue {
  const texts = new Map<string, string>();
  return {
    get: (keys) => Promise.resolve(keys.map((key) => texts.get(key) ?? null)),
    set: (rows) => Promise.resolve(rows.forEach(([key, text]) => texts.set(key, text))),
    remove: (keys) => Promise.resolve(keys.forEach((key) => texts.delete(key))),
  };
}

function newBuy(place: number): LedgerTrade {
  const identity = { id: `buy-${place}`, createdAt: place, accountId: DEFAULT_ACCOUNT_ID };
  const figures = { amount: 10_000, units: null, nav: null, fee: null };
  return {
    ...identity,
    ...figures,
    schema: TRADE_SCHEMA,
    fundCode: '000001',
    type: 'buy',
    date: '2024-03-01',
    afterCutoff: false,
  };
}

/** A phone's ledger, on the app's own storage and sync code. */
export function newDevice(client: Client, uid: string): Device {
  const localStore = openLocalStore(storageInMemory(), uid, COLLECTIONS.trades);
  const remoteStore = openRemoteStore(client, uid, COLLECTIONS.trades);
  return {
    addTrades: (count) =>
      localStore.update(
        Array.from({ length: count }, (_, place) => newBuy(place)).map((trade) => ({
          id: trade.id,
          apply: (before) => afterEdit(before, savedVersion(trade), trade.id, Date.now()),
        })),
      ),
    sync: (onProgress) => syncCollection(localStore, remoteStore, { nowMs: Date.now, onProgress }),
    countTrades: async () => liveItems((await localStore.read()).versions).length,
  };
}
