import { useMemo, useState } from 'react';
import { formEntriesOf } from '@/core/ledger/model/switchEntry';
import { fundCodesOf, legsOf, type LedgerTrade } from '@/core/ledger/model/trade';
import type { TradeEntry } from '@/core/ledger/model/tradeEntry';
import { upgradedTrades } from '@/core/ledger/accounting/replay';
import { useSession } from '@/stores/user/session';
import { allOf } from '../common/useResources';
import { useScreenData, type ScreenData } from '../common/useScreenData';
import { usePlans } from './usePlans';
import { usePositions } from './usePositions';

/** One trade, or the sell and the buy of a switch. */
export interface TradeToEdit {
  trades: LedgerTrade[];
  entries: TradeEntry[];
  /** A plan's instalment is in the ledger only once it is saved. A trade that another device deleted returns if saved. */
  state: 'new' | 'stored' | 'instalment' | 'deleted';
}

/** The trade as it is now, so that an open form shows another device's edit and never undoes it. */
export function useTradeToEdit(id: string): ScreenData<TradeToEdit | 'gone'> {
  const source = usePlans();
  const { trades: all, drafts } = source.data ?? {};
  const trades = useMemo(() => {
    const found = all?.find((trade) => trade.id === id) ?? drafts?.find(({ trade }) => trade.id === id)?.trade;
    return found && all ? legsOf(found, all) : [];
  }, [all, drafts, id]);
  const replayed = usePositions(
    all,
    useMemo(() => fundCodesOf(trades), [trades]),
  );

  const current = useMemo((): TradeToEdit | undefined => {
    if (trades.length === 0 || !replayed.data) return undefined;
    const { positions, markets } = replayed.data;
    const entries = formEntriesOf(upgradedTrades(trades, positions), markets);
    return { trades, entries, state: all?.includes(trades[0]) ? 'stored' : 'instalment' };
  }, [all, trades, replayed.data]);

  // A delete on another device must not close the form over what was typed.
  const uid = useSession((session) => session.account?.uid);
  const [last, setLast] = useState<{ uid: string | undefined; edited: TradeToEdit }>();
  if (current && current.trades[0] !== last?.edited.trades[0]) setLast({ uid, edited: current });
  const isGone = all !== undefined && trades.length === 0;
  const lastSeen =
    last && last.uid === uid ? { ...last.edited, ...(isGone && { state: 'deleted' as const }) } : undefined;
  return useScreenData({ ...allOf(source, replayed), data: current ?? lastSeen ?? (isGone ? 'gone' : undefined) });
}
