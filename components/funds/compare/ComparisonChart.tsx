import { useState, type ReactElement, type ReactNode } from 'react';
import type { EpochDay } from '@/core/common/dates';
import type { Comparator } from '@/core/market/benchmark';
import type { Calendar } from '@/core/market/calendar';
import { PERIOD_MONTHS } from '@/core/funds/fund';
import { comparedReturns } from '@/core/funds/comparison';
import { LineChart } from '@/components/charts/LineChart';
import { Choice } from '@/components/ui/forms/Choice';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/common/useTranslation';
import { nameForRow } from '../shortNames';
import { COMPARED_TONES } from './tones';

interface ComparisonChartProps {
  compared: readonly Comparator[];
  calendar: Calendar;
  opensAt?: string;
  /** More about what the chart shows. */
  children?: (days: EpochDay[], period: (typeof PERIODS)[number]) => ReactNode;
}

const PERIODS = ['1m', '3m', '1y', '3y', 'all'] as const;

/** Overlaid returns. One that covers only part of the period says so, and leaves the others whole. */
export function ComparisonChart({ compared, calendar, opensAt, children }: ComparisonChartProps): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(PERIODS.find((each) => each === opensAt) ?? '1y');
  const curves = compared.map(({ growth }) => growth);
  const { days, returns } = comparedReturns(curves, calendar, PERIOD_MONTHS[period]);
  const lines = returns.flatMap((own, place) =>
    own ? { ...own, label: nameForRow(compared[place].name), tone: COMPARED_TONES[place] } : [],
  );
  const absentNames = compared.filter((_, place) => !returns[place]).map(({ name }) => name);
  return (
    <>
      {lines.length > 0 && (
        <LineChart key={period} areEquals title={t('chart.return')} measure="return" lines={lines} />
      )}
      <Choice
        label={t('chart.period')}
        options={PERIODS}
        labelOf={(each) => t(each === 'all' ? 'compare.commonPeriod' : `shortPeriod.${each}`)}
        value={period}
        onChange={setPeriod}
      />
      {lines.some(({ startsLate }) => startsLate) && <Notice tone="information" text={t('compare.startsLate')} />}
      {absentNames.length > 0 && (
        <Notice tone="information" text={t('compare.noReturn', { names: absentNames.join(' · ') })} />
      )}
      {children?.(days, period)}
    </>
  );
}
