import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { usePalette } from '@/hooks/common/usePalette';
import type { Fact } from './figures';
import { FigureText } from './FigureText';
import { Text, type TextKind } from '../Text';

interface FactsProps {
  /** One that does not apply can be left as false. */
  facts: readonly (Fact | false)[];
}

/** A screen reader takes a label and its figure as one stop. */
function accessibilityProps({ label, text, note }: Fact): { accessible: true; role: 'group'; 'aria-label': string } {
  return { accessible: true, role: 'group', 'aria-label': `${label}: ${text}${note ? `, ${note}` : ''}` };
}

/** Labelled figures, one to a line. */
export function FactList({ facts }: FactsProps): ReactElement {
  const borderColor = usePalette().hairline;
  return (
    <View style={styles.list}>
      {facts
        .filter((fact) => fact !== false)
        .map((fact, index) => (
          <View
            key={fact.label}
            {...accessibilityProps(fact)}
            style={[styles.line, index > 0 && styles.ruled, { borderColor }]}
          >
            <View style={styles.label}>
              <Text tone="supporting">{fact.label}</Text>
              {fact.note !== undefined && (
                <Text kind="fine" tone="faint">
                  {fact.note}
                </Text>
              )}
            </View>
            <FigureText kind="row" text={fact.text} tone={fact.tone} align="right" style={styles.value} />
          </View>
        ))}
    </View>
  );
}

/** Labelled figures side by side, wrapping when they do not fit. */
export function FactStrip({ facts, kind = 'label' }: FactsProps & { kind?: TextKind }): ReactElement {
  const shown = facts.filter((fact) => fact !== false);
  return (
    <View style={styles.strip}>
      {shown.map((fact, index) => (
        <View
          key={fact.label}
          {...accessibilityProps(fact)}
          style={[
            styles.cell,
            index < shown.length - 2 && styles.spaced,
            index > 0 && index === shown.length - 1 && styles.lastCell,
          ]}
        >
          <Text kind="fine" tone="supporting">
            {fact.label}
          </Text>
          <FigureText kind={kind} text={fact.text} tone={fact.tone} />
        </View>
      ))}
    </View>
  );
}

/** The figure at the end of a list's line, with its label under it. */
export function EndFigure(fact: Fact): ReactElement {
  return (
    <View {...accessibilityProps(fact)} style={styles.cell}>
      <FigureText kind="row" text={fact.text} tone={fact.tone} align="right" />
      <Text kind="fine" tone="supporting" align="right">
        {fact.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  ruled: { paddingTop: space.s, borderTopWidth: size.border },
  // A long label wraps beside its figure, which drops below only when it needs over half the line.
  label: { flexGrow: 1, flexBasis: '40%' },
  value: { flexShrink: 1, marginLeft: 'auto' },
  strip: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.s },
  // The spare width is shared out between the cells, and a last one that wraps stays at the right edge.
  spaced: { flexGrow: 1 },
  lastCell: { flexGrow: 1, alignItems: 'flex-end' },
  cell: { gap: space.hair, maxWidth: '100%' },
});
