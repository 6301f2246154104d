import { MAX_TRADES } from '../../model/trade';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;

/** Each fund's prices are downloaded, so a wrong column taken for the codes must not name thousands. */
export const MAX_FILE_FUNDS = 1000;

/** A full ledger, with room for an empty line after each trade and for titles. Reading stops there. */
export const MAX_LINES = 2 * MAX_TRADES + 200;

export interface Line {
  /** In the file, from 1. */
  number: number;
  cells: string[];
}

/** A file's or a worksheet's lines, without the empty ones. */
export interface Sheet {
  name: string;
  lines: Line[];
  /** An unquoted "1,200" is then two cells. */
  isCommaSeparated: boolean;
}

export type FileErrorReason =
  'tooLarge' | 'tooManyRows' | 'tooManyFunds' | 'noRows' | 'unreadable' | 'brokenQuote' | 'secondTable';

/** Why a whole file cannot be read. */
export class FileError extends Error {
  constructor(
    readonly error: FileErrorReason,
    readonly line?: number,
  ) {
    super(error);
  }
}

const PLAIN = /^[\w.,:/-]*$/;
const INVISIBLE = /[\u0000\u200b\u200e\u200f\ufeff]/g;
const NO_VALUE = /^([-–—－]+|[/／无]|n\/a)$/i;

/** A cell without its padding, or the ="…" that keeps a number as text. "--" and "/" are empty. */
function tidyCell(cell: string): string {
  const text = PLAIN.test(cell)
    ? cell
    : cell
        .replace(INVISIBLE, '')
        .trim()
        .replace(/^="(.*)"$/, '$1');
  return text.length <= 4 && NO_VALUE.test(text) ? '' : text;
}

/** Null for a line with nothing in it. */
export function lineOf(number: number, rawCells: readonly string[]): Line | null {
  const cells = rawCells.map(tidyCell);
  return cells.some(Boolean) ? { number, cells } : null;
}

/** Half-width and lower case, without the apostrophe that marks a spreadsheet's cell as text. */
export function folded(cell: string): string {
  return cell.normalize('NFKC').toLowerCase().replace(/^['`]/, '');
}

/** A word as it is looked up: with no spaces or punctuation. */
export function keyword(cell: string): string {
  return folded(cell).replace(/[\s_.:*。()-]/g, '');
}
