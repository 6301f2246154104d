import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { Tray } from '@/hooks/funds/useTray';
import { IconButton } from '@/components/ui/IconButton';
import { FinePrint, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { nameForColumn } from '../shortNames';
import { COMPARED_TONES } from './tones';

interface ComparedColumnsProps {
  tray: Tray;
  /** What tells two of one name apart. */
  detailOf: (id: string) => string | null | undefined;
  onOpen: (id: string) => void;
}

const MAX_TEXT_SCALE = 1.3;

/** The headings of a comparison's columns, which stay in view above all of its tables. */
export function ComparedColumns({ tray: { items, remove }, detailOf, onOpen }: ComparedColumnsProps): ReactElement {
  const { t } = useTranslation();
  const { strokes } = usePalette();
  return (
    <View style={styles.columns}>
      {items.map(({ id, name }, place) => (
        <View key={id} style={[styles.column, { borderColor: strokes[COMPARED_TONES[place]] }]}>
          <IconButton look="plain" icon="x-circle" label={t('common.remove', { name })} onPress={() => remove(id)} />
          <Touchable aria-label={name} onPress={() => onOpen(id)} style={styles.name}>
            <Text kind="tag" tone={COMPARED_TONES[place]} align="center" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {nameForColumn(name, items.length)}
            </Text>
            <FinePrint align="center" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {detailOf(id)}
            </FinePrint>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding is that of a table's card, so that each heading stands over its figures.
  columns: { flexDirection: 'row', marginTop: -space.m, paddingHorizontal: space.s },
  column: {
    flex: 1,
    alignItems: 'center',
    marginHorizontal: space.hair,
    paddingBottom: space.xs,
    borderBottomWidth: 2 * size.border,
  },
  name: { alignSelf: 'stretch', justifyContent: 'flex-start', marginTop: -space.s },
});
