import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, Timestamp, updateDoc, writeBatch } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { DAY_MS, shanghaiDay, shanghaiMidnightMs } from '@/core/common/dates';
import { quotaPath, UNUSED_QUOTA, withWrite } from '@/core/community/quota';
import { NO_PUBLICATIONS, publicationsPath, withPublication } from '@/core/portfolios/limits';
import { noticePath } from '@/core/user/notices/notice';
import { equalWeightsBp } from '@/core/portfolios/mix';
import { portfolioPath } from '@/core/portfolios/portfolio';
import {
  MAX_LOG_ENTRIES,
  nextLogEntry,
  MAX_REBALANCE_NOTE_LENGTH,
  rebalancePath,
  statusAfter,
} from '@/core/portfolios/rebalance';
import { placeholderRecord, recordPath } from '@/core/portfolios/record/record';
import { ALL_IN, draftBy, followOf, published, SIXTY_FORTY } from '../support/portfolios';
import { rulesDatabase, STRANGERS } from './support/database';

const { as, seed, seedAll, writeWithQuota } = rulesDatabase();

const EARLIER = Timestamp.fromMillis(Date.now() - 86_400_000);
const tenFunds = (first) => Object.fromEntries(equalWeightsBp(10).map((weight, index) => [first + index, weight]));

async function given(targets, { isPublic = true, ownerId = 'owner', ...fields } = {}) {
  const steps = targets.map((after) => [EARLIER, after]);
  const { docs, portfolio } = published({ ...draftBy(ownerId, EARLIER), ...fields }, steps, isPublic);
  await seedAll(docs);
  return portfolio;
}

/** The honest writes for a change, but for the fields given. Null leaves that document out. */
function addWrites(batch, db, was, after, { entry = {}, change = {}, counted = {}, count = {} }) {
  const honest = nextLogEntry(was, { after, note: null }, serverTimestamp());
  if (entry) batch.set(doc(db, rebalancePath(was, entry.seq ?? honest.seq)), { ...honest, ...entry });
  if (count && was.seq === 0 && change?.isPublic) {
    const publications = withPublication({ ...NO_PUBLICATIONS, ...counted }, was.id, serverTimestamp());
    batch.set(doc(db, publicationsPath(was.ownerId)), { ...publications, ...count });
  } else if (count && was.seq === 0) {
    const quota = withWrite(
      { ...UNUSED_QUOTA, ...counted },
      'privatePortfolios',
      portfolioPath(was),
      serverTimestamp(),
    );
    batch.set(doc(db, quotaPath(was.ownerId, 'privatePortfolios')), { ...quota, ...count });
  }
  if (change)
    batch.update(doc(db, portfolioPath(was)), {
      status: statusAfter(honest),
      seq: honest.seq,
      target: after,
      ...change,
    });
}

function commit(was, after, { who = was.ownerId, ...fields } = {}) {
  const db = as(who);
  const batch = writeBatch(db);
  addWrites(batch, db, was, after, fields);
  return batch.commit();
}

const PUBLIC = { change: { isPublic: true } };

test.each([true, false])('an owner publishes with isPublic %s, rebalances and closes', async (isPublic) => {
  const draft = await given([], { target: tenFunds(100_000) });
  await assertSucceeds(commit(draft, draft.target, { change: { isPublic } }));
  const entry = { note: '调'.repeat(MAX_REBALANCE_NOTE_LENGTH) };
  await assertSucceeds(commit({ ...draft, seq: 1 }, tenFunds(200_000), { entry }));
  await assertSucceeds(commit({ ...draft, seq: 2, target: tenFunds(200_000) }, tenFunds(200_000)));
  await assertSucceeds(commit({ ...draft, seq: 3, target: tenFunds(200_000) }, {}));
});

