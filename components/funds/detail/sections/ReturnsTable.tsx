import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { excessOf } from '@/core/funds/analysis/excess';
import type { Quartile } from '@/core/funds/scores/peerRankings';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { percentChange } from '@/components/ui/figures/figures';
import { FigureText } from '@/components/ui/figures/FigureText';
import { Text } from '@/components/ui/Text';
import { QUARTILE_TONES } from '../quartileTones';

export interface ReturnRow {
  label: string;
  /** Its rank or its quartile, in words. */
  note?: string;
  quartile?: Quartile;
  own: number | null;
  other: number | null;
}

/** A fund's returns, beside those of what it is compared with and the excess, if `otherName` is given. */
export function ReturnsTable({ rows, otherName }: { rows: readonly ReturnRow[]; otherName?: string }): ReactElement {
  const { t } = useTranslation();
  const { hairline } = usePalette();
  const headings = otherName ? [t('chart.thisFund'), otherName, t('fund.excess')] : [t('chart.thisFund')];
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.line}>
        <View style={styles.label} />
        {headings.map((heading) => (
          <Text key={heading} kind="fine" tone="supporting" align="right" style={styles.cell}>
            {heading}
          </Text>
        ))}
      </View>
      {rows.map(({ label, note, quartile, own, other }) => {
        const figures = [own, other, excessOf(own, other)].slice(0, headings.length).map(percentChange);
        const compared = figures.map(({ text }, place) => `${headings[place]} ${text}`).slice(1);
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={[`${label}: ${figures[0].text}`, note, ...compared].filter(Boolean).join(', ')}
            style={[styles.row, { borderColor: hairline }]}
          >
            <View style={styles.line}>
              <Text kind="label" style={styles.label}>
                {label}
              </Text>
              {figures.map(({ text, tone }, place) => (
                <View key={place} style={styles.cell}>
                  <FigureText
                    kind={place === 0 ? 'label' : 'note'}
                    text={text}
                    tone={place === 1 ? 'supporting' : tone}
                    align="right"
                  />
                </View>
              ))}
            </View>
            {note !== undefined && (
              <Text kind="fine" tone={quartile ? QUARTILE_TONES[quartile] : 'faint'}>
                {note}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.s },
  row: { paddingTop: space.s, borderTopWidth: size.border },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
  label: { flex: 1.1 },
  cell: { flex: 1 },
});
