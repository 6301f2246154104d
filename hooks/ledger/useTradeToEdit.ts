import { useState } from 'react';
import type { LedgerTrade } from '@/core/ledger/model/trade';
import { entryOf, type TradeEntry } from '@/core/ledger/model/tradeEntry';
import { useSession } from '@/stores/user/session';
import { useFundMarkets } from '../market/useFundMarkets';
import { allOf } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { useTrades } from './useTrades';

export interface TradeToEdit {
  trade: LedgerTrade;
  entry: TradeEntry;
}

/** The trade as it was when the form opened, so that a sync never pulls the form away. */
export function useTradeToEdit(id: string): ScreenData<TradeToEdit | 'gone'> {
  const stored = useTrades();
  const trade = stored.data?.trades.find((each) => each.id === id);
  const markets = useFundMarkets(trade ? [trade.fundCode] : []);
  const market = trade && markets.data.get(trade.fundCode);

  const uid = useSession((session) => session.account?.uid);
  const [held, setHeld] = useState<TradeToEdit & { uid: string | undefined }>();
  const opened = held?.uid === uid ? held : undefined;
  if (!opened && trade && market) setHeld({ uid, trade, entry: entryOf(trade, market) });
  return useScreenData({ ...allOf(stored, markets), data: opened ?? (stored.data && !trade ? 'gone' : undefined) });
}
