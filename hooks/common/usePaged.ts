import { skipToken, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { BoundQuery } from '@/core/common/documents/queryShape';
import { fetchPage, type Cursor, type Page } from '@/lib/common/firebase/pages';
import { confirmAccount, userQueryKey, useSession } from '@/stores/user/session';
import type { Loaded } from './useResources';

export interface Paged<Doc> {
  docs: Doc[];
  hasMore: boolean;
  loadMore: () => void;
}

const FRESH_MS = 10_000;

/** A list from the server, a page at a time. While `fetch` is null, its data stays undefined. */
export function usePaged<Doc>(
  queryKey: QueryKey,
  fetch: ((after: Cursor) => Promise<Page<Doc>>) | null,
): Loaded<Paged<Doc> | undefined> {
  const { data, isLoading, isError, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: fetch ? ({ pageParam }) => fetch(pageParam) : skipToken,
    initialPageParam: null as Cursor,
    getNextPageParam: (page) => page.next,
    staleTime: FRESH_MS,
  });
  const docs = useMemo(() => data?.pages.flatMap((page) => page.docs), [data]);
  const loadMore = (): void => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  return { data: docs && { docs, hasMore: hasNextPage, loadMore }, isLoading, hasFailed: isError };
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
