import { groupBy } from '../../common/collections/groupBy';
import { epochDay, type IsoDate } from '../../common/dates';
import type { Calendar } from '../../market/calendar';
import { mayShareAccount } from '../model/account';
import { CONFIRMED_WITHIN_DAYS, dealingPlace, overlapOf, tradeKind, type LedgerTrade } from '../model/trade';
import { liveItems, type Version } from '../sync/merge';
import { INSTALMENT_ID_PREFIX, instalmentsUpTo, isInstalmentOf, type Instalment, type RegularPlan } from './plan';

/** The ways in which a buy, so many trading days after an instalment, can be that instalment, surest first. */
const MATCH_RULES: ((buy: LedgerTrade, due: LedgerTrade, lagDays: number) => boolean)[] = [
  // A deleted plan's instalment settled that day, whatever the amount is now.
  (buy, due, lagDays) => lagDays === 0 && buy.id.startsWith(INSTALMENT_ID_PREFIX) && buy.accountId === due.accountId,
  (buy, due) => buy.amount === due.amount && buy.accountId === due.accountId,
  (buy, due) => buy.amount === due.amount && mayShareAccount(buy, due),
];

/** The buys that no running plan made, and the instalments that were skipped under a plan since deleted. */
function otherBuys(plans: readonly RegularPlan[], stored: readonly Version<LedgerTrade>[]): LedgerTrade[] {
  const codes = new Set(plans.map((plan) => plan.fundCode));
  const isOther = ({ item, deleted }: Version<LedgerTrade>): boolean =>
    item.id.startsWith(INSTALMENT_ID_PREFIX) ? !plans.some((plan) => isInstalmentOf(plan, item)) : !deleted;
  return stored
    .filter((version) => codes.has(version.item.fundCode) && tradeKind(version.item) === 'buy' && isOther(version))
    .map(({ item }) => item);
}

/**
 * The instalments that have fallen due and wait for the user, oldest first. A confirmed one is a trade, and a skipped
 * one a tombstone. One is also left out when another buy or an opening balance already counts it.
 */
export function draftsOf(
  plans: readonly RegularPlan[],
  stored: readonly Version<LedgerTrade>[],
  calendar: Calendar,
  today: IsoDate,
): Instalment[] {
  if (plans.length === 0) return [];
  const keyOf = (buy: LedgerTrade, lagDays: number): string =>
    `${buy.fundCode} ${dealingPlace(buy, calendar) + lagDays}`;
  const buysByDay = groupBy(otherBuys(plans, stored), (buy) => keyOf(buy, 0));
  const openings = liveItems(stored).filter((trade) => trade.isOpening);
  const decided = new Set(stored.map(({ item }) => item.id));

  let drafts = plans
    .flatMap((plan) => instalmentsUpTo(plan, calendar, plan.pausedOn ?? today))
    .filter(({ trade }) => !decided.has(trade.id) && !overlapOf(trade, openings));
  for (const matches of MATCH_RULES) {
    for (let lagDays = 0; lagDays <= CONFIRMED_WITHIN_DAYS; lagDays++) {
      drafts = drafts.filter(({ trade }) => {
        const buys = buysByDay.get(keyOf(trade, lagDays)) ?? [];
        const place = buys.findIndex((buy) => matches(buy, trade, lagDays));
        if (place >= 0) buys.splice(place, 1);
        return place < 0;
      });
    }
  }
  return drafts.sort((a, b) => epochDay(a.plannedDate) - epochDay(b.plannedDate));
}

/** The instalments that fell due during a plan's pause, which resuming it skips. */
export function missedInPause(
  paused: RegularPlan,
  stored: readonly Version<LedgerTrade>[],
  calendar: Calendar,
  today: IsoDate,
): LedgerTrade[] {
  const decided = new Set(stored.map(({ item }) => item.id));
  return instalmentsUpTo(paused, calendar, today)
    .map(({ trade }) => trade)
    .filter(({ id, date }) => !decided.has(id) && date > (paused.pausedOn ?? today) && date < today);
}
