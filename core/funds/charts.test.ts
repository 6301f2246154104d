import { expect, test } from 'vitest';
import { calendar, seriesOf } from '@/test/support/market';
import { chartDays, navsOver, downsampledIndexes, returnsOver } from './charts';
import { periodReturn } from './figures';
import { growthCurve } from '../market/growth';

test("a period's chart ends at that period's return, also when both ends fall on a weekend", () => {
  const growth = growthCurve(
    'bond',
    seriesOf([
      ['2023-12-29', 1],
      ['2024-03-29', 1.1],
      ['2024-03-31', 1.2],
    ]),
  );
  expect(returnsOver(growth, chartDays(growth, calendar, 3)).values.at(-1)).toBe(periodReturn(growth, 3));
});

test('a line that starts late or ends early is drawn over the days that it has', () => {
  expect(returnsOver({ days: [2, 3, 4], values: [1, 1, 1] }, [1, 2, 3, 4]).days).toEqual([2, 3, 4]);
  expect(returnsOver({ days: [1, 2], values: [2, 3] }, [1, 2, 3, 4])).toEqual({
    days: [1, 2],
    values: Float64Array.of(0, 0.5),
  });
});

test('a missing accumulated NAV is left out of its line, not drawn as zero', () => {
  const series = seriesOf([
    ['2024-03-04', 1],
    ['2024-03-05', 1, { accNav: 1.5 }],
  ]);
  expect([...navsOver(series, series.days).accumulated.values]).toEqual([15_000]);
});

test("thinning a long line keeps its ends and a single day's spike and crash", () => {
  const values = Object.assign(new Array(2500).fill(1), { 1234: 9, 1240: 0.1 });
  const kept = downsampledIndexes(values, 100);
  expect(kept).toEqual(expect.arrayContaining([0, 1234, 1240, 2499]));
  expect(kept.length).toBeLessThanOrEqual(202);
});
