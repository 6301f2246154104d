import { recordOf } from '../../../common/collections/records';
import { NUMBER_FIELDS } from '../../model/entryNumbers';
import { FIGURE_FIELDS, type FigureField } from '../cells/columnTitles';
import { scaledSizeOf, type Measure } from '../cells/numberCells';
import { isPriceField, type Conventions } from './conventions';
import type { Layout } from './layout';
import type { ParsedLine } from './parsedLines';

export type FigureError = 'unreadable' | 'negative' | 'tooLarge' | 'overTradeLimit' | 'wrongMeasure';

/** Sizes in fen, hundredths of a unit and, for prices, ten-thousandths. A figure that the row lacks is 0. */
export type Figures = Record<FigureField, number>;

const NO_FIGURES: Figures = recordOf(FIGURE_FIELDS, () => 0);

const FORMATS = recordOf(FIGURE_FIELDS, (field) => {
  if (isPriceField(field)) return NUMBER_FIELDS.nav;
  return field === 'units' || field === 'appliedUnits' || field === 'heldUnits'
    ? NUMBER_FIELDS.units
    : NUMBER_FIELDS.amount;
});

/** The columns whose cells may count the other one's measure, as 500份 does under 金额. */
const OTHER_MEASURE: Partial<Record<FigureField, FigureField>> = {
  amount: 'units',
  units: 'amount',
  appliedAmount: 'appliedUnits',
  appliedUnits: 'appliedAmount',
};

const SIZED_IN_UNITS = ['sell', 'switchOut', 'reinvestedDividend', 'adjustment'];

/** A cell's size with so many decimals. Null if it is empty or unreadable. */
export function sizeOf(
  parsed: ParsedLine,
  field: FigureField,
  decimals: number,
  { columns, mapping }: Layout,
  conventions: Conventions,
): number | null {
  const cell = parsed.numbers[field];
  const mark = cell && conventions.markOf(cell, field);
  return cell && mark ? scaledSizeOf(cell, mark, decimals + (columns[mapping[field] ?? -1].exponent ?? 0)) : null;
}

/** What a cell counts, where the cell or its column says so. */
function measureOf(
  parsed: ParsedLine,
  field: FigureField,
  { columns, mapping }: Layout,
  conventions: Conventions,
): Measure | undefined {
  const said = parsed.numbers[field]?.measure;
  if (said || !columns[mapping[field] ?? -1].isMixed) return said;
  // People apply to buy with a sum and to sell with units, so those columns need no question.
  const reading = field === 'appliedAmount' || field === 'appliedUnits' ? 'byType' : conventions.mixed;
  if (reading !== 'byType') return reading;
  return SIZED_IN_UNITS.includes(parsed.subject.type?.kind ?? '') ? 'units' : 'yuan';
}

/** A row's figures, each under what it counts, whichever column it stood in. */
export function figuresOf(
  parsed: ParsedLine,
  layout: Layout,
  conventions: Conventions,
): Figures | { field: FigureField; reason: FigureError } {
  const figures = { ...NO_FIGURES };
  for (const field of conventions.figureFields) {
    const cell = parsed.numbers[field];
    if (cell === undefined) continue;
    const format = FORMATS[field];
    const size = sizeOf(parsed, field, format.decimals, layout, conventions);
    if (cell === null || size === null) return { field, reason: 'unreadable' };
    if (size === 0) continue;
    if (cell.isNegative && !conventions.isSigned(parsed, field)) return { field, reason: 'negative' };
    if (size > format.max) return { field, reason: format === NUMBER_FIELDS.amount ? 'overTradeLimit' : 'tooLarge' };

    const measure = OTHER_MEASURE[field] ? measureOf(parsed, field, layout, conventions) : cell.measure;
    const target = measure && measure !== format.unit ? OTHER_MEASURE[field] : field;
    if (!target) return { field, reason: 'wrongMeasure' };
    if (figures[target] && figures[target] !== size)
      return { field: OTHER_MEASURE[target] ?? field, reason: 'wrongMeasure' };
    figures[target] = size;
  }
  return figures;
}
