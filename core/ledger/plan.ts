import { epochDay, isoDate, shanghaiMidnightMs, type EpochDay, type IsoDate } from '../dates';
import { plannedDay, type Frequency } from '../dca/dca';
import { groupBy } from '../groupBy';
import { tradingDayOnOrAfter, type Calendar } from '../market/calendar';
import type { Fen } from '../money';
import type { Identified, Version } from './merge';
import { orderDay, type LedgerTrade } from './trade';

export const MOST_PLANS = 50;

/** A standing order on the user's platform. Its instalments are worked out from it, and stored only once decided. */
export interface RegularPlan extends Identified {
  fundCode: string;
  accountId: string;
  /** Each instalment's, fee included. */
  amount: Fen;
  fee: Fen;
  /** These two never change, since instalments are known by their planned dates. */
  every: Frequency;
  from: IsoDate;
  /** Nothing that falls after this day is drafted. */
  pausedOn: IsoDate | null;
}

export interface Instalment {
  /** Before any weekend or holiday moved it. */
  plannedDate: IsoDate;
  /** What confirming it adds. Its id is the same on every device, so two that both confirm it make one trade. */
  trade: LedgerTrade;
}

const ID_PREFIX = 'plan-';

function instalmentOf(plan: RegularPlan, planned: EpochDay, day: EpochDay): Instalment {
  const { fundCode, accountId, amount, fee } = plan;
  const plannedDate = isoDate(planned);
  const identity = { id: `${ID_PREFIX}${plan.id}-${plannedDate}`, createdAt: shanghaiMidnightMs(planned), accountId };
  const order = { fundCode, date: isoDate(day), afterCutoff: false, amount, units: null, nav: null, fee };
  return { plannedDate, trade: { ...identity, ...order, type: 'buy' } };
}

/** Each buys on the first trading day on or after its planned date, for as long as the calendar runs. */
function* instalmentsOf(plan: RegularPlan, calendar: Calendar): Generator<Instalment> {
  for (let count = 0; ; count++) {
    const planned = plannedDay(plan, count);
    const day = tradingDayOnOrAfter(calendar, planned);
    if (day === null) return;
    yield instalmentOf(plan, planned, day);
  }
}

function instalmentsUpTo(plan: RegularPlan, calendar: Calendar, lastDate: IsoDate): Instalment[] {
  const due: Instalment[] = [];
  for (const instalment of instalmentsOf(plan, calendar)) {
    if (instalment.trade.date > lastDate) break;
    due.push(instalment);
  }
  return due;
}

export function nextInstalmentDate(plan: RegularPlan, calendar: Calendar, today: IsoDate): IsoDate | null {
  for (const { trade } of instalmentsOf(plan, calendar)) if (trade.date > today) return trade.date;
  return null;
}

/**
 * The instalments that have fallen due and wait for the user, oldest first. A confirmed one is a trade and a skipped
 * one a tombstone. A buy of that amount on that day which was typed or imported stands for one too.
 */
export function draftsOf(
  plans: readonly RegularPlan[],
  stored: readonly Version<LedgerTrade>[],
  calendar: Calendar,
  today: IsoDate,
): Instalment[] {
  if (plans.length === 0) return [];
  const keyOf = (buy: LedgerTrade): string =>
    [buy.accountId, buy.fundCode, buy.amount, tradingDayOnOrAfter(calendar, orderDay(buy))].join();
  const codes = new Set(plans.map((plan) => plan.fundCode));
  const decided = new Set(stored.map(({ item }) => item.id));
  const otherBuys = groupBy(
    stored.filter(
      ({ item, deleted }) =>
        !deleted && item.type === 'buy' && codes.has(item.fundCode) && !item.id.startsWith(ID_PREFIX),
    ),
    ({ item }) => keyOf(item),
  );
  return plans
    .flatMap((plan) => instalmentsUpTo(plan, calendar, plan.pausedOn ?? today))
    .filter(({ trade }) => !decided.has(trade.id) && !otherBuys.get(keyOf(trade))?.pop())
    .sort((a, b) => epochDay(a.plannedDate) - epochDay(b.plannedDate));
}

/** What fell due while a plan was paused, which resuming it skips. */
export function missedInPause(
  plan: RegularPlan,
  stored: readonly Version<LedgerTrade>[],
  calendar: Calendar,
  today: IsoDate,
): LedgerTrade[] {
  return draftsOf([{ ...plan, pausedOn: null }], stored, calendar, today)
    .map(({ trade }) => trade)
    .filter(({ date }) => date > (plan.pausedOn ?? today) && date < today);
}
