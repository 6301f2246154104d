import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useCourse, useDoneIds } from '@/hooks/learning/useCourses';
import { DataFrame } from '../../frame/DataFrame';
import { BackHeader } from '../../frame/Headers';
import { Screen } from '../../frame/Screen';
import { ShareButton } from '../../share/ShareButton';
import { ProfileLink } from '../ProfileLink';
import { Button } from '../../ui/Button';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { BuyButton } from '../purchases/BuyButton';
import { usePurchaseSheet } from '../purchases/usePurchaseSheet';
import { ContentUnavailable } from '../ContentUnavailable';
import { CourseCard } from './CourseCard';
import { LessonRow } from './LessonRow';

export function CourseDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const source = useCourse(id);
  const doneIds = useDoneIds();
  const mine = source.data;
  const purchaseSheet = usePurchaseSheet(mine?.purchase);
  const lessons = mine?.course.lessons ?? [];
  const next = lessons.find((lesson) => !doneIds.includes(lesson.id));

  const footer =
    mine?.course.isPaid && mine.purchase !== 'active' && lessons.length > 0 ? (
      <BuyButton key={mine.purchase} {...mine} sheet={purchaseSheet} />
    ) : (
      next && (
        <Button
          icon="play"
          label={t(next === lessons[0] ? 'courses.start' : 'courses.continue')}
          onPress={() => router.push(`/courses/${id}/${next.id}`)}
        />
      )
    );
  const header = (
    <BackHeader title={t('courses.course')} parent="/courses">
      {mine?.course.isPublished && (
        <ShareButton
          fileName="course"
          kindLabel={t('courses.course')}
          title={mine.course.title}
          detail={`${mine.course.teacher} · ${t('courses.lessonCount', { count: lessons.length })}`}
          path={`/courses/${id}`}
        >
          <Text>{mine.course.summary}</Text>
        </ShareButton>
      )}
    </BackHeader>
  );
  return (
    <Screen header={header} footer={footer}>
      <DataFrame
        source={source}
        skeleton={['chart', 'row', 'row', 'row']}
        absent={<ContentUnavailable from="courses" />}
        rows={{
          of: () => lessons,
          keyOf: (lesson) => lesson.id,
          render: (lesson, shown) => <LessonRow {...shown} lesson={lesson} />,
        }}
      >
        {(shown) => (
          <>
            <CourseCard isWide {...shown}>
              <Text>{shown.course.summary}</Text>
              <ProfileLink profilePath={shown.course.profilePath} />
            </CourseCard>
            <SectionTitle title={t('courses.lessons')} />
            {lessons.length === 0 && <Text tone="supporting">{t('courses.noLessons')}</Text>}
          </>
        )}
      </DataFrame>
    </Screen>
  );
}
