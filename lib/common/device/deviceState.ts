import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

const RECHECK_OFFLINE_EVERY_MS = 3000;

function setNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

/** If the system cannot say, requests are tried. */
export function checkNetworkState(): Promise<void> {
  return getNetworkStateAsync().then(setNetworkState, () => setNetworkState({}));
}

/**
 * Tells the query layer when the connection or the app comes back. Returns how to stop. After the app was in the
 * background, Android's last event can wrongly say "offline", so that state is checked again until it ends.
 */
export function watchDeviceState(): () => void {
  let recheck: ReturnType<typeof setInterval> | undefined;
  const recheckWhileOffline = (isOnline: boolean): void => {
    clearInterval(recheck);
    if (!isOnline) recheck = setInterval(() => void checkNetworkState(), RECHECK_OFFLINE_EVERY_MS);
  };
  recheckWhileOffline(onlineManager.isOnline());
  void checkNetworkState();

  const subscriptions = [
    { remove: onlineManager.subscribe(recheckWhileOffline) },
    addNetworkStateListener(setNetworkState),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkNetworkState();
      focusManager.setFocused(state === 'active');
    }),
  ];
  return () => {
    clearInterval(recheck);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
