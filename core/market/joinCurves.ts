import { indexAtOrBefore } from '../common/collections/sorted';
import { lastValueOf, type Curve } from './growth';

/** Carries a curve of growth on by the returns of another, which starts from 1 on some day of its own. */
export function joinCurves(earlier: Curve, later: Curve): Curve {
  const lastDay = earlier.days.at(-1);
  if (lastDay === undefined) return later;
  const sharedRow = indexAtOrBefore(later.days, lastDay);
  const scale = lastValueOf(earlier) / (later.values[sharedRow] ?? 1);
  const laterValues = Array.from(later.values, (value) => value * scale);
  return {
    days: earlier.days.concat(later.days.slice(sharedRow + 1)),
    values: Array.from(earlier.values).concat(laterValues.slice(sharedRow + 1)),
  };
}
