import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import type { EpochDay } from '@/core/common/dates';
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { liveItems } from '@/core/ledger/sync/merge';
import { ledgerQueries } from '@/core/ledger/sync/queries';
import { unitsAtCloseE2 } from '@/core/ledger/accounting/position';
import { replayAccounts } from '@/core/ledger/accounting/replay';
import { fromItemDoc, type ItemDoc } from '@/core/ledger/sync/stored';
import type { LedgerTrade } from '@/core/ledger/model/trade';
import type { FundMarket } from '@/core/market/dealing';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { batchesOf, queryOf } from '../../common/queries';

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

export async function heldAfter(db: Firestore, uid: string, market: FundMarket, day: EpochDay): Promise<boolean> {
  const boundQuery = bindQuery(ledgerQueries.tradesInFund, { fundCode: market.fund.code }, paths.user(uid));
  const { docs } = await queryOf(db, boundQuery).get();
  const trades = liveItems(docs.map((doc) => fromItemDoc(COLLECTIONS.trades, doc.data() as TradeDoc)));
  return replayAccounts(trades, market).some((position) => unitsAtCloseE2(position, day) > 0);
}
