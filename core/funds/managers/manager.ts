import { epochDay, type IsoDate } from '../../common/dates';
import type { FundProfile } from '../fund';
import type { Curve } from '../../market/growth';
import { recordOf } from '../../common/collections/records';
import { sum, weightedMean } from '../../common/math/sum';
import type { Tenure } from './managerCurve';
import type { ScoreParts } from '../scores/measures';
import type { TenureReturns } from './tenureReturns';
import type { FundMetrics } from '../scores/fundMetrics';
import { LONGEST_WINDOW_FIRST, SCORE_PARTS, scoreOf, type PercentilesByWindow } from '../scores/scores';

/** What the feed's `managers` table says. Names repeat, so the id is the person. */
export interface ManagerProfile {
  id: string;
  name: string;
  company: string | null;
  careerStart: IsoDate | null;
}

/** A row of `market/managers`. */
export interface ManagerSummary extends Omit<ManagerProfile, 'careerStart'> {
  score: number | null;
  /** Years as a manager, of any fund. */
  tenureYears: number | null;
  /** The funds that they run now. */
  fundCount: number;
  marketDate: IsoDate;
}

export type ManagedFund = Pick<FundProfile, 'code' | 'name' | 'type'> &
  Pick<Tenure, 'from' | 'to'> & { isCurrent: boolean };

/** `managers/{id}` holds it with its curve packed. */
export interface Manager<Series = Curve> extends ManagerSummary {
  subScores: ScoreParts | null;
  /** Of the funds that they run now. */
  sizeBn: number | null;
  funds: ManagedFund[];
  tenureReturns: TenureReturns;
  curve: Series;
}

/** A manager before the curves are worked out. */
export type ScoredManager = Omit<Manager, 'curve' | 'tenureReturns'>;

/** A tenure with its fund. */
export type FundTenure = Tenure & { fund: FundMetrics };

const DAYS_PER_YEAR = 365.25;

/** Feeds often leave a tenure open when its fund ends, so nobody runs a silent fund. */
export function isCurrent({ from, to, fund }: FundTenure, marketDate: IsoDate): boolean {
  return !fund.isSilent && (from ?? '') <= marketDate && (to ?? marketDate) >= marketDate;
}

/** The fund's percentiles in its longest window that lies wholly inside the tenure. */
function ownParts({ from, fund }: FundTenure, percentiles: PercentilesByWindow): ScoreParts | undefined {
  const inside = LONGEST_WINDOW_FIRST.filter(
    (period) => from !== null && (fund.windows[period].start ?? -Infinity) >= epochDay(from),
  );
  return inside.flatMap((period) => percentiles[period].get(fund.facts.code) ?? [])[0];
}

function scoringOf(
  current: readonly FundTenure[],
  percentiles: PercentilesByWindow,
): Pick<Manager, 'score' | 'subScores'> {
  const rated = current.flatMap((tenure) => {
    const parts = ownParts(tenure, percentiles);
    return parts ? [{ parts, sizeBn: tenure.fund.facts.sizeBn ?? 0 }] : [];
  });
  const areAllSized = rated.every(({ sizeBn }) => sizeBn > 0);
  const meanOf = (valueOf: (parts: ScoreParts) => number | null): number | null =>
    weightedMean(
      rated,
      ({ parts }) => valueOf(parts),
      ({ sizeBn }) => (areAllSized ? sizeBn : 1),
    );
  const score = meanOf(scoreOf);
  if (score === null) return { score, subScores: null };
  return { score: Math.round(score), subScores: recordOf(SCORE_PARTS, (part) => meanOf((parts) => parts[part])) };
}

/** Cut to a tenth, so that a filter agrees with what is shown. */
export function yearsSince(start: IsoDate | undefined, marketDate: IsoDate): number | null {
  if (start === undefined) return null;
  return Math.max(0, Math.floor(((epochDay(marketDate) + 1 - epochDay(start)) / DAYS_PER_YEAR) * 10) / 10);
}

export function earliestStart(tenures: readonly Pick<Tenure, 'from'>[]): IsoDate | undefined {
  return tenures
    .flatMap(({ from }) => from ?? [])
    .sort()
    .at(0);
}

/** Vendors repeat a class's size for its dollar twin, so equal sizes in one family count once. */
function totalSizeBn(current: readonly FundTenure[]): number | null {
  const sizes = new Map(
    current.map(({ fund: { facts } }) => [`${facts.family ?? facts.code} ${facts.sizeBn}`, facts.sizeBn]),
  );
  const known = [...sizes.values()].filter((sizeBn) => sizeBn !== null);
  return known.length === 0 ? null : sum(known, Number);
}

export function managerOf(
  profile: ManagerProfile,
  tenures: readonly FundTenure[],
  percentiles: PercentilesByWindow,
  marketDate: IsoDate,
): ScoredManager {
  const { id, name, company } = profile;
  const current = tenures.filter((tenure) => isCurrent(tenure, marketDate));
  const funds = tenures
    .map((tenure) => ({
      code: tenure.fund.facts.code,
      name: tenure.fund.facts.name,
      type: tenure.fund.facts.type,
      from: tenure.from,
      to: tenure.to,
      isCurrent: current.includes(tenure),
    }))
    .sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent) || Number(a.code) - Number(b.code));
  return {
    id,
    name,
    company,
    ...scoringOf(current, percentiles),
    tenureYears: yearsSince(profile.careerStart ?? earliestStart(tenures), marketDate),
    sizeBn: totalSizeBn(current),
    fundCount: new Set(current.map((tenure) => tenure.fundCode)).size,
    marketDate,
    funds,
  };
}
