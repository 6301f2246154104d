import { HOUR_MS } from '@/core/common/dates';
import { unpackRows, type RowsDoc } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import type { Institution, InstitutionHolding, InstitutionSummary } from '@/core/funds/stocks/institution';
import type { Manager, ManagerSummary } from '@/core/funds/managers/manager';
import { managerOfDocs, type ManagerDoc, type ManagerFiguresRow } from '@/core/funds/managers/managerDocs';
import type { Holder, StockSummary } from '@/core/funds/stocks/stocks';
import { RANK } from '../market/cache';
import { fetchRow, fetchWholeDoc, listDoc, oneDoc } from '../market/oneDoc';
import { defineResource, type Resource } from '../market/resource';

export const managersResource = listDoc<ManagerSummary>(paths.managers, RANK.lists, HOUR_MS);
export const stocksResource = listDoc<StockSummary>(paths.stocks, RANK.lists, HOUR_MS);
export const institutionsResource = listDoc<InstitutionSummary>(paths.institutions, RANK.browsed, HOUR_MS);

export function managerResource(id: string): Resource<Manager | null> {
  return defineResource<Manager | null, [ManagerDoc | null, (ManagerFiguresRow | null)?]>({
    name: paths.manager(id),
    rank: RANK.browsed,
    freshMs: HOUR_MS,
    fetch: () =>
      Promise.all([
        fetchWholeDoc<ManagerDoc>(paths.manager(id)),
        fetchRow<ManagerFiguresRow>(paths.managerFigures(id), (row) => row.id === id),
      ]),
    decode: ([doc, figures]) => doc && managerOfDocs(doc, figures),
  });
}

export function holdersResource(
  code: string,
  page: number,
): Resource<{ stock: StockSummary; holders: Holder[] } | null> {
  return oneDoc(
    paths.stockHolders(code, page),
    RANK.browsed,
    HOUR_MS,
    ({ packed, ...stock }: StockSummary & RowsDoc) => ({ stock, holders: unpackRows<Holder>(packed) }),
  );
}

export function institutionResource(id: string): Resource<Institution | null> {
  return oneDoc(paths.institution(id), RANK.browsed, HOUR_MS, (doc: Institution<string>) => ({
    ...doc,
    holdings: unpackRows<InstitutionHolding>(doc.holdings),
  }));
}
