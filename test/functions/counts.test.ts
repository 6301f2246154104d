import { expect, test } from 'vitest';
import {
  countFollowers,
  countLikes,
  countMembers,
  countPosts,
  countReplies,
  countReplyLikes,
} from '@/backend/community/counts';
import { notifyOfReply } from '@/backend/community/notify';
import { deletePost } from '@/backend/community/posts';
import { markPlannerReply } from '@/backend/community/replies';
import { recount } from '@/backend/common/recount';
import { HOUR_MS } from '@/core/common/dates';
import { CIRCLE, postDocs, replyOf } from '../support/community';
import { everythingIn, newCommunity } from './support/community';

const like = { postId: 'p', at: new Date() };

test('an event that is delivered twice counts once, and what is hidden does not count', async () => {
  const { db, put, read } = await newCommunity();
  await put({
    'users/bo/likes/p': like,
    'posts/p/replies/r': replyOf('p', 'r', 'bo', new Date()),
    'posts/p/replies/h': replyOf('p', 'h', 'bo', new Date(), { status: 'hidden' }),
    ...postDocs('h', 'ann', new Date(), { status: 'hidden' }),
    'users/bo/lists/memberships': { circleIds: [CIRCLE.id] },
    'users/bo/follows/user~ann': { targetType: 'user', targetId: 'ann' },
  });
  for (let delivery = 0; delivery < 2; delivery++) {
    await countLikes(db, 'p');
    await countReplies(db, 'p');
    await countPosts(db, await read('posts/p'));
    await countMembers(db, CIRCLE.id);
    await countFollowers(db, 'ann');
  }
  const post = await read('posts/p');
  expect(post).toMatchObject({ likeCount: 1, replyCount: 1 });
  expect(post.hotAt.toMillis() - post.createdAt.toMillis()).toBe(24 * HOUR_MS);
  expect(await read(`circles/${CIRCLE.id}`)).toMatchObject({ memberCount: 1, postCount: 1 });
  expect(await read('users/ann')).toMatchObject({ followerCount: 1, postCount: 1 });
});

test('an older count that is written last does not replace a newer one', async () => {
  const { db, put, read } = await newCommunity();
  const older = await db.collectionGroup('likes').count().get();
  await put({ 'users/bo/likes/p': like });
  await countLikes(db, 'p');
  await recount('posts/p', 'likeCount', { firestore: db, count: () => ({ get: async () => older }) });
  expect(await read('posts/p')).toMatchObject({ likeCount: 1 });
});

test("a fund's circle is stored at its first member", async () => {
  const { db, put, read } = await newCommunity();
  await put({
    'funds/000001': { code: '000001', name: '松岳成长' },
    'users/bo/lists/memberships': { circleIds: ['fund-000001'] },
  });
  await countMembers(db, 'fund-000001');
  expect(await read('circles/fund-000001')).toMatchObject({ name: '松岳成长', fundCode: '000001', memberCount: 1 });
});

test("deleting a post that 0.2.1 stored recounts its fund's circle, even before the server has upgraded it", async () => {
  const { db, put, read } = await newCommunity();
  await put({ 'circles/fund-000001': { ...CIRCLE, id: 'fund-000001', postCount: 1 } });
  await countPosts(db, { circleId: 'fund-000001', authorId: 'ann' });
  expect(await read('circles/fund-000001')).toMatchObject({ postCount: 0 });
});

test('an author hears once of a reply, not of their own or a blocked one, and not once it is hidden', async () => {
  const { db, put, all, moderate } = await newCommunity();
  await put({ 'users/ann/lists/blocks': { userIds: ['cy'] } });
  for (const uid of ['ann', 'bo', 'bo', 'cy']) {
    await put({ [`posts/p/replies/${uid}`]: replyOf('p', uid, uid, new Date()) });
    await notifyOfReply(db, 'p', uid);
  }
  expect(await all('users/ann/inbox')).toMatchObject([{ fromId: 'bo', news: { excerpt: 'Reply bo' } }]);
  await moderate({ action: 'hide', targetPath: 'posts/p/replies/bo', reason: 'Rude' });
  await notifyOfReply(db, 'p', 'bo');
  expect(await all('users/ann/inbox')).toEqual([]);
});

test("an answer is told to the reply's author and the post's, by name and title, and a planner's marks the post", async () => {
  const { db, put, all, read } = await newCommunity();
  await db.doc('users/cy').update({ role: 'planner' });
  await put({
    ...postDocs('p', 'ann', new Date(), { title: 'A or C?' }),
    'posts/p/replies/r': replyOf('p', 'r', 'bo', new Date()),
    'posts/p/replies/a': replyOf('p', 'a', 'cy', new Date(), { parentId: 'r' }),
    'users/bo/replyLikes/p~a': { ...like, replyId: 'a' },
  });
  await markPlannerReply(db, 'p', 'a');
  await Promise.all([notifyOfReply(db, 'p', 'a'), countReplies(db, 'p'), countReplyLikes(db, 'p', 'a')]);

  const news = { replyId: 'a', from: { name: 'cy', role: 'planner' }, postTitle: 'A or C?' };
  expect(await all('users/bo/inbox')).toMatchObject([{ news: { ...news, isAnswer: true } }]);
  expect(await all('users/ann/inbox')).toMatchObject([{ news: { ...news, isAnswer: false } }]);
  expect(await read('posts/p')).toMatchObject({ replyCount: 2, plannerReplyCount: 1 });
  expect(await read('posts/p/replies/a')).toMatchObject({ likeCount: 1 });
});

test('deleting a post takes its images, replies, likes, saves and notices with it', async () => {
  const { db, put } = await newCommunity();
  await put({
    'users/bo/likes/p': like,
    'users/cy/replyLikes/p~r': { ...like, replyId: 'r' },
    'users/bo/lists/saved': { postIds: ['other', 'p'] },
    'posts/p/replies/r': replyOf('p', 'r', 'bo', new Date()),
  });
  await notifyOfReply(db, 'p', 'r');
  await deletePost(db, 'ann', 'p');
  expect(Object.entries(await everythingIn(db)).filter(([path]) => !/^(users|circles)\/[^/]+$/.test(path))).toEqual([
    ['users/bo/lists/saved', { postIds: ['other'] }],
  ]);
});
