import type { Firestore } from 'firebase-admin/firestore';
import { pMapIterable } from 'p-map';
import { serverPaths } from '../../common/documents';
import { filesOf, readListedFile, tableOf, type Feed, type ManifestEntry } from '../feed/feed';
import { openCheckpoint } from '../import/checkpoint';
import type { ImportContext, Importer } from '../import/importer';
import { setsDerivedFrom } from './plan';
import { updateStatus } from './status';

export interface JobInputs {
  db: Firestore;
  feed: Feed;
  clock: () => number;
  onProgress?: (progress: { set: string; filesDone: number; fileCount: number }) => void;
}

export interface ImportCounts {
  filesRead: number;
  /** Files that the run had no time for. The next run starts with them. */
  filesLeft: number;
}

const BATCH_ROWS = 500_000;
const PARALLEL_DOWNLOADS = 4;

export async function runImporter(
  importer: Importer,
  context: ImportContext,
  inputs: JobInputs,
  deadlineMs: number,
): Promise<ImportCounts> {
  const { db, manifest, report } = context;
  const checkpoint = await openCheckpoint(
    db,
    importer.set,
    filesOf(manifest, importer.tables),
    (entry) => importer.dependsOn?.(manifest, tableOf(entry)) ?? '',
  );
  const fileCount = checkpoint.unread.length;
  const tally = { filesRead: 0, filesLeft: fileCount };
  let gathered = { batch: importer.newBatch(context), entries: [] as ManifestEntry[], rowCount: 0 };

  // The checkpoint comes last, so a run that is cut off anywhere before it does this batch again.
  const write = async (): Promise<void> => {
    const { batch, entries } = gathered;
    if (entries.length === 0) return;
    gathered = { batch: importer.newBatch(context), entries: [], rowCount: 0 };
    await Promise.all(setsDerivedFrom(importer.set).map((set) => db.doc(serverPaths.staleMark(set)).set({})));
    const written = await batch.write();
    await updateStatus(db, importer.set, { ...written, label: manifest.label ?? null, lastGoodAtMs: inputs.clock() });
    await checkpoint.markRead(entries);
    tally.filesRead += entries.length;
    inputs.onProgress?.({ set: importer.set, filesDone: fileCount - tally.filesLeft, fileCount });
  };

  const download = async (entry: ManifestEntry) =>
    ({ entry, result: (await Promise.allSettled([readListedFile(inputs.feed, entry)]))[0] }) as const;
  for await (const { entry, result } of pMapIterable(checkpoint.unread, download, {
    concurrency: PARALLEL_DOWNLOADS,
  })) {
    tally.filesLeft -= 1;
    try {
      if (result.status === 'rejected') throw result.reason;
      gathered.rowCount += gathered.batch.take(result.value);
      gathered.entries.push(entry);
    } catch (error) {
      report.fail(entry.path, error);
    }
    if (gathered.rowCount >= BATCH_ROWS) await write();
    if (inputs.clock() > deadlineMs) break;
  }
  await write();
  return tally;
}
