import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, limit, query, setDoc, updateDoc } from 'firebase/firestore';
import { test } from 'vitest';
import { rulesWorld, STRANGERS } from './world';

const { as } = rulesWorld('users');
const change = (who, uid, fields) => updateDoc(doc(as(who), 'users', uid), fields);

test('anyone reads a profile, and nobody lists them', async () => {
  await assertSucceeds(getDoc(doc(as('guest'), 'users/owner')));
  await assertFails(getDocs(query(collection(as('other'), 'users'), limit(1))));
});

test('a user renames themselves, and nobody else can', async () => {
  await assertSucceeds(change('owner', 'owner', { displayName: '林'.repeat(30) }));
  for (const who of STRANGERS) await assertFails(change(who, 'owner', { displayName: 'Mallory' }));
});

test.each([
  { role: 'moderator' },
  { role: 'planner' },
  { deleted: true },
  { isPaid: true },
  { displayName: ' ' },
  { displayName: 'a'.repeat(31) },
])('a user cannot set %j', async (fields) => {
  await assertFails(change('owner', 'owner', fields));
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
