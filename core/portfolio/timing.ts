import { isoDate, shanghaiDay, type EpochDay } from '../dates';
import { tradingDayOnOrAfter, type Calendar } from '../market/calendar';
import type { Curve } from '../market/growth';
import { isSilent } from '../market/status';
import { indexAtOrAfter, indexAtOrBefore } from '../sorted';
import type { Rebalance } from './rebalance';

export type LogEntry = Pick<Rebalance<number>, 'at' | 'before' | 'after'>;

export interface LogMarket {
  calendar: Calendar;
  /** The latest trading day on which any fund has a NAV. */
  marketDay: EpochDay;
  /** Each known fund's growth, with a point for each of its NAVs. */
  growths: ReadonlyMap<string, Curve>;
}

export interface Timing {
  /** The day on which each entry took effect. Those past its end are pending. */
  effectiveDays: EpochDay[];
  /** The last day whose value no NAV that is still to come can change. */
  settledDay: EpochDay;
}

/**
 * Whether a fund has no NAV for a day, and is worth waiting for. Before its first NAV it is cash. A silence is judged
 * by its own length, so that a fund which starts or comes back later moves no entry of the past.
 */
function holdsUp(code: string, day: EpochDay, { calendar, marketDay, growths }: LogMarket): boolean {
  const days = growths.get(code)?.days ?? [];
  const row = indexAtOrBefore(days, day);
  if (row < 0 || days[row] === day) return false;
  const silenceEnd = Math.min(marketDay, (days[row + 1] ?? Infinity) - 1);
  return !isSilent(isoDate(days[row]), calendar, isoDate(silenceEnd));
}

function firstPricedDay(codes: readonly string[], earliest: EpochDay, market: LogMarket): EpochDay | null {
  const { calendar, marketDay } = market;
  for (let index = indexAtOrAfter(calendar, earliest); calendar[index] <= marketDay; index++) {
    const day = calendar[index];
    if (!codes.some((code) => holdsUp(code, day, market))) return day;
  }
  return null;
}

function lastReportedDay(codes: readonly string[], market: LogMarket): EpochDay {
  const late = codes.filter((code) => holdsUp(code, market.marketDay, market));
  return Math.min(market.marketDay, ...late.map((code) => market.growths.get(code)?.days.at(-1) ?? Infinity));
}

export function timingOf(log: readonly LogEntry[], market: LogMarket): Timing {
  const effectiveDays: EpochDay[] = [];
  let pendingFrom = Infinity;
  for (const { at, before, after } of log) {
    const earliest = Math.max(shanghaiDay(at) + 1, effectiveDays.at(-1) ?? -Infinity);
    const day = firstPricedDay([...Object.keys(before), ...Object.keys(after)], earliest, market);
    if (day === null) {
      pendingFrom = tradingDayOnOrAfter(market.calendar, earliest) ?? Infinity;
      break;
    }
    effectiveDays.push(day);
  }
  const held = Object.keys(log[effectiveDays.length - 1]?.after ?? {});
  return { effectiveDays, settledDay: Math.min(pendingFrom, lastReportedDay(held, market)) };
}
