import type { ErrorBoundaryProps } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { AppShell } from '@/components/shell/AppShell';
import { BackgroundTasks } from '@/components/shell/BackgroundTasks';
import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { useLaunch } from '@/hooks/common/useLaunch';
import { reportCrash } from '@/lib/common/crashes';

void preventAutoHideAsync();

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void reportCrash(error), [error]);
  return (
    <AppShell>
      <ErrorScreen cause="crashed" onAction={() => void retry()} />
    </AppShell>
  );
}

export default function AppLayout(): ReactElement | null {
  const { isReady, hasStarted, missingSettings } = useLaunch();
  if (!isReady) return null;
  return (
    <AppShell>
      {missingSettings.length > 0 ? (
        <ErrorScreen cause="unconfigured" detail={missingSettings.join(', ')} />
      ) : (
        <ScreenStack />
      )}
      {hasStarted && <BackgroundTasks />}
    </AppShell>
  );
}
