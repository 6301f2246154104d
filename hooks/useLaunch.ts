import { useEffect, useLayoutEffect, useState } from 'react';
import { watchDeviceState } from '@/lib/deviceState';
import { missingSettings } from '@/lib/firebase';
import { holdUntilDrawn } from '@/lib/firstFrame';
import { forgetIfDeleted } from '@/stores/closing';
import { useNoticeSwitches } from '@/stores/noticeSwitches';
import { useScreenerStore } from '@/stores/screener';
import { followSignIns, useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { useTrays } from '@/stores/trays';
import { useUnsent } from '@/stores/unsent';
import { restoreHome } from './useHome';

export interface Launch {
  /** What the device stores has been read. Nothing waits for the network. */
  isReady: boolean;
  /** The first screen is drawn, so the rest of the app may start. */
  isUnderWay: boolean;
  missingSettings: string[];
}

async function restoreFromDevice(): Promise<void> {
  await Promise.all(
    [useSettings, useSession, useScreenerStore, useTrays, useNoticeSwitches, useUnsent].map(async (store) =>
      store.persist.rehydrate(),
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

  const isUnderWay = isDrawn && missing.length === 0;
  useEffect(() => (isUnderWay ? followSignIns((uid) => void forgetIfDeleted(uid)) : undefined), [isUnderWay]);

  return { isReady, isUnderWay, missingSettings: missing };
}
