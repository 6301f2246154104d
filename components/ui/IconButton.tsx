import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: 'raised' | 'filled' | 'plain';
  isDisabled?: boolean;
}

const ICON_TONES = { raised: 'main', filled: 'onBrand', plain: 'supporting' } as const;

export function IconButton({ icon, label, onPress, look = 'raised', isDisabled }: IconButtonProps): ReactElement {
  const { card, brand } = usePalette();
  const backgroundColor = { raised: card, filled: brand, plain: undefined }[look];
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={[styles.round, { backgroundColor }]}>
      <Icon name={icon} tone={ICON_TONES[look]} size={look === 'plain' ? 'medium' : 'large'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', borderRadius: radius.round },
});
