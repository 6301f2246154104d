import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import type { Fact } from './figures';
import { FigureText } from './FigureText';
import { FittedText } from './FittedText';
import { Text } from '../Text';

/** A screen's one big number, which shrinks to fit, since a number must never wrap or be cut. */
export function Headline({
  label,
  text,
  tone,
  corner,
  children,
}: Fact & { corner?: ReactNode; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.headline}>
      <View accessible role="group" aria-label={`${label}: ${text}`}>
        <Text kind="note" tone="supporting" style={!!corner && styles.besideCorner}>
          {label}
        </Text>
        <FittedText kind="figure" tone={tone}>
          {text}
        </FittedText>
      </View>
      {!!corner && <View style={styles.corner}>{corner}</View>}
      {children}
    </View>
  );
}

/** A line under the big number: a change, and what it is a change of. */
export function HeadlineNote({ label, text, tone, children }: Fact & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.note}>
      <FigureText kind="row" tone={tone} text={text} />
      <Text kind="note" tone="supporting" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps a long number clear of the button above its end.
  besideCorner: { marginVertical: space.xs },
  corner: { position: 'absolute', top: -space.m, right: 0, flexDirection: 'row' },
  headline: { gap: space.xs },
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s, rowGap: space.xs },
  label: { flexShrink: 1 },
});
