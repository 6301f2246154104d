import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { QuoteList } from '@/components/market/quotes/QuoteList';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function QuotesRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('quotes.title')} parent="/" />}>
      <QuoteList />
    </Screen>
  );
}
