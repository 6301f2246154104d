import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chartDays } from '@/core/market/charts';
import { PERIOD_MONTHS, type Period } from '@/core/market/fund';
import type { Managers } from '@/hooks/useManagers';
import { PeriodChoice } from '../charts/PeriodChoice';
import { returnLines } from '../charts/returnLines';
import { LineChart } from '../onDemand';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function ManagerChart({ managers: [{ name, curve }], calendar, benchmark }: Managers): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('3y');
  const lines = returnLines(name, curve, chartDays(curve, calendar, PERIOD_MONTHS[period]), benchmark);
  if (lines.length === 0) return <Notice tone="information" text={t('manager.noCurve')} />;
  return (
    <>
      <LineChart key={period} title={t('chart.return')} measure="return" lines={lines} />
      <PeriodChoice reach="years" value={period} onChange={setPeriod} />
      <Text kind="note" tone="faint">
        {t('methods.managerCurve.body')}
      </Text>
    </>
  );
}
