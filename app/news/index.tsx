import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { NewsList } from '@/components/market/news/NewsList';

export default function NewsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('news.title')} parent="/" />}>
      <NewsList />
    </Screen>
  );
}
