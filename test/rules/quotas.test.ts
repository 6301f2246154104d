import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { test } from 'vitest';
import { QUOTA_LIMITS, quotaPath } from '@/core/community/quota';
import { MAX_PEOPLE_FOLLOWED } from '@/core/user/follow';
import { CIRCLE, postDocs } from '../support/community';
import { minutesAgo, NOW, postingDatabase } from './support/posting';

const { seed, commit, commitWithQuota } = postingDatabase();

/** A quota that is full, whose slot 3 was used so long ago and the others in the last few seconds. */
async function fillQuota(kind, oldestMinutes) {
  const { maxWrites } = QUOTA_LIMITS[kind];
  const times = {
    ...Array.from({ length: maxWrites }, (_, slot) => minutesAgo(slot / 500)),
    3: minutesAgo(oldestMinutes),
  };
  await seed(quotaPath('owner', kind), { count: maxWrites + 3, lastPath: 'posts/last', times });
  return (changes) => ({
    [quotaPath('owner', kind)]: {
      count: maxWrites + 4,
      lastPath: 'posts/p',
      times: { ...times, 3: NOW },
      ...changes?.(times),
    },
  });
}

const followOf = (targetId) => ({
  [`users/owner/follows/user~${targetId}`]: { userId: 'owner', targetType: 'user', targetId, createdAt: NOW },
});
const following = (followedIds) => ({ 'users/owner/lists/following': { followedIds } });
const APPLICATION = {
  userId: 'owner',
  statement: 'A planner since 2015.',
  state: 'pending',
  reason: '',
  createdAt: NOW,
};

test.each([
  ['likes', { 'users/owner/likes/theirs': { postId: 'theirs', at: NOW } }],
  ['follows', { ...followOf('other'), ...following(['other']) }],
  ['memberships', { 'users/owner/lists/memberships': { circleIds: [CIRCLE.id] } }],
  ['blocks', { 'users/owner/lists/blocks': { userIds: ['other'] } }],
  ['alerts', { 'users/owner/alertWishes/mine': { dividends: true } }],
  ['watchlist', { 'users/owner/lists/watchlist': { codes: ['000001'] } }],
  ['profile', { 'users/owner': { bio: 'Patient.' } }],
  ['applications', { 'applications/owner': APPLICATION }],
])('a write of %s is taken only with a step of its own quota', async (kind, docs) => {
  await assertFails(commitWithQuota('comments', docs));
  await assertSucceeds(commitWithQuota(kind, docs));
});

test('a 151st person cannot be followed, even by leaving someone off the list', async () => {
  const full = ['other', ...Array.from({ length: MAX_PEOPLE_FOLLOWED - 1 }, (_, n) => `u${n}`)];
  await seed('users/owner/lists/following', { followedIds: full.slice(1) });
  await assertSucceeds(commitWithQuota('follows', { ...followOf('other'), ...following(full) }));
  for (const ids of [full, [...full, 'pardoned'], [...full.slice(1), 'pardoned']])
    await assertFails(commitWithQuota('follows', { ...followOf('pardoned'), ...following(ids) }));
});

test('someone who already follows too many can unfollow', async () => {
  const ids = Array.from({ length: 160 }, (_, n) => `u${n}`);
  await seed('users/owner/lists/following', { followedIds: ids });
  await assertSucceeds(commit(following(ids.slice(1))));
});

test.each(Object.entries(QUOTA_LIMITS))(
  'a full quota of %s waits until its oldest write has left the window',
  async (kind, { windowMinutes: minutes }) => {
    await assertFails(commit((await fillQuota(kind, minutes - 0.5))()));
    await assertSucceeds(commit((await fillQuota(kind, minutes + 0.1))()));
  },
);

test('a full quota cannot be reset, skipped ahead, back-dated or widened, and frees only an old slot', async () => {
  const step = await fillQuota('posts', 61);
  for (const changes of [
    () => ({ count: 1, times: { 0: NOW } }),
    () => ({ count: 23 }),
    (times) => ({ times: { ...times, 3: minutesAgo(61) } }),
    (times) => ({ times: { ...times, 3: NOW, 4: minutesAgo(61) } }),
    (times) => ({ times: { ...times, 3: NOW, 4: times[3] } }),
    (times) => ({ times: { ...times, 4: times[3] } }),
    (times) => ({ times: { ...times, 4: NOW } }),
    (times) => ({ times: { ...times, 10: NOW } }),
    () => ({ times: { 3: NOW } }),
  ])
    await assertFails(commit(step(changes)));
  await assertSucceeds(commit({ ...step(), ...postDocs('p', 'owner', NOW) }));
});

test('each post needs a step of its own, of the right quota', async () => {
  await assertFails(commit(postDocs('p', 'owner', NOW)));
  await assertFails(commitWithQuota('replies', postDocs('p', 'owner', NOW)));
  await assertFails(commitWithQuota('unlimited', postDocs('p', 'owner', NOW)));
  await assertFails(commitWithQuota('posts', { ...postDocs('p', 'owner', NOW), ...postDocs('q', 'owner', NOW) }));
  await assertSucceeds(commitWithQuota('posts', postDocs('p', 'owner', NOW)));
});

test('deleting a post refunds nothing', async () => {
  await commitWithQuota('posts', postDocs('p', 'owner', NOW));
  await seed('posts/p', null);
  await assertFails(commit(postDocs('p', 'owner', NOW)));
});
