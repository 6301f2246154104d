import { useState, type CSSProperties, type ReactElement } from 'react';
import { size, textStyles } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import type { DateFieldProps } from './DateField';
import { Field } from './Field';
import { InputBox } from './InputBox';

export function DateField({ value, latest, onChange, ...field }: DateFieldProps): ReactElement {
  const { main, theme } = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...field}>
      <InputBox isFocused={isFocused} isWrong={field.error !== undefined}>
        <input
          type="date"
          aria-label={field.label}
          value={value}
          max={latest}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{ ...inputStyle, color: main, colorScheme: theme }}
        />
      </InputBox>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: size.target,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'none',
  font: `${textStyles.row.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};
