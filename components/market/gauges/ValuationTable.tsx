import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/scales';
import { formatPercentile, formatPoints, formatTwoDecimals } from '@/core/common/format';
import { valueLevelOf } from '@/core/market/gauges/percentiles';
import {
  measureKindOf,
  VALUATION_MEASURES,
  type IndexValuation,
  type ValuationMeasure,
} from '@/core/market/gauges/valuation';
import type { SortOrder } from '@/core/common/collections/sortOrder';
import { sortedBy } from '@/core/common/collections/sortRows';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useValuations } from '@/hooks/market/useGauges';
import { DataFrame } from '@/components/frame/DataFrame';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { openIndex } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { FigureText } from '@/components/ui/figures/FigureText';
import { Choice } from '@/components/ui/forms/Choice';
import { SortHeading } from '@/components/ui/figures/SortHeading';
import { FinePrint, Text } from '@/components/ui/Text';
import { LEVEL_TONES } from './LevelTag';

const SHORT_HISTORY_MARK = '*';

function MeasureCell({ valuation, measure }: { valuation: IndexValuation; measure: ValuationMeasure }): ReactElement {
  const { t } = useTranslation();
  const percentile = valuation[`${measure}Pct`];
  const text = (measureKindOf(measure) === 'yield' ? formatPoints : formatTwoDecimals)(valuation[measure]);
  const isShort = valuation.shortHistories.includes(measure);
  const spoken = [
    text,
    `${t('valuation.percentile')} ${formatPercentile(percentile)}`,
    isShort && t('valuation.underTenYears'),
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={`${t(`valuation.figure.${measure}`)}: ${spoken.filter(Boolean).join(', ')}`}
      style={styles.cell}
    >
      <FigureText kind="label" text={text} align="right" />
      <FinePrint
        align="right"
        tone={percentile === null ? 'faint' : LEVEL_TONES[valueLevelOf(percentile, measureKindOf(measure))]}
      >
        {formatPercentile(percentile) + (isShort ? SHORT_HISTORY_MARK : '')}
      </FinePrint>
    </View>
  );
}

function ValuationRow({ valuation, tableDate }: { valuation: IndexValuation; tableDate: string | null }): ReactElement {
  const { t } = useTranslation();
  const { indexCode, name, date, pePct } = valuation;
  const level = pePct === null ? null : valueLevelOf(pePct, 'ratio');
  return (
    <Card onPress={() => openIndex(indexCode)} style={styles.row}>
      <View style={styles.name}>
        <Text kind="row">{name}</Text>
        <View style={styles.details}>
          <FinePrint>{indexCode}</FinePrint>
          {level && (
            <Text kind="tag" tone={LEVEL_TONES[level]}>
              {t(`level.${level}`)}
            </Text>
          )}
          {date !== null && date !== tableDate && <FinePrint>{date}</FinePrint>}
        </View>
      </View>
      {VALUATION_MEASURES.map((measure) => (
        <MeasureCell key={measure} valuation={valuation} measure={measure} />
      ))}
    </Card>
  );
}

export function ValuationTable(): ReactElement {
  const { t } = useTranslation();
  const source = useValuations();
  const [basis, setBasis] = useState<'byPercentile' | 'byValue'>('byPercentile');
  const [order, setOrder] = useState<SortOrder<ValuationMeasure>>({ by: 'pe', isDescending: false });
  const figure = basis === 'byValue' ? order.by : (`${order.by}Pct` as const);
  return (
    <DataFrame
      source={source}
      skeleton={['control', 'row', 'row', 'row', 'row', 'row']}
      rows={{
        of: (valuations) => sortedBy(valuations, (valuation) => valuation[figure], order.isDescending),
        keyOf: ({ indexCode }) => indexCode,
        render: (valuation) => <ValuationRow valuation={valuation} tableDate={source.freshness.asOf} />,
      }}
      after={(valuations) => (
        <View>
          {valuations.some(({ shortHistories }) => shortHistories.length > 0) && (
            <FinePrint>{`${SHORT_HISTORY_MARK} ${t('valuation.underTenYears')}`}</FinePrint>
          )}
          <MethodsButton topics={['valuation', 'percentile']} />
        </View>
      )}
    >
      {() => (
        <>
          <Choice
            label={t('screener.sortBy')}
            options={['byPercentile', 'byValue'] as const}
            labelOf={(each) => t(`valuationTable.${each}`)}
            value={basis}
            onChange={setBasis}
          />
          <View style={[styles.row, styles.headings]}>
            <FinePrint style={styles.name}>{t('valuationTable.key')}</FinePrint>
            {VALUATION_MEASURES.map((measure) => (
              <SortHeading
                key={measure}
                by={measure}
                label={t(`valuationTable.${measure}`)}
                order={order}
                onChange={setOrder}
                align="right"
                style={styles.cell}
              />
            ))}
          </View>
        </>
      )}
    </DataFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  headings: { marginVertical: -space.m, paddingVertical: 0 },
  name: { flex: 2.4 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  cell: { flex: 1, gap: space.hair },
});
