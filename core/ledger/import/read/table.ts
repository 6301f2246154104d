import { meaningOfTitle } from '../cells/columnTitles';
import { dateCellOf } from '../cells/dateCells';
import { codeInText, looksLikeFundName } from '../cells/fundCells';
import { cachedByText } from '../cells/text';
import { typeCellOf } from '../cells/typeWords';
import type { Line, Sheet } from '../sheet';

/** Titles and export details take fewer lines than this. */
export const MAX_LINES_ABOVE_HEADER = 50;

/** A sheet without what stands above its header. */
export interface Table {
  /** Empty in a file with no header. */
  titles: string[];
  /** The row of units that some files have under their header. */
  units: string[];
  body: Line[];
}

/** How many of our fields a line names. */
export function headerScore(cells: readonly string[], meaningOf = meaningOfTitle): number {
  return new Set(cells.flatMap((cell) => meaningOf(cell)?.field ?? [])).size;
}

/** `headerScore` for many lines, which repeat their words. */
export function headerScores(rows: readonly string[][]): number[] {
  const meaningOf = cachedByText(meaningOfTitle);
  return rows.map((cells) => headerScore(cells, meaningOf));
}

export function looksLikeTrade(cells: readonly string[]): boolean {
  return cells.filter(Boolean).length >= 3 && cells.some(dateCellOf);
}

/** The line that names most fields. If none names two, it is a line of words just above the first trade, or -1. */
function headerPlace(lines: readonly Line[]): number {
  const top = lines.slice(0, MAX_LINES_ABOVE_HEADER).map(({ cells }) => cells);
  const scores = headerScores(top);
  if (Math.max(...scores) >= 2) return scores.indexOf(Math.max(...scores));
  const above = top.findIndex(looksLikeTrade) - 1;
  return top[above]?.filter((cell) => /^\D+$/.test(cell)).length >= 3 ? above : -1;
}

function isUnitsRow({ cells }: Line): boolean {
  return cells.every((cell) => !/\d/.test(cell) && !typeCellOf(cell)) && cells.slice(1).some(Boolean);
}

export function tableOf({ lines }: Sheet): Table {
  const headerAt = headerPlace(lines);
  const next = lines.at(headerAt + 1);
  const units = headerAt >= 0 && next && isUnitsRow(next) ? next.cells : null;
  // Sorting a whole sheet can leave its header among its rows.
  const rowsAbove = lines
    .slice(0, Math.max(0, headerAt))
    .filter(({ cells }) => looksLikeTrade(cells) && cells.some(typeCellOf));
  return {
    titles: lines[headerAt]?.cells ?? [],
    units: units ?? [],
    body: rowsAbove.concat(lines.slice(headerAt + (units ? 2 : 1))),
  };
}

/** For a sheet with no column of funds or of dates: whether it runs them across the top instead. */
export function transposedLayoutOf({ lines }: Sheet): 'columnPerFund' | 'columnPerDate' | null {
  const top = lines.slice(0, MAX_LINES_ABOVE_HEADER).map(({ cells }) => cells);
  const isFund = (cell: string): boolean =>
    codeInText(cell) !== null || looksLikeFundName(cell.replace(/^(基金|股票|fund)/i, ''));
  const firstDated = top.findIndex((cells) => cells.some(dateCellOf));
  if (firstDated < 0) return null;
  if (top.slice(0, firstDated).some((cells) => cells.filter(isFund).length >= 2)) return 'columnPerFund';
  const [dated, below = []] = top.slice(firstDated);
  return dated.filter(dateCellOf).length >= 2 && below.length > 0 && !below.some(dateCellOf) ? 'columnPerDate' : null;
}
