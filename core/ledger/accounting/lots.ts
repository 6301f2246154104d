import type { EpochDay } from '../../common/dates';
import { E4, E8, mulDiv, roundedQuotient, type Fen, type NavE4, type UnitsE2 } from '../../common/money';
import { confirmationDay, sellRateE8 } from '../../funds/fees';
import type { FundMarket } from '../../market/dealing';

/** Units that were dealt on one day. Lots decide selling fees and locks, never cost. */
export interface Lot {
  day: EpochDay;
  unitsE2: UnitsE2;
}

/** The day of units whose purchase date is not known. */
export const LONG_HELD: EpochDay = -Infinity;

/** Calendar days from the lot's confirmation to that of a sell dealt on `sellDay`. */
export function daysHeld(market: FundMarket, lot: Lot, sellDay: EpochDay): number {
  return confirmationDay(market, sellDay) - confirmationDay(market, lot.day);
}

/** Keeps the lots in order of age. */
export function addLot(lots: Lot[], lot: Lot): void {
  let place = lots.length;
  while (place > 0 && lots[place - 1].day > lot.day) place--;
  if (place === lots.length) lots.push(lot);
  else lots.splice(place, 0, lot);
}

export function addToNewestLot(lots: Lot[], unitsE2: UnitsE2): void {
  if (lots.length === 0) lots.push({ day: LONG_HELD, unitsE2 });
  else lots[lots.length - 1].unitsE2 += unitsE2;
}

/** The parts of the lots that a sell of so many units would take, oldest first. */
export function oldestUnits(lots: readonly Lot[], unitsE2: UnitsE2): Lot[] {
  const parts: Lot[] = [];
  for (let place = 0, leftE2 = unitsE2; leftE2 > 0 && place < lots.length; place++) {
    const { day, unitsE2: lotE2 } = lots[place];
    parts[place] = { day, unitsE2: lotE2 < leftE2 ? lotE2 : leftE2 };
    leftE2 -= lotE2;
  }
  return parts;
}

/** Removes the oldest units from the lots, and returns them. */
export function takeOldestUnits(lots: Lot[], unitsE2: UnitsE2): Lot[] {
  const parts = oldestUnits(lots, unitsE2);
  const last = parts.length - 1;
  if (last < 0) return parts;
  lots[last].unitsE2 -= parts[last].unitsE2;
  lots.splice(0, lots[last].unitsE2 > 0 ? last : parts.length);
  return parts;
}

/** The lots after a split, with its rounding in the newest. */
export function scaledLots(lots: readonly Lot[], beforeE2: UnitsE2, afterE2: UnitsE2): Lot[] {
  const scaled = lots.map(({ day, unitsE2 }, place) => ({
    day,
    unitsE2: place === lots.length - 1 ? afterE2 : mulDiv(unitsE2, afterE2, beforeE2),
  }));
  return oldestUnits(scaled, afterE2).filter((lot) => lot.unitsE2 > 0);
}

/** Each part pays the rate for its own days held, and the sum is rounded once. Without a schedule it is 0. */
export function sellFeeFen(market: FundMarket, parts: readonly Lot[], sellDay: EpochDay, navE4: NavE4): Fen {
  const { sellSchedule } = market.fund.terms;
  if (!sellSchedule) return 0;
  const confirmedDay = confirmationDay(market, sellDay);
  let chargedUnitsE10 = 0n;
  for (const { day, unitsE2 } of parts) {
    const rateE8 = sellRateE8(sellSchedule, confirmedDay - confirmationDay(market, day));
    if (rateE8 > 0) chargedUnitsE10 += BigInt(unitsE2) * BigInt(rateE8);
  }
  return chargedUnitsE10 === 0n ? 0 : roundedQuotient(chargedUnitsE10 * BigInt(navE4), E4 * E8);
}
