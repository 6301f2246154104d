import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import type { IsoDate } from '@/core/common/dates';
import { usePalette } from '@/hooks/common/usePalette';
import type { ChartUnitName } from '../charts/units';
import type { ChartLine } from '../charts/plot';
import { LineChart } from '../onDemand';
import { FactStrip } from '../ui/Facts';
import type { Fact } from '../ui/figures';
import { Rings } from '../ui/Rings';
import { Text } from '../ui/Text';

export interface ShareContent {
  kind: 'portfolio' | 'backtest' | 'dca';
  title: string;
  detail: string;
  headline: Fact;
  facts: readonly Fact[];
  measure: ChartUnitName;
  /** None for a result too short to chart. */
  lines: readonly ChartLine[];
  /** The last day that the figures cover. */
  asOf: IsoDate | null;
  /** What the feed calls itself, so that sample data never passes for real. */
  feedLabel: string | null;
  children?: ReactNode;
}

/** A result as a picture for sharing. It always includes what it is, its date and the disclaimer. */
export function ShareCard({ content, ref }: { content: ShareContent; ref: Ref<View> }): ReactElement {
  const { t } = useTranslation();
  const { panel, brand, onBrand } = usePalette();
  const { kind, title, detail, headline, facts, measure, lines, asOf, feedLabel, children } = content;
  return (
    <View ref={ref} collapsable={false} style={{ backgroundColor: panel }}>
      <View style={[styles.band, { backgroundColor: brand }]}>
        <Rings width={space.section} colour={onBrand} />
        <Text kind="row" tone="onBrand">
          {t('common.appName')}
        </Text>
        <Text kind="tag" tone="onBrand" align="right" style={styles.kind}>
          {t(`shareImage.kind.${kind}`)}
        </Text>
      </View>
      <View style={styles.part}>
        <View>
          <Text kind="section">{title}</Text>
          <Text kind="note" tone="supporting">
            {detail}
          </Text>
        </View>
        <FactStrip kind="title" facts={[headline]} />
        <FactStrip facts={facts} />
      </View>
      {lines.length > 0 && <LineChart title={headline.label} measure={measure} lines={lines} height={size.lowChart} />}
      <View style={styles.part}>
        {children}
        <View>
          <Text kind="tag" tone="supporting">
            {[asOf && t('frame.asOf', { time: asOf }), t('portfolio.beforeFees'), feedLabel]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <Text kind="fine" tone="faint">
            {t('frame.disclaimer')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.m },
  kind: { flex: 1 },
  part: { gap: space.m, padding: space.m },
});
