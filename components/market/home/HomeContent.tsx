import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { NEWS_PAGE_SIZE } from '@/core/market/news';
import { useHome } from '@/hooks/market/useHome';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { DataFrame } from '@/components/frame/DataFrame';
import { LearningTiles } from '@/components/learning/LearningTiles';
import { SyncTag } from '@/components/ledger/SyncTag';
import { NewsCard } from '../news/NewsCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { WatchedRow } from '@/components/funds/watchlist/WatchedRow';
import { LedgerSummary } from './LedgerSummary';
import { Movers } from './Movers';
import { QuoteStrip } from './QuoteStrip';
import { SentimentCard } from './SentimentCard';
import { StartLedgerCard } from './StartLedgerCard';

/** As many as can be in sight before any scrolling. The rest are drawn just after. */
const NEWS_IN_FIRST_FRAME = 2;

/** It has one page of news and no virtualised list, which would add a fifth to the cold start. */
export function HomeContent(): ReactElement {
  const { t } = useTranslation();
  const source = useHome();
  const { quotes, sentiment, ledger, watched, news } = source.data;
  const newsCount = useDeferredValue(NEWS_PAGE_SIZE, NEWS_IN_FIRST_FRAME);
  return (
    <DataFrame source={source} tags={<SyncTag ledger={ledger.data} />}>
      {() => (
        <>
          {!ledger.data && <DataPlaceholder source={ledger} skeleton={['line', 'figure', 'line', 'card']} />}
          {!!ledger.data?.trades.length && <LedgerSummary ledger={ledger.data} />}
          {quotes && <QuoteStrip quotes={quotes} />}
          {sentiment && <SentimentCard {...sentiment} />}
          {source.isLoading && <Skeleton skeleton={quotes || sentiment ? ['row'] : ['row', 'row']} />}
          {ledger.data?.trades.length === 0 && <StartLedgerCard />}
          {ledger.data && <Movers ledger={ledger.data} />}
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
          {!news.data && <DataPlaceholder source={news} skeleton={['card', 'card']} />}
          {news.data?.length === 0 && (
            <Card>
              <Text tone="supporting">{t('news.none')}</Text>
            </Card>
          )}
          {!!news.data?.length && (
            <View style={styles.list}>
              {news.data.slice(0, newsCount).map((item) => (
                <NewsCard key={item.id} item={item} />
              ))}
              <Button look="plain" label={t('news.all')} onPress={() => router.push('/news')} />
            </View>
          )}
        </>
      )}
    </DataFrame>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s },
});
