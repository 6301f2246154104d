import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LessonReader } from '@/components/learning/courses/LessonReader';

export default function LessonRoute(): ReactElement {
  const { id, lessonId } = useLocalSearchParams<{ id: string; lessonId: string }>();
  return <LessonReader key={lessonId} courseId={id} lessonId={lessonId} />;
}
