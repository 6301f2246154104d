import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { calendar, fundOf } from '@/test/support/market';
import { epochDay, HOUR_MS, isoDate, shanghaiMidnightMs } from '../../common/dates';
import { unpackCurve } from '../../market/packedCurve';
import { runBacktest, testableFund } from '../backtest/backtest';
import { equalWeightsBp, splitAmountFen } from '../mix';
import { mixOf, refOfKey } from '../portfolio';
import { weightChanges } from '../rebalance';
import { navRowOn } from './navRow';
import { returnSinceNextNav } from './record';
import { resultsOf } from './results';
import { withGrowth } from './timing';

const tradingDates = (from, to) => calendar.map(isoDate).filter((date) => date >= from && date <= to);
const march = (day) => `2024-03-${String(day).padStart(2, '0')}`;
/** NAVs by the day of March 2024, whose 4th was a Monday. */
const navs = (byDay) => Object.entries(byDay).map(([day, nav]) => [march(day), nav]);
const FLAT = tradingDates('2024-01-02', '2024-06-28').map((date) => [date, 1]);
const NO_FEES = { buyFeePct: 0, sellFeePct: '0:0' };
const all = (code) => ({ [code]: 10_000 });

/** Steps are `[Shanghai time, after]`. */
function results(steps, funds, marketDate) {
  const log = steps.map(([time, after]) => ({
    at: Date.parse(`${time.replace(' ', 'T')}+08:00`),
    after,
  }));
  const markets = new Map(
    Object.entries(funds).map(([code, rows]) => [
      code,
      withGrowth({
        calendar,
        fund: fundOf(
          rows.filter(([date]) => date <= marketDate),
          { code, ...NO_FEES },
        ),
      }),
    ]),
  );
  const found = resultsOf(log, { calendar, funds: markets, marketDay: epochDay(marketDate) });
  const curve = unpackCurve(found.curve);
  return { ...found, curve, dates: found.effectiveDays.map(isoDate), asOf: curve.days.map(isoDate).at(-1) };
}

const IN_FLAT = ['2024-02-26 10:00', all('flat')];

test('a switch on Monday at 21:00 misses Tuesday’s 8% and earns Wednesday’s 1%', () => {
  const funds = { flat: FLAT, hot: navs({ 4: 1, 5: 1.08, 6: 1.0908 }) };
  const found = results([IN_FLAT, ['2024-03-04 21:00', all('hot')]], funds, march(6));
  expect(found.dates).toEqual(['2024-02-27', march(5)]);
  expect(found.cumulativeReturn).toBeCloseTo(0.01, 12);
});

test('the old holdings earn through the effective day, so a fall cannot be dodged', () => {
  const funds = { flat: FLAT, weak: navs({ 1: 1, 4: 1, 5: 0.9, 6: 0.5 }) };
  const steps = [
    ['2024-02-29 10:00', all('weak')],
    ['2024-03-04 09:00', all('flat')],
  ];
  expect(results(steps, funds, march(6)).cumulativeReturn).toBeCloseTo(-0.1, 12);
});

test.each([
  ['2024-03-04 00:00', march(5)],
  ['2024-03-04 23:59', march(5)],
  ['2024-03-08 14:00', march(11)],
  ['2024-03-10 12:00', march(11)],
  ['2024-04-03 10:00', '2024-04-08'],
  ['2024-04-05 10:00', '2024-04-08'],
])('an entry at %s in Shanghai takes effect on %s, past weekends and holidays', (time, date) => {
  expect(results([[time, all('flat')]], { flat: FLAT }, '2024-04-30').dates).toEqual([date]);
});

test('until its first NAV a portfolio has no return, which is not a return of zero', () => {
  const steps = [['2024-03-04 10:00', all('flat')]];
  expect(results(steps, { flat: FLAT }, march(4))).toMatchObject({ dates: [], cumulativeReturn: null, drifted: {} });
  expect(results(steps, { flat: FLAT }, march(5))).toMatchObject({ cumulativeReturn: 0, performance: null });
});

