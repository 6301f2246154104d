import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { useTrayWrites } from '@/hooks/funds/useTrayWrites';
import { useTrays, type TrayKind } from '@/stores/funds/trays';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { nameForPill } from '../shortNames';

/** Shows what is picked for comparing, while anything is. `isLowest` when no bar or footer stands under it. */
export function CompareTray({ kind, isLowest = false }: { kind: TrayKind; isLowest?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const items = useTrays((trays) => trays[kind]);
  const tray = useTrayWrites(kind);
  const { hairline } = usePalette();
  const { bottom } = useSafeAreaInsets();
  if (items.length === 0) return null;
  return (
    <View style={[styles.tray, { borderColor: hairline, marginBottom: isLowest ? bottom : 0 }]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.items}>
        {items.map(({ id, name }) => (
          <Pill
            key={id}
            icon="x"
            label={nameForPill(name)}
            spoken={t('common.remove', { name })}
            onPress={() => tray.remove(id)}
          />
        ))}
      </ScrollView>
      <Button
        look="plain"
        icon="columns"
        label={t('compare.open', { count: items.length })}
        onPress={() => router.push(`/compare/${kind}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    gap: space.m,
    paddingRight: space.gutter,
    paddingVertical: space.xs,
    borderTopWidth: size.border,
  },
  items: { gap: space.s, paddingLeft: space.gutter },
});
