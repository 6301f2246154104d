import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { size } from '@/constants/scales';

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** A sideways drag while the whole image shows: 1 towards the next, and -1 towards the last. */
  onSwipe: (by: number) => void;
}

const MAX_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 2.5;

export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactElement {
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });
  const show = (zoom: number, byX = 0, byY = 0): void => {
    const scale = clamp(zoom, 1, MAX_ZOOM);
    const within = (offset: number, extent: number): number =>
      clamp(offset, (extent * (1 - scale)) / 2, (extent * (scale - 1)) / 2);
    view.set({
      scale,
      x: within(view.get().x + byX, frame.get().width),
      y: within(view.get().y + byY, frame.get().height),
    });
  };
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => show(view.get().scale * scaleChange)),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onEnd(() => show(view.get().scale > 1 ? 1 : DOUBLE_TAP_ZOOM)),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => show(view.get().scale, changeX, changeY))
      .onEnd(({ translationX }) => {
        if (view.get().scale === 1 && Math.abs(translationX) > size.target) onSwipe(-Math.sign(translationX));
      }),
  );
  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height })}
        style={styles.frame}
      >
        <Animated.View style={[styles.image, zoomed]}>
          <Image accessibilityLabel={label} source={{ uri }} resizeMode="contain" style={styles.image} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
