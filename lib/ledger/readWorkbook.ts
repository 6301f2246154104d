import { read, SSF, utils, type CellObject, type WorkBook } from '@e965/xlsx';
import { FileError, lineOf, MAX_LINES, type Sheet } from '@/core/ledger/import/read/sheet';

const formats = SSF as {
  is_date(format: unknown): boolean;
  format(format: string, serial: number, options: { date1904?: boolean }): string;
};

/** A number is taken at its value and never as it is shown, with enough decimals that its point is no thousands mark. */
function cellText(cell: CellObject | undefined, date1904: boolean | undefined): string {
  if (cell?.t === 'e') return utils.format_cell(cell);
  // A formula that was saved without its result must not pass for an empty cell.
  if (cell?.f && cell.t === 'z') return `=${cell.f}`;
  if (typeof cell?.v !== 'number') return String(cell?.v ?? '');
  if (cell.z && formats.is_date(cell.z))
    return formats.format('yyyy-mm-dd hh:mm:ss', cell.v, { date1904 }) || String(cell.v);
  if (String(cell.z).includes('%')) return `${cell.v * 100}%`;
  return Number.isInteger(cell.v) ? String(cell.v) : cell.v.toFixed(8).replace(/0{1,4}$/, '');
}

function workbookOf(content: Uint8Array | string): WorkBook {
  const type = typeof content === 'string' ? 'string' : 'array';
  try {
    return read(content, {
      type,
      dense: true,
      raw: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      sheetStubs: true,
      sheetRows: MAX_LINES,
    });
  } catch {
    throw new FileError('unreadable');
  }
}

/** An Excel workbook, or the web page that some platforms save under that name. */
export function sheetsOfWorkbook(content: Uint8Array | string): Sheet[] {
  const workbook = workbookOf(content);
  const date1904 = workbook.Workbook?.WBProps?.date1904;
  return workbook.SheetNames.map((name) => {
    const rows = workbook.Sheets[name]['!data'] ?? [];
    const lines = rows.flatMap(
      (row, place) =>
        lineOf(
          place + 1,
          Array.from(row, (cell) => cellText(cell, date1904)),
        ) ?? [],
    );
    if (workbook.Sheets[name]['!fullref'] && (lines.at(-1)?.number ?? 0) > MAX_LINES / 2)
      throw new FileError('tooManyRows');
    return { name, lines, isCommaSeparated: false };
  });
}
