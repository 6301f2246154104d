import { FIGURE_FIELDS, type Field, type FigureField } from '../cells/columnTitles';
import { isReadManyWays, possibleOrders, type DateOrder } from '../cells/dateCells';
import { ambiguousMarkOf, isZero, type DecimalMark, type NumberCell } from '../cells/numberCells';
import type { Layout } from './layout';
import type { ParsedLine } from './parsedLines';

/** What the bare numbers of a column such as "金额/份额" count. */
export const MIXED_READINGS = ['byType', 'yuan', 'units'] as const;

/** What one cell cannot tell, and the file as a whole or else the user does. */
export interface Conventions extends Pick<ConventionAnswers, 'mixed'> {
  dateOrder: DateOrder;
  /** The fields of figures that the file has. */
  figureFields: FigureField[];
  /** Null when no reading of the cell is safe. */
  markOf(cell: NumberCell, field: FigureField): DecimalMark | null;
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

/** No price of one unit runs to thousands, so its separator is always a decimal mark. */
export function isPriceField(field: FigureField): boolean {
  return field === 'nav' || field === 'unitCost';
}

/** Money and units have two decimals, so "1,0000" is ten thousand mistyped, or grouped the Chinese way. */
function hasStrayComma(cell: NumberCell, field: FigureField): boolean {
  return cell.mark === ',' && !isPriceField(field) && cell.exponent === 0 && /^[1-9]\d*,\d{3,4}$/.test(cell.digits);
}

/** The decimal marks that the file's numbers prove. */
function provenMarks(lines: readonly ParsedLine[], fields: readonly FigureField[]): Set<DecimalMark> {
  const proves = (mark: DecimalMark, field: FigureField, cell: NumberCell | null | undefined): boolean =>
    !!cell && (cell.mark ?? (isPriceField(field) && ambiguousMarkOf(cell))) === mark && !hasStrayComma(cell, field);
  const isProven = (mark: DecimalMark): boolean =>
    fields.some((field) => lines.some(({ numbers }) => proves(mark, field, numbers[field])));
  return new Set((['.', ','] as const).filter(isProven));
}

/** "1,200" is never taken for 1.2 unasked, and "1.200" is read only as the rest of the file proves. */
function markForAmbiguous(separator: DecimalMark, proven: ReadonlySet<DecimalMark>): DecimalMark | null {
  if (separator === ',') return proven.has(',') ? null : '.';
  return proven.size === 1 ? [...proven][0] : null;
}

/** The figures that a file may write with a minus for their direction, by the row's type. */
const DIRECTED_FIGURES: Partial<Record<string, FigureField[]>> = {
  buy: ['amount', 'cash', 'appliedAmount'],
  switchIn: ['amount', 'cash', 'appliedAmount'],
  reinvestedDividend: ['amount', 'cash'],
  sell: ['amount', 'cash', 'units', 'appliedUnits'],
  switchOut: ['amount', 'cash', 'units', 'appliedUnits'],
};

/** A lone negative buy among positive ones may be a reversal. A sign is a convention when all of its kind have it. */
function signedFigures(lines: readonly ParsedLine[]): Conventions['isSigned'] {
  const known = new Map<string, boolean>();
  function areAllNegative(field: FigureField, kind?: string): boolean {
    const key = `${kind} ${field}`;
    const hasNoPositive = ({ numbers: { [field]: cell }, subject }: ParsedLine): boolean =>
      !cell || cell.isNegative || isZero(cell) || !!subject.type?.isVoid || (!!kind && subject.type?.kind !== kind);
    if (!known.has(key)) known.set(key, lines.every(hasNoPositive));
    return known.get(key) === true;
  }
  return ({ subject }, field) => {
    const kind = subject.type?.kind ?? '';
    if (kind === 'adjustment' || kind === 'switch' || subject.type?.isRefund || field === 'profit') return true;
    if (field === 'fee' || field === 'sellFee') return areAllNegative(field);
    return !!DIRECTED_FIGURES[kind]?.includes(field) && areAllNegative(field, kind);
  };
}

export function conventionsOf(
  lines: readonly ParsedLine[],
  { mapping, columns }: Layout,
  answers: ConventionAnswers,
): Conventions | ConventionQuestion {
  const quoting = ({ line }: ParsedLine, field: Field): { line: number; text: string } => ({
    line: line.number,
    text: line.cells[mapping[field] ?? -1],
  });

  const dates = [...new Set(lines.map(({ date }) => date?.readings))].filter((readings) => !!readings);
  const orders = answers.dateOrder ? [answers.dateOrder] : possibleOrders(dates);
  const unclearDate = dates.find((readings) => isReadManyWays(readings, orders));
  const unclearLine = unclearDate && lines.find(({ date }) => date?.readings === unclearDate);
  if (unclearLine) return { about: 'dateOrder', orders, ...quoting(unclearLine, unclearLine.dateField) };

  const figureFields = FIGURE_FIELDS.filter((field) => mapping[field] !== null);
  let marks: Set<DecimalMark> | undefined;
  const proven = (): Set<DecimalMark> => (marks ??= provenMarks(lines, figureFields));
  const markOf: Conventions['markOf'] = (cell, field) => {
    if (cell.mark) return hasStrayComma(cell, field) && !proven().has(',') ? null : cell.mark;
    const separator = ambiguousMarkOf(cell);
    if (!separator || isPriceField(field)) return separator ?? '.';
    return answers.decimalMark ?? markForAmbiguous(separator, proven());
  };
  for (const field of figureFields) {
    const unclear = lines.find(({ numbers: { [field]: cell } }) => cell?.mark === null && !markOf(cell, field));
    const cell = unclear?.numbers[field];
    if (cell) return { about: 'decimalMark', cell, ...quoting(unclear, field) };
  }

  for (const field of answers.mixed ? [] : (['amount', 'units'] as const)) {
    const column = columns[mapping[field] ?? -1];
    const bare = column?.isMixed && lines.find(({ numbers: { [field]: cell } }) => cell && !cell.measure);
    if (bare) return { about: 'mixed', column: column.title, ...quoting(bare, field) };
  }
  const { mixed, timesAreOrders = true } = answers;
  return { dateOrder: orders[0], figureFields, markOf, mixed, isSigned: signedFigures(lines), timesAreOrders };
}
