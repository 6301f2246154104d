import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ErrorScreen } from '@/components/shell/ErrorScreen';

export default function UnknownRoute(): ReactElement {
  return <ErrorScreen cause="notFound" onAction={() => router.replace('/')} />;
}
