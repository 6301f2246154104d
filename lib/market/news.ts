import {
  collection,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  type Query,
} from 'firebase/firestore/lite';
import { HOUR_MS } from '@/core/dates';
import { NEWS_PAGE_SIZE, type NewsItem } from '@/core/market/news';
import { docIdOf, paths } from '@/core/paths';
import { firebase } from '../firebase';
import { overNetwork } from '../network';
import { RANK } from './cache';
import { oneDoc, PRICES_FRESH_MS } from './oneDoc';
import { defineResource, type Resource } from './resource';

/** The id breaks ties, so that items published at one instant are neither skipped nor repeated between pages. */
function pageAfter(after: NewsItem | undefined): Query {
  const newest = query(
    collection(firebase().db, paths.news),
    orderBy('publishedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(NEWS_PAGE_SIZE),
  );
  return after ? query(newest, startAfter(after.publishedAt, docIdOf(after.id))) : newest;
}

export async function fetchNews(after?: NewsItem): Promise<NewsItem[]> {
  const { docs } = await overNetwork(() => getDocs(pageAfter(after)));
  return docs.map((snapshot) => snapshot.data() as NewsItem);
}

export const latestNewsResource = defineResource<NewsItem[], [NewsItem[]]>({
  name: paths.news,
  rank: RANK.essential,
  freshMs: PRICES_FRESH_MS,
  fetch: async () => [await fetchNews()],
  decode: ([items]) => items,
});

export function newsItemResource(id: string): Resource<NewsItem | null> {
  return oneDoc(paths.newsItem(id), RANK.browsed, HOUR_MS, (doc: NewsItem) => doc);
}
