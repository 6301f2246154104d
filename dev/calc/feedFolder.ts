import { readFile } from 'node:fs/promises';
import path from 'node:path';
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
import { sourcesOf, type Sources } from '@/backend/market/sources/sources';
import { shanghaiDate, type IsoDate } from '@/core/common/dates';
import { SAMPLE_FEED, typedPath } from '../common/folders';
import { importTable } from '../market/importInMemory';

export interface FeedFolder {
  manifest: Manifest;
  today: IsoDate;
  report: ImportLog;
  /** `narrow` sees each file as it is read, and so spares holding a whole market. */
  readFiles: (tables: readonly FeedTable[], narrow?: (file: FeedFile) => FeedFile) => Promise<FeedFile[]>;
  sources: Sources;
}

/** Works on a feed folder through the import's own steps. The rows that it leaves out go to standard error. */
export async function withFeed<Result>(
  typed: string | undefined,
  work: (folder: FeedFolder) => Promise<Result>,
): Promise<Result> {
  const folder = typedPath(typed ?? SAMPLE_FEED);
  const feed: Feed = { read: (file) => readFile(path.join(folder, file)) };
  const cannotRead =
    (what: string) =>
    (cause: unknown): never => {
      throw new Error(`Cannot read ${what}`, { cause });
    };
  const manifest = await readManifest(feed).catch(cannotRead(`the manifest in ${folder}`));
  const [today, report] = [shanghaiDate(Date.now()), new ImportLog()];

  const readFiles: FeedFolder['readFiles'] = async (tables, narrow = (file) => file) => {
    const files: FeedFile[] = [];
    for (const entry of tables.flatMap(({ name }) => filesOf(manifest, name)))
      files.push(narrow(await readListedFile(feed, entry).catch(cannotRead(entry.path))));
    return files;
  };
  const sources = sourcesOf(async function* (table) {
    yield importTable(table, await readFiles([table]), today, report);
  });

  const result = await work({ manifest, today, report, readFiles, sources });
  for (const error of report.errors()) if (error.outcome !== 'loaded') console.error(describeFeedError(error));
  return result;
}
