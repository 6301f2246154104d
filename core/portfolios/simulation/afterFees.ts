import { sum } from '../../common/math/sum';
import type { TradingCurve } from '../../market/growth';
import {
  followerValue,
  lacksFees,
  newFollower,
  rebalanceTo,
  type Follower,
  type FollowerHolding,
  type RebalanceCost,
} from './follower';
import { addHoldings, growthAfter, type HoldingPeriod, type Simulation } from './simulation';

/** What following a portfolio costs. */
export interface TradingCosts {
  /** All the buying and selling fees, as a share of the money first put in. */
  feesPaid: number;
  /** The share of the portfolio that each rebalance sold, added up. */
  turnover: number;
  /** The funds for which the feed lacks a buying rate or a selling schedule. What is missing is not charged. */
  codesWithoutFees: string[];
}

export interface FollowedPeriod {
  /** Of the trades at its start. */
  cost: RebalanceCost;
  /** The value of each fund of its mix at its end, before the next trades. */
  endAmounts: number[];
}

export interface AfterFees extends TradingCosts {
  return: number;
  /** Starts at the 1 yuan paid in, so that the first buying fee counts. Each later day is after its trades. */
  curve: TradingCurve;
  periods: FollowedPeriod[];
  /** On the last day. */
  follower: Follower;
}

function growHoldings(holdings: readonly FollowerHolding[], { start, end, growths }: HoldingPeriod): void {
  holdings.forEach((holding, fund) => {
    const ratio = growthAfter(growths[fund], end - start);
    holding.unitPrice *= ratio;
    holding.value *= ratio;
  });
}

function amountsOf({ holdings }: Follower): number[] {
  return holdings.map(({ value }) => value);
}

/** What a follower of a backtest or a live portfolio would have, who put in 1 yuan and paid every fee. */
export function afterFeesOf({ curve: { days }, periods, markets }: Simulation): AfterFees {
  const follower = newFollower(markets);
  const values = new Float64Array(days.length);
  const followed = periods.map((period): FollowedPeriod => {
    const cost = rebalanceTo(follower, period.mix, days[period.start]);
    values[period.start] = period.start === 0 ? 1 : cost.valueBefore - cost.sellFees - cost.buyFees;
    addHoldings(values, period, amountsOf(follower));
    growHoldings(follower.holdings, period);
    return { cost, endAmounts: amountsOf(follower) };
  });
  const rebalances = followed.filter((_, place) => periods[place].mix.length > 0);
  const traded = [...follower.traded.values()].flatMap(({ market }) => market ?? []);
  return {
    return: followerValue(follower) - 1,
    curve: { days, values },
    feesPaid: sum(followed, ({ cost }) => cost.sellFees + cost.buyFees),
    turnover: sum(rebalances, ({ cost }) => cost.sold / cost.valueBefore),
    codesWithoutFees: traded.filter(lacksFees).map(({ fund }) => fund.code),
    periods: followed,
    follower,
  };
}

/** What each fund made after its fees, as a share of the money first put in. They add up to the return after fees. */
export function contributionsOf({ traded }: Follower): Record<string, number> {
  return Object.fromEntries([...traded.values()].map(({ fundCode, cashFlow, value }) => [fundCode, cashFlow + value]));
}
