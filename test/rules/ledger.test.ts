import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  writeBatch,
} from 'firebase/firestore';
import { beforeEach, test } from 'vitest';
import { MOST_TRADES_PER_FLUSH } from '@/core/ledger/merge';
import { toTradeDoc } from '@/core/ledger/storedTrades';
import { MOST_NAV_E4, MOST_TRADE_FEN, MOST_TRADE_UNITS_E2 } from '@/core/ledger/trade';
import { paths } from '@/core/paths';
import { buy } from '../support/trades';
import { rulesWorld, STRANGERS } from './world';

const { as, seed } = rulesWorld('ledger');

function tradeDoc(userId, id, rev) {
  const edit = {
    trade: buy('2024-03-01', { amount: 100, nav: 1, id }),
    deleted: false,
    editId: 'edit',
    editedAtMs: 0,
    overwritten: [],
  };
  return toTradeDoc(edit, { userId, rev }, Timestamp.fromMillis);
}

function flush(who, uid, { id = 'new', fields = {} } = {}) {
  const db = as(who);
  return writeBatch(db)
    .set(doc(db, paths.trades(uid), id), { ...tradeDoc(uid, id, 2), ...fields })
    .set(doc(db, paths.tradeCounter(uid)), { rev: 2, at: serverTimestamp() })
    .commit();
}

const readsOf = (who, uid, size = MOST_TRADES_PER_FLUSH) => [
  getDocs(query(collection(as(who), paths.trades(uid)), limit(size))),
  getDoc(doc(as(who), paths.trades(uid), 'old')),
  getDoc(doc(as(who), paths.tradeCounter(uid))),
];

beforeEach(async () => {
  const seedLedger = (uid) => [
    seed(paths.tradeCounter(uid), { rev: 1, at: Timestamp.now() }),
    seed(`${paths.trades(uid)}/old`, tradeDoc(uid, 'old', 1)),
  ];
  await Promise.all(['owner', 'banned', 'pardoned', 'deleted'].flatMap(seedLedger));
});

test('an owner reads their ledger, a page at a time', async () => {
  await assertSucceeds(Promise.all(readsOf('owner', 'owner')));
  await assertFails(Promise.all(readsOf('owner', 'owner', MOST_TRADES_PER_FLUSH + 1)));
  await assertFails(getDocs(collection(as('owner'), paths.trades('owner'))));
});

test.each(STRANGERS)("%s neither reads nor writes another's ledger", async (who) => {
  await Promise.all(readsOf(who, 'owner').map(assertFails));
  await assertFails(getDocs(query(collectionGroup(as(who), 'trades'), limit(1))));
  for (const id of ['new', 'old']) await assertFails(flush(who, 'owner', { id }));
});

test('a banned user reads but does not write until the ban ends, and a deleted one does neither', async () => {
  await assertSucceeds(Promise.all(readsOf('banned', 'banned')));
  await assertFails(flush('banned', 'banned'));
  await assertSucceeds(flush('pardoned', 'pardoned'));
  await Promise.all([...readsOf('deleted', 'deleted'), flush('deleted', 'deleted')].map(assertFails));
});

test.each([
  {},
  { units: null, nav: null },
  { type: 'sell', amount: null, nav: null },
  { type: 'dividend', units: 0, nav: null },
  { amount: MOST_TRADE_FEN, units: MOST_TRADE_UNITS_E2, nav: MOST_NAV_E4 },
  { overwritten: ['one', 'two'] },
])('an owner stores a trade with %j', async (fields) => {
  await assertSucceeds(flush('owner', 'owner', { fields }));
});

test.each([
  { userId: 'other' },
  { id: 'another' },
  { note: 'an unknown field' },
  { fundCode: '1' },
  { type: 'gift' },
  { date: '2024-13-01' },
  { afterCutoff: 'no' },
  { amount: 100.5 },
  { amount: -1 },
  { amount: MOST_TRADE_FEN + 1 },
  { amount: null, units: null },
  { units: 0 },
  { units: MOST_TRADE_UNITS_E2 + 1 },
  { nav: 0 },
  { fee: -1 },
  { deleted: 1 },
  { createdAt: 'today' },
  { editId: 'x'.repeat(65) },
  { editedAt: Timestamp.fromDate(new Date('2100-01-01')) },
  { overwritten: ['x'.repeat(1000)] },
  { overwritten: new Array(11).fill('x') },
  { rev: 1 },
  { rev: 3 },
])('an owner cannot store a trade with bad field %#', async (fields) => {
  await assertFails(flush('owner', 'owner', { fields }));
});

test('a trade becomes a tombstone, and is never removed', async () => {
  await assertFails(deleteDoc(doc(as('owner'), paths.trades('owner'), 'old')));
  await assertSucceeds(flush('owner', 'owner', { id: 'old', fields: { deleted: true } }));
});

test('a trade is not written without the counter', async () => {
  await assertFails(setDoc(doc(as('owner'), paths.trades('owner'), 'new'), tradeDoc('owner', 'new', 2)));
});

test("a counter only advances, by at most one flush, at the server's time, and only by its owner", async () => {
  const count = (who, uid, rev, at = serverTimestamp()) => setDoc(doc(as(who), paths.tradeCounter(uid)), { rev, at });
  for (const rev of [0, 2 + MOST_TRADES_PER_FLUSH]) await assertFails(count('owner', 'owner', rev));
  await assertFails(count('owner', 'owner', 2, Timestamp.now()));
  await assertFails(deleteDoc(doc(as('owner'), paths.tradeCounter('owner'))));
  await assertSucceeds(count('owner', 'owner', 1 + MOST_TRADES_PER_FLUSH));
  await assertFails(count('owner', 'other', 0));
  await assertSucceeds(count('other', 'other', 0));
});
