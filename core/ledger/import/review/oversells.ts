import { E2 } from '../../../common/money';
import { oversoldPostings } from '../../accounting/oversell';
import type { TradePosting } from '../../accounting/posting';
import { linkedFundCodes, type ReplayInputs } from '../../accounting/replay';
import { fundCodesOf, holdingKey, orderDay, TRADE_SCHEMA, type LedgerTrade } from '../../model/trade';

export interface CheckedSells {
  /** By id, the trades to store. A sell among them, or of the ledger, may have become "Sell all". */
  accepted: Map<string, LedgerTrade>;
  /** By id, each refused trade with the sell that would pass the units held: itself, or one of the ledger. */
  refused: Map<string, TradePosting>;
}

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

/** Estimated units differ from a platform's by their rounding, so a sell that is over by under one unit sold everything. */
function isOverByRounding({ figures, sellableE2 }: TradePosting): boolean {
  return figures !== null && sellableE2 > 0 && figures.unitsE2 - sellableE2 < E2;
}

/** Replays the ledger with the changes, which are new or confirmed trades in order of date, and finds those that must go. */
export function checkSells(changes: readonly LedgerTrade[], ledger: ReplayInputs): CheckedSells {
  const accepted = new Map(changes.map((trade) => [trade.id, trade]));
  const refused = new Map<string, TradePosting>();
  function oversoldIn(codes: readonly string[], changed: ReadonlyMap<string, LedgerTrade>): TradePosting[] {
    const trades = ledger.trades.filter(({ id }) => !changed.has(id)).concat([...changed.values()]);
    const linked = new Set(linkedFundCodes(trades, codes));
    return oversoldPostings({ ...ledger, trades: trades.filter(({ fundCode }) => linked.has(fundCode)) });
  }

  /** A sell takes units, and so may a dividend or a confirmation that replaces what the ledger had worked out. */
  function changesInTheWayOf({ trade: sell, day }: TradePosting): LedgerTrade[] {
    const storedIds = new Set(ledger.trades.map(({ id }) => id));
    const rivals = [...accepted.values()].filter(
      (trade) =>
        (trade.type !== 'buy' || storedIds.has(trade.id)) &&
        holdingKey(trade) === holdingKey(sell) &&
        orderDay(trade) <= day,
    );
    function fits(count: number): boolean {
      const kept = new Map(accepted);
      for (const { id } of rivals.slice(count)) kept.delete(id);
      return !oversoldIn([sell.fundCode], kept).some(({ trade }) => trade.id === sell.id);
    }
    return rivals
      .slice(largestCountThatFits(rivals.length, fits))
      .filter(({ type }, place) => place === 0 || type === 'sell');
  }

  let codes = fundCodesOf(changes);
  const oversoldBefore = new Set(oversoldIn(codes, new Map()).map(({ trade }) => trade.id));
  while (codes.length > 0) {
    // Leaving out a new sell that did not count changes nothing after it. Any other remedy does, and needs a replay.
    const replayAgain = new Set<string>();
    for (const posting of oversoldIn(codes, accepted)) {
      const { id, fundCode } = posting.trade;
      const own = accepted.get(id);
      if (replayAgain.has(fundCode) || oversoldBefore.has(id)) continue;
      if (isOverByRounding(posting) && !refused.has(id)) {
        accepted.set(id, { ...posting.trade, isSellAll: true, schema: TRADE_SCHEMA });
        replayAgain.add(fundCode);
        continue;
      }
      for (const change of own ? [own] : changesInTheWayOf(posting)) {
        accepted.delete(change.id);
        refused.set(change.id, posting);
        if (!own) replayAgain.add(fundCode);
      }
    }
    codes = [...replayAgain];
  }
  return { accepted, refused };
}
