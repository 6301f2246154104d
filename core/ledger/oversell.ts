import type { FundMarket } from '../market/dealing';
import type { UnitsE2 } from '../money';
import { replay, tradeLines, type TradeLine } from './replay';
import type { LedgerTrade } from './trade';

/** An add or an edit, or with no trade a delete. */
export interface TradeChange {
  id: string;
  trade: LedgerTrade | null;
}

function linesOf(trades: readonly LedgerTrade[], market: FundMarket): TradeLine[] {
  const own = trades.filter((trade) => trade.fundCode === market.fund.code);
  return tradeLines(replay(own, market));
}

function withChange(trades: readonly LedgerTrade[], { id, trade }: TradeChange): LedgerTrade[] {
  return trades.filter((other) => other.id !== id).concat(trade ?? []);
}

/**
 * The first sell in this fund that the change would push past the units held. A sell that a merge left oversold
 * does not stand in the way of other changes, or its owner could never mend the history around it.
 */
export function sellBrokenBy(
  change: TradeChange,
  trades: readonly LedgerTrade[],
  market: FundMarket,
): TradeLine | null {
  const isOversold = (line: TradeLine): boolean => line.state === 'oversold';
  const broken = linesOf(withChange(trades, change), market).filter(isOversold);
  if (broken.length === 0) return null;
  const brokenBefore = new Set(
    linesOf(trades, market)
      .filter(isOversold)
      .map((line) => line.trade.id),
  );
  return broken.find(({ trade }) => trade.id === change.id || !brokenBefore.has(trade.id)) ?? null;
}

/** What "Sell all" sells: the units free to sell at this sell's place in the history. */
export function sellableE2At(
  sell: Pick<LedgerTrade, 'id' | 'createdAt' | 'date' | 'afterCutoff'>,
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
  const lines = linesOf(withChange(trades, { id: sell.id, trade: probe }), market);
  return lines.find((line) => line.trade === probe)?.sellableE2 ?? 0;
}
