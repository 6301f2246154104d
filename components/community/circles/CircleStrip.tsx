import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/scales';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useCircleLists } from '@/hooks/community/useCircles';
import { MAX_JOINED_IN_STRIP } from '@/hooks/community/useHomeFeed';
import { nameForPill } from '@/components/funds/shortNames';
import { openCircle } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { IconTile, type TileIcon } from '@/components/ui/IconTile';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { circleIcon } from './CircleRow';

interface StripCardProps {
  tileIcon: TileIcon;
  name: string;
  /** Shown in place of the name, which a screen reader still says in full. */
  shortName?: string;
  detail: string;
  onPress: () => void;
}

const MAX_CIRCLES_SHOWN = 10;

function StripCard({ tileIcon, name, shortName = name, detail, onPress }: StripCardProps): ReactElement {
  return (
    <Card label={`${name} ${detail}`} onPress={onPress} style={styles.card}>
      <IconTile {...tileIcon} />
      <View style={styles.words}>
        <Text kind="label" numberOfLines={1}>
          {shortName}
        </Text>
        <Text kind="fine" tone="supporting" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </Card>
  );
}

/** The reader's own circles, then the largest others, and last a way to the full list. */
export function CircleStrip(): ReactElement {
  const { t } = useTranslation();
  const { data, isLoading } = useCircleLists(MAX_JOINED_IN_STRIP);
  if (!data && isLoading) return <Skeleton skeleton={['control']} />;
  const { joined = [], others = [] } = data ?? {};
  return (
    <HorizontalScroll>
      {[...joined, ...others].slice(0, MAX_CIRCLES_SHOWN).map((circle, place) => {
        const { id, name, memberCount: count } = circle;
        const members = count === undefined ? t('circle.topic') : t('circle.members', { count });
        const detail = place < joined.length ? t('circle.joined') : members;
        return (
          <StripCard
            key={id}
            tileIcon={circleIcon(circle)}
            name={name}
            shortName={circle.fundCode ? nameForPill(name) : undefined}
            detail={detail}
            onPress={() => openCircle(id)}
          />
        );
      })}
      <StripCard
        tileIcon={{ icon: 'grid', tone: 'supporting' }}
        name={t('circle.more')}
        detail={t('circle.everyFund')}
        onPress={() => router.push('/circle')}
      />
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.s, paddingRight: space.m },
  words: { maxWidth: size.lowChart },
});
