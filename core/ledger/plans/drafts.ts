import { epochDay, type IsoDate } from '../../common/dates';
import type { Calendar } from '../../market/calendar';
import { matchOpenings, matchTrades } from '../matching/matchTrades';
import { tradeKind, type LedgerTrade } from '../model/trade';
import { liveItems, type Version } from '../sync/merge';
import { INSTALMENT_ID_PREFIX, instalmentsUpTo, isInstalmentOf, type Instalment, type RegularPlan } from './plan';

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
  const decided = new Set(stored.map(({ item }) => item.id));
  const due = plans
    .flatMap((plan) => instalmentsUpTo(plan, calendar, plan.pausedOn ?? today))
    .filter(({ trade }) => !decided.has(trade.id));
  const dueTrades = due.map(({ trade }) => trade);
  const inOpenings = matchOpenings(
    dueTrades,
    liveItems(stored).filter((trade) => trade.isOpening),
  );
  const bought = matchTrades(
    dueTrades.filter((trade) => !inOpenings.has(trade)),
    { trades: otherBuys(plans, stored), accounts: [], markets: new Map(), calendar },
  );
  const drafts = due.filter(({ trade }) => !inOpenings.has(trade) && !bought.has(trade));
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
