import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { calendar, fundOf } from '@/test/support/market';
import { epochDay, isoDate } from '../../common/dates';
import { unpackCurve } from '../../market/packedCurve';
import { runBacktest, testableFund } from '../backtest/backtest';
import { deepestFallOf } from '../backtest/deepestFall';
import { roundedMix } from '../mix';
import { mixOf } from '../portfolio';
import { estimateCost } from '../record/followerResults';
import { entryStateOf, targetBefore } from '../record/record';
import { resultsOf } from '../record/results';
import { recordSummaryOf } from '../record/summary';
import { withGrowth } from '../record/timing';
import { afterFeesOf } from './afterFees';

const DATES = calendar.map(isoDate).filter((date) => date >= '2024-02-01' && date <= '2024-05-31');
const NO_FEES = { buyFeePct: 0, sellFeePct: '0:0' };
const USUAL_FEES = { buyFeePct: 1.5, sellFeePct: '0:1.5;7:0.5;30:0' };

const fund = (code, terms, navOn = () => 1) =>
  fundOf(
    DATES.map((date, place) => [date, navOn(date, place)]),
    { code, ...terms },
  );
const entry = ([date, after]) => ({ at: Date.parse(`2024-${date}T21:00+08:00`), after });
const marketsOf = (funds) => new Map(funds.map((each) => [each.code, withGrowth({ fund: each, calendar })]));
const record = (steps, funds) =>
  resultsOf(steps.map(entry), { calendar, funds: marketsOf(funds), marketDay: epochDay(DATES.at(-1)) });
const backtest = (target, funds) =>
  runBacktest(
    { mix: mixOf(target), from: '2024-02-06', to: '2024-05-31', rebalance: 'quarterly' },
    mixOf(target).map(({ fundCode }) =>
      testableFund(
        funds.find(({ code }) => code === fundCode),
        calendar,
      ),
    ),
  );

const [A, B, HALVES] = [{ 1: 10_000 }, { 2: 10_000 }, { 1: 5000, 2: 5000 }];
const FLAT = [fund('1', USUAL_FEES), fund('2', USUAL_FEES)];

test('a follower pays a tenth of the buying rate, and no selling fee until the portfolio closes', () => {
  expect(record([['03-04', A]], FLAT).returnAfterFees).toBeCloseTo(1 / 1.0015 - 1, 12);
  const closed = record(
    [
      ['03-04', A],
      ['03-18', {}],
    ],
    FLAT,
  );
  expect(closed.returnAfterFees).toBeCloseTo(0.995 / 1.0015 - 1, 12);
  expect(closed.feesPaid).toBeCloseTo(-closed.returnAfterFees, 12);
  expect(closed).toMatchObject({ cumulativeReturn: 0, turnover: 0 });
});

test('days held run between confirmations, which come a day later for a QDII fund', () => {
  // Dealt on Monday and on Thursday: confirmed 3 days apart, or 5 for a QDII fund.
  const steps = [
    ['03-01', A],
    ['03-06', {}],
  ];
  const terms = { buyFeePct: 0, sellFeePct: '0:1.5;5:0' };
  expect(record(steps, [fund('1', terms)]).returnAfterFees).toBeCloseTo(-0.015, 12);
  expect(record(steps, [fund('1', { ...terms, type: 'qdii' })]).returnAfterFees).toBe(0);
});

test('a sell takes the oldest lot first, and each part pays its own rate', () => {
  const funds = [fund('1', { ...USUAL_FEES, buyFeePct: 0 }), fund('2', NO_FEES)];
  const found = record(
    [
      ['02-01', HALVES],
      ['04-08', A],
      ['04-09', { 1: 2500, 2: 7500 }],
    ],
    funds,
  );
  expect(found.feesPaid).toBeCloseTo(0.25 * 0.015, 12);
  expect(found.turnover).toBeCloseTo(0.5 + 0.75, 12);
});

