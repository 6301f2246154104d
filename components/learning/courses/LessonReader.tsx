import type { ReactElement } from 'react';
import { isLocked, lessonPath } from '@/core/learning/course';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useCourse } from '@/hooks/learning/useCourses';
import { DataFrame } from '../../frame/DataFrame';
import { BackHeader } from '../../frame/Headers';
import { Screen } from '../../frame/Screen';
import { Prompt } from '../../ui/Prompt';
import { SubjectTitle } from '../../ui/SubjectTitle';
import { BuyButton } from '../purchases/BuyButton';
import { RestoreButton } from '../purchases/RestoreButton';
import { usePurchaseSheet } from '../purchases/usePurchaseSheet';
import { ContentUnavailable } from '../ContentUnavailable';
import { LessonActions } from './LessonActions';
import { LessonContent } from './LessonContent';

export function LessonReader({ courseId, lessonId }: { courseId: string; lessonId: string }): ReactElement {
  const { t } = useTranslation();
  const source = useCourse(courseId);
  const purchaseSheet = usePurchaseSheet(source.data?.purchase);
  const lessons = source.data?.course.lessons ?? [];
  const index = lessons.findIndex(({ id }) => id === lessonId);
  const data = source.data && (index < 0 ? null : { ...source.data, lesson: lessons[index] });
  const isOpen = !!data && !isLocked(data.course, data.lesson, data.purchase);

  const title = data ? t('courses.lessonOf', { number: index + 1, total: lessons.length }) : t('courses.course');
  return (
    <Screen
      header={<BackHeader title={title} parent={`/courses/${courseId}`} />}
      footer={isOpen && <LessonActions courseId={courseId} lessonId={lessonId} nextId={lessons.at(index + 1)?.id} />}
    >
      <DataFrame
        source={{ ...source, data }}
        skeleton={['figure', 'line', 'chart']}
        absent={<ContentUnavailable from="courses" />}
      >
        {({ course, purchase, lesson }) => (
          <>
            <SubjectTitle title={lesson.title} detail={course.title} />
            {isOpen ? (
              <LessonContent path={lessonPath(courseId, lessonId)} />
            ) : (
              <Prompt
                picture="lock"
                title={t('courses.lockedTitle')}
                body={t(purchase === 'refunded' ? 'courses.refundedBody' : 'courses.lockedBody')}
              >
                <BuyButton key={purchase} course={course} purchase={purchase} sheet={purchaseSheet} />
                <RestoreButton look="plain" />
              </Prompt>
            )}
          </>
        )}
      </DataFrame>
    </Screen>
  );
}
