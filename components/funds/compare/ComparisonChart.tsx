import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EpochDay } from '@/core/common/dates';
import type { Calendar } from '@/core/market/calendar';
import { returnsOver } from '@/core/funds/charts';
import { PERIOD_MONTHS, type Period } from '@/core/funds/fund';
import type { Curve } from '@/core/market/growth';
import { commonDays } from '@/core/funds/comparison';
import { PeriodChoice } from '@/components/charts/PeriodChoice';
import { LineChart } from '@/components/onDemand';
import { Notice } from '@/components/ui/Notice';
import { COMPARED_TONES, letterAt } from './tones';

interface ComparisonChartProps {
  curves: readonly Curve[];
  calendar: Calendar;
  /** More about the days that the chart shows. */
  children?: (days: EpochDay[]) => ReactNode;
}

/** The curves' returns from a common start. */
export function ComparisonChart({ curves, calendar, children }: ComparisonChartProps): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('1y');
  const days = commonDays(curves, calendar, PERIOD_MONTHS[period]);
  const returns = curves.flatMap((curve) => returnsOver(curve, days) ?? []);
  if (returns.length < curves.length) return <Notice tone="information" text={t('compare.noCommonDays')} />;
  return (
    <>
      <LineChart
        key={period}
        areEquals
        title={t('chart.return')}
        measure="return"
        lines={returns.map((curve, place) => ({ curve, label: letterAt(place), tone: COMPARED_TONES[place] }))}
      />
      <PeriodChoice value={period} onChange={setPeriod} />
      {children?.(days)}
    </>
  );
}
