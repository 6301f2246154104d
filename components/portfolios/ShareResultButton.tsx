import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import type { IsoDate } from '@/core/common/dates';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { ChartLine } from '../charts/plot';
import type { ChartUnitName } from '../charts/units';
import { LineChart } from '@/components/charts/LineChart';
import { ShareButton } from '../share/ShareButton';
import type { ShareContent } from '../share/ShareCard';
import { FactStrip } from '../ui/figures/Facts';
import type { Fact } from '../ui/figures/figures';

interface ShareResultButtonProps extends Pick<ShareContent, 'title' | 'detail' | 'path' | 'children'> {
  kind: 'portfolio' | 'closed-portfolio' | 'backtest' | 'dca';
  headline: Fact;
  facts: readonly Fact[];
  measure: ChartUnitName;
  /** None for a result too short to chart. */
  lines: readonly ChartLine[];
  /** The last day that the figures cover. */
  asOf: IsoDate | null;
  /** The feed's label, so that sample data never passes for real, and any fees that are not counted. */
  caveats: readonly (string | null)[];
}

export function ShareResultButton(props: ShareResultButtonProps): ReactElement {
  const { t } = useTranslation();
  const { kind, headline, facts, measure, lines, asOf, caveats, children, ...content } = props;
  return (
    <ShareButton
      {...content}
      fileName={[kind, asOf].filter(Boolean).join('-')}
      kindLabel={t(`shareImage.kind.${kind}`)}
      footnote={[asOf && t('frame.asOf', { time: asOf }), ...caveats].filter(Boolean).join(' · ')}
    >
      <FactStrip kind="title" facts={[headline]} />
      <FactStrip facts={facts} />
      {lines.length > 0 && (
        <View style={styles.chart}>
          <LineChart title={headline.label} measure={measure} lines={lines} height={size.lowChart} />
        </View>
      )}
      {children}
    </ShareButton>
  );
}

const styles = StyleSheet.create({
  // A chart has the card's colour and its own padding.
  chart: { margin: -space.m },
});
