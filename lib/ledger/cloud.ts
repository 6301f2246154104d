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
import { MOST_PER_FLUSH, type Identified, type InCloud } from '@/core/ledger/sync/merge';
import { bookPaths, fromItemDoc, toItemDoc, type Book, type ItemDoc } from '@/core/ledger/sync/stored';
import { paths } from '@/core/common/documents/paths';
import { ledgerQueries } from '@/core/ledger/sync/queries';
import { ask } from '@/core/common/documents/queryShape';
import { overNetwork } from '../common/network';
import { queryOf } from '../common/firebase/queryOf';

export interface Write<Item> {
  id: string;
  /** What the cloud should hold, given what it does. Returning that very version writes nothing. */
  decide(theirs: InCloud<Item> | undefined): InCloud<Item>;
}

export interface Flushed<Item> {
  /** What the cloud now holds for each write. */
  versions: InCloud<Item>[];
  revBefore: number;
  revAfter: number;
}

/** One book of one user's ledger in the cloud. */
export interface Cloud<Item> {
  serverNowMs(): Promise<number>;
  flush(writes: readonly Write<Item>[]): Promise<Flushed<Item>>;
  /** The next page of versions written after a rev, and the last rev in it. */
  pull(afterRev: number): Promise<{ versions: InCloud<Item>[]; lastRev: number; hasMore: boolean }>;
}

function revOf(snapshot: DocumentSnapshot): number {
  return (snapshot.get('rev') as number | undefined) ?? 0;
}

export function openCloud<Item extends Identified>(db: Firestore, userId: string, book: Book<Item>): Cloud<Item> {
  const counter = doc(db, bookPaths.counter(userId, book.name));
  const items = collection(db, bookPaths.items(userId, book.name));
  const versionOf = (snapshot: DocumentSnapshot): InCloud<Item> =>
    fromItemDoc(book, snapshot.data() as ItemDoc<Item, Timestamp>);

  const flush: Cloud<Item>['flush'] = (writes) =>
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
        queryOf(db, ask(ledgerQueries[book.name], { rev: afterRev }, paths.user(userId))),
        limit(MOST_PER_FLUSH),
      );
      const { docs } = await overNetwork(() => getDocs(page));
      return {
        versions: docs.map(versionOf),
        lastRev: Math.max(afterRev, ...docs.map(revOf)),
        hasMore: docs.length === MOST_PER_FLUSH,
      };
    },
  };
}
