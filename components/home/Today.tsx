import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { useHome } from '@/hooks/useHome';
import { Awaited } from '../frame/Awaited';
import { DataFrame } from '../frame/DataFrame';
import { LearningTiles } from '../learning/LearningTiles';
import { SyncTag } from '../ledger/SyncTag';
import { NewsCard } from '../news/NewsCard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { WatchedRow } from '../watchlist/WatchedRow';
import { LedgerGlance } from './LedgerGlance';
import { QuoteStrip } from './QuoteStrip';
import { SentimentCard } from './SentimentCard';

export function Today(): ReactElement {
  const { t } = useTranslation();
  const source = useHome();
  const { quotes, sentiment, ledger, watched, news } = source.data;
  return (
    <DataFrame
      source={source}
      tags={<SyncTag ledger={ledger.data} />}
      rows={{
        of: () => news.data?.items ?? [],
        keyOf: ({ id }) => id,
        render: (item) => <NewsCard item={item} />,
        onEnd: news.data?.loadMore,
      }}
    >
      {() => (
        <>
          <LedgerGlance source={ledger} />
          {quotes && <QuoteStrip quotes={quotes} />}
          {sentiment && <SentimentCard {...sentiment} />}
          {source.isLoading && <Skeleton bones={quotes || sentiment ? ['row'] : ['row', 'row']} />}
          {!!watched.data?.funds.length && (
            <>
              <SectionTitle title={t('watchlist.title')}>
                <Button
                  look="plain"
                  label={t('watchlist.seeAll', { count: watched.data.count })}
                  onPress={() => router.push('/watchlist')}
                />
              </SectionTitle>
              <View style={styles.list}>
                {watched.data.funds.map((fund) => (
                  <WatchedRow key={fund.code} fund={fund} />
                ))}
              </View>
            </>
          )}
          <LearningTiles />
          <SectionTitle title={t('news.title')} />
          {!news.data && <Awaited source={news} bones={['card', 'card']} />}
          {news.data?.items.length === 0 && (
            <Card>
              <Text tone="supporting">{t('news.none')}</Text>
            </Card>
          )}
        </>
      )}
    </DataFrame>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s },
});
