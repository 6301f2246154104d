import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { serverTimestamp } from 'firebase/firestore/lite';
import { expect, test } from 'vitest';
import { readDoc } from '@/backend/common/documents';
import { deliver } from '@/backend/user/notices/deliver';
import { handleLogEntry } from '@/backend/portfolios/logEntries';
import { erasePortfolios } from '@/backend/portfolios/erase';
import { handleBlocks, handleOwnerChange, handleReview } from '@/backend/portfolios/moderation';
import { openMarket } from '@/backend/common/storedMarket';
import { refreshRecord, refreshRecords, upgradeRecords } from '@/backend/portfolios/records';
import { queryOf } from '@/backend/common/queries';
import { DAY_MS, isoDate } from '@/core/common/dates';
import { paths } from '@/core/common/documents/paths';
import { publicationsPath } from '@/core/portfolios/limits';
import { portfolioPath } from '@/core/portfolios/portfolio';
import { discoverQueries, IS_LISTED, portfolioQueries } from '@/core/portfolios/queries';
import { recordPath } from '@/core/portfolios/record/record';
import { bindQuery } from '@/core/common/documents/queryShape';
import { appendLogEntry, OutdatedError, StatusChangedError } from '@/lib/portfolios/log';
import { createTranslator } from '@/locales/translator';
import { csv, SMALL_FEED_NOW_MS } from '../support/feeds';
import { storedInFirestore } from '../support/fixtures';
import { writeWithinQuota } from '@/lib/community/quota';
import { ALL_IN, asReleased, draftBy, followOf, published, SIXTY_FORTY } from '../support/portfolios';
import { importedMarket } from './support/market';
import { member, serverOf } from './support/clients';

const at = (time) => Timestamp.fromMillis(Date.parse(`2024-${time.replace(' ', 'T')}+08:00`));
const LONG_AGO = Timestamp.fromMillis(0);
const OPENING = [at('01-31 10:00'), ALL_IN];

const users = (...uids) =>
  Object.fromEntries(uids.map((uid) => [paths.user(uid), { displayName: uid, deleted: false }]));
const countIn = async (db, path) => (await db.collection(path).get()).size;
const inboxSize = (db, uid) => countIn(db, `users/${uid}/inbox`);

function storeDocs(db, ...groups) {
  const batch = db.batch();
  for (const [path, data] of groups.flatMap(Object.entries)) batch.set(db.doc(path), data);
  return batch.commit();
}

async function seedLivePortfolio(db, ownerId, steps, { followers = [], isPublic = true, id } = {}) {
  const live = published(draftBy(ownerId, LONG_AGO, { id }), steps, isPublic);
  const follows = followers.map((uid) => followOf(uid, live.portfolio, at('02-05 10:00')));
  await storeDocs(db, live.docs, users(ownerId, ...followers), Object.fromEntries(follows));
  return live;
}

test('a released draft is published and rebalanced, its follower is told, and the count follows their account', async () => {
  const [{ db }, owner, follower] = [serverOf(), await member(), await member()];
  const draft = { ...storedInFirestore('v1', Timestamp.fromMillis)['users/lin/portfolios/mix'], ownerId: owner.uid };
  const record = () => expect.poll(() => readDoc(db, recordPath(draft)));
  await db.doc(portfolioPath(draft)).set(draft);

  const publishing = { after: draft.target, note: null, isPublic: true };
  await appendLogEntry(owner.db, draft, publishing);
  await appendLogEntry(owner.db, draft, publishing);
  await expect(appendLogEntry(owner.db, draft, { ...publishing, isPublic: false })).rejects.toThrow(StatusChangedError);
  const [path, follow] = followOf(follower.uid, draft, serverTimestamp());
  await writeWithinQuota(follower.db, { uid: follower.uid, kind: 'follows', docs: { [path]: follow } });

  const live = { ...draft, status: 'live', seq: 1 };
  const race = await Promise.allSettled(
    ['From the phone', 'From the tablet'].map((note) =>
      appendLogEntry(owner.db, live, { after: SIXTY_FORTY, note, isPublic: true }),
    ),
  );
  expect(race.flatMap(({ reason }) => reason ?? [])).toEqual([expect.any(OutdatedError)]);
  expect(await countIn(db, `${portfolioPath(draft)}/rebalances`)).toBe(2);
  await record().toMatchObject({ seq: 2, target: SIXTY_FORTY, cumulativeReturn: null, followerCount: 1 });
  await expect.poll(() => inboxSize(db, follower.uid)).toBe(1);

  await db.recursiveDelete(db.doc(paths.user(follower.uid)));
  await record().toMatchObject({ followerCount: 0 });
}, 120_000);

