import {
  collection,
  doc,
  getAggregate,
  getDoc,
  getDocs,
  limit,
  query,
  runTransaction,
  serverTimestamp,
  sum,
  Timestamp,
  type Firestore,
  type Transaction,
} from 'firebase/firestore/lite';
import { chunksOf } from '@/core/common/collections/chunks';
import type { Call } from '@/core/common/documents/call';
import { paths } from '@/core/common/documents/paths';
import { bindQuery, type BoundQuery } from '@/core/common/documents/queryShape';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import {
  idsToRead,
  NEW_COUNTER,
  planFlush,
  RECOUNT_LEDGER,
  roomOf,
  type Counter,
  type FlushPlan,
  type FlushRequest,
} from '@/core/ledger/sync/flush';
import { MAX_PER_FLUSH, type RemoteVersion, type SyncedItem } from '@/core/ledger/sync/merge';
import { ledgerQueries } from '@/core/ledger/sync/queries';
import {
  collectionPaths,
  fromItemDoc,
  toItemDoc,
  type ItemDoc,
  type SyncedCollection,
} from '@/core/ledger/sync/stored';
import { queryOf } from '../common/firebase/queryOf';
import { overNetwork } from '../common/network';

export interface LedgerServer {
  db: Firestore;
  call: <Request, Reply>(call: Call<Request, Reply>, request: Request) => Promise<Reply>;
}

export interface FlushResult<Item> extends Pick<FlushPlan<Item>, 'settled'> {
  revBefore: number;
  revAfter: number;
}

/** One collection of one user's ledger in the cloud. */
export interface RemoteStore<Item> {
  /** It writes, so it fails for a user who may not. */
  serverNowMs(): Promise<number>;
  flush(request: FlushRequest<Item>): Promise<FlushResult<Item>>;
  /** Has the server count the items, and gives how many more there is room for. */
  recount(): Promise<number>;
  /** The next page of versions written after a rev, and the last rev in it. */
  pull(afterRev: number): Promise<{ versions: RemoteVersion<Item>[]; lastRev: number; hasMore: boolean }>;
}

/** Firestore's limit for an `in` filter. */
const MAX_IDS_PER_QUERY = 30;

/** The sum of all the user's counters. Revs only rise, so this one read tells whether any collection has changed. */
export async function fetchRevTotal(db: Firestore, userId: string): Promise<number> {
  const counters = query(collection(db, collectionPaths.counters(userId)), limit(Object.keys(COLLECTIONS).length));
  return (await overNetwork(() => getAggregate(counters, { total: sum('rev') }))).data().total;
}

export function openRemoteStore<Item extends SyncedItem>(
  { db, call }: LedgerServer,
  userId: string,
  synced: SyncedCollection<Item>,
): RemoteStore<Item> {
  const { name } = synced;
  const counterRef = doc(db, collectionPaths.counter(userId, name));
  const items = collection(db, collectionPaths.items(userId, name));
  const versionOf = (itemDoc: ItemDoc<Item, Timestamp>): RemoteVersion<Item> => fromItemDoc(synced, itemDoc);

  async function fetchItems(boundQuery: BoundQuery): Promise<ItemDoc<Item, Timestamp>[]> {
    const { docs } = await getDocs(query(queryOf(db, boundQuery), limit(MAX_PER_FLUSH)));
    return docs.map((snapshot) => snapshot.data() as ItemDoc<Item, Timestamp>);
  }

  /** A transaction reads one document a request, so it reads only the counter. */
  function withCounter<Result>(
    work: (transaction: Transaction, counter: Counter) => Result | Promise<Result>,
  ): Promise<Result> {
    return overNetwork(() =>
      runTransaction(db, async (transaction) => {
        const counter = (await transaction.get(counterRef)).data() as Counter | undefined;
        return work(transaction, counter ?? NEW_COUNTER);
      }),
    );
  }

  function advance(transaction: Transaction, counter: Counter, rev: number, addedIds: string[]): void {
    const room = roomOf(synced, counter) - addedIds.length;
    transaction.set(counterRef, { rev, room, addedIds, at: serverTimestamp() }, { merge: true });
  }

  return {
    flush: (request) =>
      withCounter(async (transaction, counter) => {
        const pages = await Promise.all(
          chunksOf(idsToRead(request, counter), MAX_IDS_PER_QUERY).map((id) =>
            fetchItems(bindQuery(ledgerQueries[`${name}ById`], { id }, paths.user(userId))),
          ),
        );
        const { settled, writes, addedIds } = planFlush(synced, request, counter, pages.flat().map(versionOf));
        let { rev } = counter;
        for (const version of writes) {
          const itemDoc = toItemDoc(version, { userId, rev: ++rev }, (atMs) => Timestamp.fromMillis(atMs));
          transaction.set(doc(items, version.item.id), itemDoc);
        }
        advance(transaction, counter, rev, addedIds);
        return { settled, revBefore: counter.rev, revAfter: rev };
      }),

    // This also creates the counter of a new user.
    async serverNowMs() {
      await withCounter((transaction, counter) => advance(transaction, counter, counter.rev, []));
      return Math.floor(((await overNetwork(() => getDoc(counterRef))).get('at') as Timestamp).toMillis());
    },

    recount: () => call(RECOUNT_LEDGER, { collection: name }),

    async pull(afterRev) {
      const docs = await overNetwork(() =>
        fetchItems(bindQuery(ledgerQueries[name], { rev: afterRev }, paths.user(userId))),
      );
      return {
        versions: docs.map(versionOf),
        lastRev: docs.at(-1)?.rev ?? afterRev,
        hasMore: docs.length === MAX_PER_FLUSH,
      };
    },
  };
}
