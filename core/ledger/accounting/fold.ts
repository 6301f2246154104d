import type { Fen } from '../../common/money';
import { dealingFor } from '../../market/dealing';
import { orderDay } from '../model/trade';
import { matchByDate, matchOneByAmount } from './dividends';
import { eventsOf, payoutsOf, type LedgerEvent, type SwitchSells } from './events';
import { addPosting, emptyPosition, type Position, type PositionTrades } from './position';
import { postingOf } from './postingRules';

function switchSellsOf(group: readonly PositionTrades[]): SwitchSells {
  if (group.length === 1) return new Map();
  return new Map(
    group.flatMap(({ trades, market }, place) =>
      trades
        .filter((trade) => trade.switchId !== undefined && trade.type === 'sell')
        .map(
          (sell) => [sell.switchId, { place, day: dealingFor(market, orderDay(sell))?.day ?? orderDay(sell) }] as const,
        ),
    ),
  );
}

/** Each position runs on by itself. Only the buy of a switch makes another catch up, for the cash of its sell. */
function postAll(positions: readonly Position[], events: readonly LedgerEvent[][], switchSells: SwitchSells): void {
  const switchCashFen = new Map<string | undefined, Fen>();
  const postedCounts = positions.map(() => 0);

  function postBefore(place: number, order: number): void {
    const position = positions[place];
    const own = events[place];
    for (let next = postedCounts[place], count = own.length; next < count;) {
      const event = own[next];
      if (event.order >= order) return;
      postedCounts[place] = ++next;
      if (event.kind === 'switchIn') postBefore(switchSells.get(event.trade.switchId)?.place ?? place, event.order);
      const posting = postingOf(position, event, switchCashFen);
      if (posting) addPosting(position, posting);
    }
  }
  positions.forEach((_, place) => postBefore(place, Infinity));
}

/** Turns the trades of positions that switches link, and their funds' events, into postings. */
export function foldPositions(group: readonly PositionTrades[]): Position[] {
  const switchSells = switchSellsOf(group);
  const payouts = group.map(({ market }) => payoutsOf(market));
  const events = group.map(({ trades, market }, place) => eventsOf(trades, market, payouts[place], switchSells));
  group.forEach(({ trades }, place) => matchByDate(payouts[place], trades));
  for (;;) {
    const positions = group.map((own, place) => emptyPosition(own, payouts[place]));
    postAll(positions, events, switchSells);
    if (!positions.some(matchOneByAmount)) return positions;
  }
}
