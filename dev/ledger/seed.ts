import { Timestamp, type Firestore, type WriteBatch } from 'firebase-admin/firestore';
import { openMarket } from '@/backend/common/storedMarket';
import { readDoc } from '@/backend/common/documents';
import { alertPaths, type AlertSubscriptions } from '@/core/user/alerts/subscriptions';
import { isoDate, plusMonths, shanghaiDate, shanghaiDay } from '@/core/common/dates';
import type { NamedFund } from '@/core/funds/names';
import type { WatchlistDoc } from '@/core/funds/watchlist';
import { DEFAULT_ACCOUNT_ID, newAccount } from '@/core/ledger/model/account';
import type { SyncedItem } from '@/core/ledger/sync/merge';
import type { RegularPlan } from '@/core/ledger/plans/plan';
import { collectionPaths, toItemDoc, type CollectionName } from '@/core/ledger/sync/stored';
import { fundCodesOf, type LedgerTrade } from '@/core/ledger/model/trade';
import { FUND_TYPES } from '@/core/funds/fund';
import { paths } from '@/core/common/documents/paths';
import { catalogueIn } from '../funds/catalogue';
import { TEST_LOGINS } from '../user/logins';
import { sampleTrades } from '../sample/trades';
import type { Seeding } from '../seed';
import { uidOf } from '../user/seed';

/** Trades in one fund of each type that has three years behind it, from whichever feed is loaded. */
async function investorTrades(db: Firestore): Promise<LedgerTrade[]> {
  const funds = await catalogueIn(db);
  const picked = FUND_TYPES.flatMap((type) => funds.find((fund) => fund.type === type && fund.return3y) ?? []);
  const { fundMarket } = await openMarket(db);
  const markets = await Promise.all(picked.map((fund) => fundMarket(fund.code)));
  return markets.filter((market) => market !== null).flatMap(sampleTrades);
}

/** It began three weeks ago, so that an instalment waits to be confirmed. */
function samplePlan({ fundCode, accountId }: LedgerTrade): RegularPlan {
  const schedule = { every: 'biweekly', from: isoDate(shanghaiDay(Date.now()) - 19), pausedOn: null } as const;
  return { id: 'sample', createdAt: 0, fundCode, accountId, amount: 50_000, fee: null, ...schedule };
}

/** Six funds that are not held, added a month apart, in two groups. */
async function sampleWatchlist(db: Firestore, heldCodes: readonly string[]): Promise<WatchlistDoc> {
  const funds = (await catalogueIn(db))
    .filter(({ code, return1y }) => return1y && !heldCodes.includes(code))
    .slice(0, 6);
  const byCode = (valueOf: (fund: NamedFund, index: number) => string): Record<string, string> =>
    Object.fromEntries(funds.map((fund, index) => [fund.code, valueOf(fund, index)]));
  return {
    codes: funds.map(({ code }) => code),
    names: byCode(({ name }) => name),
    since: byCode((_, index) => plusMonths(shanghaiDate(Date.now()), index - funds.length)),
    groups: byCode(({ type }) => (type === 'bond' || type === 'money' ? '稳健' : '进取')),
  };
}

/** Adds a collection to the batch as if the user's device had synced it. */
export function storeSyncedItems<Item extends SyncedItem>(
  { db, batch, uid }: { db: Firestore; batch: WriteBatch; uid: string },
  collection: CollectionName,
  items: readonly Item[],
): void {
  items.forEach((item, index) => {
    const edit = { item, deleted: false, editId: item.id, editedAtMs: item.createdAt, overwritten: [] };
    const doc = toItemDoc(edit, { userId: uid, rev: index + 1 }, (atMs) => Timestamp.fromMillis(atMs));
    batch.set(db.collection(collectionPaths.items(uid, collection)).doc(item.id), doc);
  });
  batch.set(db.doc(collectionPaths.counter(uid, collection)), { rev: items.length, at: Timestamp.now() });
}

export async function seedLedger({ db, auth }: Seeding): Promise<void> {
  const uid = await uidOf(auth, TEST_LOGINS.investor);
  if (await readDoc(db, collectionPaths.counter(uid, 'trades'))) return;
  const batch = db.batch();
  const bank = newAccount('柏川银行', [], 0);
  const inOneAccount = await investorTrades(db);
  const codes = fundCodesOf(inOneAccount);
  const trades = inOneAccount.map((trade) =>
    codes.slice(-2).includes(trade.fundCode) ? { ...trade, accountId: bank.id } : trade,
  );
  storeSyncedItems({ db, batch, uid }, 'accounts', [{ ...bank, id: DEFAULT_ACCOUNT_ID, name: '松岳财富' }, bank]);
  storeSyncedItems({ db, batch, uid }, 'trades', trades);
  storeSyncedItems({ db, batch, uid }, 'plans', trades.slice(0, 1).map(samplePlan));
  batch.set(db.doc(paths.watchlist(uid)), await sampleWatchlist(db, codes));
  await batch
    .set(db.doc(alertPaths.subscriptions(uid)), { managers: true, dividends: true } satisfies AlertSubscriptions)
    .commit();
}
