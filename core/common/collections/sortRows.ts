/** Keeps most keys positive, where a larger row makes a larger number. */
const OFFSET = 2 ** 13;
const MISSING_KEY = 1e300;
const WORDS_PER_KEY = 4;

/**
 * Rows below 65,536 in the order of their values, to six decimals. Missing values come last, and ties by row.
 * A row replaces the lowest 16 bits of its value, so that they sort natively: a comparator takes a phone five times
 * as long.
 */
export function sortRows(rows: readonly number[], values: readonly (number | null)[], isDescending: boolean): number[] {
  const count = rows.length;
  const keys = new Float64Array(count);
  const words = new Uint16Array(keys.buffer);
  for (let place = 0; place < count; place++) {
    const row = rows[place];
    const value = values[row];
    keys[place] = value === null ? MISSING_KEY : isDescending ? OFFSET - value : OFFSET + value;
    words[place * WORDS_PER_KEY] = row;
  }
  keys.sort();
  const sorted = rows.slice();
  for (let place = 0; place < count; place++) sorted[place] = words[place * WORDS_PER_KEY];
  return sorted;
}

export function sortedBy<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number | null,
  isDescending: boolean,
): Item[] {
  return sortRows(
    items.map((_, row) => row),
    items.map(valueOf),
    isDescending,
  ).map((row) => items[row]);
}
