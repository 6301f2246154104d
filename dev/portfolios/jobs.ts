import { serverPaths } from '@/backend/common/documents';
import { RECORDS_JOB, refreshRecords } from '@/backend/portfolios/records';
import type { Server } from '@/backend/common/server';

/** Stands in for the scheduler. A lease can only be left over from a run that was stopped. */
export async function runPortfolioJobs(server: Server): Promise<void> {
  await server.db.doc(serverPaths.lease(RECORDS_JOB)).delete();
  await refreshRecords(server);
}
