import { describe, expect, test } from 'vitest';
import { calendar, weekdays } from '@/test/support/market';
import { epochDay, isoDate } from '../../common/dates';
import { indexFamiliesBy } from '../indexFunds';
import { onManagerDays } from '../managers/tenureReturns';
import { benchmarkCodeOf } from '../ownBenchmark';
import { diversificationOf, stocksAlreadyHeld } from './diversification';
import { spanReturn, trackingOf } from './excess';
import { chartedPeriod } from './fundPeriod';
import { holdingExperienceOf } from './holdingExperience';
import { cheapestRanges, holdingCostFen, pricedClassOf } from './shareClassCosts';

const curveOf = (points) => ({ days: Object.keys(points).map(epochDay), values: Object.values(points) });

function grown(returnOn, from = '2023-01-03', to = '2024-03-29') {
  let value = 1;
  const days = calendar.filter((day) => day >= epochDay(from) && day <= epochDay(to));
  return { days, values: days.map((day, row) => (value *= 1 + returnOn(day, row))) };
}

const swinging = (size, from) => grown((day) => size * Math.sin(day), from);

describe('a benchmark', () => {
  test.each([
    ['index', '000905', '000905'],
    ['index', 'SPX', null],
    ['hybrid', 'SPX', '000300'],
    ['equity', null, '000300'],
    ['bond', null, null],
    ['qdii', null, null],
  ])('of a fund of type %s that tracks %s is %s', (type, indexCode, expected) => {
    expect(benchmarkCodeOf({ type, indexCode }, { indexCodes: ['000300', '000905'], marketCode: '000300' })).toBe(
      expected,
    );
  });

  test('has a return over a span that ends on a weekend, but none if it lacks a trading day at either end', () => {
    const index = curveOf({ '2024-03-01': 2, '2024-03-29': 3 });
    const over = (from, to) => spanReturn(index, { start: epochDay(from), end: epochDay(to) }, calendar);
    expect([
      over('2024-03-01', '2024-03-31'),
      over('2024-03-01', '2024-04-01'),
      over('2024-02-29', '2024-03-29'),
    ]).toEqual([0.5, null, null]);
  });

  test('is tracked with no error by a fund that lags it steadily, and with one by a fund that wobbles around it', () => {
    const tracked = (gapOn) =>
      trackingOf(
        grown((day, row) => 0.01 * Math.sin(day) + gapOn(row)),
        swinging(0.01),
        calendar,
      );
    expect(tracked(() => -1e-4)).toEqual({
      trackingError1y: expect.closeTo(0, 9),
      excessReturn1y: expect.closeTo(-0.026, 2),
    });
    expect(tracked((row) => 0.001 * (-1) ** row).trackingError1y).toBeCloseTo(0.001 * Math.sqrt(252), 3);
  });

  test('stands still for a manager on the days when they ran no fund', () => {
    const tenures = [
      { from: '2023-03-01', to: '2023-03-03' },
      { from: '2024-03-27', to: null },
    ];
    const days = [...weekdays('2023-03-01', '2023-03-03'), ...weekdays('2024-03-27', '2024-03-29')];
    expect(
      onManagerDays(
        grown(() => 0.01),
        { days },
        tenures,
        calendar,
      ).values.at(-1),
    ).toBeCloseTo(1.01 ** 4, 12);
  });
});

describe('what holding a fund felt like', () => {
  const experienceOf = (points) => holdingExperienceOf(curveOf(points), calendar);

  test('counts a gain from trading days a whole period before the last NAV, and an equal value as none', () => {
    const points = {
      '2023-03-01': 0.3,
      '2023-03-02': 0.2,
      '2023-03-04': 0.1,
      '2023-03-06': 0.1,
      '2024-03-01': 0.1 + 0.2,
      '2024-03-05': 1,
    };
    expect(experienceOf(points).gainOdds).toMatchObject({ '1y': 0.5, '2y': null });
  });

  test('measures a recovery in calendar days to the day that equals the peak, or to the last NAV while below', () => {
    const points = { '2024-03-01': 2, '2024-03-04': 1, '2024-03-11': 2, '2024-03-12': 4, '2024-03-13': 3 };
    const span = (from, to, isOngoing) => ({ start: epochDay(from), end: epochDay(to), isOngoing });
    expect(experienceOf(points)).toMatchObject({
      longestRecovery: span('2024-03-01', '2024-03-11', false),
      fallFromPeak: 0.25,
    });
    expect(experienceOf({ ...points, '2024-03-31': 3 }).longestRecovery).toEqual(
      span('2024-03-12', '2024-03-31', true),
    );
  });
});

