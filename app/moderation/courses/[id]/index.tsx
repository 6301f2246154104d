import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LessonDesk } from '@/components/learning/editors/LessonDesk';

export default function LessonDeskRoute(): ReactElement {
  return <LessonDesk courseId={useLocalSearchParams<{ id: string }>().id} />;
}
