import { shanghaiDay, type EpochDay } from '../../common/dates';
import { tradingDayOnOrAfter, type Calendar } from '../../market/calendar';
import type { FundMarket } from '../../market/dealing';
import { mixOf } from '../portfolio';
import type { FollowedPeriod } from '../simulation/afterFees';
import { rebalanceTo, unpackFollower } from '../simulation/follower';
import { navRowOn } from './navRow';
import { growthValues, type LogEntry, type Replay } from './replayLog';
import { isReplaced, type FundGrowth, type LogMarket } from './timing';

/** Each is a share of the portfolio's value. */
export interface CostEstimate {
  sold: number;
  sellFees: number;
  buyFees: number;
}

/** What 1 yuan in a fund becomes from one day to another. An unknown code is cash, as is a fund until its first NAV. */
function growthIfKept(market: FundGrowth | undefined, from: EpochDay, to: EpochDay): number {
  if (!market) return 1;
  const { days } = market.fund.series;
  const firstRow = Math.max(0, navRowOn(days, from));
  const lastRow = navRowOn(days, to);
  if (lastRow <= firstRow) return 1;
  const values = growthValues(market, days[firstRow], days[lastRow]);
  return values[lastRow] / values[firstRow];
}

/** By each rebalance's `seq`: the return after fees until the next entry, less that of the old holdings left alone. */
export function addedByRebalances(
  { curve: { days }, periods }: Replay,
  followed: readonly FollowedPeriod[],
  market: LogMarket,
): Record<string, number> {
  const added: Record<string, number> = {};
  periods.forEach(({ seq, start, end, mix }, place) => {
    if (place === 0 || mix.length === 0) return;
    const { cost, endAmounts } = followed[place];
    const oldAmounts = followed[place - 1].endAmounts;
    const leftAlone = periods[place - 1].mix.reduce(
      (total, { fundCode }, fund) =>
        total + oldAmounts[fund] * growthIfKept(market.funds.get(fundCode), days[start], days[end]),
      0,
    );
    added[seq] = (endAmounts.reduce((total, amount) => total + amount) - leftAlone) / cost.valueBefore;
  });
  return added;
}

/**
 * What the last of some entries will cost a follower, at the latest NAVs. None of them has taken effect yet, and each is
 * expected to on its next trading day.
 */
export function estimateCost(
  followerLots: string,
  entries: readonly LogEntry[],
  calendar: Calendar,
  markets: ReadonlyMap<string, FundMarket>,
): CostEstimate {
  const follower = unpackFollower(followerLots, markets);
  const days = entries.map(({ at }) => shanghaiDay(at) + 1).map((day) => tradingDayOnOrAfter(calendar, day) ?? day);
  const costs = entries.flatMap(({ after }, place) =>
    isReplaced(days, place + 1) ? [] : rebalanceTo(follower, mixOf(after), days[place]),
  );
  const { valueBefore, sold, sellFees, buyFees } = costs[costs.length - 1];
  return { sold: sold / valueBefore, sellFees: sellFees / valueBefore, buyFees: buyFees / valueBefore };
}
