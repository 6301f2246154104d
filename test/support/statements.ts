import { utils, write } from '@e965/xlsx';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { isoDate } from '@/core/common/dates';
import { imported } from './importing';
import { marketOf, weekdays } from './market';
import { ledgerIn } from './trades';

/** A NAV for every weekday of the spring of 2024. `changes` gives it, with any payout or split, from a day on. */
function fundFrom(changes, fund) {
  let nav;
  const rows = weekdays(`2024-${Object.keys(changes)[0]}`, '2024-03-29')
    .map(isoDate)
    .map((date) => {
      const [changed = nav, event] = [changes[date.slice(5)]].flat();
      return [date, (nav = changed), event];
    });
  return marketOf(rows, fund);
}

const PAYING = { '03-01': 2, '03-04': 2.5, '03-05': 2.4, '03-06': 2.2, '03-15': [2, { dividend: 0.2 }], '03-18': 2.1 };

export const PLATFORM_FUNDS = [
  fundFrom(PAYING, { code: '002036', name: '松岳红利优选混合C', buyFeePct: 0 }),
  fundFrom(PAYING, { code: '002035', name: '松岳红利优选混合A', buyFeePct: 1.5 }),
  fundFrom({ '03-01': 2, '03-11': [1, { split: 2 }] }, { code: '160101', name: '柏川中债1-3年指数(LOF)' }),
  fundFrom(
    { '03-01': 1, '03-04': 1.25, '03-05': 1.6, '03-06': 2 },
    { code: '010789', name: '柏川恒生指数(QDII-LOF)C', type: 'qdii' },
  ),
  fundFrom({ '03-01': 0.85, '03-04': 0.9 }, { code: '512760', name: '柏川半导体芯片ETF', buyStatus: 'exchange' }),
  fundFrom({ '03-18': 1, '03-19': 1.01 }, { code: '011329', name: '松岳新能源股票C' }),
];

export const readRows = (rows, options) =>
  imported(Array.isArray(rows) ? rows.join('\n') : rows, PLATFORM_FUNDS, options);

/** By code: units, cost and cash dividends, in units and yuan. */
export function holdingsOf({ ledger }) {
  const { holdings } = ledgerIn(PLATFORM_FUNDS, ledger.trades, ledger.accounts);
  return Object.fromEntries(
    holdings.map(({ fund, unitsE2, costFen, cashDividendsFen }) => [
      fund.code,
      [unitsE2, costFen, cashDividendsFen].map((each) => each / 100),
    ]),
  );
}

const cellsOf = (rows) => rows.map((row) => row.split(','));
const inGbk = (text) => createMultibyteEncoder('gbk')(text.replaceAll('¥', '￥'));
const asWorkbook = (bookType) => (rows) => {
  const typed = cellsOf(rows).map((row) => row.map((cell) => (/^-?\d{1,9}(\.\d+)?$/.test(cell) ? Number(cell) : cell)));
  return write(utils.book_new(utils.aoa_to_sheet(typed)), { type: 'buffer', bookType, compression: true });
};

/** The ways in which platforms save the same rows. */
export const SAVED_AS = {
  csv: (rows) => rows.join('\r\n'),
  'tabbed GBK text named xls': (rows) =>
    inGbk(
      cellsOf(rows)
        .map((row) => row.map((cell) => `="${cell}"\t`).join(''))
        .join('\r\n'),
    ),
  'a GBK web page named xls': (rows) =>
    inGbk(
      `\r\n<html><meta charset="gbk"><body><table>${cellsOf(rows)
        .map((row) => `<tr><td>${row.join('&nbsp;</td><td>')}</td></tr>`)
        .join('\n')}</table></body></html>`,
    ),
  'UTF-16': (rows) => Buffer.from(`\ufeff${rows.join('\n').replaceAll(',', '\t')}`, 'utf16le'),
  xlsx: asWorkbook('xlsx'),
  xls: asWorkbook('biff8'),
};
