import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface PostFooterButtonProps {
  icon: IconName;
  label: string;
  spoken?: string;
  isOn?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One of the counts or links at a post's foot. */
export function PostFooterButton({
  icon,
  label,
  spoken = label,
  isOn,
  isDisabled,
  onPress,
}: PostFooterButtonProps): ReactElement {
  const tone = isOn ? 'accent' : 'supporting';
  return (
    <Touchable aria-label={spoken} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} tone={tone} />
      <Text kind={isOn ? 'label' : 'note'} tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.s, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
