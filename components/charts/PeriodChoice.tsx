import { memo, type ReactElement } from 'react';
import type { Period } from '@/core/funds/fund';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Choice } from '../ui/forms/Choice';

const PERIODS: Record<'months' | 'years', Period[]> = {
  months: ['1m', '3m', '1y', '3y', 'all'],
  years: ['1y', '3y', '5y', '10y', 'all'],
};

interface PeriodChoiceProps {
  value: Period;
  onChange: (period: Period) => void;
  reach?: keyof typeof PERIODS;
  /** What to call the whole history, when it is not a fund's. */
  allLabel?: string;
}

export const PeriodChoice = memo(function PeriodChoice({
  value,
  onChange,
  reach = 'months',
  allLabel,
}: PeriodChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Choice
      label={t('chart.period')}
      options={PERIODS[reach]}
      labelOf={(period) => (period === 'all' && allLabel ? allLabel : t(`shortPeriod.${period}`))}
      value={value}
      onChange={onChange}
    />
  );
});
