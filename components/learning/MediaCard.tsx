import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { Card } from '../ui/Card';
import { TagRow } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Cover, type CoverProps } from './Cover';

interface MediaCardProps {
  cover: CoverProps;
  tags: ReactNode;
  title: string;
  details: string[];
  onPress?: () => void;
  children?: ReactNode;
}

export function MediaCard({ cover, tags, title, details, onPress, children }: MediaCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={[styles.body, !cover.isWide && styles.beside]}>
        <Cover {...cover} />
        <View style={[styles.words, !cover.isWide && styles.rest]}>
          <TagRow>{tags}</TagRow>
          <Text kind={cover.isWide ? 'section' : 'row'}>{title}</Text>
          <Text kind="note" tone="supporting">
            {details.join('\n')}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m },
  body: { gap: space.m },
  beside: { flexDirection: 'row' },
  words: { gap: space.xs },
  rest: { flex: 1 },
});
