import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { StockHolders } from '@/components/funds/stocks/StockHolders';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function StockRoute(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <Screen header={<BackHeader title={t('stocks.title')} parent="/stock" />}>
      <StockHolders code={code} />
    </Screen>
  );
}
