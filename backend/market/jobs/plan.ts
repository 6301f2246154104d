import type { DataSet } from '@/core/market/status';
import type { Derivation } from '../derive/derivation';
import { gaugesDerivation } from '../derive/gauges';
import { institutionsDerivation } from '../derive/institutions';
import { quotesDerivation } from '../derive/quotes';
import { researchDerivation } from '../derive/research';
import * as feed from '../feed/tables';
import { estimatesImporter } from '../import/estimates';
import { fundsImporter } from '../import/funds';
import type { Importer } from '../import/importer';
import { newsImporter } from '../import/news';
import { tablesImporter } from '../import/tables';

const indicesImporter: Importer = {
  ...tablesImporter('indices', feed.indicesTable, feed.indexDaysTable),
  dependsOn: (manifest) => manifest.benchmark ?? '',
};

/** Each job's steps, in order. The small sets come first, so that a long backfill of NAVs does not hold them up. */
export const JOBS = {
  nightly: [
    indicesImporter,
    tablesImporter('bondYields', feed.bondYieldsTable),
    gaugesDerivation,
    tablesImporter('filings', feed.institutionsTable, feed.institutionHoldingsTable),
    institutionsDerivation,
    tablesImporter('tenures', feed.managersTable, feed.tenuresTable),
    tablesImporter('holdings', feed.holdingsTable),
    fundsImporter,
    researchDerivation,
  ],
  intraday: [estimatesImporter, tablesImporter('prices', feed.quotesTable), quotesDerivation],
  news: [newsImporter],
} satisfies Record<string, (Importer | Derivation)[]>;

export type JobName = keyof typeof JOBS;

export function setsDerivedFrom(set: DataSet): DataSet[] {
  return Object.values(JOBS)
    .flat()
    .flatMap((step) => ('inputs' in step && step.inputs.includes(set) ? step.set : []));
}
