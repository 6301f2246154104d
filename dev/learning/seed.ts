import path from 'node:path';
import { Timestamp } from 'firebase-admin/firestore';
import { readDoc } from '@/backend/common/documents';
import type { Server } from '@/backend/common/server';
import { DAY_MS, MINUTE_MS } from '@/core/common/dates';
import { paths } from '@/core/common/documents/paths';
import { coursePath, lessonPath, outlineOf, type Course } from '@/core/learning/course';
import { commentPath, sessionPath, type LiveComment, type LiveSession } from '@/core/learning/session';
import { ROOT } from '../common/folders';
import type { Seeding } from '../seed';
import { TEST_LOGINS } from '../user/logins';
import { uidOf } from '../user/seed';
import { serveFolder } from '../common/serveFolder';
import { SAMPLE_COURSES, sampleLessonsOf } from './sampleCourses';
import { ON_AIR_ID, SAMPLE_COMMENTS, sampleSessions } from './sampleSessions';

/** Links a teacher or a guest who is one of the test logins. */
async function profilePathOf(auth: Server['auth'], name: string): Promise<string | null> {
  const login = Object.values(TEST_LOGINS).find(({ displayName }) => name.startsWith(displayName));
  return login ? paths.user(await uidOf(auth, login)) : null;
}

async function seedCourses({ db, auth, clock }: Server): Promise<void> {
  for (const [age, [id, fields]] of Object.entries(SAMPLE_COURSES).entries()) {
    if (await readDoc(db, coursePath(id))) continue;
    const lessons = sampleLessonsOf(id);
    const course: Course<Timestamp> = {
      ...fields,
      id,
      profilePath: await profilePathOf(auth, fields.teacher),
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
      authorRole: login.role,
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
    const profilePath = await profilePathOf(server.auth, session.guest);
    const startAt = Timestamp.fromMillis(session.startAt);
    await server.db.doc(sessionPath(session.id)).set({ ...session, profilePath, startAt });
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
