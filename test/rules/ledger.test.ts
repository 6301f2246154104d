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
import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { MAX_PER_FLUSH } from '@/core/ledger/sync/merge';
import { collectionPaths } from '@/core/ledger/sync/stored';
import { MAX_NAV_E4, MAX_TRADE_FEN, MAX_TRADE_UNITS_E2 } from '@/core/ledger/model/trade';
import { itemDoc } from './table/ledger';
import { rulesDatabase, STRANGERS } from './support/database';

const { as, seedAll } = rulesDatabase();

const COLLECTION_NAMES = Object.keys(COLLECTIONS);

function flush(who, uid, { name = 'trades', id = 'new', fields = {}, without, counter } = {}) {
  const db = as(who);
  const { [without]: _, ...item } = { ...itemDoc(name, uid, id, 2), ...fields };
  return writeBatch(db)
    .set(doc(db, collectionPaths.items(uid, name), id), item)
    .set(doc(db, collectionPaths.counter(uid, name)), {
      rev: 2,
      at: serverTimestamp(),
      room: 0,
      addedIds: [id],
      ...counter,
    })
    .commit();
}

const readsOf = (who, uid, size = MAX_PER_FLUSH) => [
  getDocs(query(collection(as(who), collectionPaths.items(uid, 'trades')), limit(size))),
  getDoc(doc(as(who), collectionPaths.items(uid, 'trades'), 'old')),
  getDoc(doc(as(who), collectionPaths.counter(uid, 'trades'))),
];

beforeEach(async () => {
  const collectionOf = (uid, name) => [
    [collectionPaths.counter(uid, name), { rev: 1, at: Timestamp.now() }],
    [`${collectionPaths.items(uid, name)}/old`, itemDoc(name, uid, 'old', 1)],
  ];
  const users = ['owner', 'banned', 'pardoned', 'deleted'];
  await seedAll(
    Object.fromEntries(users.flatMap((uid) => COLLECTION_NAMES.flatMap((name) => collectionOf(uid, name)))),
  );
});

test('an owner reads their ledger, a page at a time', async () => {
  await assertSucceeds(Promise.all(readsOf('owner', 'owner')));
  await assertFails(Promise.all(readsOf('owner', 'owner', MAX_PER_FLUSH + 1)));
  await assertFails(getDocs(collection(as('owner'), collectionPaths.items('owner', 'trades'))));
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
  { amount: MAX_TRADE_FEN, units: MAX_TRADE_UNITS_E2, nav: MAX_NAV_E4 },
  { overwritten: ['one', 'two'] },
  { accountId: 'bank', isOpening: true, importedAt: 1_709_606_101_000 },
  { schema: 2, units: null, nav: null, fee: null },
  { type: 'sell', amount: null, units: null, isSellAll: true },
  { amount: null, units: null, switchId: 'sold' },
  { type: 'sell', amount: null, isAdjustment: true },
  { type: 'dividend', amount: 0, units: 0 },
  { type: 'dividend', amount: null, units: null, dividendChoice: 'reinvest' },
  { isOpening: true, boughtOn: '2023-01-03' },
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
  { amount: MAX_TRADE_FEN + 1 },
  { amount: null, units: null },
  { units: 0 },
  { units: MAX_TRADE_UNITS_E2 + 1 },
  { nav: 0 },
  { fee: -1 },
  { deleted: 1 },
  { createdAt: 'today' },
  { editId: 'x'.repeat(65) },
  { editedAt: Timestamp.fromDate(new Date('2100-01-01')) },
  { overwritten: ['x'.repeat(1000)] },
  { overwritten: new Array(11).fill('x') },
  { accountId: '' },
  { accountId: null },
  { importedAt: 'today' },
  { isOpening: 'yes' },
  { isOpening: true, type: 'sell' },
  { amount: 0 },
  { schema: 3 },
  { isSellAll: true },
  { switchId: '' },
  { switchId: 'sold', type: 'dividend' },
  { isAdjustment: true },
  { dividendChoice: 'cash' },
  { type: 'dividend', dividendChoice: 'both' },
  { boughtOn: '2023-01-03' },
  { isOpening: true, boughtOn: 'long ago' },
  { rev: 1 },
  { rev: 3 },
])('an owner cannot store a trade with bad field %#', async (fields) => {
  await assertFails(flush('owner', 'owner', { fields }));
});

test('a trade may have no account, as in the first stored format, and may lack nothing else', async () => {
  for (const without of ['fee', 'nav', 'deleted', 'createdAt']) await assertFails(flush('owner', 'owner', { without }));
  await assertSucceeds(flush('owner', 'owner', { without: 'accountId' }));
});

test.each([
  [
    'accounts',
    [
      { name: ' ' },
      { name: '长'.repeat(31) },
      { name: 1 },
      { balance: 1 },
      { name: '' },
      { buyFeeShareBp: 10_001 },
      { targetMix: '000001:60%' },
      { targetPortfolio: 'users/zhou' },
      { targetSinceMs: 'today' },
      { rev: 1 },
    ],
  ],
  [
    'plans',
    [
      { fundCode: '1' },
      { accountId: '' },
      { amount: 0 },
      { fee: 100_000 },
      { every: 'daily' },
      { from: 'soon' },
      { pausedOn: true },
      { earlierTerms: 'any text' },
      { earlierTerms: '1'.repeat(12_001) },
      { note: '' },
      { rev: 1 },
    ],
  ],
])('an owner cannot store %s with bad fields', async (name, cases) => {
  for (const fields of cases) await assertFails(flush('owner', 'owner', { name, fields }));
});

