import type { EpochDay, IsoDate } from '../../common/dates';
import { groupBy } from '../../common/collections/groupBy';
import type { Calendar } from '../../market/calendar';
import { fundFigures, periodStart } from '../figures';
import {
  PERIOD_MONTHS,
  RETURN_PERIODS,
  RISK_PERIODS,
  type FundFigures,
  type FundProfile,
  type ReturnPeriod,
  type RiskPeriod,
} from '../fund';
import type { Curve } from '../../market/growth';
import type { NavSeries } from '../../market/navSeries';
import { recordOf } from '../../common/collections/records';
import { indexAtOrBefore } from '../../common/collections/sorted';
import { measuresOf, type ScoreParts } from './measures';
import { percentilesByType, scoreOf, STOCK_PICKING_TYPES } from './scores';

/** The little that comparing funds needs of one, so that its series can be let go. */
export interface FundMetrics {
  facts: FundProfile & FundFigures;
  isSilent: boolean;
  windows: Record<RiskPeriod, { start: EpochDay | null; measures: ScoreParts | null }>;
}

export interface MarketFacts {
  calendar: Calendar;
  marketDate: IsoDate;
  benchmark: Curve | null;
}

/** Where a fund stands among those of its type. */
export interface PeerRanking {
  /** A whole number, so that a filter on it agrees with what is shown. */
  score: number | null;
  scoreParts: ScoreParts | null;
  /** The window that it was scored on, or why it is not rated. */
  scoreBasis: RiskPeriod | 'tooYoung' | 'tooFewPeers' | 'silent';
  ranks: Record<ReturnPeriod, { rank: number; of: number } | null>;
}

export type PercentilesByWindow = Record<RiskPeriod, Map<string, ScoreParts>>;

export const LONGEST_WINDOW_FIRST = ['3y', '1y'] as const;

/** Nothing here may depend on the market date or on other funds, since it is kept until the fund's own NAVs change. */
export function fundMetricsOf(
  profile: FundProfile,
  series: NavSeries,
  growth: Curve,
  { calendar, benchmark }: Omit<MarketFacts, 'marketDate'>,
): Omit<FundMetrics, 'isSilent'> {
  const figures = fundFigures(growth, series, calendar);
  const yardstick = STOCK_PICKING_TYPES.includes(profile.type) ? benchmark : null;
  const windows = recordOf(RISK_PERIODS, (period) => ({
    start: periodStart(growth, PERIOD_MONTHS[period]),
    measures: measuresOf(growth, calendar, PERIOD_MONTHS[period], yardstick),
  }));
  return { facts: { ...profile, ...figures }, windows };
}

export function percentilesOf(funds: readonly FundMetrics[]): PercentilesByWindow {
  const live = funds.filter((fund) => !fund.isSilent);
  return recordOf(RISK_PERIODS, (period) =>
    percentilesByType(
      live.flatMap(
        ({
          facts: { code, type },
          windows: {
            [period]: { measures },
          },
        }) => (measures ? [{ code, type, measures }] : []),
      ),
    ),
  );
}

function scoringOf(fund: FundMetrics, percentiles: PercentilesByWindow): Omit<PeerRanking, 'ranks'> {
  for (const period of LONGEST_WINDOW_FIRST) {
    const parts = percentiles[period].get(fund.facts.code);
    if (parts) return { score: Math.round(scoreOf(parts) ?? 0), scoreParts: parts, scoreBasis: period };
  }
  const reason = fund.windows['1y'].measures ? 'tooFewPeers' : 'tooYoung';
  return { score: null, scoreParts: null, scoreBasis: fund.isSilent ? 'silent' : reason };
}

/** Funds with equal returns share a rank. */
export function peerRankingsOf(
  funds: readonly FundMetrics[],
  percentiles: PercentilesByWindow,
): (FundProfile & FundFigures & PeerRanking)[] {
  return [...groupBy(funds, (fund) => fund.facts.type).values()].flatMap((peers) => {
    const rankedReturn = (fund: FundMetrics, period: ReturnPeriod): number | null =>
      fund.isSilent ? null : fund.facts[`return${period}`];
    const ascending = recordOf(RETURN_PERIODS, (period) =>
      Float64Array.from(peers.flatMap((fund) => rankedReturn(fund, period) ?? [])).sort(),
    );
    return peers.map((fund) => {
      const ranks = recordOf(RETURN_PERIODS, (period) => {
        const [own, all] = [rankedReturn(fund, period), ascending[period]];
        return own === null ? null : { rank: all.length - indexAtOrBefore(all, own), of: all.length };
      });
      return { ...fund.facts, ...scoringOf(fund, percentiles), ranks };
    });
  });
}
