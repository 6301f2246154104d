import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '@/constants/scales';
import { useTapShield } from '@/stores/common/tapShield';

/** An invisible, thumb-sized view that takes the second tap of a double tap. The rest of the screen works as usual. */
export function TapShield(): ReactElement | null {
  const point = useTapShield((shield) => shield.point);
  if (!point) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.window]}>
      <View collapsable={false} style={[styles.shield, { left: point.pageX, top: point.pageY }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'box-none' },
  // Without `userSelect`, a double click in a browser selects the nearest word.
  shield: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    margin: -size.target / 2,
    userSelect: 'none',
  },
});
