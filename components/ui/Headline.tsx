import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space, textStyles } from '@/constants/scales';
import type { Fact } from './figures';
import { Text } from './Text';

/** A bold digit's width as a share of the font size, with a little to spare. */
const DIGIT_WIDTH = 0.58;

/** A screen's one big number, which shrinks to fit, since a number must never wrap or be cut. */
export function Headline({
  label,
  text,
  tone,
  corner,
  children,
}: Fact & { corner?: ReactNode; children?: ReactNode }): ReactElement {
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * space.gutter;
  const fontSize = Math.min(textStyles.figure.fontSize, width / (text.length * DIGIT_WIDTH));
  return (
    <View style={styles.headline}>
      <View accessible role="group" aria-label={`${label}: ${text}`}>
        <Text kind="note" tone="supporting">
          {label}
        </Text>
        <Text kind="figure" tone={tone} style={{ fontSize }}>
          {text}
        </Text>
      </View>
      <View style={styles.corner}>{corner}</View>
      {children}
    </View>
  );
}

/** A line under the big number: a change, and what it is a change of. */
export function HeadlineNote({ label, text, tone, children }: Fact & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.note}>
      <Text kind="row" tone={tone}>
        {text}
      </Text>
      <Text kind="note" tone="supporting" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: -space.m, right: -space.s },
  headline: { gap: space.xs },
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s, rowGap: space.xs },
  label: { flexShrink: 1 },
});
