import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { keysOf } from '@/core/common/collections/records';
import type { Emblem } from '@/components/ui/IconTile';
import { TileGrid } from '@/components/ui/TileGrid';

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
  const tiles = keysOf(PLACES).map((place) => ({
    label: t(`${place}.title`),
    emblem: PLACES[place].emblem,
    onPress: () => router.push(PLACES[place].href),
  }));
  return <TileGrid tiles={tiles} />;
}
