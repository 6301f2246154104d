import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { buy, ledgerIn, opening, sell, sellAll } from '@/test/support/trades';
import { isoDate } from '../../common/dates';
import { lastValueOf } from '../../market/growth';
import { dailyResultsOf } from './dailyResults';
import { heldNavCurve, markedDays } from './holdingChart';
import { biggestMovers, isSoldOut, sortHoldings, trackedIndexQuote } from './holdingList';
import { fundProfitsOn, profitCalendarOf } from './profitCalendar';
import { profitCurveOf } from './profitCurve';

const [friday, monday, tuesday] = ['2024-03-01', '2024-03-04', '2024-03-05'];
const market = (code, ...navs) =>
  marketOf(
    navs.map((nav, index) => [[friday, monday, tuesday][index], ...[nav].flat()]),
    { code },
  );
const bought = (fundCode, units) => buy(friday, { fundCode, units, nav: 1 });
const codesOf = (holdings) => holdings.map(({ fund }) => Number(fund.code));

// On Tuesday fund 1 makes 60, fund 2 loses 150 and fund 3 has no NAV. Fund 4 was sold on Monday.
const ledger = ledgerIn(
  [market('000001', 1, 1, 1.01), market('000002', 1, 1.5, 1.35), market('000003', 1, 0.518), market('000004', 1, 1, 2)],
  [
    bought('000001', 6000),
    bought('000002', 1000),
    bought('000003', 5000),
    bought('000004', 100),
    sellAll(monday, { fundCode: '000004' }),
  ],
);

test('a holding has its weight and the day’s return', () => {
  const [first, late, second] = ledger.holdings;
  expect([first.weight, late.weight, second.weight]).toEqual([0.606, 0.259, 0.135]);
  expect([first.dayReturn, late.dayReturn, second.dayReturn]).toEqual([0.01, null, -0.1]);
});

test.each([
  ['value', true, [1, 3, 2]],
  ['weight', false, [2, 3, 1]],
  ['day', true, [1, 2, 3]],
  ['day', false, [2, 1, 3]],
  ['return', true, [2, 1, 3]],
])('holdings sort by %s (descending: %s), with a missing figure last', (by, isDescending, codes) => {
  const held = ledger.holdings.filter((holding) => !isSoldOut(holding));
  expect(codesOf(sortHoldings(held, { by, isDescending }))).toEqual(codes);
});

test('the biggest mover may be a loss', () => {
  expect(codesOf(biggestMovers(ledger, 3))).toEqual([2, 1]);
});

test('what each fund made on a day adds up to that day in the calendar', () => {
  const funds = ledger.holdings.map(({ fund, positions }) => ({ fund, results: dailyResultsOf(positions) }));
  expect(fundProfitsOn(funds, tuesday).map(({ fund, profitFen }) => [fund.code, profitFen])).toEqual([
    ['000001', 6000],
    ['000002', -15_000],
  ]);
  expect(profitCalendarOf(dailyResultsOf(ledger.yuanPositions)).day.get(tuesday)).toBe(-9000);
});

test.each([
  ['no estimate', undefined, tuesday, true],
  ['an estimate for the day', [tuesday, 1.02], tuesday, false],
  ['the official NAV of the quote’s day', undefined, monday, false],
])('the tracked index, for a fund with %s', (_, estimate, quoteDate, isShown) => {
  const own = marketOf(
    [friday, monday].map((date) => [date, 1]),
    { estimate },
  );
  const one = ledgerIn([{ ...own, fund: { ...own.fund, indexCode: '000300' } }], [bought('000001', 1000)]);
  const quote = { code: '000300', changePct: 2, atMs: Date.parse(`${quoteDate}T10:00+08:00`) };
  expect(trackedIndexQuote(one.holdings[0], one, [{ ...quote, code: '000905' }, quote])).toBe(isShown ? quote : null);
  expect(trackedIndexQuote(ledger.holdings[0], ledger, [quote])).toBeNull();
});

test('the P/L curve ignores new money, and over the whole ledger ends at the total P/L', () => {
  const navs = marketOf([
    ['2024-01-02', 1],
    ['2024-02-05', 1.1],
    [monday, 1.2],
    [tuesday, 1.3],
  ]);
  const trades = [opening('2024-01-02', { units: 1000, amount: 800 }), buy(monday, { units: 10_000, nav: 1.2 })];
  const { yuanPositions, total } = ledgerIn([navs], trades);
  const results = dailyResultsOf(yuanPositions);
  expect([1, 12, null].map((months) => lastValueOf(profitCurveOf(results, months)))).toEqual([
    120_000, 130_000, 150_000,
  ]);
  expect(total.profitFen).toBe(150_000);
  expect(profitCurveOf(dailyResultsOf([]), 1)).toBeNull();
});

test('a holding’s chart marks its trades and dividends, and restates NAVs from before a split', () => {
  const navs = market('000001', 2, [1, { split: 2 }], [0.9, { dividend: 0.1 }]);
  const trades = [buy(friday, { units: 100, nav: 2 }), sell('2024-03-02', { units: 50, nav: 1 })];
  const [{ positions, averageCostE4 }] = ledgerIn([navs], trades).holdings;
  expect(Object.values(markedDays(positions)).map((days) => days.map(isoDate))).toEqual([
    [friday],
    [monday],
    [tuesday],
  ]);
  expect(heldNavCurve(positions, null)).toMatchObject({ values: [averageCostE4, 10_000, 9000], isSplitAdjusted: true });
});
