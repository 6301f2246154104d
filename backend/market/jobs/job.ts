import type { Firestore } from 'firebase-admin/firestore';
import { shanghaiDate } from '@/core/common/dates';
import type { FeedError, ImportReport } from '@/core/market/feed/importReport';
import type { DataSet } from '@/core/market/status';
import { serverPaths } from '../../common/documents';
import { runDerivation } from '../derive/derivation';
import { MANIFEST_PATH, readManifest, tableNameOf, type Manifest } from '../feed/feed';
import * as tables from '../feed/tables';
import type { ImportContext } from '../import/importer';
import { ImportLog } from '../import/importLog';
import { runImporter, type ImportCounts, type ReadOptions } from '../import/runImporter';
import { updateStatus } from '../status';
import { withLease } from './lease';
import { JOBS, type JobName } from './plan';

export interface JobInputs extends Omit<ReadOptions, 'deadlineMs'> {
  db: Firestore;
  clock: () => number;
}

export interface JobResult extends ImportCounts {
  counts: ImportLog['counts'];
  errors: FeedError[];
}

type StepResults = ImportCounts & { failedSets: DataSet[] };

const TABLE_NAMES = Object.values(tables).map(({ name }) => name);

/** A step that fails is reported and marks its own set, and the others still run. */
async function runSteps(job: JobName, context: ImportContext, reading: ReadOptions): Promise<StepResults> {
  const { report } = context;
  const results: StepResults = { filesRead: 0, filesLeft: 0, failedSets: [] };
  for (const step of JOBS[job].steps) {
    const failedBefore = report.counts.failed;
    const running = 'derive' in step ? runDerivation(step, context) : runImporter(step, context, reading);
    const counts = await running.catch((error: unknown) => report.fail(step.set, error));
    results.filesRead += counts?.filesRead ?? 0;
    results.filesLeft += counts?.filesLeft ?? 0;
    if (report.counts.failed > failedBefore) results.failedSets.push(step.set);
  }
  return results;
}

/** A misspelt name, such as `navs.csv`, would otherwise leave its rows out without a word. */
function reportUnknownFiles({ files }: Manifest, report: ImportLog): void {
  for (const { path } of files.filter((file) => !TABLE_NAMES.includes(tableNameOf(file))))
    report.add({ file: path, line: null, outcome: 'skipped', reason: "its path does not start with a table's name" });
}

async function importFeed(
  job: JobName,
  { db, clock, ...reading }: JobInputs,
  report: ImportLog,
): Promise<ImportCounts> {
  const startMs = clock();
  const sets = JOBS[job].steps.map((step) => step.set);
  // Half of the time limit is left for the last batch and for what is derived from it.
  const deadlineMs = startMs + (JOBS[job].timeoutSeconds * 1000) / 2;
  const manifest = await readManifest(reading.feed).catch((error: unknown) => report.fail(MANIFEST_PATH, error));
  if (manifest && job === 'nightly') reportUnknownFiles(manifest, report);
  const { failedSets, ...counts } = manifest
    ? await runSteps(job, { db, clock, manifest, report, today: shanghaiDate(startMs) }, { ...reading, deadlineMs })
    : { filesRead: 0, filesLeft: 0, failedSets: sets };

  await updateStatus(db, (status) => {
    if (manifest) status.label = manifest.label ?? null;
    for (const set of sets) if (status.sets[set]) status.sets[set].failed = failedSets.includes(set);
  }).catch((error: unknown) => report.fail(job, error));
  return counts;
}

async function storeReport(db: Firestore, job: JobName, atMs: number, log: ImportLog): Promise<void> {
  const report: ImportReport = { job, atMs, counts: log.counts, problems: log.errors() };
  if (report.problems.length > 0) await db.collection(serverPaths.reports).add(report);
}

/** Stored before anything else is done, since whatever killed that run may kill this one too. */
function reportCutOffRun(db: Firestore, job: JobName, nowMs: number): Promise<void> {
  const log = new ImportLog();
  log.fail(job, 'the last run crashed or ran out of time before it could report, and this one takes up its work');
  return storeReport(db, job, nowMs - 1, log);
}

/** Imports what has changed in the feed. Null means that another run of this job is under way. */
export function runJob(job: JobName, inputs: JobInputs): Promise<JobResult | null> {
  const [{ db }, atMs] = [inputs, inputs.clock()];
  const run = async (wasLastRunCutOff: boolean): Promise<JobResult> => {
    if (wasLastRunCutOff) await reportCutOffRun(db, job, atMs);
    const log = new ImportLog();
    const counts = await importFeed(job, inputs, log);
    await storeReport(db, job, atMs, log);
    return { ...counts, counts: log.counts, errors: log.errors() };
  };
  return withLease(db, job, atMs, run, JOBS[job].timeoutSeconds);
}
