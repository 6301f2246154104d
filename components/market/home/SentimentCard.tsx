import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { bandOf, type FearGreed } from '@/core/market/gauges/fearGreed';
import { lastDateOf, lastValueOf } from '@/core/market/growth';
import { useTranslation } from '@/hooks/common/useTranslation';
import { BAND_TONES, Dial } from '../gauges/Dial';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export const SentimentCard = memo(function SentimentCard({ fearGreed }: FearGreed): ReactElement {
  const { t } = useTranslation();
  const reading = lastValueOf(fearGreed);
  const band = bandOf(reading);
  return (
    <Card onPress={() => router.push('/fear-greed')} style={styles.card}>
      <Dial reading={reading} width={size.row} />
      <View style={styles.words}>
        <Text kind="note" tone="supporting">
          {t('tools.fearGreed.title')}
        </Text>
        <Text kind="section" tone={BAND_TONES[band]}>{`${reading} · ${t(`band.${band}`)}`}</Text>
        <Text kind="fine" tone="faint">
          {lastDateOf(fearGreed)}
        </Text>
      </View>
      <Icon name="chevron-right" tone="supporting" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.s },
  words: { flex: 1 },
});
