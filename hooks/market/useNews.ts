import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { NEWS_PAGE_SIZE, publishedTime, type NewsItem } from '@/core/market/news';
import { fetchNews, latestNewsResource, newsItemResource } from '@/lib/market/news';
import { allOf, useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

export interface NewsFeed {
  items: NewsItem[];
  loadMore: () => void;
}

/** The latest page is kept on the device. Older ones are read only when the user scrolls to them. */
export function useNewsFeed(): ScreenData<NewsFeed> {
  const { data: latest, ...state } = useResource(latestNewsResource);
  const lastOfLatest = latest?.at(NEWS_PAGE_SIZE - 1);
  const older = useInfiniteQuery({
    queryKey: ['olderNews', lastOfLatest?.id],
    queryFn: ({ pageParam }) => fetchNews(pageParam),
    initialPageParam: lastOfLatest,
    getNextPageParam: (page) => page.at(NEWS_PAGE_SIZE - 1),
    enabled: false,
  });
  const items = useMemo(() => latest?.concat(...(older.data?.pages ?? [])), [latest, older.data]);
  const hasMore = older.data ? older.hasNextPage : lastOfLatest !== undefined;
  const loadMore = (): void => void (hasMore && older.fetchNextPage({ cancelRefetch: false }));
  return useScreenData(
    { ...state, data: items && { items, loadMore } },
    { sets: ['news'], dailyDate: null, asOf: latest?.[0] && publishedTime(latest[0]) },
  );
}

export function useNewsItem(id: string): ScreenData<NewsItem | null> {
  const latest = useResource(latestNewsResource);
  const listed = latest.data?.find((item) => item.id === id);
  const single = useResource(listed || latest.isLoading ? null : newsItemResource(id));
  const data = listed ?? single.data;
  return useScreenData(
    { ...allOf(latest, single), data },
    { sets: [], dailyDate: null, asOf: data && publishedTime(data) },
  );
}
