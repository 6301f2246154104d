import { array, assert, constantFrom, integer, property, record } from 'fast-check';
import { expect, test } from 'vitest';
import { calendar, fundOf, weekdays } from '@/test/support/market';
import { describeInBothZones } from '@/test/support/zones';
import { epochDay, isoDate } from '../../common/dates';
import { runBacktest, testableFund } from './backtest';
import { backtestYears } from './years';
import { equalWeightsBp, mixError } from '../mix';

const mixOf = (weights) => weights.map((weight, index) => ({ fundCode: `00000${index}`, weight }));
const flat = [
  ['2022-01-04', 1],
  ['2024-12-31', 1],
];

function run(funds, weights, from, to, rebalance = 'none') {
  return runBacktest(
    { mix: mixOf(weights), from, to, rebalance },
    funds.map((rows) => testableFund(fundOf(rows), calendar)),
  );
}

describeInBothZones('a backtest', () => {
  test('lets weights drift: 60/40 where A goes 1, 2, 1 returns 0%, not +12%', () => {
    const a = [
      ['2023-03-01', 1],
      ['2023-04-03', 2],
      ['2023-05-04', 1],
    ];
    const { performance } = run([a, flat], [6000, 4000], '2023-03-01', '2023-05-04').backtest;
    expect(performance.cumulativeReturn).toBeCloseTo(0, 12);
    expect(performance.maxDrawdown).toBeCloseTo(0.375, 12);
  });

  test("rebalances at the value of the year's first trading day: +14.4%", () => {
    const a = [
      ['2022-07-01', 1],
      ['2023-01-03', 1.5],
      ['2023-06-30', 1.2],
    ];
    const { performance } = run([a, flat], [6000, 4000], '2022-07-01', '2023-06-30', 'yearly').backtest;
    expect(performance.cumulativeReturn).toBeCloseTo(0.144, 12);
  });

  test('buys on the first trading day when it starts on a holiday', () => {
    const a = [
      ['2022-12-30', 1],
      ['2023-01-03', 2],
      ['2023-03-01', 3],
    ];
    const { curve, performance } = run([a], [10_000], '2023-01-01', '2023-03-01').backtest;
    expect(isoDate(curve.days[0])).toBe('2023-01-03');
    expect(performance.cumulativeReturn).toBeCloseTo(0.5, 12);
  });

  test('scales three weights of 33.33% to 100%', () => {
    const { curve, performance } = run(
      [flat, flat, flat],
      [3333, 3333, 3333],
      '2023-01-03',
      '2024-06-03',
      'quarterly',
    ).backtest;
    expect(curve.values.at(-1)).toBeCloseTo(1, 12);
    expect(performance.sharpe).toBeNull();
  });

  test('takes 30 calendar days, and refuses 29 or a range that runs backwards', () => {
    expect(run([flat], [10_000], '2023-03-01', '2023-03-31').backtest).toBeDefined();
    expect(run([flat], [10_000], '2023-03-01', '2023-03-30').error).toEqual({ kind: 'rangeTooShort' });
    expect(run([flat], [10_000], '2023-06-01', '2023-03-01').error).toEqual({ kind: 'rangeTooShort' });
  });

  test('names the common dates when the range is outside them', () => {
    const young = [
      ['2023-05-04', 1],
      ['2025-06-03', 1],
    ];
    const common = { from: '2023-05-04', to: '2024-12-31' };
    const error = { kind: 'outsideHistory', common, nearest: common };
    expect(run([young, flat], [5000, 5000], '2023-05-03', '2024-12-31').error).toEqual(error);
    expect(run([young, flat], [5000, 5000], '2023-05-04', '2025-01-01').error).toEqual(error);
    expect(run([young, flat], [5000, 5000], '2023-05-04', '2024-12-31').backtest).toBeDefined();
  });

  test('offers to move the date that is outside, and the other only as far as 30 days need', () => {
    const nearest = (from, to) => run([flat], [10_000], from, to).error.nearest;
    expect(nearest('2024-03-01', '2025-01-02')).toEqual({ from: '2024-03-01', to: '2024-12-31' });
    expect(nearest('2020-03-02', '2023-03-01')).toEqual({ from: '2022-01-04', to: '2023-03-01' });
    expect(nearest('2024-12-02', '2025-01-02')).toEqual({ from: '2024-12-01', to: '2024-12-31' });
    expect(nearest('2020-03-02', '2022-01-20')).toEqual({ from: '2022-01-04', to: '2022-02-03' });
    expect(nearest('2020-03-02', '2021-03-01')).toEqual({ from: '2022-01-04', to: '2024-12-31' });
  });

  test('says so when funds share no history, or one has none', () => {
    const old = [
      ['2019-01-02', 1],
      ['2020-01-02', 1],
    ];
    expect(run([old, flat], [5000, 5000], '2022-01-04', '2023-01-04').error).toEqual({ kind: 'noCommonHistory' });
    expect(run([flat, []], [5000, 5000], '2022-01-04', '2023-01-04').error).toEqual({
      kind: 'noHistory',
      fundCode: '000001',
    });
  });

  test('agrees with a day-by-day simulation for any mix and rule', () => {
    const dates = weekdays('2021-11-15', '2022-07-15').map(isoDate);
    const navs = array(integer({ min: 5000, max: 20_000 }), { minLength: dates.length, maxLength: dates.length });
    const periodOf = {
      none: () => '',
      yearly: (date) => date.slice(0, 4),
      quarterly: (date) => Math.ceil(date.slice(5, 7) / 3),
    };
    const cases = record({
      funds: array(navs, { minLength: 1, maxLength: 4 }),
      rule: constantFrom(...Object.keys(periodOf)),
    });

    const agrees = ({ funds, rule }) => {
      const weights = equalWeightsBp(funds.length);
      let value = 1;
      let units = [];
      dates.forEach((date, day) => {
        if (day > 0) value = funds.reduce((total, fund, index) => total + units[index] * fund[day], 0);
        if (day > 0 && periodOf[rule](date) === periodOf[rule](dates[day - 1])) return;
        units = funds.map((fund, index) => (value * weights[index]) / 10_000 / fund[day]);
      });
      const rows = funds.map((fund) => dates.map((date, day) => [date, fund[day] / 1e4]));
      expect(run(rows, weights, dates[0], dates.at(-1), rule).backtest.curve.values.at(-1)).toBeCloseTo(value, 10);
    };
    assert(property(cases, agrees), { seed: 2, numRuns: 30 });
  });
});

