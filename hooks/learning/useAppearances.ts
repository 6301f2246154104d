import { bindQuery } from '@/core/common/documents/queryShape';
import type { Course } from '@/core/learning/course';
import { learningQueries } from '@/core/learning/queries';
import type { LiveSession } from '@/core/learning/session';
import { fetchPage } from '@/lib/common/firebase/pages';
import { usePaged, type Paged } from '../common/usePaged';

export interface Appearances {
  courses: Paged<Course<number>> | undefined;
  sessions: Paged<LiveSession<number>> | undefined;
}

const APPEARANCES_PER_PAGE = 3;

/** The courses that a user or a fund manager teaches, and the sessions in which they are the guest. */
export function useAppearances(profilePath: string): Appearances {
  const values = { isPublished: true, profilePath };
  const courses = usePaged(['coursesBy', profilePath], (after) =>
    fetchPage<Course<number>>(bindQuery(learningQueries.coursesBy, values), after, APPEARANCES_PER_PAGE),
  );
  const sessions = usePaged(['sessionsWith', profilePath], (after) =>
    fetchPage<LiveSession<number>>(bindQuery(learningQueries.sessionsWith, values), after, APPEARANCES_PER_PAGE),
  );
  return { courses: courses.data, sessions: sessions.data };
}
