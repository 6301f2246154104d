import { useEffect, useState } from 'react';
import { watchDeviceState } from '@/lib/deviceState';
import { missingSettings } from '@/lib/firebase';
import { forgetIfDeleted } from '@/stores/closing';
import { restoreLedger } from '@/stores/ledger';
import { useNoticeSwitches } from '@/stores/noticeSwitches';
import { useScreenerStore } from '@/stores/screener';
import { followSignIns, useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { useTrays } from '@/stores/trays';
import { useUnsent } from '@/stores/unsent';

export interface Launch {
  /** What the device stores has been read. Nothing waits for the network. */
  isReady: boolean;
  missingSettings: string[];
}

async function restoreFromDevice(): Promise<void> {
  await Promise.all(
    [useSettings, useSession, useScreenerStore, useTrays, useNoticeSwitches, useUnsent].map(async (store) =>
      store.persist.rehydrate(),
    ),
  );
  await restoreLedger();
}

export function useLaunch(): Launch {
  const [isReady, setIsReady] = useState(false);
  const [missing] = useState(missingSettings);

  useEffect(() => {
    // The screens read again whatever fails here, and they can say so.
    void Promise.allSettled([restoreFromDevice()]).then(() => setIsReady(true));
    return watchDeviceState();
  }, []);

  const canConnect = isReady && missing.length === 0;
  useEffect(() => (canConnect ? followSignIns((uid) => void forgetIfDeleted(uid)) : undefined), [canConnect]);

  return { isReady, missingSettings: missing };
}
