import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { test } from 'vitest';
import { photoUri } from '@/core/community/photos';
import { blockedWordsOf } from '@/core/community/words';
import { reservedNamePath } from '@/core/user/reservedNames';
import { rulesDatabase, STRANGERS } from './support/database';

const { as, seed, writeWithQuota } = rulesDatabase();
const avatar = (length) => photoUri('/9j/'.padEnd(length, 'A'));
const change = (who, uid, fields) => writeWithQuota(who, 'profile', { [`users/${uid}`]: fields });

test('anyone reads a profile, and no investor lists closed accounts', async () => {
  await assertSucceeds(getDoc(doc(as('guest'), 'users/owner')));
  await assertFails(getDocs(query(collection(as('other'), 'users'), limit(1))));
});

test('a user edits their name, biography and avatar, and nobody else can', async () => {
  await assertSucceeds(
    change('owner', 'owner', { displayName: '林'.repeat(30), bio: '年'.repeat(160), avatarUrl: avatar(16_000) }),
  );
  await assertFails(change('owner', 'owner', { avatarUrl: avatar(16_001) }));
  await assertSucceeds(change('owner', 'owner', { bio: '', avatarUrl: null }));
  for (const who of [...STRANGERS, 'demoted']) await assertFails(change(who, 'owner', { displayName: 'Mallory' }));
});

test.each([
  { role: 'moderator' },
  { role: 'planner' },
  { deleted: true },
  { isPaid: true },
  { followerCount: 9000 },
  { credential: { text: 'CFP' } },
  { searchKey: 'a' },
  { displayName: 'Deleted user' },
  { displayName: '已注销 用户' },
  { bio: 'a'.repeat(161) },
  { bio: 'Sure profit' },
  { displayName: 'SURE PROFIT' },
  { avatarUrl: 'https://example.com/tracker.jpg' },
  { displayName: ' ' },
  { displayName: 'a'.repeat(31) },
])('a user cannot set %j', async (fields) => {
  await seed('directories/blockedWords', blockedWordsOf(['sure profit']));
  await assertFails(change('owner', 'owner', fields));
});

test("nobody takes a planner's name, however it is spaced or cased, and its holder can restyle it", async () => {
  for (const name of ['Zhou Heng', '沈知秋']) await seed(reservedNamePath(name), { userId: 'other' });
  for (const displayName of ['Zhou Heng', 'zhou_heng', 'ZHOU\u200bHENG.', '沈知秋', '沈 知 秋'])
    await assertFails(change('owner', 'owner', { displayName }));
  await assertSucceeds(change('owner', 'owner', { displayName: '沈知夏' }));
  await assertSucceeds(change('other', 'other', { displayName: 'ZHOU Heng' }));
});

test('a moderator cannot set a role either', async () => {
  await assertFails(change('moderator', 'owner', { role: 'planner' }));
});

test('a banned or deleted user changes nothing, and a ban ends by itself', async () => {
  await assertFails(change('banned', 'banned', { bannedUntil: null }));
  for (const who of ['banned', 'deleted']) await assertFails(change(who, who, { displayName: 'New' }));
  await assertSucceeds(change('pardoned', 'pardoned', { displayName: 'New' }));
});

test('only the server creates or deletes a user document', async () => {
  await assertFails(
    setDoc(doc(as('newcomer'), 'users/newcomer'), { id: 'newcomer', displayName: 'New', role: 'investor' }),
  );
  await assertFails(deleteDoc(doc(as('owner'), 'users/owner')));
});

test.each(['owner', 'deleted', 'nobody'])('%s cannot be followed or blocked by the owner', async (targetId) => {
  const follow = { userId: 'owner', targetType: 'user', targetId, createdAt: serverTimestamp() };
  await seed('users/owner/lists/following', { followedIds: [targetId] });
  await assertFails(writeWithQuota('owner', 'follows', { [`users/owner/follows/user~${targetId}`]: follow }));
  await assertFails(writeWithQuota('owner', 'blocks', { 'users/owner/lists/blocks': { userIds: [targetId] } }));
});

test("a user lists their own followers, and nobody else's", async () => {
  const filters = [where('targetType', '==', 'user'), where('targetId', '==', 'owner'), limit(20)];
  const followers = (who) => getDocs(query(collectionGroup(as(who), 'follows'), ...filters));
  await assertSucceeds(followers('owner'));
  for (const who of STRANGERS) await assertFails(followers(who));
});

test('an application cannot approve itself, and only an investor applies', async () => {
  const apply = (userId, fields) =>
    writeWithQuota(userId, 'applications', {
      [`applications/${userId}`]: {
        userId,
        statement: 'A certified planner since 2015.',
        state: 'pending',
        reason: '',
        createdAt: serverTimestamp(),
        ...fields,
      },
    });
  await assertSucceeds(apply('owner'));
  await assertFails(apply('owner', { state: 'approved' }));
  await assertFails(apply('owner', { statement: 'Trust me.' }));
  await assertFails(apply('moderator'));
});
