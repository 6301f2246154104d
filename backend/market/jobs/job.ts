import { shanghaiDate } from '@/core/common/dates';
import type { FeedError } from '@/core/market/feed/importReport';
import type { Derivation } from '../derive/derivation';
import { publish } from '../derive/publish';
import { serverPaths } from '../../common/documents';
import { MANIFEST_PATH, readManifest } from '../feed/feed';
import type { ImportContext } from '../import/importer';
import { ImportLog } from '../import/importLog';
import { storedSources } from '../import/sources';
import { JOB_TIMEOUT_SECONDS, withLease } from './lease';
import { JOBS, type JobName } from './plan';
import { runImporter, type JobInputs, type ImportCounts } from './runImporter';
import { updateStatus } from './status';

export interface JobResult extends ImportCounts {
  counts: ImportLog['counts'];
  problems: FeedError[];
}

/** Leaves half of the platform's limit for the last batch and for what is derived from it. */
const READING_TIME_MS = (JOB_TIMEOUT_SECONDS / 2) * 1000;

/** An import marks a set stale before it touches its inputs, and the mark goes only when the set is whole again. */
async function runIfStale(derivation: Derivation, context: ImportContext, { db, clock }: JobInputs): Promise<void> {
  const mark = await db.doc(serverPaths.staleMark(derivation.set)).get();
  if (!mark.exists) return;
  const { docs, ...news } = await derivation.derive(storedSources(db), context);
  await publish(db, derivation.set, docs);
  await updateStatus(db, derivation.set, { ...news, lastGoodAtMs: clock() });
  await mark.ref.delete();
}

/** A step that fails is reported and marks its own set, and the others still run. */
async function runSteps(job: JobName, inputs: JobInputs, report: ImportLog): Promise<ImportCounts> {
  const { db, feed, clock } = inputs;
  const startMs = clock();
  const total = { filesRead: 0, filesLeft: 0 };
  const manifest = await readManifest(feed).catch((error: unknown) => report.fail(MANIFEST_PATH, error));

  for (const step of JOBS[job]) {
    const failedBefore = report.counts.failed;
    if (manifest) {
      const context = { db, manifest, report, today: shanghaiDate(startMs) };
      const running =
        'inputs' in step
          ? runIfStale(step, context, inputs)
          : runImporter(step, context, inputs, startMs + READING_TIME_MS);
      const tally = await running.catch((error: unknown) => report.fail(step.set, error));
      total.filesRead += tally?.filesRead ?? 0;
      total.filesLeft += tally?.filesLeft ?? 0;
    }
    const label = manifest ? (manifest.label ?? null) : undefined;
    await updateStatus(db, step.set, { label, failed: !manifest || report.counts.failed > failedBefore });
  }
  return total;
}

/** Imports what has changed in the feed. Null means that another run of this job is under way. */
export function runJob(job: JobName, inputs: JobInputs): Promise<JobResult | null> {
  const atMs = inputs.clock();
  return withLease(inputs.db, job, atMs, async () => {
    const report = new ImportLog();
    const tally = await runSteps(job, inputs, report);
    const result = { ...tally, counts: report.counts, problems: report.problems() };
    if (result.problems.length > 0) await inputs.db.collection(serverPaths.reports).add({ job, atMs, ...result });
    return result;
  });
}