test('past the calendar’s end an entry stays pending', () => {
  expect(results([IN_FLAT, ['2026-01-05 10:00', {}]], { flat: FLAT }, '2025-12-31').dates).toHaveLength(1);
});

test('a late QDII NAV holds an entry up, and then prices it on its own date', () => {
  const steps = [IN_FLAT, ['2024-03-04 21:00', all('qdii')]];
  const waiting = results(steps, { flat: FLAT, qdii: navs({ 1: 2, 4: 2 }) }, march(6));
  expect(waiting).toMatchObject({ dates: ['2024-02-27'], asOf: march(5) });

  const arrived = results(steps, { flat: FLAT, qdii: navs({ 1: 2, 4: 2, 5: 2.5, 6: 2.55 }) }, march(8));
  expect(arrived).toMatchObject({ dates: ['2024-02-27', march(5)], asOf: march(6) });
  expect(arrived.cumulativeReturn).toBeCloseTo(0.02, 12);
});

test('a day that one fund skips is passed over, and no later entry goes ahead of it', () => {
  const funds = { flat: FLAT, other: FLAT, qdii: navs({ 4: 2, 7: 3, 8: 3 }) };
  const steps = [
    IN_FLAT,
    ['2024-03-04 10:00', all('qdii')],
    ['2024-03-04 11:00', all('flat')],
    ['2024-03-04 12:00', all('other')],
  ];
  expect(results(steps, funds, march(8))).toMatchObject({
    dates: ['2024-02-27', march(7), march(7), march(7)],
    cumulativeReturn: 0,
  });
});

test('of two rebalances in one day the last applies, and both are dated', () => {
  const funds = { flat: FLAT, up: navs({ 4: 1, 5: 1, 6: 2 }), down: navs({ 4: 1, 5: 1, 6: 0.97 }) };
  const steps = [IN_FLAT, ['2024-03-04 10:00', all('up')], ['2024-03-04 16:00', all('down')]];
  const found = results(steps, funds, march(6));
  expect(found.dates).toEqual(['2024-02-27', march(5), march(5)]);
  expect(found.cumulativeReturn).toBeCloseTo(-0.03, 12);
});

test('a fund that stops holds an entry up for nine trading days, and counts at its last value from the tenth', () => {
  const rising = tradingDates(march(1), march(29)).map((date) => [date, date > march(5) ? 1.1 : 1]);
  const steps = [
    ['2024-02-29 10:00', all('stopped')],
    ['2024-03-04 21:00', all('rising')],
  ];
  const at = (day, stopped = navs({ 1: 1, 4: 0.8 })) => results(steps, { rising, stopped }, march(day));
  expect(at(15)).toMatchObject({ dates: [march(1)], asOf: march(4) });
  expect(at(18)).toMatchObject({ dates: [march(1), march(5)], asOf: march(18) });
  expect(at(18).cumulativeReturn).toBeCloseTo(0.8 * 1.1 - 1, 12);
  expect(at(29, navs({ 1: 1, 4: 0.8, 19: 5, 29: 5 }))).toEqual({ ...at(29), addedBySeq: expect.anything() });
});

test('a stopped fund that is kept stands still while the others go on', () => {
  const rising = tradingDates(march(1), march(29)).map((date) => [date, date > march(20) ? 1.2 : 1]);
  const steps = [['2024-02-29 10:00', { stopped: 5000, rising: 5000 }]];
  const found = results(steps, { rising, stopped: navs({ 1: 1, 4: 0.9 }) }, march(29));
  expect(found.cumulativeReturn).toBeCloseTo(0.05, 12);
});

test.each([
  ['none', all('flat'), 0.1],
  ['a tenth', { flat: 9000, silent: 1000 }, 1.05 * 1.1 - 1],
  ['all', all('silent'), 1.5 * 1.1 - 1],
])('with %s held before a silence, buying during it earns no more of the rise that ends it', (_, opening, gain) => {
  const funds = { flat: FLAT, silent: navs({ 1: 1, 4: 1, 25: 1.5, 26: 1.65 }) };
  const steps = [['2024-02-29 10:00', opening], ...['18', '20'].map((day) => [`2024-03-${day} 10:00`, all('silent')])];
  expect(results(steps, funds, march(22)).cumulativeReturn).toBeCloseTo(0, 12);
  expect(results(steps, funds, march(26)).cumulativeReturn).toBeCloseTo(gain, 12);
});

