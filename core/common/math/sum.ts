export function sum<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

/** Over the items that have a value. Null when none has. */
export function weightedMean<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number | null,
  weightOf: (item: Item) => number = () => 1,
): number | null {
  const valued = items.filter((item) => valueOf(item) !== null);
  return valued.length === 0
    ? null
    : sum(valued, (item) => (valueOf(item) ?? 0) * weightOf(item)) / sum(valued, weightOf);
}
