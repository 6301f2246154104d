import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { buy, dividend, holdingIn, sell } from '@/test/support/trades';
import { isoDate } from '../../common/dates';
import { dividendTrade } from './dividends';

const rows = [
  ['2024-03-01', 1.4],
  ['2024-03-11', 1.4],
  ['2024-03-12', 1.3, { dividend: 0.1 }],
];
const market = marketOf(rows);
const bought = buy('2024-03-01', { units: 2000 });
const cash = (date) => dividend(date, { amount: 200, units: 0 });
const owedIn = (trades, within = market) => holdingIn(within, trades).unrecordedDividends;

test('a dividend in the feed marks the holding, and enters P/L only once recorded', () => {
  const [owed] = owedIn([bought]);
  const recorded = (reinvested) => holdingIn(market, [bought, dividendTrade('000001', owed, reinvested, [bought])]);
  expect(holdingIn(market, [bought]).profitFen).toBe(-20_000);
  expect(recorded(false)).toMatchObject({ unrecordedDividends: [], cashDividendsFen: 20_000, profitFen: 0 });
  expect(recorded(true)).toMatchObject({ unrecordedDividends: [], unitsE2: 215_385, cashDividendsFen: 0 });
});

test('a record within ten days of the ex-date covers it, and one at eleven does not', () => {
  expect(owedIn([bought, cash('2024-03-22')])).toHaveLength(0);
  expect(owedIn([bought, cash('2024-03-23')])).toHaveLength(1);
});

test('units bought on the ex-date get nothing, and units sold on it are still paid', () => {
  expect(owedIn([buy('2024-03-12', { units: 2000 })])).toEqual([]);
  expect(owedIn([bought, sell('2024-03-12', { units: 2000 })])).toMatchObject([{ amountFen: 20_000 }]);
});

test('one record covers only the nearer of two dividends', () => {
  const twice = marketOf([...rows, ['2024-03-19', 1.2, { dividend: 0.1 }]]);
  expect(owedIn([bought, cash('2024-03-19')], twice).map((owed) => isoDate(owed.day))).toEqual(['2024-03-12']);
});

test('two devices that record one dividend make the same trade, which never replaces another', () => {
  const [owed] = owedIn([bought]);
  const first = dividendTrade('000001', owed, false, [bought]);
  expect(dividendTrade('000001', owed, false, [bought])).toEqual(first);
  expect(dividendTrade('000001', owed, false, [bought, { ...first, date: '2024-06-03' }]).id).not.toBe(first.id);
});
