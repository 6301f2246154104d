import { skipToken, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE_MS } from '@/core/dates';
import type { Cursor, Page } from '@/lib/pages';
import type { Loaded } from './useResources';

export interface Paged<Doc> {
  docs: Doc[];
  hasMore: boolean;
  loadMore: () => void;
}

/** A list from the server, a page at a time. With nothing to fetch, it stays without data. */
export function usePaged<Doc>(
  queryKey: QueryKey,
  fetch: ((after: Cursor) => Promise<Page<Doc>>) | null,
): Loaded<Paged<Doc> | undefined> {
  const { data, isLoading, isError, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: fetch ? ({ pageParam }) => fetch(pageParam) : skipToken,
    initialPageParam: null as Cursor,
    getNextPageParam: (page) => page.next,
    staleTime: MINUTE_MS,
  });
  const docs = useMemo(() => data?.pages.flatMap((page) => page.docs), [data]);
  const loadMore = (): void => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  return { data: docs && { docs, hasMore: hasNextPage, loadMore }, isLoading, hasFailed: isError };
}