test('all in A, switched to B for 1% in fees, then A gains 2% and B 10%: the rebalance added 6.9 points', () => {
  const funds = [
    fund('1', { buyFeePct: 0, sellFeePct: '0:1' }, (date) => (date > '2024-04-15' ? 1.02 : 1)),
    fund('2', NO_FEES, (date) => (date > '2024-04-15' ? 1.1 : 1)),
  ];
  const { addedBySeq, contributions } = record(
    [
      ['02-01', A],
      ['04-08', B],
    ],
    funds,
  );
  expect(addedBySeq).toEqual({ 2: expect.closeTo(0.069, 12) });
  expect(contributions).toEqual({ 1: expect.closeTo(-0.01, 12), 2: expect.closeTo(0.099, 12) });
});

test('a rebalance is measured against the old holdings with the payouts that they would have earned', () => {
  const rows = DATES.map((date) => (date === '2024-04-16' ? [date, 1, { dividend: 0.05 }] : [date, 1]));
  const steps = [
    ['02-01', A],
    ['04-08', B],
  ];
  const { addedBySeq } = record(steps, [fundOf(rows, { code: '1', ...NO_FEES }), fund('2', NO_FEES)]);
  expect(addedBySeq).toEqual({ 2: expect.closeTo(-0.05, 12) });
});

test('an entry that is replaced on its day costs nothing, and shows as replaced', () => {
  const steps = [
    ['03-04', A],
    ['03-06', B],
    ['03-06', A],
  ];
  const log = steps.map((step, place) => ({ ...entry(step), seq: place + 1, before: steps[place - 1]?.[1] ?? {} }));
  const statesIn = (results) => log.map((each, place) => entryStateOf(results, each, log[place + 1]).kind);
  const found = record(steps, FLAT);
  expect(found.returnAfterFees).toBeCloseTo(1 / 1.0015 - 1, 12);
  expect(targetBefore(found, log[2], log)).toEqual(A);
  const onFirstDay = [log[0], { ...log[1], at: log[0].at }];
  expect(targetBefore(record([], FLAT), onFirstDay[1], onFirstDay)).toEqual(A);
  expect(statesIn(found)).toEqual(['effective', 'replaced', 'effective']);
  expect(statesIn(record(steps.slice(0, 1), FLAT))).toEqual(['effective', 'replaced', 'pending']);
});

test('a fund whose fees the feed lacks is named, and is not charged for', () => {
  const found = record([['03-04', HALVES]], [fund('1', {}), fund('2', NO_FEES)]);
  expect(found).toMatchObject({ returnAfterFees: 0, codesWithoutFees: ['1'] });
});

test('the estimate of a rebalance’s cost counts a pending entry before it, unless it replaces that entry', () => {
  const { followerLots } = record([['02-01', A]], FLAT);
  const cost = (...steps) => estimateCost(followerLots, steps.map(entry), calendar, marketsOf(FLAT));
  expect(cost(['06-03', B])).toEqual({ sold: 1, sellFees: 0, buyFees: expect.closeTo(1 - 1 / 1.0015, 12) });
  expect(cost(['06-03', B], ['06-04', A]).sellFees).toBeCloseTo(0.015, 12);
  expect(cost(['06-03', B], ['06-03', A]).sold).toBeCloseTo(0, 12);
});

test('a mix of currencies is refused by name, and one wholly in dollars runs', () => {
  const dollars = fund('2', { currency: 'USD', name: '美元份额' });
  expect(backtest(HALVES, [FLAT[0], dollars]).error).toMatchObject({ kind: 'mixedCurrencies', name: '美元份额' });
  expect(backtest(B, [dollars]).error).toBeUndefined();
});

const someNavs = fc.array(fc.integer({ min: 5000, max: 20_000 }), { minLength: DATES.length, maxLength: DATES.length });
const someTerms = fc.constantFrom(USUAL_FEES, NO_FEES, {}, { ...USUAL_FEES, type: 'qdii' });
const someFunds = (terms) =>
  fc
    .array(fc.tuple(someNavs, terms), { minLength: 3, maxLength: 3 })
    .map((all) => all.map(([navs, own], index) => fund(String(index + 1), own, (_, place) => navs[place] / 1e4)));
