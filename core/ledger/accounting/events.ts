import { dayIndexAtOrAfter } from '../../common/collections/dayIndex';
import { indexAtOrBefore } from '../../common/collections/sorted';
import { epochDay, type EpochDay } from '../../common/dates';
import { E9, type NavE4 } from '../../common/money';
import { tradingDayOnOrBefore } from '../../market/calendar';
import { dealingRowsOf, type FundMarket } from '../../market/dealing';
import { orderDay, tradeKind, type LedgerTrade, type TradeKind } from '../model/trade';
import type { Payout } from './posting';

/** `order` is the day, then the place within the day, as one number that sorts. */
interface Timed {
  day: EpochDay;
  order: number;
}

/** `navE4` is the trade's own NAV, or else the published one once it is out. */
export type TradeEvent = Timed & { kind: TradeKind; trade: LedgerTrade; navE4: NavE4 | null };
export type SplitEvent = Timed & { kind: 'split'; splitE9: number };
export type PayoutEvent = Timed & { kind: 'payout'; payout: Payout };
export type IncomeEvent = Timed & { kind: 'income'; firstRow: number; endRow: number };

/** Anything that changes a holding: the user's trades, and the feed's splits, dividends and money-fund income. */
export type LedgerEvent = TradeEvent | SplitEvent | PayoutEvent | IncomeEvent;

/** By switch id: the dealing day of its sell, and the place of the sell's position in its group. */
export type SwitchSells = ReadonlyMap<string | undefined, { day: EpochDay; place: number }>;

const PLACE_IN_DAY: Record<LedgerEvent['kind'], number> = {
  dividendChoice: 0,
  split: 1,
  payout: 2,
  income: 2,
  cashDividend: 3,
  reinvestedDividend: 3,
  opening: 4,
  buy: 4,
  switchIn: 4,
  adjustment: 5,
  sell: 6,
  switchOut: 6,
};

const AFTER_SELLS = 7;
const PLACES = 8;
const MAX_WAIT_DAYS = 1000;

/** The feed's events open a day. Its trades follow by order date, so that Saturday's come before Monday's own. */
function orderOf(day: EpochDay, place: number, waitedDays = MAX_WAIT_DAYS): number {
  return (day * (MAX_WAIT_DAYS + 1) - (waitedDays < MAX_WAIT_DAYS ? waitedDays : MAX_WAIT_DAYS)) * PLACES + place;
}

/** These two are no orders, so no NAV prices them. */
function unpricedEvent(trade: LedgerTrade, kind: 'dividendChoice' | 'opening', { calendar }: FundMarket): TradeEvent {
  const dated = epochDay(trade.date);
  if (kind === 'dividendChoice')
    return { kind, day: dated, order: orderOf(dated, PLACE_IN_DAY[kind]), trade, navE4: null };
  // Units held on a Saturday were held at Friday's close, so they take part in Monday's events.
  const day = tradingDayOnOrBefore(calendar, dated) ?? dated;
  return { kind, day, order: orderOf(day, PLACE_IN_DAY[kind], 0), trade, navE4: null };
}

function tradeEvents(trades: readonly LedgerTrade[], market: FundMarket, switchSells: SwitchSells): LedgerEvent[] {
  const { rows, firstDay } = dealingRowsOf(market);
  const { days, navE4 } = market.fund.series;
  return trades.map((trade): TradeEvent => {
    const kind = tradeKind(trade);
    if (kind === 'dividendChoice' || kind === 'opening') return unpricedEvent(trade, kind, market);
    // The buy of a switch that states no amount waits for its sell's cash.
    const cashDay = kind === 'switchIn' && trade.amount === null ? switchSells.get(trade.switchId)?.day : undefined;
    const ordered = cashDay === undefined ? orderDay(trade) : Math.max(cashDay, orderDay(trade));
    const place = cashDay === undefined ? PLACE_IN_DAY[kind] : AFTER_SELLS;
    const row: number | undefined = rows[ordered - firstDay];
    if (row === undefined) return { kind, day: ordered, order: orderOf(ordered, place, 0), trade, navE4: trade.nav };
    const day = days[row];
    return { kind, day, order: orderOf(day, place, day - ordered), trade, navE4: trade.nav ?? navE4[row] };
  });
}

/** A money fund pays through its daily income instead. */
export function payoutsOf({ fund }: FundMarket): Payout[] {
  const { days, navE4, events } = fund.series;
  return events
    .filter(({ dividendE8 }) => dividendE8 > 0 && fund.type !== 'money')
    .map(({ day, dividendE8 }) => ({
      exDay: day,
      dividendE8,
      navE4: navE4[indexAtOrBefore(days, day)],
      earnedFen: 0,
      record: null,
    }));
}

function feedEvents({ fund }: FundMarket, payouts: readonly Payout[]): LedgerEvent[] {
  const events: LedgerEvent[] = [];
  for (const { day, splitE9 } of fund.series.events)
    if (splitE9 !== E9) events.push({ kind: 'split', day, order: orderOf(day, PLACE_IN_DAY.split), splitE9 });
  for (const payout of payouts)
    events.push({ kind: 'payout', day: payout.exDay, order: orderOf(payout.exDay, PLACE_IN_DAY.payout), payout });
  return events;
}

/** A money fund earns every day, so all its rows between two other events make one event. */
function withIncome(events: readonly LedgerEvent[], days: readonly EpochDay[]): LedgerEvent[] {
  const all: LedgerEvent[] = [];
  let firstRow = dayIndexAtOrAfter(days, events[0].day);
  function earnBefore(endRow: number): void {
    if (endRow <= firstRow) return;
    const day = days[endRow - 1];
    all.push({ kind: 'income', day, order: orderOf(day, PLACE_IN_DAY.income), firstRow, endRow });
    firstRow = endRow;
  }
  for (const event of events) {
    earnBefore(dayIndexAtOrAfter(days, event.day + Number(PLACE_IN_DAY[event.kind] > PLACE_IN_DAY.income)));
    all.push(event);
  }
  earnBefore(days.length);
  return all;
}

/** Only trades ever tie. */
type Ordered = Pick<Timed, 'order'> & { trade?: LedgerTrade };

export function byEntry(a: LedgerTrade | undefined, b: LedgerTrade | undefined): number {
  return a && b ? a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1) : 0;
}

/** Numbers sort natively, which is fast. That leaves the comparator only ties to settle. */
function inOrder<Each extends Ordered>(events: readonly Each[]): Each[] {
  const count = events.length;
  const keys = new Float64Array(events.map((event, place) => event.order * count + place)).sort();
  return events
    .map((_, place) => events.at(keys[place] % count) as Each)
    .sort((a, b) => a.order - b.order || byEntry(a.trade, b.trade));
}

export function inReplayOrder(trades: readonly LedgerTrade[]): LedgerTrade[] {
  const ordered = trades.map((trade) => ({ trade, order: orderOf(orderDay(trade), PLACE_IN_DAY[tradeKind(trade)]) }));
  return inOrder(ordered).map(({ trade }) => trade);
}

/** By date, then by place in the day, then by time of entry, then by id. */
export function eventsOf(
  trades: readonly LedgerTrade[],
  market: FundMarket,
  payouts: readonly Payout[],
  switchSells: SwitchSells,
): LedgerEvent[] {
  const events = inOrder(tradeEvents(trades, market, switchSells).concat(feedEvents(market, payouts)));
  return market.fund.type === 'money' ? withIncome(events, market.fund.series.days) : events;
}
