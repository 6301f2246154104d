import type { ReactElement } from 'react';
import { useTranslation } from '@/hooks/common/useTranslation';
import { usePerson } from '@/hooks/community/usePerson';
import { usePublicPortfolios } from '@/hooks/portfolios/usePortfolios';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { MoreButton } from './PortfolioList';
import { RecordCard } from './RecordCard';
import { RecordSummaryCard } from './RecordSummaryCard';

/** Closed ones are listed too, so that nobody shows only their winners. */
export function OwnerPortfolios({ uid }: { uid: string }): ReactElement | null {
  const { t } = useTranslation();
  const source = usePublicPortfolios(uid);
  const summary = usePerson(uid).data?.recordSummary;
  const { data: list, freshness } = source;
  if (source.isLoading || list?.docs.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('portfolios.public')}>
        {list && freshness.asOf !== null && (
          <Text kind="fine" tone="faint">
            {t('frame.asOf', { time: freshness.asOf })}
          </Text>
        )}
      </SectionTitle>
      {summary && <RecordSummaryCard summary={summary} />}
      {list ? (
        list.docs.map((record) => <RecordCard key={record.id} record={record} />)
      ) : (
        <DataPlaceholder source={source} skeleton={[]} />
      )}
      {list?.hasMore && <MoreButton list={list} />}
    </>
  );
}
