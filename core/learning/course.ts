import type { PurchaseState } from './purchase';

/** `courses/{courseId}/lessons/{id}`. Its text and video are what is paid for. */
export interface Lesson {
  id: string;
  courseId: string;
  title: string;
  bodyMd: string;
  videoUrl: string | null;
  free: boolean;
  isPublished: boolean;
  /** Lessons are read in the rising order of this. */
  place: number;
  revision: number;
}

/** What anyone may know of a published lesson. */
export interface LessonOutline extends Pick<Lesson, 'id' | 'title' | 'free'> {
  hasVideo: boolean;
  readingMinutes: number;
}

/** `courses/{id}` */
export interface Course<Instant> {
  id: string;
  title: string;
  teacher: string;
  /** The path of the teacher's user or manager document, if staff have linked one. */
  profilePath?: string | null;
  summary: string;
  isPaid: boolean;
  /** The same in every store. */
  productId: string | null;
  isPublished: boolean;
  lessons: LessonOutline[];
  createdAt: Instant;
  revision: number;
  searchKey?: string;
  /** When somebody last began to pay for it. */
  lastCheckoutAtMs?: number;
}

export const MAX_LESSONS = 60;

const WORDS_PER_MINUTE = 200;
const HANZI_PER_MINUTE = 350;

export function coursePath(id: string): string {
  return `courses/${id}`;
}

export function lessonPath(courseId: string, id: string): string {
  return `${coursePath(courseId)}/lessons/${id}`;
}

/** The ids of a user's finished lessons, in one document, so that the catalogue shows all progress for one read. */
export function progressPath(uid: string): string {
  return `users/${uid}/lists/lessons`;
}

function readingMinutesOf(text: string): number {
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return Math.max(1, Math.ceil(count(/\w+/g) / WORDS_PER_MINUTE + count(/[\u4e00-\u9fff]/g) / HANZI_PER_MINUTE));
}

export function outlineOf(lessons: readonly Lesson[]): LessonOutline[] {
  return lessons
    .filter((lesson) => lesson.isPublished)
    .sort((a, b) => a.place - b.place)
    .map(({ id, title, free, videoUrl, bodyMd }) => ({
      id,
      title,
      free,
      hasVideo: videoUrl !== null,
      readingMinutes: readingMinutesOf(bodyMd),
    }));
}

export function isLocked(
  { isPaid }: Course<unknown>,
  { free }: LessonOutline,
  purchase: PurchaseState | null,
): boolean {
  return isPaid && !free && purchase !== 'active';
}

export function doneCountOf({ lessons }: Course<unknown>, doneIds: readonly string[]): number {
  return lessons.filter(({ id }) => doneIds.includes(id)).length;
}
