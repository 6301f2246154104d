import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorLoader } from '@/components/learning/editors/EditorLoader';
import { LessonEditor } from '@/components/learning/editors/LessonEditor';
import { lessonPath, type Lesson } from '@/core/learning/course';

export default function LessonEditorRoute(): ReactElement {
  const { id, lessonId } = useLocalSearchParams<{ id: string; lessonId: string }>();
  return (
    <EditorLoader<Lesson> key={lessonId} path={lessonPath(id, lessonId)} parent={`/moderation/courses/${id}`}>
      {(stored) => <LessonEditor courseId={id} stored={stored} />}
    </EditorLoader>
  );
}
