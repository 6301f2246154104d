import { utils, write } from '@e965/xlsx';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { oversizedFiles } from '@/dev/ledger/oversizedFiles';
import { readRows } from '../support/statements';

test.each(oversizedFiles)('$name is refused as $reason', async ({ make, reason }) => {
  await expect(readRows(make())).rejects.toMatchObject({ reason });
});

test('200 columns and 500 characters are within the limits, and so are padding and empty columns beyond them', async () => {
  const row = [
    '2024-03-01',
    `002036${' '.repeat(600)}`,
    'buy',
    '100',
    ...new Array(196).fill('字'.repeat(500)),
    ...new Array(50).fill(''),
  ];
  const header = ['date', 'code', 'type', 'amount', ...new Array(196).fill('note')];
  expect((await readRows([header.join(), row.join()])).statuses).toEqual(['new']);
});

test('a workbook is read though it has a styled blank far to the right, and a link over the whole sheet', async () => {
  const sheet = utils.aoa_to_sheet([
    ['date', 'code', 'type', 'amount'],
    ['2024-03-01', 2036, 'buy', 100],
  ]);
  const parts = unzipSync(write(utils.book_new(sheet), { type: 'buffer', bookType: 'xlsx' }));
  const xml = Buffer.from(parts['xl/worksheets/sheet1.xml'])
    .toString()
    .replace(
      '</row></sheetData>',
      '<c r="XFD2" s="0"/></row></sheetData><hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>',
    );
  expect((await readRows(zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(xml) }))).statuses).toEqual(['new']);
});

test('a zip archive is told from a workbook', async () => {
  await expect(readRows(zipSync({ 'bill.csv': strToU8('date,code') }))).rejects.toMatchObject({ reason: 'archive' });
});
