import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openFund } from '@/components/links';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureColumn } from '@/components/ui/figures/FigureColumn';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/scales';
import { lastDateOf } from '@/core/market/growth';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWatchlist } from '@/hooks/funds/useWatchlist';
import { nameForPill } from '../shortNames';
import { dayFigure } from './dayFigure';

const MAX_IN_STRIP = 4;

/** The funds last watched, in a row that is low enough to leave Home's news in view. */
export function WatchedStrip(): ReactElement | null {
  const { t } = useTranslation();
  const funds = useWatchlist(MAX_IN_STRIP).data;
  if (!funds?.length) return null;
  return (
    <>
      <SectionTitle title={t('watchlist.title')}>
        <Button
          look="plain"
          label={t('watchlist.seeAll', { count: funds.length })}
          onPress={() => router.push('/watchlist')}
        />
      </SectionTitle>
      <HorizontalScroll>
        {funds.slice(0, MAX_IN_STRIP).map((watched) => {
          const { code, name, fund } = watched;
          const { figure, detail } = dayFigure(t, watched);
          const dated = [detail, fund && lastDateOf(fund.series)?.slice('YYYY-'.length)].filter(Boolean).join(' · ');
          return (
            <Card
              key={code}
              label={[name, code, figure.text, dated].join(', ')}
              onPress={() => openFund(code)}
              style={styles.tile}
            >
              <Text kind="note">{nameForPill(name ?? code)}</Text>
              <FigureColumn figure={figure} detail={dated} />
            </Card>
          );
        })}
      </HorizontalScroll>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.hair, minWidth: size.lowChart, paddingHorizontal: space.m, paddingVertical: space.s },
});
