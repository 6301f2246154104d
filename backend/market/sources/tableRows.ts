import { groupBy } from '@/core/common/collections/groupBy';
import { recordOf } from '@/core/common/collections/records';
import type { IsoDate } from '@/core/common/dates';
import type { FileLocation } from '@/core/market/feed/navRow';
import {
  fileIdOf,
  mergedByKey,
  upserted,
  type FileRow,
  type ListedFiles,
  type UpsertRules,
} from '@/core/market/feed/upsert';
import { readTable, type BadRow } from '../feed/csv';
import type { FeedFile } from '../feed/feed';
import type { FeedTable } from '../feed/tables';

/** A row of any table but `nav`, as one file gave it. */
export interface TableRow extends FileRow {
  key: string;
  /** The columns that its file had, and `withdrawn` if it is. */
  cells: Record<string, unknown>;
  /** Only for a row that has just been read. */
  origin?: FileLocation;
}

function keyOf({ key }: FeedTable, cells: TableRow['cells']): string {
  return key.map((column) => (cells[column] as string | null | undefined) ?? 'null').join('\t');
}

export function ownerOf({ key: [owner] }: FeedTable, { cells }: TableRow): string {
  return cells[owner] as string;
}

export function readTableRows(
  file: FeedFile,
  table: FeedTable,
  today: IsoDate,
): { rows: TableRow[]; badRows: BadRow[] } {
  const { rows, badRows } = readTable(file, table, today);
  const fileId = fileIdOf(file.path);
  return {
    rows: rows.map(({ row, line }) => ({
      key: keyOf(table, row),
      file: fileId,
      cells: row,
      origin: { file: file.path, line },
    })),
    badRows,
  };
}

function rulesOf({ timeColumns }: FeedTable): UpsertRules<TableRow> {
  return {
    compareKeys: (a, b) => (a.key === b.key ? 0 : a.key < b.key ? -1 : 1),
    keepsReplacedRows: timeColumns !== undefined,
    merge(earlier, later) {
      if (earlier.cells.withdrawn || later.cells.withdrawn) return later;
      // Rows of different times share nothing: yesterday's changePct must not stay beside today's estimate.
      const time = timeColumns?.find((column) => earlier.cells[column] !== later.cells[column]);
      if (time)
        return (later.cells[time] as string | number) > (earlier.cells[time] as string | number) ? later : earlier;
      return { ...later, cells: { ...earlier.cells, ...later.cells } };
    },
  };
}

/** One row for each key, the withdrawn ones among them. */
export function mergedRows(table: FeedTable, rows: readonly TableRow[]): TableRow[] {
  return mergedByKey(rows, rulesOf(table));
}

/** The table as it now stands. A column that none of a row's files had is null. */
export function currentRows<Row>(table: FeedTable<Row>, rows: readonly TableRow[]): Row[] {
  return mergedRows(table, rows)
    .filter(({ cells }) => !cells.withdrawn)
    .map(({ cells }) => recordOf(table.columns, (column) => cells[column] ?? null) as Row);
}

/** For each owner with all the reports that the table keeps, the date of the oldest of them. */
function oldestKeptDates(
  table: FeedTable,
  reportsKept: number,
  rows: readonly TableRow[],
): Map<string, IsoDate | undefined> {
  const standing = mergedRows(table, rows).filter(({ cells }) => !cells.withdrawn);
  return new Map(
    [...groupBy(standing, (row) => ownerOf(table, row))].map(([owner, own]) => {
      const dates = [...new Set(own.map(({ cells }) => cells.reportDate as IsoDate))];
      return [owner, dates.at(-reportsKept)];
    }),
  );
}

/** `needsOlderReports` says that a report was withdrawn, so one that was dropped as too old may count again. */
export function upsertedRows(
  table: FeedTable,
  stored: readonly TableRow[],
  delivered: readonly TableRow[],
  files: ListedFiles,
): { rows: TableRow[]; needsOlderReports: boolean } {
  const rows = upserted(stored, delivered, files, rulesOf(table));
  const { reportsKept } = table;
  if (reportsKept === undefined) return { rows, needsOlderReports: false };

  const [before, after] = [stored, rows].map((each) => oldestKeptDates(table, reportsKept, each));
  const isRecent = (row: TableRow): boolean =>
    (row.cells.reportDate as IsoDate) >= (after.get(ownerOf(table, row)) ?? '');
  return {
    rows: rows.filter((row) => row.cells.withdrawn || isRecent(row)),
    needsOlderReports: [...before].some(([owner, date = '']) => (after.get(owner) ?? '') < date),
  };
}

/** Stands in a stored row for a column that its file lacked. No cell is ever false. */
const ABSENT = false;

export function packTableRows(table: FeedTable, rows: readonly TableRow[]): string {
  const columns = [...table.columns, 'withdrawn'];
  const tuples = rows.map(({ cells, file }) => [
    ...columns.map((column) => (column in cells ? cells[column] : ABSENT)),
    file,
  ]);
  return JSON.stringify([[...columns, 'file'], ...tuples]);
}

/** Releases up to 0.2.1 stored no `file`, so their rows lie beneath whatever is read now. */
export function unpackTableRows(table: FeedTable, packed: string): TableRow[] {
  const [columns, ...tuples] = JSON.parse(packed) as [string[], ...unknown[][]];
  const filePlace = columns.indexOf('file');
  return tuples.map((tuple) => {
    const cells: TableRow['cells'] = {};
    for (let place = 0; place < columns.length; place++)
      if (place !== filePlace && tuple[place] !== ABSENT) cells[columns[place]] = tuple[place];
    return { key: keyOf(table, cells), file: filePlace < 0 ? null : (tuple[filePlace] as string | null), cells };
  });
}

/** A row that an earlier release stored without saying which file gave it. */
export function unlistedRow(table: FeedTable, row: object): TableRow {
  const cells = { ...row };
  return { key: keyOf(table, cells), file: null, cells };
}
