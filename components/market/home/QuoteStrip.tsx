import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '@/constants/scales';
import { formatTwoDecimals } from '@/core/common/format';
import type { Quote } from '@/core/market/quote';
import { E2 } from '@/core/common/money';
import { Card } from '@/components/ui/Card';
import { percentChange } from '@/components/ui/figures';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { Text } from '@/components/ui/Text';

const MAX_QUOTES = 12;

export function QuoteStrip({ quotes }: { quotes: readonly Quote[] }): ReactElement {
  return (
    <HorizontalScroll>
      {quotes.slice(0, MAX_QUOTES).map(({ code, name, price, changePct }) => {
        const { text, tone } = percentChange(changePct / E2);
        return (
          <Card
            key={code}
            onPress={() => router.push({ pathname: '/valuation/[code]', params: { code, view: 'close' } })}
            style={styles.quote}
          >
            <Text kind="note" tone="supporting">
              {name}
            </Text>
            <Text kind="row">{formatTwoDecimals(price)}</Text>
            <Text kind="label" tone={tone}>
              {text}
            </Text>
          </Card>
        );
      })}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  quote: { gap: space.hair, minWidth: size.shortInput, padding: space.m },
});
