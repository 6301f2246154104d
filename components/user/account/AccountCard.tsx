import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '@/constants/palettes';
import { radius, size, space } from '@/constants/scales';
import { useMe } from '@/hooks/user/useMe';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { Account } from '@/stores/user/session';
import { Avatar } from '@/components/community/people/Avatar';
import { Rings } from '@/components/ui/Rings';
import { Text } from '@/components/ui/Text';

export function AccountCard({ account: { displayName, email, role } }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { brand, brandDeep, onBrand } = usePalette();
  return (
    <LinearGradient colors={[brand, brandDeep]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      <View style={styles.watermark}>
        <Rings width={size.lowChart} colour={tint(onBrand)} />
      </View>
      <Avatar person={useMe().data} size="avatar" />
      <View style={styles.words}>
        {displayName !== null && (
          <Text kind="section" tone="onBrand">
            {displayName}
          </Text>
        )}
        <Text kind="note" tone="onBrand">
          {email}
        </Text>
        {role !== null && (
          <Text kind="tag" tone="onBrand">
            {t(`role.${role}`)}
          </Text>
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    padding: space.l,
    overflow: 'hidden',
    borderRadius: radius.feature,
  },
  watermark: { position: 'absolute', top: -size.avatar, right: -size.avatar },
  words: { flex: 1, gap: space.hair },
});
