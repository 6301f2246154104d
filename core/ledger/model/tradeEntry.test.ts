import { expect, test } from 'vitest';
import { marketOf } from '@/test/support/market';
import { buy, legacy, pricedAt } from '@/test/support/trades';
import { describeInBothZones } from '@/test/support/zones';
import { formEntriesOf, readEntries, switchInEntry, tradesToStore } from './switchEntry';
import { blankEntry, entryOf, readEntry } from './tradeEntry';

const today = '2024-03-05';
const market = marketOf([
  ['2024-02-29', 1.4],
  ['2024-03-01', 1.5],
  ['2024-03-04', 1.6],
]);
const read = (typed) =>
  readEntry({ ...blankEntry('000001', typed.kind ?? 'buy', '2024-03-01'), ...typed }, market, today);

const priced = ({ terms, dealing }) => pricedAt(terms, terms.nav ?? dealing?.navE4 ?? null);

describeInBothZones('the trade form', () => {
  const cases = [
    ['a buy by amount', { amount: '10,000', fee: '15' }, { amount: 1_000_000, units: 665_667, nav: 15_000, fee: 1500 }],
    ['a buy by units', { by: 'units', units: '100', fee: '1.5' }, { amount: 15_150, units: 10_000 }],
    ['a buy with confirmed units', { amount: '10000', confirmedUnits: '6600' }, { amount: 1_000_000, units: 660_000 }],
    ['a sell by units', { kind: 'sell', units: '1024.35', nav: '2' }, { amount: 204_870, nav: 20_000 }],
    ['a sell by amount', { kind: 'sell', by: 'amount', amount: '147', fee: '3' }, { amount: 14_700, units: 10_000 }],
    [
      'a cash dividend',
      { kind: 'cashDividend', amount: '200', fee: '9' },
      { amount: 20_000, units: 0, nav: null, fee: 0 },
    ],
    ['a reinvested dividend', { kind: 'reinvestedDividend', amount: '200', nav: '1.3' }, { units: 15_385 }],
    ["a Saturday's order at Monday's NAV", { date: '2024-03-02', amount: '160' }, { nav: 16_000 }],
    ["an order after 15:00 at the next day's NAV", { afterCutoff: true, amount: '160' }, { nav: 16_000 }],
    ['a pending buy', { date: today, amount: '100' }, { amount: 10_000, units: null, nav: null }],
    ['a pending sell', { kind: 'sell', date: today, units: '100' }, { amount: null, units: 10_000, nav: null }],
    [
      'a trade older than the history, with its own NAV',
      { date: '2020-01-02', amount: '100', nav: '1' },
      { units: 10_000 },
    ],
    ['"Sell all"', { kind: 'sell', by: 'all' }, { isSellAll: true, amount: null, units: null, fee: null }],
    ['a dividend that was not received', { kind: 'reinvestedDividend', amount: '0' }, { amount: 0, units: 0 }],
    [
      'an adjustment',
      { kind: 'adjustment', units: '0.37', removesUnits: true },
      { type: 'sell', isAdjustment: true, units: 37, amount: null },
    ],
    [
      'an opening balance with a purchase date',
      { kind: 'opening', units: '10', amount: '12', boughtOn: '2023-05-04' },
      { isOpening: true, boughtOn: '2023-05-04' },
    ],
    [
      'a dividend choice',
      { kind: 'dividendChoice', dividendChoice: 'reinvest' },
      { type: 'dividend', dividendChoice: 'reinvest' },
    ],
    ['the largest trade', { amount: '10,000,000,000' }, { amount: 1e12 }],
  ];

  test.each(cases)('reads %s, and opens it again unchanged', (_, typed, expected) => {
    const { terms } = read(typed);
    expect(priced(read(typed))).toMatchObject(expected);
    expect(readEntry(entryOf({ ...terms, schema: 2 }, market), market, today).terms).toEqual(terms);
  });

  test.each([
    [{ fundCode: '', amount: '1' }, { fundCode: 'noFund' }],
    [{ kind: 'opening', units: '1', amount: '1', boughtOn: '2024-03-02' }, { boughtOn: 'afterOpening' }],
    [{}, { amount: 'required' }],
    [{ amount: '0' }, { amount: 'zero' }],
    [
      { amount: 'ten', fee: '-1' },
      { amount: 'notANumber', fee: 'negative' },
    ],
    [{ amount: '1', nav: '0' }, { nav: 'zero' }],
    [{ amount: '15', fee: '15' }, { fee: 'feeTakesAll' }],
    [{ kind: 'sell', units: '10', fee: '15' }, { fee: 'feeTakesAll' }],
    [{ amount: '0.01', nav: '5' }, { amount: 'tooSmall' }],
    [{ amount: '10,000,000,000.01' }, { amount: 'overTradeLimit' }],
    [{ by: 'units', units: '9,000,000,000' }, { units: 'overTradeLimit' }],
    [{ amount: '1', date: '2024-03-06' }, { date: 'inFuture' }],
    [{ amount: '1', date: '2024-02-30' }, { date: 'notADate' }],
    [{ amount: '1', date: '2024-02-28' }, { nav: 'beforeHistory' }],
  ])('refuses %j', (typed, errors) => {
    expect(read(typed)).toMatchObject({ terms: null, errors });
  });

  test('an edit of the amount or the date of a trade from 0.2.1 carries through to the units and the NAV', () => {
    const opened = entryOf(legacy(buy('2024-03-01', { amount: 150, nav: 1.5 })), market);
    expect(priced(readEntry({ ...opened, amount: '320', date: '2024-03-04' }, market, today))).toMatchObject({
      units: 20_000,
      nav: 16_000,
      fee: 0,
    });
  });

  test.each([market, undefined])('stores only what was typed, with or without the prices of the fund', (known) => {
    const entry = { ...blankEntry('000001', 'buy', '2024-03-01'), amount: '150' };
    expect(readEntry(entry, known, today).terms).toMatchObject({ amount: 15_000, units: null, nav: null, fee: null });
  });
});

