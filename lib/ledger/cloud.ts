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
import { MOST_TRADES_PER_FLUSH, type CloudTrade } from '@/core/ledger/merge';
import { fromTradeDoc, toTradeDoc, type TradeDoc } from '@/core/ledger/storedTrades';
import { paths } from '@/core/paths';
import { ledgerQueries } from '@/core/ledger/queries';
import { ask } from '@/core/queryShape';
import { overNetwork } from '../network';
import { queryOf } from '../queryOf';

export interface TradeWrite {
  id: string;
  /** What the cloud should hold, given what it does. Returning that very trade writes nothing. */
  decide(theirs: CloudTrade | undefined): CloudTrade;
}

export interface Flushed {
  /** What the cloud now holds for each write. */
  trades: CloudTrade[];
  revBefore: number;
  revAfter: number;
}

/** One user's ledger in the cloud. */
export interface Cloud {
  serverNowMs(): Promise<number>;
  flush(writes: readonly TradeWrite[]): Promise<Flushed>;
  /** The next page of trades written after a rev, and the last rev in it. */
  pull(afterRev: number): Promise<{ trades: CloudTrade[]; lastRev: number; hasMore: boolean }>;
}

function revOf(snapshot: DocumentSnapshot): number {
  return (snapshot.get('rev') as number | undefined) ?? 0;
}

function tradeOf(snapshot: DocumentSnapshot): CloudTrade {
  return fromTradeDoc(snapshot.data() as TradeDoc<Timestamp>);
}

export function openCloud(db: Firestore, userId: string): Cloud {
  const counter = doc(db, paths.tradeCounter(userId));
  const trades = collection(db, paths.trades(userId));

  const flush: Cloud['flush'] = (writes) =>
    overNetwork(() =>
      runTransaction(db, async (transaction) => {
        const refs = [counter, ...writes.map(({ id }) => doc(trades, id))];
        const [counted, ...stored] = await Promise.all(refs.map((ref) => transaction.get(ref)));
        const revBefore = revOf(counted);
        let rev = revBefore;
        const decided = stored.map((snapshot, place) => {
          const theirs = snapshot.exists() ? tradeOf(snapshot) : undefined;
          const winner = writes[place].decide(theirs);
          if (winner !== theirs)
            transaction.set(
              snapshot.ref,
              toTradeDoc(winner, { userId, rev: ++rev }, (atMs) => Timestamp.fromMillis(atMs)),
            );
          return winner;
        });
        transaction.set(counter, { rev, at: serverTimestamp() });
        return { trades: decided, revBefore, revAfter: rev };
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
        queryOf(db, ask(ledgerQueries.changedSince, { rev: afterRev }, paths.user(userId))),
        limit(MOST_TRADES_PER_FLUSH),
      );
      const { docs } = await overNetwork(() => getDocs(page));
      return {
        trades: docs.map(tradeOf),
        lastRev: Math.max(afterRev, ...docs.map(revOf)),
        hasMore: docs.length === MOST_TRADES_PER_FLUSH,
      };
    },
  };
}
