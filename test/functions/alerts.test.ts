import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { markNewConditions, sendAlerts } from '@/backend/user/alerts/send';
import { newUser } from '@/backend/user/ensureUser';
import { alertPaths } from '@/core/user/alerts/subscriptions';
import { collectionPaths, toItemDoc } from '@/core/ledger/sync/stored';
import { packCurve } from '@/core/market/packedCurve';
import { paths } from '@/core/common/documents/paths';
import { SMALL_FEED_NOW_MS, smallFeed } from '../support/feeds';
import { buy, sell } from '../support/trades';
import { importedMarket } from './support/market';
import { member, serverOf } from './support/clients';

const ABOUT_FUNDS = { managers: true, dividends: true };
const bought = buy('2024-01-02', { units: 100, nav: 1.5 });

// The fund split in two between the buy and the sells.
const PEOPLE = {
  holder: { subscriptions: ABOUT_FUNDS, trades: [bought, sell('2024-03-04', { units: 100, nav: 1 })] },
  soldOut: { subscriptions: ABOUT_FUNDS, trades: [bought, sell('2024-03-04', { units: 200, nav: 1 })] },
  watcher: { subscriptions: { dividends: true, managers: false }, codes: ['000001'] },
  timer: { subscriptions: { fearGreed: true, indexLevels: ['pe:20:000300', 'pb:20:000300', 'pe:20:gone'] } },
  silent: { trades: [bought], codes: ['000001'] },
  closed: { subscriptions: ABOUT_FUNDS, codes: ['000001'] },
};

const FUND_NEWS = {
  'nav/000001.csv': `${smallFeed['nav/000001.csv']}000001,2024-03-05,0.95,2.1,0.05,\n`,
  'tenures.csv': `${smallFeed['tenures.csv']}m2,000001,2024-03-05,\n`,
};

async function toldIn(db) {
  const { docs } = await db.collectionGroup('inbox').get();
  return docs.map((notice) => `${notice.ref.parent.parent.id} ${notice.get('news.about')}`).sort();
}

async function seedUser(db, uid, { subscriptions, trades = [], codes = [] }) {
  await db.doc(paths.user(uid)).set(newUser(uid, uid));
  await db.doc(paths.watchlist(uid)).set({ codes });
  if (subscriptions) await db.doc(alertPaths.subscriptions(uid)).set(subscriptions);
  for (const [index, item] of trades.entries()) {
    const edit = { item, deleted: false, editId: 'edit', editedAtMs: 0, overwritten: [] };
    await db
      .doc(`${collectionPaths.items(uid, 'trades')}/${item.id}`)
      .set(toItemDoc(edit, { userId: uid, rev: index + 1 }, Timestamp.fromMillis));
  }
}

test("a day's news reaches, once, exactly those who asked and whom it concerns", async () => {
  const market = await importedMarket();
  const { db } = market;
  const send = () => sendAlerts({ db, clock: () => SMALL_FEED_NOW_MS });
  const setFearGreed = (reading) =>
    db.doc(paths.fearGreed).set({ fearGreed: packCurve({ days: [19_787], values: [reading] }, 0) });
  const told = () => toldIn(db);
  await Promise.all([setFearGreed(50), ...Object.entries(PEOPLE).map((person) => seedUser(db, ...person))]);
  await send();
  expect(await told()).toEqual([]);

  await db.doc(paths.user('closed')).update({ deleted: true });
  const marksBefore = await Promise.all(['holder', 'closed'].map((uid) => market.read(alertPaths.marks(uid))));
  market.deliver({
    ...FUND_NEWS,
    'index_days.csv': `${smallFeed['index_days.csv']}000300,2024-03-05,4100,9,1.4\n`,
  });
  await market.run();
  await setFearGreed(12);
  await send();
  const all = ['holder dividend', 'holder manager', 'timer fearGreed', 'timer index', 'watcher dividend'];
  expect(await told()).toEqual(all);
  expect(await market.read(alertPaths.marks('closed'))).toEqual(marksBefore[1]);

  // As if the run had been cut off before it moved the marks.
  await db.doc(alertPaths.marks('holder')).set(marksBefore[0]);
  await send();
  expect(await told()).toEqual(all);
});

test('a fund that is watched or bought between two runs has its next dividend and manager told', async () => {
  const market = await importedMarket();
  const server = { db: market.db, clock: () => SMALL_FEED_NOW_MS };
  const people = { watcher: { codes: ['000001'] }, buyer: { trades: [bought] } };
  for (const uid of Object.keys(people)) await seedUser(server.db, uid, { subscriptions: ABOUT_FUNDS });
  await sendAlerts(server);
  for (const [uid, funds] of Object.entries(people)) {
    await seedUser(server.db, uid, funds);
    await markNewConditions(server, uid);
  }
  market.deliver(FUND_NEWS);
  await market.run();
  // Another trade, before the run, must not pass the news off as already seen.
  await markNewConditions(server, 'buyer');
  await sendAlerts(server);
  expect(await toldIn(server.db)).toEqual(['buyer dividend', 'buyer manager', 'watcher dividend', 'watcher manager']);
});

test.each([
  ['watching a fund', (uid) => [paths.watchlist(uid), { codes: ['000002'] }]],
  ['a flush of trades', (uid) => [collectionPaths.counter(uid, 'trades'), { rev: 1 }]],
])('%s starts the function that marks how things stand', async (_, writeOf) => {
  const [{ db }, { uid }] = [serverOf(), await member()];
  const marks = db.doc(alertPaths.marks(uid));
  const isMarked = async () => !(await marks.get()).get('packed').includes('unfollowed');
  for (const [path, fields] of [[alertPaths.subscriptions(uid), ABOUT_FUNDS], writeOf(uid)]) {
    await marks.set({ packed: JSON.stringify({ marks: { unfollowed: 1 } }) });
    await db.doc(path).set(fields);
    await expect.poll(isMarked).toBe(true);
  }
});
