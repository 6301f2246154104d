import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/scales';
import { isoDate, shanghaiDateTime } from '@/core/common/dates';
import { kindOf, type LogEntryKind, type Rebalance } from '@/core/portfolios/rebalance';
import { usePalette } from '@/hooks/common/usePalette';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import { Card } from '@/components/ui/Card';
import type { TileIcon } from '@/components/ui/IconTile';
import { ItemLine } from '@/components/ui/ItemLine';
import { Tag, TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { ChangeTable } from '../ChangeTable';

const ICONS: Record<LogEntryKind, TileIcon> = {
  published: { icon: 'flag', tone: 'accent' },
  rebalanced: { icon: 'refresh-cw', tone: 'paid' },
  closed: { icon: 'archive', tone: 'supporting' },
};

export function LogEntryCard({ entry, view }: { entry: Rebalance<number>; view: PortfolioView }): ReactElement {
  const { t } = useTranslation();
  const { page } = usePalette();
  const kind = kindOf(entry);
  const effectiveDay = view.record.effectiveDays.at(entry.seq - 1);
  return (
    <Card>
      <ItemLine tileIcon={ICONS[kind]} title={t(`portfolio.entry.${kind}`)} detail={shanghaiDateTime(entry.at)} />
      {entry.note !== null && (
        <View style={[styles.note, { backgroundColor: page }]}>
          <Text>{entry.note}</Text>
        </View>
      )}
      <ChangeTable change={entry} nameOf={view.nameOf} />
      <TagRow>
        {effectiveDay === undefined ? (
          <Tag icon="clock" tone="warning" label={t('portfolio.entry.pending')} />
        ) : (
          <Tag icon="check" label={t('portfolio.entry.effective', { date: isoDate(effectiveDay) })} />
        )}
      </TagRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.m, borderRadius: radius.control },
});
