import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/palettes';
import { radius, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'supporting', icon }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: usePalette().tints[tone] }]}>
      {icon && <Icon name={icon} tone={tone} size="small" />}
      <Text kind="tag" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function TagRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
});
