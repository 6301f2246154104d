import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/scales';
import type { PortfolioEvent } from '@/core/community/portfolioEvent';
import { logEntryKindOf } from '@/core/portfolios/rebalance';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useStoredRecord } from '@/hooks/community/useRecords';
import { ChangeTable } from '@/components/portfolios/ChangeTable';
import { portfolioHref } from '@/components/portfolios/links';
import { Card } from '@/components/ui/Card';
import { EndFigure } from '@/components/ui/figures/Facts';
import { percentChange } from '@/components/ui/figures/figures';
import { ItemLine } from '@/components/ui/ItemLine';
import { Touchable } from '@/components/ui/Touchable';
import { Byline } from '../people/Byline';

const ICONS = { published: 'flag', rebalanced: 'refresh-cw', closed: 'archive' } as const;

/** A new portfolio, a rebalance or a closing, in the Following feed. */
export function PortfolioEventCard({ event }: { event: PortfolioEvent<number> }): ReactElement {
  const { t } = useTranslation();
  const [kind, ref] = [logEntryKindOf(event), { ownerId: event.authorId, id: event.portfolioId }];
  const record = useStoredRecord(ref).data;
  return (
    <Card style={styles.card}>
      <Byline uid={event.authorId} atMs={event.createdAt} />
      <Touchable onPress={() => router.push(portfolioHref(ref))}>
        <ItemLine
          tileIcon={{ icon: ICONS[kind], tone: 'accent' }}
          title={record?.name || t('content.kind.portfolio')}
          detail={t(`circlesHome.event.${kind}`)}
        >
          <EndFigure label={t('evidence.figure.afterFees')} {...percentChange(record?.returnAfterFees ?? null)} />
        </ItemLine>
      </Touchable>
      {kind !== 'closed' && <ChangeTable change={event} nameOf={(code) => record?.fundNames[code] ?? code} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, paddingTop: space.m },
});
