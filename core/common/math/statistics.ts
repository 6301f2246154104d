export function mean(values: Float64Array): number {
  let total = 0;
  for (let index = 0; index < values.length; index++) total += values[index];
  return total / values.length;
}

export function covariance(a: Float64Array, b: Float64Array): number {
  const [meanA, meanB] = [mean(a), mean(b)];
  let total = 0;
  for (let index = 0; index < a.length; index++) total += (a[index] - meanA) * (b[index] - meanB);
  return total / (a.length - 1);
}

/** Null when either never moves. */
export function correlation(a: Float64Array, b: Float64Array): number | null {
  const spread = Math.sqrt(covariance(a, a) * covariance(b, b));
  return spread > 0 ? covariance(a, b) / spread : null;
}

export function returnsBetween(values: Float64Array): Float64Array {
  return values.subarray(1).map((value, before) => value / values[before] - 1);
}
