import { useMemo, type ReactElement } from 'react';
import type { FundType } from '@/core/funds/fund';
import { onManagerDays } from '@/core/funds/managers/tenureReturns';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { Managers } from '@/hooks/funds/useManagers';
import { ReturnChart } from '@/components/charts/ReturnChart';
import { Notice } from '@/components/ui/Notice';
import { FinePrint } from '@/components/ui/Text';

/** The stock market says nothing of a manager who has run only bond, money or overseas funds. */
const STOCK_MARKET_TYPES: readonly FundType[] = ['equity', 'hybrid', 'index'];

export function ManagerChart({ managers: [{ name, curve, funds }], calendar, benchmark }: Managers): ReactElement {
  const { t } = useTranslation();
  const overOwnDays = useMemo(() => {
    if (!benchmark || !funds.some(({ type, from }) => from !== null && STOCK_MARKET_TYPES.includes(type))) return null;
    return { ...benchmark, growth: onManagerDays(benchmark.growth, curve, funds, calendar) };
  }, [benchmark, curve, funds, calendar]);
  if (curve.days.length < 2) return <Notice tone="information" text={t('manager.noCurve')} />;
  return (
    <>
      <ReturnChart
        label={name}
        curve={curve}
        calendar={calendar}
        benchmark={overOwnDays}
        firstPeriod="3y"
        reach="years"
      />
      <FinePrint>{t('methods.managerCurve.body')}</FinePrint>
    </>
  );
}
