import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chartDays } from '@/core/market/charts';
import { PERIOD_MONTHS, type Period } from '@/core/market/fund';
import type { PortfolioView } from '@/hooks/usePortfolio';
import { PeriodChoice } from '../charts/PeriodChoice';
import { LineChart } from '../onDemand';
import { recordLines } from './figures';

export function RecordChart({ view: { record, curve, benchmark } }: { view: PortfolioView }): ReactElement | null {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('all');
  const lines = useMemo(
    () => recordLines(t, { curve, benchmark }, chartDays(curve, curve.days, PERIOD_MONTHS[period])),
    [t, curve, benchmark, period],
  );
  if (lines.length === 0) return null;
  const rebalanceDays = new Set(record.effectiveDays.slice(1, record.isFrozen ? -1 : undefined));
  const days = [...rebalanceDays].filter((day) => day >= lines[0].curve.days[0]);
  return (
    <>
      <LineChart
        key={period}
        title={t('chart.return')}
        measure="return"
        lines={lines}
        events={{ label: t('portfolio.marks', { count: days.length }), tone: 'paid', days }}
      />
      <PeriodChoice value={period} onChange={setPeriod} />
    </>
  );
}
