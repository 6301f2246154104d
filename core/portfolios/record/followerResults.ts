import { shanghaiDay } from '../../common/dates';
import { sum } from '../../common/math/sum';
import { tradingDayOnOrAfter, type Calendar } from '../../market/calendar';
import type { FundMarket } from '../../market/dealing';
import { growthBetween } from '../../market/growth';
import { mixOf } from '../portfolio';
import type { FollowedPeriod } from '../simulation/afterFees';
import { rebalanceTo, unpackFollower } from '../simulation/follower';
import { growthOf, type LogEntry, type Replay } from './replayLog';
import { isReplaced, type LogMarket } from './timing';

/** Each is a share of the portfolio's value. */
export interface CostEstimate {
  sold: number;
  sellFees: number;
  buyFees: number;
}

/** By each rebalance's `seq`: the return after fees until the next entry, less that of the old holdings left alone. */
export function addedByRebalances(
  { curve: { days }, periods }: Replay,
  followed: readonly FollowedPeriod[],
  market: LogMarket,
): Record<string, number> {
  const added = periods.flatMap(({ seq, start, end, mix }, place) => {
    if (place === 0 || mix.length === 0) return [];
    const [{ cost, endAmounts }, oldAmounts] = [followed[place], followed[place - 1].endAmounts];
    const leftAlone = periods[place - 1].mix.map(
      ({ fundCode }, fund) => oldAmounts[fund] * growthBetween(growthOf(market, fundCode), days[start], days[end]),
    );
    return [[seq, (sum(endAmounts, Number) - sum(leftAlone, Number)) / cost.valueBefore] as const];
  });
  return Object.fromEntries(added);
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
  const follower = unpackFollower(followerLots);
  const days = entries.map(({ at }) => shanghaiDay(at) + 1).map((day) => tradingDayOnOrAfter(calendar, day) ?? day);
  const costs = entries.flatMap(({ after }, place) =>
    isReplaced(days, place + 1) ? [] : rebalanceTo(follower, mixOf(after), days[place], markets),
  );
  const { valueBefore, sold, sellFees, buyFees } = costs[costs.length - 1];
  return { sold: sold / valueBefore, sellFees: sellFees / valueBefore, buyFees: buyFees / valueBefore };
}
