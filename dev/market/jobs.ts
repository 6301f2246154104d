import type { Firestore } from 'firebase-admin/firestore';
import { serverPaths } from '@/backend/common/documents';
import { httpFeed } from '@/backend/market/feed/httpFeed';
import { describeFeedError } from '@/backend/market/import/importLog';
import { runJob, type JobResult } from '@/backend/market/jobs/job';
import { JOBS } from '@/backend/market/jobs/plan';
import { keysOf } from '@/core/common/collections/records';
import { serveFolder } from '../common/serveFolder';

const ERRORS_SHOWN = 5;

function tellErrors({ errors, counts }: JobResult, say: (line: string) => void): void {
  if (errors.length === 0) return;
  say(
    `  ${counts.failed} files failed. Rows: ${counts.skipped} skipped, ${counts.held} held back, ${counts.loaded} loaded with a remark.`,
  );
  for (const error of errors.slice(0, ERRORS_SHOWN)) say(`    ${describeFeedError(error)}`);
}

/** Stands in for the scheduler: runs every job to its end on a feed folder, over HTTP as in production. */
export async function runAllJobs(db: Firestore, feedFolder: string, say: (line: string) => void): Promise<void> {
  const server = await serveFolder(feedFolder);
  try {
    for (const job of keysOf(JOBS)) {
      // Nothing else runs jobs here, so a lease can only be left over from a run that was stopped.
      await db.doc(serverPaths.lease(job)).delete();
      let result;
      do {
        result = await runJob(job, {
          db,
          feed: httpFeed(server.url, 'local'),
          clock: Date.now,
          onProgress: ({ table, filesDone, fileCount }) =>
            say(`  ${table}: ${filesDone} of ${fileCount} changed files read`),
        });
        if (result) tellErrors(result, say);
      } while (result?.filesLeft);
    }
  } finally {
    server.close();
  }
}
