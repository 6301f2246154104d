import { isOrder, TYPE_OF_KIND, type TradeType } from '../../model/trade';
import { FIGURE_FIELDS, type FigureField } from '../cells/columns';
import { isReadManyWays, possibleOrders, type DateOrder } from '../cells/dateCells';
import type { Layout, Mapping } from './layout';
import { ambiguousMarkOf, type DecimalMark, type Measure, type NumberCell } from '../cells/numberCells';
import type { ParsedLine } from './parsedLines';

export const SIZE_FIELDS = ['amount', 'units'] as const;

type SizeField = (typeof SIZE_FIELDS)[number];

/** What the bare numbers of a column such as "金额/份额" count. */
export const MIXED_READINGS = ['byType', 'yuan', 'units'] as const;

/** What one cell cannot tell, and the file as a whole or else the user does. */
export interface Conventions {
  dateOrder: DateOrder;
  /** Null when no reading of the cell is safe. */
  markOf(cell: NumberCell, field: FigureField): DecimalMark | null;
  measureOf(parsed: ParsedLine, field: SizeField): Measure;
  /** A minus here only shows which way the money or the units went. */
  isSigned(parsed: ParsedLine, field: FigureField): boolean;
  /** A time from 15:00 on makes a trade the next day's order. */
  timesAreOrders: boolean;
}

export interface ConventionAnswers {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  mixed?: (typeof MIXED_READINGS)[number];
  timesAreOrders?: boolean;
}

export type ConventionQuestion = { line: number; text: string } & (
  | { about: 'dateOrder'; orders: DateOrder[] }
  | { about: 'decimalMark'; cell: NumberCell }
  | { about: 'mixed'; column: string }
);

/** Money and units have two decimals, so "1,0000" is ten thousand mistyped, or grouped the Chinese way. */
function hasStrayComma(cell: NumberCell, field: FigureField): boolean {
  return cell.mark === ',' && field !== 'nav' && cell.exponent === 0 && /^[1-9]\d*,\d{3,4}$/.test(cell.digits);
}

/** The marks that the file's numbers prove. No NAV runs to thousands, so its separator is always a decimal mark. */
function provenMarks(lines: readonly ParsedLine[]): Set<DecimalMark> {
  const marks = new Set<DecimalMark>();
  for (const field of FIGURE_FIELDS) {
    for (const cell of new Set(lines.map((parsed) => parsed[field]))) {
      const mark = cell && (cell.mark ?? (field === 'nav' ? ambiguousMarkOf(cell) : null));
      if (mark && !hasStrayComma(cell, field)) marks.add(mark);
    }
  }
  return marks;
}

/** "1,200" is never taken for 1.2 unasked, and "1.200" is read only as the rest of the file proves. */
function markForDoubtful(separator: DecimalMark, proven: ReadonlySet<DecimalMark>): DecimalMark | null {
  if (separator === ',') return proven.has(',') ? null : '.';
  return proven.size === 1 ? [...proven][0] : null;
}

function orderTypeOf({ type }: ParsedLine): TradeType | null {
  return type && isOrder(type.kind) ? TYPE_OF_KIND[type.kind] : null;
}

/** A lone negative buy among positive ones may be a reversal. A sign is a convention when all of its kind have it. */
function signedFigures(lines: readonly ParsedLine[]): Conventions['isSigned'] {
  const areAllNegative = (field: FigureField, type?: TradeType): boolean =>
    lines.every((parsed) => {
      const cell = parsed[field];
      return !cell || cell.isNegative || (type && orderTypeOf(parsed) !== type) || !/[1-9]/.test(cell.digits);
    });
  const signed: Partial<Record<string, boolean>> = {
    'buy amount': areAllNegative('amount', 'buy'),
    'sell amount': areAllNegative('amount', 'sell'),
    'sell units': areAllNegative('units', 'sell'),
    fee: areAllNegative('fee'),
    sellFee: areAllNegative('sellFee'),
  };
  return (parsed, field) =>
    parsed.type?.kind === 'adjustment' || !!(signed[field] ?? signed[`${orderTypeOf(parsed)} ${field}`]);
}

export function conventionsOf(
  lines: readonly ParsedLine[],
  { mapping, columns }: Layout,
  answers: ConventionAnswers,
): Conventions | ConventionQuestion {
  const quoting = ({ line }: ParsedLine, field: keyof Mapping): { line: number; text: string } => ({
    line: line.number,
    text: line.cells[mapping[field] ?? -1],
  });

  const dates = [...new Set(lines.map(({ date }) => date))].filter((date) => !!date);
  const orders = answers.dateOrder ? [answers.dateOrder] : possibleOrders(dates);
  const unclearDate = dates.find((date) => isReadManyWays(date, orders));
  const unclearLine = unclearDate && lines.find(({ date }) => date === unclearDate);
  if (unclearLine) return { about: 'dateOrder', orders, ...quoting(unclearLine, 'date') };

  const proven = provenMarks(lines);
  const markOf: Conventions['markOf'] = (cell, field) => {
    if (cell.mark) return hasStrayComma(cell, field) && !proven.has(',') ? null : cell.mark;
    const separator = ambiguousMarkOf(cell);
    if (!separator || field === 'nav') return separator ?? '.';
    return answers.decimalMark ?? markForDoubtful(separator, proven);
  };
  for (const field of FIGURE_FIELDS) {
    const unclear = lines.find((parsed) => parsed[field]?.mark === null && !markOf(parsed[field], field));
    if (unclear?.[field]) return { about: 'decimalMark', cell: unclear[field], ...quoting(unclear, field) };
  }

  const mixedFields = SIZE_FIELDS.filter((field) => columns[mapping[field] ?? -1]?.isMixed);
  for (const field of answers.mixed ? [] : mixedFields) {
    const bare = lines.find((parsed) => parsed[field] && !parsed[field].measure);
    if (bare) return { about: 'mixed', column: columns[mapping[field] ?? -1].title, ...quoting(bare, field) };
  }
  const measureOf: Conventions['measureOf'] = (parsed, field) => {
    const usual = field === 'amount' ? 'yuan' : 'units';
    const said = parsed[field]?.measure ?? (answers.mixed && mixedFields.includes(field) ? answers.mixed : usual);
    if (said !== 'byType') return said;
    const kind = parsed.type?.kind;
    return orderTypeOf(parsed) === 'sell' || kind === 'reinvestedDividend' || kind === 'adjustment' ? 'units' : 'yuan';
  };
  return {
    dateOrder: orders[0],
    markOf,
    measureOf,
    isSigned: signedFigures(lines),
    timesAreOrders: !!answers.timesAreOrders,
  };
}