const someTarget = fc
  .tuple(fc.shuffledSubarray([1, 2, 3], { minLength: 2 }), fc.integer({ min: 1, max: 9999 }))
  .map(([[one, other], weight]) => ({ [one]: weight, [other]: 10_000 - weight }));
const someLog = fc
  .tuple(fc.array(fc.tuple(fc.constantFrom(...DATES.slice(0, -9)), someTarget), { minLength: 1 }), fc.boolean())
  .map(([steps, closes]) => [
    ...steps.map(([date, after]) => [date.slice(5), after]).sort(([a], [b]) => a.localeCompare(b)),
    ...(closes ? [['05-27', {}]] : []),
  ]);
const SEEDED = { seed: 19, numRuns: 60 };

test('after fees never beats before fees on any day, and the funds’ contributions add up to it', () => {
  fc.assert(
    fc.property(someFunds(someTerms), someLog, (funds, steps) => {
      const found = record(steps, funds);
      const [before, after] = [found.curve, found.curveAfterFees].map((curve) => unpackCurve(curve).values);
      expect(after.filter((value, day) => !(value <= before[day] + 2e-8))).toEqual([]);
      expect(found.returnAfterFees).toBeLessThanOrEqual(found.cumulativeReturn + 1e-12);
      expect(Object.values(found.contributions).reduce((a, b) => a + b)).toBeCloseTo(found.returnAfterFees, 10);
    }),
    SEEDED,
  );
});

test('with no fees, the returns before and after fees are equal', () => {
  fc.assert(
    fc.property(someFunds(fc.constant(NO_FEES)), someLog, (funds, steps) => {
      const found = record(steps, funds);
      expect(found.returnAfterFees).toBeCloseTo(found.cumulativeReturn, 10);
    }),
    SEEDED,
  );
});

test('a backtest and the live portfolio of the same days pay the same fees', () => {
  fc.assert(
    fc.property(someFunds(someTerms), someTarget, (funds, target) => {
      const live = record(
        [
          ['02-05', target],
          ['03-29', target],
        ],
        funds,
      );
      expect(afterFeesOf(backtest(target, funds).backtest).return).toBeCloseTo(live.returnAfterFees, 12);
    }),
    SEEDED,
  );
});

test('the deepest fall runs from its peak to its trough, and ends when the peak is regained', () => {
  const fallOf = (...values) => deepestFallOf({ days: values.map((_, day) => day), values: Float64Array.from(values) });
  expect(fallOf(1, 0.9, 2, 1.5, 1, 1.9, 2, 1.8)).toEqual({ depth: 0.5, peakDay: 2, troughDay: 4, recoveryDay: 6 });
  expect(fallOf(1, 0.5, 0.9)).toMatchObject({ peakDay: 0, recoveryDay: null });
  expect(fallOf(1, 1, 2)).toBeNull();
});

test('any weights round to a valid mix of the ten heaviest', () => {
  const mix = roundedMix(Array.from({ length: 12 }, (_, index) => ({ fundCode: String(index), weight: 3.3 ** index })));
  expect(mix[0].fundCode).toBe('11');
  expect(mix.filter(({ weight }) => !Number.isInteger(weight) || weight <= 0)).toEqual([]);
  expect(mix.reduce((total, { weight }) => total + weight, 0)).toBe(10_000);
});

test('a summary counts closed records too, and leaves one that has not started out of its returns', () => {
  const summary = recordSummaryOf([
    { status: 'live', returnAfterFees: 0.25, ageDays: 40 },
    { status: 'closed', returnAfterFees: -0.75, ageDays: 400 },
    { status: 'live', returnAfterFees: null, ageDays: 0 },
  ]);
  expect(summary).toEqual({
    ...{ liveCount: 2, closedCount: 1, gainCount: 1, longestAgeDays: 400 },
    ...{ meanReturn: -0.25, bestReturn: 0.25, worstReturn: -0.75 },
  });
});
