import { readDoc } from '@/backend/common/documents';
import { sha256 } from '@/backend/common/hashes';
import { MANIFEST_PATH } from '@/backend/market/feed/feed';
import { runJob } from '@/backend/market/jobs/job';
import { HOUR_MS } from '@/core/common/dates';
import { unpackRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { fundOfDocs } from '@/core/funds/fundDocs';
import { managerOfDocs } from '@/core/funds/managers/managerDocs';
import { unpackFundSeries } from '@/core/market/navSeries';
import { SMALL_FEED_NOW_MS, smallFeed } from './feeds';
import { memoryFirestore } from './memoryFirestore';

const SERVER_ONLY = /^(jobs|import\w+|tableSources|fundSources|measuredFunds|users)\//;

/** A feed of texts by path, in that order. */
export function feedOf(files) {
  const listed = Object.entries(files).map(([path, text]) => ({ path, sha256: sha256(text) }));
  const manifest = JSON.stringify({ version: 1, benchmark: '000300', files: listed });
  return { read: async (path) => Buffer.from(files[path] ?? manifest) };
}

/** The market's documents as a phone puts them together. */
export function marketReaders(db) {
  const read = (path) => readDoc(db, path);
  const rowsOf = async (path) => unpackRows((await read(path)).packed);
  const seriesOf = async (code) =>
    unpackFundSeries(await read(paths.navHistory(code)), await read(paths.navRecent(code)));
  return {
    read,
    rowsOf,
    seriesOf,
    navsOf: async (code) => (await seriesOf(code)).series.navE4,
    navStatus: async () => (await read(paths.status)).sets.nav,
    fundOf: async (code) =>
      fundOfDocs(
        await read(paths.fund(code)),
        (await rowsOf(paths.fundFigures(code))).find((row) => row.code === code),
      ),
    managerOf: async (id) =>
      managerOfDocs(
        await read(paths.manager(id)),
        (await rowsOf(paths.managerFigures(id))).find((row) => row.id === id),
      ),
  };
}

/** The import's jobs on a database in memory. Each run starts an hour after the last, when any lease has lapsed. */
export function memoryMarket({ stored, baseFiles = smallFeed } = {}) {
  const db = memoryFirestore(stored);
  const market = {
    db,
    nowMs: SMALL_FEED_NOW_MS,
    ...marketReaders(db),
    runOn(feed, job = 'nightly') {
      market.nowMs += HOUR_MS;
      db.log.reads.length = db.log.writes.length = 0;
      return runJob(job, { db, feed, clock: () => market.nowMs });
    },
    run: (files, job) => market.runOn(feedOf({ ...baseFiles, ...files }), job),
    /** A run that is out of time from the start, and so reads only one file of each table. */
    runOutOfTime(files) {
      const feed = feedOf({ ...baseFiles, ...files });
      return market.runOn({
        read(path) {
          if (path === MANIFEST_PATH) market.nowMs += HOUR_MS / 2;
          return feed.read(path);
        },
      });
    },
    /** Returns whether the run needed more commits than that. */
    async runCutOff(commits, files) {
      db.cutOffAfter(commits);
      const wasCutOff = await market.run(files).then(
        () => false,
        (error) => error.message === 'cut off' || Promise.reject(error),
      );
      db.cutOffAfter(Infinity);
      return wasCutOff;
    },
    /** What phones can read, without the times of the runs. */
    publicDocs: () =>
      Object.fromEntries(
        [...db.docs]
          .filter(([path]) => !SERVER_ONLY.test(path))
          .map(([path, text]) => [
            path,
            JSON.parse(text, (key, value) => (key === 'lastGoodAtMs' ? undefined : value)),
          ]),
      ),
  };
  return market;
}
