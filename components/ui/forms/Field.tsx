import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function ErrorText({ children }: { children: string | undefined }): ReactElement | null {
  return children ? (
    <Text role="alert" aria-live="polite" kind="note" tone="danger">
      {children}
    </Text>
  ) : null;
}

/** A label over any control, with its error or else its hint under it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text kind="label" tone="supporting">
        {label}
      </Text>
      {children}
      {hint && !error ? (
        <Text kind="note" tone="faint">
          {hint}
        </Text>
      ) : (
        <ErrorText>{error}</ErrorText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.s },
});
