import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { info } from 'firebase-functions/logger';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import { z } from 'zod';
import { ENSURE_USER } from '@/core/user/user';
import { publicCall } from './common/calls';
import { crashReportSchema, newCrashLogger } from './common/crashes';
import { alertFunctions } from './user/alerts/functions';
import { communityFunctions } from './community/functions';
import { deleteExpired } from './expiry';
import { ensureUser } from './user/ensureUser';
import { displayNameSchema, nameErrorOf } from './user/nameCheck';
import type { Feed } from './market/feed/feed';
import { describeFeedError } from './market/import/importLog';
import { runJob } from './market/jobs/job';
import { JOBS, type JobName } from './market/jobs/plan';
import { ledgerFunctions } from './ledger/functions';
import { learningFunctions } from './learning/functions';
import type { Stores } from './learning/stores/verifier';
import { portfolioFunctions } from './portfolios/functions';
import type { Server } from './common/server';
import { onShanghaiSchedule, DEFAULT_FUNCTION_OPTIONS, type FunctionGroup } from './common/triggers';

/** All that differs from one deployment of the functions to another. */
export interface Surroundings {
  app: App;
  /** Called only while a job runs, since a secret cannot be read before. */
  feed: () => Feed;
  feedSecrets: string[];
  stores: Stores;
}

function scheduled(job: JobName, { app, feed, feedSecrets }: Surroundings): ScheduleFunction {
  const run = async (): Promise<void> => {
    const result = await runJob(job, { db: getFirestore(app), feed: feed(), clock: Date.now });
    if (!result) return info(`The ${job} import is already running.`);
    const { errors, ...totals } = result;
    // Failing the run is what lets the operator's alerts see it.
    if (totals.counts.failed > 0) throw new Error(describeFeedError(errors[0]));
    return info(`The ${job} import ran.`, totals);
  };
  const { schedule, timeoutSeconds } = JOBS[job];
  return onShanghaiSchedule(schedule, run, { secrets: feedSecrets, memory: '2GiB', timeoutSeconds });
}

export function createFunctions(surroundings: Surroundings): FunctionGroup {
  const server: Server = { db: getFirestore(surroundings.app), auth: getAuth(surroundings.app), clock: Date.now };
  return {
    [ENSURE_USER]: onCall(DEFAULT_FUNCTION_OPTIONS, (request) => ensureUser(server.db, server.auth, request)),
    checkName: publicCall({ schema: z.object({ displayName: displayNameSchema }) }, ({ displayName }) =>
      nameErrorOf(server.db, displayName),
    ),
    reportCrash: publicCall({ schema: crashReportSchema, maxInstances: 1 }, newCrashLogger(server.clock)),
    importNightly: scheduled('nightly', surroundings),
    importIntraday: scheduled('intraday', surroundings),
    importNews: scheduled('news', surroundings),
    deleteExpired: onShanghaiSchedule('10 3 * * *', () => deleteExpired(server)),
    ledger: ledgerFunctions(server),
    community: communityFunctions(server),
    portfolios: portfolioFunctions(server),
    learning: learningFunctions(server, surroundings.stores),
    alerts: alertFunctions(server),
  };
}
