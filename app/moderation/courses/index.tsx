import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { PagedList } from '@/components/frame/PagedList';
import { CourseCard } from '@/components/learning/courses/CourseCard';
import { NEW } from '@/components/learning/editors/EditorLoader';
import { Button } from '@/components/ui/Button';
import type { Course } from '@/core/learning/course';
import { learningQueries } from '@/core/learning/queries';
import { bindQuery } from '@/core/common/documents/queryShape';
import { usePrivateList } from '@/hooks/common/usePaged';
import { useTranslation } from '@/hooks/common/useTranslation';

function open(index: string): void {
  router.push(`/moderation/courses/${index}`);
}

export default function CourseEditorListRoute(): ReactElement {
  const { t } = useTranslation();
  const add = <Button icon="plus" label={t('editor.courses.add')} onPress={() => open(`${NEW}/details`)} />;
  return (
    <Screen header={<BackHeader title={t('courses.title')} parent="/moderation" />} footer={add}>
      <PagedList
        list={usePrivateList<Course<number>>('allCourses', () => bindQuery(learningQueries.allCourses, {}))}
        keyOf={({ id }) => id}
        render={(course) => <CourseCard course={course} purchase={null} onPress={() => open(course.id)} />}
        empty={{ picture: 'book-open', title: t('courses.empty.title'), body: t('editor.draftAdvice') }}
      />
    </Screen>
  );
}
