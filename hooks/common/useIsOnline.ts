import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { connection } from '@/lib/common/network';

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}

/** The device has a connection, but the server has stopped answering. */
export function useIsStalled(): boolean {
  return useSyncExternalStore(connection.subscribe, () => connection.getState().isStalled);
}
