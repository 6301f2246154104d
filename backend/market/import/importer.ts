import type { Firestore } from 'firebase-admin/firestore';
import type { IsoDate } from '@/core/common/dates';
import type { ListedFiles } from '@/core/market/feed/upsert';
import type { DataSet } from '@/core/market/status';
import type { BadRow } from '../feed/csv';
import type { FeedFile, Manifest } from '../feed/feed';
import type { FeedTable } from '../feed/tables';
import type { ImportLog } from './importLog';

export interface ImportContext {
  db: Firestore;
  clock: () => number;
  manifest: Manifest;
  today: IsoDate;
  report: ImportLog;
}

/** Some files' rows, to be written together. Writing the same batch twice must change nothing. */
export interface Batch<Rows> {
  /** Each file's rows, by the id of the source document that keeps them. A document that only loses rows has none. */
  rowsByDoc: Map<string, Rows[]>;
  files: ListedFiles;
  /** Has all of the table's other files read again. */
  rereadTable: () => Promise<void>;
}

/** Keeps one table's rows. `Rows` are those of one file that go into one source document. */
export interface Importer<Rows = unknown> {
  set: DataSet;
  table: FeedTable;
  /** Throws when none of the file can be trusted. */
  read(file: FeedFile, today: IsoDate): { rowsByDoc: Map<string, Rows>; badRows: BadRow[] };
  /** Tells whether a file's rows for a document are the same as when it was last read. */
  pack(rows: Rows): string;
  write(batch: Batch<Rows>, context: ImportContext): Promise<void>;
}
