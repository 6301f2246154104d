import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { shanghaiDateTime } from '@/core/common/dates';
import { formatTwoDecimals } from '@/core/common/format';
import { E2 } from '@/core/common/money';
import { lagOf, type Quote } from '@/core/market/quote';
import { Card } from '@/components/ui/Card';
import { percentChange } from '@/components/ui/figures/figures';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';

interface QuoteCardProps {
  quote: Quote;
  /** The time of the screen's newest quote. */
  newestMs: number;
  /** A tile in a sideways strip, or a row of a list. */
  look: 'tile' | 'row';
}

export function QuoteCard({ quote, newestMs, look }: QuoteCardProps): ReactElement {
  const { t } = useTranslation();
  const { code, name, price, changePct, atMs } = quote;
  const lag = lagOf(quote, newestMs);
  const isOld = lag === 'earlierDay';
  const change = percentChange(changePct / E2);
  const [date, time] = shanghaiDateTime(atMs).split(' ');
  const open = (): void => router.push({ pathname: '/valuation/[code]', params: { code, view: 'close' } });

  const figures = (
    <>
      <Text kind="row">{formatTwoDecimals(price)}</Text>
      <Text kind="label" tone={isOld ? 'supporting' : change.tone}>
        {change.text}
      </Text>
    </>
  );
  const ownTime = lag !== 'none' && (
    <Text kind="fine" tone={isOld ? 'warning' : 'faint'}>
      {t('frame.asOf', { time: isOld ? date : time })}
    </Text>
  );
  if (look === 'tile') {
    return (
      <Card onPress={open} style={styles.tile}>
        <Text kind="note" tone="supporting">
          {name}
        </Text>
        {figures}
        {ownTime}
      </Card>
    );
  }
  return (
    <Card onPress={open} style={styles.row}>
      <View style={styles.words}>
        <Text kind="row">{name}</Text>
        <Text kind="fine" tone="faint">
          {code}
        </Text>
        {ownTime}
      </View>
      <View style={styles.figures}>{figures}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.hair, minWidth: size.shortInput, padding: space.m },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.m },
  words: { flex: 1, gap: space.hair },
  figures: { alignItems: 'flex-end', gap: space.hair },
});
