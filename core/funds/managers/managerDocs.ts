import type { IsoDate } from '../../common/dates';
import { joinCurves } from '../../market/joinCurves';
import { unpackCurve, type PackedCurve } from '../../market/packedCurve';
import type { Manager } from './manager';

type DailyField = 'score' | 'subScores' | 'tenureYears' | 'sizeBn' | 'tenureReturns' | 'marketDate';

/** `managers/{id}`: what seldom changes. Its curve runs up to `settledDate`, which moves once a month. */
export interface ManagerDoc extends Omit<Manager<PackedCurve>, DailyField> {
  settledDate: IsoDate;
}

/** A row of `managerFigures/{shard}`: what moves with every import of NAVs. */
export interface ManagerFiguresRow extends Pick<Manager, 'id' | DailyField> {
  recentCurve: PackedCurve;
}

/** A document that a release up to 0.2.1 stored has its figures and its whole curve in it, and no row. */
export function managerOfDocs(
  { settledDate, curve, ...doc }: ManagerDoc,
  row: ManagerFiguresRow | null | undefined,
): Manager {
  const settled = {
    score: null,
    subScores: null,
    tenureYears: null,
    sizeBn: null,
    tenureReturns: {},
    marketDate: settledDate,
    ...doc,
    curve: unpackCurve(curve),
  };
  if (!row) return settled;
  const { recentCurve, ...figures } = row;
  return { ...settled, ...figures, curve: joinCurves(settled.curve, unpackCurve(recentCurve)) };
}
