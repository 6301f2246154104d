import type { ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { FearGreedReport } from '@/components/market/gauges/FearGreedReport';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useFearGreed } from '@/hooks/market/useGauges';

export default function FearGreedRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('tools.fearGreed.title')} parent="/tools" />}>
      <DataFrame source={useFearGreed()} skeleton={['chart', 'line', 'chart']}>
        {(sentiment) => <FearGreedReport {...sentiment} />}
      </DataFrame>
    </Screen>
  );
}
