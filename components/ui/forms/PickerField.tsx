import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from '../Icon';
import { InputBox } from './InputBox';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PickerFieldProps extends FieldProps {
  value: string;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
}

/** A field whose value is chosen elsewhere, in a sheet or a system dialog. */
export function PickerField({ value, placeholder, icon, onPress, ...field }: PickerFieldProps): ReactElement {
  const shown = value || placeholder;
  return (
    <Field {...field}>
      <Touchable aria-label={`${field.label}: ${shown}`} onPress={onPress}>
        <InputBox isWrong={field.error !== undefined}>
          <Text tone={value ? 'main' : 'faint'} style={styles.value}>
            {shown}
          </Text>
          <Icon name={icon} tone="supporting" />
        </InputBox>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: space.s },
});
