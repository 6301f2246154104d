import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';

interface InputBoxProps {
  isFocused?: boolean;
  isWrong?: boolean;
  children: ReactNode;
}

/** The outline that every kind of input shares. */
export function InputBox({ isFocused, isWrong, children }: InputBoxProps): ReactElement {
  const { card, danger, accent, hairline } = usePalette();
  const borderColor = isWrong ? danger : isFocused ? accent : hairline;
  return <View style={[styles.box, { backgroundColor: card, borderColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: size.control,
    paddingHorizontal: space.m,
    borderWidth: size.border,
    borderRadius: radius.control,
  },
});
