import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SLICE_COLOURS } from '@/constants/palettes';
import { radius, size, space } from '@/constants/scales';
import { formatPercent } from '@/core/common/format';
import { totalWeightBp, WHOLE_BP, type Mix } from '@/core/portfolios/mix';
import { usePalette } from '@/hooks/common/usePalette';
import { Text } from '../ui/Text';
import { Dot } from './Dot';

/** A mix's weights as one bar. What they fall short of 100% shows as empty track. */
export function MixBar({ mix }: { mix: Mix }): ReactElement {
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: usePalette().hairline }]}>
      {mix.map(({ fundCode, weight }, index) => (
        <View key={fundCode} style={{ flexGrow: weight, backgroundColor: SLICE_COLOURS[index] }} />
      ))}
      <View style={{ flexGrow: Math.max(0, WHOLE_BP - totalWeightBp(mix)) }} />
    </View>
  );
}

export function MixLegend({ mix, nameOf }: { mix: Mix; nameOf: (fundCode: string) => string }): ReactElement {
  return (
    <View style={styles.legend}>
      {mix.map(({ fundCode, weight }, index) => (
        <View key={fundCode} style={styles.line}>
          <Dot colour={SLICE_COLOURS[index]} />
          <Text style={styles.name}>{nameOf(fundCode)}</Text>
          <Text kind="label" tone="supporting">
            {formatPercent(weight / WHOLE_BP)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: size.bar, overflow: 'hidden', borderRadius: radius.round },
  legend: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  name: { flex: 1 },
});
