import { Timestamp } from 'firebase/firestore';
import { alertPaths } from '@/core/user/alerts/subscriptions';
import { MAX_PER_FLUSH } from '@/core/ledger/sync/merge';
import { collectionPaths, toItemDoc } from '@/core/ledger/sync/stored';
import { buy, planOf } from '../../support/trades';
import { OWNER, READING_OWNERS } from '../support/access';

const ITEMS = {
  trades: buy('2024-03-01', { amount: 100, nav: 1 }),
  accounts: { name: '支付宝' },
  plans: planOf(),
};

export function itemDoc(name, userId, id, rev, now = Timestamp.fromMillis(0)) {
  const edit = { item: { ...ITEMS[name], id }, deleted: false, editId: 'edit', overwritten: [] };
  return toItemDoc(edit, { userId, rev }, () => now);
}

const OWNED = { get: READING_OWNERS, create: OWNER };

// An item's update needs its counter's too, so ledger.test.ts has the update that is allowed.
const BOOK_ROWS = Object.keys(ITEMS).flatMap((name) => [
  {
    ...OWNED,
    path: (uid) => `${collectionPaths.items(uid, name)}/one`,
    doc: (uid, now) => itemDoc(name, uid, 'one', 1, now),
    given: (uid, now) => ({ [collectionPaths.counter(uid, name)]: { rev: 0, at: now } }),
    beside: (uid, now) => ({ [collectionPaths.counter(uid, name)]: { rev: 1, at: now, room: 0, addedIds: ['one'] } }),
    list: READING_OWNERS,
    pageSize: MAX_PER_FLUSH,
  },
  {
    ...OWNED,
    path: (uid) => collectionPaths.counter(uid, name),
    doc: (_, now) => ({ rev: 0, at: now, room: 5, addedIds: [] }),
    list: READING_OWNERS,
    pageSize: 3,
    update: OWNER,
  },
]);

export default [
  ...BOOK_ROWS,
  {
    ...OWNED,
    path: alertPaths.subscriptions,
    quota: 'alerts',
    doc: () => ({ dividends: true, indexLevels: ['pe:20:000300'] }),
    update: OWNER,
  },
  { path: alertPaths.marks, doc: () => ({ packed: '{}' }) },
];
