import type { EpochDay } from '../dates';
import { valuesOn, type Curve, type TradingCurve } from '../market/growth';
import { indexAtOrAfter, indexAtOrBefore } from '../sorted';
import { sum } from '../sum';
import { holdMix } from './holdMix';
import { WHOLE_BP, type Mix } from './mix';
import { mixOf, targetOf, type Target } from './portfolio';
import { kindOf } from './rebalance';
import { timingOf, type LogEntry, type LogMarket } from './timing';

export interface Replay {
  effectiveDays: EpochDay[];
  /** The worth of 1 yuan put in when the first entry took effect. Empty until it has. */
  curve: TradingCurve;
  /** The weights on the curve's last day, not rounded. */
  drifted: Target;
  /** Its closing has taken effect. */
  isFrozen: boolean;
}

const CASH: Curve = { days: [], values: [] };

/** Growth starts at 1, so a fund is flat until its first NAV. */
function growthOn(growth: Curve, days: readonly EpochDay[]): Float64Array {
  return valuesOn(growth, days).fill(1, 0, indexAtOrAfter(days, growth.days[0] ?? Infinity));
}

function driftedOver(mix: Mix, growths: readonly Float64Array[]): Target {
  const worths = mix.map(({ weight }, fund) => (weight * growths[fund][growths[fund].length - 1]) / growths[fund][0]);
  const total = sum(worths, (worth) => worth);
  return targetOf(mix.map(({ fundCode }, fund) => ({ fundCode, weight: (WHOLE_BP * worths[fund]) / total })));
}

/** A live portfolio's whole past, from nothing but its log and the NAVs. */
export function replayLog(log: readonly LogEntry[], market: LogMarket): Replay {
  const { calendar } = market;
  const { effectiveDays, settledDay } = timingOf(log, market);
  const applied = log.slice(0, effectiveDays.length);
  const mixes = applied.filter((entry) => kindOf(entry) !== 'closed').map(({ after }) => mixOf(after));
  const isFrozen = mixes.length < applied.length;

  const first = indexAtOrAfter(calendar, effectiveDays[0] ?? Infinity);
  const bounds = [...effectiveDays, settledDay].map((day) => indexAtOrBefore(calendar, day) - first);
  const days = calendar.slice(first, first + bounds[mixes.length] + 1);
  const values = new Float64Array(days.length).fill(1, 0, 1);

  let growths: Float64Array[] = [];
  mixes.forEach((mix, place) => {
    const held = days.slice(bounds[place], bounds[place + 1] + 1);
    growths = mix.map(({ fundCode }) => growthOn(market.growths.get(fundCode) ?? CASH, held));
    holdMix(values.subarray(bounds[place]), mix, growths, 0, held.length - 1);
  });
  return { effectiveDays, curve: { days, values }, drifted: driftedOver(mixes.at(-1) ?? [], growths), isFrozen };
}
