import { MAX_TRADES } from '../model/trade';
import { startsWithDigit } from './cells/text';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
export const MAX_COLUMNS = 200;
export const MAX_CELL_LENGTH = 500;

/** Each fund's prices are downloaded, so a wrong column taken for the codes must not name thousands. */
export const MAX_FILE_FUNDS = 1000;

/** A full ledger, with room for an empty line after each trade and for titles. Reading stops there. */
export const MAX_LINES = 2 * MAX_TRADES + 200;

export interface Line {
  /** In the file, from 1. */
  number: number;
  cells: string[];
}

/** Empty for a column that the file or the line lacks. */
export function cellAt({ cells }: Line, place: number | null): string {
  return place === null ? '' : (cells[place] ?? '');
}

/** A file's or a worksheet's lines, without the empty ones. */
export interface Sheet {
  name: string;
  lines: Line[];
  /** An unquoted "1,200" is then two cells. */
  isCommaSeparated: boolean;
}

export type FileErrorReason =
  | 'tooLarge'
  | 'tooLargeUnpacked'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'cellTooLong'
  | 'tooManyFunds'
  | 'noRows'
  | 'unreadable'
  | 'archive'
  | 'pdf'
  | 'brokenQuote'
  | 'secondTable'
  | 'columnPerFund'
  | 'columnPerDate';

/** Why a whole file cannot be read. */
export class FileError extends Error {
  constructor(
    readonly reason: FileErrorReason,
    readonly line?: number,
  ) {
    super(reason);
  }
}

const INVISIBLE = /[\u0000\u200b\u200e\u200f\ufeff]/g;
const NO_VALUE = /^([-–—－]+|[/／无]|n\/a)$/i;

export function withoutInvisible(text: string): string {
  return text.replace(INVISIBLE, '');
}

/** A cell without its padding, or the ="…" that keeps a number as text. "--" and "/" are empty. */
export function tidyCell(cell: string): string {
  if (cell === '') return cell;
  const trimmed = cell.trim();
  if (startsWithDigit(trimmed)) return trimmed;
  const text = trimmed.startsWith('="') && trimmed.endsWith('"') ? trimmed.slice(2, -1).trim() : trimmed;
  return text.length <= 4 && NO_VALUE.test(text) ? '' : text;
}

/** Null for a line with nothing in it. Every reader makes its lines here, so nothing later meets an oversized cell. */
export function lineOf(number: number, rawCells: readonly string[]): Line | null {
  if (rawCells.length > MAX_COLUMNS) {
    if (rawCells.findLastIndex(Boolean) >= MAX_COLUMNS) throw new FileError('tooManyColumns', number);
    return lineOf(number, rawCells.slice(0, MAX_COLUMNS));
  }
  const cells = rawCells.map((raw) => {
    if (raw.length > MAX_CELL_LENGTH && raw.trim().length > MAX_CELL_LENGTH) throw new FileError('cellTooLong', number);
    return tidyCell(raw);
  });
  return cells.some(Boolean) ? { number, cells } : null;
}
