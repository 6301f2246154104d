import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Card } from '@/components/ui/Card';
import { FigureText } from '@/components/ui/figures/FigureText';
import { Text } from '@/components/ui/Text';

export interface CompareRow {
  label: string;
  values: readonly (number | null)[];
  format: (value: number | null) => string;
  /** Left out where neither end is better. */
  best?: 'max' | 'min';
}

interface CompareTableProps {
  /** For screen readers. The columns' visible headings are pinned at the top of the screen. */
  compared: readonly { name: string }[];
  rows: readonly CompareRow[];
  /** By place: those whose figures are shown, but never marked best. */
  areUnranked?: readonly boolean[];
}

/** Whether each value is its row's best. Nothing is marked when all that are known are equal. */
function bestMarks({ values, best }: CompareRow, areUnranked: readonly boolean[]): boolean[] {
  const ranked = values.map((value, place) => (areUnranked[place] ? null : value));
  const known = ranked.filter((value) => value !== null);
  const bestValue = best && new Set(known).size > 1 ? Math[best](...known) : undefined;
  return ranked.map((value) => value === bestValue);
}

/** A label has a line to itself, so that four columns of figures fit the narrowest phone. */
export function CompareTable({ compared, rows, areUnranked = [] }: CompareTableProps): ReactElement {
  const { t } = useTranslation();
  const { hairline, tints } = usePalette();
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => {
        const areBest = bestMarks(row, areUnranked);
        const spoken = row.values.map(
          (value, place) =>
            `${compared[place].name} ${row.format(value)}${areBest[place] ? ` ${t('compare.best')}` : ''}`,
        );
        return (
          <View
            key={row.label}
            accessible
            role="group"
            aria-label={`${row.label}: ${spoken.join(', ')}`}
            style={[styles.row, index > 0 && styles.ruled, { borderColor: hairline }]}
          >
            <Text kind="fine" tone="supporting" align="center">
              {row.label}
            </Text>
            <View style={styles.cells}>
              {row.values.map((value, place) => (
                <View key={place} style={[styles.cell, areBest[place] && { backgroundColor: tints.accent }]}>
                  <FigureText
                    kind={areBest[place] ? 'label' : 'note'}
                    tone={areBest[place] ? 'accent' : 'main'}
                    align="center"
                    text={row.format(value)}
                  />
                </View>
              ))}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, padding: space.s },
  row: { gap: space.hair },
  ruled: { paddingTop: space.s, borderTopWidth: size.border },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, justifyContent: 'center', paddingVertical: space.xs, borderRadius: radius.tag },
});
