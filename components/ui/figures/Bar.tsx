import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/palettes';
import { radius, size } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';

/** A track, filled to a share from 0 to 1. */
export function Bar({ share, tone = 'accent' }: { share: number; tone?: Tone }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.bar, { backgroundColor: palette.hairline }]}>
      <View style={[styles.bar, { width: `${100 * share}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: size.dot, borderRadius: radius.round },
});
