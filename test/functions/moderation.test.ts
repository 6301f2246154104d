import { expect, test } from 'vitest';
import { countReports, dropReports } from '@/backend/community/reviews';
import { blockedWordsOf } from '@/core/community/words';
import { DAY_MS } from '@/core/common/dates';
import { CIRCLE, postDocs } from '../support/community';
import { newCommunity } from './support/community';

const refusedFor = (reason) => ({ details: { reason } });

test('the third open report hides a post, once, however often the events come', async () => {
  const { db, report, read, all, outcomesFor } = await newCommunity();
  await report('posts/p', 'bo', 'cy', 'cy');
  expect(await read('posts/p')).toMatchObject({ status: 'visible' });
  await report('posts/p', 'di');
  await countReports(db, 'posts/p');

  expect(await read('posts/p')).toMatchObject({ status: 'hidden', hiddenReason: null });
  expect(await all('reviews')).toMatchObject([{ state: 'open', openCount: 3 }]);
  expect(await all('moderationLog')).toMatchObject([{ action: 'autoHide', subjectId: 'ann' }]);
  expect(await outcomesFor('ann')).toEqual(['autoHidden']);
});

test('after a restore it takes three new people to hide it again', async () => {
  const { db, report, moderate, read, all, outcomesFor } = await newCommunity();
  await report('posts/p', 'bo', 'cy', 'di');
  await moderate({ action: 'restore', targetPath: 'posts/p', seenReason: null });
  await countReports(db, 'posts/p');
  expect(await all('reviews')).toEqual([]);
  await report('posts/p', 'ed', 'flo');
  expect(await read('posts/p')).toMatchObject({ status: 'visible' });
  await report('posts/p', 'gil');
  expect(await outcomesFor('ann')).toEqual(['autoHidden', 'autoHidden', 'restored']);
  expect(await outcomesFor('bo')).toEqual(['reportDismissed']);
});

test('a post stays in the queue while hidden, even if its reporters leave, and goes when it is deleted', async () => {
  const { db, report, all } = await newCommunity();
  await report('posts/p', 'bo', 'cy', 'di');
  await dropReports(db, 'posts/p');
  expect(await all('reviews')).toMatchObject([{ state: 'open', openCount: 0 }]);
  await db.doc('posts/p').delete();
  await dropReports(db, 'posts/p');
  expect(await all('reviews')).toEqual([]);
});

test("hiding needs a reason, is not undone from a colleague's stale queue, and keeps the pin for a restore", async () => {
  const { moderate, report, read, all, outcomesFor } = await newCommunity();
  await moderate({ action: 'pin', postId: 'p' });
  await report('posts/p', 'bo');
  await expect(moderate({ action: 'hide', targetPath: 'posts/p', reason: ' ' })).rejects.toThrow();
  await expect(moderate({ action: 'hide', targetPath: 'funds/000001', reason: 'Any' })).rejects.toThrow();
  await moderate({ action: 'hide', targetPath: 'posts/p', reason: 'Advertising' });
  await expect(moderate({ action: 'dismiss', targetPath: 'posts/p' })).rejects.toMatchObject(refusedFor('gone'));
  const restore = (seenReason) => moderate({ action: 'restore', targetPath: 'posts/p', seenReason });
  await expect(restore(null)).rejects.toMatchObject(refusedFor('outdated'));
  expect(await read('posts/p')).toMatchObject({ status: 'hidden', hiddenReason: 'Advertising' });
  expect(await all('reviews')).toMatchObject([{ state: 'hidden' }]);
  expect(await outcomesFor('bo')).toEqual(['reportUpheld']);
  expect(await all('users/ann/inbox')).toMatchObject([{ news: { content: { path: 'posts/p', excerpt: 'Post p' } } }]);
  await restore('Advertising');
  expect(await read('posts/p')).toMatchObject({ status: 'visible', pinned: true });
});

test('a post that only reports hid comes back when one of its three reporters is banned', async () => {
  const { moderate, report, read, all, outcomesFor } = await newCommunity();
  await report('posts/p', 'bo', 'cy', 'di');
  await moderate({ action: 'ban', userId: 'bo', length: 'day', reason: 'False reports' });
  expect(await read('posts/p')).toMatchObject({ status: 'visible' });
  expect(await all('reviews')).toMatchObject([{ openCount: 2 }]);
  expect(await outcomesFor('ann')).toEqual(['autoHidden', 'restored']);
});

test("a stale screen neither lifts nor shortens a colleague's newer ban", async () => {
  const { moderate, read } = await newCommunity();
  await moderate({ action: 'ban', userId: 'bo', length: 'day', reason: 'Spam', seenUntilMs: null });
  const seenUntilMs = (await read('bans/bo')).until.toMillis();
  await moderate({ action: 'ban', userId: 'bo', length: 'permanent', reason: 'Scams', seenUntilMs });
  for (const command of [{ action: 'unban' }, { action: 'ban', length: 'week', reason: 'Spam' }])
    await expect(moderate({ ...command, userId: 'bo', seenUntilMs })).rejects.toMatchObject(refusedFor('outdated'));
});

