import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { COMPARED_TONES, letterAt } from './tones';

export interface CompareRow {
  label: string;
  values: readonly (number | null)[];
  format: (value: number | null) => string;
  /** Left out where neither end is better. */
  best?: 'max' | 'min';
}

/** Nothing is marked when all that are known are equal. */
function bestOf({ values, best }: CompareRow): number | undefined {
  const known = values.filter((value) => value !== null);
  return best && new Set(known).size > 1 ? Math[best](...known) : undefined;
}

/** A label has a line to itself, so that four columns of figures fit the narrowest phone. */
export function CompareTable({ rows }: { rows: readonly CompareRow[] }): ReactElement {
  const { t } = useTranslation();
  const { hairline, tints } = usePalette();
  return (
    <Card style={styles.card}>
      <View style={styles.cells}>
        {rows[0].values.map((_, place) => (
          <Text key={place} kind="row" tone={COMPARED_TONES[place]} align="center" style={styles.cell}>
            {letterAt(place)}
          </Text>
        ))}
      </View>
      {rows.map((row) => {
        const best = bestOf(row);
        const spoken = row.values.map(
          (value, place) => `${letterAt(place)} ${row.format(value)}${value === best ? ` ${t('compare.best')}` : ''}`,
        );
        return (
          <View
            key={row.label}
            accessible
            role="group"
            aria-label={`${row.label}: ${spoken.join(', ')}`}
            style={[styles.row, { borderColor: hairline }]}
          >
            <Text kind="fine" tone="supporting" align="center">
              {row.label}
            </Text>
            <View style={styles.cells}>
              {row.values.map((value, place) => (
                <View key={place} style={[styles.cell, value === best && { backgroundColor: tints.accent }]}>
                  <Text
                    kind={value === best ? 'label' : 'note'}
                    tone={value === best ? 'accent' : 'main'}
                    align="center"
                  >
                    {row.format(value)}
                  </Text>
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
  row: { gap: space.hair, paddingTop: space.s, borderTopWidth: size.border },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, justifyContent: 'center', paddingVertical: space.xs, borderRadius: radius.tag },
});
