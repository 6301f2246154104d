import { expect, test } from 'vitest';
import { fundOf } from '@/test/support/market';
import { groupsOf, sortWatched, storedName, watchedFundOf, watchEntriesOf } from './watchlist';

const fund = fundOf([
  ['2024-03-01', 2],
  ['2024-03-04', 1, { dividend: 1 }],
  ['2024-03-05', 1.1],
]);
const watchedOn = (since) => watchedFundOf({ code: fund.code, since }, fund);

test.each([
  ['a Saturday, from Friday’s NAV and with the dividend', '2024-03-02', 0.1],
  ['a day before its launch', '2023-12-01', 0.1],
  ['a day whose NAV is not out', '2024-03-06', 0],
])('the return since watching it on %s', (_, since, expected) => {
  expect(watchedOn(since).returnSinceWatched).toBeCloseTo(expected, 10);
});

test('a list of 0.2.1 opens whole, with no return since watching', () => {
  const entries = watchEntriesOf({ codes: ['000002', '000001'] });
  expect(entries.map(({ code }) => code)).toEqual(['000001', '000002']);
  expect(watchedFundOf(entries[0], fund)).toMatchObject({ name: fund.name, returnSinceWatched: null });
  expect(groupsOf(entries)).toEqual([]);
});

test('a fund that the device lacks keeps its name, and sorts last either way', () => {
  const funds = [watchedFundOf({ code: '000009', name: '未存基金' }, null), watchedOn('2024-03-01')];
  for (const isDescending of [true, false])
    expect(sortWatched(funds, { by: 'dayReturn', isDescending }).at(-1).name).toBe('未存基金');
});

test('a name is stored on one line, and is never cut inside a character', () => {
  expect(storedName(' 长期\n持有 🌲🌲', 7)).toBe('长期 持有 🌲');
});
