import { utils, write } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { sheetsOf } from '@/lib/ledger/readFile';
import { imported } from '../support/importing';
import { marketOf } from '../support/market';
import { ledgerIn, postingsOf } from '../support/trades';
import { describeInBothZones } from '../support/zones';

const markets = [
  marketOf(
    [
      ['2024-03-01', 1.25],
      ['2024-03-04', 1.28],
      ['2024-03-15', 1.463],
    ],
    { code: '002096' },
  ),
];
const read = (content, answers) => imported(content, markets, { answers });
const figuresOf = ({ trades }) =>
  ledgerIn(markets, trades)
    .holdings.flatMap(postingsOf)
    .map(({ trade, figures }) => [
      trade.date,
      trade.type,
      figures.amountFen,
      figures.unitsE2,
      figures.navE4,
      figures.feeFen,
    ]);

const HEADER = ['date', 'fundCode', 'type', 'amount', 'units', 'nav', 'fee', 'account'];
const ROWS = [
  ['2024-03-01', '002096', 'buy', '12000', '', '', '12.5', '支付宝'],
  ['2024-03-15', '002096', 'sell', '', '1024.35', '1.463', '', '支付宝'],
];
const RIGHT = [
  ['2024-03-01', 'buy', 1_200_000, 959_000, 12_500, 1250],
  ['2024-03-15', 'sell', 149_862, 102_435, 14_630, 0],
];

const textOf = (rows, separator = ',') => rows.map((row) => row.join(separator)).join('\n');
const CLEAN = textOf([HEADER, ...ROWS]);
const respelled = (cells, separator) =>
  textOf(
    [HEADER, ...ROWS].map((row) => row.map((cell) => cells[cell] ?? cell)),
    separator,
  );
const dated = (first, second) => respelled({ '2024-03-01': first, '2024-03-15': second }, '\t');
const hex = (digits) => Buffer.from(digits, 'hex').toString('latin1');
const inGbk = (text) => Buffer.from(text.replaceAll('支付宝', hex('d6a7b8b6b1a6')), 'latin1');

function workbook(bookType, ...sheets) {
  const collection = utils.book_new();
  for (const rows of sheets) utils.book_append_sheet(collection, utils.aoa_to_sheet(rows));
  return write(collection, { type: 'buffer', bookType });
}
const TYPED_ROWS = [
  ['My trades'],
  [],
  HEADER,
  [{ t: 'n', v: 45_352, z: 'm/d/yy' }, 2096, 'buy', { t: 'n', v: 12_000, z: '#,##0.00' }, null, null, 12.5, '支付宝'],
  [
    { t: 'n', v: 45_366.4, z: 'd/m/yy h:mm' },
    2096,
    'sell',
    null,
    { t: 'n', v: 1024.3499999999, z: '0' },
    1.463,
    null,
    '支付宝',
  ],
];

