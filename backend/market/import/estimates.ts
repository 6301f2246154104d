import { z } from 'zod';
import { latestDate } from '@/core/common/dates';
import { groupBy } from '@/core/common/collections/groupBy';
import { packEstimates, unpackEstimates, type Estimate, type EstimateShardDoc } from '@/core/market/estimate';
import { E4, roundScaled } from '@/core/common/money';
import { estimateShardOf, paths } from '@/core/common/documents/paths';
import { readDocs } from '../../common/documents';
import * as cell from '../feed/cells';
import { readTable } from '../feed/csv';
import type { Importer } from './importer';

export const estimatesImporter: Importer = {
  set: 'estimates',
  tables: ['estimates'],
  dependsOn: () => 'changePct',

  newBatch({ db, today, report }) {
    const estimateRow = z.object({
      fundCode: cell.fundCode,
      date: cell.dateUpTo(today),
      nav: cell.nav,
      at: cell.instantUpTo(today),
      changePct: cell.orNull(cell.decimal(-100, 100)),
    });
    const estimates = new Map<string, Estimate>();

    return {
      take(file) {
        const { rows, badRows } = readTable(file, estimateRow);
        report.skip(badRows);
        for (const { row } of rows)
          estimates.set(row.fundCode, {
            date: row.date,
            navE4: roundScaled(row.nav, E4),
            atMs: row.at,
            changePct: row.changePct,
          });
        return rows.length;
      },

      async write() {
        const shards = [...groupBy([...estimates], ([code]) => paths.estimateShard(estimateShardOf(code)))];
        const stored = await readDocs<EstimateShardDoc>(
          db,
          shards.map(([path]) => path),
        );
        const commit = db.batch();
        shards.forEach(([path, entries], index) => {
          const before = stored[index];
          const after = packEstimates({ ...(before && unpackEstimates(before)), ...Object.fromEntries(entries) });
          if (after.packed !== before?.packed) commit.set(db.doc(path), after);
        });
        await commit.commit();
        return { latestDate: latestDate([...estimates.values()].map((estimate) => estimate.date)) };
      },
    };
  },
};
