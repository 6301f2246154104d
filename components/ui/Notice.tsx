import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone: keyof typeof ICONS;
  text: string;
  children?: ReactNode;
}

const ICONS = { information: 'info', good: 'check-circle', warning: 'alert-triangle', danger: 'alert-circle' } as const;

export function Notice({ tone, text, children }: NoticeProps): ReactElement {
  return (
    <View style={[styles.notice, { backgroundColor: usePalette().tints[tone] }]}>
      <View style={styles.line}>
        <Icon name={ICONS[tone]} tone={tone} size="large" />
        <Text role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.text}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.m, padding: space.m, borderRadius: radius.control },
  line: { flexDirection: 'row', gap: space.m },
  text: { flex: 1 },
});
