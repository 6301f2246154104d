import type { Call } from '../common/documents/call';
import type { Course, Lesson } from './course';
import type { LiveSession, SessionState } from './session';

export type SessionFields = Omit<LiveSession<number>, 'id' | 'state' | 'revision'>;
export type CourseFields = Omit<
  Course<never>,
  'id' | 'lessons' | 'createdAt' | 'revision' | 'searchKey' | 'lastCheckoutAtMs'
>;
export type LessonFields = Omit<Lesson, 'id' | 'courseId' | 'place' | 'revision'>;

interface Save<Fields> {
  fields: Fields;
  /** The revision that the editor opened, or 0 for something new. Null replaces whatever is there. */
  seenRevision: number | null;
}

export type Edit = { id: string } & (
  | ({ action: 'saveSession' } & Save<SessionFields>)
  | { action: 'startSession' | 'endSession'; seenState?: SessionState }
  | { action: 'deleteSession' }
  | ({ action: 'saveCourse' } & Save<CourseFields>)
  | { action: 'deleteCourse' }
  | ({ action: 'saveLesson'; courseId: string } & Save<LessonFields>)
  | { action: 'moveLesson'; courseId: string; toIndex: number }
  | { action: 'deleteLesson'; courseId: string }
);

export type EditOf<Action extends Edit['action']> = Extract<Edit, { action: Action }>;

export const EDIT_ERROR_REASONS = [
  'gone',
  'changedMeanwhile',
  'notReady',
  'productTaken',
  'sold',
  'beingBought',
  'stateChanged',
  'tooManyLessons',
] as const;

export type EditErrorReason = (typeof EDIT_ERROR_REASONS)[number];

export const EDIT_CONTENT: Call<Edit> = { name: 'learning-editContent' };

export type FieldError =
  { kind: 'required' | 'notHttps' | 'notAProductId' | 'notATime' } | { kind: 'tooLong'; maxLength: number };

export type FieldErrors<Fields> = Partial<Record<keyof Fields, FieldError>>;

const MAX_LENGTHS = { title: 80, person: 60, summary: 600, body: 20_000, url: 2000 };

export function isHttpsUrl(text: string): boolean {
  return /^https:\/\/[^\s/\\?#@]+([/?#]\S*)?$/i.test(text);
}

function lengthError(text: string, maxLength: number): FieldError | undefined {
  return text.length > maxLength ? { kind: 'tooLong', maxLength } : undefined;
}

function textError(text: string, maxLength: number): FieldError | undefined {
  return text.trim() === '' ? { kind: 'required' } : lengthError(text, maxLength);
}

function urlError(url: string | null): FieldError | undefined {
  if (!url) return undefined;
  return isHttpsUrl(url) ? lengthError(url, MAX_LENGTHS.url) : { kind: 'notHttps' };
}

/** What both stores accept. */
export function isProductId(text: string): boolean {
  return /^[a-z0-9][a-z0-9._]{0,99}$/.test(text);
}

export function sessionErrors(fields: SessionFields): FieldErrors<SessionFields> {
  return {
    title: textError(fields.title, MAX_LENGTHS.title),
    guest: textError(fields.guest, MAX_LENGTHS.person),
    summary: lengthError(fields.summary, MAX_LENGTHS.summary),
    startAt:
      fields.startAt > Date.UTC(2000, 0) && fields.startAt < Date.UTC(2100, 0) ? undefined : { kind: 'notATime' },
    streamUrl: urlError(fields.streamUrl),
    replayUrl: urlError(fields.replayUrl),
  };
}

export function courseErrors(fields: CourseFields): FieldErrors<CourseFields> {
  return {
    title: textError(fields.title, MAX_LENGTHS.title),
    teacher: textError(fields.teacher, MAX_LENGTHS.person),
    summary: textError(fields.summary, MAX_LENGTHS.summary),
    productId: fields.isPaid && !isProductId(fields.productId ?? '') ? { kind: 'notAProductId' } : undefined,
  };
}

export function lessonErrors(fields: LessonFields): FieldErrors<LessonFields> {
  return {
    title: textError(fields.title, MAX_LENGTHS.title),
    bodyMd: textError(fields.bodyMd, MAX_LENGTHS.body),
    videoUrl: urlError(fields.videoUrl),
  };
}

export function isValid(errors: object): boolean {
  return !Object.values(errors).some(Boolean);
}
