import { utils, write } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import type { FileErrorReason } from '@/core/ledger/import/sheet';

const MB = 1024 * 1024;
const HEADER = 'date,code,type,amount\n';
const ROW = '2024-03-01,000001,buy,100\n';

function workbookOf(rowsXml: string): Buffer {
  const blank = write(utils.book_new(utils.aoa_to_sheet([[]])), { type: 'buffer', bookType: 'xlsx' }) as Buffer;
  const sheet = Buffer.from(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
  const { 'xl/worksheets/sheet1.xml': replaced, ...otherParts } = unzipSync(blank);
  return Buffer.from(zipSync({ ...otherParts, 'xl/worksheets/sheet1.xml': sheet }, { level: 1 }));
}

function rowsOfOneCell(count: number, column: string): string {
  return Array.from(
    { length: count },
    (_, place) => `<row r="${place + 1}"><c r="${column}${place + 1}"><v>1</v></c></row>`,
  ).join('');
}

function oneCellOf(length: number): string {
  return `<row r="1"><c r="A1" t="inlineStr"><is><t>${'a'.repeat(length)}</t></is></c></row>`;
}

/** Makes the archive's list of contents say that its last part is tiny. */
function understated(zipped: Buffer): Buffer {
  const UNPACKED_SIZE_OFFSET = 24;
  zipped.writeUInt32LE(100, zipped.lastIndexOf('PK\x01\x02') + UNPACKED_SIZE_OFFSET);
  return zipped;
}

const FILES: [name: string, reason: FileErrorReason, make: () => string | Buffer][] = [
  ['a file of 6 MB', 'tooLarge', () => Buffer.alloc(6 * MB)],
  ['5 MB of rows', 'tooManyRows', () => HEADER + ROW.repeat(200_000)],
  ['10,001 rows', 'tooManyRows', () => HEADER + ROW.repeat(10_001)],
  ['a date, 1,000 spaces and a letter', 'cellTooLong', () => `${HEADER}2024-03-01${' '.repeat(1000)}x,1,buy,1`],
  ['a cell of 4 MB', 'cellTooLong', () => `${HEADER + ROW}2024-03-01, "${'a"'.repeat(2 * MB)}`],
  ['201 columns', 'tooManyColumns', () => HEADER + 'a,'.repeat(201)],
  ['two million columns', 'tooManyColumns', () => HEADER + 'a,'.repeat(2 * MB)],
  [
    'a web page with a vast span',
    'tooManyColumns',
    () => '<table><tr><td colspan="999999999">a</td><td>b</td></tr></table>',
  ],
  ['an xlsx with cells in column XFD', 'tooManyColumns', () => workbookOf(rowsOfOneCell(20_000, 'XFD'))],
  ['an xlsx of 100,000 rows', 'tooManyRows', () => workbookOf(rowsOfOneCell(100_000, 'A'))],
  ['an xlsx with a cell of 45 MB', 'cellTooLong', () => workbookOf(oneCellOf(45 * MB))],
  ['an xlsx that unpacks to 51 MB', 'tooLargeUnpacked', () => workbookOf(oneCellOf(51 * MB))],
  ['the same, understating its size', 'tooLargeUnpacked', () => understated(workbookOf(oneCellOf(51 * MB)))],
];

/** Files past each of the import's limits, for the tests to refuse and the benchmark to time. */
export const oversizedFiles = FILES.map(([name, reason, make]) => ({
  name,
  reason,
  make: (): Buffer => Buffer.from(make()),
}));
