import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { DeadEnd } from '@/components/shell/DeadEnd';

export default function UnknownRoute(): ReactElement {
  return <DeadEnd cause="notFound" onWayOut={() => router.replace('/')} />;
}