test.each([
  ['a back-dated entry', ALL_IN, { entry: { at: EARLIER } }],
  ['a false before', ALL_IN, { entry: { before: ALL_IN } }],
  ['an empty before', ALL_IN, { entry: { before: {} } }],
  ['weights short of 100%', { '000001': 9998 }, {}],
  ['weights over 100%', { '000001': 6000, '000002': 6000 }, {}],
  ['a short position', { '000001': 10_001, '000002': -1 }, {}],
  ['a change of positions with no entry', ALL_IN, { entry: null }],
  ['a change of positions that claims the last entry', ALL_IN, { entry: null, change: { seq: 1 } }],
  ['an entry with no change of positions', ALL_IN, { change: null }],
  ['positions that differ from the entry', ALL_IN, { change: { target: SIXTY_FORTY } }],
  ['a gap in the log', ALL_IN, { entry: { id: '3', seq: 3 }, change: { seq: 3 } }],
  ['an entry over an older one', ALL_IN, { entry: { id: '1', seq: 1 }, change: { seq: 1 } }],
  ['hiding it along with an entry', ALL_IN, { change: { isPublic: false } }],
  ['renaming it', ALL_IN, { change: { name: 'Another' } }],
  ['making it a draft again', ALL_IN, { change: { status: 'draft' } }],
  ['closing while holding funds', ALL_IN, { change: { status: 'closed' } }],
  ['holding nothing while live', {}, { change: { status: 'live' } }],
  ['a return of its own', ALL_IN, { entry: { cumulativeReturn: 9 } }],
  ['too long a note', ALL_IN, { entry: { note: 'a'.repeat(MAX_REBALANCE_NOTE_LENGTH + 1) } }],
  ...STRANGERS.map((who) => [`a rebalance by ${who}`, ALL_IN, { who }]),
])('%s is denied', async (_, after, cheat) => {
  await assertFails(commit(await given([SIXTY_FORTY]), after, cheat));
});

test.each([
  ['with no entry', { entry: null }],
  ['back-dated', { entry: { at: EARLIER } }],
  ['with a past', { entry: { before: ALL_IN } }],
  ['in private, without counting it', { count: null }],
  ['in private, counted as another', { count: { lastPath: 'users/owner/portfolios/other' } }],
  ['in public, without counting it', { ...PUBLIC, count: null }],
  ['in public, counted as another', { ...PUBLIC, count: { lastId: 'other', liveIds: ['other'] } }],
  ['in public, but not counted as live', { ...PUBLIC, count: { liveIds: [] } }],
  ['in public, counted on an earlier day', { ...PUBLIC, count: { times: { 0: EARLIER } } }],
  ['neither public nor private', { change: { isPublic: 'later' } }],
])('publishing %s is denied', async (_, cheat) => {
  await assertFails(commit(await given([]), SIXTY_FORTY, cheat));
});

test.each(['banned', 'deleted'])('a %s owner adds no entry', async (ownerId) => {
  await assertFails(commit(await given([SIXTY_FORTY], { ownerId }), ALL_IN));
});

test('an entry is neither edited nor deleted, and a live portfolio is neither deleted nor hidden', async () => {
  const live = await given([SIXTY_FORTY, ALL_IN]);
  const [entry, portfolio] = [rebalancePath(live, 2), portfolioPath(live)].map((path) => doc(as('owner'), path));
  await assertFails(updateDoc(entry, { note: 'As I foresaw' }));
  await assertFails(deleteDoc(entry));
  await assertFails(deleteDoc(portfolio));
  await assertFails(updateDoc(portfolio, { isPublic: false }));
});

test('a private portfolio is never revealed', async () => {
  const live = await given([SIXTY_FORTY], { isPublic: false });
  await assertFails(updateDoc(doc(as('owner'), portfolioPath(live)), { isPublic: true }));
  await assertFails(commit(live, ALL_IN, { change: { isPublic: true } }));
});

test('a closed portfolio is not reopened, closed again or deleted', async () => {
  const closed = await given([SIXTY_FORTY, {}]);
  await assertFails(commit(closed, ALL_IN));
  await assertFails(commit(closed, {}));
  await assertFails(updateDoc(doc(as('owner'), portfolioPath(closed)), { status: 'live' }));
  await assertFails(deleteDoc(doc(as('owner'), portfolioPath(closed))));
});

test.each(STRANGERS)("%s reads no part of another's private portfolio", async (who) => {
  const live = await given([SIXTY_FORTY], { isPublic: false });
  await assertSucceeds(getDoc(doc(as('owner'), recordPath(live))));
  await seed(recordPath(live), placeholderRecord(live));
  for (const path of [portfolioPath(live), rebalancePath(live, 1), recordPath(live)]) {
    await assertFails(getDoc(doc(as(who), path)));
    await assertSucceeds(getDoc(doc(as('owner'), path)));
  }
});

