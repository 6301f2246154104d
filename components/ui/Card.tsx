import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** What a screen reader says of a card that can be pressed, in place of its text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, style }: CardProps): ReactElement {
  const lookStyle = [styles.card, { backgroundColor: usePalette().card }, style];
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={lookStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={lookStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'flex-start', gap: space.m, padding: space.gutter, borderRadius: radius.card },
});
