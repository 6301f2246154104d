import type { ReactElement, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import type { Tone } from '@/constants/palettes';
import { textStyles } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';

export type TextKind = keyof typeof textStyles;

export interface TextProps extends NativeTextProps {
  kind?: TextKind;
  tone?: Tone | 'onBrand';
  align?: 'center' | 'right';
  ref?: Ref<NativeText>;
}

/** With the system's larger text, small type doubles while type that is already large grows less. */
const MAX_SCALED_FONT_SIZE = 34;

const colourStyles: Partial<Record<string, TextStyle>> = {};

/** In a browser, a style sheet's entry becomes a class, which is much cheaper than a style on each element. */
function colourStyle(color: string): TextStyle {
  return (colourStyles[color] ??= StyleSheet.create({ text: { color } }).text);
}

export function Text({ kind = 'body', tone = 'main', align, style, ...props }: TextProps): ReactElement {
  const color = usePalette()[tone];
  const maxScale = Math.min(2, Math.max(1, MAX_SCALED_FONT_SIZE / textStyles[kind].fontSize));
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[styles.figures, styles[kind], colourStyle(color), align && styles[align], style]}
      {...props}
    />
  );
}

export function FinePrint(props: TextProps): ReactElement {
  return <Text kind="fine" tone="faint" {...props} />;
}

const styles = StyleSheet.create({
  ...textStyles,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  figures: { fontVariant: ['tabular-nums'] },
});
