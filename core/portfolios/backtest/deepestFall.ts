import type { EpochDay } from '../../common/dates';
import { shownBp } from '../../common/format';
import type { TradingCurve } from '../../market/growth';
import { drawdownsOf } from '../../market/risk';

export interface DeepestFall {
  depth: number;
  peakDay: EpochDay;
  troughDay: EpochDay;
  /** The first day back at or above the peak. Null if that has not come. */
  recoveryDay: EpochDay | null;
}

/** The fall behind the max drawdown. Null for a curve that never fell by enough to show. */
export function deepestFallOf({ days, values }: TradingCurve): DeepestFall | null {
  const drawdowns = drawdownsOf(values);
  const depth = drawdowns.reduce((deepest, each) => Math.max(deepest, each), 0);
  if (shownBp(depth) === 0) return null;
  const trough = drawdowns.indexOf(depth);
  return {
    depth,
    peakDay: days[drawdowns.lastIndexOf(0, trough)],
    troughDay: days[trough],
    recoveryDay: days[drawdowns.indexOf(0, trough)] ?? null,
  };
}
