import type { FundMarket } from '../../market/dealing';
import type { UnitsE2 } from '../../common/money';
import { kept, liveItems, type Version } from '../sync/merge';
import { isTradePosting, type TradePosting } from './posting';
import { replayAccounts } from './replay';
import type { LedgerTrade } from '../model/trade';

function linesOf(trades: readonly LedgerTrade[], market: FundMarket): TradePosting[] {
  const own = trades.filter((trade) => trade.fundCode === market.fund.code);
  return replayAccounts(own, market).flatMap(({ postings }) => postings.filter(isTradePosting));
}

function withChanges(trades: readonly LedgerTrade[], changes: readonly Version<LedgerTrade>[]): LedgerTrade[] {
  const changed = new Set(changes.map(({ item }) => item.id));
  return trades.filter((other) => !changed.has(other.id)).concat(liveItems(changes));
}

export function oversoldLines(trades: readonly LedgerTrade[], market: FundMarket): TradePosting[] {
  return linesOf(trades, market).filter((line) => line.state === 'oversold');
}

/**
 * The first sell in this fund that the changes would push past the units held in its account. A sell that a merge left
 * oversold does not stand in the way of other changes, or its owner could never repair the history around it.
 */
export function sellBrokenBy(
  changes: readonly Version<LedgerTrade>[],
  trades: readonly LedgerTrade[],
  market: FundMarket,
): TradePosting | null {
  const broken = oversoldLines(withChanges(trades, changes), market);
  if (broken.length === 0) return null;
  const excused = new Set(oversoldLines(trades, market).map((line) => line.trade.id));
  for (const { item } of changes) excused.delete(item.id);
  return broken.find(({ trade }) => !excused.has(trade.id)) ?? null;
}

/** What "Sell all" sells: the units free to sell at this sell's place in its account's history. */
export function sellableE2At(
  sell: Pick<LedgerTrade, 'id' | 'createdAt' | 'accountId' | 'date' | 'afterCutoff'>,
  trades: readonly LedgerTrade[],
  market: FundMarket,
): UnitsE2 {
  const probe: LedgerTrade = {
    ...sell,
    fundCode: market.fund.code,
    type: 'sell',
    amount: 0,
    units: 0,
    nav: null,
    fee: 0,
  };
  const lines = linesOf(withChanges(trades, [kept(probe)]), market);
  return lines.find((line) => line.trade === probe)?.sellableE2 ?? 0;
}
