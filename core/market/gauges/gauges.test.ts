import { expect, test } from 'vitest';
import { weekdays } from '@/test/support/market';
import { describeInBothZones } from '@/test/support/zones';
import { epochDay, isoDate } from '../../common/dates';
import { bandOf, fearGreedOf } from './fearGreed';
import { PART_MEASURES } from './fearGreedParts';
import { rollingPercentiles, shortHistorySince, valueLevelOf } from './percentiles';
import { stockBondOf } from './stockBond';
import { latestValuation, valuationCurves } from './valuation';

const curve = (points) => ({ days: Object.keys(points).map(epochDay), values: Object.values(points) });
const none = curve({});
const index = (curves) => ({ close: none, turnoverBn: none, pe: none, pb: none, divYield: none, ...curves });

describeInBothZones('a percentile', () => {
  test('counts the values strictly below, out of all the others', () => {
    const { values } = rollingPercentiles(
      curve({ '2024-03-01': 3, '2024-03-04': 1, '2024-03-05': 2, '2024-03-06': 3, '2024-03-07': 9 }),
    );
    expect(values).toEqual([0, 50, 200 / 3, 100]);
  });

  test('leaves out the day exactly ten years back, and keeps the one after it', () => {
    const history = curve({ '2014-03-03': 1, '2014-03-04': 9, '2020-01-02': 1, '2024-03-03': 5 });
    expect(rollingPercentiles(history).values.at(-1)).toBe(50);
    expect(shortHistorySince(history)).toBeNull();
    expect(shortHistorySince(curve({ '2014-03-04': 9, '2024-03-03': 5 }))).toBe('2014-03-04');
  });

  test('skips a PE at or below zero, and a day without one shows none', () => {
    const curves = valuationCurves(
      index({
        pe: curve({ '2024-03-01': -5, '2024-03-04': 20, '2024-03-05': 10, '2024-03-06': 0 }),
        pb: curve({ '2024-03-06': 1 }),
      }),
    );
    expect(curves.pePct.values).toEqual([0]);
    expect(latestValuation({ curves })).toMatchObject({
      date: '2024-03-06',
      pe: null,
      pePct: null,
      pb: 1,
      shortHistories: ['pe', 'pb'],
    });
  });
});

test('an index whose only figure, its PE, has turned negative is not ranked by its last positive one', () => {
  const curves = valuationCurves(index({ pe: curve({ '2024-03-01': 20, '2024-03-04': 10, '2024-03-05': -80 }) }));
  expect(latestValuation({ curves })).toMatchObject({ date: '2024-03-05', pe: null, pePct: null });
});

test('PE 12.5 and a yield of 2.5% give a spread of 5.5, with a yield up to seven days old and no older', () => {
  const pe = curve({ '2024-03-08': 12.5, '2024-03-09': 12.5 });
  const { spread } = stockBondOf(index({ pe, close: pe }), curve({ '2024-03-01': 2.5 }));
  expect([spread.days.map(isoDate), spread.values]).toEqual([['2024-03-08'], [5.5]]);
});

test('a high spread is cheap, and a high PE is expensive', () => {
  expect([valueLevelOf(90, 'yield'), valueLevelOf(90, 'ratio'), valueLevelOf(50, 'ratio')]).toEqual([
    'veryCheap',
    'veryExpensive',
    'fair',
  ]);
});

test('the bands change after 24, 44, 55 and 75', () => {
  expect([0, 24, 25, 44, 45, 55, 56, 75, 76, 100].map(bandOf)).toEqual(
    ['extremeFear', 'fear', 'neutral', 'greed', 'extremeGreed'].flatMap((band) => [band, band]),
  );
});

const days = weekdays('2020-01-01', '2023-12-29');

function marketOver(dayCount, yieldCount = dayCount) {
  const series = (count, valueAt) => ({
    days: days.slice(0, count),
    values: days.slice(0, count).map((_, row) => valueAt(row)),
  });
  const benchmark = index({
    close: series(dayCount, (row) => 100 + 20 * Math.sin(row / 40) + 3 * Math.sin(row * 1.7)),
    turnoverBn: series(dayCount, (row) => 50 + (row % 13)),
  });
  return { benchmark, indices: [benchmark], bondYields: series(yieldCount, (row) => 3 + Math.cos(row / 90)) };
}

test('each part follows its formula on a market that falls 1% and rises 2% by turns', () => {
  const { benchmark } = marketOver(301);
  benchmark.close.values = benchmark.close.days.map(
    (_, row) => 0.99 ** Math.ceil(row / 2) * 1.02 ** Math.floor(row / 2),
  );
  benchmark.turnoverBn.values = benchmark.close.days.map((_, row) => (row % 2 ? 10 : 30));
  const bondYields = { days: [days[280], days[300]], values: [2.52, 2.62] };
  const latest = (part) => PART_MEASURES[part]({ benchmark, indices: [benchmark], bondYields }).values.at(-1);
  const closes = benchmark.close.values;

  expect(latest('momentum')).toBeCloseTo((125 * closes[300]) / closes.slice(-125).reduce((a, b) => a + b), 12);
  expect([latest('strength'), latest('volume')]).toEqual([1, 0.5]);
  expect(latest('calm')).toBeCloseTo(-1, 12);
  expect(latest('safeHaven')).toBeCloseTo((0.99 * 1.02) ** 10 - 1 - (0.2 - 0.8) / 100, 12);
});

test('no reading changes when later days arrive', () => {
  const earlier = fearGreedOf(marketOver(700)).fearGreed;
  expect(fearGreedOf(marketOver(1000)).fearGreed.values.slice(0, earlier.values.length)).toEqual(earlier.values);
});

test('the first reading comes when three parts have 250 values each', () => {
  // With no bond yields: volume starts on the 21st day, strength on the 60th and momentum on the 125th.
  expect(fearGreedOf(marketOver(400, 0)).fearGreed.days[0]).toBe(days[124 + 249]);
});

test('when the bond yield stops, the reading carries on as the rounded mean of four parts', () => {
  const {
    fearGreed,
    parts: { safeHaven, ...others },
  } = fearGreedOf(marketOver(1000, 900));
  expect([safeHaven, fearGreed.days.at(-1)]).toEqual([null, days[999]]);
  expect(fearGreed.values.at(-1)).toBe(Math.round(Object.values(others).reduce((a, b) => a + b) / 4));
});
