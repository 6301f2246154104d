import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { describeInBothZones } from '@/test/support/zones';
import { blankEntry, entryOf, readEntry } from './tradeEntry';

const today = '2024-03-05';
const market = marketOf([
  ['2024-02-29', 1.4],
  ['2024-03-01', 1.5],
  ['2024-03-04', 1.6],
]);
const read = (typed) =>
  readEntry({ ...blankEntry('000001', typed.type ?? 'buy', '2024-03-01'), ...typed }, market, today);

describeInBothZones('the trade form', () => {
  const cases = [
    ['a buy by amount', { amount: '10,000', fee: '15' }, { amount: 1_000_000, units: 665_667, nav: 15_000, fee: 1500 }],
    ['a buy by units', { by: 'units', units: '100', fee: '1.5' }, { amount: 15_150, units: 10_000 }],
    ['a buy with confirmed units', { amount: '10000', confirmedUnits: '6600' }, { amount: 1_000_000, units: 660_000 }],
    ['a sell by units', { type: 'sell', units: '1024.35', nav: '2' }, { amount: 204_870, nav: 20_000 }],
    ['a sell by amount', { type: 'sell', by: 'amount', amount: '147', fee: '3' }, { amount: 14_700, units: 10_000 }],
    ['a cash dividend', { type: 'dividend', amount: '200', fee: '9' }, { amount: 20_000, units: 0, nav: null, fee: 0 }],
    ['a reinvested dividend', { type: 'dividend', reinvested: true, amount: '200', nav: '1.3' }, { units: 15_385 }],
    ["a Saturday's order at Monday's NAV", { date: '2024-03-02', amount: '160' }, { nav: 16_000 }],
    ["an order after 15:00 at the next day's NAV", { afterCutoff: true, amount: '160' }, { nav: 16_000 }],
    ['a pending buy', { date: today, amount: '100' }, { amount: 10_000, units: null, nav: null }],
    ['a pending sell', { type: 'sell', date: today, units: '100' }, { amount: null, units: 10_000, nav: null }],
    [
      'a trade older than the history, with its own NAV',
      { date: '2020-01-02', amount: '100', nav: '1' },
      { units: 10_000 },
    ],
    ['the largest trade', { amount: '10,000,000,000' }, { amount: 1e12 }],
  ];

  test.each(cases)('reads %s, and opens it again unchanged', (_, typed, expected) => {
    const { terms } = read(typed);
    expect(terms).toMatchObject(expected);
    expect(readEntry(entryOf(terms, market), market, today).terms).toEqual(terms);
  });

  test.each([
    [{ fundCode: '', amount: '1' }, { fundCode: 'required' }],
    [{}, { amount: 'required' }],
    [{ amount: '0' }, { amount: 'zero' }],
    [
      { amount: 'ten', fee: '-1' },
      { amount: 'notANumber', fee: 'negative' },
    ],
    [{ amount: '1', nav: '0' }, { nav: 'zero' }],
    [{ amount: '15', fee: '15' }, { fee: 'feeTakesAll' }],
    [{ type: 'sell', units: '10', fee: '15' }, { fee: 'feeTakesAll' }],
    [{ amount: '0.01', nav: '5' }, { amount: 'tooSmall' }],
    [{ amount: '10,000,000,000.01' }, { amount: 'overTradeLimit' }],
    [{ by: 'units', units: '9,000,000,000' }, { units: 'overTradeLimit' }],
    [{ amount: '1', date: '2024-03-06' }, { date: 'inFuture' }],
    [{ amount: '1', date: '2024-02-30' }, { date: 'notADate' }],
    [{ amount: '1', date: '2024-02-28' }, { nav: 'beforeHistory' }],
  ])('refuses %j', (typed, errors) => {
    expect(read(typed)).toMatchObject({ terms: null, errors });
  });

  test('an edit of the amount or the date carries through to the units and the NAV', () => {
    const opened = entryOf(read({ amount: '150' }).terms, market);
    expect(readEntry({ ...opened, amount: '320', date: '2024-03-04' }, market, today).terms).toMatchObject({
      units: 20_000,
      nav: 16_000,
    });
  });
});
