import type { ReactElement } from 'react';
import { newestQuoteMs } from '@/core/market/quote';
import { useQuotes } from '@/hooks/market/useQuotes';
import { DataFrame } from '@/components/frame/DataFrame';
import { LIST_SKELETON } from '@/components/ui/Skeleton';
import { QuoteCard } from './QuoteCard';

export function QuoteList(): ReactElement {
  const source = useQuotes();
  const newestMs = newestQuoteMs(source.data ?? []);
  return (
    <DataFrame
      source={source}
      skeleton={LIST_SKELETON}
      rows={{
        of: (quotes) => quotes,
        keyOf: ({ code }) => code,
        render: (quote) => <QuoteCard look="row" quote={quote} newestMs={newestMs} />,
      }}
    >
      {() => null}
    </DataFrame>
  );
}
