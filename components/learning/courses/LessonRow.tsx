import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { isLocked, type LessonOutline } from '@/core/learning/course';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useDoneIds, type MyCourse } from '@/hooks/learning/useCourses';
import { Card } from '../../ui/Card';
import type { TileIcon } from '../../ui/IconTile';
import { ItemLine } from '../../ui/ItemLine';

export function LessonRow({ course, purchase, lesson }: MyCourse & { lesson: LessonOutline }): ReactElement {
  const { t } = useTranslation();
  const isDone = useDoneIds().includes(lesson.id);
  const state = isLocked(course, lesson, purchase) ? 'locked' : isDone ? 'done' : 'open';
  const icons: Record<typeof state, TileIcon> = {
    locked: { icon: 'lock', tone: 'paid' },
    done: { icon: 'check', tone: 'accent' },
    open: { icon: course.lessons.indexOf(lesson) + 1, tone: 'supporting' },
  };
  const details = [
    state !== 'open' && t(`courses.${state}`),
    state === 'open' && course.isPaid && purchase !== 'active' && t('courses.freeLesson'),
    t('courses.readingMinutes', { minutes: lesson.readingMinutes }),
    lesson.hasVideo && t('courses.video'),
  ];
  return (
    <Card onPress={() => router.push(`/courses/${course.id}/${lesson.id}`)}>
      <ItemLine tileIcon={icons[state]} title={lesson.title} detail={details.filter(Boolean).join(' · ')} />
    </Card>
  );
}
