import type { ReactElement } from 'react';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { NewsList } from '@/components/market/news/NewsList';
import { useTranslation } from '@/hooks/common/useTranslation';

export default function NewsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('news.title')} parent="/" />}>
      <NewsList />
    </Screen>
  );
}
