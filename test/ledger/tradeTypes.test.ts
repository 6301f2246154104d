import { expect, test } from 'vitest';
import { ledgerCsv } from '@/core/ledger/import/exportCsv';
import { tradeKind } from '@/core/ledger/model/trade';
import { imported } from '../support/importing';
import { marketOf } from '../support/market';
import { buy, dividend, holdingIn, ledgerIn, legacy, sell } from '../support/trades';

const rows = [
  ['2024-03-01', 1],
  ['2024-03-04', 2],
  ['2024-03-05', 2.5],
  ['2024-03-18', 2, { dividend: 0.5 }],
  ['2024-06-03', 2, { dividend: 0.5 }],
];
const markets = ['000001', '000002', '000003'].map((code) => marketOf(rows, { code, buyFeePct: 1.5 }));
const read = (lines, options) =>
  imported(['date,code,type,amount,units,fee,account,boughtOn', ...lines].join('\n'), markets, options);
const BUY = '2024-03-01,1,buy,10000,,0';

test('a fee is estimated only when a row gives neither it nor both amount and units, and is exported blank', async () => {
  const { ledger } = await read([
    '2024-03-01,1,buy,10000,,--',
    '2024-03-01,2,buy,10000,,0',
    '2024-03-01,3,buy,10000,9990',
  ]);
  const fees = ledgerIn(markets, ledger.trades).holdings.map(({ fund, feesFen }) => [fund.code, feesFen]);
  expect(Object.fromEntries(fees)).toEqual({ '000001': 1498, '000002': 0, '000003': 0 });
  expect(ledgerCsv(ledger.trades, ledger.accounts)).toContain('"000001\t",buy,10000.00,,,,,\r\n');
});

test('a switch in pairs with the nearest earlier switch out of its account, and a lone leg is a plain trade', async () => {
  const { trades, reasons } = await read([
    BUY,
    '2024-03-01,1,switch out,,100',
    '2024-03-04,1,switch out,,200',
    '2024-03-05,2,switch in',
    '2024-03-05,3,switch in,50,,,Bank',
    '2024-03-18,3,switch in,60',
    '2024-03-18,2,switch in',
  ]);
  expect(trades.map(tradeKind)).toEqual(['buy', 'sell', 'switchOut', 'switchIn', 'buy', 'buy']);
  expect(ledgerIn(markets, trades).holdings.find(({ fund }) => fund.code === '000002').costFen).toBe(40_000);
  expect(reasons).toEqual(['8: It has neither an amount nor units.']);
});

test.each([
  ['2024-03-04,1,adjust,5', 'An adjustment needs its units'],
  ['2024-03-04,1,adjust,,-10000.01', 'only 10,000.00 units were held'],
  ['2024-03-04,2,sell all', 'You cannot sell all units'],
  ['2024-03-04,2,opening,5,5,,,2024-03-05', 'later than the opening'],
  ['2024-03-04,2,opening,5,5,,,soon', 'Purchase date'],
])('%s is refused by name', async (line, reason) => {
  expect((await read([BUY, line])).reasons).toEqual([expect.stringContaining(reason)]);
});

test('a row in the account "Default" goes to the default account', async () => {
  expect(await read([`${BUY},Default`])).toMatchObject({ accounts: [], trades: [{ accountId: 'default' }] });
});

const OLD_EXPORT = [
  'date,fundCode,type,amount,units,nav,fee,account',
  '2024-03-01,000001,buy,100.00,100.00,1.0000,0.00,',
  '2024-03-18,000001,dividend,50.00,25.00,2.0000,0.00,',
  '2024-06-03,000001,sell,250.00,125.00,2.0000,0.00,',
].join('\n');

test('a sold-out fund in an export of 0.2.1 stays sold out, and that export adds nothing to its own ledger', async () => {
  expect(holdingIn(markets[0], (await imported(OLD_EXPORT, markets)).trades).unitsE2).toBe(0);
  const trades = [
    buy('2024-03-01', { amount: 100, nav: 1 }),
    dividend('2024-03-18', { amount: 50, nav: 2 }),
    sell('2024-06-03', { units: 125, nav: 2 }),
  ];
  expect((await imported(OLD_EXPORT, markets, { into: { trades: trades.map(legacy) } })).trades).toEqual([]);
});

test('a trade that 0.2.1 imported under its confirmation date is found again by its dealing day', async () => {
  const trades = [legacy(buy('2024-03-05', { amount: 10_000, nav: 1, importedAt: 1 }))];
  expect((await read([BUY], { into: { trades } })).statuses).toEqual(['alreadyImported']);
});
