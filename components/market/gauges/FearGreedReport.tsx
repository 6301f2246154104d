import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { bandOf, FEAR_GREED_PARTS, type FearGreed } from '@/core/market/gauges/fearGreed';
import type { MarketBenchmark } from '@/core/market/benchmark';
import { lastMonthsOf } from '@/core/funds/charts';
import { curveOf, freshValueOn, lastValueOf } from '@/core/market/growth';
import { Meter } from '@/components/charts/Meter';
import type { ChartLine } from '@/components/charts/plot';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { LineChart } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';
import { BAND_TONES, Dial } from './Dial';

export function FearGreedReport({
  fearGreed,
  parts,
  benchmark,
}: FearGreed & { benchmark: MarketBenchmark | null }): ReactElement {
  const { t } = useTranslation();
  const reading = lastValueOf(fearGreed);
  const band = bandOf(reading);
  const year = lastMonthsOf(fearGreed, 12);
  const lines: ChartLine[] = [{ label: t('fearGreed.reading'), curve: year, tone: 'accent' }];
  if (benchmark)
    lines.push({
      label: benchmark.name,
      curve: curveOf(year.days, (day) => freshValueOn(benchmark.closes, day)),
      tone: 'warning',
      measure: 'number',
    });

  return (
    <>
      <Card>
        <View
          accessible
          role="img"
          aria-label={t('fearGreed.spoken', { reading, band: t(`band.${band}`) })}
          style={styles.gauge}
        >
          <Dial reading={reading} width={size.chart + size.tile} />
          <Text kind="figure">{reading}</Text>
          <Text kind="section" tone={BAND_TONES[band]}>
            {t(`band.${band}`)}
          </Text>
        </View>
        <Text tone="supporting" align="center">
          {t(`fearGreed.meaning.${band}`)}
        </Text>
      </Card>
      <SectionTitle title={t('fearGreed.history')} />
      <LineChart title={t('tools.fearGreed.title')} measure="reading" lines={lines} />
      <SectionTitle title={t('fearGreed.parts')} />
      <Card>
        {FEAR_GREED_PARTS.map((part) => {
          const value = parts[part];
          return (
            <Meter
              key={part}
              label={t(`fearGreed.part.${part}.title`)}
              value={value}
              tone={BAND_TONES[bandOf(Math.round(value ?? 0))]}
              note={t(value === null ? 'fearGreed.leftOut' : `fearGreed.part.${part}.body`)}
            />
          );
        })}
      </Card>
      <MethodsButton topics={['fearGreed', 'percentile']} />
    </>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', paddingTop: space.s },
});
