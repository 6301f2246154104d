import { expect, test } from 'vitest';
import { calendar, seriesOf, weekdays } from '@/test/support/market';
import { describeInBothZones } from '@/test/support/zones';
import { isoDate } from '../common/dates';
import { fundFigures, yearlyReturns } from './figures';
import { growthCurve, onTradingDays } from '../market/growth';
import { drawdownsOf, performanceOf } from '../market/risk';

const figuresOf = (rows, type = 'equity') =>
  fundFigures({ type, series: seriesOf(rows) }, growthCurve(type, seriesOf(rows)), calendar);

test('after a dividend of half the NAV, a rise from 1.00 to 1.10 is +10%, not +5%', () => {
  const rows = [
    ['2024-03-04', 2],
    ['2024-03-05', 1, { dividend: 1 }],
    ['2024-03-06', 1.1],
  ];
  expect(figuresOf(rows).dayReturn).toBe(0.1);
  expect([...growthCurve('equity', seriesOf(rows)).values]).toEqual([1, 1, 1.1]);
});

test('a split and a dividend on one day both count', () => {
  const rows = [
    ['2024-03-04', 2.4],
    ['2024-03-05', 1.1, { split: 2, dividend: 0.16 }],
  ];
  expect(figuresOf(rows).dayReturn).toBe(0.05);
});

test("an event on a series' first row changes nothing", () => {
  const rows = [
    ['2024-03-04', 1, { split: 2, dividend: 0.5 }],
    ['2024-03-05', 1.5],
  ];
  expect([...growthCurve('equity', seriesOf(rows)).values]).toEqual([1, 1.5]);
});

test("a money fund's weekend income reaches Monday's value", () => {
  const rows = ['01', '02', '03', '04'].map((day) => [`2024-03-${day}`, 1, { income: 1 }]);
  const { days, values } = onTradingDays(growthCurve('money', seriesOf(rows)), calendar);
  expect(days.map(isoDate)).toEqual(['2024-03-01', '2024-03-04']);
  expect(values[1]).toBeCloseTo(1.0001 ** 3, 14);
});

test('the start counts as a peak: 1.00, 0.90, 0.81, 0.95 draws down 19%', () => {
  const values = Float64Array.of(1, 0.9, 0.81, 0.95);
  expect(performanceOf(values).maxDrawdown).toBeCloseTo(0.19, 12);
  expect([...drawdownsOf(values)].map((each) => each.toFixed(2))).toEqual(['0.00', '0.10', '0.19', '0.05']);
});

test('volatility is the sample deviation, and Sharpe takes 2% off the annualised return', () => {
  const { annualisedReturn, volatility, sharpe } = performanceOf(Float64Array.of(1, 1.01, 1.01 * 0.99));
  expect(volatility).toBeCloseTo(Math.sqrt(0.0002 * 252), 12);
  expect(annualisedReturn).toBeCloseTo(0.9999 ** 126 - 1, 12);
  expect(sharpe).toBeCloseTo((0.9999 ** 126 - 1.02) / Math.sqrt(0.0002 * 252), 12);
});

test('a curve that never moves, or earns the same every day, has no Sharpe ratio', () => {
  expect(performanceOf(new Float64Array(500).fill(1)).sharpe).toBeNull();
  expect(performanceOf(Float64Array.from({ length: 500 }, (_, day) => 1.0001 ** day)).sharpe).toBeNull();
});

test('yearly returns run between year ends, and mark a first and a last year that are partial', () => {
  const rows = [
    ['2022-06-01', 1],
    ['2022-12-30', 2],
    ['2023-12-29', 3],
    ['2024-03-01', 1.5],
  ];
  expect(yearlyReturns(growthCurve('equity', seriesOf(rows)))).toMatchObject([
    { year: '2024', value: -0.5, isPartial: true },
    { year: '2023', value: 0.5, isPartial: false },
    { year: '2022', value: 1, isPartial: true },
  ]);
});

test("a money fund has one day's income and a seven-day yield, and no NAV change or risk figures", () => {
  const rowsOf = (incomes) => Object.entries(incomes).map(([day, income]) => [`2025-08-${day}`, 1, { income }]);
  const week = rowsOf({ 15: 0.35, 17: 0.7, 18: 0.35, 19: 0.35, 20: 0.35, 21: 0.35, 22: 0.375 });
  expect(figuresOf([['2024-01-02', 1], ...week], 'money')).toMatchObject({
    sevenDayYield: expect.closeTo(0.01299, 5),
    incomePer10kE4: 3750,
    dayReturn: null,
    maxDrawdown1y: null,
    sharpe1y: null,
  });
  const fourDaysAtOnce = figuresOf(rowsOf({ 14: 2, 18: 2, 22: 2 }), 'money');
  expect(fourDaysAtOnce).toMatchObject({ incomePer10kE4: 5000, sevenDayYield: expect.closeTo(1.00005 ** 365 - 1, 5) });
});

test("this year's return runs from the last value of the year before", () => {
  const rows = [
    ['2023-12-29', 2],
    ['2024-01-02', 3],
    ['2024-03-01', 2.5],
  ];
  expect([figuresOf(rows).returnYtd, figuresOf(rows.slice(1)).returnYtd]).toEqual([0.25, null]);
});

test('a fund with no NAVs has no figures', () => {
  expect(new Set(Object.values(figuresOf([])))).toEqual(new Set([null]));
});

describeInBothZones("a period's return", () => {
  test('runs from the last value on or before its start', () => {
    // A month before Monday 4 March is Sunday 4 February.
    expect(
      figuresOf([
        ['2024-02-02', 1],
        ['2024-02-05', 2],
        ['2024-03-04', 1.25],
      ]).return1m,
    ).toBe(0.25);
  });

  test('is missing for a fund a day too young', () => {
    const since = (from) => figuresOf(weekdays(from, '2024-03-01').map((day) => [isoDate(day), 1]));
    expect(since('2023-03-01')).toMatchObject({ return1y: 0, maxDrawdown1y: 0, return3y: null });
    expect(since('2023-03-02')).toMatchObject({ return3m: 0, return1y: null, maxDrawdown1y: null });
  });
});
