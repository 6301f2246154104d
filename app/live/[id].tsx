import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SessionRoom } from '@/components/learning/live/SessionRoom';

export default function SessionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SessionRoom key={id} id={id} />;
}
