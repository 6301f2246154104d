import { latestDate } from '@/core/common/dates';
import { fearGreedOf, type FearGreed } from '@/core/market/gauges/fearGreed';
import { stockBondOf, type StockBond } from '@/core/market/gauges/stockBond';
import { latestValuation, valuationCurves, type IndexHistory } from '@/core/market/gauges/valuation';
import { packBenchmark, type Benchmark, type MarketBenchmark } from '@/core/market/benchmark';
import { lastDateOf, type Curve } from '@/core/market/growth';
import { packCurve, type PackedCurve } from '@/core/market/packedCurve';
import { packRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { mapValues } from '@/core/common/collections/records';
import { bondYieldsTable, indexDaysTable, indicesTable } from '../feed/tables';
import type { Sources } from '../sources/sources';
import { setLatestDate } from '../status';
import type { Derivation } from './derivation';
import { indexCurvesOf, readIndices } from './indices';
import type { PublicDoc } from './publisher';

export interface Gauges {
  indices: IndexHistory[];
  benchmarks: Benchmark[];
  bondYields: Curve;
  /** Null when the feed has no closes for its benchmark. */
  market: { benchmark: MarketBenchmark; fearGreed: FearGreed; stockBond: StockBond } | null;
}

export async function gaugesFrom(sources: Sources, benchmarkCode: string | undefined): Promise<Gauges> {
  const bondYields = indexCurvesOf(await sources.rows(bondYieldsTable), ['bond10y']).bond10y;
  const all = await readIndices(sources);

  const indices = all.map(({ code, name, curves }) => ({ code, name, curves: valuationCurves(curves) }));
  const benchmark = all.find(({ code }) => code === benchmarkCode);
  if (!benchmark) return { indices, benchmarks: all, bondYields, market: null };
  const market = {
    benchmark: { ...benchmark, closes: benchmark.curves.close },
    fearGreed: fearGreedOf({ benchmark: benchmark.curves, indices: all.map(({ curves }) => curves), bondYields }),
    stockBond: stockBondOf(benchmark.curves, bondYields),
  };
  return { indices, benchmarks: all, bondYields, market };
}

/** Three more decimals than a screen shows, so that rounding twice gives what rounding once would. */
function packed(curve: Curve): PackedCurve {
  return packCurve(curve, 5);
}

function marketDocs({ benchmark, fearGreed, stockBond }: NonNullable<Gauges['market']>): PublicDoc[] {
  const docs: PublicDoc[] = [
    [paths.benchmark, { ...packBenchmark(benchmark), closes: packCurve(benchmark.closes, 4) }],
  ];
  if (fearGreed.fearGreed.days.length > 0)
    docs.push([paths.fearGreed, { ...fearGreed, fearGreed: packCurve(fearGreed.fearGreed, 0) }]);
  if (stockBond.spread.days.length > 0) docs.push([paths.stockBond, mapValues(stockBond, packed)]);
  return docs;
}

export const gaugesDerivation: Derivation = {
  set: 'gauges',
  tables: [indicesTable, indexDaysTable, bondYieldsTable],
  otherInputs: ({ manifest }) => manifest.benchmark,
  async derive(context) {
    const { indices, benchmarks, bondYields, market } = await gaugesFrom(context.sources, context.manifest.benchmark);
    const histories = indices.map((index): PublicDoc => [
      paths.index(index.code),
      { ...index, curves: mapValues(index.curves, packed) },
    ]);
    await context.publisher.publish([
      ...(market ? marketDocs(market) : []),
      [paths.valuations, { packed: packRows(indices.map(latestValuation)) }],
      ...histories,
      ...benchmarks.map((index): PublicDoc => [paths.indexBenchmark(index.code), packBenchmark(index)]),
    ]);
    await setLatestDate('indices', latestDate(indices.map(({ curves }) => lastDateOf(curves.close))), context);
    await setLatestDate('bondYields', lastDateOf(bondYields), context);
  },
};
