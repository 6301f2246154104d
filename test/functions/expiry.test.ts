import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { writeDocs } from '@/backend/common/writeDocs';
import { deleteExpired } from '@/backend/expiry';
import { DAY_MS } from '@/core/common/dates';
import { SMALL_FEED_NOW_MS, smallFeed } from '../support/feeds';
import { newMarket } from './support/market';

const daysOn = (days) => () => SMALL_FEED_NOW_MS + days * DAY_MS;

test('import reports expire after 30 days, news after 90 and notices after 180, and old news does not come back', async () => {
  const { db, run, deliver } = await newMarket();
  await run('news');
  await db.doc('importReports/one').set({ atMs: SMALL_FEED_NOW_MS });
  await db.doc('users/lin/inbox/one').set({ at: Timestamp.fromMillis(SMALL_FEED_NOW_MS) });
  const all = ['importReports/one', 'news/n%2F1', 'tableSources/news/shards/n%2F1', 'users/lin/inbox/one'];
  const left = async () =>
    (await db.getAll(...all.map((path) => db.doc(path)))).filter((doc) => doc.exists).map(({ ref }) => ref.path);

  for (const [days, goneCount] of [
    [29, 0],
    [31, 1],
    [88, 1],
    [91, 3],
    [179, 3],
    [181, 4],
  ]) {
    await deleteExpired({ db, clock: daysOn(days) });
    expect(await left()).toEqual(all.slice(goneCount));
  }
  deliver({ 'news/again.csv': smallFeed['news.csv'] });
  expect([await run('news', { clock: daysOn(181) }), await left()]).toMatchObject([{ filesRead: 1 }, []]);
});

test("a large document's earlier parts are deleted once they are an hour old, and its present ones stay", async () => {
  const { db, read } = await newMarket();
  for (const letter of 'ab') await writeDocs(db, [['market/large', { text: letter.repeat(1_100_000) }]]);
  const partsLeftAt = async (nowMs) => {
    await deleteExpired({ db, clock: () => nowMs });
    return (await db.collectionGroup('parts').select().get()).size;
  };
  expect([await partsLeftAt(Date.now()), await partsLeftAt(Date.now() + DAY_MS)]).toEqual([4, 2]);
  expect((await read('market/large')).text.at(-1)).toBe('b');
});
