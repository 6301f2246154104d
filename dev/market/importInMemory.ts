import { tableNameOf, type FeedFile } from '@/backend/market/feed/feed';
import { readNavFile } from '@/backend/market/feed/navFile';
import { calendarTable, fundsTable, navTable, type FeedTable } from '@/backend/market/feed/tables';
import { ImportLog } from '@/backend/market/import/importLog';
import { findingsOf, validateFund, type ValidatedFund } from '@/backend/market/sources/fundSource';
import { currentRows, readTableRows, upsertedRows, type TableRow } from '@/backend/market/sources/tableRows';
import type { BadRow } from '@/backend/market/feed/csv';
import { groupBy } from '@/core/common/collections/groupBy';
import { epochDay, type IsoDate } from '@/core/common/dates';
import type { Calendar } from '@/core/market/calendar';
import { EMPTY_SOURCE, withFileRows } from '@/core/market/feed/navSource';
import { fileIdOf, type ListedFiles } from '@/core/market/feed/upsert';

export const FUND_TABLES: readonly FeedTable[] = [calendarTable, fundsTable, navTable];

export interface ImportedFunds {
  calendar: Calendar;
  codes: string[];
  /** Null for a code that the feed does not have. */
  fundOf: (code: string) => ValidatedFund | null;
}

function readAll<Read extends { badRows: BadRow[] }>(
  table: FeedTable,
  files: readonly FeedFile[],
  report: ImportLog,
  read: (file: FeedFile) => Read,
): { reads: Read[]; listed: ListedFiles } {
  const own = files.filter((file) => tableNameOf(file) === table.name);
  const reads = own.map((file) => {
    try {
      return read(file);
    } catch (cause) {
      throw new Error(`Cannot read ${file.path}`, { cause });
    }
  });
  for (const { badRows } of reads) report.skip(badRows);
  const ids = own.map(({ path }) => fileIdOf(path));
  return { reads, listed: { places: new Map(ids.map((id, place) => [id, place])), justRead: new Set(ids) } };
}

/** A first import of one table, through the server's own steps but with no database. */
export function importTable(
  table: FeedTable,
  files: readonly FeedFile[],
  today: IsoDate,
  report: ImportLog,
): TableRow[] {
  const { reads, listed } = readAll(table, files, report, (file) => readTableRows(file, table, today));
  return upsertedRows(
    table,
    [],
    reads.flatMap(({ rows }) => rows),
    listed,
  ).rows;
}

/** The same for the calendar, the funds and their NAVs. */
export function importFunds(files: readonly FeedFile[], today: IsoDate, report = new ImportLog()): ImportedFunds {
  const calendar = currentRows(calendarTable, importTable(calendarTable, files, today, report)).map(({ date }) =>
    epochDay(date),
  );
  const profileRows = groupBy(importTable(fundsTable, files, today, report), (row) => row.key);
  const { reads, listed } = readAll(navTable, files, report, (file) => readNavFile(file, today));
  const navRows = groupBy(
    reads.flatMap(({ rowsByFund }) => [...rowsByFund]),
    ([code]) => code,
  );
  return {
    calendar,
    codes: [...profileRows.keys()],
    fundOf(code) {
      const own = navRows.get(code)?.map(([, rows]) => rows);
      const source = {
        profileRows: profileRows.get(code) ?? [],
        navs: own ? withFileRows(EMPTY_SOURCE, own, listed, calendar) : EMPTY_SOURCE,
      };
      const fund = validateFund(source, calendar);
      for (const finding of findingsOf(code, source, fund)) report.add(finding);
      return fund;
    },
  };
}
