import type { Firestore } from 'firebase-admin/firestore';
import { pMapIterable } from 'p-map';
import { shanghaiDate } from '@/core/dates';
import { serverPaths } from '../documents';
import { filesOf, MANIFEST_PATH, readListedFile, readManifest, type Feed, type ManifestEntry } from '../feed/feed';
import { benchmarkImporter } from './benchmark';
import { openCheckpoint } from './checkpoint';
import { estimatesImporter } from './estimates';
import { fundsImporter } from './funds';
import type { ImportContext, Importer } from './importer';
import { JOB_TIMEOUT_SECONDS, withLease } from './lease';
import { Report, type Problem } from './report';
import { updateStatus } from './status';

export const JOBS = {
  nightly: [fundsImporter, benchmarkImporter],
  intraday: [estimatesImporter],
} as const satisfies Record<string, readonly Importer[]>;

export type JobName = keyof typeof JOBS;

export interface JobInputs {
  db: Firestore;
  feed: Feed;
  clock: () => number;
  onProgress?: (progress: { set: string; filesDone: number; fileCount: number }) => void;
}

export interface JobResult {
  filesRead: number;
  /** Files that the run had no time for. The next run starts with them. */
  filesLeft: number;
  counts: Report['counts'];
  problems: Problem[];
}

type Tally = Pick<JobResult, 'filesRead' | 'filesLeft'>;

const BATCH_ROWS = 500_000;
const PARALLEL_DOWNLOADS = 4;

/** Leaves half of the platform's limit for the last batch to be written. */
const READING_TIME_MS = (JOB_TIMEOUT_SECONDS / 2) * 1000;

async function runImporter(
  importer: Importer,
  context: ImportContext,
  inputs: JobInputs,
  deadlineMs: number,
): Promise<Tally> {
  const { db, manifest, report } = context;
  const checkpoint = await openCheckpoint(
    db,
    importer.set,
    filesOf(manifest, importer.tables),
    importer.dependsOn?.(manifest),
  );
  const fileCount = checkpoint.unread.length;
  const tally = { filesRead: 0, filesLeft: fileCount };
  let gathered = { batch: importer.newBatch(context), entries: [] as ManifestEntry[], rowCount: 0 };

  // The checkpoint comes last, so a run that is cut off anywhere before it does this batch again.
  const write = async (): Promise<void> => {
    const { batch, entries } = gathered;
    if (entries.length === 0) return;
    gathered = { batch: importer.newBatch(context), entries: [], rowCount: 0 };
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

async function runImporters(importers: readonly Importer[], inputs: JobInputs, report: Report): Promise<Tally> {
  const { db, feed, clock } = inputs;
  const startMs = clock();
  const total = { filesRead: 0, filesLeft: 0 };
  const manifest = await readManifest(feed).catch((error: unknown) => report.fail(MANIFEST_PATH, error));

  for (const importer of importers) {
    const failedBefore = report.counts.failed;
    if (manifest) {
      const context = { db, manifest, report, today: shanghaiDate(startMs) };
      const tally = await runImporter(importer, context, inputs, startMs + READING_TIME_MS).catch((error: unknown) =>
        report.fail(importer.tables.join(', '), error),
      );
      total.filesRead += tally?.filesRead ?? 0;
      total.filesLeft += tally?.filesLeft ?? 0;
    }
    const label = manifest ? (manifest.label ?? null) : undefined;
    await updateStatus(db, importer.set, { label, failed: !manifest || report.counts.failed > failedBefore });
  }
  return total;
}

/** Imports what has changed in the feed. Null means that another run of this job is under way. */
export function runJob(job: JobName, inputs: JobInputs): Promise<JobResult | null> {
  const atMs = inputs.clock();
  return withLease(inputs.db, job, atMs, async () => {
    const report = new Report();
    const tally = await runImporters(JOBS[job], inputs, report);
    const result = { ...tally, counts: report.counts, problems: report.problems() };
    if (result.problems.length > 0) await inputs.db.collection(serverPaths.reports).add({ job, atMs, ...result });
    return result;
  });
}
