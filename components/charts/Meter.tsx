import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/palettes';
import { radius, size, space } from '@/constants/scales';
import { formatWhole } from '@/core/format';
import { usePalette } from '@/hooks/usePalette';
import { FactList } from '../ui/Facts';
import { Text } from '../ui/Text';

interface MeterProps {
  label: string;
  /** From 0 to 100. */
  value: number | null;
  tone?: Tone;
  note?: string;
}

export function Meter({ label, value, tone = 'accent', note }: MeterProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.meter}>
      <FactList facts={[{ label, text: formatWhole(value) }]} />
      <View style={[styles.bar, { backgroundColor: palette.hairline }]}>
        <View style={[styles.bar, { width: `${value ?? 0}%`, backgroundColor: palette[tone] }]} />
      </View>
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
  bar: { height: size.dot, borderRadius: radius.round },
});
