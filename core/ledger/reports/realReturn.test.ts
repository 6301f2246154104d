import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { buy, dividend, ledgerIn, opening, sell } from '@/test/support/trades';
import { epochDay } from '../../common/dates';
import { dailyResultsOf } from './dailyResults';
import { profitCalendarOf, weeksOf } from './profitCalendar';
import { realReturnOf } from './realReturn';

const benchmarkOf = (rows) => ({
  name: 'Index',
  growth: { days: rows.map(([date]) => epochDay(date)), values: rows.map(([, close]) => close) },
});

function studied(markets, trades, benchmark = null) {
  const results = dailyResultsOf(ledgerIn([markets].flat(), trades).yuanPositions);
  const [real, calendar] = [realReturnOf(results, benchmark), profitCalendarOf(results)];
  return { ...real, ...calendar, twr: real?.timeWeighted.values.at(-1) - 1, days: Object.fromEntries(calendar.day) };
}

// Each is 365 days after the last.
const upThenDown = marketOf([
  ['2021-03-01', 1],
  ['2022-03-01', 2],
  ['2023-03-01', 1.5],
]);
const chasing = [buy('2021-03-01', { amount: 1000, nav: 1 }), buy('2022-03-01', { amount: 10_000, nav: 2 })];

test('a fund gains 50% while its holder, who bought most at the top, loses', () => {
  const { mine, twr, year } = studied(upThenDown, chasing);
  expect(twr).toBeCloseTo(0.5, 12);
  // 1,000x² + 10,000x = 9,000
  expect(mine).toEqual({ valueFen: 900_000, gainFen: -200_000, irr: expect.closeTo(Math.sqrt(34) - 6, 9) });
  expect(Object.fromEntries(year)).toEqual({ 2021: 0, 2022: 100_000, 2023: -300_000 });
});

test('the same cash flows go into the benchmark, unless it starts after them', () => {
  const closes = [
    ['2021-02-26', 3000],
    ['2021-03-01', 4000],
    ['2022-03-01', 4400],
    ['2023-03-01', 4840],
  ];
  const { outcome, benchmark } = studied(upThenDown, chasing, benchmarkOf(closes)).against;
  expect(outcome).toEqual({ valueFen: 1_221_000, gainFen: 121_000, irr: expect.closeTo(0.1, 9) });
  expect(benchmark.growth.values).toEqual([4000, 4000, 4400, 4840]);
  expect(studied(upThenDown, chasing, benchmarkOf(closes.slice(2))).against).toBeNull();
});

test('a ledger that was sold out is measured up to its last sell', () => {
  const { mine, to, twr } = studied(upThenDown, [chasing[0], sell('2022-03-01', { units: 1000, nav: 2 })]);
  expect([mine.irr, twr, to]).toEqual([expect.closeTo(1, 9), 1, epochDay('2022-03-01')]);
});

test("an opening balance's earlier gain is in the total, and in no day and no return", () => {
  const { mine, twr, undatedFen, totalFen } = studied(upThenDown, [
    opening('2022-03-01', { units: 1000, amount: 500 }),
  ]);
  expect([mine.irr, twr, undatedFen, totalFen]).toEqual([expect.closeTo(-0.25, 9), -0.25, 150_000, 100_000]);
});

test("a large buy's fee costs its own share of the return, and a Saturday's order starts on Monday", () => {
  const market = marketOf([
    ['2024-03-01', 1],
    ['2024-03-04', 1.1],
  ]);
  const trades = [
    buy('2024-03-01', { amount: 100, nav: 1 }),
    buy('2024-03-02', { amount: 111_000, fee: 1000, nav: 1.1 }),
  ];
  const { days, twr, mine } = studied(market, trades);
  expect(days).toEqual({ '2024-03-01': 0, '2024-03-04': -99_000 });
  expect(twr).toBeCloseTo(1.1 * (1 - 1000 / 111_110) - 1, 12);
  expect(mine.irr).toBeNull();
});

test.each([{ units: 0 }, { nav: 1.6 }])('a dividend recorded days late makes no dip on its ex-date: %j', (taken) => {
  const market = marketOf([
    ['2024-03-01', 2],
    ['2024-03-04', 1.6, { dividend: 0.4 }],
    ['2024-03-07', 1.6],
  ]);
  const { days, twr } = studied(market, [
    buy('2024-03-01', { units: 1000, nav: 2 }),
    dividend('2024-03-07', { amount: 400, ...taken }),
  ]);
  expect([...Object.values(days), twr]).toEqual([0, 0, 0, 0]);
});

