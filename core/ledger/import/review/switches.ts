import type { FundMarket } from '../../../market/dealing';
import { MAX_SWITCH_DAYS, orderDay, type LedgerTrade } from '../../model/trade';
import type { FileTrade } from '../read/rows';

interface Leg extends Pick<FileTrade, 'line' | 'seconds'> {
  trade: LedgerTrade;
  day: number;
}

/** Nearest first. An export, like a platform, gives both legs of a switch one time of day. */
function byNearnessTo(buy: Leg): (a: Leg, b: Leg) => number {
  const hasItsTime = (sell: Leg): number => Number(buy.seconds > 0 && sell.seconds === buy.seconds);
  const hasItsAmount = (sell: Leg): number => Number(sell.trade.amount === buy.trade.amount);
  const linesAway = (sell: Leg): number => Math.abs(sell.line.number + 0.5 - buy.line.number);
  return (a, b) =>
    hasItsTime(b) - hasItsTime(a) || b.day - a.day || hasItsAmount(b) - hasItsAmount(a) || linesAway(a) - linesAway(b);
}

/** Gives each "switch in" the id of the nearest earlier "switch out" of its account. `rows` is in order of date. */
export function pairSwitches(
  rows: ReadonlyMap<LedgerTrade, FileTrade>,
  markets: ReadonlyMap<string, FundMarket>,
): void {
  const legs: Leg[] = [];
  for (const [trade, { line, seconds }] of rows)
    if (trade.switchId !== undefined) legs.push({ trade, line, seconds, day: orderDay(trade) });
  for (const { trade } of legs) trade.switchId = trade.id;
  const currencyOf = ({ trade }: Leg): string | undefined => markets.get(trade.fundCode)?.fund.terms.currency;

  const sells = new Set(legs.filter(({ trade }) => trade.type === 'sell'));
  for (const buy of legs.filter(({ trade }) => trade.type === 'buy')) {
    const compare = byNearnessTo(buy);
    let nearest: Leg | undefined;
    for (const sell of sells) {
      if (sell.day > buy.day) break;
      if (buy.day - sell.day > MAX_SWITCH_DAYS) sells.delete(sell);
      else if (
        sell.trade.accountId === buy.trade.accountId &&
        sell.trade.fundCode !== buy.trade.fundCode &&
        currencyOf(sell) === currencyOf(buy) &&
        (!nearest || compare(sell, nearest) < 0)
      )
        nearest = sell;
    }
    if (nearest && sells.delete(nearest)) buy.trade.switchId = nearest.trade.switchId;
  }
}
