import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import { expect, test } from 'vitest';
import { QUERY_SHAPES, UNINDEXED } from '@/backend/access/declared';
import { assembleRules } from '@/backend/access/rules';
import { PAGE_SIZE } from '@/core/common/documents/queryShape';
import { EVERYONE } from './support/access';
import { ROWS } from './support/rows';
import { rulesDatabase } from './support/database';

const { as, seedAll } = rulesDatabase();

const EARLIER = Timestamp.fromMillis(Date.now() - 60_000);

const page = (from, row, uid, more = 0) =>
  getDocs(query(from, ...row.where(uid).map((filter) => where(...filter)), limit((row.pageSize ?? PAGE_SIZE) + more)));

const OPERATIONS = {
  get: (db, row, uid) => getDoc(doc(db, row.path(uid))),
  list: (db, row, uid) => page(doc(db, row.path(uid)).parent, row, uid),
  listTooMany: (db, row, uid) => page(doc(db, row.path(uid)).parent, row, uid, 1),
  group: (db, row, uid) => page(collectionGroup(db, row.path(uid).split('/').at(-2)), row, uid),
  update(db, row, uid) {
    const batch = writeBatch(db).update(doc(db, row.path(uid)), (row.change ?? row.doc)(uid, serverTimestamp()));
    for (const [path, data] of Object.entries(row.quota ? row.beside(uid) : {})) batch.set(doc(db, path), data);
    return batch.commit();
  },
  remove: (db, row, uid) => deleteDoc(doc(db, row.path(uid))),
  create(db, row, uid) {
    const [batch, now] = [writeBatch(db), serverTimestamp()];
    for (const [path, data] of Object.entries({ [row.path(uid)]: row.doc(uid, now), ...row.beside(uid, now) }))
      batch.set(doc(db, path), data);
    return batch.commit();
  },
};

const isAllowed = (operation) =>
  operation.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function allowedOperations(row, who) {
  const uid = ['banned', 'deleted'].includes(who) ? who : 'owner';
  const seedRow = (data) => seedAll({ ...row.given(uid, EARLIER), [row.path(uid)]: data });
  const tries = async (operation) => ((await isAllowed(OPERATIONS[operation](as(who), row, uid))) ? [operation] : []);

  await seedRow(row.doc(uid, EARLIER));
  const allowed = await Promise.all(['get', 'list', 'listTooMany', 'group'].map(tries));
  allowed.push(await tries('update'));
  if (allowed.flat().includes('update')) await seedRow(row.doc(uid, EARLIER));
  allowed.push(await tries('remove'));
  await seedAll(Object.fromEntries(Object.keys(row.beside(uid, EARLIER)).map((path) => [path, null])));
  await seedRow(null);
  return [...allowed, await tries('create')].flat();
}

test.each(ROWS.map((row) => [`${row.path('{uid}')} ${row.when ?? ''}`, row]))(
  'who may do what to %s',
  async (_, row) => {
    const [found, wanted] = [{}, {}];
    for (const who of EVERYONE) {
      found[who] = await allowedOperations(row, who);
      wanted[who] = Object.keys(OPERATIONS).filter((operation) => row[operation]?.includes(who));
    }
    expect(found).toEqual(wanted);
  },
);

test('every collection that the rules or the indexes name has a row', () => {
  const matched = [...assembleRules('backend/rules').matchAll(/match (\/\S+) \{/g)].slice(1).flatMap(([, path]) =>
    path
      .replace('/{path=**}', '')
      .split('/')
      .filter((_, index) => index % 2 === 1),
  );
  const named = [...matched, ...QUERY_SHAPES.map((shape) => shape.collection), ...Object.keys(UNINDEXED)];
  const covered = ROWS.map((row) => row.path('uid').split('/').at(-2));
  expect([...new Set(named)].filter((name) => !name.startsWith('{') && !covered.includes(name))).toEqual([]);
});
