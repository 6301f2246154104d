import { groupBy } from '@/core/common/collections/groupBy';
import { recordOf } from '@/core/common/collections/records';
import { epochDay } from '@/core/common/dates';
import { indexGrowthOf, type Benchmark } from '@/core/market/benchmark';
import { VALUATION_MEASURES, type IndexCurves } from '@/core/market/gauges/valuation';
import { curveOf, type Curve } from '@/core/market/growth';
import { indexDaysTable } from '../feed/tables';
import type { Sources } from '../sources/sources';
import { readIndexNames } from './indexNames';

/** A curve for each column of a dated table, without the days on which it is blank. */
export function indexCurvesOf<Column extends string>(
  rows: ({ date: string } & Record<Column, number | null>)[],
  columns: readonly Column[],
): Record<Column, Curve> {
  const days = rows.map((row) => epochDay(row.date));
  return recordOf(columns, (column) => curveOf(days, (_, row) => rows[row][column]));
}

/** Every index that has closes and is not withdrawn. */
export async function readIndices(sources: Sources): Promise<(Benchmark & { curves: IndexCurves })[]> {
  const { nameOf, isWithdrawn } = await readIndexNames(sources);
  const indexDays = (await sources.rows(indexDaysTable)).filter((row) => !isWithdrawn(row.indexCode));
  return [...groupBy(indexDays, (row) => row.indexCode)].map(([code, rows]) => {
    const curves = indexCurvesOf(rows, ['close', 'totalReturnClose', 'turnoverBn', ...VALUATION_MEASURES]);
    return { code, name: nameOf(code), ...indexGrowthOf(curves), curves };
  });
}
