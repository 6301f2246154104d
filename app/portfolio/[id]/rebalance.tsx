import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { RebalanceEditor } from '@/components/portfolios/editors/RebalanceEditor';
import { OwnPortfolioLoader } from '@/components/portfolios/editors/OwnPortfolioLoader';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function RebalanceRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const header = <BackHeader title={t('rebalance.title')} parent={`/portfolio/${id}`} />;
  return <OwnPortfolioLoader needs="live" header={header} Editor={RebalanceEditor} />;
}
