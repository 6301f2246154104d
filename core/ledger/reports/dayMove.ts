import { epochDay, type EpochDay } from '../../common/dates';
import { rateE8Of } from '../../funds/terms';
import { tradingDayOnOrBefore } from '../../market/calendar';
import { lastOrderDayBefore, type FundMarket } from '../../market/dealing';
import type { Estimate } from '../../market/estimate';
import type { NavSeries } from '../../market/navSeries';
import { E8, E9, mulDiv, worthFen, type Fen, type NavE4, type UnitsE2 } from '../../common/money';
import { indexAtOrBefore } from '../../common/collections/sorted';
import { sum } from '../../common/math/sum';
import { postingsAfter, unitsAtCloseE2, type Position } from '../accounting/position';
import { isDividend } from '../accounting/posting';

/** One fund's market, with the operator's estimate if it has one. */
export interface LiveFundMarket extends FundMarket {
  estimate: Estimate | undefined;
}

export interface DayMove {
  changeFen: Fen;
  estimated: boolean;
}

/** The latest trading day for which the fund has a NAV or an estimate. */
export function latestQuotedDay({ fund, calendar, estimate }: LiveFundMarket): EpochDay | null {
  const navDay = fund.series.days.at(-1) ?? -Infinity;
  return tradingDayOnOrBefore(calendar, Math.max(navDay, estimate ? epochDay(estimate.date) : -Infinity));
}

/** The gain of the units held at the close of `since`, through any split or payout, to a closing NAV on `day`. */
function gainFen(heldE2: UnitsE2, series: NavSeries, since: EpochDay, day: EpochDay, closeE4: NavE4): Fen {
  let unitsE2 = heldE2;
  let payoutFen = 0;
  for (const event of series.events.filter((each) => each.day > since && each.day <= day)) {
    unitsE2 = mulDiv(unitsE2, event.splitE9, E9);
    payoutFen += mulDiv(unitsE2, event.dividendE8, E8);
  }
  const openE4 = series.navE4[indexAtOrBefore(series.days, since)];
  return worthFen(unitsE2, closeE4) + payoutFen - worthFen(heldE2, openE4);
}

/** What the units that took part in a day's move were worth before it. */
export function valueBeforeFen(position: Position, day: EpochDay): Fen {
  const { series } = position.market.fund;
  const since = lastOrderDayBefore(position.market, day);
  return worthFen(unitsAtCloseE2(position, since), series.navE4[indexAtOrBefore(series.days, since)]);
}

/**
 * What a trading day made or lost, or null when that cannot be known yet. The feed tells of a dividend only with
 * the official NAV, so an estimate that gives only a NAV counts the dividends that the user has recorded for that day.
 */
export function dayMove(position: Position, market: LiveFundMarket, day: EpochDay): DayMove | null {
  const { fund, calendar, estimate } = market;
  const { series } = fund;
  const since = lastOrderDayBefore(market, day);
  if (indexAtOrBefore(series.days, since) < 0) return null;

  const row = indexAtOrBefore(series.days, day);
  const isOfficial = series.days[row] === day;
  const ofDay = postingsAfter(position, since).filter((posting) => posting.day <= day);
  if (fund.type === 'money') {
    const earnedE2 = sum(ofDay, ({ kind, unitsE2 }) => (kind === 'income' ? unitsE2 : 0));
    return isOfficial ? { changeFen: worthFen(earnedE2, series.navE4[row]), estimated: false } : null;
  }

  const heldE2 = unitsAtCloseE2(position, since);
  if (isOfficial) return { changeFen: gainFen(heldE2, series, since, day, series.navE4[row]), estimated: false };

  // Without the NAV of the trading day before, an estimate would pass off two days' move as one.
  if (!estimate || epochDay(estimate.date) !== day || since !== tradingDayOnOrBefore(calendar, day - 1)) return null;
  if (estimate.changePct !== null)
    return { changeFen: mulDiv(valueBeforeFen(position, day), rateE8Of(estimate.changePct), E8), estimated: true };
  const recorded = ofDay.filter((posting) => isDividend(posting) && !posting.payout && posting.day === day);
  const payoutFen = sum(recorded, ({ trade }) => trade?.amount ?? 0);
  return { changeFen: gainFen(heldE2, series, since, day, estimate.navE4) + payoutFen, estimated: true };
}