test('the nightly job settles a pending entry, and a run that saw older NAVs does not undo it', async () => {
  const market = await importedMarket();
  const { db, read } = market;
  const { portfolio, log } = await seedLivePortfolio(db, 'zhou', [OPENING, [at('03-04 21:00'), SIXTY_FORTY]], {
    followers: ['lin'],
  });
  const lastNight = await openMarket(db);
  for (const entry of log.toReversed()) await handleLogEntry(db, 'zhou', entry);
  const pending = await read(recordPath(portfolio));
  expect(pending).toMatchObject({
    publishedAtMs: OPENING[0].toMillis(),
    target: SIXTY_FORTY,
    drifted: ALL_IN,
    followerCount: 1,
  });
  expect(pending.cumulativeReturn).toBeCloseTo(2 / 1.5 - 1, 12);

  const rows = [
    '000001,2024-03-05,1.05,',
    '000001,2024-03-06,0.945,',
    '000002,2024-03-05,1,1',
    '000002,2024-03-06,1,1',
  ];
  market.deliver({ 'nav/later.csv': csv('fundCode,date,nav,incomePer10k', ...rows) });
  await market.run('nightly', { clock: () => SMALL_FEED_NOW_MS + 2 * DAY_MS });
  await refreshRecords({ db, clock: Date.now });
  await refreshRecord(db, portfolio, lastNight);
  const settled = await read(recordPath(portfolio));
  expect(settled.effectiveDays.map(isoDate)).toEqual(['2024-02-01', '2024-03-05']);
  expect(settled.cumulativeReturn).toBeCloseTo((2.1 / 1.5) * (0.6 * 0.9 + 0.4 * 1.0001) - 1, 12);
  expect(settled).toMatchObject({
    followerCount: 1,
    marketDate: '2024-03-06',
    fundNames: { '000001': '松岳成长股票' },
  });
});

test("a closed portfolio's record is not rewritten for new NAVs, but follows a correction", async () => {
  const market = await importedMarket();
  const { db } = market;
  const { portfolio } = await seedLivePortfolio(db, 'zhou', [OPENING, [at('03-01 10:00'), {}]]);
  const recordAfter = async (days, ...rows) => {
    const clock = () => SMALL_FEED_NOW_MS + days * DAY_MS;
    market.deliver({ 'nav/later.csv': csv('fundCode,date,nav', ...rows) });
    await market.run('nightly', { clock });
    await refreshRecords({ db, clock });
    return db.doc(recordPath(portfolio)).get();
  };
  const frozen = await recordAfter(0);
  expect((await recordAfter(1, '000001,2024-03-05,1.05')).updateTime).toEqual(frozen.updateTime);
  expect((await recordAfter(2, '000001,2024-03-04,1.05')).get('cumulativeReturn')).toBeCloseTo(2.1 / 1.5 - 1, 12);
});

test('owners who chose one id have a record each, and Discover puts a missing figure last', async () => {
  const { db } = await importedMarket();
  await seedLivePortfolio(db, 'new', [[at('03-04 21:00'), ALL_IN]], { followers: ['lin'] });
  await seedLivePortfolio(db, 'old', [OPENING]);
  await seedLivePortfolio(db, 'shy', [OPENING], { isPublic: false });
  await seedLivePortfolio(db, 'done', [OPENING, [at('02-29 10:00'), {}]]);
  await storeDocs(db, users('idle'), { 'users/idle/portfolios/mix': draftBy('idle', LONG_AGO) });
  await refreshRecords({ db, clock: Date.now });
  expect(await countIn(db, 'portfolioRecords')).toBe(4);

  const found = {};
  for (const [order, shape] of Object.entries(discoverQueries)) {
    const { docs } = await queryOf(db, bindQuery(shape, { ...IS_LISTED, ageSteps: 0 })).get();
    found[order] = docs.map((record) => record.get('ownerId')).join();
  }
  expect(found).toEqual({
    return: 'old,new',
    drawdown: 'old,new',
    oldest: 'old,new',
    newest: 'new,old',
    followers: 'new,old',
  });
});

