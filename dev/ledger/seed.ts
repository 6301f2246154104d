import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { readDoc, readDocs } from '@/backend/documents';
import { bookPaths, toItemDoc } from '@/core/ledger/stored';
import { fundCodesOf, type LedgerTrade } from '@/core/ledger/trade';
import { unpackCalendar, type CalendarDoc } from '@/core/market/calendar';
import { summaryAt, unpackCatalogue, type CatalogueShardDoc } from '@/core/market/catalogue';
import type { FundMarket } from '@/core/market/dealing';
import { FUND_TYPES } from '@/core/market/fund';
import { unpackFundSeries, type NavHistoryDoc, type NavRecentDoc } from '@/core/market/navSeries';
import { paths } from '@/core/paths';
import { TEST_LOGINS } from '../logins';
import { sampleTrades } from '../sample/trades';
import type { Seeding } from '../seed';
import { uidOf } from '../seedLogins';

async function marketOf(db: Firestore, code: string): Promise<FundMarket | undefined> {
  const [calendar, history, recent] = await Promise.all([
    readDoc<CalendarDoc>(db, paths.calendar),
    readDoc<NavHistoryDoc>(db, paths.navHistory(code)),
    readDoc<NavRecentDoc>(db, paths.navRecent(code)),
  ]);
  return (
    calendar && history && recent && { calendar: unpackCalendar(calendar), fund: unpackFundSeries(history, recent) }
  );
}

/** Trades in one fund of each type that has three years behind it, from whichever feed is loaded. */
async function investorTrades(db: Firestore): Promise<LedgerTrade[]> {
  const shards = await readDocs<CatalogueShardDoc>(db, paths.catalogueShards);
  const catalogue = unpackCatalogue(shards.filter((shard) => shard !== undefined));
  const funds = catalogue.code.map((_, row) => summaryAt(catalogue, row));
  const picked = FUND_TYPES.flatMap((type) => funds.find((fund) => fund.type === type && fund.return3y) ?? []);
  const markets = await Promise.all(picked.map((fund) => marketOf(db, fund.code)));
  return markets.filter((market) => market !== undefined).flatMap(sampleTrades);
}

export async function seedLedger({ db, auth }: Seeding): Promise<void> {
  const uid = await uidOf(auth, TEST_LOGINS.investor);
  if (await readDoc(db, bookPaths.counter(uid, 'trades'))) return;
  const [trades, batch] = [await investorTrades(db), db.batch()];
  trades.forEach((trade, index) => {
    const edit = { item: trade, deleted: false, editId: trade.id, editedAtMs: trade.createdAt, overwritten: [] };
    const doc = toItemDoc(edit, { userId: uid, rev: index + 1 }, (atMs) => Timestamp.fromMillis(atMs));
    batch.set(db.collection(bookPaths.items(uid, 'trades')).doc(trade.id), doc);
  });
  batch.set(db.doc(paths.watchlist(uid)), { codes: fundCodesOf(trades).slice(0, 2) });
  await batch.set(db.doc(bookPaths.counter(uid, 'trades')), { rev: trades.length, at: Timestamp.now() }).commit();
}
