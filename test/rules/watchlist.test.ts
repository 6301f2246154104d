import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { arrayRemove, arrayUnion, deleteField, doc, getDoc } from 'firebase/firestore';
import { test } from 'vitest';
import { paths } from '@/core/common/documents/paths';
import { MAX_WATCHED } from '@/core/funds/watchlist';
import { rulesDatabase, STRANGERS } from './support/database';

const { as, writeWithQuota } = rulesDatabase();
const list = (who, uid = who) => doc(as(who), paths.watchlist(uid));
const write = (who, fields, uid = who) => writeWithQuota(who, 'watchlist', { [paths.watchlist(uid)]: fields });
const codes = (count) => Array.from({ length: count }, (_, index) => String(100_000 + index));

test('an owner adds to, empties, fills and reads their watchlist', async () => {
  await assertSucceeds(write('owner', { codes: arrayUnion('000001') }));
  await assertSucceeds(write('owner', { codes: arrayRemove('000001') }));
  await assertSucceeds(write('owner', { codes: codes(MAX_WATCHED) }));
  await assertSucceeds(getDoc(list('owner')));
});

test('a full watchlist has a name, a date and a group for each fund, which go with it', async () => {
  const all = codes(MAX_WATCHED);
  const each = (value, some = all) => Object.fromEntries(some.map((code) => [code, value]));
  const details = { names: each('基'.repeat(80)), since: each('2024-03-01'), groups: each('🌲'.repeat(20)) };
  await assertSucceeds(write('owner', { codes: all, ...details }));
  await assertFails(write('owner', { codes: arrayRemove(all[0]) }));
  for (const some of [[all[0]], all]) {
    const gone = each(deleteField(), some);
    await assertSucceeds(write('owner', { codes: arrayRemove(...some), names: gone, since: gone, groups: gone }));
  }
});

test.each(STRANGERS)("%s neither reads nor writes another's watchlist", async (who) => {
  await assertFails(write(who, { codes: [] }, 'owner'));
  await write('owner', { codes: ['000001'] });
  await Promise.all([getDoc(list(who, 'owner')), write(who, { codes: [] }, 'owner')].map(assertFails));
});

test.each(['banned', 'deleted'])('a %s user cannot change theirs', async (who) => {
  await assertFails(write(who, { codes: ['000001'] }));
});

test.each([
  ['too many funds', { codes: codes(MAX_WATCHED + 1) }],
  ['text that is no code', { codes: ['gold'] }],
  ['two codes as one', { codes: ['000001,000002'] }],
  ['no list', { codes: '000001' }],
  ['a long group', { codes: ['000001'], groups: { '000001': 'x'.repeat(21) } }],
  ['a group of two lines', { codes: ['000001'], groups: { '000001': 'a\nb' } }],
  ['a name that is no text', { codes: ['000001'], names: { '000001': 7 } }],
  ['a date that is none', { codes: ['000001'], since: { '000001': 'today' } }],
  ['groups that are no map', { codes: [], groups: [] }],
  ['another field', { codes: [], note: 'hello' }],
])('a watchlist cannot hold %s', async (_, watchlist) => {
  await assertFails(write('owner', watchlist));
});