test('a full log takes only the entry that closes it', async () => {
  const live = await given(Array(10).fill(SIXTY_FORTY), { seq: MAX_LOG_ENTRIES - 11 });
  await assertSucceeds(commit(live, SIXTY_FORTY));
  await assertFails(commit({ ...live, seq: MAX_LOG_ENTRIES }, ALL_IN));
  await assertSucceeds(commit({ ...live, seq: MAX_LOG_ENTRIES }, {}));
});

const winnersOf = async (writes) =>
  (await Promise.allSettled(writes)).filter(({ status }) => status === 'fulfilled').length;

async function givenPublications(daysAgo, liveIds = []) {
  const times = { ...daysAgo.map((days) => Timestamp.fromMillis(Date.now() - days * DAY_MS)) };
  const counted = { count: daysAgo.length, lastId: 'earlier', times, liveIds };
  await seed(publicationsPath('owner'), counted);
  return counted;
}

test('a sixth public portfolio waits until the first of the last five is 30 days old, and a private one does not', async () => {
  const draft = await given([]);
  await assertFails(commit(draft, SIXTY_FORTY, { ...PUBLIC, counted: await givenPublications([29, 4, 3, 2, 1]) }));
  await assertFails(commit(draft, SIXTY_FORTY, PUBLIC));
  await assertFails(deleteDoc(doc(as('owner'), publicationsPath('owner'))));
  await assertSucceeds(commit(await given([], { id: 'private' }), SIXTY_FORTY));
  await assertSucceeds(commit(draft, SIXTY_FORTY, { ...PUBLIC, counted: await givenPublications([31, 4, 3, 2, 1]) }));
});

test.each([
  [true, true],
  [false, true],
  [false, false],
])('one count, with isPublic %s, does not pay for a second portfolio with isPublic %s', async (first, second) => {
  const db = as('owner');
  const batch = writeBatch(db);
  addWrites(batch, db, await given([], { id: 'one' }), SIXTY_FORTY, { change: { isPublic: first } });
  addWrites(batch, db, await given([], { id: 'two' }), SIXTY_FORTY, { change: { isPublic: second }, count: null });
  await assertFails(batch.commit());
});

test.each([5, 7])('with %i public portfolios live, an owner keeps them but adds only a private one', async (count) => {
  const liveIds = Array.from({ length: count }, (_, place) => `live${place}`);
  await seed(publicationsPath('owner'), { liveIds });
  const [draft, counted] = [await given([]), { ...NO_PUBLICATIONS, liveIds }];
  await assertFails(commit(draft, SIXTY_FORTY, { ...PUBLIC, counted }));
  await assertFails(commit(draft, SIXTY_FORTY, PUBLIC));
  await assertFails(updateDoc(doc(as('owner'), publicationsPath('owner')), { liveIds: [] }));
  await assertSucceeds(commit(draft, SIXTY_FORTY));
  await assertSucceeds(commit(await given([SIXTY_FORTY], { id: 'live0' }), ALL_IN));
});

test.each([
  ['the last live place', [], ['a', 'b', 'c', 'd']],
  ['the last publication of the month', [4, 3, 2, 1], []],
])('of three publications that race for %s, one wins', async (_, daysAgo, liveIds) => {
  const counted = await givenPublications(daysAgo, liveIds);
  const drafts = await Promise.all(['one', 'two', 'three'].map((id) => given([], { id })));
  expect(await winnersOf(drafts.map((draft) => commit(draft, SIXTY_FORTY, { ...PUBLIC, counted })))).toBe(1);
});

test('a Shanghai day takes ten entries, however they race', async () => {
  const midnightMs = shanghaiMidnightMs(shanghaiDay(Date.now()));
  const steps = [midnightMs - 1, ...Array(9).fill(midnightMs)].map((atMs) => [Timestamp.fromMillis(atMs), SIXTY_FORTY]);
  const { docs, portfolio } = published(draftBy('owner', EARLIER), steps);
  await seedAll(docs);
  expect(await winnersOf([10, 10, 11].map((seq) => commit({ ...portfolio, seq }, SIXTY_FORTY)))).toBe(1);
  await assertFails(commit({ ...portfolio, seq: 11 }, SIXTY_FORTY));
});

