import { recordOf } from '../../../common/collections/records';
import { columnNameOf, exponentOfTitle, FIELDS, FIGURE_FIELDS, sumNamedBy, type Field } from '../cells/columns';
import { dateCellOf } from '../cells/dateCells';
import { exponentOfUnit, measuresIn } from '../cells/numberCells';
import type { Line, Sheet } from './sheet';
import { typeCellOf } from '../cells/wordCells';

/** Titles and export details take fewer lines than this. */
export const HEADER_WITHIN_LINES = 50;

export interface Column {
  /** Empty in a file with no header. */
  title: string;
  sample: string;
  /** Null when its unit is one that we do not know. */
  exponent: number | null;
  /** Its title speaks of both yuan and units, as "金额/份额" does. */
  isMixed: boolean;
  sum: ReturnType<typeof sumNamedBy>;
}

/** Each field's column, from 0. */
export type Mapping = Record<Field, number | null>;

export interface ColumnQuestion {
  about: 'missingColumn' | 'twoColumns' | 'unknownUnit';
  field: Field;
  /** The columns to choose from. */
  places: number[];
}

export interface Layout {
  columns: Column[];
  mapping: Mapping;
  /** The other columns of sums, which may show that the amount leaves out its fee. */
  sumPlaces: number[];
  /** How many cells the header has. */
  width: number;
  body: Line[];
  question: ColumnQuestion | null;
}

/** How many of our fields a line names. */
export function headerScore(cells: readonly string[]): number {
  return new Set(cells.flatMap((cell) => columnNameOf(cell)?.field ?? [])).size;
}

export function looksLikeTrade(cells: readonly string[]): boolean {
  return cells.filter(Boolean).length >= 3 && cells.some((cell) => dateCellOf(cell) !== null);
}

/** The line that names most fields. If none names two, it is a line of words just above the first trade, or -1. */
function headerPlace(lines: readonly Line[]): number {
  const top = lines.slice(0, HEADER_WITHIN_LINES).map(({ cells }) => cells);
  const scores = top.map(headerScore);
  if (Math.max(...scores) >= 2) return scores.indexOf(Math.max(...scores));
  const above = top.findIndex(looksLikeTrade) - 1;
  return top[above]?.filter((cell) => /^\D+$/.test(cell)).length >= 3 ? above : -1;
}

function isUnitsRow({ cells }: Line): boolean {
  return cells.every((cell) => !/\d/.test(cell) && !typeCellOf(cell)) && cells.slice(1).some(Boolean);
}

/** The columns whose titles name a field best. */
function bestPlaces(columns: readonly Column[], field: Field): number[] {
  const ranks = columns.map(({ title, sample }) => {
    const name = columnNameOf(title);
    // A column with nothing in it gives way to any that has something.
    return name?.field === field ? name.rank + (sample ? 0 : FIELDS.length) : Infinity;
  });
  const best = Math.min(...ranks);
  return best === Infinity ? [] : ranks.flatMap((rank, place) => (rank === best ? place : []));
}

export function unusedPlaces({ columns, mapping }: Pick<Layout, 'columns' | 'mapping'>): number[] {
  const used = Object.values(mapping);
  return columns.flatMap(({ sample }, place) => (sample && !used.includes(place) ? place : []));
}

function questionOf(
  columns: Column[],
  mapping: Mapping,
  chosen: Partial<Mapping>,
  hasKind: boolean,
): ColumnQuestion | null {
  for (const field of FIELDS.filter((each) => chosen[each] === undefined)) {
    const places = bestPlaces(columns, field);
    if (places.length > 1) return { about: 'twoColumns', field, places };
    const isFigure = FIGURE_FIELDS.some((figure) => figure === field);
    if (isFigure && columns[places[0]]?.exponent === null) return { about: 'unknownUnit', field, places };
  }
  const isExcused = { type: hasKind, amount: mapping.units !== null, date: false, fundCode: false };
  const field = (['date', 'fundCode', 'type', 'amount'] as const).find(
    (each) => mapping[each] === null && !isExcused[each],
  );
  return field ? { about: 'missingColumn', field, places: unusedPlaces({ columns, mapping }) } : null;
}

/** Finds the table in a sheet. `chosen` are the columns that the user has mapped, and `hasKind` that they gave a type. */
export function layoutOf({ lines }: Sheet, chosen: Partial<Mapping> = {}, hasKind = false): Layout {
  const headerAt = headerPlace(lines);
  const titles = lines[headerAt]?.cells ?? [];
  const next = lines.at(headerAt + 1);
  const units = headerAt >= 0 && next && isUnitsRow(next) ? next.cells : null;
  // Sorting a whole sheet can leave its header among its rows.
  const strays = lines
    .slice(0, Math.max(0, headerAt))
    .filter(({ cells }) => looksLikeTrade(cells) && cells.some(typeCellOf));
  const body = strays.concat(lines.slice(headerAt + (units ? 2 : 1)));
  const widest = body.reduce((most, { cells }) => Math.max(most, cells.length), titles.length);

  const columns = Array.from({ length: widest }, (_, place): Column => {
    const [title = '', unit = ''] = [titles[place], units?.[place]];
    const sample = body.find(({ cells }) => cells[place])?.cells[place] ?? '';
    const ofTitle = exponentOfTitle(title);
    const exponent =
      ofTitle === 0 ? (exponentOfUnit(unit) ?? (columnNameOf(unit) ? exponentOfTitle(unit) : null)) : ofTitle;
    const isMixed = measuresIn(`${title} ${unit}`).length > 1;
    return {
      title: unit && exponent === null ? `${title} (${unit})` : title,
      sample,
      exponent,
      isMixed,
      sum: sumNamedBy(title),
    };
  });
  const taken = Object.values(chosen);
  const mapping = recordOf(FIELDS, (field) =>
    chosen[field] === undefined
      ? (bestPlaces(columns, field).find((place) => !taken.includes(place)) ?? null)
      : chosen[field],
  );
  const question = questionOf(columns, mapping, chosen, hasKind);
  const sumPlaces = unusedPlaces({ columns, mapping }).filter((place) => {
    const { title, isMixed, sum } = columns[place];
    return (
      columnNameOf(title)?.field === 'amount' &&
      !isMixed &&
      (sum === 'cash' || (mapping.fee ?? mapping.sellFee) !== null)
    );
  });
  return { columns, mapping, sumPlaces, width: titles.length || widest, body, question };
}
