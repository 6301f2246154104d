import { useState, type ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { StockList } from '@/components/funds/stocks/StockList';
import { Choice } from '@/components/ui/forms/Choice';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function FavouriteStocksRoute(): ReactElement {
  const { t } = useTranslation();
  const [order, setOrder] = useState<'fundCount' | 'totalWeightPct'>('fundCount');
  return (
    <Screen header={<BackHeader title={t('favourites.title')} parent="/funds" />}>
      <StockList order={order}>
        <Choice
          label={t('screener.sortBy')}
          options={['fundCount', 'totalWeightPct']}
          labelOf={(option) => t(`favourites.${option}`)}
          value={order}
          onChange={setOrder}
        />
        <Text kind="note" tone="faint">
          {t('favourites.note')}
        </Text>
      </StockList>
    </Screen>
  );
}
