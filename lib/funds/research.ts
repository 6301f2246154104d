import { HOUR_MS } from '@/core/common/dates';
import { unpackRows, type RowsDoc } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import type { Institution, InstitutionHolding, InstitutionSummary } from '@/core/funds/stocks/institution';
import type { Manager, ManagerSummary } from '@/core/funds/managers/manager';
import { managerOfDocs, type ManagerDoc, type ManagerFiguresRow } from '@/core/funds/managers/managerDocs';
import type { FundDoc } from '@/core/funds/fundDocs';
import type { IndexFund } from '@/core/funds/indexFunds';
import { peerGroupId, type PeerAverageDoc, type PeerGroupKey } from '@/core/funds/scores/peers';
import type { Holder, StockHolding, StockSummary } from '@/core/funds/stocks/stocks';
import type { Curve } from '@/core/market/growth';
import { joinCurves } from '@/core/market/joinCurves';
import { unpackCurve } from '@/core/market/packedCurve';
import { CACHE_RANK } from '../market/cache';
import { fetchRow, fetchWholeDoc, listDoc, oneDoc, PRICES_FRESH_MS } from '../market/oneDoc';
import { defineResource, type Resource } from '../market/resource';
import { withImportCheck } from '../market/status';

export const managersResource = listDoc<ManagerSummary>(paths.managers, CACHE_RANK.lists, HOUR_MS);
export const stocksResource = listDoc<StockSummary>(paths.stocks, CACHE_RANK.lists, HOUR_MS);
export const institutionsResource = listDoc<InstitutionSummary>(paths.institutions, CACHE_RANK.browsed, HOUR_MS);

export function managerResource(id: string): Resource<Manager | null> {
  return defineResource<Manager | null, [ManagerDoc | null, (ManagerFiguresRow | null)?]>({
    name: paths.manager(id),
    rank: CACHE_RANK.browsed,
    freshMs: HOUR_MS,
    fetch: () =>
      withImportCheck([
        fetchWholeDoc<ManagerDoc>(paths.manager(id)),
        fetchRow<ManagerFiguresRow>(paths.managerFigures(id), (row) => row.id === id),
      ]),
    decode: ([doc, figures]) => doc && managerOfDocs(doc, figures),
  });
}

export function peerAverageResource(group: PeerGroupKey): Resource<Curve | null> {
  const id = peerGroupId(group);
  const partPaths = [paths.peerAverage(id, 'settled'), paths.peerAverage(id, 'recent')];
  return defineResource<Curve | null, (PeerAverageDoc | null)[]>({
    name: partPaths[0],
    rank: CACHE_RANK.browsed,
    freshMs: PRICES_FRESH_MS,
    fetch: () => Promise.all(partPaths.map((path) => fetchWholeDoc<PeerAverageDoc>(path))),
    decode: ([settled, recent]) =>
      settled && recent && joinCurves(unpackCurve(settled.curve), unpackCurve(recent.curve)),
  });
}

/** One read, where the whole fund takes two. */
export function topHoldingsResource(code: string): Resource<StockHolding[]> {
  return defineResource<StockHolding[], [StockHolding[]]>({
    name: `topHoldings/${code}`,
    rank: CACHE_RANK.browsed,
    freshMs: HOUR_MS,
    fetch: async () => [(await fetchWholeDoc<FundDoc>(paths.fund(code)))?.topHoldings ?? []],
    decode: ([holdings]) => holdings,
  });
}

export function indexFundsResource(indexCode: string): Resource<IndexFund[] | null> {
  return listDoc(paths.indexFunds(indexCode), CACHE_RANK.browsed, HOUR_MS);
}

export function holdersResource(
  code: string,
  page: number,
): Resource<{ stock: StockSummary; holders: Holder[] } | null> {
  return oneDoc(
    paths.stockHolders(code, page),
    CACHE_RANK.browsed,
    HOUR_MS,
    ({ packed, ...stock }: StockSummary & RowsDoc) => ({ stock, holders: unpackRows<Holder>(packed) }),
  );
}

export function institutionResource(id: string): Resource<Institution | null> {
  return oneDoc(paths.institution(id), CACHE_RANK.browsed, HOUR_MS, (doc: Institution<string>) => ({
    ...doc,
    holdings: unpackRows<InstitutionHolding>(doc.holdings),
  }));
}
