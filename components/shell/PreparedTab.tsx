import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Activity, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { catalogueResource } from '@/lib/funds/catalogue';
import { benchmarkResource } from '@/lib/market/resources';

/** By then the first screen has its fresh data, and the user is reading it. */
const PREPARE_AFTER_MS = 2500;

/** Until it is first opened, a tab renders at low priority and runs no effects, so it asks the server for nothing. */
export function PreparedTab({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const [wasOpened, setWasOpened] = useState(isFocused);
  if (isFocused && !wasOpened) setWasOpened(true);
  return <Activity mode={wasOpened ? 'visible' : 'hidden'}>{children}</Activity>;
}

/** Renders the other tabs ahead of their first tap, from what the device has stored. */
export function usePreparedTabs(navigation: BottomTabBarProps['navigation'], routes: readonly string[]): void {
  useEffect(() => {
    let isMounted = true;
    const prepare = (): void => routes.forEach((route) => isMounted && navigation.preload(route));
    const restore = (): Promise<unknown> => Promise.all([catalogueResource.restore(), benchmarkResource.restore()]);
    const timer = setTimeout(() => void restore().then(prepare), PREPARE_AFTER_MS);
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [navigation, routes]);
}
