import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DataFrame } from '@/components/frame/DataFrame';
import { BackHeader } from '@/components/frame/Headers';
import { Screen } from '@/components/frame/Screen';
import { Article } from '@/components/market/news/Article';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useNewsItem } from '@/hooks/market/useNews';

export default function NewsRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen header={<BackHeader title={t('news.title')} parent="/" />}>
      <DataFrame source={useNewsItem(id)} skeleton={['figure', 'line', 'chart']}>
        {(item) => <Article item={item} />}
      </DataFrame>
    </Screen>
  );
}