test("a money fund's weekend income is set against the units that earned it, though they were sold on Friday", () => {
  const market = marketOf(
    [
      ['2024-02-28', 1],
      ['2024-03-01', 1],
      ['2024-03-04', 1, { income: 1.5 }],
    ],
    { type: 'money' },
  );
  const { days, twr } = studied(market, [
    buy('2024-02-28', { amount: 1_000_001, nav: 1 }),
    sell('2024-03-01', { units: 1e6, nav: 1 }),
  ]);
  expect([days['2024-03-04'], twr]).toEqual([10_000, expect.closeTo(0.0001, 8)]);
});

test('a fund with no NAV on a day stays at its last value, and a pending trade counts for nothing', () => {
  const home = marketOf([
    ['2024-03-01', 1],
    ['2024-03-04', 1.1],
    ['2024-03-05', 1.1],
  ]);
  const abroad = marketOf(
    [
      ['2024-03-01', 1],
      ['2024-03-05', 0.8],
    ],
    { code: '000002' },
  );
  const [pending, held] = [
    buy('2024-03-06', { amount: 500 }),
    ['000001', '000002'].map((fundCode) => buy('2024-03-01', { amount: 100, nav: 1, fundCode })),
  ];
  const { days, twr } = studied([home, abroad], [...held, pending]);
  expect([days, twr]).toEqual([
    { '2024-03-01': 0, '2024-03-04': 1000, '2024-03-05': -2000 },
    expect.closeTo(-0.05, 12),
  ]);
  expect(realReturnOf(dailyResultsOf(ledgerIn([home], [pending]).yuanPositions), null)).toBeNull();
});

test('a month that starts on a Saturday has no empty first week', () => {
  expect(weeksOf('2024-06').map((week) => week[0])).toEqual(['2024-06-03', '2024-06-10', '2024-06-17', '2024-06-24']);
  expect(weeksOf('2024-02').at(-1)).toEqual(['2024-02-26', '2024-02-27', '2024-02-28', '2024-02-29', null]);
});

test.each([
  [{ units: 0 }, { dividend: 0.2 }],
  [{ nav: 1.8 }, { dividend: 0.2 }],
  [{ units: 0 }, {}],
])('a dividend recorded weeks after most was sold is set against what earned it: %j, feed %j', (taken, event) => {
  const market = marketOf([
    ['2024-03-01', 2],
    ['2024-03-04', 1.8, event],
    ['2024-03-05', 1.8],
    ['2024-03-18', 1.8],
  ]);
  const { twr } = studied(market, [
    buy('2024-03-01', { amount: 20_000, nav: 2 }),
    sell('2024-03-05', { units: 9990, nav: 1.8 }),
    dividend('2024-03-18', { amount: 2000, ...taken }),
  ]);
  expect(twr).toBeCloseTo(0, 6);
});

test.each(['2024-03-04', '2024-03-05'])('a switch that buys on %s bears both fees in full', (date) => {
  const navs = ['01', '04', '05'].map((day) => [`2024-03-${day}`, 2]);
  const { twr } = studied(
    [marketOf(navs), marketOf(navs, { code: '000002' })],
    [
      buy('2024-03-01', { amount: 10_000, nav: 2 }),
      sell('2024-03-04', { units: 5000, nav: 2, fee: 150 }),
      buy(date, { amount: 9850, nav: 2, fee: 150, fundCode: '000002' }),
    ],
  );
  expect(twr).toBeCloseTo(-0.03, 12);
});

test("what a money fund pays beyond the feed's income is set against what earned it", () => {
  const market = marketOf(
    [
      ['2024-03-04', 1],
      ['2024-03-05', 1, { income: 0.5 }],
      ['2024-03-06', 1],
      ['2024-03-07', 1],
    ],
    { type: 'money' },
  );
  const { twr } = studied(market, [
    buy('2024-03-04', { amount: 100_000, nav: 1 }),
    sell('2024-03-05', { units: 100_000, nav: 1 }),
    dividend('2024-03-07', { amount: 10, units: 0 }),
  ]);
  expect(twr).toBeCloseTo(0.0001, 12);
});
