import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, limit, query, setDoc } from 'firebase/firestore';
import { test } from 'vitest';
import { serverPaths } from '@/backend/documents';
import { NEWS_PAGE_SIZE } from '@/core/market/news';
import { paths } from '@/core/paths';
import { rulesWorld, STRANGERS } from './world';

const { as, seed } = rulesWorld('market');

const PUBLIC = [
  paths.status,
  paths.calendar,
  paths.fearGreed,
  paths.index('000300'),
  paths.manager('m1'),
  paths.stockHolders('600519', 0),
  paths.institution('linhai'),
  paths.catalogueShards[0],
  paths.estimateShard('01'),
  paths.fund('000001'),
  paths.navHistory('000001'),
  paths.navRecent('000001'),
];
const CLOSED = [
  serverPaths.lease('nightly'),
  serverPaths.fundSource('000001'),
  `${serverPaths.checkpoint('nav')}/0`,
  `${serverPaths.source('holdings')}/0`,
  'purchases/one',
  'users/other/entitlements/course',
];

test.each(PUBLIC)('anyone reads %s by name, and nobody lists its collection', async (path) => {
  await assertSucceeds(getDoc(doc(as('guest'), path)));
  await assertFails(getDocs(query(doc(as('guest'), path).parent, limit(1))));
});

test.each([...PUBLIC, ...CLOSED, paths.newsItem('one'), `${serverPaths.reports}/one`])(
  'no client creates, changes or deletes %s',
  async (path) => {
    for (const who of STRANGERS) await assertFails(setDoc(doc(as(who), path), { packed: '[]' }));
    await seed(path, { packed: '' });
    for (const who of STRANGERS) {
      await assertFails(setDoc(doc(as(who), path), { packed: '[]' }));
      await assertFails(deleteDoc(doc(as(who), path)));
    }
  },
);

test('anyone reads the news, a page at a time', async () => {
  const page = (size) => getDocs(query(collection(as('guest'), paths.news), limit(size)));
  await assertSucceeds(Promise.all([page(NEWS_PAGE_SIZE), getDoc(doc(as('guest'), paths.newsItem('one')))]));
  await assertFails(page(NEWS_PAGE_SIZE + 1));
});

test.each(CLOSED)('no client reads %s', async (path) => {
  for (const who of STRANGERS) await assertFails(getDoc(doc(as(who), path)));
});

test('a moderator reads import reports a page at a time, and a demoted one with an old token does not', async () => {
  const page = (who, size) => getDocs(query(collection(as(who), serverPaths.reports), limit(size)));
  const one = (who) => getDoc(doc(as(who), serverPaths.reports, 'one'));
  await assertSucceeds(Promise.all([page('moderator', 20), one('moderator')]));
  await assertFails(page('moderator', 21));
  for (const who of ['guest', 'other', 'demoted'])
    await Promise.all([assertFails(page(who, 20)), assertFails(one(who))]);
});
