import { shallow } from 'zustand/shallow';

const MAX_RESULTS_PER_KEY = 16;

/**
 * Like `useMemo`, but shared by every screen, so a result is worked out once however many show it. Results are kept for
 * as long as the first argument lives. The other arguments are compared shallowly.
 */
export function memoize<Key extends object, Rest extends unknown[], Result>(
  compute: (key: Key, ...rest: Rest) => Result,
): (key: Key, ...rest: Rest) => Result {
  const cache = new WeakMap<Key, { rest: Rest; result: Result }[]>();
  return (key, ...rest) => {
    const entries = cache.get(key) ?? [];
    const entry = entries.find((each) => each.rest.every((value, index) => shallow(value, rest[index]))) ?? {
      rest,
      result: compute(key, ...rest),
    };
    cache.set(key, [entry, ...entries.filter((each) => each !== entry)].slice(0, MAX_RESULTS_PER_KEY));
    return entry.result;
  };
}
