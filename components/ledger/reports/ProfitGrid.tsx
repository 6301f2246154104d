import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/scales';
import type { Fen } from '@/core/common/money';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { shortYuanChange } from '@/locales/text/figures';
import { moneyChange } from '@/components/ui/figures/figures';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface ProfitGridProps {
  headings?: readonly string[];
  /** Days or months, row by row. Null leaves a gap. */
  rows: readonly (readonly (string | null)[])[];
  profits: ReadonlyMap<string, Fen>;
  labelOf: (span: string) => string;
  chosen?: string;
  onChoose: (span: string) => void;
}

const FIXED_SIZE = {
  align: 'center',
  maxFontSizeMultiplier: 1.2,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
} as const;

function Cell({ span, profits, labelOf, chosen, onChoose }: ProfitGridProps & { span: string | null }): ReactElement {
  const { language } = useTranslation();
  const palette = usePalette();
  const fen = span === null ? undefined : profits.get(span);
  if (span === null || fen === undefined) {
    return (
      <View style={styles.cell}>
        <Text kind="note" tone="faint" {...FIXED_SIZE}>
          {span && labelOf(span)}
        </Text>
      </View>
    );
  }
  const { text, tone = 'supporting' } = moneyChange(fen);
  return (
    <Touchable
      aria-label={`${span}: ${text}`}
      onPress={() => onChoose(span)}
      style={[styles.cell, { backgroundColor: palette.tints[tone] }, span === chosen && { borderColor: palette[tone] }]}
    >
      <Text kind="note" {...FIXED_SIZE}>
        {labelOf(span)}
      </Text>
      <Text kind="fine" tone={tone} {...FIXED_SIZE}>
        {shortYuanChange(fen, language)}
      </Text>
    </Touchable>
  );
}

export function ProfitGrid(props: ProfitGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        {props.headings?.map((heading) => (
          <Text key={heading} kind="fine" tone="supporting" {...FIXED_SIZE} style={styles.heading}>
            {heading}
          </Text>
        ))}
      </View>
      {props.rows.map((row) => (
        <View key={row.join()} style={styles.row}>
          {row.map((span, place) => (
            <Cell key={place} {...props} span={span} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.xs, marginHorizontal: -space.s },
  row: { flexDirection: 'row', gap: space.xs },
  heading: { flex: 1 },
  cell: {
    flex: 1,
    justifyContent: 'center',
    minHeight: size.control,
    borderWidth: size.border,
    borderColor: 'transparent',
    borderRadius: radius.inner,
  },
});
