import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  doc,
  documentId,
  getCountFromServer,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { test } from 'vitest';
import { progressPath } from '@/core/learning/course';
import { entitlementPath } from '@/core/learning/purchase';
import { COURSE_FIELDS, LESSON_FIELDS } from '../support/learning';
import { rulesDatabase } from './support/database';

const { as, seedAll } = rulesDatabase();
const LESSON = 'courses/c/lessons/l';
const seedCourse = ({ course, lesson, state, productId = 'course.one' }) =>
  seedAll({
    'courses/c': { ...COURSE_FIELDS, ...course },
    [LESSON]: { ...LESSON_FIELDS, ...lesson },
    [entitlementPath('owner', productId)]: state ? { productId, state } : null,
  });
const read = (who, path = LESSON) => getDoc(doc(as(who), path));

test.each([
  ['no purchase', {}],
  ['a pending purchase', { state: 'pending' }],
  ['a refunded purchase', { state: 'refunded' }],
  ["another course's purchase", { state: 'active', productId: 'course.two' }],
])('with %s, a paid lesson cannot be had by get, list, group query or count', async (_, given) => {
  await seedCourse(given);
  for (const who of ['guest', 'owner']) {
    const [list, group] = [collection(as(who), 'courses/c/lessons'), collectionGroup(as(who), 'lessons')];
    const filters = [
      [],
      [where('free', '==', false)],
      [where('isPublished', '==', true)],
      [where('bodyMd', '>=', 'The')],
    ];
    const queries = [list, group].flatMap((from) => filters.map((filter) => query(from, ...filter, limit(1))));
    const byId = query(list, where(documentId(), '==', 'l'), limit(1));
    await Promise.all(
      [read(who), ...[...queries, byId].map((each) => getDocs(each)), getCountFromServer(queries[3])].map(assertFails),
    );
  }
});

test('an active purchase opens the lesson to its buyer alone', async () => {
  await seedCourse({ state: 'active' });
  await assertSucceeds(read('owner'));
  await assertFails(read('other'));
});

test('a course taken out of the catalogue stays open to its buyer, and closes its free lessons to others', async () => {
  await seedCourse({ state: 'active', course: { isPublished: false }, lesson: { free: true } });
  await Promise.all([read('owner', 'courses/c'), read('owner')].map(assertSucceeds));
  await Promise.all([read('other', 'courses/c'), read('other')].map(assertFails));
});

test('a draft lesson is closed even to a buyer', async () => {
  await seedCourse({ state: 'active', lesson: { isPublished: false, free: true } });
  await assertFails(read('owner'));
  await assertSucceeds(read('moderator'));
});

test('progress holds up to 5,000 lesson ids, and nothing else', async () => {
  const save = (progress) => setDoc(doc(as('owner'), progressPath('owner')), progress);
  const ids = (length) => Array.from({ length }, (_, index) => `lesson-${index}`);
  for (const doneIds of [[], ids(5000)]) await assertSucceeds(save({ doneIds }));
  for (const progress of [
    { doneIds: ids(5001) },
    { doneIds: ['a b'] },
    { doneIds: 'a' },
    { doneIds: [], state: 'active' },
  ])
    await assertFails(save(progress));
});
