import type { ReactElement } from 'react';
import type { Lesson } from '@/core/learning/course';
import { useUndatedData } from '@/hooks/common/useScreenData';
import { usePublishedDoc } from '@/hooks/common/useWatchedDoc';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { Markdown, Player } from '../media';
import { ContentUnavailable } from '../ContentUnavailable';

export function LessonBody({
  lesson,
  path,
}: {
  lesson: Pick<Lesson, 'bodyMd' | 'videoUrl'>;
  path?: string;
}): ReactElement {
  return (
    <>
      {lesson.videoUrl !== null && <Player url={lesson.videoUrl} path={path} />}
      <Markdown text={lesson.bodyMd} />
    </>
  );
}

/** Rendered only while the lesson is unlocked, so that its text leaves memory when it locks. */
export function LessonContent({ path }: { path: string }): ReactElement {
  const source = useUndatedData(usePublishedDoc<Lesson>(path));
  if (source.data === undefined) return <DataPlaceholder source={source} skeleton={['card', 'line', 'chart']} />;
  return source.data ? <LessonBody lesson={source.data} path={path} /> : <ContentUnavailable from="courses" />;
}
