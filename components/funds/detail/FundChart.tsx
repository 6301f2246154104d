import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chartDays, drawdownsOver, navsOver } from '@/core/funds/charts';
import { PERIOD_MONTHS, type Period } from '@/core/funds/fund';
import type { FundDetail } from '@/hooks/funds/useFundDetail';
import { PeriodChoice } from '@/components/charts/PeriodChoice';
import type { ChartLine } from '@/components/charts/plot';
import { returnLines } from '@/components/charts/returnLines';
import { LineChart } from '@/components/onDemand';
import { Choice } from '@/components/ui/forms/Choice';
import { Notice } from '@/components/ui/Notice';

const MEASURES = ['return', 'navE4', 'drawdown'] as const;

type Measure = (typeof MEASURES)[number];

function linesOf(
  t: TFunction,
  { fund, growth, calendar, benchmark }: FundDetail,
  measure: Measure,
  period: Period,
): ChartLine[] {
  const days = chartDays(growth, calendar, PERIOD_MONTHS[period]);
  if (days.length < 2) return [];
  // Beside a stock index, a money fund's line would look flat.
  const yardstick = fund.type === 'money' ? null : benchmark;
  if (measure === 'return') return returnLines(t('chart.thisFund'), growth, days, yardstick);
  if (measure === 'drawdown') return [{ label: t('chart.drawdown'), curve: drawdownsOver(growth, days), tone: 'loss' }];
  const { unit, accumulated } = navsOver(fund.series, days);
  const lines: ChartLine[] = [
    { label: t('chart.unitNav'), curve: unit, tone: 'accent' },
    { label: t('chart.accumulatedNav'), curve: accumulated, tone: 'paid' },
  ];
  return lines.filter((line) => line.curve.days.length > 1);
}

export function FundChart({ detail }: { detail: FundDetail }): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('1y');
  const [measure, setMeasure] = useState<Measure>('return');
  const lines = useMemo(() => linesOf(t, detail, measure, period), [t, detail, measure, period]);
  if (lines.length === 0) return <Notice tone="information" text={t('fund.tooNewToChart')} />;
  return (
    <>
      <Choice
        look="chips"
        label={t('chart.measure')}
        options={MEASURES}
        labelOf={(option) => t(`chart.${option}`)}
        value={measure}
        onChange={setMeasure}
      />
      <LineChart key={period} title={t(`chart.${measure}`)} measure={measure} lines={lines} />
      <PeriodChoice value={period} onChange={setPeriod} />
    </>
  );
}
