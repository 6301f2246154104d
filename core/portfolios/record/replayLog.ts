import type { EpochDay } from '../../common/dates';
import { valuesOn, type Curve, type TradingCurve } from '../../market/growth';
import { indexAtOrAfter, indexAtOrBefore } from '../../common/collections/sorted';
import { sum } from '../../common/math/sum';
import { holdMix } from '../holdMix';
import { totalWeightBp, WHOLE_BP } from '../mix';
import { mixOf, targetOf, type Target } from '../portfolio';
import type { Rebalance } from '../rebalance';
import { timingOf, type LogMarket } from './timing';

export type LogEntry = Pick<Rebalance<number>, 'at' | 'after'>;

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

/** One fund's part of a portfolio, from one entry to the next. */
interface Holding {
  fundCode: string;
  growth: Float64Array;
  endValue: number;
  /** The part of that value which has been in the fund since its last NAV. */
  pricedValue: number;
}

/**
 * Money added while a fund publishes no NAVs misses the jump at its next NAV. Otherwise an owner could buy a rise that
 * had already happened.
 */
function hold(
  fundCode: string,
  curve: Curve,
  days: readonly EpochDay[],
  invested: number,
  before: readonly Holding[],
): Holding {
  const growth = valuesOn(curve, days);
  const row = indexAtOrAfter(curve.days, days[0]);
  const silentDays = indexAtOrAfter(days, curve.days[row] ?? Infinity);
  let kept = invested;
  // Growth starts at 1, so a fund is cash until its first NAV.
  if (row === 0) growth.fill(1, 0, silentDays);
  else if (silentDays > 0) {
    kept = Math.min(invested, before.find((each) => each.fundCode === fundCode)?.pricedValue ?? 0);
    const scale = (kept + ((invested - kept) * growth[0]) / curve.values[row]) / invested;
    for (let index = silentDays; index < growth.length; index++) growth[index] *= scale;
  }
  const endValue = (invested * growth[growth.length - 1]) / growth[0];
  return { fundCode, growth, endValue, pricedValue: silentDays < days.length ? endValue : kept };
}

function weightsOf(holdings: readonly Holding[]): Target {
  const total = sum(holdings, ({ endValue }) => endValue);
  return targetOf(holdings.map(({ fundCode, endValue }) => ({ fundCode, weight: (WHOLE_BP * endValue) / total })));
}

/** A live portfolio's whole past, from nothing but its log and the NAVs. */
export function replayLog(log: readonly LogEntry[], market: LogMarket): Replay {
  const { calendar } = market;
  const moves = log.map(({ at, after }) => ({ atMs: at, mix: mixOf(after) }));
  const { effectiveDays, settledDay } = timingOf(moves, market);
  const mixes = effectiveDays.map((_, index) => moves[index].mix).filter((mix) => mix.length > 0);
  const isFrozen = mixes.length < effectiveDays.length;

  const first = indexAtOrAfter(calendar, effectiveDays[0] ?? Infinity);
  const bounds = [...effectiveDays, settledDay].map((day) => indexAtOrBefore(calendar, day) - first);
  const days = calendar.slice(first, first + bounds[mixes.length] + 1);
  const values = new Float64Array(days.length).fill(1, 0, 1);

  let holdings: Holding[] = [];
  mixes.forEach((mix, index) => {
    const held = days.slice(bounds[index], bounds[index + 1] + 1);
    const valuePerBp = values[bounds[index]] / totalWeightBp(mix);
    holdings = mix.map(({ fundCode, weight }) =>
      hold(fundCode, market.growths.get(fundCode) ?? CASH, held, weight * valuePerBp, holdings),
    );
    const growths = holdings.map(({ growth }) => growth);
    holdMix(values.subarray(bounds[index]), mix, growths, 0, held.length - 1);
  });
  return { effectiveDays, curve: { days, values }, drifted: weightsOf(holdings), isFrozen };
}
