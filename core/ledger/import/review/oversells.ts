import type { FundMarket } from '../../../market/dealing';
import { oversoldLines } from '../../accounting/oversell';
import type { TradePosting } from '../../accounting/posting';
import { orderDay, tradeKind, type LedgerTrade } from '../../model/trade';

/** The largest count up to `most` that fits, where none is taken to. Each try is a replay, so it halves the range. */
function largestCountThatFits(most: number, fits: (count: number) => boolean): number {
  let [low, high] = [0, most];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fits(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * The new sells of one fund that must be refused, each with the sell that would pass the units held: itself, or one
 * already in the ledger whose units it takes. A money fund's cash dividend takes units as a sell does. `added` is in
 * order of date.
 */
export function refusedSells(
  added: readonly LedgerTrade[],
  ledger: readonly LedgerTrade[],
  market: FundMarket,
): Map<LedgerTrade, TradePosting> {
  const refused = new Map<LedgerTrade, TradePosting>();
  const takesUnits = (trade: LedgerTrade): boolean =>
    trade.type === 'sell' || (market.fund.type === 'money' && tradeKind(trade) === 'cashDividend');
  if (!added.some(takesUnits)) return refused;
  const excused = new Set(oversoldLines(ledger, market).map(({ trade }) => trade));
  const accepted = new Set(added);
  function refuse(sell: LedgerTrade, line: TradePosting): void {
    accepted.delete(sell);
    refused.set(sell, line);
  }

  function makeRoomFor(line: TradePosting): LedgerTrade[] {
    const isRival = (trade: LedgerTrade): boolean =>
      takesUnits(trade) && trade.accountId === line.trade.accountId && orderDay(trade) <= line.day;
    const rivals = [...accepted].filter(isRival);
    const others = [...ledger, ...[...accepted].filter((trade) => !isRival(trade))];
    const fits = (count: number): boolean =>
      !oversoldLines([...others, ...rivals.slice(0, count)], market).some(({ trade }) => trade === line.trade);
    return rivals.slice(largestCountThatFits(rivals.length, fits));
  }

  /** True when it has made room for a sell of the ledger, so that what follows must be replayed again. */
  function refuseSome(): boolean {
    return oversoldLines([...ledger, ...accepted], market).some((line) => {
      const isOwn = accepted.has(line.trade);
      const sells = isOwn ? [line.trade] : excused.has(line.trade) ? [] : makeRoomFor(line);
      for (const sell of sells) refuse(sell, line);
      return !isOwn && sells.length > 0;
    });
  }
  while (refuseSome());
  return refused;
}
