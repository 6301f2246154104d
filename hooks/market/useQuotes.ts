import { newestQuoteMs, type Quote } from '@/core/market/quote';
import { quotesResource } from '@/lib/market/gauges';
import { useResource } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';

export function useQuotes(): ScreenData<Quote[] | null> {
  const loaded = useResource(quotesResource);
  return useScreenData(loaded, {
    sets: ['prices', 'quotes'],
    dailyDate: null,
    quotedAtMs: loaded.data ? newestQuoteMs(loaded.data) : undefined,
  });
}

/** Undefined when the feed does not quote this index. */
export function useQuote(code: string): Quote | undefined {
  return useResource(quotesResource).data?.find((quote) => quote.code === code);
}
