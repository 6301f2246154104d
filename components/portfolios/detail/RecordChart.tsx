import { useMemo, type ReactElement } from 'react';
import { size } from '@/constants/scales';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import { ReturnChart } from '@/components/charts/ReturnChart';

export function RecordChart({ view }: { view: PortfolioView }): ReactElement {
  const { t } = useTranslation();
  const { record, curve, curveAfterFees, benchmark } = view;
  const beforeFees = useMemo(() => ({ label: t('fees.before'), curve }), [t, curve]);
  const rebalanceDays = record.effectiveDays.filter((_, place) => place + 1 in record.addedBySeq);
  return (
    <ReturnChart
      label={t('fees.after')}
      curve={curveAfterFees}
      second={beforeFees}
      height={size.lowChart}
      benchmark={benchmark}
      eventsFrom={(firstDay) => {
        const days = rebalanceDays.filter((day) => day >= firstDay);
        return { label: t('portfolio.marks', { count: days.length }), tone: 'paid', days };
      }}
    />
  );
}
