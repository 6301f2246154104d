import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { readDoc } from '@/backend/common/documents';
import { queryOf } from '@/backend/common/queries';
import { addCard } from '@/backend/community/evidence';
import { listPost } from '@/backend/community/listing';
import { indexPerson } from '@/backend/community/people';
import { copyLogEntry } from '@/backend/community/portfolioEvents';
import { upgradeCommunity } from '@/backend/community/upgrade';
import { epochDay } from '@/core/common/dates';
import { bindQuery } from '@/core/common/documents/queryShape';
import { communityQueries } from '@/core/community/queries';
import { searchKeyOf } from '@/core/community/text';
import { unpackCurve } from '@/core/market/packedCurve';
import { CIRCLE, postDocs, postOf } from '../support/community';
import { storedInFirestore } from '../support/fixtures';
import { newCommunity } from './support/community';
import { importedMarket } from './support/market';

const TAGS = ['fund/000001/松岳成长', 'fund/000002/柏川现金宝', 'manager/m1/王磊'];

test('the server works out a card from the stored market, once, and gives none for inputs with no result', async () => {
  const { db } = await importedMarket();
  async function cardOf(id, evidence) {
    const post = postOf(id, 'ann', new Date(), { evidence });
    await db.doc(`posts/${id}`).set(post, { merge: true });
    await addCard(db, post);
    return (await readDoc(db, `posts/${id}`)).card;
  }
  const backtest = { kind: 'backtest', mix: '000001:100', from: '2023-08-01', to: '2024-01-02', rebalance: 'none' };
  const card = await cardOf('p', backtest);
  expect(card.figures.return).toBeCloseTo(1.5 / 1.2 - 1);
  expect(card.mix).toEqual([{ name: '松岳成长股票', weightBp: 10_000 }]);
  expect(await cardOf('p', { ...backtest, to: '2024-03-04' })).toEqual(card);

  const sinceManager = await cardOf('manager', { kind: 'funds', fundCodes: ['000001'], period: 'manager' });
  expect(unpackCurve(sinceManager.lines[0].curve).days[0]).toBe(epochDay('2024-01-02'));

  const withoutResult = [
    { ...backtest, mix: '999999:100' },
    { ...backtest, mix: '000001:250' },
    { ...backtest, to: '2024-02-31' },
    { kind: 'portfolio', ownerId: 'ann', portfolioId: 'private' },
  ];
  for (const [place, evidence] of withoutResult.entries()) expect(await cardOf(`p${place}`, evidence)).toBeNull();
});

test('a post is listed under what it tags, except in a closed circle', async () => {
  const { db, put } = await newCommunity();
  await put({
    'circles/fund-000002': { ...CIRCLE, id: 'fund-000002', isClosed: true },
    ...postDocs('p', 'ann', new Date(), { tags: TAGS }),
  });
  expect((await listPost(db, 'p')).listedIn).toEqual([CIRCLE.id, 'fund-000001', 'managers/m1']);
});

test("a planner's name is reserved while they are one, also against full-width letters", async () => {
  const { db, read, all } = await newCommunity();
  const change = (uid, fields) =>
    db
      .doc(`users/${uid}`)
      .update(fields)
      .then(() => indexPerson(db, uid, { isRenamed: true }));
  await change('ann', { role: 'planner', displayName: 'Zhou Heng' });
  await change('bo', { displayName: 'Ｚｈｏｕ Ｈｅｎｇ' });
  expect((await read('users/bo')).displayName).not.toMatch(/Ｚｈｏｕ/);
  expect(await all('reservedNames')).toEqual([{ userId: 'ann' }]);
  await change('ann', { role: 'investor' });
  expect(await all('reservedNames')).toEqual([]);
});

test("a private portfolio's log never reaches the Following feed", async () => {
  const { db, put, all } = await newCommunity();
  const path = 'users/ann/portfolios/mix/rebalances/1';
  await put({
    'users/ann/portfolios/mix': { isPublic: false },
    [path]: { seq: 1, before: {}, after: {}, at: new Date() },
  });
  await copyLogEntry(db, path);
  expect(await all('portfolioEvents')).toEqual([]);
});

test("what 0.2.1 stored is found by today's queries after the upgrade, and a tagged post reaches its fund", async () => {
  const { db, put, read } = await newCommunity();
  const stored = storedInFirestore('v2', Timestamp.fromMillis);
  const postPath = 'posts/share-classes';
  await put({
    ...stored,
    [postPath]: { ...stored[postPath], tags: TAGS },
    'funds/000001': { code: '000001', name: '松岳成长' },
  });
  await upgradeCommunity(db);

  const found = async (name, values, parent) =>
    (
      await queryOf(
        db,
        bindQuery(communityQueries[name], { status: 'visible', deleted: false, ...values }, parent),
      ).get()
    ).docs.map(({ id }) => id);
  for (const listedIn of ['fund-000001', 'managers/m1'])
    expect(await found('hotListedIn', { listedIn })).toEqual(['share-classes']);
  expect(await read('circles/fund-000001')).toMatchObject({ postCount: 1 });
  expect(await found('newest', { circleId: 'index-funds' })).toEqual(['tips']);
  expect(await found('threads', {}, postPath)).toEqual(['r0']);
  expect(await found('peopleByName', { searchKey: searchKeyOf('zho') })).toEqual(['zhou']);
  expect(await found('planners', { role: 'planner' })).toEqual(['zhou']);
  expect(await found('portfolioEventsOf', { authorId: ['zhou'] })).toHaveLength(4);
  expect((await read('users/lin/lists/following')).followedIds).toContain('zhou');
});
