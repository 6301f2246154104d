import { useEffect, useState } from 'react';
import { watchDeviceState } from '@/lib/deviceState';
import { missingFirebaseOptions } from '@/lib/firebase';
import { followSignIns, useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';

export interface Launch {
  /** The stored settings and session have been read. Nothing waits for the network. */
  isReady: boolean;
  missingSettings: string[];
}

export function useLaunch(): Launch {
  const [isReady, setIsReady] = useState(false);
  const [missingSettings] = useState(missingFirebaseOptions);

  useEffect(() => {
    void Promise.all([useSettings, useSession].map(async (store) => store.persist.rehydrate())).then(() =>
      setIsReady(true),
    );
    return watchDeviceState();
  }, []);

  const canConnect = isReady && missingSettings.length === 0;
  useEffect(() => (canConnect ? followSignIns() : undefined), [canConnect]);

  return { isReady, missingSettings };
}
