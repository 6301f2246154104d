import { isoDate, shanghaiMidnightMs, type EpochDay, type IsoDate } from '../../common/dates';
import type { Fen } from '../../common/money';
import { tradingDayOnOrAfter, type Calendar } from '../../market/calendar';
import { plannedDay, type Frequency } from '../../portfolios/dca/dca';
import { TRADE_SCHEMA, type LedgerTrade } from '../model/trade';
import type { SyncedItem } from '../sync/merge';

export const MAX_PLANS = 50;
const MAX_EARLIER_TERMS = 100;

export const INSTALMENT_ID_PREFIX = 'plan-';

/** What an edit of a plan can change. */
interface PlanTerms {
  accountId: string;
  /** Each instalment's, fee included. */
  amount: Fen;
  /** Null to have it estimated. */
  fee: Fen | null;
}

/** A standing order on the user's platform. Its instalments are worked out from it, and stored only once decided. */
export interface RegularPlan extends SyncedItem, PlanTerms {
  fundCode: string;
  /** These two never change, since instalments are known by their planned dates. */
  every: Frequency;
  from: IsoDate;
  /** Nothing that falls after this day is drafted. */
  pausedOn: IsoDate | null;
  /** The terms before each edit, oldest first, as `lastDate:amount:fee:accountId`, separated by `;`. */
  earlierTerms?: string;
}

export interface Instalment {
  /** Before any weekend or holiday moved it. */
  plannedDate: IsoDate;
  /** What confirming it adds. Its id is the same on every device, so two that both confirm it make one trade. */
  trade: LedgerTrade;
}

function termsOn(plan: RegularPlan, date: IsoDate): PlanTerms {
  const earlier = plan.earlierTerms?.split(';').find((terms) => terms.slice(0, date.length) >= date);
  if (!earlier) return plan;
  const [, amount, fee, accountId] = earlier.split(':');
  return { accountId, amount: Number(amount), fee: fee ? Number(fee) : null };
}

/** New terms apply from tomorrow, so that the instalments which are already due stay as they were. */
export function withNewTerms(plan: RegularPlan, terms: PlanTerms, today: IsoDate): RegularPlan {
  const { accountId, amount, fee } = plan;
  if (terms.accountId === accountId && terms.amount === amount && terms.fee === fee) return plan;
  const earlier = [...(plan.earlierTerms?.split(';') ?? []), [today, amount, fee, accountId].join(':')];
  return { ...plan, ...terms, earlierTerms: earlier.slice(-MAX_EARLIER_TERMS).join(';') };
}

export function isInstalmentOf(plan: RegularPlan, trade: LedgerTrade): boolean {
  return trade.id.startsWith(`${INSTALMENT_ID_PREFIX}${plan.id}-`);
}

function instalmentOf(plan: RegularPlan, planned: EpochDay, day: EpochDay): Instalment {
  const [plannedDate, date] = [isoDate(planned), isoDate(day)];
  const { accountId, amount, fee } = termsOn(plan, date);
  const identity = { id: `${INSTALMENT_ID_PREFIX}${plan.id}-${plannedDate}`, createdAt: shanghaiMidnightMs(planned) };
  const order = { fundCode: plan.fundCode, accountId, date, afterCutoff: false, amount, units: null, nav: null, fee };
  return { plannedDate, trade: { ...identity, ...order, type: 'buy', schema: TRADE_SCHEMA } };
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

export function instalmentsUpTo(plan: RegularPlan, calendar: Calendar, lastDate: IsoDate): Instalment[] {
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
