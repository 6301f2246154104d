import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

export interface ReadableStore<State> {
  getState: () => State;
  subscribe: (onChange: () => void) => () => void;
}

/** Reads a store, but does not render a covered screen again. That screen catches up when it is next shown. */
export function useStoreWhileFocused<State, Selected>(
  store: ReadableStore<State>,
  select: (state: State) => Selected,
): Selected {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
