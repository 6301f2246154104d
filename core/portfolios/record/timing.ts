import { isoDate, shanghaiDay, type EpochDay } from '../../common/dates';
import { tradingDayOnOrAfter, type Calendar } from '../../market/calendar';
import type { FundMarket } from '../../market/dealing';
import { growthCurve, type Curve } from '../../market/growth';
import { isSilent } from '../../market/status';
import { indexAtOrAfter } from '../../common/collections/sorted';
import type { Mix } from '../mix';
import { navRowOn } from './navRow';

/** A log entry, as the mix that it moves to. It moves from that of the entry before it. */
export interface Move {
  atMs: number;
  mix: Mix;
}

export interface FundGrowth extends FundMarket {
  /** Has a point for each of the fund's NAVs. It is computed once, and only if it is needed. */
  growth: () => Curve;
}

export interface LogMarket {
  calendar: Calendar;
  /** The latest trading day on which any fund has a NAV. */
  marketDay: EpochDay;
  /** The log's funds, as far as the feed knows them. */
  funds: ReadonlyMap<string, FundGrowth>;
}

export interface Timing {
  /** The day on which each entry took effect. Those past its end are pending. */
  effectiveDays: EpochDay[];
  /** The last day whose value no NAV that is still to come can change. */
  settledDay: EpochDay;
}

export function withGrowth(market: FundMarket): FundGrowth {
  let curve: Curve | undefined;
  return { ...market, growth: () => (curve ??= growthCurve(market.fund.type, market.fund.series)) };
}

/** Of several entries with one effective day, only the last applies. */
export function isReplaced(effectiveDays: readonly EpochDay[], seq: number): boolean {
  return effectiveDays[seq - 1] === effectiveDays[seq];
}

/**
 * Whether a fund has no NAV for a day, and the entry should wait for one. A fund is cash before its first NAV. Each gap
 * is judged by its own length, so a fund that resumes later does not change the dates of past entries.
 */
function isAwaitingNav(code: string, day: EpochDay, { calendar, marketDay, funds }: LogMarket): boolean {
  const days = funds.get(code)?.fund.series.days ?? [];
  const row = navRowOn(days, day);
  if (row < 0 || days[row] === day) return false;
  const silenceEnd = Math.min(marketDay, (days[row + 1] ?? Infinity) - 1);
  return !isSilent(isoDate(days[row]), calendar, isoDate(silenceEnd));
}

function firstPricedDay(involved: Mix, earliest: EpochDay, market: LogMarket): EpochDay | null {
  const { calendar, marketDay } = market;
  for (let index = indexAtOrAfter(calendar, earliest); calendar[index] <= marketDay; index++) {
    const day = calendar[index];
    if (!involved.some(({ fundCode }) => isAwaitingNav(fundCode, day, market))) return day;
  }
  return null;
}

function lastReportedDay(held: Mix, market: LogMarket): EpochDay {
  const late = held.filter(({ fundCode }) => isAwaitingNav(fundCode, market.marketDay, market));
  return Math.min(
    market.marketDay,
    ...late.map(({ fundCode }) => market.funds.get(fundCode)?.fund.series.days.at(-1) ?? Infinity),
  );
}

export function timingOf(moves: readonly Move[], market: LogMarket): Timing {
  const effectiveDays: EpochDay[] = [];
  let pendingFrom = Infinity;
  let held: Mix = [];
  for (const { atMs, mix } of moves) {
    const earliest = Math.max(shanghaiDay(atMs) + 1, effectiveDays.at(-1) ?? -Infinity);
    const day = firstPricedDay(held.concat(mix), earliest, market);
    if (day === null) {
      pendingFrom = tradingDayOnOrAfter(market.calendar, earliest) ?? Infinity;
      break;
    }
    effectiveDays.push(day);
    held = mix;
  }
  return { effectiveDays, settledDay: Math.min(pendingFrom, lastReportedDay(held, market)) };
}
