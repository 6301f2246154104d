import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { epochDay } from '../../common/dates';
import { lastValueOf } from '../../market/growth';
import { unpackCurve } from '../../market/packedCurve';
import { cardOf } from './card';
import { sincePosted } from './sincePosted';

const DATES = ['2024-02-01', '2024-03-05', '2024-03-06', '2024-03-07', '2024-03-08'];
const fund = (code, navs) =>
  marketOf(
    DATES.map((date, row) => [date, navs[row]]),
    { code, name: code },
  );
const markets = [fund('000001', [1, 0.8, 1.2, 1.5, 1.8]), fund('000002', [1, 1, 1.1, 1, 0.9])];
const backtest = { kind: 'backtest', mix: '000001:60,000002:40', from: DATES[0], to: DATES[2], rebalance: 'none' };
const noonOn = (date) => Date.parse(`${date}T12:00+08:00`);

test("a backtest's card has its return and drawdown, and leaves out a figure after fees that are not known", () => {
  expect(cardOf(backtest, { markets }).figures).toEqual({
    return: expect.closeTo(0.6 * 0.2 + 0.4 * 0.1, 9),
    maxDrawdown: expect.closeTo(0.6 * 0.2, 9),
    afterFees: null,
  });
});

test("a comparison's card has a named line for each fund", () => {
  const { lines } = cardOf({ kind: 'funds', fundCodes: ['000001', '000002'], period: 'all' }, { markets });
  expect(lines.map(({ name, curve }) => [name, lastValueOf(unpackCurve(curve))])).toEqual([
    ['000001', 0.8],
    ['000002', -0.1],
  ]);
});

test('since it was posted counts from the NAV of the day after the post, which its author could not know', () => {
  expect(sincePosted(backtest, { markets }, noonOn(DATES[2]))).toMatchObject({
    firstDay: epochDay(DATES[3]),
    lastDay: epochDay(DATES[4]),
    returns: [expect.closeTo(0.6 * 0.2 - 0.4 * 0.1, 9)],
  });
  const comparison = { kind: 'funds', fundCodes: ['000001', '000002'], period: '1y' };
  expect(sincePosted(comparison, { markets }, noonOn(DATES[2])).returns).toEqual(
    [0.2, -0.1].map((each) => expect.closeTo(each, 9)),
  );
  for (const evidence of [backtest, comparison])
    expect(sincePosted(evidence, { markets }, noonOn(DATES[4]))).toBeNull();
});
