import { tidyName } from '../../model/account';
import type { DividendChoice } from '../../model/trade';
import { FIGURE_FIELDS, type Field, type FigureField } from '../cells/columnTitles';
import { dateCellReader, timeCellOf, type DateCell } from '../cells/dateCells';
import { codeInText, fundCodeOf } from '../cells/fundCells';
import { numberCellReader, type NumberCell } from '../cells/numberCells';
import { cachedByText, keyword, startsWithDigit } from '../cells/text';
import { dividendChoiceOf, isTotalLabel, statusOf, typeCellOf, type OrderStatus } from '../cells/typeWords';
import { withoutFormulaEscape } from '../exportCsv';
import { cellAt, FileError, type Line } from '../sheet';
import type { Layout } from './layout';
import { linesSplitByCommas } from './splitLines';
import type { PassReason, RowSubject, SubjectReader } from './subjects';
import { headerScore } from './table';

/** A line's cells, each read by itself. An empty one is undefined, and one that makes no sense is null. */
export interface ParsedLine {
  line: Line;
  subject: RowSubject;
  date: DateCell | null | undefined;
  /** Where the date is from. A confirmation's serves only when the order's own is missing. */
  dateField: 'date' | 'confirmDate';
  /** The time of day, since midnight. It is 0 without one. */
  seconds: number;
  numbers: Partial<Record<FigureField, NumberCell | null>>;
  boughtOn: DateCell | null | undefined;
  status: OrderStatus | undefined;
  dividendChoice: DividendChoice | null | undefined;
  accountName: string;
  hasExtraCells: boolean;
}

export interface ParsedLines {
  /** The lines that are meant as a fund's trade or holding. */
  lines: ParsedLine[];
  passedOver: { line: Line; reason: PassReason }[];
  /** The numbers of the lines that are totals, footnotes or the header again. */
  remarkLines: number[];
}

function readerOf<Value>(
  layout: Layout,
  field: Field,
  read: (cell: string) => Value,
): (line: Line) => Value | undefined {
  const place = layout.mapping[field];
  return ({ cells }) => (place !== null && cells[place] ? read(cells[place]) : undefined);
}

function isHeaderAgain({ cells, number }: Line, { columns }: Layout): boolean {
  if (cells.some(startsWithDigit) || headerScore(cells) < 3) return false;
  if (cells.every((cell, place) => keyword(cell) === keyword(columns[place].title))) return true;
  throw new FileError('secondTable', number);
}

/** A whole trade in one cell, as when a line has another separator than the rest. */
function mentionsTrade({ cells }: Line): boolean {
  return cells.some(codeInText) && cells.some((cell) => /buy|sell|dividend|买|卖|购|赎|红/i.test(cell));
}

/** A total, a footnote, or the header again on a new page. Anything that might be a trade is not one. */
function isRemark(line: Line, layout: Layout, hasDate: boolean, hasNumber: boolean): boolean {
  const { fundCode, fundName, description, type } = layout.mapping;
  const codeCell = cellAt(line, fundCode);
  const namesFund = !!(codeCell || cellAt(line, fundName) || cellAt(line, description));
  if (hasDate && namesFund) return false;
  if (!hasNumber && isHeaderAgain(line, layout)) return true;
  if (line.cells.some(isTotalLabel)) return true;
  if (line.cells.filter(Boolean).length === 1) return !hasNumber && !mentionsTrade(line);
  if (layout.content === 'holdings') return !(namesFund && hasNumber) && !fundCodeOf(codeCell);
  return !(hasDate || hasNumber || fundCodeOf(codeCell) || typeCellOf(cellAt(line, type)) || mentionsTrade(line));
}

export function parseLines(layout: Layout, isCommaSeparated: boolean, reader: SubjectReader): ParsedLines {
  const [readDate, readNumber] = [dateCellReader(), numberCellReader()];
  const dateOf = readerOf(layout, 'date', readDate);
  const confirmDateOf = readerOf(layout, 'confirmDate', readDate);
  const boughtOnOf = readerOf(layout, 'boughtOn', readDate);
  const timeOf = readerOf(layout, 'time', cachedByText(timeCellOf));
  const orderStatusOf = readerOf(layout, 'status', cachedByText(statusOf));
  const choiceOf = readerOf(layout, 'dividendChoice', cachedByText(dividendChoiceOf));
  const accountOf = readerOf(
    layout,
    'account',
    cachedByText((cell) => tidyName(withoutFormulaEscape(cell))),
  );
  const figureColumns = FIGURE_FIELDS.map((field) => ({ field, place: layout.mapping[field] ?? -1 })).filter(
    ({ place }) => place >= 0,
  );
  const splitLines = new Set(isCommaSeparated ? linesSplitByCommas(layout) : []);

  const parsed: ParsedLines = { lines: [], passedOver: [], remarkLines: [] };
  layout.body.forEach((line) => {
    const orderDate = dateOf(line);
    const dateField = orderDate === undefined && layout.mapping.confirmDate !== null ? 'confirmDate' : 'date';
    const date = dateField === 'date' ? orderDate : confirmDateOf(line);
    const numbers: ParsedLine['numbers'] = {};
    let hasNumber = false;
    figureColumns.forEach(({ field, place }) => {
      if (line.cells[place]) numbers[field] = readNumber(line.cells[place]);
      hasNumber ||= !!numbers[field];
    });
    if (isRemark(line, layout, !!date, hasNumber)) return void parsed.remarkLines.push(line.number);

    const subjects = reader.subjectsOf(line);
    if (typeof subjects === 'string') return void parsed.passedOver.push({ line, reason: subjects });
    subjects.forEach((subject) =>
      parsed.lines.push({
        line,
        subject,
        date,
        dateField,
        seconds: date?.seconds || (timeOf(line) ?? 0),
        numbers,
        boughtOn: boughtOnOf(line),
        status: orderStatusOf(line),
        dividendChoice: choiceOf(line),
        accountName: accountOf(line) ?? '',
        hasExtraCells: splitLines.has(line),
      }),
    );
  });
  return parsed;
}
