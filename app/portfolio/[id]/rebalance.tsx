import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/frame/Headers';
import { RebalanceEditor } from '@/components/portfolios/editors/RebalanceEditor';
import { MixScreen } from '@/components/portfolios/editors/MixScreen';

export default function RebalanceRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const header = <BackHeader title={t('rebalance.title')} parent={`/portfolio/${id}`} />;
  return <MixScreen portfolioKey={id} status="live" header={header} Editor={RebalanceEditor} />;
}