const DESCRIPTION = { strategy: 'Mostly bonds', audience: '', horizon: '1to3y' };
const describe = (portfolio, fields, who = 'owner') =>
  writeWithQuota(who, 'profile', { [portfolioPath(portfolio)]: { description: DESCRIPTION, ...fields } });

test('its owner describes a portfolio until it closes, and changes nothing else with that', async () => {
  const live = await given([SIXTY_FORTY]);
  await assertSucceeds(describe(await given([], { id: 'draft' })));
  await assertFails(updateDoc(doc(as('owner'), portfolioPath(live)), { description: DESCRIPTION }));
  await assertFails(describe(live, {}, 'other'));
  await assertFails(describe(live, { name: 'Another' }));
  await assertFails(describe(live, { description: { ...DESCRIPTION, strategy: 'a'.repeat(301) } }));
  await assertFails(describe(live, { description: { ...DESCRIPTION, horizon: 'a week' } }));
  await assertFails(describe(await given([SIXTY_FORTY, {}], { id: 'closed' })));
  await assertSucceeds(describe(live));
});

test("a hidden portfolio's words are read only by its owner and moderators, and its owner cannot show them", async () => {
  const hidden = await given([SIXTY_FORTY], { hiddenReason: 'A scam' });
  for (const path of [portfolioPath(hidden), rebalancePath(hidden, 1)]) {
    for (const who of ['guest', 'other']) await assertFails(getDoc(doc(as(who), path)));
    for (const who of ['owner', 'moderator']) await assertSucceeds(getDoc(doc(as(who), path)));
  }
  await assertFails(describe(hidden, { hiddenReason: null }));
  await assertFails(commit(hidden, ALL_IN, { change: { hiddenReason: null } }));
});

test('blocked words stay out of public names and notes', async () => {
  await seed('directories/blockedWords', { pattern: '(?is).*guaranteed.*' });
  const entry = { note: 'Guaranteed to rise' };
  const draft = await given([], { id: 'bold', name: 'Guaranteed' });
  await assertFails(commit(draft, SIXTY_FORTY, { change: { isPublic: true } }));
  await assertSucceeds(commit(draft, SIXTY_FORTY, { entry }));
  const live = await given([SIXTY_FORTY]);
  await assertFails(commit(live, ALL_IN, { entry }));
  await assertFails(describe(live, { description: { ...DESCRIPTION, audience: entry.note } }));
  await seed(publicationsPath('owner'), null);
  const described = (strategy) =>
    given([], { id: 'told', target: tenFunds(100_000), description: { ...DESCRIPTION, strategy } });
  await assertFails(commit(await described(entry.note), tenFunds(100_000), PUBLIC));
  await assertSucceeds(commit(await described('May rise'), tenFunds(100_000), PUBLIC));
  await assertSucceeds(commit(live, tenFunds(100_000), { entry: { note: 'May rise' } }));
});

test('only another’s public, live portfolio is followed, and never from an earlier day', async () => {
  const follow = (who, portfolio, fields) => {
    const [path, data] = followOf(who, portfolio, serverTimestamp());
    return writeWithQuota(who, 'follows', { [path]: { ...data, ...fields } });
  };
  const live = await given([SIXTY_FORTY]);
  await assertFails(follow('owner', live));
  await assertFails(follow('other', live, { createdAt: EARLIER }));
  await assertFails(follow('other', live, { userId: 'moderator' }));
  await assertFails(follow('other', { ...live, id: 'mix~again' }));
  await assertFails(follow('other', { ...live, id: 'again' }, { targetId: 'owner~mix' }));
  await assertFails(follow('other', await given([SIXTY_FORTY], { id: 'private', isPublic: false })));
  await assertFails(follow('other', await given([SIXTY_FORTY, {}], { id: 'closed' })));
  await assertFails(follow('other', await given([SIXTY_FORTY], { ownerId: 'deleted' })));
  await assertSucceeds(follow('other', live));
});

test('a notice can be marked read, and changed in no other way', async () => {
  await seed(noticePath('owner', 'one'), { isRead: false, fromId: 'other' });
  const notice = doc(as('owner'), noticePath('owner', 'one'));
  await assertFails(updateDoc(notice, { isRead: true, fromId: null }));
  await assertSucceeds(updateDoc(notice, { isRead: true }));
  await assertFails(updateDoc(notice, { isRead: false }));
});
