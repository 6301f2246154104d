import { oversoldPostings } from '../../accounting/oversell';
import type { TradePosting } from '../../accounting/posting';
import { linkedFundCodes, type ReplayInputs } from '../../accounting/replay';
import { fundCodesOf, holdingKey, orderDay, tradeKind, type LedgerTrade } from '../../model/trade';

/** The largest count up to `max` that fits, where none is taken to. Each try is a replay, so it halves the range. */
function largestCountThatFits(max: number, fits: (count: number) => boolean): number {
  let [low, high] = [0, max];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fits(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * The new sells that must be refused, each with the sell that would pass the units held: itself, or one already in the
 * ledger whose units it takes. A money fund's cash dividend takes units as a sell does. `added` is in order of date.
 */
export function refusedSells(added: readonly LedgerTrade[], ledger: ReplayInputs): Map<LedgerTrade, TradePosting> {
  const takesUnits = (trade: LedgerTrade): boolean =>
    trade.type === 'sell' ||
    (tradeKind(trade) === 'cashDividend' && ledger.markets.get(trade.fundCode)?.fund.type === 'money');
  function oversoldIn(codes: readonly string[], more: Iterable<LedgerTrade>): TradePosting[] {
    const trades = [...ledger.trades, ...more];
    const linked = new Set(linkedFundCodes(trades, codes));
    return oversoldPostings({ ...ledger, trades: trades.filter(({ fundCode }) => linked.has(fundCode)) });
  }

  const refused = new Map<LedgerTrade, TradePosting>();
  const accepted = new Set(added);
  const addedById = new Map(added.map((trade) => [trade.id, trade]));
  function sellsInTheWayOf({ trade: sell, day }: TradePosting): LedgerTrade[] {
    const isRival = (trade: LedgerTrade): boolean =>
      takesUnits(trade) && holdingKey(trade) === holdingKey(sell) && orderDay(trade) <= day;
    const [rivals, others] = [true, false].map((wanted) => [...accepted].filter((trade) => isRival(trade) === wanted));
    const fits = (count: number): boolean =>
      !oversoldIn([sell.fundCode], [...others, ...rivals.slice(0, count)]).some(({ trade }) => trade.id === sell.id);
    return rivals.slice(largestCountThatFits(rivals.length, fits));
  }

  let codes = fundCodesOf(added.filter(takesUnits));
  const oversoldBefore = new Set(oversoldIn(codes, []).map(({ trade }) => trade.id));
  while (codes.length > 0) {
    // Making room for a sell of the ledger changes what follows it, so its fund is replayed again.
    const replayAgain = new Set<string>();
    for (const posting of oversoldIn(codes, accepted)) {
      const { trade } = posting;
      if (replayAgain.has(trade.fundCode) || oversoldBefore.has(trade.id)) continue;
      const own = addedById.get(trade.id);
      for (const sell of own ? [own] : sellsInTheWayOf(posting)) {
        accepted.delete(sell);
        refused.set(sell, posting);
        if (!own) replayAgain.add(trade.fundCode);
      }
    }
    codes = [...replayAgain];
  }
  return refused;
}
