import { groupBy } from '@/core/common/collections/groupBy';
import { latestDate } from '@/core/common/dates';
import { estimateShardOf, paths } from '@/core/common/documents/paths';
import { E4, roundScaled } from '@/core/common/money';
import { packEstimates, type Estimate } from '@/core/market/estimate';
import { estimatesTable } from '../feed/tables';
import { setLatestDate } from '../status';
import type { Derivation } from './derivation';

export const estimatesDerivation: Derivation = {
  set: 'estimates',
  // Releases up to 0.2.1 kept the hashes of files under the set's own name.
  name: 'estimateShards',
  tables: [estimatesTable],
  async derive(context) {
    const rows = await context.sources.rows(estimatesTable);
    const estimates = rows.map(({ fundCode, date, nav, at, changePct }): [string, Estimate] => [
      fundCode,
      { date, navE4: roundScaled(nav, E4), atMs: at, changePct },
    ]);
    const byPath = groupBy(estimates, ([code]) => paths.estimateShard(estimateShardOf(code)));
    await context.publisher.publish([...byPath].map(([path, own]) => [path, packEstimates(Object.fromEntries(own))]));
    await setLatestDate('estimates', latestDate(rows.map(({ date }) => date)), context);
  },
};
