import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { test } from 'vitest';
import { quotaPath, WINDOW_MINUTES } from '@/core/community/quota';
import { postDocs } from '../support/community';
import { minutesAgo, NOW, postingDatabase } from './support/posting';

const { seed, commit, commitWithQuota } = postingDatabase('quotas');

/** A ring that is full, whose next slot was used so long ago and the others just now. */
async function fillQuota(kind, oldestMinutes) {
  const times = { ...Array(10).fill(minutesAgo(0)), 3: minutesAgo(oldestMinutes) };
  await seed(quotaPath('owner', kind), { count: 13, lastPath: 'posts/last', times });
  return (changes) => ({
    [quotaPath('owner', kind)]: { count: 14, lastPath: 'posts/p', times: { ...times, 3: NOW }, ...changes?.(times) },
  });
}

test.each(Object.entries(WINDOW_MINUTES))(
  'an eleventh of the %s waits until the first is %i minutes old',
  async (kind, minutes) => {
    await assertFails(commit((await fillQuota(kind, minutes - 0.5))()));
    await assertSucceeds(commit((await fillQuota(kind, minutes + 0.1))()));
  },
);

test('a full quota cannot be reset, skipped ahead or back-dated', async () => {
  const step = await fillQuota('posts', 61);
  for (const changes of [
    () => ({ count: 1, times: { 0: NOW } }),
    () => ({ count: 23 }),
    (times) => ({ times: { ...times, 3: minutesAgo(61) } }),
    (times) => ({ times: { ...times, 3: NOW, 4: minutesAgo(61) } }),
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
