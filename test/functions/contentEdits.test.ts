import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { beginCheckout } from '@/backend/learning/checkout';
import { editContent } from '@/backend/learning/editContent';
import { editSchema } from '@/backend/learning/editSchema';
import { MAX_LESSONS } from '@/core/learning/course';
import { commentOf, COURSE_FIELDS, LESSON_FIELDS, SESSION_FIELDS } from '../support/learning';
import { serverOf } from './support/clients';

const saving =
  (action, usual) =>
  (id, fields, seenRevision = null) => ({ action, id, courseId: 'c', seenRevision, fields: { ...usual, ...fields } });
const [session, course, lesson] = [
  saving('saveSession', SESSION_FIELDS),
  saving('saveCourse', COURSE_FIELDS),
  saving('saveLesson', LESSON_FIELDS),
];

function newContentServer() {
  const { db } = serverOf(`demo-edits-${randomUUID().slice(0, 8)}`);
  return {
    db,
    /** Null, or the reason for refusing. */
    edit: (edit) =>
      editContent(db, editSchema.parse(edit), 'gu').catch((error) => error.details?.reason ?? Promise.reject(error)),
    read: async (path) => (await db.doc(path).get()).data(),
    count: async (name) => (await db.collectionGroup(name).get()).size,
  };
}

test('a session is drafted, published, started, ended and given its replay, and each step is logged', async () => {
  const { edit, read, count } = newContentServer();
  await edit(session('s1', { isPublished: false }));
  expect(await edit({ action: 'startSession', id: 's1' })).toBe('notReady');
  await edit(session('s1'));
  await edit({ action: 'startSession', id: 's1' });
  expect(await read('liveSessions/s1')).toMatchObject({ state: 'live' });
  expect(await edit(session('s1', { streamUrl: '' }))).toBe('notReady');
  await edit({ action: 'endSession', id: 's1' });
  await edit(session('s1', { replayUrl: 'https://video.example.com/r.mp4' }));
  expect(await read('liveSessions/s1')).toMatchObject({ state: 'ended', replayUrl: 'https://video.example.com/r.mp4' });
  expect(await count('moderationLog')).toBe(5);
});

test('an ended session can be moved to a later time, and a stale list cannot then end it', async () => {
  const { edit, read } = newContentServer();
  await edit(session('s1'));
  for (const action of ['startSession', 'endSession']) await edit({ action, id: 's1' });
  await edit(session('s1', { startAt: SESSION_FIELDS.startAt + 3_600_000 }));
  expect(await edit({ action: 'endSession', id: 's1', seenState: 'live' })).toBe('stateChanged');
  expect(await read('liveSessions/s1')).toMatchObject({ state: 'scheduled' });
});

test('an unpublished or deleted course is not sold, and one that is being paid for cannot be deleted', async () => {
  const { edit, db } = newContentServer();
  const checkOut = () => beginCheckout({ db, clock: Date.now }, 'course.one').catch((error) => error.details.reason);
  expect(await checkOut()).toBe('notOnSale');
  await edit(course('c', { isPublished: false }));
  expect(await checkOut()).toBe('notOnSale');
  await edit(course('c'));
  expect(await checkOut()).toBeNull();
  expect(await edit({ action: 'deleteCourse', id: 'c' })).toBe('beingBought');
});

test('a recorded interview is a replay from the start, and goes with its comments when deleted', async () => {
  const { edit, read, count, db } = newContentServer();
  await edit(session('s1', { kind: 'interview', streamUrl: '', replayUrl: 'https://video.example.com/r.mp4' }));
  expect(await read('liveSessions/s1')).toMatchObject({ state: 'ended' });
  await db.doc('liveSessions/s1/comments/c1').set(commentOf('ann', 0));
  await edit({ action: 'deleteSession', id: 's1' });
  expect([await count('liveSessions'), await count('comments')]).toEqual([0, 0]);
  expect(await edit({ action: 'startSession', id: 's1' })).toBe('gone');
});

test("a save over another moderator's is refused until it is meant", async () => {
  const { edit, read } = newContentServer();
  await edit(course('c', {}, 0));
  await edit(course('c', { title: 'Theirs' }, 1));
  expect(await edit(course('c', { title: 'Mine' }, 1))).toBe('changedMeanwhile');
  expect((await read('courses/c')).title).toBe('Theirs');
  await edit(course('c', { title: 'Mine' }, null));
  expect((await read('courses/c')).title).toBe('Mine');
});

test("a course's outline follows its published lessons in order, and holds nothing that is paid for", async () => {
  const { edit, read, count } = newContentServer();
  const order = async () => (await read('courses/c')).lessons.map(({ id }) => id).join('');
  await edit(course('c'));
  for (const id of 'abxd') await edit(lesson(id, { isPublished: id !== 'x' }));
  expect(await order()).toBe('abd');
  await edit({ action: 'moveLesson', courseId: 'c', id: 'd', toIndex: 0 });
  await edit(lesson('x'));
  await edit(course('c', { title: 'Renamed' }));
  await edit({ action: 'deleteLesson', courseId: 'c', id: 'b' });
  expect(await order()).toBe('dax');
  expect((await read('courses/c')).lessons[0]).toEqual({
    id: 'd',
    title: 'Drawdown',
    free: false,
    hasVideo: true,
    readingMinutes: 1,
  });
  await edit({ action: 'deleteCourse', id: 'c' });
  expect([await count('courses'), await count('lessons'), await edit(lesson('a'))]).toEqual([0, 0, 'gone']);
});

test('a product sells one course, and a course that was bought keeps it and cannot be deleted', async () => {
  const { edit, read, db } = newContentServer();
  await edit(course('c'));
  expect(await edit(course('other'))).toBe('productTaken');
  await db.doc('storeTransactions/one').set({ sale: { productId: 'course.one' } });
  expect(await edit(course('c', { productId: 'course.two' }))).toBe('sold');
  await edit(course('c', { isPaid: false, productId: null }));
  expect(await read('courses/c')).toMatchObject({ isPaid: false, productId: 'course.one' });
  expect(await edit({ action: 'deleteCourse', id: 'c' })).toBe('sold');
});

test('a full course takes no new lesson, while its own can still be edited', async () => {
  const { edit, db } = newContentServer();
  await edit(course('c'));
  const batch = db.batch();
  for (let place = 0; place < MAX_LESSONS; place++)
    batch.set(db.doc(`courses/c/lessons/l${place}`), { ...LESSON_FIELDS, id: `l${place}`, place });
  await batch.commit();
  expect([await edit(lesson('new')), await edit(lesson('l0'))]).toEqual(['tooManyLessons', null]);
});

test.each([
  session('s', { title: '  ' }),
  session('s', { streamUrl: 'http://video.example.com/a.mp4' }),
  session('s', { startAt: 0 }),
  session('a/b'),
  course('c', { productId: null }),
  course('c', { productId: 'Course One' }),
  lesson('l', { videoUrl: 'javascript:alert(1)' }),
  lesson('l', { bodyMd: 'x'.repeat(20_001) }),
])('the server refuses bad fields, case %#', (edit) => {
  expect(editSchema.safeParse(edit).success).toBe(false);
});
