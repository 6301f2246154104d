import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Managers } from '@/hooks/funds/useManagers';
import { ReturnChart } from '@/components/charts/ReturnChart';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

export function ManagerChart({ managers: [{ name, curve }], calendar, benchmark }: Managers): ReactElement {
  const { t } = useTranslation();
  if (curve.days.length < 2) return <Notice tone="information" text={t('manager.noCurve')} />;
  return (
    <>
      <ReturnChart
        label={name}
        curve={curve}
        calendar={calendar}
        benchmark={benchmark}
        firstPeriod="3y"
        reach="years"
      />
      <Text kind="note" tone="faint">
        {t('methods.managerCurve.body')}
      </Text>
    </>
  );
}
