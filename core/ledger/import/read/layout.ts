import { recordOf } from '../../../common/collections/records';
import { FIELDS, isBillTitle, isFigureField, type Field } from '../cells/columnTitles';
import type { Line, Sheet } from '../sheet';
import { columnsOf, type FileColumn } from './columns';
import { tableOf } from './table';

/** A bill lists fund trades among other spending, and names them in its descriptions. */
export type StatementContent = 'trades' | 'bill' | 'holdings';

const TRADE_FIELDS: Field[] = [
  ...(['date', 'fundCode', 'fundName', 'type', 'amount', 'units', 'nav', 'fee', 'account', 'status'] as const),
  ...(['confirmDate', 'time', 'description', 'cash', 'appliedAmount', 'appliedUnits', 'sellFee'] as const),
  ...(['cost', 'unitCost', 'dividendChoice', 'boughtOn'] as const),
];

/** The fields that each kind of file can have, the commonest first. */
export const FIELDS_OF: Record<StatementContent, Field[]> = {
  trades: TRADE_FIELDS,
  bill: TRADE_FIELDS,
  holdings: [
    ...(['fundCode', 'fundName', 'heldUnits', 'value', 'profit', 'cost', 'unitCost', 'date', 'account'] as const),
    ...(['dividendChoice', 'nav', 'units', 'amount', 'cash', 'appliedAmount', 'boughtOn'] as const),
  ],
};

/** Each field's column, from 0. */
export type Mapping = Record<Field, number | null>;

export interface LayoutAnswers {
  /** The columns that the user has mapped. */
  columns?: Partial<Mapping>;
  /** The type of every row, in a file with no column for it. */
  kind?: 'buy' | 'opening';
}

export interface ColumnQuestion {
  about: 'missingColumn' | 'twoColumns' | 'unknownUnit';
  field: Field;
  /** The columns to choose from. */
  places: number[];
}

export interface Layout {
  content: StatementContent;
  columns: FileColumn[];
  mapping: Mapping;
  /** How many cells the header has. */
  width: number;
  body: Line[];
  question: ColumnQuestion | null;
}

/** The fields that a file must have. Any of a group will do, and the first is the one to ask for. */
const REQUIRED: Record<StatementContent, Field[][]> = {
  trades: [
    ['date', 'confirmDate'],
    ['fundCode', 'fundName'],
    ['type', 'description'],
    ['amount', 'units', 'cash', 'appliedAmount', 'appliedUnits', 'cost'],
  ],
  bill: [
    ['date', 'confirmDate'],
    ['amount', 'cash', 'units'],
  ],
  holdings: [
    ['fundCode', 'fundName'],
    ['heldUnits', 'units', 'value', 'amount', 'cash'],
  ],
};

/** A wrong guess at one of these changes the figures, so a doubt is asked about. Elsewhere the first column serves. */
const ASKED_FIELDS: Field[] = [
  'date',
  'fundCode',
  'type',
  'amount',
  'units',
  'nav',
  'fee',
  'sellFee',
  'heldUnits',
  'cost',
];

/** The columns that suit a field best. One whose cells do not fit gives way to any whose cells do. */
function bestPlaces(columns: readonly FileColumn[], field: Field): number[] {
  const ranks = columns.map((column) => {
    const isUsable = !isFigureField(field) || column.exponent !== null || ASKED_FIELDS.includes(field);
    return column.field === field && isUsable ? column.rank + (column.hasFittingCells ? 0 : FIELDS.length) : Infinity;
  });
  const best = Math.min(...ranks);
  return best === Infinity ? [] : ranks.flatMap((rank, place) => (rank === best ? place : []));
}

function contentOf(columns: readonly FileColumn[], mapping: Mapping, answers: LayoutAnswers): StatementContent {
  const has = (...fields: Field[]): boolean => fields.some((field) => mapping[field] !== null);
  if (answers.kind) return answers.kind === 'opening' ? 'holdings' : 'trades';
  const isBill = has('fundName') ? columns.some(({ title }) => isBillTitle(title)) : has('description');
  if (isBill && !has('fundCode')) return 'bill';
  const hasBalances = has('heldUnits', 'value', 'unitCost', 'profit') || (has('units') && has('cost'));
  if (!hasBalances || typeof answers.columns?.type === 'number') return 'trades';
  // A statement may show the balance after each trade, and a list of holdings may have a column of fund types.
  const hasTradeTypes =
    columns[mapping.type ?? -1]?.hasFittingCells || (has('type', 'description') && has('units') && has('heldUnits'));
  return has('confirmDate') || (has('date') && (hasTradeTypes || has('fee'))) ? 'trades' : 'holdings';
}

export function unusedPlaces({ columns, mapping }: Pick<Layout, 'columns' | 'mapping'>): number[] {
  const used = Object.values(mapping);
  return columns.flatMap(({ samples }, place) => (samples.length > 0 && !used.includes(place) ? place : []));
}

function questionOf(
  layout: Pick<Layout, 'content' | 'columns' | 'mapping'>,
  answers: LayoutAnswers,
): ColumnQuestion | null {
  const { content, columns, mapping } = layout;
  for (const field of ASKED_FIELDS.filter((each) => mapping[each] !== null && answers.columns?.[each] === undefined)) {
    const places = bestPlaces(columns, field);
    const differ = new Set(places.map((place) => columns[place].samples.join())).size > 1;
    if (differ) return { about: 'twoColumns', field, places };
    if (isFigureField(field) && columns[places[0]]?.exponent === null) return { about: 'unknownUnit', field, places };
  }
  const missing = REQUIRED[content]
    .filter((group) => group.every((field) => mapping[field] === null))
    .map(([field]) => field);
  const asked = missing.filter((field) => field !== 'type' || !answers.kind);
  // A list of funds with neither dates nor types may be holdings, which the question about the type offers.
  const field = asked.includes('type') && !asked.includes('fundCode') ? 'type' : asked.at(0);
  return field ? { about: 'missingColumn', field, places: unusedPlaces(layout) } : null;
}

/** Finds the table in a sheet, what it lists, and which column holds what. */
export function layoutOf(sheet: Sheet, answers: LayoutAnswers): Layout {
  const table = tableOf(sheet);
  const columns = columnsOf(table);
  const chosen = answers.columns ?? {};
  const taken = Object.values(chosen);
  const found = recordOf(FIELDS, (field) =>
    chosen[field] === undefined
      ? (bestPlaces(columns, field).find((place) => !taken.includes(place)) ?? null)
      : chosen[field],
  );
  const content = contentOf(columns, found, answers);
  const mapping = recordOf(FIELDS, (field) => (FIELDS_OF[content].includes(field) ? found[field] : null));
  // Among trades, 基金份额 is each trade's units. 持有份额 is the balance after it.
  const isTradeUnits = /^(基金|证券)(份额|数量)(?!余额)/.test(columns[found.heldUnits ?? -1]?.title ?? '');
  if (content === 'trades' && chosen.units === undefined && isTradeUnits) mapping.units ??= found.heldUnits;
  const question = questionOf({ content, columns, mapping }, answers);
  return { content, columns, mapping, width: table.titles.length || columns.length, body: table.body, question };
}
