import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/scales';
import { usePalette } from '@/hooks/usePalette';
import { Text } from '../ui/Text';

export function ProgressBar({ share, label }: { share: number; label: string }): ReactElement {
  const { hairline, brand } = usePalette();
  return (
    <View style={styles.line}>
      <View style={[styles.track, { backgroundColor: hairline }]}>
        <View style={{ width: `${100 * share}%`, backgroundColor: brand }} />
      </View>
      <Text kind="fine" tone="supporting">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  track: { flex: 1, flexDirection: 'row', height: space.xs, overflow: 'hidden', borderRadius: radius.round },
});
