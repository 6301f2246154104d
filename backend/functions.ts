import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall, type CallableFunction } from 'firebase-functions/https';
import { info } from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '@/core/paths';
import { ENSURE_USER, type EnsureUserReply } from '@/core/user';
import { ensureUser } from './ensureUser';
import type { Feed } from './feed/feed';
import { describeProblem } from './import/report';
import { runJob } from './jobs/job';
import { JOB_TIMEOUT_SECONDS } from './jobs/lease';
import type { JobName } from './jobs/plan';

/** All that differs from one deployment of the functions to another. */
export interface Surroundings {
  app: App;
  /** Called only while a job runs, since a secret cannot be read before. */
  feed: () => Feed;
  feedSecrets: string[];
}

export interface Functions {
  [ENSURE_USER]: CallableFunction<unknown, Promise<EnsureUserReply>>;
  importNightly: ScheduleFunction;
  importIntraday: ScheduleFunction;
  importNews: ScheduleFunction;
}

function scheduled(job: JobName, schedule: string, { app, feed, feedSecrets }: Surroundings): ScheduleFunction {
  const limits = { timeoutSeconds: JOB_TIMEOUT_SECONDS, memory: '2GiB', maxInstances: 1 } as const;
  return onSchedule(
    { schedule, timeZone: 'Asia/Shanghai', region: FUNCTIONS_REGION, secrets: feedSecrets, ...limits },
    async () => {
      const result = await runJob(job, { db: getFirestore(app), feed: feed(), clock: Date.now });
      if (!result) return info(`The ${job} import is already running.`);
      const { problems, ...totals } = result;
      // Failing the run is what lets the operator's alerts see it.
      if (totals.counts.failed > 0) throw new Error(describeProblem(problems[0]));
      return info(`The ${job} import ran.`, totals);
    },
  );
}

export function createFunctions(surroundings: Surroundings): Functions {
  const { app } = surroundings;
  return {
    [ENSURE_USER]: onCall({ region: FUNCTIONS_REGION, maxInstances: 10 }, (request) =>
      ensureUser(getFirestore(app), getAuth(app), request),
    ),
    // NAVs come out through the evening, and the stragglers by the next morning.
    importNightly: scheduled('nightly', '0 0,7,19-23 * * *', surroundings),
    importIntraday: scheduled('intraday', '*/5 9-15 * * 1-5', surroundings),
    importNews: scheduled('news', '*/15 * * * *', surroundings),
  };
}
