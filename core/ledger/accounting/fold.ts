import type { EpochDay } from '../../common/dates';
import type { Fen } from '../../common/money';
import { dealingFor } from '../../market/dealing';
import { orderDay } from '../model/trade';
import { matchByDate, matchOneByAmount } from './dividends';
import { eventsOf, payoutsOf, type LedgerEvent } from './events';
import { addPosting, emptyPosition, type Position, type PositionTrades } from './position';
import { postingOf } from './postingRules';

function switchSellDays(group: readonly PositionTrades[]): Map<string, EpochDay> {
  const days = new Map<string, EpochDay>();
  for (const { trades, market } of group.length > 1 ? group : [])
    for (const trade of trades)
      if (trade.switchId && trade.type === 'sell')
        days.set(trade.switchId, dealingFor(market, orderDay(trade))?.day ?? orderDay(trade));
  return days;
}

function postAll(positions: readonly Position[], events: readonly LedgerEvent[][]): void {
  const switchCashFen = new Map<string, Fen>();
  function post(position: Position, event: LedgerEvent): void {
    const posting = postingOf(position, event, switchCashFen);
    if (posting) addPosting(position, posting);
    if (posting?.trade?.switchId && posting.cashFen > 0) switchCashFen.set(posting.trade.switchId, posting.cashFen);
  }

  // Only the buy of a switch needs another position, so each runs on by itself up to the next such buy in the group.
  const stops = events.flatMap((own) => own.filter(({ kind }) => kind === 'switchIn').map(({ order }) => order));
  const next = positions.map(() => 0);
  for (const stop of [...stops.sort((a, b) => a - b), Infinity])
    events.forEach((own, place) => {
      while (next[place] < own.length && own[next[place]].order < stop) post(positions[place], own[next[place]++]);
    });
}

/** Turns the trades of positions that switches link, and their funds' events, into postings. */
export function foldPositions(group: readonly PositionTrades[]): Position[] {
  const sellDays = switchSellDays(group);
  const payouts = group.map(({ market }) => payoutsOf(market));
  const events = group.map(({ trades, market }, place) => eventsOf(trades, market, payouts[place], sellDays));
  group.forEach(({ trades }, place) => matchByDate(payouts[place], trades));
  for (;;) {
    const positions = group.map((own, place) => emptyPosition(own, payouts[place]));
    postAll(positions, events);
    if (!positions.some(matchOneByAmount)) return positions;
  }
}