test('a year has the benchmark’s return only if the benchmark covers it', () => {
  const days = ['2022-06-01', '2022-12-30', '2023-12-29', '2024-06-03'].map(epochDay);
  const curve = { days, values: [1, 2, 3, 3] };
  expect(backtestYears(curve, curve, { days: days.slice(1, 3), values: [4, 5] })).toMatchObject([
    { year: '2024', value: 0, benchmark: null },
    { year: '2023', afterFees: 0.5, benchmark: 0.25 },
    { year: '2022', value: 1, benchmark: null },
  ]);
});

test('weights may total 9,999 to 10,001 basis points', () => {
  expect([9999, 10_001].map((total) => mixError(mixOf([5000, total - 5000])))).toEqual([null, null]);
  expect(mixError(mixOf([5000, 4998]))).toEqual({ kind: 'weightTotal', totalBp: 9998 });
  expect(mixError(mixOf([5000, 5002]))).toEqual({ kind: 'weightTotal', totalBp: 10_002 });
});

test('a mix has one to ten funds, each once and with a weight', () => {
  expect(mixError(mixOf(equalWeightsBp(10)))).toBeNull();
  expect([mixError([]), mixError(mixOf(equalWeightsBp(11)))]).toEqual([{ kind: 'fundCount' }, { kind: 'fundCount' }]);
  expect(mixError([...mixOf([5000]), ...mixOf([5000])])).toEqual({ kind: 'repeatedFund', fundCode: '000000' });
  expect(mixError(mixOf([10_000, 0]))).toEqual({ kind: 'weightNotPositive', fundCode: '000001' });
});
