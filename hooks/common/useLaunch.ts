import { useEffect, useLayoutEffect, useState } from 'react';
import { watchDeviceState } from '@/lib/common/device/deviceState';
import { missingSettings } from '@/lib/common/firebase/firebase';
import { holdUntilDrawn } from '@/lib/common/device/firstFrame';
import { forgetIfDeleted } from '@/stores/user/accountDeletion';
import { useNoticeSwitches } from '@/stores/user/noticeSwitches';
import { useScreenerStore } from '@/stores/funds/screener';
import { syncSessionWithAuth, useSession } from '@/stores/user/session';
import { useSettings } from '@/stores/user/settings';
import { useRecentPicks } from '@/stores/funds/recentPicks';
import { useTrays } from '@/stores/funds/trays';
import { usePostDrafts } from '@/stores/community/postDrafts';
import { restoreHome } from '../market/useHome';

export interface Launch {
  /** What the device stores has been read. Nothing waits for the network. */
  isReady: boolean;
  /** The first screen is drawn, so the rest of the app may start. */
  hasStarted: boolean;
  missingSettings: string[];
}

async function restoreFromDevice(): Promise<void> {
  await Promise.all(
    [useSettings, useSession, useScreenerStore, useTrays, useRecentPicks, useNoticeSwitches, usePostDrafts].map(
      async (store) => store.persist.rehydrate(),
    ),
  );
  await restoreHome();
}

export function useLaunch(): Launch {
  const [isReady, setIsReady] = useState(false);
  const [isDrawn, setIsDrawn] = useState(false);
  const [missing] = useState(missingSettings);

  useEffect(() => {
    // The screens read again whatever fails here, and they can say so.
    void Promise.allSettled([restoreFromDevice()]).then(() => setIsReady(true));
    return watchDeviceState();
  }, []);

  useLayoutEffect(() => {
    if (isReady) void holdUntilDrawn().then(() => setIsDrawn(true));
  }, [isReady]);

  const hasStarted = isDrawn && missing.length === 0;
  useEffect(() => (hasStarted ? syncSessionWithAuth((uid) => void forgetIfDeleted(uid)) : undefined), [hasStarted]);

  return { isReady, hasStarted, missingSettings: missing };
}
