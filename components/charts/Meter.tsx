import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/palettes';
import { space } from '@/constants/scales';
import { formatWhole } from '@/core/common/format';
import { Bar } from '../ui/figures/Bar';
import { FactList } from '../ui/figures/Facts';
import { Text } from '../ui/Text';

interface MeterProps {
  label: string;
  /** From 0 to 100. */
  value: number | null;
  /** The figure to show, if not the value itself. */
  text?: string;
  tone?: Tone;
  note?: string;
}

export function Meter({ label, value, text = formatWhole(value), tone, note }: MeterProps): ReactElement {
  return (
    <View style={styles.meter}>
      <FactList facts={[{ label, text }]} />
      <Bar share={(value ?? 0) / 100} tone={tone} />
      {note !== undefined && (
        <Text kind="fine" tone="faint">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.xs },
});
