export interface SortOrder<Key extends string> {
  by: Key;
  isDescending: boolean;
}

/** A tap on a heading sorts by it, highest first. A second tap reverses that. */
export function orderAfterTap<Key extends string>(order: SortOrder<Key>, by: Key): SortOrder<Key> {
  return { by, isDescending: order.by !== by || !order.isDescending };
}

/** For short lists, and exact for any amount of money. Missing values come last, and ties keep their order. */
export function sortedExactly<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number | null,
  isDescending: boolean,
): Item[] {
  return [...items].sort((first, second) => {
    const [a, b] = [valueOf(first), valueOf(second)];
    if (a === null || b === null) return Number(a === null) - Number(b === null);
    return isDescending ? b - a : a - b;
  });
}
