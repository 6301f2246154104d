import type { EpochDay } from '../common/dates';
import { E4, type NavE4 } from '../common/money';
import { dayIndexAtOrAfter } from '../common/collections/dayIndex';
import { indexAtOrBefore } from '../common/collections/sorted';
import { isTradingDay, tradingDayOnOrAfter, tradingDayOnOrBefore, type Calendar } from './calendar';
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

/** For each order day from `firstDay` on, the row of the fund's series that prices it. */
export interface DealingRows {
  calendar: Calendar;
  firstDay: EpochDay;
  rows: Int32Array;
}

const dealingRowsByFund = new WeakMap<FundSeries, DealingRows>();

export function dealingRowsOf({ fund, calendar }: FundMarket): DealingRows {
  const known = dealingRowsByFund.get(fund);
  if (known?.calendar === calendar) return known;
  const { days } = fund.series;
  const firstDay = (tradingDayOnOrBefore(calendar, days[0] - 1) ?? calendar[0] - 1) + 1;
  const rows = new Int32Array(Math.max(0, days[days.length - 1] - firstDay + 1));
  let dayCount = 0;
  for (let row = 0, place = 0; row < days.length; row++) {
    while (calendar[place] < days[row]) place++;
    if (calendar[place] === days[row]) while (firstDay + dayCount <= days[row]) rows[dayCount++] = row;
  }
  const dealingRows = { calendar, firstDay, rows: rows.subarray(0, dayCount) };
  dealingRowsByFund.set(fund, dealingRows);
  return dealingRows;
}

/** The first trading day on or after the order's for which the fund has a NAV, or null while that is unknown. */
export function dealingFor(market: FundMarket, orderDay: EpochDay): Dealing | null {
  const { rows, firstDay } = dealingRowsOf(market);
  const row: number | undefined = rows[orderDay - firstDay];
  const { series } = market.fund;
  return row === undefined ? null : { day: series.days[row], navE4: series.navE4[row] };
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
