import { skipToken, useQuery } from '@tanstack/react-query';
import { portfolioKey, type PortfolioRef } from '@/core/portfolios/portfolio';
import type { PortfolioRecord } from '@/core/portfolios/record/record';
import { fetchRecord, fetchRecordsHolding } from '@/lib/portfolios/reads';
import { portfoliosQueryKey } from '@/stores/portfolios/portfolios';
import { useSession } from '@/stores/user/session';
import { usePaged, type Paged } from '../common/usePaged';
import { loadedOf, type Loaded } from '../common/useResources';
import { useBlockedIds } from './useBlocks';

/** Few at first, because they count against Fund Detail's budget of reads. */
const FIRST_HOLDERS_SHOWN = 2;

export function useStoredRecord(ref: PortfolioRef | null): Loaded<PortfolioRecord | null | undefined> {
  const uid = useSession((session) => session.account?.uid);
  return loadedOf(
    useQuery({
      queryKey: portfoliosQueryKey(uid, 'storedRecord', ref ? portfolioKey(ref) : ''),
      queryFn: ref ? () => fetchRecord(ref) : skipToken,
    }),
  );
}

/** The public portfolios that hold a fund, most followed first. */
export function useRecordsHolding(fundCode: string): Paged<PortfolioRecord> | undefined {
  const uid = useSession((session) => session.account?.uid);
  const blockedIds = useBlockedIds();
  const { data } = usePaged(portfoliosQueryKey(uid, 'list', 'holding', fundCode), (after) =>
    fetchRecordsHolding(fundCode, after, after ? undefined : FIRST_HOLDERS_SHOWN),
  );
  return data && { ...data, docs: data.docs.filter(({ ownerId }) => !blockedIds.includes(ownerId)) };
}
