import type { Firestore } from 'firebase-admin/firestore';
import type { IsoDate } from '@/core/common/dates';
import type { DataSet } from '@/core/market/status';
import type { FeedFile, Manifest } from '../feed/feed';
import type { ImportLog } from './importLog';

export interface ImportContext {
  db: Firestore;
  manifest: Manifest;
  today: IsoDate;
  report: ImportLog;
}

export interface Written {
  latestDate?: IsoDate | null;
  catalogueHashes?: string[];
}

/** Rows gathered from some files, to be written together. Writing the same rows twice must change nothing. */
export interface Batch {
  /** Returns how many rows it took. If it throws, it has taken none. */
  take(file: FeedFile): number;
  write(): Promise<Written>;
}

/** Turns some of the feed's tables into one data set's documents. */
export interface Importer {
  set: DataSet;
  /** In the order that they are read. */
  tables: readonly string[];
  /** What else decides a file's result, such as the columns read. When this changes, the table's files are read again. */
  dependsOn?(manifest: Manifest, table: string): string;
  newBatch(context: ImportContext): Batch;
}
