import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { formatPercent } from '@/core/common/format';
import { WHOLE_BP } from '@/core/portfolios/mix';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface WeightLine {
  fundCode: string;
  weightsBp: [number | null, number | null];
  mark: ReactElement;
}

interface WeightTableProps {
  headings: [string, string];
  lines: readonly WeightLine[];
  nameOf: (fundCode: string) => string;
  onOpen?: (fundCode: string) => void;
}

/** Each fund with two of its weights, the second being the one that matters now. */
export function WeightTable({ headings, lines, nameOf, onOpen }: WeightTableProps): ReactElement {
  function rowOf({ fundCode, weightsBp, mark }: WeightLine): ReactElement {
    const [first, second] = weightsBp.map((weightBp) => formatPercent(weightBp && weightBp / WHOLE_BP));
    const spoken = `${nameOf(fundCode)}: ${headings[0]} ${first}, ${headings[1]} ${second}`;
    const cells = (
      <>
        {mark}
        <Text kind={onOpen ? 'label' : 'note'} style={styles.name}>
          {nameOf(fundCode)}
        </Text>
        <Text kind="note" tone="supporting" align="right" style={styles.figure}>
          {first}
        </Text>
        <Text kind="label" align="right" style={styles.figure}>
          {second}
        </Text>
      </>
    );
    return onOpen ? (
      <Touchable key={fundCode} aria-label={spoken} onPress={() => onOpen(fundCode)} style={styles.row}>
        {cells}
      </Touchable>
    ) : (
      <View key={fundCode} accessible role="group" aria-label={spoken} style={styles.row}>
        {cells}
      </View>
    );
  }
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        {headings.map((heading) => (
          <Text key={heading} kind="fine" tone="faint" align="right" style={styles.figure}>
            {heading}
          </Text>
        ))}
      </View>
      {lines.map(rowOf)}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.s },
  name: { flex: 1 },
  figure: { minWidth: size.avatar },
});