test('an unknown code is cash, and a fund that takes the code later rewrites nothing', () => {
  const falling = FLAT.map(([date]) => [date, date > march(5) ? 0.8 : 1]);
  const steps = [['2024-03-04 10:00', { falling: 5000, unborn: 5000 }]];
  const found = results(steps, { falling }, march(12));
  expect(found.cumulativeReturn).toBeCloseTo(-0.1, 12);
  expect(results(steps, { falling, unborn: navs({ 11: 3, 12: 3 }) }, march(12))).toEqual(found);
});

test('weights drift with growth, payouts included, and a rebalance resets them', () => {
  const paying = [...navs({ 4: 1, 5: 1 }), [march(6), 1, { dividend: 1 }], [march(7), 1], [march(8), 1.1]];
  const published = ['2024-03-04 10:00', { paying: 6000, flat: 4000 }];
  expect(results([published], { flat: FLAT, paying }, march(7)).drifted).toEqual({ paying: 7500, flat: 2500 });
  const reset = results([published, ['2024-03-06 10:00', published[1]]], { flat: FLAT, paying }, march(8));
  expect(reset.cumulativeReturn).toBeCloseTo(1.6 * 1.06 - 1, 12);
});

test('closing takes effect like any entry, and then nothing moves', () => {
  const funds = { weak: navs({ 1: 1, 4: 1, 5: 0.9, 6: 0.5, 7: 2 }) };
  const steps = [
    ['2024-02-29 10:00', all('weak')],
    ['2024-03-04 21:00', {}],
  ];
  expect(results(steps, funds, march(4)).isFrozen).toBe(false);
  expect(results(steps, funds, march(7))).toMatchObject({ isFrozen: true, asOf: march(5), drifted: all('weak') });
  expect(results(steps, funds, march(7))).toEqual(results(steps, funds, march(5)));
});

test('risk figures wait for 30 days', () => {
  expect(results([IN_FLAT], { flat: FLAT }, march(27))).toMatchObject({ performance: null, troughOverPeak: null });
  expect(results([IN_FLAT], { flat: FLAT }, march(28))).toMatchObject({
    performance: { sharpe: null },
    troughOverPeak: 1,
  });
});

const DATES = tradingDates('2024-02-01', '2024-05-31');
const someNavs = fc
  .array(fc.integer({ min: 5000, max: 20_000 }), { minLength: DATES.length, maxLength: DATES.length })
  .map((navsE4) => DATES.map((date, place) => [date, navsE4[place] / 1e4]));
const someTarget = fc.integer({ min: 1, max: 9999 }).map((weight) => ({ 1: weight, 2: 10_000 - weight }));
const SEEDED = { seed: 6, numRuns: 40 };

test.each([
  ['none', []],
  ['quarterly', ['2024-03-29 20:00']],
])('a live portfolio equals the backtest of the same days, with rebalancing %s', (rebalance, times) => {
  fc.assert(
    fc.property(fc.record({ 1: someNavs, 2: someNavs }), someTarget, (funds, target) => {
      const steps = ['2024-02-05 10:00', ...times].map((time) => [time, target]);
      const mix = mixOf(target);
      const { backtest } = runBacktest(
        { mix, from: '2024-02-06', to: '2024-05-31', rebalance },
        mix.map(({ fundCode }) => testableFund(fundOf(funds[fundCode]), calendar)),
      );
      const live = results(steps, funds, '2024-05-31');
      for (const [figure, value] of Object.entries(backtest.performance))
        expect(live.performance[figure]).toBeCloseTo(value, 10);
      expect(live.curve.days).toEqual(backtest.curve.days);
    }),
    SEEDED,
  );
});