test('a follower gets one notice for each portfolio and Shanghai day, however often triggers repeat', async () => {
  const { db } = serverOf(`demo-${randomUUID()}`);
  const steps = [OPENING, ...['03-04 00:01', '03-04 23:59', '03-05 00:01'].map((time) => [at(time), SIXTY_FORTY])];
  for (const ownerId of ['zhou', 'shen']) {
    const { log } = await seedLivePortfolio(db, ownerId, steps, { followers: ['lin'] });
    for (const entry of [...log, ...log]) await handleLogEntry(db, ownerId, entry);
  }
  expect((await db.collection('users/lin/inbox').get()).docs.map(({ id }) => id)).toEqual([
    'rebalance~shen~mix~2024-03-04',
    'rebalance~shen~mix~2024-03-05',
    'rebalance~zhou~mix~2024-03-04',
    'rebalance~zhou~mix~2024-03-05',
  ]);
});

test("a day's notice tells of its latest entry and turns unread again, and a closing has its own", async () => {
  const { db } = serverOf(`demo-${randomUUID()}`);
  const steps = [
    OPENING,
    [at('03-04 10:00'), SIXTY_FORTY, 'Wrong'],
    [at('03-04 11:00'), ALL_IN, 'Right'],
    [at('03-04 12:00'), {}],
  ];
  const { log } = await seedLivePortfolio(db, 'zhou', steps, { followers: ['lin'] });
  await handleLogEntry(db, 'zhou', log[1]);
  await db.doc('users/lin/inbox/rebalance~zhou~mix~2024-03-04').update({ isRead: true });
  for (const seq of [3, 2, 4]) await handleLogEntry(db, 'zhou', log[seq - 1]);
  expect((await db.collection('users/lin/inbox').get()).docs.map((notice) => notice.data())).toMatchObject([
    { isRead: false, news: { seq: 3, note: 'Right' } },
    { news: { seq: 4, isClosing: true } },
  ]);
});

test('unknown funds, a ban, a moderator and a block each take a portfolio out of Discover or the inbox', async () => {
  const { db, read } = await importedMarket();
  const server = { db, clock: Date.now };
  for (const ownerId of ['banned', 'blocked', 'fine', 'hidden', 'unknown']) {
    const after = ownerId === 'unknown' ? { 999999: 10_000 } : SIXTY_FORTY;
    const { log } = await seedLivePortfolio(db, ownerId, [OPENING, [at('03-01 10:00'), after]], { followers: ['lin'] });
    await handleLogEntry(db, ownerId, log[1]);
  }
  await db.doc('users/banned').update({ bannedUntil: Timestamp.fromMillis(Date.now() + DAY_MS) });
  await handleOwnerChange(server, 'banned');
  await db.doc('users/hidden/portfolios/mix').update({ hiddenReason: 'A scam' });
  await handleReview(db, 'users/hidden/portfolios/mix');
  await db.doc('users/lin/lists/blocks').set({ userIds: ['blocked'] });
  await handleBlocks(db, 'lin', ['blocked']);
  await deliver(db, ['lin'], { id: 'later', fromId: 'blocked', news: { kind: 'rebalance' } });

  const valuesOf = async (query, field) => (await query.get()).docs.map((found) => found.get(field));
  const found = () =>
    valuesOf(queryOf(db, bindQuery(portfolioQueries.byName, { ...IS_LISTED, nameKey: 'STEA' })), 'ownerId');
  expect(await found()).toEqual(['blocked', 'fine']);
  expect(await valuesOf(db.collection('users/lin/inbox'), 'fromId')).toEqual(['fine', 'unknown']);
  expect(await read('portfolioRecords/hidden~mix')).toMatchObject({ name: '', nameKey: '', isHidden: true });
  expect(await read('users/hidden')).toMatchObject({ recordSummary: { liveCount: 1, gainCount: 1 } });

  await db.doc('users/banned').update({ bannedUntil: LONG_AGO });
  await refreshRecords(server);
  expect(await found()).toEqual(['banned', 'blocked', 'fine']);
});

