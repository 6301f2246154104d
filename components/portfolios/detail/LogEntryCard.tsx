import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/scales';
import { isoDate, shanghaiDateTime } from '@/core/common/dates';
import { logEntryKindOf, type LogEntryKind, type Rebalance } from '@/core/portfolios/rebalance';
import { entryStateOf, targetBefore, type EntryState } from '@/core/portfolios/record/record';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import type { TileIcon } from '@/components/ui/IconTile';
import { ItemLine } from '@/components/ui/ItemLine';
import { Tag, TagRow } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { ChangeTable } from '../ChangeTable';
import { pointsFigure } from '../figures';

const ICONS: Record<LogEntryKind, TileIcon> = {
  published: { icon: 'flag', tone: 'accent' },
  rebalanced: { icon: 'refresh-cw', tone: 'paid' },
  closed: { icon: 'archive', tone: 'supporting' },
};

function StateTag({ state }: { state: EntryState }): ReactElement {
  const { t } = useTranslation();
  if (state.kind === 'effective')
    return <Tag icon="check" label={t('portfolio.entry.effective', { date: isoDate(state.day) })} />;
  if (state.kind === 'replaced') return <Tag icon="x" label={t('portfolio.entry.replaced')} />;
  return <Tag icon="clock" tone="warning" label={t('portfolio.entry.pending')} />;
}

interface LogEntryCardProps {
  entry: Rebalance<number>;
  view: PortfolioView;
  children?: ReactNode;
}

export function LogEntryCard({ entry, view: { record, log, nameOf }, children }: LogEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { page } = usePalette();
  const kind = logEntryKindOf(entry);
  const next = log.docs.find(({ seq }) => seq === entry.seq + 1);
  const added = record.addedBySeq[entry.seq];
  const until = entry.seq < record.effectiveDays.length ? 'untilNext' : 'soFar';
  return (
    <Card>
      <ItemLine tileIcon={ICONS[kind]} title={t(`portfolio.entry.${kind}`)} detail={shanghaiDateTime(entry.at)} />
      {entry.note !== null && (
        <View style={[styles.note, { backgroundColor: page }]}>
          <Text>{entry.note}</Text>
        </View>
      )}
      <ChangeTable change={{ before: targetBefore(record, entry, log.docs), after: entry.after }} nameOf={nameOf} />
      {added !== undefined && (
        <FactList
          facts={[
            { label: t('portfolio.entry.added'), note: t(`portfolio.entry.${until}`), ...pointsFigure(t, added) },
          ]}
        />
      )}
      <TagRow>
        <StateTag state={entryStateOf(record, entry, next)} />
      </TagRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.m, borderRadius: radius.control },
});
