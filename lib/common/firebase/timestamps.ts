/** A document with each of its timestamps as milliseconds, which is how the app holds and stores them. */
export function withMillis<Doc>(stored: unknown): Doc {
  if (typeof stored !== 'object' || stored === null || Array.isArray(stored)) return stored as Doc;
  if ('toMillis' in stored) return (stored as { toMillis(): Doc }).toMillis();
  return Object.fromEntries(Object.entries(stored).map(([field, value]) => [field, withMillis(value)])) as Doc;
}
