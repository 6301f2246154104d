import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DONE_LESSONS, useDoneIds } from '@/hooks/learning/useCourses';
import { useIsBanned } from '@/hooks/community/useWriteRestriction';
import { BanNotice } from '../../community/BanNotice';
import { setListed } from '@/stores/common/ownLists';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { Button, ButtonRow } from '../../ui/Button';

interface LessonActionsProps {
  courseId: string;
  lessonId: string;
  nextId: string | undefined;
}

export function LessonActions({ courseId, lessonId, nextId }: LessonActionsProps): ReactElement {
  const { t } = useTranslation();
  const isDone = useDoneIds().includes(lessonId);
  const marking = useWrite((account, isFinished: boolean) => setListed(DONE_LESSONS, account, lessonId, isFinished));
  const moveOn = (): void =>
    nextId ? router.replace(`/courses/${courseId}/${nextId}`) : router.dismissTo(`/courses/${courseId}`);
  return (
    <>
      <BanNotice />
      <ButtonRow>
        <Button
          look={isDone ? 'outlined' : 'filled'}
          icon={isDone ? 'check-circle' : undefined}
          label={t(isDone ? 'courses.done' : 'courses.markDone')}
          isDisabled={useIsBanned()}
          isBusy={marking.isBusy}
          onPress={() => marking.run(!isDone)}
        />
        <Button
          look={isDone ? 'filled' : 'outlined'}
          label={t(nextId ? 'courses.next' : 'courses.allLessons')}
          onPress={moveOn}
        />
      </ButtonRow>
    </>
  );
}
