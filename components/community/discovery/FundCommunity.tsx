import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatPercent } from '@/core/common/format';
import { fundCircleId } from '@/core/community/circle';
import { WHOLE_BP } from '@/core/portfolios/mix';
import { portfolioKey } from '@/core/portfolios/portfolio';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useRecordsHolding } from '@/hooks/community/useRecords';
import { openCircle } from '@/components/links';
import { portfolioHref } from '@/components/portfolios/links';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EndFigure } from '@/components/ui/figures/Facts';
import { percentChange } from '@/components/ui/figures/figures';
import { ItemLine } from '@/components/ui/ItemLine';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SubjectPosts } from './SubjectPosts';

/** What people say about a fund, and which public portfolios hold it. */
export function FundCommunity({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const holders = useRecordsHolding(code);
  return (
    <>
      <SubjectPosts kind="fund" id={code}>
        <Button look="plain" label={t('discussion.all')} onPress={() => openCircle(fundCircleId(code))} />
      </SubjectPosts>
      {!!holders?.docs.length && <SectionTitle title={t('discussion.heldBy')} />}
      {holders?.docs.map((record) => (
        <Card key={portfolioKey(record)} onPress={() => router.push(portfolioHref(record))}>
          <ItemLine
            tileIcon={{ icon: 'pie-chart', tone: 'accent' }}
            title={record.name}
            detail={t('discussion.weight', { weight: formatPercent(record.target[code] / WHOLE_BP) })}
          >
            <EndFigure label={t('evidence.figure.afterFees')} {...percentChange(record.returnAfterFees)} />
          </ItemLine>
        </Card>
      ))}
      {holders?.hasMore && <Button look="plain" label={t('discussion.morePortfolios')} onPress={holders.loadMore} />}
    </>
  );
}
