import type { EpochDay } from '../dates';

const tables = new WeakMap<readonly EpochDay[], Int32Array>();

function tableOf(days: readonly EpochDay[]): Int32Array {
  const [first] = days;
  const table = new Int32Array(days[days.length - 1] - first + 1);
  for (let offset = 0, index = 0; offset < table.length; offset++) {
    if (days[index] < first + offset) index++;
    table[offset] = index;
  }
  tables.set(days, table);
  return table;
}

/**
 * `indexAtOrAfter` for ascending days that never change, in constant time. A replay asks this several times a trade,
 * and without a JIT the binary searches would be its largest cost.
 */
export function dayIndexAtOrAfter(days: readonly EpochDay[], day: EpochDay): number {
  const offset = day - days[0];
  return offset > 0 ? ((tables.get(days) ?? tableOf(days))[offset] ?? days.length) : 0;
}
