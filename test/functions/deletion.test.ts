import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { deleteAccount, resumeDeletions } from '@/backend/user/deletion';
import { countFollowers, countPosts } from '@/backend/community/counts';
import { notifyOfReply, notifyOfOutcome } from '@/backend/community/notify';
import { countReports } from '@/backend/community/reviews';
import { newUser } from '@/backend/user/ensureUser';
import { DELETED_USER_ID } from '@/core/user/user';
import { ROWS } from '../rules/support/rows';
import { CIRCLE, PHOTO, postDocs, replyOf } from '../support/community';
import { everythingIn, newCommunity } from './support/community';

const NAME = 'Departing Person';

const signedIn = (uid, minutesAgo) => ({ uid, token: { auth_time: Date.now() / 1000 - minutesAgo * 60 } });

/** Someone with a document in every collection of the access table, and whom others follow, block and report. */
async function busyUser(community) {
  const { uid } = await community.auth.createUser({ email: `${randomUUID()}@example.com` });
  const now = Timestamp.now();
  for (const row of ROWS) await community.put({ ...row.given(uid, now), [row.path(uid)]: row.doc(uid, now) });
  await community.put({
    [`users/${uid}`]: { ...newUser(uid, NAME), bio: NAME },
    ...postDocs('theirs', uid, now, { photos: [PHOTO] }),
    ...postDocs('anns', 'ann', now, {
      evidence: { kind: 'portfolio', ownerId: uid, portfolioId: 'mix' },
      card: { title: NAME },
    }),
    'courses/taught': { profilePath: `users/${uid}` },
    'liveSessions/joined': { profilePath: `users/${uid}` },
    'users/bo/lists/following': { followedIds: [uid] },
    'posts/anns/replies/r': replyOf('anns', 'r', uid, now),
    'posts/theirs/replies/r': replyOf('theirs', 'r', 'ann', now),
    [`users/bo/follows/user~${uid}`]: { userId: 'bo', targetType: 'user', targetId: uid },
    'users/bo/quotas/follows': { count: 1, lastPath: `users/bo/follows/user~${uid}`, times: {} },
    'moderationLog/approval': { action: 'approvePlanner', subjectId: uid, detail: `CFP, held by ${NAME}` },
    'users/bo/lists/blocks': { userIds: ['cy', uid] },
  });
  await notifyOfReply(community.db, 'anns', 'r');
  await community.report(`users/${uid}`, 'bo');
  await community.report('posts/anns', uid);
  await community.moderate({ action: 'ban', userId: uid, length: 'day', reason: 'Spam' });
  return uid;
}

test('a deletion that is cut off is resumed, and leaves the uid only in its tombstone', async () => {
  const community = await newCommunity();
  const { db, auth } = community;
  const uid = await busyUser(community);
  const mentions = async (text) =>
    Object.entries(await everythingIn(db)).flatMap((entry) => (JSON.stringify(entry).includes(text) ? entry[0] : []));
  const hasSignIn = async () => (await auth.getUsers([{ uid }])).users.length === 1;

  vi.spyOn(db, 'recursiveDelete').mockRejectedValueOnce(new Error('Cut off'));
  await expect(deleteAccount(community, signedIn(uid, 0))).rejects.toThrow('Cut off');
  expect([await community.read(`users/${uid}`), await hasSignIn()]).toMatchObject([{ deleted: true }, true]);
  expect((await mentions(uid)).length).toBeGreaterThan(5);

  await resumeDeletions(community);
  await countReports(db, `users/${uid}`);
  await countFollowers(db, uid);
  await countPosts(db, { circleId: CIRCLE.id, authorId: uid });
  await notifyOfOutcome(db, [uid], { outcome: 'reportUpheld' });

  expect([await mentions(uid), await mentions(NAME), await hasSignIn()]).toEqual([[`users/${uid}`], [], false]);
  expect(await everythingIn(db)).toMatchObject({
    [`users/${uid}`]: { isErasing: false },
    'posts/theirs': { authorId: DELETED_USER_ID, text: 'Post theirs' },
    'posts/theirs/images/0': { jpeg: PHOTO.full },
    'posts/theirs/replies/r': { authorId: 'ann' },
    'users/bo/lists/blocks': { userIds: ['cy'] },
  });
});

test('a deletion needs the password to have been entered just now', async () => {
  const community = await newCommunity();
  await expect(deleteAccount(community, signedIn('ann', 6))).rejects.toMatchObject({
    details: { reason: 'signInAgain' },
  });
  expect(await community.read('users/ann')).toMatchObject({ deleted: false });
  await deleteAccount(community, signedIn('ann', 4));
  expect(await community.read('users/ann')).toMatchObject({ deleted: true });
});