test('records of 0.2.1 gain their figures after fees, keep all their others, and count against the limit', async () => {
  const { db, read } = await importedMarket();
  await seedLivePortfolio(db, 'zhou', [OPENING], { id: 'live' });
  await seedLivePortfolio(db, 'zhou', [OPENING, [at('02-29 10:00'), {}]], { id: 'closed' });
  await refreshRecords({ db, clock: Date.now });
  const { docs } = await db.collection('portfolioRecords').get();
  const released = Object.fromEntries(docs.map((record) => [record.ref.path, asReleased(record.data())]));
  await storeDocs(db, released, users('zhou'), { [publicationsPath('zhou')]: {} });
  await handleReview(db, 'users/zhou/portfolios/live');

  await upgradeRecords(db);
  for (const [path, record] of Object.entries(released))
    expect(await read(path)).toMatchObject({ ...record, returnAfterFees: expect.any(Number) });
  expect(await read(publicationsPath('zhou'))).toEqual({ liveIds: ['live'] });
  expect(await read('users/zhou')).toMatchObject({ recordSummary: { liveCount: 1, closedCount: 1 } });

  // Once it has finished, it reads no record again.
  await storeDocs(db, released);
  await upgradeRecords(db);
  for (const [path, record] of Object.entries(released)) expect(await read(path)).toEqual(record);
});

test('of two devices that race for the last live place, the loser is told the limit, until one closes', async () => {
  const [{ db }, owner] = [serverOf(), await member()];
  const [secret, ...drafts] = ['secret', 'one', 'two'].map((id) => draftBy(owner.uid, LONG_AGO, { id }));
  const docs = Object.fromEntries([secret, ...drafts].map((draft) => [portfolioPath(draft), draft]));
  await storeDocs(db, docs, { [publicationsPath(owner.uid)]: { liveIds: ['a', 'b', 'c', 'd'] } });
  const append = (seen, after) => appendLogEntry(owner.db, seen, { after, note: null, isPublic: true });
  const race = await Promise.allSettled(drafts.map((draft) => append(draft, SIXTY_FORTY)));
  const texts = race.flatMap(({ reason }) => reason?.textOf(createTranslator('en').t) ?? []);
  expect(texts).toEqual([expect.stringContaining('five public portfolios live')]);
  await appendLogEntry(owner.db, secret, { after: SIXTY_FORTY, note: null, isPublic: false });

  const [winner, loser] = race[0].reason ? drafts.toReversed() : drafts;
  await append({ ...winner, status: 'live', seq: 1 }, {});
  await expect.poll(async () => (await readDoc(db, publicationsPath(owner.uid))).liveIds).toHaveLength(4);
  await append(loser, SIXTY_FORTY);
}, 120_000);

test('a delivery to hundreds skips closed accounts, and a repeat leaves a read notice read', async () => {
  const { db } = serverOf(`demo-${randomUUID()}`);
  const uids = Array.from({ length: 201 }, (_, place) => `reader${place}`);
  await storeDocs(db, users('zhou', ...uids), { [paths.user('gone')]: { deleted: true } });
  const delivery = { id: 'one', fromId: 'zhou', news: { kind: 'rebalance' } };
  await deliver(db, uids.slice(0, 5), delivery);
  await db.doc('users/reader0/inbox/one').update({ isRead: true });
  await deliver(db, ['gone', 'unknown', 'reader7', ...uids], delivery);
  await deliver(db, uids.slice(0, 1), { ...delivery, id: 'two', fromId: 'gone' });

  const { docs } = await db.collectionGroup('inbox').get();
  expect(docs.map(({ ref }) => ref.parent.parent.id).sort()).toEqual(uids.toSorted());
  expect(docs.filter((notice) => notice.get('isRead'))).toHaveLength(1);
});

test('erasing an owner leaves nothing of theirs with others, and no late trigger or job brings it back', async () => {
  const { db } = serverOf(`demo-${randomUUID()}`);
  const steps = [OPENING, [at('03-04 21:00'), SIXTY_FORTY]];
  const { log } = await seedLivePortfolio(db, 'zhou', steps, { followers: ['lin'] });
  await seedLivePortfolio(db, 'zhou', steps, { id: 'secret', isPublic: false });
  await seedLivePortfolio(db, 'shen', steps, { followers: ['lin'] });
  const runAll = async () => {
    for (const ownerId of ['zhou', 'shen']) await handleLogEntry(db, ownerId, log[1]);
    await refreshRecords({ db, clock: Date.now });
    const groups = await Promise.all(
      ['portfolioRecords', 'follows', 'inbox'].map((name) => db.collectionGroup(name).get()),
    );
    return groups.flatMap(({ docs }) => docs.map(({ id }) => id));
  };
  expect(await runAll()).toHaveLength(7);

  await db.doc(paths.user('zhou')).update({ deleted: true });
  await erasePortfolios(db, 'zhou');
  expect(await runAll()).toEqual(['shen~mix', 'portfolio~shen~mix', 'rebalance~shen~mix~2024-03-04']);
});
