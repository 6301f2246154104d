import type { FearGreed } from '@/core/market/gauges/fearGreed';
import type { StockBond } from '@/core/market/gauges/stockBond';
import type { IndexHistory, IndexValuation } from '@/core/market/gauges/valuation';
import { unpackCurve, type PackedCurve } from '@/core/market/packedCurve';
import type { Quote } from '@/core/market/quote';
import { paths } from '@/core/common/documents/paths';
import { mapValues } from '@/core/common/collections/records';
import { CACHE_RANK } from './cache';
import { listDoc, oneDoc, PRICES_FRESH_MS } from './oneDoc';
import type { Resource } from './resource';

export const quotesResource = listDoc<Quote>(paths.quotes, CACHE_RANK.essential, PRICES_FRESH_MS);
export const valuationsResource = listDoc<IndexValuation>(paths.valuations, CACHE_RANK.essential, PRICES_FRESH_MS);

export const fearGreedResource = oneDoc(
  paths.fearGreed,
  CACHE_RANK.essential,
  PRICES_FRESH_MS,
  (doc: FearGreed<PackedCurve>): FearGreed => ({ ...doc, fearGreed: unpackCurve(doc.fearGreed) }),
);

export const stockBondResource = oneDoc(
  paths.stockBond,
  CACHE_RANK.essential,
  PRICES_FRESH_MS,
  (doc: StockBond<PackedCurve>): StockBond => mapValues(doc, unpackCurve),
);

export function indexResource(code: string): Resource<IndexHistory | null> {
  return oneDoc(paths.index(code), CACHE_RANK.browsed, PRICES_FRESH_MS, (doc: IndexHistory<PackedCurve>) => ({
    ...doc,
    curves: mapValues(doc.curves, unpackCurve),
  }));
}
