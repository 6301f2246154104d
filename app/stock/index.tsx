import { useState, type ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { SearchInput } from '@/components/frame/Search';
import { StockList } from '@/components/funds/stocks/StockList';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function StocksRoute(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const header = (
    <>
      <BackHeader title={t('stocks.title')} parent="/funds" />
      <SearchInput subject="stocks" value={text} onChange={setText} />
    </>
  );
  return (
    <Screen header={header}>
      <StockList order="fundCount" text={text}>
        <Text kind="note" tone="faint">
          {t('stocks.note')}
        </Text>
      </StockList>
    </Screen>
  );
}
