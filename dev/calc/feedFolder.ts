import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readTable } from '@/backend/market/feed/csv';
import {
  filesOf,
  readListedFile,
  readManifest,
  type Feed,
  type FeedFile,
  type Manifest,
} from '@/backend/market/feed/feed';
import type { FeedTable } from '@/backend/market/feed/tables';
import { describeFeedError, ImportLog } from '@/backend/market/import/importLog';
import { upserted, type Sources } from '@/backend/market/import/sources';
import { shanghaiDate, type IsoDate } from '@/core/common/dates';
import { SAMPLE_FEED, typedPath } from '../common/folders';

export interface FeedFolder {
  manifest: Manifest;
  today: IsoDate;
  report: ImportLog;
  eachFile: (tables: readonly string[], take: (file: FeedFile) => void) => Promise<void>;
  sources: Sources;
}

/** Works on a feed folder through the import's own steps. The rows that it leaves out go to standard error. */
export async function withFeed<Result>(
  typed: string | undefined,
  work: (folder: FeedFolder) => Promise<Result>,
): Promise<Result> {
  const folder = typedPath(typed ?? SAMPLE_FEED);
  const feed: Feed = { read: (file) => readFile(path.join(folder, file)) };
  const refusing =
    (what: string) =>
    (cause: unknown): never => {
      throw new Error(`Cannot read ${what}`, { cause });
    };
  const manifest = await readManifest(feed).catch(refusing(`the manifest in ${folder}`));
  const [today, report] = [shanghaiDate(Date.now()), new ImportLog()];

  const eachFile: FeedFolder['eachFile'] = async (tables, take) => {
    for (const entry of filesOf(manifest, tables))
      await readListedFile(feed, entry).then(take).catch(refusing(entry.path));
  };
  async function sources<Row>(table: FeedTable<Row>): Promise<Row[]> {
    const files: Row[][] = [];
    await eachFile([table.name], (file) => {
      const { rows, badRows } = readTable(file, table.schemaOn(today));
      report.skip(badRows);
      files.push(rows.map(({ row }) => row));
    });
    return upserted(table, files.flat());
  }

  const result = await work({ manifest, today, report, eachFile, sources });
  for (const problem of report.problems()) if (problem.outcome !== 'loaded') console.error(describeFeedError(problem));
  return result;
}
