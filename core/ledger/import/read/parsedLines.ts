import { tidyName } from '../../model/account';
import type { TradeKind } from '../../model/trade';
import { unguarded } from '../exportCsv';
import { FIGURE_FIELDS, type Field, type FigureField } from '../cells/columns';
import { dateCellOf, type DateCell } from '../cells/dateCells';
import { headerScore, type Layout } from './layout';
import { numberCellOf, type NumberCell } from '../cells/numberCells';
import { FileError, keyword, type Line } from './sheet';
import { linesSplitByCommas } from './splitLines';
import { fundCodeOf, isTotalLabel, typeCellOf, type TypeCell } from '../cells/wordCells';

/** A line's cells, each read by itself. An empty one is undefined, and one that makes no sense is null. */
export interface ParsedLine extends Record<FigureField, NumberCell | null | undefined> {
  line: Line;
  date: DateCell | null | undefined;
  fundCode: string | null | undefined;
  type: TypeCell | null | undefined;
  boughtOn: DateCell | null | undefined;
  accountName: string;
  hasExtraCells: boolean;
}

/** Reads a field from any line. A file repeats its dates, codes and sums, so each text is read once. */
function readerOf<Value>(
  layout: Layout,
  field: Field,
  read: (cell: string) => Value,
): (line: Line) => Value | undefined {
  const place = layout.mapping[field];
  if (place === null) return () => undefined;
  const known = new Map<string, Value>();
  return ({ cells }) => {
    const cell = cells[place];
    if (!cell) return undefined;
    let value = known.get(cell);
    if (value === undefined) known.set(cell, (value = read(cell)));
    return value;
  };
}

const NAMES_A_TRADE =
  /(^|\D)\d{6}(\D.*)?(buy|sell|dividend|买|卖|购|赎|红)|(buy|sell|dividend|买|卖|购|赎|红)(.*\D)?\d{6}(\D|$)/i;

/** A total, a footnote, or the header again on a new page. Anything that might be a trade is not one. */
function isRemark(parsed: ParsedLine, layout: Layout): boolean {
  const { line, date, fundCode, amount, units } = parsed;
  if (date && fundCode) return false;
  if (headerScore(line.cells) >= 3) {
    const isSame = line.cells.every((cell, place) => keyword(cell) === keyword(layout.columns[place].title));
    if (!isSame) throw new FileError('secondTable', line.number);
    return true;
  }
  if (line.cells.some(typeCellOf)) return false;
  return (
    line.cells.some(isTotalLabel) || !(date || fundCode || amount || units || NAMES_A_TRADE.test(line.cells.join()))
  );
}

/** The lines that are meant as trades. `kind` is the type of them all, for a file that has no such column. */
export function parseLines(layout: Layout, isCommaSeparated: boolean, kind?: TradeKind): ParsedLine[] {
  const boughtOn = readerOf(layout, 'boughtOn', dateCellOf);
  const date = readerOf(layout, 'date', dateCellOf);
  const fundCode = readerOf(layout, 'fundCode', fundCodeOf);
  const type = readerOf(layout, 'type', typeCellOf);
  const account = readerOf(layout, 'account', (cell) => tidyName(unguarded(cell)));
  const [amount, units, nav, fee, sellFee] = FIGURE_FIELDS.map((field) => readerOf(layout, field, numberCellOf));
  const typeOfAll = kind && layout.mapping.type === null ? { kind } : undefined;
  const splitLines = new Set(isCommaSeparated ? linesSplitByCommas(layout) : []);
  return layout.body
    .map((line) => ({
      line,
      date: date(line),
      fundCode: fundCode(line),
      type: typeOfAll ?? type(line),
      boughtOn: boughtOn(line),
      amount: amount(line),
      units: units(line),
      nav: nav(line),
      fee: fee(line),
      sellFee: sellFee(line),
      accountName: account(line) ?? '',
      hasExtraCells: splitLines.has(line),
    }))
    .filter((parsed) => !isRemark(parsed, layout));
}
