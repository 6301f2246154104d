import type { IsoDate } from '../../../common/dates';
import { nameLookupOfFunds, type NameLookup } from '../../../funds/catalogue/nameLookup';
import { fundCodesOf, MAX_TRADES } from '../../model/trade';
import type { PassedRow, RefusedRow } from '../rowOutcomes';
import { FileError, MAX_FILE_FUNDS, type Sheet } from '../sheet';
import { conventionsOf, type ConventionAnswers, type ConventionQuestion } from './conventions';
import { layoutOf, type ColumnQuestion, type Layout, type LayoutAnswers } from './layout';
import { parseLines } from './parsedLines';
import { withRefundsApplied } from './refunds';
import { readRow, type FileTrade } from './rows';
import { hasFundNames, subjectReader, type WordAnswer } from './subjects';
import { transposedLayoutOf, headerScore, looksLikeTrade, MAX_LINES_ABOVE_HEADER } from './table';

/** What the user has said of a file, where it could not speak for itself. */
export interface Answers extends LayoutAnswers, ConventionAnswers {
  sheet?: string;
  words?: readonly WordAnswer[];
}

/** What must be known before any row can be read. */
export type FileQuestion = { about: 'sheet'; names: string[] } | ColumnQuestion | ConventionQuestion;

/** A file's rows as it gives them. While it has a question or needs the funds' names, there are none. */
export interface Statement {
  layout: Layout | null;
  question: FileQuestion | null;
  /** It must be read again with a `NameLookup`. */
  needsNames: boolean;
  trades: FileTrade[];
  refused: RefusedRow[];
  passedOver: PassedRow[];
  /** Below the header: totals and footnotes. */
  remarkLines: number[];
  fundCodes: string[];
  /** Those of the answers about words and names that this file needed. */
  usedAnswers: WordAnswer[];
}

export const EMPTY_STATEMENT: Statement = {
  layout: null,
  question: null,
  needsNames: false,
  trades: [],
  refused: [],
  passedOver: [],
  remarkLines: [],
  fundCodes: [],
  usedAnswers: [],
};

const NO_NAMES = nameLookupOfFunds([]);

/** A workbook's sheets of trades, or failing those, the sheets that have a header. */
function likelySheets(sheets: readonly Sheet[]): readonly Sheet[] {
  const having = (test: (cells: string[]) => boolean): Sheet[] =>
    sheets.filter(({ lines }) => lines.slice(0, 2 * MAX_LINES_ABOVE_HEADER).some(({ cells }) => test(cells)));
  const dated = sheets.length === 1 ? sheets : having(looksLikeTrade);
  return dated.length > 0 ? dated : having((cells) => headerScore(cells) >= 2);
}

function requireReadable(sheet: Sheet, { content, body, columns, question }: Layout): void {
  const crosswise =
    question?.about === 'missingColumn' || question?.about === 'twoColumns' ? transposedLayoutOf(sheet) : null;
  if (crosswise) throw new FileError(crosswise);
  // Most of a bill's lines are other spending, so only its trades count towards the limit.
  if (content !== 'bill' && body.length > MAX_TRADES + MAX_LINES_ABOVE_HEADER) throw new FileError('tooManyRows');
  if (body.length === 0 || columns.length < (content === 'holdings' ? 2 : 3)) throw new FileError('noRows');
}

/** Reads a file's trades as it gives them, or finds what must be asked first. Throws a `FileError`. */
export function readStatement(
  sheets: readonly Sheet[],
  answers: Answers,
  today: IsoDate,
  names?: NameLookup,
): Statement {
  const likely = likelySheets(sheets);
  if (likely.length === 0) throw new FileError('noRows');
  const sheet = likely.length === 1 ? likely[0] : likely.find(({ name }) => name === answers.sheet);
  if (!sheet) return { ...EMPTY_STATEMENT, question: { about: 'sheet', names: likely.map(({ name }) => name) } };

  const layout = layoutOf(sheet, answers);
  requireReadable(sheet, layout);
  if (layout.question) return { ...EMPTY_STATEMENT, layout, question: layout.question };
  if (!names && hasFundNames(layout)) return { ...EMPTY_STATEMENT, layout, needsNames: true };

  const reader = subjectReader(layout, answers, names ?? NO_NAMES);
  const { lines, passedOver, remarkLines } = parseLines(layout, sheet.isCommaSeparated, reader);
  if (lines.length > MAX_TRADES) throw new FileError('tooManyRows');
  if (lines.length + passedOver.length === 0) throw new FileError('noRows');
  const conventions = conventionsOf(lines, layout, answers);
  if ('about' in conventions) return { ...EMPTY_STATEMENT, layout, question: conventions };

  const context = { layout, conventions, today };
  const rows = withRefundsApplied(lines.flatMap((parsed) => readRow(parsed, context)));
  const trades = rows.filter((row) => 'terms' in row);
  const fundCodes = fundCodesOf(trades.map(({ terms }) => terms));
  if (fundCodes.length > MAX_FILE_FUNDS) throw new FileError('tooManyFunds');
  return {
    ...EMPTY_STATEMENT,
    layout,
    trades,
    refused: rows.filter((row) => 'error' in row),
    passedOver: [...passedOver, ...rows.filter((row) => 'reason' in row)],
    remarkLines,
    fundCodes,
    usedAnswers: [...reader.usedAnswers],
  };
}
