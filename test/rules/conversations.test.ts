import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, updateDoc } from 'firebase/firestore';
import { test } from 'vitest';
import { MAX_CORRECTIONS, MAX_SAVED_POSTS } from '@/core/community/post';
import { blockedWordsOf } from '@/core/community/words';
import { BACKTEST, postDocs, postOf, replyOf } from '../support/community';
import { minutesAgo, NOW, postingDatabase } from './support/posting';

const { as, seed, seedAll, commit, commitWithQuota } = postingDatabase();

const post = (fields) => commitWithQuota('posts', postDocs('mine', 'owner', NOW, fields));
const change = (fields) => updateDoc(doc(as('owner'), 'posts/mine'), fields);

const DCA = {
  kind: 'dca',
  fundCode: '000001',
  indexCode: null,
  amountFen: 100_000,
  every: 'monthly',
  from: '2020-01-02',
  to: '2024-01-02',
};
const FUNDS = { kind: 'funds', fundCodes: ['000001', '000002'], period: '1y' };

test.each([
  BACKTEST,
  DCA,
  { ...DCA, indexCode: '000300' },
  FUNDS,
  { ...FUNDS, fundCodes: ['000001'], period: 'manager' },
  { kind: 'portfolio', ownerId: 'other', portfolioId: 'mix' },
])('a post can carry the inputs of a $kind result', (evidence) => assertSucceeds(post({ evidence })));

test.each([
  { kind: 'ledger', trades: [] },
  { ...BACKTEST, mix: 'Add me on WeChat' },
  { ...DCA, amountFen: 0 },
  { ...FUNDS, fundCodes: Array(5).fill('000001') },
  { ...FUNDS, period: 'my best week' },
])('a post cannot carry %j', (evidence) => assertFails(post({ evidence })));

test("an author cannot write a card's figures, when posting or later, nor change its inputs", async () => {
  const card = { title: '', figures: { return: 0.1265 }, lines: [], mix: [] };
  await assertFails(post({ evidence: BACKTEST, card }));
  await assertFails(post({ evidence: { ...BACKTEST, return: 0.1265 } }));
  await seed('posts/mine', postOf('mine', 'owner', minutesAgo(1), { evidence: BACKTEST, card }));
  const correction = { 'corrections.0': { text: 'It was more', at: NOW } };
  for (const fields of [
    { 'card.figures.return': 0.9 },
    { card: null },
    { 'evidence.from': '2024-02-01' },
    { evidence: null },
  ]) {
    await assertFails(change(fields));
    await assertFails(change({ ...fields, ...correction }));
  }
  await assertSucceeds(change(correction));
});

test('an author appends up to three dated corrections, and changes neither them nor the post', async () => {
  const correct = (place, fields) => change({ [`corrections.${place}`]: { text: 'I meant 5%', at: NOW, ...fields } });
  await seedAll({
    'posts/mine': postOf('mine', 'owner', minutesAgo(5)),
    'directories/blockedWords': blockedWordsOf(['wechat']),
  });
  for (const fields of [{ at: minutesAgo(4) }, { text: ' ' }, { text: 'a'.repeat(301) }, { text: 'WeChat' }])
    await assertFails(correct(0, fields));
  await assertFails(change({ text: 'What I always said' }));
  for (let place = 0; place < MAX_CORRECTIONS; place++) {
    await assertSucceeds(correct(place));
    await assertFails(correct(place, { text: 'I meant 6%' }));
  }
  await assertFails(correct(MAX_CORRECTIONS));
});

const threadAt = minutesAgo(3);
const seedReplies = () =>
  seedAll({
    'posts/theirs/replies/r': replyOf('theirs', 'r', 'other', threadAt),
    'posts/theirs/replies/hidden': replyOf('theirs', 'hidden', 'other', threadAt, { status: 'hidden' }),
  });

test('an answer joins the thread of a visible reply, and no reply chooses its own place', async () => {
  const answer = (fields) =>
    commitWithQuota('replies', { 'posts/theirs/replies/a': replyOf('theirs', 'a', 'owner', NOW, fields) });
  await seedReplies();
  for (const parentId of ['hidden', 'missing', null]) await assertFails(answer({ parentId, threadAt }));
  await assertFails(answer({ parentId: 'r' }));
  await assertSucceeds(answer({ parentId: 'r', threadAt }));
});

test('a reply that 0.2.1 stored can be answered before the server has upgraded it', async () => {
  await seed('posts/theirs/replies/r', { status: 'visible', createdAt: threadAt });
  const answer = replyOf('theirs', 'a', 'owner', NOW, { parentId: 'r', threadAt });
  await assertSucceeds(commitWithQuota('replies', { 'posts/theirs/replies/a': answer }));
});

test('only a visible reply can be liked, and under one id', async () => {
  const like = (replyId, id = `theirs~${replyId}`) =>
    commitWithQuota('likes', { [`users/owner/replyLikes/${id}`]: { postId: 'theirs', replyId, at: NOW } });
  await seedReplies();
  await assertSucceeds(like('r'));
  for (const ids of [['hidden'], ['missing'], ['r', 'again']]) await assertFails(like(...ids));
});

test('a user saves at most 500 posts', async () => {
  const saved = (length) => ({ 'users/owner/lists/saved': { postIds: Array.from({ length }, (_, n) => `p${n}`) } });
  await seedAll(saved(MAX_SAVED_POSTS - 1));
  await assertSucceeds(commit(saved(MAX_SAVED_POSTS)));
  await assertFails(commit(saved(MAX_SAVED_POSTS + 1)));
});
