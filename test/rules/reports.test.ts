import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { test } from 'vitest';
import { newReport } from '@/core/community/report';
import { postOf, replyOf } from '../support/community';
import { minutesAgo, NOW, postingDatabase } from './support/posting';

const { seed, seedAll, commitWithQuota } = postingDatabase('reports');

function report(targetPath, fields) {
  const sent = { ...newReport('owner', targetPath, { reason: 'spam', note: '' }, NOW), ...fields };
  return commitWithQuota('reports', { [`users/owner/reports/${sent.id}`]: sent });
}

test('a post, a reply, a comment and a user can each be reported once', async () => {
  await seedAll({
    'posts/theirs/replies/r': replyOf('theirs', 'r', 'other', minutesAgo(1)),
    'liveSessions/s/comments/c': { userId: 'other', status: 'visible' },
  });
  for (const path of ['posts/theirs', 'posts/theirs/replies/r', 'liveSessions/s/comments/c', 'users/other']) {
    await assertSucceeds(report(path));
    await assertFails(report(path));
    await assertFails(report(path, { id: 'again' }));
  }
});

test.each(['posts/mine', 'users/owner', 'posts/hidden', 'posts/missing', 'users/deleted', 'circles/low-fees'])(
  '%s cannot be reported',
  async (path) => {
    await seed('posts/mine', postOf('mine', 'owner', minutesAgo(1)));
    await assertFails(report(path));
  },
);

test.each([
  { reporterId: 'other' },
  { reason: '' },
  { note: 'a'.repeat(201) },
  { state: 'resolved' },
  { postId: 'hidden' },
])('a report with %j is refused', (fields) => assertFails(report('posts/theirs', fields)));
