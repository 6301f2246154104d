import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { nameErrorOf } from '@/backend/user/nameCheck';
import { paths } from '@/core/common/documents/paths';
import { communityPaths } from '@/core/community/paths';
import { blockedWordsOf } from '@/core/community/words';
import { guestClient, serverApp, signedUpClient } from './support/clients';

const userDoc = (user) => getFirestore(serverApp()).doc(paths.user(user.uid));
const claimedRole = async (user) => (await user.getIdTokenResult(true)).claims.role;

test('a new user gets a document and the investor claim, whatever role they ask for', async () => {
  const { user, ensureUser } = await signedUpClient();
  expect(await ensureUser({ displayName: ' 林悦 ', role: 'moderator' })).toEqual({
    displayName: '林悦',
    role: 'investor',
  });
  expect(await claimedRole(user)).toBe('investor');
});

test("calling again keeps the user's name and role, and mends their claim", async () => {
  const { user, ensureUser } = await signedUpClient();
  await ensureUser({ displayName: 'First' });
  await userDoc(user).update({ role: 'planner' });
  expect(await ensureUser({ displayName: 'Second' })).toEqual({ displayName: 'First', role: 'planner' });
  expect(await claimedRole(user)).toBe('planner');
});

test('the public document gives away nothing of the e-mail address', async () => {
  const { user, ensureUser } = await signedUpClient();
  await ensureUser({ displayName: null });
  expect(JSON.stringify((await userDoc(user).get()).data())).not.toContain(user.email.slice(0, 8));
});

test('a guest, a bad name and a deleted account are refused', async () => {
  await expect(guestClient().ensureUser({ displayName: 'Guest' })).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
  const { user, ensureUser } = await signedUpClient();
  await expect(ensureUser({ displayName: 'a'.repeat(31) })).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
  await userDoc(user).set({ deleted: true });
  await expect(ensureUser({ displayName: 'Back' })).rejects.toMatchObject({ code: 'functions/permission-denied' });
});

test('a token that outlives its sign-in creates no document', async () => {
  const { user, ensureUser } = await signedUpClient();
  await getAuth(serverApp()).deleteUser(user.uid);
  await expect(ensureUser({ displayName: 'Ghost' })).rejects.toMatchObject({ code: 'functions/permission-denied' });
  expect((await userDoc(user).get()).exists).toBe(false);
});

test('the name check finds a blocked word before any account exists', async () => {
  const db = getFirestore(serverApp(`demo-${randomUUID()}`));
  await db.doc(communityPaths.blockedWords).set(blockedWordsOf(['稳赚不赔']));
  expect(await nameErrorOf(db, '稳赚不赔老王')).toEqual({ kind: 'blockedWord', word: '稳赚不赔' });
  expect(await nameErrorOf(db, '老王')).toBeNull();
});
