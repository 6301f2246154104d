import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourseEditor } from '@/components/learning/editors/CourseEditor';
import { Edited } from '@/components/learning/editors/Edited';
import { coursePath, type Course } from '@/core/learning/course';

export default function CourseEditorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Edited<Course<number>> key={id} path={coursePath(id)} parent="/moderation/courses">
      {(stored) => <CourseEditor stored={stored} />}
    </Edited>
  );
}
