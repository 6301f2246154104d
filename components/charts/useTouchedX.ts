import { useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { space } from '@/constants/scales';

/** Where a finger reads a chart. A tap stays until the next touch, and a sideways drag until it ends. */
export function useTouchedX(): [touchedX: number | null, handlers: ViewProps] {
  const [touchedX, setTouchedX] = useState<number | null>(null);
  const touch = useRef({ startX: 0, isDrag: false });
  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }) {
      touch.current = { startX: nativeEvent.pageX, isDrag: false };
    },
    onResponderMove({ nativeEvent }) {
      touch.current.isDrag ||= Math.abs(nativeEvent.pageX - touch.current.startX) > space.xs;
      if (touch.current.isDrag) setTouchedX(nativeEvent.locationX);
    },
    onResponderRelease: ({ nativeEvent }) => setTouchedX(touch.current.isDrag ? null : nativeEvent.locationX),
    // The page takes the touch over when it starts to scroll.
    onResponderTerminate: () => setTouchedX(null),
  };
  return [touchedX, handlers];
}