test("a hidden portfolio stays live, and loses its name on posts' cards until it is restored", async () => {
  const { put, moderate, report, read } = await newCommunity();
  const targetPath = 'users/bo/portfolios/mix';
  const evidence = { kind: 'portfolio', ownerId: 'bo', portfolioId: 'mix' };
  await put({
    [targetPath]: { id: 'mix', ownerId: 'bo', name: 'Sure thing', status: 'live' },
    ...postDocs('p', 'ann', new Date(), { evidence, card: { title: 'Sure thing' } }),
  });
  await report(targetPath, 'ann', 'cy', 'di');
  await moderate({ action: 'hide', targetPath, reason: 'Misleading' });
  expect(await read(targetPath)).toMatchObject({ status: 'live', hiddenReason: 'Misleading' });
  expect((await read('posts/p')).card.title).toBe('');
  await moderate({ action: 'restore', targetPath, seenReason: 'Misleading' });
  expect((await read('posts/p')).card.title).toBe('Sure thing');
});

test('reports never ban a user by themselves, and a ban settles them', async () => {
  const { db, moderate, report, read, all } = await newCommunity();
  await report('users/ann', 'bo', 'cy', 'di');
  expect(await read('users/ann')).toMatchObject({ bannedUntil: null });
  await moderate({ action: 'ban', userId: 'ann', length: 'week', reason: 'Scams' });
  await countReports(db, 'users/ann');

  const user = await read('users/ann');
  expect((user.bannedUntil.toMillis() - Date.now()) / DAY_MS).toBeCloseTo(7);
  expect(JSON.stringify(user)).not.toContain('Scams');
  expect([await all('bans'), await all('reviews')]).toMatchObject([[{ reason: 'Scams' }], []]);
  await moderate({ action: 'unban', userId: 'ann' });
  expect([await read('users/ann'), await all('bans')]).toMatchObject([{ bannedUntil: null }, []]);
  await expect(moderate({ action: 'ban', userId: 'mod', length: 'day', reason: 'No' })).rejects.toMatchObject(
    refusedFor('staffAccount'),
  );
});

test('a circle has three pins at most', async () => {
  const { put, moderate } = await newCommunity();
  for (const postId of ['a', 'b', 'c'])
    await put(postDocs(postId, 'bo', new Date())).then(() => moderate({ action: 'pin', postId }));
  await expect(moderate({ action: 'pin', postId: 'p' })).rejects.toMatchObject(refusedFor('tooManyPins'));
  await moderate({ action: 'unpin', postId: 'a' });
  await moderate({ action: 'pin', postId: 'p' });
});

test('only an applicant becomes a planner, and every decision is logged and told', async () => {
  const { put, moderate, read, all, outcomesFor } = await newCommunity();
  const approval = { action: 'approvePlanner', userId: 'ann', credential: 'CFP 000001' };
  await expect(moderate(approval)).rejects.toMatchObject(refusedFor('gone'));
  await put({ 'applications/ann': { state: 'pending' }, 'applications/bo': { state: 'pending' } });
  await moderate(approval);
  await moderate({ action: 'declinePlanner', userId: 'bo', reason: 'No licence' });
  expect([await read('users/ann'), await all('applications')]).toMatchObject([
    { role: 'planner', credential: { text: 'CFP 000001', checkedAt: expect.anything() } },
    [{ state: 'declined' }],
  ]);
  await moderate({ action: 'revokePlanner', userId: 'ann', reason: 'Lapsed' });
  expect(await read('users/ann')).toMatchObject({ role: 'investor' });
  expect(await read('users/ann')).not.toHaveProperty('credential');
  expect(await outcomesFor('ann')).toEqual(['plannerApproved', 'plannerRevoked']);
  expect((await all('moderationLog')).map(({ moderatorId }) => moderatorId)).toEqual(['mod', 'mod', 'mod']);
});

test('renaming a circle keeps its counts, and two cannot share a name in any case', async () => {
  const { put, moderate, read } = await newCommunity();
  await put({ [`circles/${CIRCLE.id}`]: { ...CIRCLE, memberCount: 7 } });
  await moderate({ action: 'saveCircle', circle: { ...CIRCLE, name: ' Indices ' } });
  expect(await read(`circles/${CIRCLE.id}`)).toMatchObject({ name: 'Indices', memberCount: 7 });
  expect(await read('directories/topics')).toMatchObject({ topics: [{ name: 'Indices' }] });
  await expect(
    moderate({ action: 'saveCircle', circle: { ...CIRCLE, id: 'twin', name: 'indices' } }),
  ).rejects.toMatchObject(refusedFor('nameTaken'));
});

test('the word list is never empty or too long for the rules, either of which would refuse every post', async () => {
  const { put, moderate, read } = await newCommunity();
  await moderate({ action: 'blockWord', word: ' WeChat ' });
  await moderate({ action: 'allowWord', word: 'wechat' });
  expect(await read('directories/blockedWords')).toBeUndefined();
  await put({ 'directories/blockedWords': blockedWordsOf(Array(642).fill('稳赚不赔')) });
  await expect(moderate({ action: 'blockWord', word: '保本保息' })).rejects.toMatchObject(refusedFor('tooManyWords'));
});
