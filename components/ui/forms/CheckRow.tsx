import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface CheckRowProps {
  label: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckRow({ label, isChecked, isDisabled, onChange }: CheckRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon name={isChecked ? 'check-square' : 'square'} tone={isChecked ? 'accent' : 'supporting'} size="large" />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, marginVertical: -space.s, paddingVertical: space.s },
  label: { flex: 1 },
});
