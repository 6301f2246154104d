import { expect, test } from 'vitest';
import { lookThroughOf } from './lookThrough';

const held = (code, type, yuan, reportDate, weights = {}) => ({
  ...{ code, name: code, type, valueFen: yuan * 100 },
  stocks: Object.entries(weights).map(([stock, weightPct]) => ({
    reportDate,
    stockCode: stock,
    stockName: stock,
    weightPct,
  })),
});

const found = lookThroughOf([
  held('a', 'equity', 4000, '2024-03-31', { wine: 10, bank: 5, oil: 1 }),
  held('b', 'equity', 2000, '2023-12-31', { wine: 4, bank: 8 }),
  held('c', 'index', 1000, '2024-03-31', { oil: 3 }),
  held('d', 'money', 3000),
]);

test('the mix is by market value', () => {
  expect(found.types.map(({ type, share }) => [type, share])).toEqual([
    ['equity', 0.6],
    ['money', 0.3],
    ['index', 0.1],
  ]);
});

test('a stock is summed over the funds, with their report dates, as a share of everything held', () => {
  expect(found.stocks.map(({ code, valueFen }) => [code, valueFen])).toEqual([
    ['wine', 48_000],
    ['bank', 36_000],
    ['oil', 7000],
  ]);
  expect(found.stocks[0]).toMatchObject({ share: 0.048, fundCount: 2, reportDates: ['2023-12-31', '2024-03-31'] });
  expect(found.coverage).toEqual({ valueFen: 91_000, share: 0.091 });
});

test('two funds overlap by the smaller weight of each stock that they share', () => {
  expect(found.overlaps.map(({ funds: [a, b], weightPct }) => [a.code, b.code, weightPct])).toEqual([
    ['a', 'b', 9],
    ['a', 'c', 1],
  ]);
});

test('nothing held has no look-through', () => {
  expect(lookThroughOf([])).toBeNull();
});
