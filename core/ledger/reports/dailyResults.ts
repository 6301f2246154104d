import { groupBy } from '../../common/collections/groupBy';
import { recordOf } from '../../common/collections/records';
import type { EpochDay } from '../../common/dates';
import type { CashFlow } from '../../common/math/irr';
import { sum } from '../../common/math/sum';
import type { Fen } from '../../common/money';
import type { Calendar } from '../../market/calendar';
import type { Position } from '../accounting/position';
import { positionResultsOf, type LedgerFlow, type PositionResults } from './positionResults';
import { marketValueFen } from './valuation';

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
  /** Each position's own. An opening balance counts as paid in at its market value. */
  positionFlows: LedgerFlow[][];
  valueFen: Fen;
  /** The date of the latest NAV in that value. */
  valueDay: EpochDay;
}

/** A new trade leaves the other positions the same objects, so only its own is worked out again. */
const resultsByPosition = new WeakMap<Position, PositionResults>();

function cachedResultsOf(position: Position, calendar: Calendar): PositionResults {
  const known = resultsByPosition.get(position);
  const results = known?.calendar === calendar ? known : positionResultsOf(position, calendar);
  resultsByPosition.set(position, results);
  return results;
}

function addPosition(results: DailyResults, own: PositionResults): void {
  const { isValued, valueChange, profit, buying, selling, paid, sold } = results;
  const { valuedPlaces, valueChangesFen } = own;
  for (let index = 0, count = valuedPlaces.length; index < count; index++) {
    const place = valuedPlaces[index];
    isValued[place] = 1;
    valueChange[place] += valueChangesFen[index];
  }
  for (const totals of own.postedDays) {
    const { place } = totals;
    profit[place] += totals.cashFen;
    buying[place] += totals.buyingFen;
    selling[place] += totals.sellingFen;
    paid[place] += totals.paidFen;
    sold[place] += totals.soldFen;
  }
  for (const { place, valueFen } of own.soldButEarning) results.soldButEarning[place] += valueFen;
  if (own.beforeHistoryFen !== 0) profit[valuedPlaces[0]] -= own.beforeHistoryFen;
}

/** The positions' P/L, day by day. A day's P/L is the change in value plus the cash received, less the cash paid. */
export function dailyResultsOf(positions: readonly Position[]): DailyResults {
  const calendar = positions.at(0)?.market.calendar ?? [];
  const parts = positions.map((position) => cachedResultsOf(position, calendar));
  const held = positions.filter(({ unitsE2 }) => unitsE2 > 0);
  const results: DailyResults = {
    ...recordOf(MEASURES, () => new Float64Array(calendar.length)),
    calendar,
    isValued: new Uint8Array(calendar.length),
    undatedFen: sum(parts, ({ undatedFen }) => undatedFen),
    positionFlows: parts.map(({ flows }) => flows),
    valueFen: sum(held, (position) => marketValueFen(position) ?? 0),
    valueDay: Math.max(0, ...held.map(({ market }) => market.fund.series.days.at(-1) ?? 0)),
  };
  for (const part of parts) addPosition(results, part);
  results.valueChange.forEach((changeFen, place) => (results.profit[place] += changeFen));
  return results;
}

/** Ascending. A switch is not new money: only a difference between its two legs is paid in or taken out. */
export function cashFlowsOf({ positionFlows }: DailyResults): CashFlow[] {
  const netted = [...groupBy(positionFlows.flat(), (flow) => flow.switchId)].flatMap(([switchId, own]) => {
    if (switchId === undefined) return own;
    const amount = sum(own, (leg) => leg.amount);
    return amount === 0 ? [] : { day: Math.max(...own.map((leg) => leg.day)), amount };
  });
  return netted.sort((a, b) => a.day - b.day);
}
