import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/scales';
import { MAX_BADGE_COUNT, useUnreadCount } from '@/hooks/user/useInbox';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

export function Bell(): ReactElement {
  const { t } = useTranslation();
  const { brand } = usePalette();
  const count = useUnreadCount();
  const unread = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
  return (
    <View>
      <IconButton
        icon="bell"
        label={count > 0 ? t('inbox.bell', { unread }) : t('inbox.title')}
        onPress={() => router.push('/inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: brand }]}>
          <Text kind="tag" tone="onBrand" align="center" allowFontScaling={false}>
            {unread}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -space.hair,
    right: -space.xs,
    minWidth: space.l,
    paddingHorizontal: space.xs,
    paddingVertical: space.hair,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
