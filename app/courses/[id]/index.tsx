import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourseDetail } from '@/components/learning/courses/CourseDetail';

export default function CourseRoute(): ReactElement {
  return <CourseDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
