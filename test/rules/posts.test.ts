import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, getDocs, limit, query, where } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { packTag } from '@/core/community/tags';
import { blockedWordIn, blockedWordsOf, isTooLong } from '@/core/community/words';
import { BACKTEST, CIRCLE, PHOTO, postDocs, replyOf } from '../support/community';
import { minutesAgo, NOW, postingDatabase } from './support/posting';

const { as, seed, commitWithQuota } = postingDatabase();

let serial = 0;
const post = (fields) => commitWithQuota('posts', postDocs(`p${++serial}`, 'owner', NOW, fields));
const reply = (postId, fields) =>
  commitWithQuota('replies', {
    [`posts/${postId}/replies/r${++serial}`]: replyOf(postId, `r${serial}`, 'owner', NOW, fields),
  });
const jpeg = (length) => '/9j/'.padEnd(length, 'A');

test('a post at every limit at once is taken', async () => {
  const photos = Array(9).fill({ full: jpeg(400_000), thumbnail: jpeg(16_000) });
  const tags = [...Array(4).fill('fund/000001/松岳成长'), packTag({ kind: 'manager', id: '张/三', name: 'A/B' })];
  const blocked = blockedWordsOf(Array.from({ length: 453 }, (_, n) => `word${n}`.padEnd(8, 'x')));
  expect([blocked, blockedWordsOf([...blocked.words, 'wordlast'])].map(isTooLong)).toEqual([false, true]);
  await seed('directories/blockedWords', blocked);
  for (const place of [0, 200, 452]) await assertFails(post({ text: blocked.words[place] }));
  await seed('funds/000001', { name: '松岳成长' });
  await assertSucceeds(
    post({
      title: '📈'.repeat(60),
      evidence: BACKTEST,
      text: '📈年\n.'.repeat(500),
      photos,
      tags,
      circleId: 'fund-000001',
      circleName: '松岳成长',
    }),
  );
});

test('a post may be photos alone', () => assertSucceeds(post({ text: '', photos: [PHOTO] })));

test.each(
  Object.entries({
    'too long': { text: '年'.repeat(2001) },
    empty: { text: ' \n' },
    "in another's name": { authorId: 'other' },
    'already liked': { likeCount: 50 },
    'already answered': { replyCount: 1 },
    pinned: { pinned: true },
    featured: { isFeatured: true },
    'answered by a planner': { plannerReplyCount: 1 },
    'listed in a circle of its choice': { listedIn: [CIRCLE.id, 'fund-000001'] },
    'with too long a title': { title: '年'.repeat(61) },
    'back-dated': { createdAt: minutesAgo(90) },
    'hot from the start': { hotAt: minutesAgo(-9000) },
    'with an extra field': { isPaid: true },
    'with ten photos': { photos: Array(10).fill(PHOTO) },
    'with too large an image': { photos: [{ ...PHOTO, full: jpeg(400_001) }] },
    'with too large a thumbnail': { photos: [PHOTO, { ...PHOTO, thumbnail: jpeg(16_001) }] },
    'with an image that is no JPEG': { photos: [{ ...PHOTO, full: 'PHN2Zz4=' }] },
    'with an outside image': { imageUrls: ['https://example.com/a.jpg'] },
    'with six tags': { tags: Array(6).fill('fund/000001/A') },
    'with a tag that is a link': { tags: ['https://example.com'] },
    'with two tags in one': { tags: ['fund/000001/A\nfund/000002/B'] },
    'in no circle': { circleId: 'nowhere', circleName: null },
    'in the circle of no fund': { circleId: 'fund-999999' },
    'under a false circle name': { circleName: 'Official notices' },
  }),
)('a post that is %s is refused', (_, fields) => assertFails(post(fields)));

test('a closed circle takes no posts or members, but can be left', async () => {
  const join = (circleIds) => commitWithQuota('memberships', { 'users/owner/lists/memberships': { circleIds } });
  await assertSucceeds(join([CIRCLE.id]));
  await seed(`circles/${CIRCLE.id}`, { ...CIRCLE, isClosed: true });
  await assertFails(post());
  await assertSucceeds(join([]));
  for (const id of [CIRCLE.id, 'nowhere', 'fund-999999']) await assertFails(join([id]));
});

test('a post carries no image that it does not list', () =>
  assertFails(
    commitWithQuota('posts', {
      ...postDocs('p', 'owner', NOW, { photos: [PHOTO] }),
      'posts/p/images/1': { jpeg: PHOTO.full },
    }),
  ));

test('a list of posts must leave out the hidden ones of others', async () => {
  const list = (...filters) => getDocs(query(collection(as('owner'), 'posts'), ...filters, limit(20)));
  await assertSucceeds(
    list(
      where(
        'authorId',
        'in',
        Array.from({ length: 30 }, (_, n) => `u${n}`),
      ),
      where('status', '==', 'visible'),
    ),
  );
  await assertFails(list(where('circleId', '==', CIRCLE.id)));
  await assertFails(list(where('authorId', '==', 'other')));
});

test('a reply has 1 to 500 characters, and needs a visible post', async () => {
  await assertSucceeds(reply('theirs', { text: '👍'.repeat(500) }));
  for (const fields of [{ text: 'a'.repeat(501) }, { text: ' ' }, { postId: 'hidden' }, { authorId: 'other' }])
    await assertFails(reply('theirs', fields));
  for (const postId of ['hidden', 'missing']) await assertFails(reply(postId));
});

test('only a visible post can be liked', async () => {
  const like = (id, postId = id) => commitWithQuota('likes', { [`users/owner/likes/${id}`]: { postId, at: NOW } });
  await assertSucceeds(like('theirs'));
  for (const ids of [['hidden'], ['missing'], ['hidden', 'theirs']]) await assertFails(like(...ids));
});

test.each([
  ['Sure thing, 稳赚不赔！', '稳赚不赔'],
  ['line one\nadd me on WeChat\nline three', 'wechat'],
  ['加我wechat好友', 'wechat'],
  ['earn 100%+ (really)', '100%+ (really)'],
  ['稳 赚\u3000不\n赔', '稳赚不赔'],
  ['稳\u200b赚\u2060不\ufeff\u00ad赔', '稳赚不赔'],
  ['add me on We\u200dChat or w e  c h a t', 'wechat'],
  ['we chatted about classes', undefined],
  ['asset allocation', undefined],
  ['a-b', undefined],
])('the rules and the app agree on whether %j has a blocked word', async (text, word) => {
  const blocked = blockedWordsOf(['稳赚不赔', 'wechat', '100%+ (really)', 'ass', 'a.b', '\\']);
  await seed('directories/blockedWords', blocked);
  expect(blockedWordIn(text, blocked.words)).toBe(word);
  for (const write of [() => post({ text }), () => post({ title: text }), () => reply('theirs', { text })])
    await (word ? assertFails : assertSucceeds)(write());
});
