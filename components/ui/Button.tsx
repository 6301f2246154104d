import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { tint } from '@/constants/palettes';
import { radius, size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: 'filled' | 'outlined' | 'plain' | 'danger';
  icon?: IconName;
  isBusy?: boolean;
  /** Whoever disables a button also says why, beside it. */
  isDisabled?: boolean;
}

const TEXT_TONES = { filled: 'onBrand', outlined: 'accent', plain: 'accent', danger: 'danger' } as const;

export function Button({
  label,
  onPress,
  look = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const tone = TEXT_TONES[look];
  const lookStyle = {
    filled: [styles.block, { backgroundColor: palette.brand }],
    outlined: [styles.block, styles.outlined, { borderColor: palette.accent }],
    danger: [styles.block, { backgroundColor: tint(palette.danger) }],
    plain: null,
  }[look];
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      aria-label={label}
      style={[styles.button, lookStyle]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={palette[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <Text kind={look === 'plain' ? 'label' : 'row'} tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, or one above the other when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.s, maxWidth: '100%' },
  block: {
    flexGrow: 1,
    minHeight: size.control,
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  outlined: { borderWidth: size.border },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
});
