import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import { coursePath, type Course, type Lesson } from '@/core/learning/course';
import { learningQueries } from '@/core/learning/queries';
import { bindQuery } from '@/core/common/documents/queryShape';
import { useContentEdit } from '@/hooks/learning/useContentEditor';
import { usePrivateList } from '@/hooks/common/usePaged';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePublishedDoc } from '@/hooks/common/useWatchedDoc';
import { BackHeader } from '@/components/frame/Headers';
import { PagedList } from '@/components/frame/PagedList';
import { Screen } from '@/components/frame/Screen';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pill, PillRow } from '@/components/ui/Pill';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Tag, TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CourseCard } from '../courses/CourseCard';
import { NEW } from './EditorLoader';

const STEPS = [
  ['up', -1],
  ['down', 1],
] as const;

export function LessonEditorList({ courseId }: { courseId: string }): ReactElement {
  const { t } = useTranslation();
  const [path, route] = [coursePath(courseId), `/moderation/courses/${courseId}`];
  const course = usePublishedDoc<Course<number>>(path).data;
  const list = usePrivateList<Lesson>(`${path}/lessons`, () => bindQuery(learningQueries.lessons, {}, path));
  const moving = useContentEdit();
  const { docs = [], hasMore } = { ...list.data };

  function render(lesson: Lesson): ReactElement {
    const { id, title, free, isPublished } = lesson;
    const index = docs.indexOf(lesson);
    return (
      <Card style={styles.row}>
        <Touchable onPress={() => router.push(`${route}/lessons/${id}`)} style={styles.words}>
          <Text kind="row">{`${index + 1}. ${title}`}</Text>
          <TagRow>
            {isPublished ? (
              <Tag tone="good" label={t('editor.published')} />
            ) : (
              <Tag icon="eye-off" label={t('editor.draft')} />
            )}
            {free && <Tag tone="accent" label={t('courses.free')} />}
          </TagRow>
        </Touchable>
        {STEPS.map(([way, step]) => (
          <IconButton
            key={way}
            look="plain"
            icon={`arrow-${way}`}
            label={t(`editor.lessons.${way}`, { title })}
            isDisabled={moving.isBusy || index + step < 0 || (index + step === docs.length && !hasMore)}
            onPress={() => moving.send({ action: 'moveLesson', courseId, id, toIndex: index + step })}
          />
        ))}
      </Card>
    );
  }

  const footer = (
    <SubmitButton
      icon="plus"
      label={t('editor.lessons.add')}
      restriction={course === null ? t('editor.serverError.gone') : undefined}
      error={moving.errorText}
      onPress={() => router.push(`${route}/lessons/${NEW}`)}
    />
  );
  return (
    <Screen header={<BackHeader title={t('courses.course')} parent="/moderation/courses" />} footer={footer}>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        render={render}
        empty={{ picture: 'file-text', title: t('editor.lessons.none'), body: t('editor.draftAdvice') }}
      >
        {course && (
          <CourseCard course={course} purchase={null}>
            <PillRow>
              <Pill icon="edit-2" label={t('editor.courses.edit')} onPress={() => router.push(`${route}/details`)} />
            </PillRow>
          </CourseCard>
        )}
        <SectionTitle title={t('courses.lessons')} />
      </PagedList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: space.m, paddingRight: space.xs },
  words: { flex: 1, gap: space.xs },
});
