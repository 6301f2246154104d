import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openFund } from '@/components/links';
import { Card } from '@/components/ui/Card';
import { FigureColumn } from '@/components/ui/figures/FigureColumn';
import { percentChange } from '@/components/ui/figures/figures';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/scales';
import type { WatchedFund } from '@/core/funds/watchlist';
import { lastDateOf } from '@/core/market/growth';
import { useTranslation } from '@/hooks/common/useTranslation';
import { FundTrendLine } from '../FundTrendLine';
import { dayFigure } from './dayFigure';

export function WatchedRow({ watched, onEdit }: { watched: WatchedFund; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { code, fund, group, since } = watched;
  const name = watched.name ?? code;
  const detail = [code, fund && lastDateOf(fund.series), group].filter(Boolean).join(' · ');
  const columns = [
    { label: t('watchlist.column.dayReturn'), ...dayFigure(t, watched) },
    { label: t('watchlist.column.return1y'), figure: percentChange(watched.return1y), detail: '' },
    {
      label: t('watchlist.column.returnSinceWatched'),
      figure: percentChange(watched.returnSinceWatched),
      detail: since ?? '',
    },
  ];
  const spoken = [name, detail, ...columns.map((column) => `${column.label} ${column.figure.text} ${column.detail}`)];
  return (
    <View>
      <Card label={spoken.join(', ')} onPress={() => openFund(code)} style={styles.card}>
        <View style={styles.besideButton}>
          <FundTrendLine name={name} detail={detail} fund={fund} />
        </View>
        <View style={styles.columns}>
          {columns.map(({ label, ...column }, index) => (
            <FigureColumn key={label} {...column} align={index > 0 ? 'right' : undefined} style={styles.column} />
          ))}
        </View>
      </Card>
      <View style={styles.button}>
        <IconButton look="plain" icon="more-vertical" label={t('watchlist.options', { name })} onPress={onEdit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: space.m, paddingVertical: space.s },
  besideButton: { marginRight: space.xl },
  button: { position: 'absolute', top: space.xs, right: 0 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
