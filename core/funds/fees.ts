import { dayIndexAtOrAfter } from '../common/collections/dayIndex';
import type { EpochDay } from '../common/dates';
import { E4, E8, mulDiv, type Fen } from '../common/money';
import type { FundMarket } from '../market/dealing';
import type { SellFeeStep } from './terms';

/** Most platforms charge a tenth of the list buying rate. */
export const DEFAULT_BUY_FEE_SHARE_BP = 1000;

/** Units held for less than this usually pay 1.5%, whatever the fund. */
export const SHORT_HOLDING_DAYS = 7;

export function discountedRateE8(listRateE8: number, shareBp = DEFAULT_BUY_FEE_SHARE_BP): number {
  return mulDiv(listRateE8, shareBp, E4);
}

/** amount − amount / (1 + rate): the rate applies to what is invested, not to what is paid. */
export function buyFeeFen(paidFen: Fen, rateE8: number): Fen {
  return mulDiv(paidFen, rateE8, E8 + rateE8);
}

export function sellRateE8(schedule: readonly SellFeeStep[], daysHeld: number): number {
  let step = schedule.length - 1;
  while (step > 0 && schedule[step].fromDays > daysHeld) step--;
  return schedule[step].rateE8;
}

/** The next trading day after dealing, or the second for a QDII fund. Outside the calendar, every day counts. */
export function confirmationDay({ fund, calendar }: FundMarket, dealingDay: EpochDay): EpochDay {
  const delayDays = fund.type === 'qdii' ? 2 : 1;
  if (dealingDay < calendar[0]) return dealingDay + delayDays;
  return calendar[dayIndexAtOrAfter(calendar, dealingDay) + delayDays] ?? dealingDay + delayDays;
}
