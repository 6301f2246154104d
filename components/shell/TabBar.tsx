import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { prefetchHomeFeed } from '@/hooks/community/usePosts';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { usePreparedTabs } from './PreparedTab';

const TABS = [
  { route: 'index', label: 'home', icon: 'home' },
  { route: 'funds', label: 'funds', icon: 'bar-chart-2' },
  { route: 'tools', label: 'tools', icon: 'grid' },
  { route: 'circles', label: 'circles', icon: 'users' },
  { route: 'me', label: 'me', icon: 'user' },
] as const;

const ROUTES = TABS.map(({ route }) => route);

/** It grows with its labels, where a bar of fixed height would clip them. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { card, hairline } = usePalette();
  usePreparedTabs(navigation, ROUTES);
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: card, borderColor: hairline, paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ route, label, icon }) => {
        const isOpen = state.routes[state.index].name === route;
        const tone = isOpen ? 'accent' : 'faint';
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isOpen}
            aria-label={t(`tabs.${label}`)}
            onPressIn={() => route === 'circles' && prefetchHomeFeed()}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <Icon name={icon} tone={tone} size="large" />
            <Text kind="tag" tone={tone} maxFontSizeMultiplier={1.4}>
              {t(`tabs.${label}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: size.border },
  tab: { flex: 1, alignItems: 'center', gap: space.hair, minHeight: size.tabBar },
});
