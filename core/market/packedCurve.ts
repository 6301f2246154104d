import { fromDeltas, toDeltas } from '../common/documents/deltas';
import { roundScaled } from '../common/money';
import type { Curve } from './growth';

/** A curve as JSON of integer deltas, which Firestore holds as one unindexed string. */
export type PackedCurve = string;

export function packCurve({ days, values }: Curve, decimals: number): PackedCurve {
  const scale = 10 ** decimals;
  const scaled = days.map((_, row) => roundScaled(values[row], scale));
  return JSON.stringify({ decimals, days: toDeltas(days), values: toDeltas(scaled) });
}

export function unpackCurve(packed: PackedCurve): Curve {
  const { decimals, days, values } = JSON.parse(packed) as { decimals: number; days: number[]; values: number[] };
  const scale = 10 ** decimals;
  return { days: fromDeltas(days), values: fromDeltas(values).map((value) => value / scale) };
}
