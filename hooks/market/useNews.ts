import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { NEWS_PAGE_SIZE, publishedTime, type NewsItem } from '@/core/market/news';
import { fetchNews, latestNewsResource, newsItemResource } from '@/lib/market/news';
import { useDeviceCopy, useOfflineList } from '../common/useDeviceCopy';
import type { Paged } from '../common/usePaged';
import { allOf, useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

/** The device's copy of the articles that the list has shown. */
const LISTED_NEWS = 'listedNews';

export function useLatestNews(): ScreenData<NewsItem[]> {
  const loaded = useResource(latestNewsResource);
  const newest = loaded.data?.at(0);
  return useScreenData(loaded, { sets: ['news'], dailyDate: null, asOf: newest && publishedTime(newest) });
}

/** Older pages are read only when the user scrolls to them. */
export function useNewsFeed(): ScreenData<Paged<NewsItem>> {
  const latest = useLatestNews();
  const lastOfLatest = latest.data?.at(NEWS_PAGE_SIZE - 1);
  const older = useInfiniteQuery({
    queryKey: ['olderNews', lastOfLatest?.id],
    queryFn: ({ pageParam }) => fetchNews(pageParam),
    initialPageParam: lastOfLatest,
    getNextPageParam: (page) => page.at(NEWS_PAGE_SIZE - 1),
    enabled: false,
  });
  const docs = useMemo(() => latest.data?.concat(...(older.data?.pages ?? [])), [latest.data, older.data]);
  const hasMore = older.data ? older.hasNextPage : lastOfLatest !== undefined;
  const loadMore = (): void => void (hasMore && older.fetchNextPage({ cancelRefetch: false }));
  const fetched = {
    ...latest,
    data: docs && { docs, hasMore, loadMore },
    hasFailed: latest.hasFailed || older.isError,
  };
  return { ...latest, ...useOfflineList(LISTED_NEWS, fetched, 'publishedAt') };
}

export function useNewsItem(id: string): ScreenData<NewsItem | null> {
  const isWanted = (item: NewsItem): boolean => item.id === id;
  const latest = useResource(latestNewsResource);
  const listed = useDeviceCopy<NewsItem[]>(LISTED_NEWS);
  const inLatest = latest.data?.find(isWanted);
  const single = useResource(inLatest || latest.isLoading ? null : newsItemResource(id));
  // The server's answer wins over the list's copy, since the article may have been corrected or withdrawn.
  const data = inLatest ?? (single.data === undefined ? listed.data?.find(isWanted) : single.data);
  return useScreenData(
    { ...allOf(latest, listed, single), data },
    { sets: [], dailyDate: null, asOf: data && publishedTime(data) },
  );
}
