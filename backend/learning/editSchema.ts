import { z } from 'zod';
import { courseErrors, isValid, lessonErrors, sessionErrors, type Edit } from '@/core/learning/edits';
import { SESSION_KINDS } from '@/core/learning/session';

const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);
const line = z.string().trim();
const optionalLine = line.min(1).nullable();
const profilePath = z
  .string()
  .regex(/^(users|managers)\/[^/]{1,600}$/)
  .nullable()
  .default(null);
const seenState = z.enum(['scheduled', 'live', 'ended']).optional();
const shared = { title: line, isPublished: z.boolean() };
const saving = { id, seenRevision: z.int().nullable() };

// The schemas hold only the types. What is allowed in each field is declared once, for the forms too.
const session = z
  .object({
    ...shared,
    kind: z.enum(SESSION_KINDS),
    guest: line,
    profilePath,
    summary: line,
    startAt: z.int(),
    streamUrl: line,
    replayUrl: optionalLine,
  })
  .refine((fields) => isValid(sessionErrors(fields)));

const course = z
  .object({ ...shared, teacher: line, profilePath, summary: line, isPaid: z.boolean(), productId: optionalLine })
  .refine((fields) => isValid(courseErrors(fields)));

const lesson = z
  .object({ ...shared, bodyMd: z.string(), videoUrl: optionalLine, free: z.boolean() })
  .refine((fields) => isValid(lessonErrors(fields)));

export const editSchema: z.ZodType<Edit> = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['startSession', 'endSession']), id, seenState }),
  z.object({ action: z.enum(['deleteSession', 'deleteCourse']), id }),
  z.object({ action: z.literal('saveSession'), ...saving, fields: session }),
  z.object({ action: z.literal('saveCourse'), ...saving, fields: course }),
  z.object({ action: z.literal('saveLesson'), ...saving, courseId: id, fields: lesson }),
  z.object({ action: z.literal('moveLesson'), id, courseId: id, toIndex: z.int().min(0) }),
  z.object({ action: z.literal('deleteLesson'), id, courseId: id }),
]);
