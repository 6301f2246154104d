import type { FundMarket } from '../../../market/dealing';
import { MAX_SWITCH_DAYS, orderDay, switchLegs, type LedgerTrade } from '../../model/trade';
import type { FileTrade } from '../read/rows';
import { refuse, tradesOf, unsettled, type Entry } from './entries';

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

/** Gives each "switch in" the id of the nearest earlier "switch out" of its account. */
export function pairSwitches(entries: readonly Entry[], markets: ReadonlyMap<string, FundMarket>): void {
  const legs = entries
    .filter(({ trade, outcome }) => trade.switchId !== undefined && (!outcome || 'match' in outcome))
    .map(({ trade, row: { line, seconds } }): Leg => ({ trade, line, seconds, day: orderDay(trade) }))
    .sort((a, b) => a.day - b.day);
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

/** A leg whose partner is not imported with it is a plain buy or sell. */
export function unpairLoneLegs(entries: readonly Entry[]): void {
  const legs = unsettled(entries).filter(({ trade }) => trade.switchId !== undefined);
  const paired = new Set(
    switchLegs(tradesOf(legs))
      .filter((pair) => pair.length > 1)
      .flat(),
  );
  for (const entry of legs.filter(({ trade }) => !paired.has(trade))) {
    const { trade } = entry;
    delete trade.switchId;
    if (trade.amount === null && trade.units === null && !trade.isSellAll)
      refuse(entry, { of: 'row', reason: 'noFigure' });
  }
}
