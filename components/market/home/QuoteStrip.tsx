import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '@/constants/scales';
import { newestQuoteMs, type Quote } from '@/core/market/quote';
import { Card } from '@/components/ui/Card';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { Text } from '@/components/ui/Text';
import { useStripItems } from '@/components/ui/useStripItems';
import { useTranslation } from '@/hooks/common/useTranslation';
import { QuoteCard } from '../quotes/QuoteCard';

/** The strip is not virtualised, so the rest have a screen of their own. */
const MAX_QUOTES = 12;

export const QuoteStrip = memo(function QuoteStrip({ quotes }: { quotes: readonly Quote[] }): ReactElement {
  const { t } = useTranslation();
  const drawn = useStripItems(quotes.slice(0, MAX_QUOTES), size.shortInput);
  const newestMs = newestQuoteMs(quotes);
  return (
    <HorizontalScroll>
      {drawn.map((quote) => (
        <QuoteCard key={quote.code} look="tile" quote={quote} newestMs={newestMs} />
      ))}
      {quotes.length > MAX_QUOTES && (
        <Card onPress={() => router.push('/quotes')} style={styles.more}>
          <Text kind="label" tone="accent">
            {t('quotes.all', { total: quotes.length })}
          </Text>
        </Card>
      )}
    </HorizontalScroll>
  );
});

const styles = StyleSheet.create({
  more: { justifyContent: 'center', padding: space.m },
});
