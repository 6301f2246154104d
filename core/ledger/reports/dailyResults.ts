import { groupBy } from '../../common/collections/groupBy';
import { sum } from '../../common/math/sum';
import { recordOf } from '../../common/collections/records';
import { indexAtOrAfter, indexAtOrBefore } from '../../common/collections/sorted';
import type { EpochDay } from '../../common/dates';
import type { CashFlow } from '../../common/math/irr';
import { worthFen, type Fen, type NavE4, type UnitsE2 } from '../../common/money';
import type { Calendar } from '../../market/calendar';
import { predatesHistory, type FundMarket } from '../../market/dealing';
import { incomeByRowE2, type Position } from '../accounting/position';
import { isDividend, type Posting } from '../accounting/posting';

/**
 * In fen, for each day of the calendar. `buying` and `selling` are the parts of `profit` that the day's own trades made,
 * which are mostly their fees. `sold` is the value of the units sold.
 * `soldButEarning` is money-fund value that was sold, but still earned over the days off before.
 */
const MEASURES = ['profit', 'buying', 'selling', 'paid', 'sold', 'valueChange', 'soldButEarning'] as const;

export interface DailyResults extends Record<(typeof MEASURES)[number], Float64Array> {
  calendar: Calendar;
  /** 1 on the days when something that was held or traded had a NAV. */
  isValued: Uint8Array;
  /** P/L of no trading day: that in opening balances, before a fund's first NAV, or after its last trading day's. */
  undatedFen: Fen;
  /** Ascending. An opening balance counts as paid in at its market value. */
  flows: (CashFlow & { switchId?: string })[];
  valueFen: Fen;
  /** The date of the latest NAV in that value. */
  valueDay: EpochDay;
}

/** What some postings add up to at one NAV. */
interface DayTotals extends Record<'cashFen' | 'buyingFen' | 'sellingFen' | 'paidFen' | 'soldFen', Fen> {
  unitsE2: UnitsE2;
}

const NO_POSTINGS: DayTotals = { unitsE2: 0, cashFen: 0, buyingFen: 0, sellingFen: 0, paidFen: 0, soldFen: 0 };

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

