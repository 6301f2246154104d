import type { ImportReport } from '@/core/market/feed/importReport';
import type { Derivation } from '../derive/derivation';
import { estimatesDerivation } from '../derive/estimates';
import { gaugesDerivation } from '../derive/gauges';
import { institutionsDerivation } from '../derive/institutions';
import { quotesDerivation } from '../derive/quotes';
import * as feed from '../feed/tables';
import { calendarImporter } from '../import/calendar';
import { fundsImporter, navImporter } from '../import/funds';
import type { Importer } from '../import/importer';
import { newsImporter } from '../import/news';
import { ONE_SHARD_PER_OWNER, inShards, tableImporter } from '../import/tableImporter';
import { researchDerivation } from '../research/research';
import { JOB_TIMEOUT_SECONDS } from './lease';

export type JobName = ImportReport['job'];

interface Job {
  /** A cron line on Shanghai's clock. */
  schedule: string;
  /** Shorter than the time between two runs, so that one which is killed does not hold up the next. */
  timeoutSeconds: number;
  steps: (Importer | Derivation)[];
}

export const JOBS: Record<JobName, Job> = {
  nightly: {
    // NAVs come out through the evening, and the stragglers by the next morning.
    schedule: '0 0,7,19-23 * * *',
    timeoutSeconds: JOB_TIMEOUT_SECONDS,
    // The small tables come first, so that a long backfill of NAVs does not hold them up.
    steps: [
      tableImporter('indices', feed.indicesTable, inShards(1)),
      tableImporter('indices', feed.indexDaysTable, ONE_SHARD_PER_OWNER),
      tableImporter('bondYields', feed.bondYieldsTable, inShards(1)),
      gaugesDerivation,
      tableImporter('filings', feed.institutionsTable, inShards(1)),
      tableImporter('filings', feed.institutionHoldingsTable, ONE_SHARD_PER_OWNER),
      institutionsDerivation,
      tableImporter('tenures', feed.managersTable, inShards(4)),
      tableImporter('tenures', feed.tenuresTable, inShards(16)),
      tableImporter('holdings', feed.holdingsTable, inShards(1024)),
      calendarImporter,
      fundsImporter,
      navImporter,
      researchDerivation,
    ],
  },
  intraday: {
    schedule: '*/5 9-15 * * 1-5',
    timeoutSeconds: 240,
    steps: [
      tableImporter('estimates', feed.estimatesTable, inShards(16)),
      estimatesDerivation,
      tableImporter('prices', feed.quotesTable, inShards(4)),
      quotesDerivation,
    ],
  },
  news: { schedule: '*/15 * * * *', timeoutSeconds: 780, steps: [newsImporter] },
};
