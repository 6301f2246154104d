import { Timestamp } from 'firebase-admin/firestore';
import { doc, setDoc } from 'firebase/firestore/lite';
import { expect, test } from 'vitest';
import { sendAlerts } from '@/backend/user/alerts/send';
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
  const told = async () =>
    (await db.collectionGroup('inbox').get()).docs
      .map((notice) => `${notice.ref.parent.parent.id} ${notice.get('news.about')}`)
      .sort();
  await Promise.all([setFearGreed(50), ...Object.entries(PEOPLE).map((person) => seedUser(db, ...person))]);
  await send();
  expect(await told()).toEqual([]);

  await db.doc(paths.user('closed')).update({ deleted: true });
  const marksBefore = await Promise.all(['holder', 'closed'].map((uid) => market.read(alertPaths.marks(uid))));
  market.deliver({
    'nav/000001.csv': `${smallFeed['nav/000001.csv']}000001,2024-03-05,0.95,2.1,0.05,\n`,
    'tenures.csv': `${smallFeed['tenures.csv']}m2,000001,2024-03-05,\n`,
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

test('asking for an alert marks at once how things stand', async () => {
  const { db, uid } = await member();
  await setDoc(doc(db, alertPaths.subscriptions(uid)), ABOUT_FUNDS);
  const marks = serverOf().db.doc(alertPaths.marks(uid));
  await expect.poll(async () => (await marks.get()).exists, { timeout: 45_000 }).toBe(true);
});
