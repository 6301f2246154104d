import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import { publishedTime, type NewsItem } from '@/core/market/news';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** More than two lines hold, and few enough for a screen reader. */
const EXCERPT_LETTERS = 140;

export function NewsCard({ item }: { item: NewsItem }): ReactElement {
  return (
    <Card onPress={() => router.push({ pathname: '/news/[id]', params: { id: item.id } })} style={styles.card}>
      <Text kind="row">{item.title}</Text>
      <Text kind="note" tone="supporting" numberOfLines={2}>
        {item.body.slice(0, EXCERPT_LETTERS).replace(/\s+/g, ' ')}
      </Text>
      <Text kind="fine" tone="faint">{`${item.source} · ${publishedTime(item)}`}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
});
