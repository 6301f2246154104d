import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { serverTimestamp } from 'firebase/firestore/lite';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MODERATE } from '@/core/community/moderation';
import { QUOTA_LIMITS, quotaPath } from '@/core/community/quota';
import { writeWithinQuota } from '@/lib/community/quota';
import { CIRCLE, postDocs } from '../support/community';
import { member, serverOf } from './support/clients';

async function author() {
  const [client, { db }] = [await member(), serverOf()];
  const circleId = randomUUID();
  await db.doc(`circles/${circleId}`).set({ ...CIRCLE, id: circleId });
  const post = (id) =>
    writeWithinQuota(client.db, {
      uid: client.uid,
      kind: 'posts',
      docs: postDocs(id, client.uid, serverTimestamp(), { circleId }),
    });
  const storedIds = async () =>
    (await db.collection('posts').where('circleId', '==', circleId).get()).docs.map(({ id }) => id);
  return { ...client, post, storedIds };
}

test('thirty posts at once, each tried twice, store exactly ten', { timeout: 180_000 }, async () => {
  const { post, storedIds } = await author();
  const ids = Array.from({ length: 30 }, () => randomUUID());
  await Promise.allSettled(ids.map(post));
  const retries = await Promise.allSettled(ids.map(post));

  expect(await storedIds()).toEqual(ids.filter((_, index) => retries[index].status === 'fulfilled').sort());
  expect(retries.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(20).fill('permission-denied'));
});

test("an update reads its quota only when another device has taken its slot, and both devices' writes count", async () => {
  const [{ db, uid }, server] = [await member(), serverOf()];
  await server.db.doc(quotaPath(uid, 'profile')).set({ count: 1, lastPath: '', times: { 2: new Date() } });
  const requests = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => requests.mockRestore());
  const docs = { [`users/${uid}`]: { bio: 'Patient.' } };
  const save = () => writeWithinQuota(db, { uid, kind: 'profile', docs, isUpdate: true });

  for (let count = 1; count < QUOTA_LIMITS.profile.maxWrites; count++) await save();
  expect(requests.mock.calls.filter(([url]) => String(url).includes(':batchGet'))).toHaveLength(1);
  await expect(save()).rejects.toMatchObject({ code: 'permission-denied' });

  await server.db.doc(quotaPath(uid, 'profile')).update({ 'times.7': new Date(0) });
  expect(await save()).toBe(true);
});

test('a ban stops an old token at once, and reaches the claims', async () => {
  const [{ post, user, uid }, moderator] = [await author(), await member({ role: 'moderator' })];
  const claimedBan = async () => (await user.getIdTokenResult(true)).claims.bannedUntilMs;
  await moderator.call(MODERATE, { action: 'ban', userId: uid, length: 'day', reason: 'Spam' });
  await expect(post(randomUUID())).rejects.toMatchObject({ code: 'permission-denied' });
  await expect.poll(claimedBan).toBeGreaterThan(Date.now());

  await moderator.call(MODERATE, { action: 'unban', userId: uid });
  expect(await post(randomUUID())).toBe(true);
  await expect.poll(claimedBan).toBe(0);
});

test("the operator's command makes and unmakes a moderator, and names an unknown address", async () => {
  const { user } = await member();
  const run = (...args) =>
    promisify(execFile)('npm', ['run', '-s', 'moderator', '--', ...args, '--project', process.env.GCLOUD_PROJECT]);
  const claimedRole = async () => (await user.getIdTokenResult(true)).claims.role;
  await run(user.email);
  expect(await claimedRole()).toBe('moderator');
  await run(user.email, '--revoke');
  expect(await claimedRole()).toBe('investor');
  await expect(run('nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('nobody@example.com has no account'),
  });
});
