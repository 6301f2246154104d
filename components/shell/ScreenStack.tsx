import { Stack } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useMotion } from '@/stores/common/motion';

export function ScreenStack(props: Pick<ComponentProps<typeof Stack>, 'screenLayout'>): ReactElement {
  const reducesMotion = useMotion((state) => state.isReduced);
  return <Stack {...props} screenOptions={{ headerShown: false, animation: reducesMotion ? 'none' : 'default' }} />;
}
