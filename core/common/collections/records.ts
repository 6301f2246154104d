export function recordOf<Key extends string, Value>(
  keys: readonly Key[],
  valueOf: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, Value>;
}

/** Each value is worked out when it is first read, so spreading the record works them all out. */
export function lazyRecordOf<Key extends string, Value extends object>(
  keys: readonly Key[],
  valueOf: (key: Key) => Value,
): Record<Key, Value> {
  const getters = recordOf(keys, (key) => {
    let value: Value | undefined;
    return { enumerable: true, get: (): Value => (value ??= valueOf(key)) };
  });
  return Object.defineProperties({}, getters) as Record<Key, Value>;
}

export function keysOf<Key extends string>(record: Partial<Record<Key, unknown>>): Key[] {
  return Object.keys(record) as Key[];
}

export function mapValues<Key extends string, From, To>(
  record: Record<Key, From>,
  convert: (value: From) => To,
): Record<Key, To> {
  return recordOf(keysOf(record), (key) => convert(record[key]));
}
