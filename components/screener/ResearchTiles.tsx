import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import { keysOf } from '@/core/records';
import { Card } from '../ui/Card';
import { IconTile, type Emblem } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PLACES = {
  rankings: { href: '/rankings', emblem: { icon: 'award', tone: 'warning' } },
  managers: { href: '/manager', emblem: { icon: 'user-check', tone: 'paid' } },
  stocks: { href: '/stock', emblem: { icon: 'crosshair', tone: 'information' } },
  favourites: { href: '/favourite-stocks', emblem: { icon: 'heart', tone: 'accent' } },
  institutions: { href: '/institution', emblem: { icon: 'briefcase', tone: 'information' } },
  'compare.managers': { href: '/compare/managers', emblem: { icon: 'users', tone: 'paid' } },
  'compare.funds': { href: '/compare/funds', emblem: { icon: 'columns', tone: 'accent' } },
  watchlist: { href: '/watchlist', emblem: { icon: 'star', tone: 'warning' } },
} satisfies Record<string, { href: Href; emblem: Emblem }>;

export function ResearchTiles(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.grid}>
      {keysOf(PLACES).map((place) => (
        <Touchable key={place} onPress={() => router.push(PLACES[place].href)} style={styles.tile}>
          <IconTile {...PLACES[place].emblem} />
          <Text kind="fine" align="center" maxFontSizeMultiplier={1.4}>
            {t(`${place}.title`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: space.xs },
  tile: {
    width: '25%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
});
