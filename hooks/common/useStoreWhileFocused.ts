import { notifyManager } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { afterNextFrame } from '@/lib/common/device/firstFrame';

export interface ReadableStore<State> {
  getState: () => State;
  subscribe: (onChange: () => void) => () => void;
}

/**
 * Reads a store, but does not render a covered screen again. That screen catches up when it is next shown. A tab is
 * then only one tap away, so it catches up just after the user has come back to any of the tabs.
 */
export function useStoreWhileFocused<State, Selected>(
  store: ReadableStore<State>,
  select: (state: State) => Selected,
): Selected {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const tabs = navigation.getState()?.type === 'tab' ? navigation.getParent() : undefined;
      const stops = [
        // It goes out with the queries' updates, so a form that closes on saving is not rendered again first.
        store.subscribe(notifyManager.batchCalls(() => navigation.isFocused() && onChange())),
        navigation.addListener('focus', onChange),
        tabs?.addListener('focus', () => afterNextFrame(onChange)),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
