import { worthFen, type Fen } from '../../../common/money';
import { NUMBER_FIELDS } from '../../model/entryNumbers';
import { feeSign, isOrder, TYPE_OF_KIND } from '../../model/trade';
import { FIGURE_FIELDS, type FigureField } from '../cells/columns';
import { SIZE_FIELDS, type Conventions } from '../read/conventions';
import type { Layout } from '../read/layout';
import { numberCellOf, scaledSizeOf } from '../cells/numberCells';
import type { ParsedLine } from '../read/parsedLines';

export type FigureError = 'unreadable' | 'negative' | 'tooLarge' | 'overTradeLimit' | 'wrongMeasure';

/** A platform writes 0 for a figure that it does not have. */
export type Figures = Record<Exclude<FigureField, 'sellFee'>, number>;

/** Stamp duty and other charges beside a file's fee come to less than this share of a trade. */
const OTHER_CHARGES_SHARE = 0.02;

function figureOf(
  parsed: ParsedLine,
  field: FigureField,
  layout: Layout,
  conventions: Conventions,
): number | FigureError {
  const cell = parsed[field];
  if (cell === undefined) return 0;
  const mark = cell && conventions.markOf(cell, field);
  if (!cell || !mark) return 'unreadable';
  const kind = field === 'sellFee' ? 'fee' : field;
  if (cell.measure === 'units' && (kind === 'fee' || kind === 'nav')) return 'wrongMeasure';
  const { decimals, max } = NUMBER_FIELDS[kind];
  const size = scaledSizeOf(cell, mark, decimals + (layout.columns[layout.mapping[field] ?? -1].exponent ?? 0));
  if (cell.isNegative && size > 0 && !conventions.isSigned(parsed, field)) return 'negative';
  return size <= max ? size : kind === 'amount' || kind === 'fee' ? 'overTradeLimit' : 'tooLarge';
}

/** The amount is units × NAV as nearly as they round, so its fee is not in it. */
export function leavesOutFee({ amount, units, nav, fee }: Figures): boolean {
  const roundingFen = 1 + worthFen(1, nav);
  return fee > 2 * roundingFen && Math.abs(worthFen(units, nav) - amount) <= roundingFen;
}

/** A trade's amount is the cash that moved, which a statement may give beside the sum that was dealt. */
function withCashMoved(
  figures: Figures,
  sign: 1 | -1,
  parsed: ParsedLine,
  layout: Layout,
  conventions: Conventions,
): Figures {
  const { amount, fee } = figures;
  const charged = (feeFen: Fen): Figures => ({ ...figures, amount: amount + sign * feeFen, fee: feeFen });
  for (const place of layout.sumPlaces) {
    const { exponent, sum } = layout.columns[place];
    const cell = numberCellOf(parsed.line.cells[place] ?? '');
    const mark = cell && conventions.markOf(cell, 'amount');
    if (!cell || !mark || exponent === null) continue;
    const gapFen = sign * (scaledSizeOf(cell, mark, NUMBER_FIELDS.amount.decimals + exponent) - amount);
    const maxFen = fee + (sum === 'cash' ? OTHER_CHARGES_SHARE * amount : 0);
    if (gapFen > 0 && gapFen >= fee && gapFen <= maxFen) return charged(gapFen);
  }
  const isTurnover = layout.columns[layout.mapping.amount ?? -1]?.sum === 'turnover';
  return isTurnover && leavesOutFee(figures) ? charged(fee) : figures;
}

/** A row's figures, each under what it counts, whichever column it stood in. */
export function figuresOf(
  parsed: ParsedLine,
  layout: Layout,
  conventions: Conventions,
): Figures | { field: FigureField; reason: FigureError } {
  const read = { amount: 0, units: 0, nav: 0, fee: 0, sellFee: 0 };
  for (const field of FIGURE_FIELDS) {
    const figure = figureOf(parsed, field, layout, conventions);
    if (typeof figure === 'string') return { field, reason: figure };
    read[field] = figure;
  }
  const figures = { amount: read.amount, units: read.units, nav: read.nav, fee: read.fee || read.sellFee };
  const strays = SIZE_FIELDS.filter(
    (field) => read[field] && conventions.measureOf(parsed, field) !== NUMBER_FIELDS[field].unit,
  );
  for (const field of strays) figures[field] = 0;
  for (const field of strays) {
    const other = field === 'amount' ? 'units' : 'amount';
    figures[other] ||= read[field];
    if (figures[other] !== read[field]) return { field, reason: 'wrongMeasure' };
  }
  const kind = parsed.type?.kind;
  if (!kind || !isOrder(kind) || !figures.amount) return figures;
  return withCashMoved(figures, feeSign(TYPE_OF_KIND[kind]), parsed, layout, conventions);
}
