import { Timestamp } from 'firebase-admin/firestore';
import { coursePath, lessonPath, MAX_LESSONS, outlineOf, type Course, type Lesson } from '@/core/learning/course';
import type { EditOf } from '@/core/learning/edits';
import { learningQueries } from '@/core/learning/queries';
import { bindQuery } from '@/core/common/documents/queryShape';
import { editRefusal, existing, nextRevision } from './editing';
import { docIn, docsIn, firstIn, type TransactionContext } from './reading';

type StoredCourse = Course<Timestamp>;

async function requireUnsold(work: TransactionContext, productId: string | null | undefined): Promise<void> {
  if (productId && (await firstIn(work, bindQuery(learningQueries.transactionsOf, { 'sale.productId': productId }))))
    throw editRefusal('sold', 'A course that has been bought keeps its product id, and cannot be deleted.');
}

export async function saveCourse(
  work: TransactionContext,
  { id, fields, seenRevision }: EditOf<'saveCourse'>,
): Promise<StoredCourse> {
  const stored = await docIn<StoredCourse>(work, coursePath(id));
  // A course that is made free remembers its product, so that its buyers still own it if it is sold again.
  const productId = fields.isPaid ? fields.productId : (stored?.productId ?? null);
  if (productId && productId !== stored?.productId) {
    await requireUnsold(work, stored?.productId);
    if (await firstIn(work, bindQuery(learningQueries.coursesSelling, { productId })))
      throw editRefusal('productTaken', 'Another course has this product id.');
  }
  const course = {
    id,
    lessons: [],
    createdAt: Timestamp.now(),
    ...stored,
    ...fields,
    productId,
    revision: nextRevision(stored, seenRevision),
  };
  work.transaction.set(work.db.doc(coursePath(id)), course);
  return course;
}

async function lessonsOf(work: TransactionContext, courseId: string): Promise<Lesson[]> {
  existing(await docIn(work, coursePath(courseId)));
  return docsIn(work, bindQuery(learningQueries.lessons, {}, coursePath(courseId)));
}

export async function deleteCourse(work: TransactionContext, id: string): Promise<StoredCourse | undefined> {
  const stored = await docIn<StoredCourse>(work, coursePath(id));
  if (!stored) return undefined;
  await requireUnsold(work, stored.productId);
  const lessonPaths = (await lessonsOf(work, id)).map((lesson) => lessonPath(id, lesson.id));
  for (const path of [...lessonPaths, coursePath(id)]) work.transaction.delete(work.db.doc(path));
  return stored;
}

/** Writes the changed lessons, and the course's outline of them and the rest. */
function writeLessons(
  { db, transaction }: TransactionContext,
  courseId: string,
  changed: Lesson[],
  rest: Lesson[],
): void {
  for (const lesson of changed) transaction.set(db.doc(lessonPath(courseId, lesson.id)), lesson);
  transaction.update(db.doc(coursePath(courseId)), { lessons: outlineOf([...changed, ...rest]) });
}

async function lessonAmongRest(
  work: TransactionContext,
  courseId: string,
  id: string,
): Promise<[Lesson | undefined, Lesson[]]> {
  const lessons = await lessonsOf(work, courseId);
  return [lessons.find((each) => each.id === id), lessons.filter((each) => each.id !== id)];
}

export async function saveLesson(
  work: TransactionContext,
  { id, courseId, fields, seenRevision }: EditOf<'saveLesson'>,
): Promise<Lesson> {
  const [stored, rest] = await lessonAmongRest(work, courseId, id);
  if (rest.length >= MAX_LESSONS) throw editRefusal('tooManyLessons', `A course has at most ${MAX_LESSONS} lessons.`);
  const place = stored?.place ?? (rest.at(-1)?.place ?? -1) + 1;
  const lesson = { ...fields, id, courseId, place, revision: nextRevision(stored, seenRevision) };
  writeLessons(work, courseId, [lesson], rest);
  return lesson;
}

export async function moveLesson(
  work: TransactionContext,
  { id, courseId, toIndex }: EditOf<'moveLesson'>,
): Promise<Lesson> {
  const [stored, rest] = await lessonAmongRest(work, courseId, id);
  const moved = existing(stored);
  const reordered = rest.toSpliced(toIndex, 0, moved).map((lesson, place) => ({ ...lesson, place }));
  writeLessons(work, courseId, reordered, []);
  return moved;
}

export async function deleteLesson(
  work: TransactionContext,
  { id, courseId }: EditOf<'deleteLesson'>,
): Promise<Lesson | undefined> {
  const [stored, rest] = await lessonAmongRest(work, courseId, id);
  work.transaction.delete(work.db.doc(lessonPath(courseId, id)));
  writeLessons(work, courseId, [], rest);
  return stored;
}
