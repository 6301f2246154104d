import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { CourseCard } from '@/components/learning/courses/CourseCard';
import { Button } from '@/components/ui/Button';
import { Prompt } from '@/components/ui/Prompt';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useCourseCatalogue, type MyCourse } from '@/hooks/learning/useCourses';

function render({ course, purchase }: MyCourse): ReactElement {
  return (
    <CourseCard isWide course={course} purchase={purchase} onPress={() => router.push(`/courses/${course.id}`)}>
      <Text kind="note" tone="supporting" numberOfLines={2}>
        {course.summary}
      </Text>
    </CourseCard>
  );
}

export default function CoursesRoute(): ReactElement {
  const { t } = useTranslation();
  const source = useCourseCatalogue();
  const empty = (
    <Prompt picture="book-open" title={t('courses.empty.title')} body={t('courses.empty.body')}>
      <Button look="outlined" label={t('live.browse')} onPress={() => router.push('/live')} />
    </Prompt>
  );
  return (
    <Screen header={<BackHeader title={t('courses.title')} parent="/circles" />}>
      <DataFrame
        source={source}
        skeleton={['chart', 'chart']}
        rows={{ of: ({ docs }) => docs, keyOf: ({ course }) => course.id, render, onEnd: source.data?.loadMore }}
      >
        {({ docs }) => docs.length === 0 && empty}
      </DataFrame>
    </Screen>
  );
}
