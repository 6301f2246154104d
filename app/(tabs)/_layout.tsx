import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { PreparedTab } from '@/components/shell/tabs/PreparedTab';
import { TabBar } from '@/components/shell/tabs/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <PreparedTab>{children}</PreparedTab>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
