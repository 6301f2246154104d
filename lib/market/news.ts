import { HOUR_MS } from '@/core/common/dates';
import { NEWS_PAGE_SIZE, type NewsItem } from '@/core/market/news';
import { marketQueries } from '@/core/market/queries';
import { docIdOf, paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { fetchPage } from '../common/firebase/pages';
import { CACHE_RANK } from './cache';
import { oneDoc, PRICES_FRESH_MS } from './oneDoc';
import { defineResource, type Resource } from './resource';

export async function fetchNews(after?: NewsItem): Promise<NewsItem[]> {
  const cursor = after ? [after.publishedAt, docIdOf(after.id)] : null;
  return (await fetchPage<NewsItem>(bindQuery(marketQueries.news, {}), cursor, NEWS_PAGE_SIZE)).docs;
}

export const latestNewsResource = defineResource<NewsItem[], [NewsItem[]]>({
  name: paths.news,
  rank: CACHE_RANK.essential,
  freshMs: PRICES_FRESH_MS,
  fetch: async () => [await fetchNews()],
  decode: ([items]) => items,
});

export function newsItemResource(id: string): Resource<NewsItem | null> {
  return oneDoc(paths.newsItem(id), CACHE_RANK.browsed, HOUR_MS, (doc: NewsItem) => doc);
}
