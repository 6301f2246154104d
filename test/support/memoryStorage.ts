/** A device's storage. `onStep` runs before each row is written, and may throw to cut a write short. */
export function memoryStorage({ rows = {}, capacity = Infinity, onStep = async () => {} } = {}) {
  const map = new Map(Object.entries(rows));
  const used = () => [...map.values()].reduce((total, value) => total + value.length, 0);
  return {
    map,
    used,
    get: async (keys) => keys.map((key) => map.get(key) ?? null),
    async set(pairs) {
      for (const [key, value] of pairs) {
        await onStep();
        if (used() - (map.get(key)?.length ?? 0) + value.length > capacity) throw new Error('database or disk is full');
        map.set(key, value);
      }
    },
    remove: async (keys) => keys.forEach((key) => map.delete(key)),
  };
}
