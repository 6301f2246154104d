import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';
import { restoreCirclesHome } from '@/hooks/community/useHomeFeed';
import { catalogueResource } from '@/lib/funds/catalogue';
import { stockBondResource } from '@/lib/market/gauges';
import { benchmarkResource } from '@/lib/market/resources';

/** By then the first screen has its fresh data, and the user is reading it. */
const FIRST_AFTER_MS = 1500;
/** The tabs are drawn one at a time, so that a tap meanwhile never waits long. */
const NEXT_AFTER_MS = 500;

/** What each tab reads from the device before it is drawn. Home's part is read at the launch. */
const RESTORE_BY_TAB: Record<string, () => Promise<unknown>> = {
  funds: catalogueResource.restore,
  circles: () => restoreCirclesHome(),
  tools: () => Promise.all([stockBondResource.restore(), benchmarkResource.restore()]),
  me: () => Promise.resolve(),
  index: () => Promise.resolve(),
};

/** Draws the other tabs ahead of their first tap, from what the device has stored. It waits while they are covered. */
export function usePreparedTabs({ state, navigation }: Pick<BottomTabBarProps, 'state' | 'navigation'>): void {
  const areShown = useIsFocused();
  const [drawnTabs] = useState(() => new Set([state.routes[state.index].name]));
  useEffect(() => {
    let isWanted = areShown;
    function draw(tab: string): void {
      if (!isWanted) return;
      drawnTabs.add(tab);
      navigation.preload(tab);
    }
    const waiting = Object.keys(RESTORE_BY_TAB).filter((tab) => areShown && !drawnTabs.has(tab));
    const timers = waiting.map((tab, place) =>
      setTimeout(() => void RESTORE_BY_TAB[tab]().then(() => draw(tab)), FIRST_AFTER_MS + place * NEXT_AFTER_MS),
    );
    return () => {
      isWanted = false;
      timers.forEach(clearTimeout);
    };
  }, [navigation, areShown, drawnTabs]);
}
