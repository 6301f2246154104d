import { read, SSF, utils, type CellObject, type WorkBook } from '@e965/xlsx';
import {
  FileError,
  lineOf,
  MAX_COLUMNS,
  MAX_LINES,
  withoutInvisible,
  type Line,
  type Sheet,
} from '@/core/ledger/import/sheet';
import { checkedXlsx } from './checkXlsx';

/** `SSF` has no types. A constant for it at the top of the module would make Metro bundle the library twice. */
interface NumberFormats {
  is_date(format: unknown): boolean;
  format(format: string, serial: number, options: { date1904?: boolean }): string;
}

/** An Excel workbook, or the web page that some platforms save under that name. */
export type WorkbookFile = { format: 'xlsx' | 'xls'; bytes: Uint8Array } | { format: 'markup'; text: string };

const READ_OPTIONS = { dense: true, raw: true, cellNF: true, cellText: false, cellHTML: false, sheetRows: MAX_LINES };

/** A number is taken at its value and never as it is shown, with enough decimals that its point is no thousands mark. */
function cellText(cell: CellObject | undefined, date1904: boolean | undefined): string {
  if (cell?.t === 'e') return utils.format_cell(cell);
  // A formula that was saved without its result must not pass for an empty cell.
  if (cell?.f && cell.t === 'z') return `=${cell.f}`;
  if (typeof cell?.v !== 'number') return withoutInvisible(String(cell?.v ?? ''));
  if (cell.z && cell.z !== 'General' && (SSF as NumberFormats).is_date(cell.z)) {
    const format = cell.v < 1 ? 'hh:mm:ss' : 'yyyy-mm-dd hh:mm:ss';
    return (SSF as NumberFormats).format(format, cell.v, { date1904 }) || String(cell.v);
  }
  if (String(cell.z).includes('%')) return `${cell.v * 100}%`;
  return Number.isInteger(cell.v) ? String(cell.v) : cell.v.toFixed(8).replace(/0{1,4}$/, '');
}

function workbookOf(file: WorkbookFile): WorkBook {
  try {
    if (file.format === 'markup') return read(file.text, { ...READ_OPTIONS, type: 'string' });
    const { bytes, hasFormulas } = file.format === 'xlsx' ? checkedXlsx(file.bytes) : { ...file, hasFormulas: true };
    return read(bytes, { ...READ_OPTIONS, type: 'array', sheetStubs: hasFormulas, cellFormula: hasFormulas });
  } catch (error) {
    throw error instanceof FileError ? error : new FileError('unreadable');
  }
}

/** A row is a sparse array, which one far cell makes thousands long. */
function lineOfRow(number: number, row: readonly CellObject[], date1904: boolean | undefined): Line | null {
  const isWide = row.length > MAX_COLUMNS;
  if (isWide && Object.entries(row).some(([place, cell]) => Number(place) >= MAX_COLUMNS && cellText(cell, date1904)))
    throw new FileError('tooManyColumns', number);
  const cells = new Array<string>(Math.min(row.length, MAX_COLUMNS));
  for (let place = 0; place < cells.length; place++) cells[place] = cellText(row[place], date1904);
  return lineOf(number, cells);
}

export function sheetsOfWorkbook(file: WorkbookFile): Sheet[] {
  const workbook = workbookOf(file);
  const date1904 = workbook.Workbook?.WBProps?.date1904;
  return Object.entries(workbook.Sheets).map(([name, sheet]) => {
    const rows = sheet['!data']?.slice(0, MAX_LINES) ?? [];
    const lines = rows.flatMap((row, place) => lineOfRow(place + 1, row, date1904) ?? []);
    const wasCutOff = !!sheet['!fullref'] || rows.length >= MAX_LINES;
    if (wasCutOff && (lines.at(-1)?.number ?? 0) > MAX_LINES / 2) throw new FileError('tooManyRows');
    return { name, lines, isCommaSeparated: false };
  });
}
