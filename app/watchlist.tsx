import type { ReactElement } from 'react';
import { Watchlist } from '@/components/funds/watchlist/Watchlist';

export default function WatchlistRoute(): ReactElement {
  return <Watchlist />;
}
