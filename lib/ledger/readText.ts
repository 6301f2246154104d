import { TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { parse, type ParseResult } from 'papaparse';
import { headerScores, looksLikeTrade, MAX_LINES_ABOVE_HEADER } from '@/core/ledger/import/read/table';
import {
  FileError,
  lineOf,
  MAX_CELL_LENGTH,
  MAX_COLUMNS,
  MAX_LINES,
  tidyCell,
  withoutInvisible,
  type Line,
  type Sheet,
} from '@/core/ledger/import/sheet';
import { sum } from '@/core/common/math/sum';

const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'GB18030'];
const SAMPLE_BYTES = 4096;
const DELIMITERS = ['\t', ';', ',', '|', '，'];

/** A full line, with quotes and a separator for each cell. */
const MAX_LINE_LENGTH = MAX_COLUMNS * (MAX_CELL_LENGTH + 3);

export function textOf(bytes: Uint8Array): string {
  // The detector is slow without JIT, so it gets a few lines, from the first that is not plain ASCII.
  const start = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f),
  );
  const likely = analyse(bytes.subarray(start, start + SAMPLE_BYTES)).find(({ name }) => ENCODINGS.includes(name));
  return new TextDecoder(likely?.name).decode(bytes);
}

function parsed(text: string, delimiter: string, maxRows: number): ParseResult<string[]> {
  // The parser takes a quote after a space for part of the cell.
  const quotedCell = new RegExp(`(^|[${delimiter}]) *((?:"[^"]*"){1,${MAX_CELL_LENGTH}})`, 'gm');
  return parse<string[]>(text.includes(' "') ? text.replace(quotedCell, '$1$2') : text, {
    delimiter,
    newline: '\n',
    preview: maxRows,
  });
}

/** The parser's own guess is misled by titles and decimal commas. The right separator is the one that shows a table. */
function delimiterOf(text: string): string {
  const top = text.slice(0, MAX_LINE_LENGTH).split('\n', MAX_LINES_ABOVE_HEADER).join('\n');
  const scores = DELIMITERS.map((delimiter) => {
    const rows = top.includes(delimiter)
      ? parsed(top, delimiter, 0).data.map((row) => row.slice(0, MAX_COLUMNS).map(tidyCell))
      : [];
    const named = Math.max(0, ...headerScores(rows));
    return (named >= 2 ? named * MAX_LINES_ABOVE_HEADER : 0) + rows.filter(looksLikeTrade).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Refuses a line that is sure to pass a limit, before the parser spends any time on it. */
function requireShortLines(text: string, delimiter: string): void {
  const lines = text.split('\n', MAX_LINES);
  const place = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (place < 0) return;
  const isWide = lines[place].split(delimiter, MAX_COLUMNS + 1).length > MAX_COLUMNS;
  throw new FileError(isWide ? 'tooManyColumns' : 'cellTooLong', place + 1);
}

/** Separated text, from a file or the clipboard. */
export function sheetOfText(typed: string): Sheet {
  const text = withoutInvisible(typed).replace(/\r\n?/g, '\n');
  const delimiter = delimiterOf(text);
  requireShortLines(text, delimiter);
  const { data, errors, meta } = parsed(text, delimiter, MAX_LINES);
  // A spreadsheet can save thousands of lines of bare separators below its last row.
  if (meta.truncated && /\d/.test(text.slice(meta.cursor))) throw new FileError('tooManyRows');

  const lines: Line[] = [];
  const hasQuotes = text.includes('"');
  let number = 1;
  data.forEach((cells, place) => {
    const breakCount = hasQuotes ? sum(cells, (cell) => (cell.includes('\n') ? cell.split('\n').length - 1 : 0)) : 0;
    // A stray quote swallows the lines after it.
    if (breakCount > 0 && errors.some((error) => error.row === place)) throw new FileError('brokenQuote', number);
    const line = lineOf(number, cells);
    if (line) lines.push(line);
    number += 1 + breakCount;
  });
  return { name: '', lines, isCommaSeparated: delimiter === ',' || delimiter === '，' };
}
