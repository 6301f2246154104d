import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { epochDay } from '@/core/common/dates';
import type { ChartedPeriod, FundPeriod } from '@/core/funds/analysis/fundPeriod';
import { drawdownsOver, navsOver } from '@/core/funds/charts';
import { startsSoonAfter } from '@/core/funds/figures';
import { earliestStart } from '@/core/funds/managers/manager';
import type { Comparator } from '@/core/market/benchmark';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { ComparatorChoice } from '@/hooks/funds/useComparator';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import type { ChartLine } from '@/components/charts/plot';
import { returnLines } from '@/components/charts/returnLines';
import { LineChart } from '@/components/charts/LineChart';
import { Choice } from '@/components/ui/forms/Choice';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { ComparatorChips } from './ComparatorChips';

const MEASURES = ['return', 'navE4', 'drawdown'] as const;
const PERIODS: FundPeriod[] = ['1m', '3m', 'ytd', '1y', '3y', 'all'];

type Measure = (typeof MEASURES)[number];

interface FundChartProps {
  detail: FundDetail;
  charted: ChartedPeriod;
  against: ComparatorChoice;
  onPeriodChange: (period: FundPeriod) => void;
}

function linesOf(
  t: TFunction,
  measure: Measure,
  { fund, growth }: Pick<FundDetail, 'fund' | 'growth'>,
  { days }: ChartedPeriod,
  comparator: Comparator | null,
): ChartLine[] {
  if (days.length < 2) return [];
  if (measure === 'return') return returnLines(t('chart.thisFund'), growth, days, comparator);
  if (measure === 'drawdown') return [{ label: t('chart.drawdown'), curve: drawdownsOver(growth, days), tone: 'loss' }];
  const { unit, accumulated } = navsOver(fund.series, days);
  const lines: ChartLine[] = [
    { label: t('chart.unitNav'), curve: unit, tone: 'accent' },
    { label: t('chart.accumulatedNav'), curve: accumulated, tone: 'paid' },
  ];
  return lines.filter((line) => line.curve.days.length > 1);
}

export function FundChart({ detail, charted, against, onPeriodChange }: FundChartProps): ReactElement {
  const { t } = useTranslation();
  const { fund, growth, profile } = detail;
  const { period, days, isShortened } = charted;
  const [measure, setMeasure] = useState<Measure>('return');
  const lines = useMemo(
    () => linesOf(t, measure, { fund, growth }, charted, against.comparator),
    [t, measure, fund, growth, charted, against.comparator],
  );
  if (growth.days.length < 2) return <Notice tone="information" text={t('fund.tooNewToChart')} />;

  const changeDays = (profile?.managerChanges ?? [])
    .map(epochDay)
    .filter((day) => day > days[0] && day <= days[days.length - 1]);
  const allLabel = t(
    startsSoonAfter(growth.days[0], profile?.inception) ? 'shortPeriod.sinceLaunch' : 'shortPeriod.all',
  );
  return (
    <View style={styles.chart}>
      {lines.length === 0 ? (
        <Notice tone="information" text={t('fund.noNavsInPeriod')} />
      ) : (
        <LineChart
          key={period}
          title={t(`chart.${measure}`)}
          measure={measure}
          lines={lines}
          events={{ label: t('fund.managerChange'), tone: 'information', days: changeDays }}
          height={size.lowChart}
        />
      )}
      <Choice
        label={t('chart.period')}
        options={PERIODS.filter((each) => each !== 'ytd' || detail.hasNavThisYear)}
        labelOf={(each) => (each === 'all' || each === 'manager' ? allLabel : t(`shortPeriod.${each}`))}
        value={period}
        onChange={onPeriodChange}
      />
      {isShortened && period !== 'all' && <Notice tone="information" text={t('fund.shortened')} />}
      <View>
        {profile && <ComparatorChips against={against} />}
        <HorizontalScroll>
          {fund.type !== 'money' && (
            <Choice
              look="wrapped"
              label={t('chart.measure')}
              options={MEASURES}
              labelOf={(option) => t(`chart.${option}`)}
              value={measure}
              onChange={setMeasure}
            />
          )}
          {!!earliestStart(profile?.managers ?? []) && (
            <Pill
              icon="user"
              label={t('fund.sinceManager')}
              isOn={period === 'manager'}
              onPress={() => onPeriodChange(period === 'manager' ? 'all' : 'manager')}
            />
          )}
        </HorizontalScroll>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.s },
});
