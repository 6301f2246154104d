import { indexAtOrAfter } from '../../common/collections/sorted';
import { HOUR_MS, shanghaiDay, type EpochDay } from '../../common/dates';
import { sum } from '../../common/math/sum';
import { worthFen, type Fen, type NavE4, type UnitsE2 } from '../../common/money';
import { confirmationDay, sellRateE8, SHORT_HOLDING_DAYS } from '../../funds/fees';
import { tradingDayOnOrAfter, type Calendar } from '../../market/calendar';
import type { FundMarket } from '../../market/dealing';
import { daysHeld, oldestUnits, sellFeeFen, takeOldestUnits, type Lot } from '../accounting/lots';
import type { Position } from '../accounting/position';

const CUTOFF_HOUR = 15;

/** A lot as a sell dealt on some day would find it. */
export interface LotStatus extends Lot {
  /** Infinity for a long-held lot. */
  daysHeld: number;
  /** Null when the feed has no schedule. */
  rateE8: number | null;
  /** The next lower rate, and the first day on which a sell pays it. */
  nextStep: { day: EpochDay; rateE8: number } | null;
  /** The first day on which it can be sold, while it is locked. */
  unlockDay: EpochDay | null;
}

/** At the latest NAV. */
export interface SaleQuote {
  navE4: NavE4;
  feeFen: Fen;
  cashFen: Fen;
  soldLots: LotStatus[];
  /** The first later day on which the same sell costs less. */
  waiting: { day: EpochDay; savedFen: Fen } | null;
}

/** The trading day on which an order placed at this moment is dealt. */
export function dealingDayAt(calendar: Calendar, nowMs: number): EpochDay {
  const day = shanghaiDay(nowMs + (24 - CUTOFF_HOUR) * HOUR_MS);
  return tradingDayOnOrAfter(calendar, day) ?? day;
}

/** The first day on which a sell finds a lot held for so many days. Past the calendar's end it is a day or two late. */
function firstSellDay(market: FundMarket, lot: Lot, heldDays: number): EpochDay {
  const { calendar } = market;
  const confirmedDay = confirmationDay(market, lot.day) + heldDays;
  let place = indexAtOrAfter(calendar, confirmedDay);
  while (place > 0 && confirmationDay(market, calendar[place - 1]) >= confirmedDay) place--;
  return calendar[place] ?? confirmedDay;
}

export function lotStatus(market: FundMarket, lot: Lot, sellDay: EpochDay): LotStatus {
  const { sellSchedule, lockDays } = market.fund.terms;
  const heldDays = daysHeld(market, lot, sellDay);
  const rateE8 = sellSchedule && sellRateE8(sellSchedule, heldDays);
  const step = sellSchedule?.find((each) => each.fromDays > heldDays && each.rateE8 < (rateE8 ?? 0));
  return {
    ...lot,
    daysHeld: heldDays,
    rateE8,
    nextStep: step ? { day: firstSellDay(market, lot, step.fromDays), rateE8: step.rateE8 } : null,
    unlockDay: heldDays < lockDays ? firstSellDay(market, lot, lockDays) : null,
  };
}

/** The lots that pending sells leave, oldest first. */
export function sellableLots({ market, lots, reservedE2 }: Position, sellDay: EpochDay): LotStatus[] {
  const statuses = lots.map((lot) => lotStatus(market, lot, sellDay));
  takeOldestUnits(statuses, reservedE2);
  return statuses;
}

/** A sell takes the oldest lots first, so only those before the first that is charged or locked are free. */
export function feeFreeUnitsE2(lots: readonly LotStatus[]): UnitsE2 {
  const firstCharged = lots.findIndex((lot) => lot.rateE8 !== 0 || lot.unlockDay !== null);
  return sum(firstCharged < 0 ? lots : lots.slice(0, firstCharged), (lot) => lot.unitsE2);
}

export function saleQuote(market: FundMarket, lots: readonly Lot[], unitsE2: UnitsE2, sellDay: EpochDay): SaleQuote {
  const navE4 = market.fund.series.navE4.at(-1) ?? 0;
  const soldLots = oldestUnits(lots, unitsE2).map((lot) => lotStatus(market, lot, sellDay));
  const feeFen = sellFeeFen(market, soldLots, sellDay, navE4);
  const nextDay = Math.min(...soldLots.map(({ nextStep }) => nextStep?.day ?? Infinity));
  const savedFen = nextDay === Infinity ? 0 : feeFen - sellFeeFen(market, soldLots, nextDay, navE4);
  const waiting = savedFen > 0 ? { day: nextDay, savedFen } : null;
  return { navE4, feeFen, cashFen: worthFen(unitsE2, navE4) - feeFen, soldLots, waiting };
}

export interface SaleWarnings {
  locked: { unitsE2: UnitsE2; unlockDay: EpochDay } | null;
  /** Units held under seven days that pay for it, or probably do if the feed has no schedule. */
  shortHeldE2: UnitsE2;
}

export function saleWarnings({ fund }: FundMarket, soldLots: readonly LotStatus[]): SaleWarnings {
  const unlockDay = soldLots.at(-1)?.unlockDay ?? null;
  const unitsWhere = (isCounted: (lot: LotStatus) => boolean): UnitsE2 =>
    sum(soldLots.filter(isCounted), (lot) => lot.unitsE2);
  return {
    locked: unlockDay === null ? null : { unlockDay, unitsE2: unitsWhere((lot) => lot.unlockDay !== null) },
    shortHeldE2: unitsWhere((lot) => lot.daysHeld < SHORT_HOLDING_DAYS && lot.rateE8 !== 0 && fund.type !== 'money'),
  };
}
