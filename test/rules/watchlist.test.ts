import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { arrayRemove, arrayUnion, doc, getDoc, setDoc } from 'firebase/firestore';
import { test } from 'vitest';
import { paths } from '@/core/common/documents/paths';
import { MAX_WATCHED } from '@/core/funds/watchlist';
import { rulesDatabase, STRANGERS } from './support/database';

const { as } = rulesDatabase('watchlist');
const list = (who, uid = who) => doc(as(who), paths.watchlist(uid));
const codes = (count) => Array.from({ length: count }, (_, index) => String(100_000 + index));

test('an owner adds to, empties, fills and reads their watchlist', async () => {
  await assertSucceeds(setDoc(list('owner'), { codes: arrayUnion('000001') }, { merge: true }));
  await assertSucceeds(setDoc(list('owner'), { codes: arrayRemove('000001') }, { merge: true }));
  await assertSucceeds(setDoc(list('owner'), { codes: codes(MAX_WATCHED) }));
  await assertSucceeds(getDoc(list('owner')));
});

test.each(STRANGERS)("%s neither reads nor writes another's watchlist", async (who) => {
  await assertFails(setDoc(list(who, 'owner'), { codes: [] }));
  await setDoc(list('owner'), { codes: ['000001'] });
  await Promise.all([getDoc(list(who, 'owner')), setDoc(list(who, 'owner'), { codes: [] })].map(assertFails));
});

test.each(['banned', 'deleted'])('a %s user cannot change theirs', async (who) => {
  await assertFails(setDoc(list(who), { codes: ['000001'] }));
});

test.each([
  ['too many funds', { codes: codes(MAX_WATCHED + 1) }],
  ['text that is no code', { codes: ['gold'] }],
  ['two codes as one', { codes: ['000001,000002'] }],
  ['no list', { codes: '000001' }],
  ['another field', { codes: [], note: 'hello' }],
])('a watchlist cannot hold %s', async (_, watchlist) => {
  await assertFails(setDoc(list('owner'), watchlist));
});