describe('share classes', () => {
  const classA = { code: 'A', buyFeePct: 0.8, sellFeePct: '0:1.5;7:0.1;365:0.05;730:0', yearlyFeePct: 0.5 };
  const classC = { code: 'C', buyFeePct: 0, sellFeePct: '0:1.5;7:0.1;30:0', yearlyFeePct: 0.9 };
  const rangesOf = (...classes) =>
    cheapestRanges(classes.map((each) => pricedClassOf(each))).map(
      ({ shareClass, fromDays, toDays }) => `${shareClass.code} ${fromDays}-${toDays ?? ''}`,
    );

  test('C is cheaper than A up to 164 days, and dearer from 165', () => {
    expect(rangesOf(classA, classC)).toEqual(['C 1-164', 'A 165-']);
    expect([classA, classC].map((each) => holdingCostFen(pricedClassOf(each), 1_000_000, 365))).toEqual([6300, 9000]);
  });

  test('can change places more than once, and one that lacks a fee is not priced', () => {
    expect(rangesOf(classA, { ...classC, sellFeePct: '0:1.5;7:0.75;30:0' })).toEqual([
      'C 1-6',
      'A 7-29',
      'C 30-164',
      'A 165-',
    ]);
    expect(pricedClassOf({ ...classA, yearlyFeePct: null })).toBeNull();
  });

  test("stand once among an index's funds, by the best of them", () => {
    const funds = [
      { code: 'A', family: 'A', yearlyFeePct: 0.6, sizeBn: 1 },
      { code: 'B', yearlyFeePct: null, sizeBn: 2 },
      { code: 'C', family: 'A', yearlyFeePct: 1, sizeBn: 3 },
    ];
    const codesBy = (figure) => indexFamiliesBy(figure, funds).map(({ code }) => code);
    expect([...codesBy('yearlyFeePct'), ...codesBy('sizeBn')]).toEqual(['A', 'B', 'C', 'B']);
  });
});

test('a fund is compared with my funds by their value, a young one over its own days, and by the stocks we share', () => {
  const stocks = (...codes) => codes.map((stockCode) => ({ stockCode }));
  const twin = { name: 'twin', valueFen: 1, growth: swinging(0.02, '2024-01-02') };
  const opposite = { name: 'opposite', valueFen: 1000, growth: swinging(-0.01) };
  expect(diversificationOf(swinging(0.01), [twin, opposite], calendar)).toEqual({
    correlation: expect.closeTo(-1, 3),
    closest: { name: 'twin', correlation: expect.closeTo(1, 9) },
  });
  expect(stocksAlreadyHeld(stocks('x', 'y'), stocks('y', 'z'))).toEqual(stocks('y'));
  expect(stocksAlreadyHeld(stocks('x', 'y'), [])).toBeNull();
});

test("a fund's chart tells when its NAVs cover only part of the period", () => {
  const profile = { inception: '2010-01-04', managers: [{ from: '2024-01-02' }, { from: '2023-06-01' }] };
  const charted = ['1y', '3y', 'all', 'manager'].map((period) => chartedPeriod(period, swinging(0), calendar, profile));
  expect(charted.map(({ days, isShortened }) => `${isoDate(days[0])} ${isShortened}`)).toEqual([
    '2023-03-29 false',
    '2023-01-03 true',
    '2023-01-03 true',
    '2023-06-01 false',
  ]);
});
