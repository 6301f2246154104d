import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BelowTheFold } from '@/components/frame/BelowTheFold';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { LearningTiles } from '@/components/learning/LearningTiles';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/scales';
import type { NewsItem } from '@/core/market/news';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { NewsCard } from '../news/NewsCard';

/** As many as can be in view before any scrolling. */
const LEADING_COUNT = 2;

/** One page of news and no virtualised list, which would add a fifth to the cold start. */
export function HomeNews({ source }: { source: ScreenData<NewsItem[]> }): ReactElement {
  const { t } = useTranslation();
  const cards = source.data?.map((item) => <NewsCard key={item.id} item={item} />) ?? [];
  return (
    <>
      <SectionTitle title={t('news.title')} />
      <View style={styles.list}>
        {!source.data && <DataPlaceholder source={source} skeleton={['card', 'card']} />}
        {source.data?.length === 0 && (
          <Card>
            <Text tone="supporting">{t('news.none')}</Text>
          </Card>
        )}
        {cards.slice(0, LEADING_COUNT)}
        <BelowTheFold>
          <LearningTiles />
          {cards.slice(LEADING_COUNT)}
          {cards.length > 0 && <Button look="plain" label={t('news.all')} onPress={() => router.push('/news')} />}
        </BelowTheFold>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s },
});
