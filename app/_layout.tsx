import type { ErrorBoundaryProps } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppShell } from '@/components/shell/AppShell';
import { AppStack } from '@/components/shell/AppStack';
import { DeadEnd } from '@/components/shell/DeadEnd';
import { useLaunch } from '@/hooks/useLaunch';

void preventAutoHideAsync();

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppShell>
      <DeadEnd cause="crashed" onWayOut={() => void retry()} />
    </AppShell>
  );
}

export default function AppLayout(): ReactElement | null {
  const { isReady, missingSettings } = useLaunch();
  if (!isReady) return null;
  return (
    <AppShell>
      {missingSettings.length > 0 ? <DeadEnd cause="unconfigured" detail={missingSettings.join(', ')} /> : <AppStack />}
    </AppShell>
  );
}
