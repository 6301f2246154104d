import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import { ReturnChart } from '@/components/charts/ReturnChart';

export function RecordChart({ view: { record, curve, benchmark } }: { view: PortfolioView }): ReactElement {
  const { t } = useTranslation();
  const rebalanceDays = new Set(record.effectiveDays.slice(1, record.isFrozen ? -1 : undefined));
  return (
    <ReturnChart
      label={t('portfolio.title')}
      curve={curve}
      benchmark={benchmark}
      eventsFrom={(firstDay) => {
        const days = [...rebalanceDays].filter((day) => day >= firstDay);
        return { label: t('portfolio.marks', { count: days.length }), tone: 'paid', days };
      }}
    />
  );
}