describeInBothZones('a file as people save it gives the clean result', () => {
  test.each(
    Object.entries({
      clean: CLEAN,
      'with a byte-order mark and Windows line ends': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}\r\n`,
      'with mixed line ends': CLEAN.replace('\n', '\r'),
      'in UTF-16': Buffer.from(`\ufeff${respelled({}, '\t')}`, 'utf16le'),
      'in big-endian UTF-16': Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16(),
      'in GBK': inGbk(
        textOf([
          [hex('c8d5c6da2cbbf9bdf0b4fac2eb2cc0e0d0cd2cbdf0b6ee2cb7ddb6ee2cbebbd6b52ccad6d0f8b7d12cd5cbbba7')],
          ...ROWS,
        ]),
      ),
      'in GBK with its first Chinese far down': inGbk(CLEAN.replace('\n', ',,,,,,,\n'.repeat(900))),
      'with titles, empty rows, a repeated header, a total and a footnote': textOf([
        ['sep=,'],
        ['交易明细; 查询结果'],
        ['日期', '2024-03-20'],
        [],
        HEADER,
        ROWS[0],
        [' ', ''],
        HEADER,
        ROWS[1],
        ['合计', '4192', '', '12000', '1024.35'],
        ['以上数据仅供参考'],
      ]),
      'with a row of units': textOf([HEADER, ['', '', '', '元', '份', '-', '元'], ...ROWS]),
      'with its header sorted among its rows': textOf([ROWS[0], HEADER, ROWS[1]]),
      'with its columns reversed and one more': textOf([HEADER, ...ROWS].map((row) => [...row, 'note'].reverse())),
      'with other titles': respelled({
        date: ' Trade Date',
        fundCode: 'FUND_CODE',
        nav: 'price_cny',
        amount: '确认金额（元）',
        fee: 'Fees [CNY]',
      }),
      'in tens of thousands': respelled({ amount: '金额(万元)', 12000: '1.2' }),
      'with padded and quoted cells': respelled({ 12000: '"12,000.00"', '': '--', '002096': '"=""002096"""' }, ' , '),
      'with thousands commas': respelled({ 12000: '"12,000"', 1024.35: '"1,024.35"', '002096': '2096', '': '/' }),
      'with decimal commas': respelled(
        { 12000: '12.000', 12.5: '12,5', 1024.35: '1\u00a0024,35', 1.463: '1,463' },
        ';',
      ),
      'with units in its cells': respelled({
        12000: '1.2万元',
        12.5: '￥１２．５',
        1024.35: '1024.35份',
        '002096': '002096.OF',
      }),
      'with exponents and spare decimals': respelled({ 12000: '1.2E+04', 1024.35: '1024.345', '': 'N/A' }),
      'with signs for direction': respelled({ 12000: '-12000', 1024.35: '(1024.35)', buy: '申购', sell: 'SELL.' }),
      'with slashes and times': dated('2024/3/1 9:30:05', '2024/3/15 下午2:10'),
      'with bare and Chinese dates': dated('20240301', '2024年3月15日 10:00'),
      'with serial and named dates': dated('45352', '15-Mar-24'),
      'with serial dates shown as numbers': dated('45,352', '45 366,5'),
      'with instants': dated('2024-02-29T16:00:00.000Z', '2024-03-15T09:30:00+08:00'),
      'with the day first, as one date proves': dated('01/03/2024', '15.03.2024'),
      'with the month first, as one date proves': dated('3/1/2024', '3/15/2024 2:05 PM'),
      'as xlsx, after a cover sheet': workbook('xlsx', [['Statement']], TYPED_ROWS),
      'as xls': workbook('biff8', TYPED_ROWS),
      'as a web page named xls': workbook('html', [HEADER, ...ROWS]),
    }),
  )('%s', async (_, content) => {
    const result = await read(content);
    expect(result).toMatchObject({ question: null, reasons: [], accounts: [{ name: '支付宝' }] });
    expect(figuresOf(result)).toEqual(RIGHT);
  });
});

test("a platform's file is read by its confirmed sum and trade date, without its cancelled orders", async () => {
  const result = await read(`确认日期,交易日期,基金,基金代码,类型,业务类型,申请金额,确认金额,确认份额,状态
2024-03-04,2024-03-01,松岳成长,002096,混合型,申购确认,5000,1000,0.00,部分成功
2024-03-04,2024-03-01,松岳成长,002096,混合型,申购,700,700,0.00,已撤单
2024-03-05,2024-03-04,松岳成长,002096,混合型,红利再投资,0.00,0.00,10.00,成功`);
  expect(figuresOf(result)).toEqual([
    ['2024-03-01', 'buy', 100_000, 80_000, 12_500, 0],
    ['2024-03-04', 'dividend', 1280, 1000, 12_800, 0],
  ]);
  expect(result.reasons).toEqual(['3: Status “已撤单” says that the order did not go through.']);
});

test.each([
  [
    'date,code,type,amount\n03/04/2024,2096,buy,1200',
    { about: 'dateOrder', line: 2, orders: ['dmy', 'mdy'] },
    { dateOrder: 'mdy' },
  ],
  ['date,code,type,amount\n24/03/04,2096,buy,1200', { about: 'dateOrder' }, { dateOrder: 'ymd' }],
  ['date;code;type;amount\n2024-03-04;2096;buy;1.200', { about: 'decimalMark', text: '1.200' }, { decimalMark: ',' }],
  ['date;code;type;amount;nav\n2024-03-04;2096;buy;1,200;1,28', { about: 'decimalMark' }, { decimalMark: '.' }],
  [
    'date,code,type,paid\n2024-03-04,2096,buy,1200',
    { about: 'missingColumn', places: [3] },
    { columns: { amount: 3 } },
  ],
  ['date,code,amount\n2024-03-04,2096,1200', { about: 'missingColumn', field: 'type' }, { kind: 'buy' }],
  ['date,code,type,amount,金额\n2024-03-04,2096,buy,5,1200', { about: 'twoColumns' }, { columns: { amount: 4 } }],
  ['date,code,type,amount,fee (%)\n2024-03-04,2096,buy,1200,1.5', { about: 'unknownUnit' }, { columns: { fee: null } }],
  [
    '2024-03-04\t2096\tbuy\t1200',
    { about: 'missingColumn' },
    { columns: { date: 0, fundCode: 1, type: 2, amount: 3 } },
  ],
  [workbook('xlsx', TYPED_ROWS, [HEADER, ['2024-03-04', 2096, 'buy', 1200]]), { about: 'sheet' }, { sheet: 'Sheet2' }],
])('ambiguous file %# is asked about, and then read as answered', async (content, question, answers) => {
  expect(await read(content)).toMatchObject({ question, rows: [] });
  expect(figuresOf(await read(content, answers))).toEqual([['2024-03-04', 'buy', 120_000, 93_750, 12_800, 0]]);
});

test.each([
  ['2024-03-01 14:59:59', '', true, 12_500],
  ['2024-03-01 15:00', '', true, 12_800],
  ['2024/3/1 下午9:30', '937.5', true, 12_800],
  ['2024-03-01 15:00', '960', true, 12_500],
  ['2024-03-01 15:00', '', false, 12_500],
])(
  'an order at %s with units "%s", taken as an order time (%s), deals at %d',
  async (time, units, timesAreOrders, navE4) => {
    const result = await read(`date,code,type,amount,units\n${time},2096,buy,1200,${units}`, { timesAreOrders });
    expect([figuresOf(result)[0][4], result.trades[0].afterCutoff]).toEqual([navE4, navE4 === 12_800]);
  },
);

test.each([
  ['2024-02-30,2096,buy,100', 'Date “2024-02-30” cannot be read'],
  ['2026-03-01,2096,buy,100', 'is in the future'],
  [',2096,buy,100', 'Date is empty'],
  [',,,100', 'Date is empty'],
  ['2024-03-01;002096;buy;100', 'cannot be read'],
  ['2024-03-01,松岳价值,buy,100', '“松岳价值” is not the name of exactly one fund'],
  ['2024-03-01,AAPL,buy,100', 'Fund code “AAPL” cannot be read'],
  ['2024-03-01,2096,转换,100,80', 'which way this switch went'],
  ['2024-03-01,999999,buy,100', 'No fund has the code 999999'],
  ['2024-03-01,2096,申购撤单,100', 'Type “申购撤单” says that the order did not go through'],
  ['2024-03-01,2096,buy,#N/A,80', 'Amount “#N/A” cannot be read'],
  ['2024-03-01,2096,buy,$100', 'is not in yuan'],
  ['2024-03-01,2096,buy,"1,0000"', 'Amount “1,0000” cannot be read'],
  ['2024-03-01,2096,buy,-100', 'is negative'],
  ['2024-03-01,2096,buy,100,,,0.15%', 'Fee “0.15%” cannot be read'],
  ['2024-03-01,2096,buy,100,,,100', 'Its fee is as large'],
  ['2024-03-01,2096,buy,10000000000.01', '10 billion yuan'],
  ['2024-03-01,2096,buy,,9000000000', '10 billion yuan'],
  ['2024-03-01,2096,buy,--,/', 'neither an amount nor units'],
  ['2024-03-01,2096,buy,1,200,,,,', 'A comma inside a value'],
  ['2024-03-01,2096,buy,10,000', 'A comma inside a value'],
  ['2024-03-01,2096,buy,1200,50,,,,', 'A comma inside a value'],
  ['2024-03-01,2096,buy,1,200', 'five times off'],
  ['2023-03-01,2096,buy,100', 'does not go back that far'],
  ['2024-03-01,2096,opening,,100', 'needs its units, and its total cost'],
  ['2024-03-04,2096,sell,,81', 'only 80.00 units were held'],
])('the row %s is refused by itself: %s', async (row, reason) => {
  const { reasons, trades } = await read(`${HEADER}\n2024-03-01,2096,buy,100,,,,"\n"\n\n${row}`);
  expect(reasons).toEqual([expect.stringMatching(/^5: /)]);
  expect(reasons[0]).toContain(reason);
  expect(trades).toMatchObject([{ amount: 10_000 }]);
});

const manyRows = (count) => [HEADER, ...new Array(count).fill(ROWS[0])];

test.each([
  ['noRows', ''],
  ['noRows', HEADER.join()],
  ['tooManyRows', textOf(manyRows(10_001))],
  ['tooManyRows', textOf([HEADER, ROWS[0], ...new Array(30_000).fill([]), ROWS[1]])],
  ['tooManyFunds', textOf([HEADER, ...Array.from({ length: 1001 }, (_, code) => ROWS[0].with(1, code))])],
  ['unreadable', workbook('xlsx', TYPED_ROWS).subarray(0, 900)],
  ['pdf', '%PDF-1.7\n1 0 obj'],
  ['brokenQuote', CLEAN.replace('支付宝', '"支付宝')],
  ['secondTable', textOf([HEADER, ROWS[0], HEADER.with(3, 'units').with(4, 'amount'), ROWS[1]])],
  ['columnPerFund', '日期,002096,000001\n2024-03-01,100,200'],
  ['columnPerFund', '日期,松岳成长股票 金额,松岳成长股票 份额,柏川稳健债券A 金额\n2024-03-01,100,80,200'],
  ['columnPerDate', '基金,2024-03-01,2024-04-01\n松岳成长股票,100,200'],
])('a whole file is refused as %s', async (reason, content) => {
  await expect(read(content)).rejects.toMatchObject({ reason });
});

test('a file of 10,000 rows is taken, and one over 5 MB is refused without being read', async () => {
  expect(new Set((await read(textOf(manyRows(10_000)))).trades.map(({ id }) => id)).size).toBe(10_000);
  await expect(sheetsOf({ size: 5 * 1024 * 1024 + 1, bytes: expect.unreachable })).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});
