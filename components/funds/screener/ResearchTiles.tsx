import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { keysOf } from '@/core/common/collections/records';
import type { TileIcon } from '@/components/ui/IconTile';
import { TileStrip } from '@/components/ui/TileStrip';
import { useTranslation } from '@/hooks/common/useTranslation';

const SCREENS = {
  rankings: { href: '/rankings', tileIcon: { icon: 'award', tone: 'warning' } },
  watchlist: { href: '/watchlist', tileIcon: { icon: 'star', tone: 'information' } },
  'compare.funds': { href: '/compare/funds', tileIcon: { icon: 'columns', tone: 'accent' } },
  managers: { href: '/manager', tileIcon: { icon: 'user-check', tone: 'paid' } },
  stocks: { href: '/stock', tileIcon: { icon: 'crosshair', tone: 'information' } },
  favourites: { href: '/favourite-stocks', tileIcon: { icon: 'heart', tone: 'accent' } },
  institutions: { href: '/institution', tileIcon: { icon: 'briefcase', tone: 'information' } },
  'compare.managers': { href: '/compare/managers', tileIcon: { icon: 'users', tone: 'paid' } },
} satisfies Record<string, { href: Href; tileIcon: TileIcon }>;

export function ResearchTiles(): ReactElement {
  const { t } = useTranslation();
  const tiles = keysOf(SCREENS).map((screen) => ({
    label: t(`${screen}.title`),
    tileIcon: SCREENS[screen].tileIcon,
    onPress: () => router.push(SCREENS[screen].href),
  }));
  return <TileStrip tiles={tiles} />;
}
