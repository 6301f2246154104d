import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { keysOf } from '@/core/common/collections/records';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Card } from '../ui/Card';
import { IconTile, type TileIcon } from '../ui/IconTile';
import { Text } from '../ui/Text';

const ICONS = {
  live: { icon: 'radio', tone: 'accent' },
  courses: { icon: 'book-open', tone: 'paid' },
} satisfies Record<string, TileIcon>;

export function LearningTiles(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.pair}>
      {keysOf(ICONS).map((section) => (
        <Card key={section} onPress={() => router.push(`/${section}`)} style={styles.tile}>
          <IconTile {...ICONS[section]} />
          <Text kind="label" maxFontSizeMultiplier={1.4} style={styles.name}>
            {t(`${section}.title`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.s },
  tile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.s },
  name: { flex: 1 },
});
