import { storedOnDevice } from '../common/storedOnDevice';

/** The users who have been told, on this device, how their total changed from 0.2.1's. */
export const useUpgradeNotice = storedOnDevice<{ readByUids: string[] }>('ledgerUpgrade', { readByUids: [] });

export function markUpgradeRead(uid: string): void {
  useUpgradeNotice.setState(({ readByUids }) => ({ readByUids: [...readByUids, uid] }));
}
