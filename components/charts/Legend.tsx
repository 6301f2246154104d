import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/palettes';
import { space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Text } from '../ui/Text';
import { Dot } from './Dot';

export function Legend({
  entries,
}: {
  entries: readonly { label: string; tone: Tone; text?: string; isDashed?: boolean }[];
}): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.legend}>
      {entries.map(({ label, tone, text, isDashed }) => (
        <View key={tone} style={styles.entry}>
          {isDashed ? (
            <View style={[styles.dash, { backgroundColor: palette.strokes[tone] }]} />
          ) : (
            <Dot colour={palette.strokes[tone]} />
          )}
          <Text kind="note" tone="supporting" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          {text !== undefined && <Text kind="label">{text}</Text>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dash: { width: space.m, height: space.hair },
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter, rowGap: space.hair },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
