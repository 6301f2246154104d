import { Stack } from 'expo-router';
import { Fragment, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { size } from '@/constants/scales';
import { useMotion } from '@/stores/common/motion';
import { HiddenWhileCovered } from './HiddenWhileCovered';

/** From iOS 26 a swipe anywhere on a screen goes back, so a drag along a chart would close the screen. */
const BACK_SWIPE_AREA = { end: size.target };

/** Under any other kind of screen, a browser gives the covered one no size, and its list draws every row to fill that. */
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

/** `Guard` goes around each screen, and may show something else in its place. */
export function ScreenStack({ Guard = Fragment }: { Guard?: ComponentType<{ children: ReactElement }> }): ReactElement {
  const reducesMotion = useMotion((state) => state.isReduced);
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        presentation: PRESENTATION,
        animation: reducesMotion ? 'none' : 'default',
        gestureResponseDistance: BACK_SWIPE_AREA,
      }}
      screenLayout={({ children }) => (
        <HiddenWhileCovered>
          <Guard>{children}</Guard>
        </HiddenWhileCovered>
      )}
    />
  );
}
