import { groupBy } from '@/core/common/collections/groupBy';
import { packRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { institutionOf } from '@/core/funds/stocks/institution';
import { institutionHoldingsTable, institutionsTable } from '../feed/tables';
import type { Derivation } from './derivation';
import type { PublicDoc } from './publisher';

export const institutionsDerivation: Derivation = {
  set: 'institutions',
  tables: [institutionsTable, institutionHoldingsTable],
  async derive({ sources, publisher }) {
    const reports = groupBy(await sources.rows(institutionHoldingsTable), (row) => row.institutionId);
    const docs: PublicDoc[] = [];
    const summaries = (await sources.rows(institutionsTable)).map((naming) => {
      const { holdings, ...summary } = institutionOf(naming, reports.get(naming.id) ?? []);
      docs.push([paths.institution(naming.id), { ...summary, holdings: packRows(holdings) }]);
      return summary;
    });
    await publisher.publish([...docs, [paths.institutions, { packed: packRows(summaries) }]]);
  },
};
