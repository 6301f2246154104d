import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useTray } from '@/hooks/funds/useTray';
import type { TrayKind } from '@/stores/funds/trays';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { nameForPill } from '../shortNames';

/** Shows what is picked for comparing, while anything is. `isLowest` when no bar or footer stands under it. */
export function CompareTray({ kind, isLowest = false }: { kind: TrayKind; isLowest?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { items, remove } = useTray(kind);
  const { card, hairline } = usePalette();
  const { bottom } = useSafeAreaInsets();
  if (items.length === 0) return null;
  const openLabel = t('compare.open', { count: items.length });
  return (
    <View style={[styles.tray, { borderColor: hairline, marginBottom: isLowest ? bottom : 0 }]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.items}>
        {items.map(({ id, name }) => (
          <Touchable
            key={id}
            aria-label={t('common.remove', { name })}
            onPress={() => remove(id)}
            style={[styles.item, { backgroundColor: card }]}
          >
            <Text kind="fine" style={styles.name}>
              {nameForPill(name)}
            </Text>
            <Icon name="x" tone="supporting" size="small" />
          </Touchable>
        ))}
      </ScrollView>
      <Touchable aria-label={openLabel} onPress={() => router.push(`/compare/${kind}`)} style={styles.open}>
        <Icon name="columns" tone="accent" />
        <Text kind="tag" tone="accent">
          {openLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    gap: space.s,
    paddingRight: space.gutter,
    paddingVertical: space.xs,
    borderTopWidth: size.border,
  },
  items: { gap: space.xs, paddingLeft: space.gutter },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.s,
    paddingRight: space.xs,
    borderRadius: radius.inner,
  },
  // Two short lines, so that a long name takes no more of the tray than any other.
  name: { maxWidth: size.avatar + space.s },
  open: { alignItems: 'center' },
});
