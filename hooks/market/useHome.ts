import type { FearGreed } from '@/core/market/gauges/fearGreed';
import { lastDateOf } from '@/core/market/growth';
import type { NewsItem } from '@/core/market/news';
import { newestQuoteMs, type Quote } from '@/core/market/quote';
import { fearGreedResource, quotesResource } from '@/lib/market/gauges';
import { latestNewsResource } from '@/lib/market/news';
import { restoreLedger } from '@/stores/ledger/ledger';
import { useLedger, type LedgerView } from '../ledger/useLedger';
import { useLatestNews } from './useNews';
import { allOf, useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { restoreWatchlist } from '../funds/useWatchlist';

/** No part waits for another. One that is undefined has not arrived, and one that is null is not in the feed. */
export interface HomeParts {
  quotes: Quote[] | null | undefined;
  sentiment: FearGreed | null | undefined;
  ledger: ScreenData<LedgerView>;
  news: ScreenData<NewsItem[]>;
}

/** Reads all of Home from the device, so that it is drawn once, and whole. */
export async function restoreHome(): Promise<void> {
  const market = [quotesResource, fearGreedResource, latestNewsResource].map((resource) => resource.restore());
  await Promise.all([restoreLedger(), restoreWatchlist(), ...market]);
}

export function useHome(): ScreenData<HomeParts> & { data: HomeParts } {
  const quotes = useResource(quotesResource);
  const sentiment = useResource(fearGreedResource);
  const ledger = useLedger();
  const news = useLatestNews();

  const data = { quotes: quotes.data, sentiment: sentiment.data, ledger, news };
  const own = allOf(quotes, sentiment);
  const hasFailed = own.hasFailed || [ledger, news].some(({ freshness }) => freshness.state === 'delayed');
  const screen = useScreenData(
    { ...own, hasFailed, data },
    {
      sets: ['prices', 'quotes', 'indices', 'gauges'],
      dailyDate: sentiment.data ? lastDateOf(sentiment.data.fearGreed) : undefined,
      quotedAtMs: quotes.data ? newestQuoteMs(quotes.data) : undefined,
    },
  );
  return { ...screen, data };
}
