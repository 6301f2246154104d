import type { IsoDate } from '../../../common/dates';
import { fundCodesOf, MAX_TRADES } from '../../model/trade';
import { conventionsOf, type ConventionAnswers, type ConventionQuestion } from './conventions';
import {
  HEADER_WITHIN_LINES,
  layoutOf,
  looksLikeTrade,
  type ColumnQuestion,
  type Layout,
  type Mapping,
} from './layout';
import { parseLines } from './parsedLines';
import { readRow, type FileTrade, type RefusedRow } from './rows';
import { FileError, MAX_FILE_FUNDS, type Sheet } from './sheet';

/** What the user has said of a file, where it could not speak for itself. */
export interface Answers extends ConventionAnswers {
  sheet?: string;
  columns?: Partial<Mapping>;
  /** Of every row, in a file with no column for the type. */
  kind?: 'buy' | 'opening';
}

export type Question = { about: 'sheet'; names: string[] } | ColumnQuestion | ConventionQuestion;

/** While there is a question, there are no rows. */
export interface ParsedFile {
  layout: Layout | null;
  question: Question | null;
  trades: FileTrade[];
  refused: RefusedRow[];
  fundCodes: string[];
  /** Below the header: totals and remarks. */
  skippedLines: number[];
}

export const EMPTY_FILE: ParsedFile = {
  layout: null,
  question: null,
  trades: [],
  refused: [],
  fundCodes: [],
  skippedLines: [],
};

function mayHoldTrades({ lines }: Sheet): boolean {
  return lines.slice(0, 2 * HEADER_WITHIN_LINES).some(({ cells }) => looksLikeTrade(cells));
}

/** Reads a file's trades as it gives them, or finds what must be asked first. Throws a `FileError`. */
export function readSheets(sheets: readonly Sheet[], answers: Answers, today: IsoDate): ParsedFile {
  const asking = (question: Question, layout: Layout | null): ParsedFile => ({ ...EMPTY_FILE, layout, question });
  const likely = sheets.length === 1 ? sheets : sheets.filter(mayHoldTrades);
  if (likely.length === 0) throw new FileError('noRows');
  const sheet = likely.length === 1 ? likely[0] : likely.find(({ name }) => name === answers.sheet);
  if (!sheet) return asking({ about: 'sheet', names: likely.map(({ name }) => name) }, null);

  const layout = layoutOf(sheet, answers.columns, answers.kind !== undefined);
  if (layout.body.length > MAX_TRADES + HEADER_WITHIN_LINES) throw new FileError('tooManyRows');
  if (layout.body.length === 0 || layout.columns.length < 3) throw new FileError('noRows');
  if (layout.question) return asking(layout.question, layout);

  const lines = parseLines(layout, sheet.isCommaSeparated, answers.kind);
  if (lines.length === 0 || lines.length > MAX_TRADES) throw new FileError(lines.length ? 'tooManyRows' : 'noRows');
  const conventions = conventionsOf(lines, layout, answers);
  if ('about' in conventions) return asking(conventions, layout);

  const rows = lines.map((parsed) => readRow(parsed, layout, conventions, today));
  const trades = rows.filter((row) => 'terms' in row);
  const fundCodes = fundCodesOf(trades.map(({ terms }) => terms));
  if (fundCodes.length > MAX_FILE_FUNDS) throw new FileError('tooManyFunds');
  const taken = new Set(lines.map(({ line }) => line));
  const skippedLines = layout.body.filter((line) => !taken.has(line)).map((line) => line.number);
  return { layout, question: null, trades, fundCodes, skippedLines, refused: rows.filter((row) => 'error' in row) };
}
