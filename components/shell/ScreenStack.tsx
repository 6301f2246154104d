import { Stack } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { size } from '@/constants/scales';
import { useMotion } from '@/stores/common/motion';

/** From iOS 26 a swipe anywhere on a screen goes back, so a drag along a chart would close the screen. */
const BACK_SWIPE_AREA = { end: size.target };

export function ScreenStack(props: Pick<ComponentProps<typeof Stack>, 'screenLayout'>): ReactElement {
  const reducesMotion = useMotion((state) => state.isReduced);
  const animation = reducesMotion ? 'none' : 'default';
  return (
    <Stack {...props} screenOptions={{ headerShown: false, animation, gestureResponseDistance: BACK_SWIPE_AREA }} />
  );
}
