import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { prefetchHomeFeed } from '@/hooks/community/useHomeFeed';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePreparedTabs } from './usePreparedTabs';

const TABS = [
  { route: 'index', label: 'home', icon: 'home' },
  { route: 'funds', label: 'funds', icon: 'bar-chart-2' },
  { route: 'tools', label: 'tools', icon: 'grid' },
  { route: 'circles', label: 'circles', icon: 'users' },
  { route: 'me', label: 'me', icon: 'user' },
] as const;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isOpen: boolean;
}

const Tab = memo(function Tab({ tab: { route, label, icon }, isOpen, navigation }: TabProps): ReactElement {
  const { t } = useTranslation();
  const tone = isOpen ? 'accent' : 'faint';
  return (
    <Touchable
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
});

/** It grows with its labels, where a bar of fixed height would clip them. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { card, hairline } = usePalette();
  usePreparedTabs({ state, navigation });
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: card, borderColor: hairline, paddingBottom: insets.bottom }]}
    >
      {TABS.map((tab) => (
        <Tab key={tab.route} tab={tab} isOpen={state.routes[state.index].name === tab.route} navigation={navigation} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: size.border },
  tab: { flex: 1, alignItems: 'center', gap: space.hair, minHeight: size.tabBar },
});
