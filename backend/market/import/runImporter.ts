import { pMapIterable } from 'p-map';
import { fileIdOf } from '@/core/market/feed/upsert';
import { versionOf } from '../../common/hashes';
import { IN_THE_FUTURE } from '../feed/cells';
import { readListedFile, type Feed, type FeedFile, type ManifestEntry } from '../feed/feed';
import { markTableChanged } from '../sources/changes';
import { markImported } from '../status';
import { openCheckpoint, type Checkpoint, type ImportedFile } from './checkpoint';
import type { ImportContext, Importer } from './importer';

export interface ReadOptions {
  feed: Feed;
  /** After this instant, a table's next file is left for the next run. */
  deadlineMs: number;
  onProgress?: (progress: { table: string; filesDone: number; fileCount: number }) => void;
}

export interface ImportCounts {
  filesRead: number;
  /** Files that the run had no time for. The next run starts with them. */
  filesLeft: number;
}

type ParsedFile<Rows> = ImportedFile & { rowsByDoc: Map<string, Rows> };

/** About 500,000 rows of NAVs. */
const BATCH_CHARACTERS = 20_000_000;
const PARALLEL_DOWNLOADS = 4;

function parse<Rows>(
  importer: Importer<Rows>,
  entry: ManifestEntry,
  file: FeedFile,
  { today, report }: ImportContext,
): ParsedFile<Rows> {
  const { rowsByDoc, badRows } = importer.read(file, today);
  report.skip(badRows);
  return {
    ...entry,
    rowsByDoc,
    hashesByDoc: new Map([...rowsByDoc].map(([id, rows]) => [id, versionOf(importer.pack(rows))])),
    validOn: badRows.some(({ reason }) => reason.endsWith(IN_THE_FUTURE)) ? today : undefined,
  };
}

function writeBatch<Rows>(
  importer: Importer<Rows>,
  files: ParsedFile<Rows>[],
  checkpoint: Checkpoint,
  context: ImportContext,
): Promise<void> {
  return checkpoint.apply(files, async (docIds) => {
    const rowsByDoc = new Map([...docIds].map((id) => [id, [] as Rows[]]));
    for (const file of files) for (const [id, rows] of file.rowsByDoc) rowsByDoc.get(id)?.push(rows);
    const justRead = new Set(files.map(({ path }) => fileIdOf(path)));
    let marking: Promise<void> | undefined;
    const rereadTable = (): Promise<void> => (marking ??= checkpoint.markAllUnread());

    await markTableChanged(context.db, importer.table);
    await importer.write({ rowsByDoc, files: { places: checkpoint.places, justRead }, rereadTable }, context);
    if (files.length > 0) await markImported(importer.set, context);
  });
}

/** Imports those of a table's files that have changed. One that cannot be read is reported, and changes nothing. */
export async function runImporter<Rows>(
  importer: Importer<Rows>,
  context: ImportContext,
  { feed, deadlineMs, onProgress }: ReadOptions,
): Promise<ImportCounts> {
  const checkpoint = await openCheckpoint(importer, context);
  const failedPaths = new Set<string>();
  const waiting = (): ManifestEntry[] => checkpoint.unread().filter(({ path }) => !failedPaths.has(path));
  let filesRead = 0;
  let batch = { files: [] as ParsedFile<Rows>[], characters: 0 };

  async function flush(): Promise<void> {
    const { files } = batch;
    batch = { files: [], characters: 0 };
    await writeBatch(importer, files, checkpoint, context);
    filesRead += files.length;
    if (files.length > 0)
      onProgress?.({ table: importer.table.name, filesDone: filesRead, fileCount: filesRead + waiting().length });
  }
  const download = async (entry: ManifestEntry) =>
    ({ entry, result: (await Promise.allSettled([readListedFile(feed, entry)]))[0] }) as const;

  // A withdrawn report has the table read again, which is the only cause of a second round.
  do {
    for await (const { entry, result } of pMapIterable(waiting(), download, { concurrency: PARALLEL_DOWNLOADS })) {
      try {
        if (result.status === 'rejected') throw result.reason;
        batch.files.push(parse(importer, entry, result.value, context));
        batch.characters += result.value.text.length;
      } catch (error) {
        failedPaths.add(entry.path);
        context.report.fail(entry.path, error);
      }
      if (batch.characters >= BATCH_CHARACTERS) await flush();
      if (context.clock() > deadlineMs) break;
    }
    await flush();
  } while (waiting().length > 0 && context.clock() <= deadlineMs);
  return { filesRead, filesLeft: waiting().length };
}
