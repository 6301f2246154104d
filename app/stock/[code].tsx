import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { StockHolders } from '@/components/funds/stocks/StockHolders';

export default function StockRoute(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <Screen header={<BackHeader title={t('stocks.title')} parent="/stock" />}>
      <StockHolders code={code} />
    </Screen>
  );
}
