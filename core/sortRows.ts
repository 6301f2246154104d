const ROW_SPAN = 2 ** 16;
const STEPS_PER_ONE = 1e6;
const LARGEST = 1e5;

/**
 * Rows below 65,536 in the order of their values, to six decimals. Missing values come last, and ties by row.
 * Each value and its row share one number, which sorts natively: a comparator takes a phone five times as long.
 */
export function sortRows(rows: readonly number[], values: readonly (number | null)[], isDescending: boolean): number[] {
  const count = rows.length;
  const scale = isDescending ? -STEPS_PER_ONE : STEPS_PER_ONE;
  const keys = new Float64Array(count);
  const { round } = Math;
  for (let place = 0; place < count; place++) {
    const row = rows[place];
    const value = values[row];
    const steps =
      value === null
        ? LARGEST * STEPS_PER_ONE + 1
        : round((value > LARGEST ? LARGEST : value < -LARGEST ? -LARGEST : value) * scale);
    keys[place] = steps * ROW_SPAN + row;
  }
  // Converting to 16 bits keeps a number's remainder by 65,536, which is its row.
  const sorted = new Uint16Array(keys.sort());
  const result = new Array<number>(count);
  for (let place = 0; place < count; place++) result[place] = sorted[place];
  return result;
}

export function sortedBy<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number | null,
  isDescending: boolean,
): Item[] {
  return sortRows([...items.keys()], items.map(valueOf), isDescending).map((row) => items[row]);
}
