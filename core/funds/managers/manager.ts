import { epochDay, type IsoDate } from '../../common/dates';
import type { FundProfile } from '../fund';
import type { Curve } from '../../market/growth';
import { recordOf } from '../../common/collections/records';
import { weightedMean } from '../../common/math/sum';
import type { Tenure } from './managerCurve';
import type { ScoreParts } from '../scores/measures';
import { SCORE_PARTS, scoreOf } from '../scores/scores';
import { LONGEST_WINDOW_FIRST, type PercentilesByWindow, type FundMetrics } from '../scores/peerRankings';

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
  funds: ManagedFund[];
  curve: Series;
}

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
  const rated = current.flatMap((post) => {
    const parts = ownParts(post, percentiles);
    return parts ? [{ parts, sizeBn: post.fund.facts.sizeBn ?? 0 }] : [];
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

/** Years since the career began, or failing that the first dated tenure, cut to a tenth. */
function tenureYearsOf(
  { careerStart }: ManagerProfile,
  posts: readonly FundTenure[],
  marketDate: IsoDate,
): number | null {
  const start =
    careerStart ??
    posts
      .flatMap((post) => post.from ?? [])
      .sort()
      .at(0);
  if (start === undefined) return null;
  return Math.max(0, Math.floor(((epochDay(marketDate) + 1 - epochDay(start)) / DAYS_PER_YEAR) * 10) / 10);
}

export function managerOf(
  profile: ManagerProfile,
  posts: readonly FundTenure[],
  percentiles: PercentilesByWindow,
  marketDate: IsoDate,
): Omit<Manager, 'curve'> {
  const { id, name, company } = profile;
  const current = posts.filter((post) => isCurrent(post, marketDate));
  const funds = posts
    .map((post) => ({
      code: post.fund.facts.code,
      name: post.fund.facts.name,
      type: post.fund.facts.type,
      from: post.from,
      to: post.to,
      isCurrent: current.includes(post),
    }))
    .sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent) || Number(a.code) - Number(b.code));
  return {
    id,
    name,
    company,
    ...scoringOf(current, percentiles),
    tenureYears: tenureYearsOf(profile, posts, marketDate),
    fundCount: new Set(current.map((post) => post.fundCode)).size,
    marketDate,
    funds,
  };
}
