import { Timestamp } from 'firebase-admin/firestore';
import { coursePath, lessonPath, MAX_LESSONS, outlineOf, type Course, type Lesson } from '@/core/learning/course';
import type { EditOf } from '@/core/learning/edits';
import { learningQueries } from '@/core/learning/queries';
import { bindQuery } from '@/core/common/documents/queryShape';
import { searchKeyOf } from '@/core/community/text';
import { isBeingBought } from './checkout';
import { editError, requireExisting, nextRevision } from './editChecks';
import { getDoc, getDocs, getFirstDoc, type TransactionContext } from './transactionReads';

type StoredCourse = Course<Timestamp>;

async function requireUnsold(context: TransactionContext, course: StoredCourse | undefined): Promise<void> {
  if (!course?.productId) return;
  if (await getFirstDoc(context, bindQuery(learningQueries.transactionsOf, { 'sale.productId': course.productId })))
    throw editError('sold', 'A course that has been bought keeps its product id, and cannot be deleted.');
  if (isBeingBought(course, Date.now())) throw editError('beingBought', 'Somebody may be paying for this course.');
}

export async function saveCourse(
  context: TransactionContext,
  { id, fields, seenRevision }: EditOf<'saveCourse'>,
): Promise<StoredCourse> {
  const stored = await getDoc<StoredCourse>(context, coursePath(id));
  // A course that is made free remembers its product, so that its buyers still own it if it is sold again.
  const productId = fields.isPaid ? fields.productId : (stored?.productId ?? null);
  if (productId && productId !== stored?.productId) {
    await requireUnsold(context, stored);
    if (await getFirstDoc(context, bindQuery(learningQueries.coursesSelling, { productId })))
      throw editError('productTaken', 'Another course has this product id.');
  }
  const course = {
    id,
    lessons: [],
    createdAt: Timestamp.now(),
    ...stored,
    ...fields,
    productId,
    searchKey: searchKeyOf(fields.title),
    revision: nextRevision(stored, seenRevision),
  };
  context.transaction.set(context.db.doc(coursePath(id)), course);
  return course;
}

async function lessonsOf(context: TransactionContext, courseId: string): Promise<Lesson[]> {
  requireExisting(await getDoc(context, coursePath(courseId)));
  return getDocs(context, bindQuery(learningQueries.lessons, {}, coursePath(courseId)));
}

export async function deleteCourse(context: TransactionContext, id: string): Promise<StoredCourse | undefined> {
  const stored = await getDoc<StoredCourse>(context, coursePath(id));
  if (!stored) return undefined;
  await requireUnsold(context, stored);
  const lessonPaths = (await lessonsOf(context, id)).map((lesson) => lessonPath(id, lesson.id));
  for (const path of [...lessonPaths, coursePath(id)]) context.transaction.delete(context.db.doc(path));
  return stored;
}

/** Writes the changed lessons, and rebuilds the course's outline from all of its lessons. */
function writeLessons(
  { db, transaction }: TransactionContext,
  courseId: string,
  changed: Lesson[],
  rest: Lesson[],
): void {
  for (const lesson of changed) transaction.set(db.doc(lessonPath(courseId, lesson.id)), lesson);
  transaction.update(db.doc(coursePath(courseId)), { lessons: outlineOf([...changed, ...rest]) });
}

async function findLessonAndOthers(
  context: TransactionContext,
  courseId: string,
  id: string,
): Promise<[Lesson | undefined, Lesson[]]> {
  const lessons = await lessonsOf(context, courseId);
  return [lessons.find((each) => each.id === id), lessons.filter((each) => each.id !== id)];
}

export async function saveLesson(
  context: TransactionContext,
  { id, courseId, fields, seenRevision }: EditOf<'saveLesson'>,
): Promise<Lesson> {
  const [stored, rest] = await findLessonAndOthers(context, courseId, id);
  if (rest.length >= MAX_LESSONS) throw editError('tooManyLessons', `A course has at most ${MAX_LESSONS} lessons.`);
  const place = stored?.place ?? (rest.at(-1)?.place ?? -1) + 1;
  const lesson = { ...fields, id, courseId, place, revision: nextRevision(stored, seenRevision) };
  writeLessons(context, courseId, [lesson], rest);
  return lesson;
}

export async function moveLesson(
  context: TransactionContext,
  { id, courseId, toIndex }: EditOf<'moveLesson'>,
): Promise<Lesson> {
  const [stored, rest] = await findLessonAndOthers(context, courseId, id);
  const moved = requireExisting(stored);
  const reordered = rest.toSpliced(toIndex, 0, moved).map((lesson, place) => ({ ...lesson, place }));
  writeLessons(context, courseId, reordered, []);
  return moved;
}

export async function deleteLesson(
  context: TransactionContext,
  { id, courseId }: EditOf<'deleteLesson'>,
): Promise<Lesson | undefined> {
  const [stored, rest] = await findLessonAndOthers(context, courseId, id);
  context.transaction.delete(context.db.doc(lessonPath(courseId, id)));
  writeLessons(context, courseId, [], rest);
  return stored;
}
