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
  updateDoc,
} from 'firebase/firestore';
import { test } from 'vitest';
import { paths } from '@/core/common/documents/paths';
import { equalWeightsBp } from '@/core/portfolios/mix';
import { draftOf, MAX_PORTFOLIO_NAME_LENGTH } from '@/core/portfolios/portfolio';
import { PAGE_SIZE } from '@/core/common/documents/queryShape';
import { rulesDatabase, STRANGERS } from './support/database';

const { as, seed } = rulesDatabase();

const request = {
  mix: [{ fundCode: '000001', weight: 10_000 }],
  from: '2021-03-01',
  to: '2024-03-01',
  rebalance: 'yearly',
};
const draft = (ownerId) => draftOf({ id: 'mix', ownerId, name: 'Steady' }, request, serverTimestamp());
const ref = (who, uid = who) => doc(as(who), paths.portfolios(uid), 'mix');
const page = (who, size) => getDocs(query(collection(as(who), paths.portfolios('owner')), limit(size)));
const evenTarget = (count) =>
  Object.fromEntries(equalWeightsBp(count).map((weight, index) => [String(100_000 + index), weight]));

test('an owner saves a draft, saves it again, renames, lists and deletes it', async () => {
  await assertSucceeds(setDoc(ref('owner'), draft('owner')));
  await assertSucceeds(setDoc(ref('owner'), draft('owner')));
  await assertSucceeds(updateDoc(ref('owner'), { name: 'Bold' }));
  await assertSucceeds(Promise.all([getDoc(ref('owner')), page('owner', PAGE_SIZE)]));
  await assertFails(page('owner', PAGE_SIZE + 1));
  await assertSucceeds(deleteDoc(ref('owner')));
  await assertSucceeds(deleteDoc(ref('owner')));
});

test.each(STRANGERS)("%s neither reads nor writes another's drafts", async (who) => {
  await assertFails(setDoc(ref(who, 'owner'), draft('owner')));
  await seed(`${paths.portfolios('owner')}/mix`, draft('owner'));
  const attempts = [
    getDoc(ref(who, 'owner')),
    page(who, 1),
    getDocs(query(collectionGroup(as(who), 'portfolios'), limit(1))),
    updateDoc(ref(who, 'owner'), { name: 'Mine' }),
    deleteDoc(ref(who, 'owner')),
  ];
  await Promise.all(attempts.map(assertFails));
});

test.each(['banned', 'deleted'])('a %s user saves no draft', async (who) => {
  await assertFails(setDoc(ref(who), draft(who)));
});

test.each([
  { target: evenTarget(10) },
  { target: { '000001': 3333, '000002': 3333, '000003': 3333 } },
  { target: { '000001': 10_001 } },
  { name: '年'.repeat(MAX_PORTFOLIO_NAME_LENGTH) },
])('a draft may have %j', async (fields) => {
  await assertSucceeds(setDoc(ref('owner'), { ...draft('owner'), ...fields }));
});

test.each([
  { target: {} },
  { target: evenTarget(11) },
  { target: { '000001': 9998 } },
  { target: { '000001': 5001, '000002': 5001 } },
  { target: { '000001': 10_000, '000002': 0 } },
  { target: { '000001': 10_001, '000002': -1 } },
  { target: { '000001': 5000.5, '000002': 4999.5 } },
  { target: { gold: 10_000 } },
  { target: { '000001,000002': 10_000 } },
  { name: '' },
  { name: 'a'.repeat(MAX_PORTFOLIO_NAME_LENGTH + 1) },
  { ownerId: 'other' },
  { id: 'another' },
  { status: 'live' },
  { isPublic: true },
  { seq: 1 },
  { baseValue: 2 },
  { followerCount: 1000 },
  { createdAt: Timestamp.fromMillis(0) },
  { backtest: { from: '2021-03-01', to: '2024-03-01', rebalance: 'daily' } },
])('a draft is neither created with, nor changed to, %j', async (fields) => {
  await assertFails(setDoc(ref('owner'), { ...draft('owner'), ...fields }));
  await seed(`${paths.portfolios('owner')}/mix`, draft('owner'));
  await assertFails(updateDoc(ref('owner'), fields));
});

test('a portfolio that is not a draft cannot be deleted or turned back into one', async () => {
  await seed(`${paths.portfolios('owner')}/mix`, { ...draft('owner'), status: 'live' });
  await assertFails(deleteDoc(ref('owner')));
  await assertFails(setDoc(ref('owner'), draft('owner')));
});
