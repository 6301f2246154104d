import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { adjustment, buy, holdingIn } from '@/test/support/trades';

test.each([
  [2, '2024-03-01', 1000.37, 2000.37],
  [2, '2024-03-11', 1049, 2049],
  [2, '2024-02-29', 1000.37, 2000.37],
  [0.4, '2024-03-11', -600.01, 399.99],
  [2, '2024-03-11', 1051, 3051],
  [2, '2024-03-12', 1000, 3000],
])('1,000 units split by %d, with an adjustment on %s of %d, become %d', (split, date, units, held) => {
  const market = marketOf([
    ['2024-02-01', 1],
    ['2024-02-29', 1],
    ['2024-03-01', 1 / split, { split }],
    ['2024-03-11', 1],
    ['2024-03-12', 1],
  ]);
  const trades = [buy('2024-02-01', { units: 1000, nav: 1 }), adjustment(date, { units })];
  expect(holdingIn(market, trades)).toMatchObject({ unitsE2: Math.round(held * 100), costFen: 100_000 });
});
