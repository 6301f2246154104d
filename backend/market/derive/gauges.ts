import { epochDay, latestDate } from '@/core/common/dates';
import { fearGreedOf, type FearGreed } from '@/core/market/gauges/fearGreed';
import { stockBondOf, type StockBond } from '@/core/market/gauges/stockBond';
import {
  latestValuation,
  VALUATION_MEASURES,
  valuationCurves,
  type IndexHistory,
} from '@/core/market/gauges/valuation';
import { groupBy } from '@/core/common/collections/groupBy';
import type { Benchmark } from '@/core/market/benchmark';
import { curveOf, lastDateOf, type Curve } from '@/core/market/growth';
import { packCurve, type PackedCurve } from '@/core/market/packedCurve';
import { packRows } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { mapValues, recordOf } from '@/core/common/collections/records';
import { bondYieldsTable, indexDaysTable, indicesTable } from '../feed/tables';
import type { Sources } from '../sources/sources';
import { setLatestDate } from '../status';
import type { Derivation } from './derivation';
import { readIndexNames } from './indexNames';
import type { PublicDoc } from './publisher';

export interface Gauges {
  indices: IndexHistory[];
  bondYields: Curve;
  /** Null when the feed has no closes for its benchmark. */
  market: { benchmark: Benchmark; fearGreed: FearGreed; stockBond: StockBond } | null;
}

function curvesOf<Column extends string>(
  rows: ({ date: string } & Record<Column, number | null>)[],
  columns: readonly Column[],
): Record<Column, Curve> {
  const days = rows.map((row) => epochDay(row.date));
  return recordOf(columns, (column) => curveOf(days, (_, row) => rows[row][column]));
}

export async function gaugesFrom(sources: Sources, benchmarkCode: string | undefined): Promise<Gauges> {
  const { nameOf, isWithdrawn } = await readIndexNames(sources);
  const bondYields = curvesOf(await sources.rows(bondYieldsTable), ['bond10y']).bond10y;
  const indexDays = (await sources.rows(indexDaysTable)).filter((row) => !isWithdrawn(row.indexCode));
  const all = [...groupBy(indexDays, (row) => row.indexCode)].map(([code, rows]) => ({
    naming: { code, name: nameOf(code) },
    curves: curvesOf(rows, ['close', 'turnoverBn', ...VALUATION_MEASURES]),
  }));

  const indices = all.map(({ naming, curves }) => ({ ...naming, curves: valuationCurves(curves) }));
  const benchmark = all.find(({ naming }) => naming.code === benchmarkCode);
  if (!benchmark) return { indices, bondYields, market: null };
  const market = {
    benchmark: { ...benchmark.naming, closes: benchmark.curves.close },
    fearGreed: fearGreedOf({ benchmark: benchmark.curves, indices: all.map(({ curves }) => curves), bondYields }),
    stockBond: stockBondOf(benchmark.curves, bondYields),
  };
  return { indices, bondYields, market };
}

/** Three more decimals than a screen shows, so that rounding twice gives what rounding once would. */
function packed(curve: Curve): PackedCurve {
  return packCurve(curve, 5);
}

function marketDocs({ benchmark, fearGreed, stockBond }: NonNullable<Gauges['market']>): PublicDoc[] {
  const docs: PublicDoc[] = [[paths.benchmark, { ...benchmark, closes: packCurve(benchmark.closes, 4) }]];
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
    const { indices, bondYields, market } = await gaugesFrom(context.sources, context.manifest.benchmark);
    const histories = indices.map((index): PublicDoc => [
      paths.index(index.code),
      { ...index, curves: mapValues(index.curves, packed) },
    ]);
    await context.publisher.publish([
      ...(market ? marketDocs(market) : []),
      [paths.valuations, { packed: packRows(indices.map(latestValuation)) }],
      ...histories,
    ]);
    await setLatestDate('indices', latestDate(indices.map(({ curves }) => lastDateOf(curves.close))), context);
    await setLatestDate('bondYields', lastDateOf(bondYields), context);
  },
};
