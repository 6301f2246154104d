import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';

/** Drawn, since the web's own switch is an input, which cannot stand inside another control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { brand, faint, card } = usePalette();
  return (
    <View style={[styles.track, isOn && styles.on, { backgroundColor: isOn ? brand : faint }]}>
      <View style={[styles.thumb, { backgroundColor: card }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: size.target, padding: space.hair, borderRadius: radius.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: space.l, height: space.l, borderRadius: radius.round },
});
