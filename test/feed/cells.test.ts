import { expect, test } from 'vitest';
import { readTable } from '@/backend/market/feed/csv';
import { estimatesTable, fundsTable, indexDaysTable } from '@/backend/market/feed/tables';
import { csv } from '../support/feeds';

const ROWS = new Map([
  [fundsTable, { code: '000001', name: '基金', type: 'bond' }],
  [estimatesTable, { fundCode: '000001', date: '2024-03-05', nav: 1, at: '2024-03-05T10:30:00+08:00' }],
  [indexDaysTable, { indexCode: '000300', date: '2024-03-04', close: 4200 }],
]);

function readCell(column, text) {
  const table = [...ROWS.keys()].find(({ columns }) => columns.includes(column)) ?? fundsTable;
  const row = { ...ROWS.get(table), [column]: text };
  return readTable({ path: 'file.csv', text: csv(Object.keys(row), Object.values(row)) }, table, '2024-03-05');
}

test.each([
  ['inception', '', null],
  ['buyFeePct', '0', 0],
  ['buyFeePct', '', null],
  ['sellFeePct', '0:1.5;7:0.5;30:0', '0:1.5;7:0.5;30:0'],
  ['yearlyFeePct', '1.4', 1.4],
  ['lockDays', '365', 365],
  ['buyStatus', 'exchange', 'exchange'],
  ['currency', 'USD', 'USD'],
  ['indexCode', 'H30269', 'H30269'],
  ['formerNames', '旧名;更旧的名', '旧名;更旧的名'],
  ['changePct', '-1.25', -1.25],
  ['totalReturnClose', '5000.5', 5000.5],
  ['withdrawn', '1', true],
  ['withdrawn', '1.0', true],
  ['withdrawn', '0', undefined],
])('%s "%s" is read as %j', (column, text, value) => {
  expect(readCell(column, text).rows[0].row[column]).toBe(value);
});

test.each([
  ['buyFeePct', '15', 'is not a number from 0 to 10'],
  ['buyFeePct', '1.5%', 'is not a number from 0 to 10'],
  ['yearlyFeePct', '-1', 'is not a number from 0 to 10'],
  ['sellFeePct', '1.5', 'is not a schedule'],
  ['sellFeePct', '7:0.5', 'is not a schedule'],
  ['sellFeePct', '0:1.5;30:0;7:0.5', 'is not a schedule'],
  ['sellFeePct', '0:15', 'is not a schedule'],
  ['lockDays', '1.5', 'is not a whole number of days'],
  ['buyStatus', 'paused', 'is not one of open, limited, closed, exchange'],
  ['currency', '美元', 'is not a currency code'],
  ['changePct', '101', 'is not a number from -100 to 100'],
  ['totalReturnClose', '0', 'is not a number from'],
  ['withdrawn', 'yes', 'is not 0 or 1'],
])('%s "%s" makes a bad row', (column, text, reason) => {
  expect(readCell(column, text)).toMatchObject({
    rows: [],
    badRows: [{ line: 2, reason: expect.stringContaining(`${column} "${text}" ${reason}`) }],
  });
});

test('in a file of keys only, a row that is not withdrawn is bad', () => {
  const file = { path: 'funds.csv', text: csv('code,withdrawn', '000001,1', '000002,') };
  expect(readTable(file, fundsTable, '2024-03-05')).toMatchObject({
    rows: [{ row: { code: '000001', withdrawn: true } }],
    badRows: [{ line: 3, reason: 'name is blank' }],
  });
});
