import type { App } from 'firebase-admin/app';
import type { Firestore } from 'firebase-admin/firestore';
import { QUERY_SHAPES } from '@/backend/access/declared';
import type { Operator } from '@/backend/commands/operator';
import { readDoc } from '@/backend/common/documents';
import { messageOf } from '@/backend/common/errors';
import { queryOf } from '@/backend/common/queries';
import { openMarket } from '@/backend/common/storedMarket';
import { createFunctions } from '@/backend/functions';
import { httpFeed } from '@/backend/market/feed/httpFeed';
import { mapValues } from '@/core/common/collections/records';
import { FUNCTIONS_REGION, paths } from '@/core/common/documents/paths';
import { bindQuery, type QueryShape } from '@/core/common/documents/queryShape';
import { healthOf, type MarketStatus } from '@/core/market/status';
import { probeEach, type Check } from './check';

/** The deployed names of the callables among these functions and their groups. Only a callable can stream. */
export function callablesIn(group: object, prefix = ''): string[] {
  return Object.entries(group).flatMap(([name, member]: [string, object]) => {
    if (typeof member !== 'function') return callablesIn(member, `${prefix}${name}-`);
    return 'stream' in member ? prefix + name : [];
  });
}

/** The functions are only declared here, and none of them runs. */
export function declaredCallables(app: App): string[] {
  return callablesIn(createFunctions({ app, feed: () => httpFeed('', ''), feedSecrets: [], stores: new Map() }));
}

export function credentialsCheck({ db, auth }: Operator): Check {
  return {
    name: 'Your credentials reach Authentication and Firestore',
    fix: "Run gcloud auth application-default login as the project's owner, and set up both services in the Firebase console.",
    run: () => auth.listUsers(1).then(() => readDoc(db, paths.status)),
  };
}

/** Which index a query needs depends on its shape, and not on its values or its parent. */
export function indexesCheck(db: Firestore, projectId: string): Check {
  async function errorOf(shape: QueryShape): Promise<string | null> {
    const values = mapValues(shape.where ?? {}, (operator) => (operator === 'in' ? ['smoke'] : 'smoke'));
    try {
      await queryOf(db, bindQuery(shape, values)).limit(1).get();
      return null;
    } catch (error) {
      return `${shape.collection}: ${messageOf(error)}`;
    }
  }
  return {
    name: `All ${QUERY_SHAPES.length} declared queries have their indexes`,
    fix: `Run firebase deploy --only firestore --project ${projectId}, and wait until the console shows every index as built.`,
    run: () => probeEach(QUERY_SHAPES, errorOf),
  };
}

export function feedCheck(db: Firestore, projectId: string): Check {
  const job = `firebase-schedule-importNightly-${FUNCTIONS_REGION} --location ${FUNCTIONS_REGION}`;
  return {
    name: 'The feed is imported and up to date',
    fix: `Read importNightly's log, correct the feed, FEED_URL or FEED_TOKEN, and run gcloud scheduler jobs run ${job} --project ${projectId}`,
    async run() {
      const [status, { calendar }] = await Promise.all([readDoc<MarketStatus>(db, paths.status), openMarket(db)]);
      if (!status?.sets.nav?.latestDate) throw new Error('No NAV has been imported.');
      const errors = Object.entries(status.sets).flatMap(([set, state]) => {
        const health = healthOf(state, calendar, Date.now());
        return health === 'working' ? [] : `The ${set} data is ${health}.`;
      });
      if (errors.length > 0) throw new Error(errors.join('\n'));
    },
  };
}
