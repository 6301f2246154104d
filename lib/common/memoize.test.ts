import { expect, test, vi } from 'vitest';
import { memoize } from './memoize';

test('a result is shared until its key, or an item of another argument, changes', () => {
  const compute = vi.fn((trades, codes) => ({ trades, codes }));
  const [shared, trades] = [memoize(compute), []];
  const first = shared(trades, ['000001']);
  expect(shared(trades, ['000002'])).not.toBe(first);
  expect(shared([], ['000001'])).not.toBe(first);
  expect(shared(trades, ['000001'])).toBe(first);
  expect(compute).toHaveBeenCalledTimes(3);
});
