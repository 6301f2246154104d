import { indexAtOrAfter, indexAtOrBefore } from '../../common/collections/sorted';
import type { EpochDay } from '../../common/dates';
import type { CashFlow } from '../../common/math/irr';
import { worthFen, type Fen, type NavE4, type UnitsE2 } from '../../common/money';
import type { Calendar } from '../../market/calendar';
import { predatesHistory, type FundMarket } from '../../market/dealing';
import { incomeByRowE2, type Position } from '../accounting/position';
import { isDividend, type Posting } from '../accounting/posting';

export type LedgerFlow = CashFlow & { switchId?: string };

/** What the postings of one trading day add up to. `place` is that day's place in the calendar. */
export interface DayTotals {
  place: number;
  unitsE2: UnitsE2;
  cashFen: Fen;
  buyingFen: Fen;
  sellingFen: Fen;
  paidFen: Fen;
  soldFen: Fen;
}

/** One position's part of the daily results. Most days have no posting, so only its value is kept for every day. */
export interface PositionResults {
  calendar: Calendar;
  /** The places in the calendar of the days on which it was valued, and how much its value changed on each. */
  valuedPlaces: number[];
  valueChangesFen: Fen[];
  postedDays: DayTotals[];
  /** Money-fund value that was sold, but still earned over the days off before a day. */
  soldButEarning: { place: number; valueFen: Fen }[];
  /** The P/L that its first day shows only because it was bought before the fund's first NAV. */
  beforeHistoryFen: Fen;
  undatedFen: Fen;
  flows: LedgerFlow[];
}

/** A payout above this share of a holding's value was most likely earned by units that have been sold since. */
const MAX_LIKELY_YIELD = 0.25;

/**
 * A dividend counts on its ex-date, when the NAV falls by it, whichever day it was recorded on. One that the feed lacks
 * goes back to the latest posting before which enough was held to earn it.
 */
function earningDay(postings: readonly Posting[], place: number, market: FundMarket): EpochDay {
  const posting = postings[place];
  if (posting.payout || !isDividend(posting)) return posting.payout?.exDay ?? posting.day;
  const { days, navE4 } = market.fund.series;
  const eveNavE4 = (day: EpochDay): NavE4 => navE4[indexAtOrBefore(days, day - 1)] ?? 0;
  const gainFen = posting.cashFen + worthFen(posting.unitsE2, eveNavE4(posting.day));
  for (let earlier = place; earlier >= 0; earlier--) {
    const { day, sellableE2 } = postings[earlier];
    const opensItsDay = postings[earlier - 1]?.day !== day;
    if (opensItsDay && worthFen(sellableE2, eveNavE4(day)) * MAX_LIKELY_YIELD >= gainFen) return day;
  }
  return posting.day;
}

function addToDay(results: PositionResults, totals: DayTotals, posting: Posting, navE4: NavE4 | undefined): void {
  const { kind, day, unitsE2 } = posting;
  totals.unitsE2 += unitsE2;
  if (posting.cashFen === 0) return;
  const valueFen = navE4 ? worthFen(unitsE2, navE4) : -posting.cashFen;
  const cashFen = kind === 'opening' ? -valueFen : posting.cashFen;
  results.undatedFen += posting.cashFen - cashFen;
  results.flows.push({ day, amount: cashFen, switchId: posting.trade?.switchId });
  totals.cashFen += cashFen;
  if (unitsE2 > 0) {
    totals.paidFen -= cashFen;
    totals.buyingFen += valueFen + cashFen;
  } else if (!isDividend(posting)) {
    totals.soldFen -= valueFen;
    totals.sellingFen += valueFen + cashFen;
  }
}

/** The postings that move units or cash, each with the day that it counts on. A money fund's daily income is apart. */
function datedPostings({ postings, market }: Position): { posting: Posting; day: EpochDay }[] {
  return postings
    .map((posting, place) => ({ posting, day: earningDay(postings, place, market) }))
    .filter(({ posting }) => !posting.unitsByRowE2 && (posting.unitsE2 !== 0 || posting.cashFen !== 0))
    .sort((a, b) => a.day - b.day);
}

export function positionResultsOf(position: Position, calendar: Calendar): PositionResults {
  const { market } = position;
  const { days, navE4 } = market.fund.series;
  const [valuedPlaces, valueChangesFen]: number[][] = [[], []];
  const results: PositionResults = {
    calendar,
    valuedPlaces,
    valueChangesFen,
    postedDays: [],
    soldButEarning: [],
    beforeHistoryFen: 0,
    undatedFen: 0,
    flows: [],
  };
  const queue = datedPostings(position);
  if (queue.length === 0) return results;
  let next = 0;

  function takeUpTo(day: EpochDay, place: number, closeE4: NavE4 | undefined): DayTotals {
    const totals = { place, unitsE2: 0, cashFen: 0, buyingFen: 0, sellingFen: 0, paidFen: 0, soldFen: 0 };
    while (next < queue.length && queue[next].day <= day) addToDay(results, totals, queue[next++].posting, closeE4);
    return totals;
  }

  const incomeE2 = market.fund.type === 'money' ? incomeByRowE2(position) : null;
  let [nextDay, heldE2, earnedE2, valueFen, soldFen] = [queue[0].day, 0, 0, 0, 0];
  for (let row = indexAtOrAfter(days, nextDay), place = 0, rowCount = days.length; row < rowCount; row++) {
    const day = days[row];
    if (incomeE2) earnedE2 += incomeE2[row];
    while (calendar[place] < day) place++;
    if (calendar[place] !== day) continue;
    if (soldFen > 0 && incomeE2 && calendar[place - 1] < day - 1)
      results.soldButEarning.push({ place, valueFen: soldFen });

    const totals = nextDay <= day ? takeUpTo(day, place, navE4[row]) : null;
    soldFen = totals ? totals.soldFen : 0;
    if (totals) {
      results.postedDays.push(totals);
      heldE2 += totals.unitsE2;
      nextDay = queue.at(next)?.day ?? Infinity;
    }
    heldE2 += earnedE2;
    const closeFen = worthFen(heldE2, navE4[row]);
    if (closeFen !== 0 || valueFen !== 0 || totals || earnedE2 !== 0) {
      valuedPlaces.push(place);
      valueChangesFen.push(closeFen - valueFen);
    }
    valueFen = closeFen;
    earnedE2 = 0;
    place++;
  }

  if (predatesHistory(market, queue[0].day) && results.postedDays.length > 0)
    results.beforeHistoryFen = valueChangesFen[0] + results.postedDays[0].cashFen;
  const { cashFen } = takeUpTo(Infinity, calendar.length, navE4.at(-1));
  results.undatedFen += results.beforeHistoryFen + worthFen(position.unitsE2, navE4.at(-1) ?? 0) - valueFen + cashFen;
  return results;
}
