import type { ReactElement } from 'react';
import { BelowTheFold } from '@/components/frame/BelowTheFold';
import { DataFrame } from '@/components/frame/DataFrame';
import { DataPlaceholder } from '@/components/frame/DataPlaceholder';
import { WatchedStrip } from '@/components/funds/watchlist/WatchedStrip';
import { SyncTag } from '@/components/ledger/SyncTag';
import { Skeleton } from '@/components/ui/Skeleton';
import { useHome } from '@/hooks/market/useHome';
import { HomeNews } from './HomeNews';
import { LedgerSummary } from './LedgerSummary';
import { Movers } from './Movers';
import { QuoteStrip } from './QuoteStrip';
import { SentimentCard } from './SentimentCard';
import { StartLedgerCard } from './StartLedgerCard';

/** With a ledger, Home leads with my money. Without one, it leads with the market. */
export function HomeContent(): ReactElement {
  const source = useHome();
  const { quotes, sentiment, ledger, news } = source.data;
  const startedLedger = ledger.data?.trades.length ? ledger.data : null;
  const watchlistAndNews = (
    <>
      <WatchedStrip />
      <HomeNews source={news} />
    </>
  );
  return (
    <DataFrame source={source} tags={<SyncTag ledger={ledger.data} />}>
      {() => (
        <>
          {!ledger.data && <DataPlaceholder source={ledger} skeleton={['line', 'figure', 'line', 'card']} />}
          {startedLedger && <LedgerSummary ledger={startedLedger} />}
          {quotes && <QuoteStrip quotes={quotes} />}
          {sentiment && <SentimentCard {...sentiment} />}
          {source.isLoading && <Skeleton skeleton={quotes || sentiment ? ['row'] : ['row', 'row']} />}
          {ledger.data && !startedLedger && <StartLedgerCard />}
          {startedLedger ? (
            <BelowTheFold>
              <Movers ledger={startedLedger} />
              {watchlistAndNews}
            </BelowTheFold>
          ) : (
            watchlistAndNews
          )}
        </>
      )}
    </DataFrame>
  );
}
