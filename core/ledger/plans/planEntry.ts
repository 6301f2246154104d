import { epochDay, isIsoDate, type IsoDate } from '../../common/dates';
import { predatesHistory, type FundMarket } from '../../market/dealing';
import { decimalText } from '../../common/typedNumber';
import type { RegularPlan } from './plan';
import { readNumber } from '../model/entryNumbers';
import { EARLIEST_TRADE_DATE } from '../model/trade';
import type { EntryError } from '../model/tradeEntry';

export const LATEST_PLAN_START = '2099-12-31';

/** The plan form, as typed. */
export interface PlanEntry extends Pick<RegularPlan, 'fundCode' | 'accountId' | 'every' | 'from'> {
  amount: string;
  fee: string;
  isPaused: boolean;
}

export type PlanErrors = Partial<Record<'fundCode' | 'amount' | 'fee' | 'from', EntryError>>;

export function blankPlanEntry(accountId: string, today: IsoDate): PlanEntry {
  return { fundCode: '', accountId, every: 'monthly', from: today, amount: '', fee: '', isPaused: false };
}

export function planEntryOf({ fundCode, accountId, every, from, amount, fee, pausedOn }: RegularPlan): PlanEntry {
  const typed = { amount: decimalText(amount, 2), fee: fee === null ? '' : decimalText(fee, 2) };
  return { fundCode, accountId, every, from, ...typed, isPaused: pausedOn !== null };
}

/** The figures are null while anything is wrong. */
export function readPlanEntry(
  entry: PlanEntry,
  market: FundMarket | undefined,
): { figures: Pick<RegularPlan, 'amount' | 'fee'> | null; errors: PlanErrors } {
  const [amount, fee] = [readNumber('amount', entry.amount) ?? 0, readNumber('fee', entry.fee)];
  const errors: PlanErrors = entry.fundCode ? {} : { fundCode: 'noFund' };
  if (!isIsoDate(entry.from) || entry.from < EARLIEST_TRADE_DATE || entry.from > LATEST_PLAN_START)
    errors.from = 'notADate';
  else if (market && predatesHistory(market, epochDay(entry.from))) errors.from = 'beforeHistory';
  if (typeof amount === 'string') errors.amount = amount;
  if (typeof fee === 'string') errors.fee = fee;
  if (typeof amount === 'string' || typeof fee === 'string') return { figures: null, errors };
  if (fee !== null && fee >= amount) errors.fee = 'feeTakesAll';
  return { figures: Object.keys(errors).length > 0 ? null : { amount, fee }, errors };
}
