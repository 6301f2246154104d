import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import { beforeEach, test } from 'vitest';
import { QUOTA_LIMITS, quotaPath } from '@/core/community/quota';
import { MAX_COMMENT_LENGTH } from '@/core/learning/session';
import { commentOf, SESSION_FIELDS } from '../support/learning';
import { rulesDatabase } from './support/database';

const { as, seed } = rulesDatabase();
const hold = (fields) => seed('liveSessions/s1', { ...SESSION_FIELDS, state: 'live', ...fields });
beforeEach(() => hold());

function send(fields, count = 1) {
  const [db, path] = [as('owner'), `liveSessions/s1/comments/c${count}`];
  const step = { count, lastPath: path, times: { [(count - 1) % QUOTA_LIMITS.comments.maxWrites]: serverTimestamp() } };
  return writeBatch(db)
    .set(doc(db, path), commentOf('owner', serverTimestamp(), { id: `c${count}`, ...fields }))
    .set(doc(db, quotaPath('owner', 'comments')), step, { merge: true })
    .commit();
}

test('comments are open before and during a session, and closed after it and on a draft', async () => {
  await assertSucceeds(send({ text: '👍'.repeat(MAX_COMMENT_LENGTH) }));
  await hold({ state: 'scheduled' });
  await assertSucceeds(send({}, 2));
  for (const fields of [{ state: 'ended' }, { isPublished: false }])
    await hold(fields).then(() => assertFails(send({}, 3)));
  await assertFails(
    getDocs(query(collection(as('other'), 'liveSessions/s1/comments'), where('status', '==', 'visible'), limit(50))),
  );
});

test.each([
  ["another's uid", { userId: 'other', authorName: 'other' }],
  ["another's name", { authorName: 'moderator' }],
  ['a badge that its author lacks', { authorRole: 'planner' }],
  ['no text', { text: '  ' }],
  ['too much text', { text: 'x'.repeat(MAX_COMMENT_LENGTH + 1) }],
  ['a blocked word', { text: 'a sure thing' }],
  ['a time of its own', { at: Timestamp.fromMillis(Date.now() + 60_000) }],
  ['another session', { sessionId: 's2' }],
  ['another id', { id: 'c2' }],
  ['a status of its own', { status: 'hidden' }],
  ['an extra field', { pinned: true }],
])('a comment with %s is refused', async (_, fields) => {
  await seed('directories/blockedWords', { pattern: '.*sure thing.*' });
  await assertFails(send(fields));
  await assertSucceeds(send());
});

test('the eleventh comment in a minute is refused, and so is one that skips the quota', async () => {
  await assertFails(setDoc(doc(as('owner'), 'liveSessions/s1/comments/c1'), commentOf('owner', serverTimestamp())));
  for (let count = 1; count <= QUOTA_LIMITS.comments.maxWrites; count++) await assertSucceeds(send({}, count));
  await assertFails(send({}, QUOTA_LIMITS.comments.maxWrites + 1));
});
