import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LessonEditorList } from '@/components/learning/editors/LessonEditorList';

export default function LessonEditorListRoute(): ReactElement {
  return <LessonEditorList courseId={useLocalSearchParams<{ id: string }>().id} />;
}
