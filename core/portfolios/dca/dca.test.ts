import { array, assert, double, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import { fundOf, weekdays } from '@/test/support/market';
import { describeInBothZones } from '@/test/support/zones';
import { epochDay, isoDate } from '../../common/dates';
import { runDca, stopsEarly } from './dca';
import { irrOf } from '../../common/math/irr';

const nationalDay = ['01', '02', '03', '04', '07'].map((day) => `2024-10-${day}`);
const calendar = weekdays('2022-12-01', '2025-06-30', ['2023-01-02', '2024-01-01', ...nationalDay]);
const flat = calendar
  .map(isoDate)
  .filter((date) => date <= '2024-12-31')
  .map((date) => [date, 1]);
const run = (every, from, to, rows = flat) =>
  runDca({ amountFen: 100_000, every, from, to }, { fund: fundOf(rows), calendar });
const buysOf = (...plan) => run(...plan).dca.buyDays.map((day) => isoDate(day).slice(5));
const flows = (...pairs) => pairs.map(([day, amount]) => ({ day, amount }));

describeInBothZones('a DCA plan', () => {
  test('from 1 January to 1 January buys twelve times, and a flat fund returns 0%', () => {
    const { dca } = run('monthly', '2023-01-01', '2024-01-01');
    expect(dca).toMatchObject({ investedFen: 1_200_000, finalValueFen: 1_200_000, return: 0 });
    expect(dca.irr).toBeCloseTo(0, 12);
  });

  test("from the 31st keeps to each month's end", () => {
    expect(buysOf('monthly', '2024-01-31', '2024-06-01')).toEqual(['01-31', '02-29', '04-01', '04-30', '05-31']);
  });

  test('buys twice on the day that two instalments roll onto', () => {
    expect(buysOf('weekly', '2024-09-24', '2024-10-16')).toEqual(['09-24', '10-08', '10-08', '10-15']);
  });

  test('drops an instalment that would roll past the end', () => {
    expect(buysOf('biweekly', '2024-09-17', '2024-10-05')).toEqual(['09-17']);
  });

  test('waits for a day on which the fund has a NAV, reinvests payouts, and is held against a lump sum', () => {
    const rows = [
      ['2024-03-01', 2],
      ['2024-03-11', 0.5, { dividend: 0.5 }],
      ['2024-03-14', 1],
      ['2024-03-18', 9],
    ];
    const { dca } = run('weekly', '2024-03-01', '2024-03-15', rows);
    expect(dca).toMatchObject({
      investedFen: 200_000,
      finalValueFen: 300_000,
      return: 0.5,
      lumpSum: { finalValueFen: 200_000, return: 0 },
    });
  });

  test("may start on the fund's first NAV, and is refused a day earlier, naming that date", () => {
    expect(run('weekly', '2022-12-01', '2023-03-01').error).toBeUndefined();
    expect(run('weekly', '2022-11-30', '2023-03-01').error).toEqual({
      kind: 'startsBeforeHistory',
      date: '2022-12-01',
    });
  });

  test('stops at the last NAV, and is refused if it starts after that, runs backwards or never buys', () => {
    expect(buysOf('monthly', '2024-11-01', '2025-06-01')).toEqual(['11-01', '12-02']);
    expect(run('weekly', '2025-01-02', '2025-03-01').error).toEqual({
      kind: 'startsAfterHistory',
      date: '2024-12-31',
    });
    expect(run('weekly', '2024-03-01', '2024-03-01').error).toEqual({ kind: 'endNotAfterStart' });
    expect(run('weekly', '2024-10-01', '2024-10-06').error).toEqual({ kind: 'noBuys' });
  });
});

const FOUR_WEEKS = { amountFen: 100_000, every: 'weekly', from: '2024-03-04', to: '2024-04-01' };
const FLAT_MARKET = { fund: fundOf(flat, { buyFeePct: 1.5 }), calendar };

test('a plan pays the buying fee on each instalment, and its worst return is over what was invested by then', () => {
  const dip = flat.map(([date]) => [date, date === '2024-03-11' ? 0.5 : 1]);
  expect(run('weekly', '2024-03-04', '2024-04-01', dip).dca).toMatchObject({
    worstReturn: -0.25,
    lumpSum: { worstReturn: -0.5 },
  });
  expect(runDca(FOUR_WEEKS, FLAT_MARKET).dca.afterFees).toMatchObject({ feesFen: 599, finalValueFen: 399_401 });
});

test.each([
  [19.9, 2],
  [20, 1.5],
  [40, 1],
  [79.9, 0.5],
  [80, 0],
])('by valuation, a percentile of %d buys %d times the amount, and none buys it once', (percentile, multiple) => {
  const { dca } = runDca(FOUR_WEEKS, FLAT_MARKET, { days: [epochDay('2024-03-04')], values: [percentile] });
  const investedFen = 100_000 * (1 + 3 * multiple);
  expect(dca).toMatchObject({ investedFen, lumpSum: { investedFen }, plain: { investedFen: 400_000 } });
  expect(dca.buyDays).toHaveLength(multiple === 0 ? 1 : 4);
});

test('a plan by valuation that never buys says so', () => {
  expect(runDca(FOUR_WEEKS, FLAT_MARKET, { days: [0], values: [90] }).error).toEqual({ kind: 'alwaysExpensive' });
});

test('a plan by valuation uses nothing dated on or after its buy’s day', () => {
  const days = weekdays('2024-03-04', '2024-04-01');
  const percentiles = array(integer({ min: 0, max: 100 }), { minLength: days.length, maxLength: days.length });
  const investedBy = (values) => runDca(FOUR_WEEKS, FLAT_MARKET, { days, values }).dca.curves.invested.values;
  const ignoresTheFuture = (known, other, today) => {
    const changed = [...known.slice(0, today), ...other.slice(today)];
    expect(investedBy(changed).slice(0, today + 1)).toEqual(investedBy(known).slice(0, today + 1));
  };
  assert(property(percentiles, percentiles, integer({ min: 0, max: days.length - 1 }), ignoresTheFuture), { seed: 6 });
});

test.each([
  ['2025-01-01', '2025-01-01', false],
  ['2025-01-03', '2025-01-03', false],
  ['2025-01-10', '2025-01-10', true],
  ['2025-01-01', '2025-03-03', true],
  ['2024-12-31', '2025-03-03', false],
])('with NAVs up to 2024-12-31, a plan to %s that is run on %s stops early: %s', (to, today, expected) => {
  expect(stopsEarly({ ...FOUR_WEEKS, to }, FLAT_MARKET, today)).toBe(expected);
});

test('IRR converges on heavy losses', () => {
  expect(irrOf(flows([0, -1000], [30, -1000], [60, -1000], [90, 2400]))).toBeCloseTo(-0.7493, 4);
  expect(irrOf(flows([0, -10_000], [7, 9500]))).toBeCloseTo(-0.9311, 4);
});

test('there is no IRR when no time passes, or nothing comes back', () => {
  expect(
    [flows([5, -100], [5, 100]), flows([0, -100], [30, 0]), flows([0, -100], [30, -100], [30, 50]), []].map(irrOf),
  ).toEqual([null, null, null, null]);
});

test('IRR finds the rate that a plan was grown at', () => {
  const finds = (rate, buyCount) => {
    const buys = Array.from({ length: buyCount }, (_, week) => [7 * week, -1000]);
    const value = buys.reduce((total, [day]) => total + 1000 * (1 + rate) ** ((7 * buyCount - day) / 365), 0);
    expect(irrOf(flows(...buys, [7 * buyCount, value]))).toBeCloseTo(rate, 8);
  };
  assert(property(double({ min: -0.999, max: 20, noNaN: true }), integer({ min: 1, max: 520 }), finds), { seed: 6 });
});
