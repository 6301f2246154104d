import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Activity, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { popularCirclesResource, topicsResource } from '@/lib/community/circles';
import { catalogueResource } from '@/lib/funds/catalogue';
import { benchmarkResource } from '@/lib/market/resources';
import { ownListResource } from '@/stores/common/ownLists';
import { MEMBERSHIPS } from '@/stores/community/circles';
import { useSession } from '@/stores/user/session';

/** By then the first screen has its fresh data, and the user is reading it. */
const PREPARE_AFTER_MS = 2500;

/** Until it is first opened, a tab renders at low priority and runs no effects, so it asks the server for nothing. */
export function PreparedTab({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const [wasOpened, setWasOpened] = useState(isFocused);
  if (isFocused && !wasOpened) setWasOpened(true);
  return <Activity mode={wasOpened ? 'visible' : 'hidden'}>{children}</Activity>;
}

function restoreOtherTabs(): Promise<unknown> {
  const { account } = useSession.getState();
  const own = account ? [ownListResource(MEMBERSHIPS, account)] : [];
  const resources = [catalogueResource, benchmarkResource, popularCirclesResource, topicsResource, ...own];
  return Promise.all(resources.map((resource) => resource.restore()));
}

/** Renders the other tabs ahead of their first tap, from what the device has stored. */
export function usePreparedTabs(navigation: BottomTabBarProps['navigation'], routes: readonly string[]): void {
  useEffect(() => {
    let isMounted = true;
    const prepare = (): void => routes.forEach((route) => isMounted && navigation.preload(route));
    const timer = setTimeout(() => void restoreOtherTabs().then(prepare), PREPARE_AFTER_MS);
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [navigation, routes]);
}
