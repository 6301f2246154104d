import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/scales';
import { keysOf } from '@/core/common/collections/records';
import { Card } from '../ui/Card';
import { IconTile, type Emblem } from '../ui/IconTile';
import { Text } from '../ui/Text';

const TOOLS = {
  ledger: { href: '/ledger', emblem: { icon: 'book-open', tone: 'accent' } },
  trade: { href: '/trade/new', emblem: { icon: 'plus-circle', tone: 'warning' } },
  backtest: { href: '/backtest', emblem: { icon: 'activity', tone: 'information' } },
  portfolios: { href: '/portfolios', emblem: { icon: 'pie-chart', tone: 'paid' } },
  dca: { href: '/dca', emblem: { icon: 'repeat', tone: 'accent' } },
  fearGreed: { href: '/fear-greed', emblem: { icon: 'thermometer', tone: 'warning' } },
  stockBond: { href: '/stock-bond', emblem: { icon: 'shuffle', tone: 'information' } },
  valuation: { href: '/valuation', emblem: { icon: 'layers', tone: 'paid' } },
} satisfies Record<string, { href: Href; emblem: Emblem }>;

export function ToolTiles(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {keysOf(TOOLS).map((tool) => (
        <Card key={tool} onPress={() => router.push(TOOLS[tool].href)} style={styles.tile}>
          <IconTile {...TOOLS[tool].emblem} />
          <View style={styles.words}>
            <Text kind="row">{t(`tools.${tool}.title`)}</Text>
            <Text kind="note" tone="supporting">
              {t(`tools.${tool}.body`)}
            </Text>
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
