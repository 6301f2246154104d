import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { test } from 'vitest';
import { newReport } from '@/core/community/report';
import { postOf, replyOf } from '../support/community';
import { minutesAgo, NOW, postingDatabase } from './support/posting';

const { seed, seedAll, commitWithQuota } = postingDatabase();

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

test('a person can be reported again once the first report is resolved, and a post cannot', async () => {
  for (const path of ['users/other', 'posts/theirs']) {
    const earlier = newReport('owner', path, { reason: 'spam', note: '' }, minutesAgo(90));
    await seed(`users/owner/reports/${earlier.id}`, { ...earlier, state: 'resolved' });
  }
  await assertSucceeds(report('users/other'));
  await assertFails(report('posts/theirs'));
});

test("a portfolio can be reported if it is another's, public and not hidden", async () => {
  await seedAll({
    'users/other/portfolios/open': { ownerId: 'other', isPublic: true },
    'users/other/portfolios/private': { ownerId: 'other', isPublic: false },
    'users/other/portfolios/hidden': { ownerId: 'other', isPublic: true, hiddenReason: 'Spam' },
    'users/owner/portfolios/mine': { ownerId: 'owner', isPublic: true },
  });
  await assertSucceeds(report('users/other/portfolios/open'));
  for (const path of ['other/portfolios/private', 'other/portfolios/hidden', 'owner/portfolios/mine'])
    await assertFails(report(`users/${path}`));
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
