import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useAppearances } from '@/hooks/learning/useAppearances';
import { Button } from '../ui/Button';
import { SectionTitle } from '../ui/SectionTitle';
import { CourseCard } from './courses/CourseCard';
import { SessionCard } from './live/SessionCard';

/** A person's courses and live sessions, on their profile. */
export function Appearances({ profilePath }: { profilePath: string }): ReactElement {
  const { t } = useTranslation();
  const { courses, sessions } = useAppearances(profilePath);
  return (
    <>
      {!!courses?.docs.length && <SectionTitle title={t('courses.title')} />}
      {courses?.docs.map((course) => (
        <CourseCard
          key={course.id}
          course={course}
          purchase={null}
          onPress={() => router.push(`/courses/${course.id}`)}
        />
      ))}
      {courses?.hasMore && <Button look="plain" label={t('learning.moreCourses')} onPress={courses.loadMore} />}
      {!!sessions?.docs.length && <SectionTitle title={t('live.title')} />}
      {sessions?.docs.map((session) => (
        <SessionCard key={session.id} session={session} onPress={() => router.push(`/live/${session.id}`)} />
      ))}
      {sessions?.hasMore && <Button look="plain" label={t('learning.moreSessions')} onPress={sessions.loadMore} />}
    </>
  );
}
