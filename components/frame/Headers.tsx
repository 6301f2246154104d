import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { useTranslation } from '@/hooks/common/useTranslation';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** A screen opened by a link has nothing behind it, so it names where back leads then. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={[styles.bar, styles.tab]}>
      <Text role="heading" kind="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface BackHeaderProps {
  title: string;
  parent: Href;
  /** One round button at the far end. */
  children?: ReactNode;
}

export function BackHeader({ title, parent, children }: BackHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => goBack(parent)} />
      <Text role="heading" kind="section" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { minHeight: size.target, marginTop: space.xs },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  title: { flex: 1 },
  end: { minWidth: size.target },
});
