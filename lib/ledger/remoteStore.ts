import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore/lite';
import { MAX_PER_FLUSH, type SyncedItem, type RemoteVersion } from '@/core/ledger/sync/merge';
import {
  collectionPaths,
  fromItemDoc,
  toItemDoc,
  type SyncedCollection,
  type ItemDoc,
} from '@/core/ledger/sync/stored';
import { paths } from '@/core/common/documents/paths';
import { ledgerQueries } from '@/core/ledger/sync/queries';
import { bindQuery } from '@/core/common/documents/queryShape';
import { overNetwork } from '../common/network';
import { queryOf } from '../common/firebase/queryOf';

export interface RemoteWrite<Item> {
  id: string;
  /** What the cloud should hold, given what it does. Returning that very version writes nothing. */
  decide(theirs: RemoteVersion<Item> | undefined): RemoteVersion<Item>;
}

export interface FlushResult<Item> {
  /** What the cloud now holds for each write. */
  versions: RemoteVersion<Item>[];
  revBefore: number;
  revAfter: number;
}

/** One collection of one user's ledger in the cloud. */
export interface RemoteStore<Item> {
  serverNowMs(): Promise<number>;
  flush(writes: readonly RemoteWrite<Item>[]): Promise<FlushResult<Item>>;
  /** The next page of versions written after a rev, and the last rev in it. */
  pull(afterRev: number): Promise<{ versions: RemoteVersion<Item>[]; lastRev: number; hasMore: boolean }>;
}

function revOf(snapshot: DocumentSnapshot): number {
  return (snapshot.get('rev') as number | undefined) ?? 0;
}

export function openRemoteStore<Item extends SyncedItem>(
  db: Firestore,
  userId: string,
  synced: SyncedCollection<Item>,
): RemoteStore<Item> {
  const counter = doc(db, collectionPaths.counter(userId, synced.name));
  const items = collection(db, collectionPaths.items(userId, synced.name));
  const versionOf = (snapshot: DocumentSnapshot): RemoteVersion<Item> =>
    fromItemDoc(synced, snapshot.data() as ItemDoc<Item, Timestamp>);

  const flush: RemoteStore<Item>['flush'] = (writes) =>
    overNetwork(() =>
      runTransaction(db, async (transaction) => {
        const refs = [counter, ...writes.map(({ id }) => doc(items, id))];
        const [counted, ...stored] = await Promise.all(refs.map((ref) => transaction.get(ref)));
        const revBefore = revOf(counted);
        let rev = revBefore;
        const decided = stored.map((snapshot, place) => {
          const theirs = snapshot.exists() ? versionOf(snapshot) : undefined;
          const winner = writes[place].decide(theirs);
          if (winner !== theirs)
            transaction.set(
              snapshot.ref,
              toItemDoc(winner, { userId, rev: ++rev }, (atMs) => Timestamp.fromMillis(atMs)),
            );
          return winner;
        });
        transaction.set(counter, { rev, at: serverTimestamp() });
        return { versions: decided, revBefore, revAfter: rev };
      }),
    );

  return {
    flush,

    // An empty flush stamps the counter with the server's time, and creates it for a new user.
    async serverNowMs() {
      await flush([]);
      return Math.floor(((await overNetwork(() => getDoc(counter))).get('at') as Timestamp).toMillis());
    },

    async pull(afterRev) {
      const page = query(
        queryOf(db, bindQuery(ledgerQueries[synced.name], { rev: afterRev }, paths.user(userId))),
        limit(MAX_PER_FLUSH),
      );
      const { docs } = await overNetwork(() => getDocs(page));
      return {
        versions: docs.map(versionOf),
        lastRev: Math.max(afterRev, ...docs.map(revOf)),
        hasMore: docs.length === MAX_PER_FLUSH,
      };
    },
  };
}
