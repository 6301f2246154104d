import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourseEditor } from '@/components/learning/editors/CourseEditor';
import { EditorLoader } from '@/components/learning/editors/EditorLoader';
import { coursePath, type Course } from '@/core/learning/course';

export default function CourseEditorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorLoader<Course<number>> key={id} path={coursePath(id)} parent="/moderation/courses">
      {(stored) => <CourseEditor stored={stored} />}
    </EditorLoader>
  );
}