const switchOut = { ...blankEntry('000001', 'switchOut', '2024-03-01', 'bank'), by: 'all' };
const markets = new Map([
  ['000001', market],
  ['000003', marketOf([], { currency: 'USD' })],
]);
const readSwitch = (typed) => readEntries([switchOut, switchInEntry(switchOut, typed)], markets, '2024-04-01');

test('a switch is stored as a sell and a buy with one id, which an edit keeps', () => {
  const typed = readSwitch({ fundCode: '000002' });
  const legs = tradesToStore(typed, 'bank', [], { id: 'new', createdAt: 1 });
  expect(legs).toMatchObject([
    { id: 'new', switchId: 'new', type: 'sell', accountId: 'bank' },
    { id: 'new-in', switchId: 'new', type: 'buy', accountId: 'bank', date: '2024-03-01', amount: null },
  ]);
  expect(tradesToStore(typed, 'bank', legs, { id: 'other', createdAt: 2 })).toEqual(legs);
});

test('two devices that turn one sell into a switch store one buy, which replaces no other trade', () => {
  const buyIdOn = (device, ledger) =>
    tradesToStore(readSwitch({ fundCode: '000002' }), 'bank', [{ id: 'sold' }], { id: device }, ledger)[1].id;
  expect([buyIdOn('phone'), buyIdOn('tablet'), buyIdOn('phone', [{ id: 'sold-in' }])]).toEqual([
    'sold-in',
    'sold-in',
    'sold-in-in',
  ]);
});

test('the buy of a switch that has lost its sell opens as a plain buy, which needs an amount', () => {
  const entries = formEntriesOf([buy('2024-03-01', { switchId: 'gone' })], markets);
  expect(readEntries(entries, markets, today)).toMatchObject([{ terms: null, errors: { amount: 'required' } }]);
});

test.each([
  [{ fundCode: '000001' }, { fundCode: 'sameFund' }],
  [{ fundCode: '000003' }, { fundCode: 'otherCurrency' }],
  [{ fundCode: '000002', date: '2024-02-29' }, { date: 'outsideSwitch' }],
  [{ fundCode: '000002', date: '2024-03-12' }, { date: 'outsideSwitch' }],
])('a switch into %j is refused', (typed, errors) => {
  expect(readSwitch(typed)[1]).toMatchObject({ terms: null, errors });
});