test('a value once shown never changes as NAVs and entries arrive, whatever days the funds skip', () => {
  const gappy = fc
    .tuple(someNavs, fc.array(fc.tuple(fc.nat(DATES.length), fc.integer({ min: 1, max: 14 })), { maxLength: 4 }))
    .map(([rows, gaps]) =>
      rows.filter((_, row) => !gaps.some(([start, length]) => row >= start && row < start + length)),
    );
  const someAfter = fc.oneof(someTarget, fc.constantFrom(all(1), all(2), all(3)));
  const someSteps = fc.array(fc.tuple(fc.constantFrom(...DATES), someAfter), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(fc.record({ 1: gappy, 2: gappy, 3: gappy }), someSteps, (funds, unsorted) => {
      const steps = unsorted.map(([date, after]) => [`${date} 10:00`, after]).sort(([a], [b]) => a.localeCompare(b));
      const whole = results(steps, funds, DATES.at(-1));
      for (const date of DATES.filter((_, place) => place % 3 === 0)) {
        const made = steps.filter(([time]) => time.slice(0, 10) <= date);
        const { curve, dates } = results(made, funds, date);
        expect(whole.curve.values.slice(0, curve.days.length)).toEqual(curve.values);
        expect(whole.dates.slice(0, dates.length)).toEqual(dates);
      }
    }),
    SEEDED,
  );
});

test('"since I followed" starts at the next trading day’s value', () => {
  const curve = { days: [4, 5, 6].map((day) => epochDay(march(day))), values: [1, 1.25, 1.5] };
  const eveningOf = (day) => shanghaiMidnightMs(epochDay(march(day))) + 21 * HOUR_MS;
  expect(returnSinceNextNav(curve, eveningOf(4))).toBeCloseTo(0.2, 12);
  expect(returnSinceNextNav(curve, eveningOf(1))).toBe(0.5);
  expect(returnSinceNextNav(curve, eveningOf(6))).toBeNull();
});

test('a sum is shared out to the fen', () => {
  expect(splitAmountFen(mixOf({ 1: 6000, 2: 4000 }), 1_000_000)).toEqual([600_000, 400_000]);
  expect(splitAmountFen(mixOf({ 1: 3333, 2: 3333, 3: 3333 }), 10_000)).toEqual([3333, 3334, 3333]);
  const shares = splitAmountFen(mixOf({ ...equalWeightsBp(7) }), 1e12 - 1);
  expect(shares.reduce((a, b) => a + b)).toBe(1e12 - 1);
});

test('an entry’s changes list what is bought, kept and sold out', () => {
  expect(weightChanges({ before: { 1: 6000, 2: 4000 }, after: { 2: 3000, 3: 7000 } })).toEqual([
    { fundCode: '3', beforeBp: 0, afterBp: 7000 },
    { fundCode: '2', beforeBp: 4000, afterBp: 3000 },
    { fundCode: '1', beforeBp: 6000, afterBp: 0 },
  ]);
});

test("a portfolio's key is its owner and its id, and nothing else", () => {
  expect(refOfKey('lin~mix')).toEqual({ ownerId: 'lin', id: 'mix' });
  for (const key of ['', 'lin', 'lin~', 'a~b~c', 'a/b~c']) expect(refOfKey(key), key).toBeNull();
});

test('the row of a day’s NAV is found however unevenly the NAVs are spread', () => {
  const someGaps = fc.array(fc.constantFrom(1, 1, 1, 3, 400), { maxLength: 200, size: 'max' });
  const findsEveryRow = (gaps) => {
    let total = 0;
    const navDays = gaps.map((gap) => (total += gap));
    const asked = [0, ...navDays, ...navDays.map((day) => day + 1)];
    const rows = asked.map((day) => navDays.findLastIndex((navDay) => navDay <= day));
    expect(asked.map((day) => navRowOn(navDays, day))).toEqual(rows);
  };
  fc.assert(fc.property(someGaps, findsEveryRow), { seed: 19, numRuns: 40 });
});
