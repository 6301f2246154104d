import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SortHeading } from '@/components/ui/figures/SortHeading';
import { space } from '@/constants/scales';
import type { WatchlistOrder } from '@/core/funds/watchlist';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useSettings } from '@/stores/user/settings';

const COLUMNS = ['dayReturn', 'return1y', 'returnSinceWatched'] as const;

export function WatchlistHeadings({ order }: { order: WatchlistOrder }): ReactElement {
  const { t } = useTranslation();
  // A third tap on a heading goes back to the order in which the funds were added.
  const onChange = (next: WatchlistOrder): void => {
    const isThirdTap = next.by === order.by && next.isDescending;
    useSettings.setState({ watchlistOrder: isThirdTap ? { ...next, by: 'added' } : next });
  };
  return (
    <View style={styles.headings}>
      {COLUMNS.map((by, index) => (
        <SortHeading
          key={by}
          by={by}
          label={t(`watchlist.column.${by}`)}
          order={order}
          onChange={onChange}
          align={index > 0 ? 'right' : undefined}
          style={[styles.heading, index > 0 ? styles.later : styles.first]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', marginTop: -space.s, marginBottom: -space.gutter, paddingHorizontal: space.m },
  heading: { flex: 1 },
  first: { paddingRight: space.s },
  later: { paddingLeft: space.s },
});
