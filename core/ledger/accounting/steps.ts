import type { EpochDay } from '../../common/dates';
import { tradingDayOnOrBefore, type Calendar } from '../../market/calendar';
import { lastOrderDayBefore, type FundMarket } from '../../market/dealing';
import type { NavEvent } from '../../market/navSeries';
import { E9 } from '../../common/money';
import { indexAtOrAfter } from '../../common/collections/sorted';
import { orderDay, type LedgerTrade } from '../model/trade';

/** `order` is the day, then the place within the day, as one number that sorts. */
interface Timed {
  day: EpochDay;
  order: number;
}

export type TradeStep = Timed & { kind: 'trade'; trade: LedgerTrade };
export type SplitStep = Timed & { kind: 'split'; event: NavEvent };
export type IncomeStep = Timed & { kind: 'income'; dayCount: number; incomePer10kE4: number };

/** Anything that changes a holding: the user's trades, and the feed's splits and money-fund income. */
export type Step = TradeStep | SplitStep | IncomeStep;

const PLACE_IN_DAY = { feed: 0, dividend: 1, buy: 2, sell: 3 } as const;
const PLACES = 4;

/** Units held on a Saturday were held at Friday's close, so an opening balance takes part in Monday's events. */
function tradeStep(trade: LedgerTrade, calendar: Calendar): TradeStep {
  const ordered = orderDay(trade);
  const day = (trade.isOpening && tradingDayOnOrBefore(calendar, ordered)) ?? ordered;
  return { kind: 'trade', day, order: day * PLACES + PLACE_IN_DAY[trade.type], trade };
}

function splitSteps(market: FundMarket): SplitStep[] {
  return market.fund.series.events
    .filter((event) => event.splitE9 !== E9)
    .map((event) => {
      const day = lastOrderDayBefore(market, event.day) + 1;
      return { kind: 'split', day, order: day * PLACES + PLACE_IN_DAY.feed, event };
    });
}

function incomeSteps({ fund }: FundMarket, since: EpochDay): IncomeStep[] {
  if (fund.type !== 'money') return [];
  const { days, incomePer10kE4 } = fund.series;
  const steps: IncomeStep[] = [];
  for (let row = indexAtOrAfter(days, since); row < days.length; row++) {
    const day = days[row];
    const dayCount = row === 0 ? 1 : day - days[row - 1];
    const order = day * PLACES + PLACE_IN_DAY.feed;
    steps.push({ kind: 'income', day, order, dayCount, incomePer10kE4: incomePer10kE4[row] });
  }
  return steps;
}

function byOrder(a: Step, b: Step): number {
  return a.order - b.order;
}

function byOrderThenEntry(a: TradeStep, b: TradeStep): number {
  return a.order - b.order || a.trade.createdAt - b.trade.createdAt || (a.trade.id < b.trade.id ? -1 : 1);
}

export function inReplayOrder(trades: readonly LedgerTrade[]): LedgerTrade[] {
  return trades
    .map((trade) => tradeStep(trade, []))
    .sort(byOrderThenEntry)
    .map((step) => step.trade);
}

/** By date; then split, dividend, buy, sell; then time of entry; then id. */
export function stepsOf(trades: readonly LedgerTrade[], market: FundMarket): Step[] {
  if (trades.length === 0) return [];
  const own: Step[] = trades.map((trade) => tradeStep(trade, market.calendar)).sort(byOrderThenEntry);
  const fromFeed = [...splitSteps(market), ...incomeSteps(market, own[0].day)];
  return fromFeed.length === 0 ? own : own.concat(fromFeed).sort(byOrder);
}
