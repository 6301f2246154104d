import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { Bar } from '../ui/figures/Bar';
import { Text } from '../ui/Text';

export function ProgressBar({ share, label }: { share: number; label: string }): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.track}>
        <Bar share={share} />
      </View>
      <Text kind="fine" tone="supporting">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  track: { flex: 1 },
});
