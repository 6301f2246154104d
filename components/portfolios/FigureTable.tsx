import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SLICE_COLOURS } from '@/constants/palettes';
import { size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Dot } from '../charts/Dot';
import type { Figure } from '../ui/figures/figures';
import { FinePrint, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface FigureRow {
  key: string;
  label: string;
  /** Stands before a fund's name. */
  mark?: ReactElement;
  /** One for each heading. */
  figures: readonly Figure[];
}

interface FigureTableProps {
  headings: readonly string[];
  rows: readonly FigureRow[];
  onOpen?: (key: string) => void;
}

/** The colour of a fund's slice of its mix. `place` is null for a fund that is not in the mix. */
export function SliceDot({ place }: { place: number | null }): ReactElement {
  const { faint } = usePalette();
  return <Dot colour={place === null ? faint : SLICE_COLOURS[place]} />;
}

/** Rows of two or three figures, of which the second stands out. */
export function FigureTable({ headings, rows, onOpen }: FigureTableProps): ReactElement {
  function rowOf({ key, label, mark, figures }: FigureRow): ReactElement {
    const spoken = `${label}: ${figures.map(({ text }, column) => `${headings[column]} ${text}`).join(', ')}`;
    const cells = (
      <>
        <View style={[styles.cells, styles.label, mark && styles.longLabel]}>
          {mark}
          <Text kind={onOpen ? 'label' : 'note'} style={styles.words}>
            {label}
          </Text>
        </View>
        <View style={styles.cells}>
          {figures.map(({ text, tone }, column) => (
            <Text
              key={headings[column]}
              kind={column === 1 ? 'label' : 'note'}
              tone={tone ?? (column === 1 ? 'main' : 'supporting')}
              align="right"
              style={styles.figure}
            >
              {text}
            </Text>
          ))}
        </View>
      </>
    );
    return onOpen ? (
      <Touchable key={key} aria-label={spoken} onPress={() => onOpen(key)} style={styles.row}>
        {cells}
      </Touchable>
    ) : (
      <View key={key} accessible role="group" aria-label={spoken} style={styles.row}>
        {cells}
      </View>
    );
  }
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        {headings.map((heading) => (
          <FinePrint key={heading} align="right" style={styles.figure}>
            {heading}
          </FinePrint>
        ))}
      </View>
      {rows.map(rowOf)}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.s },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
  },
  cells: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexGrow: 1, flexBasis: 0, gap: space.s },
  // On a narrow screen, three figures drop below a fund's name.
  longLabel: { flexBasis: size.shortInput },
  words: { flex: 1 },
  figure: { minWidth: size.figureColumn },
});
