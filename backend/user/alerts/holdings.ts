import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import type { EpochDay } from '@/core/common/dates';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { liveItems } from '@/core/ledger/sync/merge';
import { ledgerQueries } from '@/core/ledger/sync/queries';
import { unitsAtCloseE2 } from '@/core/ledger/accounting/position';
import { linkedFundCodes, replay } from '@/core/ledger/accounting/replay';
import { fromItemDoc, type ItemDoc, type SyncedCollection } from '@/core/ledger/sync/stored';
import { tradeKind, type LedgerTrade } from '@/core/ledger/model/trade';
import { marketsByCode } from '@/core/market/dealing';
import { paths } from '@/core/common/documents/paths';
import { bindQuery, type BoundQuery } from '@/core/common/documents/queryShape';
import { batchesOf, queryOf } from '../../common/queries';
import type { StoredMarket } from '../../common/storedMarket';

/** Every fund that a user had traded, up to revision `rev` of their ledger. */
export interface TradedFunds {
  codes: string[];
  rev: number;
}

type TradeDoc = ItemDoc<LedgerTrade, Timestamp>;

/** Far more than anyone holds. It bounds what one ledger can cost a run. */
const MAX_TRADED_FUNDS = 500;

/** Reads only the trades written since, so that a ledger of 10,000 costs one read on a quiet day. */
export async function tradedSince(db: Firestore, uid: string, before: TradedFunds): Promise<TradedFunds> {
  const codes = new Set(before.codes);
  let { rev } = before;
  for await (const docs of batchesOf(queryOf(db, bindQuery(ledgerQueries.trades, { rev }, paths.user(uid))))) {
    for (const trade of docs.map((doc) => doc.data() as TradeDoc)) {
      codes.delete(trade.fundCode);
      codes.add(trade.fundCode);
      ({ rev } = trade);
    }
  }
  return { codes: [...codes].slice(-MAX_TRADED_FUNDS), rev };
}

async function itemsOf<Item>(db: Firestore, collection: SyncedCollection<Item>, query: BoundQuery): Promise<Item[]> {
  const { docs } = await queryOf(db, query).get();
  return liveItems(docs.map((doc) => fromItemDoc(collection, doc.data() as ItemDoc<Item, Timestamp>)));
}

/** Replays the fund as the user's phone does. The whole ledger is read only if a switch's cash decides its units. */
export async function heldAfter(
  db: Firestore,
  uid: string,
  market: StoredMarket,
  fundCode: string,
  day: EpochDay,
): Promise<boolean> {
  const user = paths.user(uid);
  const [own, accounts] = await Promise.all([
    itemsOf(db, COLLECTIONS.trades, bindQuery(ledgerQueries.tradesInFund, { fundCode }, user)),
    itemsOf(db, COLLECTIONS.accounts, bindQuery(ledgerQueries.accounts, { rev: 0 }, user)),
  ]);
  const needsOthers = own.some((trade) => tradeKind(trade) === 'switchIn' && trade.amount === null);
  const trades = needsOthers
    ? await itemsOf(db, COLLECTIONS.trades, bindQuery(ledgerQueries.trades, { rev: 0 }, user))
    : own;
  const found = await Promise.all(linkedFundCodes(trades, [fundCode]).map((code) => market.fundMarket(code)));
  return replay({ trades, accounts, markets: marketsByCode(found) }).some(
    (position) => position.market.fund.code === fundCode && unitsAtCloseE2(position, day) > 0,
  );
}
