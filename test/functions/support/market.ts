import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { onTestFinished } from 'vitest';
import { httpFeed } from '@/backend/market/feed/httpFeed';
import { runJob } from '@/backend/market/jobs/job';
import { catalogueIn } from '@/dev/funds/catalogue';
import { serveFolder } from '@/dev/common/serveFolder';
import { SMALL_FEED_NOW_MS, smallFeed } from '../../support/feeds';
import { marketReaders } from '../../support/memoryMarket';
import { publishFeed, scratchFolder } from '../../support/scratch';
import { serverApp } from './clients';

/** An empty database, and the small feed on a server of its own. */
export async function newMarket() {
  const app = serverApp(`demo-${randomUUID()}`);
  const db = getFirestore(app);
  const folder = publishFeed(scratchFolder(), smallFeed);
  const server = await serveFolder(folder);
  onTestFinished(() => server.close());
  const feed = httpFeed(server.url, 'token');

  const everything = async (valueOf) => {
    const snapshots = await Promise.all(
      [...(await db.listCollections()), db.collectionGroup('shards')].map((each) => each.get()),
    );
    return Object.fromEntries(snapshots.flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, valueOf(doc)])));
  };
  return {
    ...{ app, db, feed, folder, server, everything },
    ...marketReaders(db),
    deliver: (files, about) => publishFeed(folder, { ...smallFeed, ...files }, about),
    run: (job = 'nightly', inputs = {}) => runJob(job, { db, feed, clock: () => SMALL_FEED_NOW_MS, ...inputs }),
    listed: async (code) => (await catalogueIn(db)).find((fund) => fund.code === code),
  };
}

export async function importedMarket() {
  const market = await newMarket();
  await market.run();
  return market;
}
