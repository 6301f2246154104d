import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { paths } from '@/core/common/documents/paths';
import * as deployed from '@/dev/emulators/functionsEntry';
import { callablesIn } from '@/dev/smoke/operatorChecks';
import { EVERYONE } from '../rules/support/access';
import { guestClient, member, serverOf } from './support/clients';

/** A row has a `call`, who is `allowed`, and `request(server, uid)`, which makes a valid request about that user's things. */
const ROWS = Object.values(import.meta.glob('./callables/*.ts', { eager: true, import: 'default' })).flat();

/** The token is issued first, so that it outlives what then happens to the account. */
async function changedAfterSignIn(role, change) {
  const client = await member({ role });
  await serverOf().db.doc(paths.user(client.uid)).update(change);
  return client;
}

const CALLERS = {
  guest: guestClient,
  owner: member,
  other: member,
  banned: () => changedAfterSignIn('investor', { bannedUntil: Timestamp.fromMillis(Date.now() + 3_600_000) }),
  deleted: () => changedAfterSignIn('moderator', { deleted: true }),
  moderator: () => member({ role: 'moderator' }),
  demoted: () => changedAfterSignIn('moderator', { role: 'investor' }),
};

test.each(ROWS)('who may call $call.name', { timeout: 180_000 }, async ({ call, allowed, request }) => {
  const admitted = [];
  for (const who of EVERYONE) {
    const caller = await CALLERS[who]();
    const { uid } = ['owner', 'banned', 'deleted'].includes(who) ? caller : await member();
    await caller.call(call, await request(serverOf(), uid)).then(
      () => admitted.push(who),
      (error) => expect(error.code, `${who}: ${error.message}`).toMatch(/unauthenticated|permission-denied/),
    );
  }
  expect(admitted).toEqual(EVERYONE.filter((who) => allowed.includes(who)));
});

test('every callable has a row', () => {
  expect(new Set(ROWS.map(({ call }) => call.name))).toEqual(new Set(callablesIn(deployed)));
});
