import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { keysOf } from '@/core/common/collections/records';
import { formatPoints } from '@/core/common/format';
import { bandOf } from '@/core/market/gauges/fearGreed';
import { lastValueOf } from '@/core/market/growth';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useFearGreed, useStockBond } from '@/hooks/market/useGauges';
import { Card } from '../ui/Card';
import { IconTile, type TileIcon } from '../ui/IconTile';
import { Text } from '../ui/Text';

const TOOLS = {
  ledger: { href: '/ledger', tileIcon: { icon: 'book-open', tone: 'accent' } },
  trade: { href: '/trade/new', tileIcon: { icon: 'plus-circle', tone: 'warning' } },
  backtest: { href: '/backtest', tileIcon: { icon: 'activity', tone: 'information' } },
  portfolios: { href: '/portfolios', tileIcon: { icon: 'pie-chart', tone: 'paid' } },
  dca: { href: '/dca', tileIcon: { icon: 'repeat', tone: 'accent' } },
  fearGreed: { href: '/fear-greed', tileIcon: { icon: 'thermometer', tone: 'warning' } },
  stockBond: { href: '/stock-bond', tileIcon: { icon: 'shuffle', tone: 'information' } },
  valuation: { href: '/valuation', tileIcon: { icon: 'layers', tone: 'paid' } },
} satisfies Record<string, { href: Href; tileIcon: TileIcon }>;

export function ToolTiles(): ReactElement {
  const { t } = useTranslation();
  const [fearGreed, stockBond] = [useFearGreed().data, useStockBond().data];
  const reading = fearGreed && lastValueOf(fearGreed.fearGreed);
  const figures: Partial<Record<keyof typeof TOOLS, string | false | null>> = {
    fearGreed: typeof reading === 'number' && `${reading} · ${t(`band.${bandOf(reading)}`)}`,
    stockBond: stockBond && t('tools.stockBond.figure', { spread: formatPoints(lastValueOf(stockBond.spread)) }),
  };
  return (
    <View style={styles.grid}>
      {keysOf(TOOLS).map((tool) => (
        <Card key={tool} onPress={() => router.push(TOOLS[tool].href)} style={styles.tile}>
          <IconTile {...TOOLS[tool].tileIcon} />
          <View style={styles.words}>
            <Text kind="row">{t(`tools.${tool}.title`)}</Text>
            <Text kind="note" tone="supporting">
              {t(`tools.${tool}.body`)}
            </Text>
            {!!figures[tool] && <Text kind="label">{figures[tool]}</Text>}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  tile: { flexGrow: 1, flexBasis: '40%' },
  words: { gap: space.hair },
});
