import type { ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { StockBondReport } from '@/components/market/gauges/StockBondReport';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useStockBond } from '@/hooks/market/useGauges';

export default function StockBondRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('tools.stockBond.title')} parent="/tools" />}>
      <DataFrame source={useStockBond()} skeleton={['line', 'figure', 'card', 'chart']}>
        {(curves) => <StockBondReport curves={curves} />}
      </DataFrame>
    </Screen>
  );
}
