import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import type { BacktestRequest } from '@/core/portfolio/backtest';
import type { Portfolio } from '@/core/portfolio/portfolio';
import { catalogueResource } from '@/lib/market/resources';
import { deleteDraft, fetchPortfolios, saveDraft } from '@/lib/portfolios';
import type { Cursor } from '@/lib/pages';
import { queryClient } from '@/lib/queries';
import { confirmAccount, userQueryKey, useSession, type Account } from '@/stores/session';
import { useResource } from './useResources';
import { useScreenData, type ScreenData } from './useScreenData';

export interface Drafts {
  drafts: Portfolio<number>[];
  /** A fund's name, or its code until the catalogue is at hand. */
  nameOf: (fundCode: string) => string;
  loadMore: () => void;
}

export function useDrafts(): ScreenData<Drafts> {
  const account = useSession((session) => session.account);
  const pages = useInfiniteQuery({
    queryKey: userQueryKey(account?.uid, 'drafts'),
    queryFn: account
      ? ({ pageParam }) => confirmAccount(account).then(() => fetchPortfolios(account.uid, pageParam))
      : skipToken,
    initialPageParam: null as Cursor,
    getNextPageParam: (page) => page.next,
    staleTime: 0,
  });
  const drafts = account ? pages.data?.pages.flatMap((page) => page.docs) : [];
  const catalogue = useResource(drafts?.length ? catalogueResource : null).data?.funds;

  const data = drafts && {
    drafts,
    nameOf: (fundCode: string): string => catalogue?.name[catalogue.code.indexOf(fundCode)] ?? fundCode,
    loadMore: (): void => void (pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: false })),
  };
  return useScreenData({ data, isLoading: pages.isLoading, hasFailed: pages.isError });
}

async function changeDrafts(account: Account, change: () => Promise<void>): Promise<void> {
  await confirmAccount(account);
  await change();
  await queryClient.invalidateQueries({ queryKey: userQueryKey(account.uid, 'drafts') });
}

export function addDraft(
  account: Account,
  naming: { id: string; name: string },
  request: BacktestRequest,
): Promise<void> {
  return changeDrafts(account, () => saveDraft({ ...naming, ownerId: account.uid }, request));
}

export function removeDraft(account: Account, id: string): Promise<void> {
  return changeDrafts(account, () => deleteDraft(account.uid, id));
}