test('the default account takes a discount with no name, and a plan its earlier terms with no fee', async () => {
  await assertSucceeds(
    flush('owner', 'owner', { name: 'accounts', id: 'default', fields: { name: '', buyFeeShareBp: 10_000 } }),
  );
  await assertSucceeds(
    flush('owner', 'owner', { name: 'plans', fields: { fee: null, earlierTerms: '2024-03-15:50000::default' } }),
  );
});

test.each([{ targetMix: '000001:6000,000002:4000' }, { targetPortfolio: 'zhou~mix' }])(
  'an account takes the target %o',
  async (target) => {
    await assertSucceeds(
      flush('owner', 'owner', { name: 'accounts', fields: { ...target, targetSinceMs: Date.now() } }),
    );
  },
);

test("an account's name may be 30 Chinese characters", async () => {
  await assertSucceeds(flush('owner', 'owner', { name: 'accounts', fields: { name: '长'.repeat(30) } }));
});

test.each(COLLECTION_NAMES)('one of the %s becomes a tombstone, and is never removed', async (name) => {
  await assertFails(deleteDoc(doc(as('owner'), collectionPaths.items('owner', name), 'old')));
  await assertSucceeds(flush('owner', 'owner', { name, id: 'old', fields: { deleted: true } }));
});

test.each(COLLECTION_NAMES)(
  'one of the %s that is added takes room, of which there is as much as the app says',
  async (name) => {
    const room = COLLECTIONS[name].maxItems - 2;
    for (const counter of [{ addedIds: [] }, { addedIds: ['another'] }, { room: room + 1 }, { countedRev: 2 }])
      await assertFails(flush('owner', 'owner', { name, counter }));
    await assertSucceeds(flush('owner', 'owner', { name, counter: { room } }));
  },
);

test.each([
  ['is full', { rev: 1, room: 0 }],
  ['0.2.1 let past the limit', { rev: 10_200 }],
])('a ledger that %s takes edits and deletions, but nothing new or brought back', async (_, stored) => {
  await seedAll({ [collectionPaths.counter('owner', 'trades')]: stored });
  const write = (step, id, fields, counter) => {
    const rev = stored.rev + step;
    return flush('owner', 'owner', { id, fields: { ...fields, rev }, counter: { rev, addedIds: [], ...counter } });
  };
  await assertSucceeds(write(1, 'old', { fee: 5 }));
  await assertSucceeds(write(2, 'old', { deleted: true }));
  for (const id of ['new', 'old'])
    for (const counter of [{}, { addedIds: [id] }, { addedIds: [id], room: -1 }])
      await assertFails(write(3, id, {}, counter));
});

test('the default account can be named when there is no room for another', async () => {
  await seedAll({ [collectionPaths.counter('owner', 'accounts')]: { rev: 1, room: 0 } });
  const add = (id) => flush('owner', 'owner', { name: 'accounts', id, counter: { addedIds: [] } });
  await assertFails(add('bank'));
  await assertSucceeds(add('default'));
});

test('a write cannot drop the edits that were overwritten before it', async () => {
  const old = { ...itemDoc('trades', 'owner', 'old', 1), overwritten: ['lost'] };
  await seedAll({ [`${collectionPaths.items('owner', 'trades')}/old`]: old });
  await assertFails(flush('owner', 'owner', { id: 'old' }));
  await assertSucceeds(flush('owner', 'owner', { id: 'old', fields: { overwritten: ['lost'] } }));
});

test('a full flush of the trades with the most fields stays within the 1,000 expressions that rules may evaluate', async () => {
  const longId = (name) => String(name).padEnd(64, 'x');
  const ids = Array.from({ length: MAX_PER_FLUSH }, (_, place) => longId(place));
  const items = collectionPaths.items('pardoned', 'trades');
  const fields = {
    accountId: longId('account'),
    importedAt: 1,
    schema: 2,
    isOpening: true,
    boughtOn: '2023-01-03',
    switchId: longId('switch'),
    overwritten: ids.slice(0, 10),
  };
  const db = as('pardoned');
  const counter = { rev: 1 + ids.length, at: serverTimestamp(), room: 0, addedIds: ids.slice(1) };
  const batch = writeBatch(db).set(doc(db, collectionPaths.counter('pardoned', 'trades')), counter);
  ['old', ...ids.slice(1)].forEach((id, place) =>
    batch.set(doc(db, items, id), { ...itemDoc('trades', 'pardoned', id, 2 + place), ...fields }),
  );
  await assertSucceeds(batch.commit());
});

test('a trade is not written without the counter', async () => {
  await assertFails(
    setDoc(doc(as('owner'), collectionPaths.items('owner', 'trades'), 'new'), itemDoc('trades', 'owner', 'new', 2)),
  );
});

test("a counter only advances, by at most one flush, at the server's time, and only by its owner", async () => {
  const count = (who, uid, rev, at = serverTimestamp()) =>
    setDoc(doc(as(who), collectionPaths.counter(uid, 'trades')), { rev, at, room: 0, addedIds: [] });
  for (const rev of [0, 2 + MAX_PER_FLUSH]) await assertFails(count('owner', 'owner', rev));
  await assertFails(count('owner', 'owner', 2, Timestamp.now()));
  await assertFails(deleteDoc(doc(as('owner'), collectionPaths.counter('owner', 'trades'))));
  await assertSucceeds(count('owner', 'owner', 1 + MAX_PER_FLUSH));
  await assertFails(count('owner', 'other', 0));
  await assertSucceeds(count('other', 'other', 0));
  await assertFails(
    setDoc(doc(as('owner'), collectionPaths.counter('owner', 'posts')), {
      rev: 0,
      at: serverTimestamp(),
      room: 0,
      addedIds: [],
    }),
  );
});
