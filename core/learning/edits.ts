import type { Call } from '../common/documents/call';
import type { Course, Lesson } from './course';
import type { LiveSession } from './session';

export type SessionFields = Omit<LiveSession<number>, 'id' | 'state' | 'revision'>;
export type CourseFields = Omit<Course<never>, 'id' | 'lessons' | 'createdAt' | 'revision'>;
export type LessonFields = Omit<Lesson, 'id' | 'courseId' | 'place' | 'revision'>;

interface Save<Fields> {
  fields: Fields;
  /** The revision that the editor opened, or 0 for something new. Null replaces whatever is there. */
  seenRevision: number | null;
}

export type Edit = { id: string } & (
  | ({ action: 'saveSession' } & Save<SessionFields>)
  | { action: 'startSession' }
  | { action: 'endSession' }
  | { action: 'deleteSession' }
  | ({ action: 'saveCourse' } & Save<CourseFields>)
  | { action: 'deleteCourse' }
  | ({ action: 'saveLesson'; courseId: string } & Save<LessonFields>)
  | { action: 'moveLesson'; courseId: string; toIndex: number }
  | { action: 'deleteLesson'; courseId: string }
);

export type EditOf<Action extends Edit['action']> = Extract<Edit, { action: Action }>;

export const EDIT_REFUSALS = [
  'gone',
  'changedMeanwhile',
  'notReady',
  'productTaken',
  'sold',
  'tooManyLessons',
] as const;

export type EditRefusal = (typeof EDIT_REFUSALS)[number];

export const EDIT_CONTENT: Call<Edit> = { name: 'learning-editContent' };

export type FieldProblem =
  { kind: 'required' | 'notHttps' | 'notAProductId' | 'notATime' } | { kind: 'tooLong'; most: number };

export type Problems<Fields> = Partial<Record<keyof Fields, FieldProblem>>;

const MOST_LETTERS = { title: 80, person: 60, summary: 600, body: 20_000, url: 2000 };

export function isHttpsUrl(text: string): boolean {
  return /^https:\/\/[^\s/\\?#@]+([/?#]\S*)?$/i.test(text);
}

function lengthProblem(text: string, most: number): FieldProblem | undefined {
  return text.length > most ? { kind: 'tooLong', most } : undefined;
}

function textProblem(text: string, most: number): FieldProblem | undefined {
  return text.trim() === '' ? { kind: 'required' } : lengthProblem(text, most);
}

function urlProblem(url: string | null): FieldProblem | undefined {
  if (!url) return undefined;
  return isHttpsUrl(url) ? lengthProblem(url, MOST_LETTERS.url) : { kind: 'notHttps' };
}

/** What both stores accept. */
export function isProductId(text: string): boolean {
  return /^[a-z0-9][a-z0-9._]{0,99}$/.test(text);
}

export function sessionProblems(fields: SessionFields): Problems<SessionFields> {
  return {
    title: textProblem(fields.title, MOST_LETTERS.title),
    guest: textProblem(fields.guest, MOST_LETTERS.person),
    summary: lengthProblem(fields.summary, MOST_LETTERS.summary),
    startAt:
      fields.startAt > Date.UTC(2000, 0) && fields.startAt < Date.UTC(2100, 0) ? undefined : { kind: 'notATime' },
    streamUrl: urlProblem(fields.streamUrl),
    replayUrl: urlProblem(fields.replayUrl),
  };
}

export function courseProblems(fields: CourseFields): Problems<CourseFields> {
  return {
    title: textProblem(fields.title, MOST_LETTERS.title),
    teacher: textProblem(fields.teacher, MOST_LETTERS.person),
    summary: textProblem(fields.summary, MOST_LETTERS.summary),
    productId: fields.isPaid && !isProductId(fields.productId ?? '') ? { kind: 'notAProductId' } : undefined,
  };
}

export function lessonProblems(fields: LessonFields): Problems<LessonFields> {
  return {
    title: textProblem(fields.title, MOST_LETTERS.title),
    bodyMd: textProblem(fields.bodyMd, MOST_LETTERS.body),
    videoUrl: urlProblem(fields.videoUrl),
  };
}

export function isSound(problems: object): boolean {
  return !Object.values(problems).some(Boolean);
}
