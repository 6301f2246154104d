import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { formatPercentile, formatPoints, formatTwoDecimals } from '@/core/common/format';
import { valueLevelOf } from '@/core/market/gauges/percentiles';
import { kindOf, VALUATION_MEASURES, type IndexValuation, type ValuationFigure } from '@/core/market/gauges/valuation';
import { sortedBy } from '@/core/common/collections/sortRows';
import { useValuations } from '@/hooks/market/useGauges';
import { DataFrame } from '@/components/frame/DataFrame';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { openIndex } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { Text } from '@/components/ui/Text';
import { LEVEL_TONES, LevelTag } from './LevelTag';

const SORT_ORDER: ValuationFigure[] = ['pePct', 'pe', 'pbPct', 'pb', 'divYieldPct', 'divYield'];

function ValuationRow({ valuation, tableDate }: { valuation: IndexValuation; tableDate: string | null }): ReactElement {
  const { t } = useTranslation();
  const { indexCode, name, date, pePct, shortHistories } = valuation;
  const details = [indexCode, date !== tableDate && date];
  return (
    <Card onPress={() => openIndex(indexCode)}>
      <View style={styles.line}>
        <View style={styles.cell}>
          <Text kind="row">{name}</Text>
          <Text kind="fine" tone="faint">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {pePct !== null && <LevelTag level={valueLevelOf(pePct, 'ratio')} />}
      </View>
      <View style={styles.line}>
        {VALUATION_MEASURES.map((measure) => {
          const percentile = valuation[`${measure}Pct`];
          return (
            <View key={measure} style={styles.cell}>
              <Text kind="fine" tone="supporting">
                {t(`valuation.figure.${measure}`)}
              </Text>
              <Text kind="row">
                {(kindOf(measure) === 'yield' ? formatPoints : formatTwoDecimals)(valuation[measure])}
              </Text>
              <Text
                kind="fine"
                tone={percentile === null ? 'faint' : LEVEL_TONES[valueLevelOf(percentile, kindOf(measure))]}
              >
                {t('valuation.atPercentile', { share: formatPercentile(percentile) })}
              </Text>
              {shortHistories.includes(measure) && (
                <Text kind="fine" tone="faint">
                  {t('valuation.underTenYears')}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

export function ValuationTable(): ReactElement {
  const { t } = useTranslation();
  const source = useValuations();
  const [{ figure, isDescending }, setOrder] = useState({ figure: SORT_ORDER[0], isDescending: false });
  return (
    <DataFrame
      source={source}
      skeleton={['control', 'card', 'card', 'card']}
      rows={{
        of: (valuations) => sortedBy(valuations, (valuation) => valuation[figure], isDescending),
        keyOf: ({ indexCode }) => indexCode,
        render: (valuation) => <ValuationRow valuation={valuation} tableDate={source.freshness.asOf} />,
      }}
    >
      {() => (
        <View>
          <HorizontalScroll>
            {SORT_ORDER.map((each) => {
              const label = t(`valuation.figure.${each}`);
              const isOn = each === figure;
              return (
                <Pill
                  key={each}
                  label={label}
                  spoken={t('screener.sortedBy', { figure: label })}
                  isOn={isOn}
                  icon={isOn ? (isDescending ? 'arrow-down' : 'arrow-up') : undefined}
                  onPress={() => setOrder({ figure: each, isDescending: isOn && !isDescending })}
                />
              );
            })}
          </HorizontalScroll>
          <MethodsButton topics={['valuation', 'percentile']} />
        </View>
      )}
    </DataFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  cell: { flex: 1, gap: space.hair },
});
