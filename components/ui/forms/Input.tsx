import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { size, space, textStyles } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Field, type FieldProps } from './Field';
import { InputBox } from './InputBox';
import { SheetTextInput } from './SheetTextInput';

interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  isWrong?: boolean;
  inSheet?: boolean;
  /** With `multiline`: starts as one line, and grows to a few. */
  isLow?: boolean;
  /** What the form works out. It fills the box while there is no `value`, and is its placeholder. */
  derived?: string;
  before?: ReactNode;
  after?: ReactNode;
  onFocus?: () => void;
  inputRef?: Ref<TextInput>;
}

export function Input({
  label,
  isWrong,
  inSheet,
  isLow,
  value,
  derived,
  before,
  after,
  onFocus,
  inputRef,
  ...props
}: InputProps): ReactElement {
  const { main, faint, accent, theme } = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // Text that arrived under the cursor would be typed onto, and not over.
  const [derivedAtFocus, setDerivedAtFocus] = useState(derived);
  const filled = isFocused && derived !== derivedAtFocus ? '' : derived;
  const Control = (inSheet ? SheetTextInput : TextInput) as typeof TextInput;
  return (
    <InputBox isFocused={isFocused} isWrong={isWrong}>
      {before}
      <Control
        ref={inputRef}
        aria-label={label}
        value={value ?? filled}
        placeholder={derived}
        autoCorrect={false}
        keyboardAppearance={theme}
        placeholderTextColor={faint}
        selectionColor={accent}
        onFocus={() => {
          setIsFocused(true);
          setDerivedAtFocus(derived);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={[styles.control, props.multiline && (isLow ? styles.lowLines : styles.lines), { color: main }]}
        {...props}
      />
      {after}
    </InputBox>
  );
}

export function TextField({ hint, error, ...props }: FieldProps & InputProps): ReactElement {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Input isWrong={error !== undefined} {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box shows the focus in place of the browser's outline.
  control: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    padding: 0,
    fontSize: textStyles.row.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lowLines: { maxHeight: size.shortInput, paddingVertical: space.m },
  lines: { minHeight: size.lowChart, paddingVertical: space.m, textAlignVertical: 'top' },
});
