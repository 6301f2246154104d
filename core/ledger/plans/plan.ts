import { epochDay, isoDate, shanghaiMidnightMs, type EpochDay, type IsoDate } from '../../common/dates';
import { plannedDay, type Frequency } from '../../portfolios/dca/dca';
import { groupBy } from '../../common/collections/groupBy';
import { tradingDayOnOrAfter, type Calendar } from '../../market/calendar';
import type { Fen } from '../../common/money';
import { mayShareAccount } from '../model/account';
import { liveItems, type SyncedItem, type Version } from '../sync/merge';
import { CONFIRMED_WITHIN_DAYS, dealingPlace, type LedgerTrade } from '../model/trade';

export const MAX_PLANS = 50;

/** A standing order on the user's platform. Its instalments are worked out from it, and stored only once decided. */
export interface RegularPlan extends SyncedItem {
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

function undecided(
  plans: readonly RegularPlan[],
  stored: readonly Version<LedgerTrade>[],
  calendar: Calendar,
  today: IsoDate,
): Instalment[] {
  const decided = new Set(stored.map(({ item }) => item.id));
  return plans
    .flatMap((plan) => instalmentsUpTo(plan, calendar, plan.pausedOn ?? today))
    .filter(({ trade }) => !decided.has(trade.id));
}

/** The ways in which a buy on an instalment's day, or on its confirmation's, can be that instalment, surest first. */
const LIKENESSES: ((buy: LedgerTrade, due: LedgerTrade) => boolean)[] = [
  (buy, due) => buy.amount === due.amount && buy.accountId === due.accountId,
  (buy, due) => buy.amount === due.amount && mayShareAccount(buy, due),
  // A statement or an earlier plan tells what was bought then, whatever the plan's amount is now.
  (buy, due) => buy.accountId === due.accountId && (buy.importedAt !== undefined || buy.id.startsWith(ID_PREFIX)),
];

/**
 * The instalments that have fallen due and wait for the user, oldest first. A confirmed one is a trade and a skipped
 * one a tombstone. A like buy that was typed, imported or left by a deleted plan stands for one too.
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
  const codes = new Set(plans.map((plan) => plan.fundCode));
  const isFree = ({ id, type, isOpening, fundCode }: LedgerTrade): boolean =>
    type === 'buy' &&
    !isOpening &&
    codes.has(fundCode) &&
    !(id.startsWith(ID_PREFIX) && plans.some((plan) => id.startsWith(`${ID_PREFIX}${plan.id}-`)));
  const freeBuys = groupBy(liveItems(stored).filter(isFree), (buy) => keyOf(buy, 0));

  let drafts = undecided(plans, stored, calendar, today);
  for (const isLike of LIKENESSES) {
    for (let lagDays = 0; lagDays <= CONFIRMED_WITHIN_DAYS; lagDays++) {
      drafts = drafts.filter(({ trade }) => {
        const buys = freeBuys.get(keyOf(trade, lagDays)) ?? [];
        const place = buys.findIndex((buy) => isLike(buy, trade));
        if (place >= 0) buys.splice(place, 1);
        return place < 0;
      });
    }
  }
  return drafts.sort((a, b) => epochDay(a.plannedDate) - epochDay(b.plannedDate));
}

/**
 * The instalments that saving an edit closes: those that fell due in a pause which it ends, and those that other buys
 * stand for, which a new amount or account would no longer match.
 */
export function closedByEdit(
  edited: RegularPlan,
  { plans, tradeVersions }: { plans: readonly RegularPlan[]; tradeVersions: readonly Version<LedgerTrade>[] },
  calendar: Calendar,
  today: IsoDate,
): LedgerTrade[] {
  const before = plans.find(({ id }) => id === edited.id);
  if (!before) return [];
  const running = { ...before, pausedOn: edited.pausedOn };
  const all = plans.map((plan) => (plan === before ? running : plan));
  const drafted = new Set(draftsOf(all, tradeVersions, calendar, today).map(({ trade }) => trade.id));
  const hasNewTerms = edited.amount !== before.amount || edited.accountId !== before.accountId;
  return undecided([running], tradeVersions, calendar, today)
    .map(({ trade }) => trade)
    .filter(({ id, date }) => (drafted.has(id) ? date > (before.pausedOn ?? today) && date < today : hasNewTerms));
}
