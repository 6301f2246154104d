import { groupBy } from '@/core/common/collections/groupBy';
import { packRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { institutionOf } from '@/core/funds/stocks/institution';
import { institutionHoldingsTable, institutionsTable } from '../feed/tables';
import type { Derivation, Derived } from './derivation';

export const institutionsDerivation: Derivation = {
  set: 'institutions',
  inputs: ['filings'],
  async derive(sources) {
    const reports = groupBy(await sources(institutionHoldingsTable), (row) => row.institutionId);
    const docs: Derived['docs'] = [];
    const summaries = (await sources(institutionsTable)).map((naming) => {
      const { holdings, ...summary } = institutionOf(naming, reports.get(naming.id) ?? []);
      docs.push([paths.institution(naming.id), { ...summary, holdings: packRows(holdings) }]);
      return summary;
    });
    return { docs: [...docs, [paths.institutions, { packed: packRows(summaries) }]] };
  },
};
