import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { ValuationTable } from '@/components/market/gauges/ValuationTable';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function ValuationRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('tools.valuation.title')} parent="/tools" />}>
      <ValuationTable />
    </Screen>
  );
}
