import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SessionDetail } from '@/components/learning/live/SessionDetail';

export default function SessionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SessionDetail key={id} id={id} />;
}
