import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { buy, choice, dividend, holdingIn, ledgerIn, postingsOf, sell, sellAll } from '@/test/support/trades';
import { asCalculated, chooseDividends } from '../model/dividendChoice';
import { withChanges } from '../sync/merge';
import { differingDividends, dividendStatus } from './dividends';
import { isDividend } from './posting';

const rows = [
  ['2024-03-01', 1.4],
  ['2024-03-11', 1.4],
  ['2024-03-12', 1.3, { dividend: 0.1 }],
];
const market = marketOf([...rows, ['2024-07-01', 1.3]]);
const twice = marketOf([...rows, ['2024-03-19', 1.2, { dividend: 0.1 }]]);
const bought = buy('2024-03-01', { units: 2000 });
const cash = (date, amount = 200) => dividend(date, { amount, units: 0 });
const dividendsIn = (within, ...trades) =>
  postingsOf(holdingIn(within, trades))
    .filter(isDividend)
    .map(
      (posting) =>
        `${posting.figures.amountFen / 100} ${posting.kind.slice(0, -8)} ${dividendStatus(posting, within.fund) ?? 'recorded'}`,
    );

test('a dividend counts by itself, as cash', () => {
  expect(holdingIn(market, [bought])).toMatchObject({ cashDividendsFen: 20_000, profitFen: 0, unitsE2: 200_000 });
});

test('reinvested dividends compound', () => {
  const trades = [bought, choice('2024-03-01', 'reinvest')];
  expect(dividendsIn(twice, ...trades)).toEqual(['200 reinvested calculated', '215.39 reinvested calculated']);
  expect(holdingIn(twice, trades)).toMatchObject({ unitsE2: 233_334, costFen: 280_000, cashDividendsFen: 0 });
});

test('each is taken as the latest choice or recorded dividend says, on or before its ex-date', () => {
  const secondAfter = (...trades) => dividendsIn(twice, bought, ...trades)[1].split(' ')[1];
  expect(secondAfter(choice('2024-03-19', 'reinvest'))).toBe('reinvested');
  expect(secondAfter(choice('2024-03-20', 'reinvest'))).toBe('cash');
  expect(secondAfter(dividend('2024-03-12', { amount: 200 }))).toBe('reinvested');
  expect(secondAfter(choice('2024-03-01', 'reinvest'), cash('2024-03-12'))).toBe('cash');
  expect(secondAfter(choice('2024-03-01', 'reinvest'), cash('2024-03-12', 0))).toBe('reinvested');
});

test('units bought on the ex-date get nothing, and units sold on it are still paid', () => {
  expect(dividendsIn(market, buy('2024-03-12', { units: 2000 }))).toEqual([]);
  expect(dividendsIn(market, bought, sell('2024-03-12', { units: 2000 }))).toEqual(['200 cash calculated']);
});

test('dividends follow a buy that is added, moved to another account or removed', () => {
  const reinvest = choice('2024-03-01', 'reinvest');
  expect(dividendsIn(market, bought, buy('2024-03-11', { units: 18_000 }))).toEqual(['2000 cash calculated']);
  expect(holdingIn(market, [reinvest, { ...bought, accountId: 'bank' }])).toMatchObject({
    profitFen: 0,
    unitsE2: 200_000,
  });
  expect(ledgerIn([market], [reinvest]).holdings).toEqual([]);
});

test('"Sell all" also sells the units of a dividend that is reinvested afterwards', () => {
  const trades = [bought, sellAll('2024-07-01'), choice('2024-03-01', 'reinvest')];
  expect(holdingIn(market, trades)).toMatchObject({ unitsE2: 0, costFen: 0, profitFen: 1 });
});

test.each([
  ['within ten days, whatever its amount', cash('2024-03-22', 50), ['50 cash differs']],
  ['17 days later, with its amount', cash('2024-03-29', 209), ['209 cash recorded']],
  ['of 0', cash('2024-03-12', 0), ['0 cash notReceived']],
  ['17 days later, with another amount', cash('2024-03-29', 211), ['200 cash calculated', '211 cash notInFeed']],
  ['91 days later', cash('2024-06-11'), ['200 cash calculated', '200 cash notInFeed']],
])('a dividend recorded %s', (_, record, expected) => {
  expect(dividendsIn(market, bought, record)).toEqual(expected);
});

test("a late record waits for the feed to pass its date, since it may be today's new dividend", () => {
  expect(dividendsIn(marketOf(rows), bought, cash('2024-03-29'))).toEqual(['200 cash calculated', '200 cash recorded']);
});

test('one record covers only the nearer of two dividends', () => {
  const later = marketOf([...rows, ['2024-03-19', 1.2, { dividend: 0.1 }], ['2024-07-01', 1.2]]);
  for (const date of ['2024-03-19', '2024-05-06']) {
    const [{ payouts }] = holdingIn(later, [bought, cash(date)]).positions;
    expect(payouts.map(({ record }) => record?.date)).toEqual([undefined, date]);
  }
});

test('using the calculated dividend keeps how the recorded one was taken, and removes one that no units earned', () => {
  const corrected = (...trades) => {
    const [{ trade, payout }] = differingDividends(holdingIn(market, trades).positions[0]);
    return withChanges(trades, [asCalculated(trade, payout)]);
  };
  expect(dividendsIn(market, ...corrected(bought, dividend('2024-03-14', { amount: 20, nav: 1.3 })))).toEqual([
    '200 reinvested calculated',
  ]);
  expect(corrected(cash('2024-03-12'))).toEqual([]);
});

test('a choice from the start replaces the later ones, and is one trade on every device', () => {
  const trades = [bought, choice('2024-03-15', 'cash')];
  const [once, again] = [1, 2].map((nowMs) => chooseDividends(trades, 'reinvest', '1990-01-01', nowMs));
  expect(holdingIn(twice, withChanges(trades, once)).cashDividendsFen).toBe(0);
  expect(again[0].item.id).toBe(once[0].item.id);
});
