import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { buy, inputsOf, sell, sellAll } from '@/test/support/trades';
import { savedVersion, deletedVersion } from '../sync/merge';
import { sellBrokenBy } from './oversell';

const market = marketOf([
  ['2024-01-02', 1],
  ['2024-06-03', 2],
]);
const march = buy('2024-03-01', { units: 500, nav: 1 });
const april = sell('2024-04-01', { units: 500, nav: 1 });
const brokenBy = (trade, trades = [march, april]) =>
  sellBrokenBy([savedVersion(trade)], inputsOf([market], trades))?.trade.id;

test('a sell of all 500 may become 400', () => {
  expect(brokenBy({ ...april, units: 40_000 })).toBeUndefined();
});

test('moving the sell before the buy is refused, naming the sell', () => {
  expect(brokenBy({ ...april, date: '2024-02-01' })).toBe(april.id);
});

test('cutting the buy, moving it to another fund or deleting it is refused, naming the sell', () => {
  expect(brokenBy({ ...march, units: 30_000 })).toBe(april.id);
  expect(brokenBy({ ...march, fundCode: '000002' })).toBe(april.id);
  expect(sellBrokenBy([deletedVersion(march)], inputsOf([market], [march, april]))).toMatchObject({
    trade: april,
    sellableE2: 0,
  });
});

test('a new early sell that starves a later one names the later one', () => {
  expect(brokenBy(sell('2024-03-15', { units: 0.01, nav: 1 }))).toBe(april.id);
});

test('pending sells cannot together pass the units held', () => {
  const pending = sell('2024-06-04', { units: 300 });
  const tooMany = sell('2024-06-04', { units: 200.01 });
  const tooMuch = sell('2024-06-04', { amount: 401 });
  expect(brokenBy(sell('2024-06-04', { units: 200 }), [march, pending])).toBeUndefined();
  expect([brokenBy(tooMany, [march, pending]), brokenBy(tooMuch, [march, pending])]).toEqual([tooMany.id, tooMuch.id]);
});

test('a sell that a merge left oversold blocks no other change, but cannot be saved as it is', () => {
  const merged = sell('2024-04-02', { units: 80, nav: 1 });
  const trades = [march, april, merged];
  expect(brokenBy(buy('2024-05-06', { units: 10, nav: 1 }), trades)).toBeUndefined();
  expect(brokenBy(merged, trades)).toBe(merged.id);
});

test('"Sell all" lets its buy be cut, but not deleted', () => {
  const trades = [march, sellAll('2024-04-01')];
  expect(brokenBy({ ...march, units: 30_000 }, trades)).toBeUndefined();
  expect(sellBrokenBy([deletedVersion(march)], inputsOf([market], trades)).trade).toBe(trades[1]);
});

test('a smaller discount that leaves a sell short of units is refused', () => {
  const charging = marketOf([['2024-01-02', 1]], { buyFeePct: 1.5 });
  const inputs = inputsOf(
    [charging],
    [buy('2024-01-02', { amount: 1000, fee: null }), sell('2024-01-02', { units: 998 })],
  );
  const brokenAt = (buyFeeShareBp) => sellBrokenBy([], inputs, [{ id: 'default', buyFeeShareBp }])?.trade;
  expect([brokenAt(0), brokenAt(10_000)]).toEqual([undefined, inputs.trades[1]]);
});
