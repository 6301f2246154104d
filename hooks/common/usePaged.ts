import { skipToken, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { BoundQuery } from '@/core/common/documents/queryShape';
import { fetchPage, type Cursor, type Page } from '@/lib/common/firebase/pages';
import { queryClient } from '@/lib/common/queries';
import { confirmAccount, userQueryKey, useSession } from '@/stores/user/session';
import type { Loaded } from './useResources';

export interface Paged<Doc> {
  docs: Doc[];
  hasMore: boolean;
  loadMore: () => void;
}

const FRESH_MS = 10_000;
const PAGING = {
  initialPageParam: null as Cursor,
  getNextPageParam: <Doc>(page: Page<Doc>): Cursor => page.next,
  staleTime: FRESH_MS,
};

/** A list from the server, a page at a time. While `fetch` is null, its data stays undefined. */
export function usePaged<Doc>(
  queryKey: QueryKey,
  fetch: ((after: Cursor) => Promise<Page<Doc>>) | null,
): Loaded<Paged<Doc> | undefined> {
  const { data, isPending, isError, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: fetch ? ({ pageParam }) => fetch(pageParam) : skipToken,
    ...PAGING,
  });
  const docs = useMemo(() => data?.pages.flatMap((page) => page.docs), [data]);
  const loadMore = (): void => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  return {
    data: docs && { docs, hasMore: hasNextPage, loadMore },
    isLoading: isPending && fetch !== null,
    hasFailed: isError,
  };
}

/** Fetches the first page of a list that `usePaged` is about to show for the first time. */
export function prefetchFirstPage<Doc>(queryKey: QueryKey, fetch: (after: Cursor) => Promise<Page<Doc>>): void {
  if (queryClient.getQueryData(queryKey)) return;
  void queryClient.prefetchInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetch(pageParam),
    ...PAGING,
  });
}

/** A list that only some may read. A guest's is empty. */
export function usePrivateList<Doc>(
  subject: string,
  queryOf: (uid: string) => BoundQuery,
): Loaded<Paged<Doc> | undefined> {
  const account = useSession((session) => session.account);
  return usePaged(userQueryKey(account?.uid, subject), async (after) => {
    if (!account) return { docs: [], next: null };
    await confirmAccount(account);
    return fetchPage<Doc>(queryOf(account.uid), after);
  });
}
