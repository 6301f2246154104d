import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Tells the query layer when the connection or the app comes back. Returns how to stop. */
export function watchDeviceState(): () => void {
  const onNetwork = ({ isConnected }: NetworkState): void => onlineManager.setOnline(isConnected !== false);
  void getNetworkStateAsync().then(onNetwork);
  const subscriptions = [
    addNetworkStateListener(onNetwork),
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
