import path from 'node:path';
import { Timestamp } from 'firebase-admin/firestore';
import { readDoc } from '@/backend/common/documents';
import type { Server } from '@/backend/common/server';
import { DAY_MS, MINUTE_MS } from '@/core/common/dates';
import { coursePath, lessonPath, outlineOf, type Course } from '@/core/learning/course';
import { commentPath, sessionPath, type LiveComment, type LiveSession } from '@/core/learning/session';
import { ROOT } from '../common/folders';
import type { Seeding } from '../seed';
import { uidOf } from '../user/seed';
import { serveFolder } from '../common/serveFolder';
import { SAMPLE_COURSES, sampleLessonsOf } from './sampleCourses';
import { ON_AIR_ID, SAMPLE_COMMENTS, sampleSessions } from './sampleSessions';

async function seedCourses({ db, clock }: Server): Promise<void> {
  for (const [age, [id, fields]] of Object.entries(SAMPLE_COURSES).entries()) {
    if (await readDoc(db, coursePath(id))) continue;
    const lessons = sampleLessonsOf(id);
    const course: Course<Timestamp> = {
      ...fields,
      id,
      isPaid: fields.productId !== null,
      isPublished: true,
      lessons: outlineOf(lessons),
      createdAt: Timestamp.fromMillis(clock() - age * DAY_MS),
      revision: 1,
    };
    const batch = db.batch().set(db.doc(coursePath(id)), course);
    for (const lesson of lessons) batch.set(db.doc(lessonPath(id, lesson.id)), lesson);
    await batch.commit();
  }
}

async function seedComments({ db, auth, clock }: Server): Promise<void> {
  for (const [index, [login, text]] of SAMPLE_COMMENTS.entries()) {
    const comment: LiveComment<Timestamp> = {
      id: `sample-${index}`,
      sessionId: ON_AIR_ID,
      userId: await uidOf(auth, login),
      authorName: login.displayName,
      text,
      at: Timestamp.fromMillis(clock() - (SAMPLE_COMMENTS.length - index) * MINUTE_MS),
      status: 'visible',
      hiddenReason: null,
    };
    await db.doc(commentPath(comment)).set(comment);
  }
}

/** A sample that staff have not touched moves with the calendar, so that the schedule is never in the past. */
async function seedSessions(server: Server): Promise<void> {
  for (const session of sampleSessions(server.clock())) {
    const stored = await readDoc<LiveSession<Timestamp>>(server.db, sessionPath(session.id));
    if (stored && (stored.revision !== session.revision || stored.state !== session.state)) continue;
    await server.db.doc(sessionPath(session.id)).set({ ...session, startAt: Timestamp.fromMillis(session.startAt) });
    if (!stored && session.id === ON_AIR_ID) await seedComments(server);
  }
}

export async function seedLearning({ plan, defer, ...server }: Seeding): Promise<void> {
  const media = await serveFolder(path.join(ROOT, 'dev', 'learning', 'media'), {
    port: plan.ports.media,
    host: plan.host,
  });
  defer(() => media.close());
  await Promise.all([seedCourses(server), seedSessions(server)]);
}
