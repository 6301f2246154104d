import type { EpochDay } from '../common/dates';
import { E4, type NavE4 } from '../common/money';
import { dayIndexAtOrAfter } from '../common/collections/dayIndex';
import { indexAtOrBefore } from '../common/collections/sorted';
import { isTradingDay, tradingDayOnOrAfter, type Calendar } from './calendar';
import type { FundSeries } from './navSeries';

/** All that it takes to price and value one fund. */
export interface FundMarket {
  fund: FundSeries;
  calendar: Calendar;
}

export interface Dealing {
  day: EpochDay;
  navE4: NavE4;
}

/** True when an order would have been dealt before the first NAV that the feed has, so that none will ever come. */
export function predatesHistory({ fund, calendar }: FundMarket, orderDay: EpochDay): boolean {
  if (orderDay < calendar[0]) return true;
  const firstDay = fund.series.days[0];
  return orderDay < firstDay && (tradingDayOnOrAfter(calendar, orderDay) ?? orderDay) < firstDay;
}

/** The first trading day on or after the order's for which the fund has a NAV, or null while that is unknown. */
export function dealingFor(market: FundMarket, orderDay: EpochDay): Dealing | null {
  if (predatesHistory(market, orderDay)) return null;
  const { days, navE4 } = market.fund.series;
  for (let row = dayIndexAtOrAfter(days, orderDay); row < days.length; row++) {
    const day = days[row];
    if (isTradingDay(market.calendar, day)) return { day, navE4: navE4[row] };
  }
  return null;
}

/** The last trading day on or before this day for which the fund has a NAV. It values a holding, and prices no trade. */
export function lastDealingBy(market: FundMarket, day: EpochDay): Dealing | null {
  const dealing = dealingFor(market, lastOrderDayBefore(market, day + 1));
  return dealing && dealing.day <= day ? dealing : null;
}

/** An offer runs for three months at most, and its result is confirmed within days of the launch. */
const OFFER_DAYS = { before: 120, after: 10 };

/** The fund's first day, if a buy of this day and price was a subscription to its offer, which deals at 1.00. */
export function launchDayFor({ fund }: FundMarket, day: EpochDay, navE4: NavE4 | null): EpochDay | null {
  const firstDay = fund.series.days[0];
  const isInOffer =
    day >= firstDay - OFFER_DAYS.before && day <= firstDay + (fund.type === 'money' ? 0 : OFFER_DAYS.after);
  return navE4 === E4 && isInOffer ? firstDay : null;
}

/** A confirmation is dated at most this many trading days after its order was dealt. */
export const MAX_CONFIRMATION_LAG_DAYS = 3;

/** For a trade that may be dated by its confirmation: the latest day, from its own back, whose NAV is the trade's. */
export function dealingAtNav(market: FundMarket, day: EpochDay, navE4: NavE4): Dealing | null {
  const own = dealingFor(market, day);
  if (own?.navE4 === navE4) return own;
  const place = dayIndexAtOrAfter(market.calendar, day);
  const before = market.calendar.slice(Math.max(0, place - MAX_CONFIRMATION_LAG_DAYS), place);
  return before.map((each) => dealingFor(market, each)).findLast((dealing) => dealing?.navE4 === navE4) ?? null;
}

/**
 * The last order day that is dealt before the given day. Such orders take part in that day's split, dividend and
 * move. A Saturday's order does not take part in Monday's, since it is priced after them.
 */
export function lastOrderDayBefore({ fund, calendar }: FundMarket, day: EpochDay): EpochDay {
  const { days } = fund.series;
  let row = indexAtOrBefore(days, day - 1);
  while (row >= 0 && !isTradingDay(calendar, days[row])) row--;
  return days[row] ?? day - 1;
}

export function marketsByCode<Market extends FundMarket>(markets: readonly (Market | null)[]): Map<string, Market> {
  return new Map(markets.flatMap((market) => (market ? [[market.fund.code, market]] : [])));
}