function addUp(results: DailyResults, postings: readonly Posting[], navE4: NavE4 | undefined): DayTotals {
  const totals = { ...NO_POSTINGS };
  for (const posting of postings) {
    const { kind, day, unitsE2 } = posting;
    totals.unitsE2 += unitsE2;
    if (posting.cashFen === 0) continue;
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
  return totals;
}

function addPosition(results: DailyResults, position: Position): void {
  const { calendar, isValued, valueChange, profit } = results;
  const { market } = position;
  const { days, navE4 } = market.fund.series;
  const queue = position.postings
    .map((posting, place, all) => ({ posting, day: earningDay(all, place, market) }))
    .filter(({ posting }) => !posting.unitsByRowE2 && (posting.unitsE2 !== 0 || posting.cashFen !== 0))
    .sort((a, b) => a.day - b.day);
  if (queue.length === 0) return;
  const incomeE2 = incomeByRowE2(position);
  let [next, heldE2, earnedE2, valueFen, place] = [0, 0, 0, 0, 0];

  function takeUpTo(day: EpochDay, closeE4: NavE4 | undefined): DayTotals {
    const first = next;
    while (next < queue.length && queue[next].day <= day) next++;
    if (next === first) return NO_POSTINGS;
    const postings = queue.slice(first, next).map(({ posting }) => posting);
    return addUp(results, postings, closeE4);
  }

  let isBeforeHistory = predatesHistory(market, queue[0].day);
  let totals = NO_POSTINGS;
  for (let row = indexAtOrAfter(days, queue[0].day); row < days.length; row++) {
    const day = days[row];
    earnedE2 += incomeE2[row];
    while (calendar[place] < day) place++;
    if (calendar[place] !== day) continue;
    if (market.fund.type === 'money' && calendar[place - 1] < day - 1) results.soldButEarning[place] += totals.soldFen;

    totals = takeUpTo(day, navE4[row]);
    const isQuiet = totals === NO_POSTINGS && earnedE2 === 0;
    heldE2 += earnedE2 + totals.unitsE2;
    earnedE2 = 0;
    const changeFen = worthFen(heldE2, navE4[row]) - valueFen;
    if (valueFen === 0 && changeFen === 0 && isQuiet) continue;
    valueFen += changeFen;
    isValued[place] = 1;
    valueChange[place] += changeFen;
    if (isBeforeHistory) results.undatedFen += changeFen + totals.cashFen;
    else if (totals === NO_POSTINGS) profit[place] += changeFen;
    else {
      profit[place] += changeFen + totals.cashFen;
      results.buying[place] += totals.buyingFen;
      results.selling[place] += totals.sellingFen;
      results.sold[place] += totals.soldFen;
      results.paid[place] += totals.paidFen;
    }
    isBeforeHistory = false;
  }

  const { cashFen } = takeUpTo(Infinity, navE4.at(-1));
  const latestFen = worthFen(position.unitsE2, navE4.at(-1) ?? 0);
  results.undatedFen += latestFen - valueFen + cashFen;
  results.valueFen += latestFen;
  if (position.unitsE2 > 0) results.valueDay = Math.max(results.valueDay, days[days.length - 1]);
}

/** A switch is not new money: only a difference between its two legs is paid in or taken out. */
function withSwitchesNetted(flows: DailyResults['flows']): CashFlow[] {
  return [...groupBy(flows, (flow) => flow.switchId)].flatMap(([switchId, own]) => {
    if (switchId === undefined) return own;
    const amount = sum(own, (leg) => leg.amount);
    return amount === 0 ? [] : { day: Math.max(...own.map((leg) => leg.day)), amount };
  });
}

function emptyResults(calendar: Calendar): DailyResults {
  return {
    ...recordOf(MEASURES, () => new Float64Array(calendar.length)),
    calendar,
    isValued: new Uint8Array(calendar.length),
    undatedFen: 0,
    flows: [],
    valueFen: 0,
    valueDay: 0,
  };
}

/** A new trade leaves the other positions the same objects, so only its own is worked out again. */
const resultsByPosition = new WeakMap<Position, DailyResults>();

/** To save memory, its arrays start at its first valued day. They end with the calendar. */
function ownResultsOf(position: Position, calendar: Calendar): DailyResults {
  const known = resultsByPosition.get(position);
  if (known?.calendar === calendar) return known;
  const results = emptyResults(calendar);
  addPosition(results, position);
  const first = Math.max(0, results.isValued.indexOf(1));
  for (const measure of MEASURES) results[measure] = results[measure].slice(first);
  results.isValued = results.isValued.slice(first);
  resultsByPosition.set(position, results);
  return results;
}

function addToEnd(totals: Float64Array, values: Float64Array): void {
  const offset = totals.length - values.length;
  for (let place = 0; place < values.length; place++) totals[offset + place] += values[place];
}

/** The positions' P/L, day by day. */
export function dailyResultsOf(positions: readonly Position[]): DailyResults {
  const results = emptyResults(positions.at(0)?.market.calendar ?? []);
  const { calendar, isValued } = results;
  const parts = positions.map((position) => ownResultsOf(position, calendar));
  for (const part of parts) {
    for (const measure of MEASURES) addToEnd(results[measure], part[measure]);
    const offset = calendar.length - part.isValued.length;
    part.isValued.forEach((flag, place) => (isValued[offset + place] |= flag));
  }
  return {
    ...results,
    undatedFen: sum(parts, ({ undatedFen }) => undatedFen),
    flows: withSwitchesNetted(parts.flatMap(({ flows }) => flows)).sort((a, b) => a.day - b.day),
    valueFen: sum(parts, ({ valueFen }) => valueFen),
    valueDay: Math.max(0, ...parts.map(({ valueDay }) => valueDay)),
  };
}
