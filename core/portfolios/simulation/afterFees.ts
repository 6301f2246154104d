import { sum } from '../../common/math/sum';
import type { TradingCurve } from '../../market/growth';
import { followerValue, lacksFees, newFollower, rebalanceTo, type Follower, type RebalanceCost } from './follower';
import { addHoldings, type HoldingPeriod, type Simulation } from './simulation';

/** What following a portfolio costs. */
export interface TradingCosts {
  /** All the buying and selling fees, as a share of the money first put in. */
  feesPaid: number;
  /** The share of the portfolio that each rebalance sold, added up. */
  turnover: number;
  /** The funds for which the feed lacks a buying rate or a selling schedule. What is missing is not charged. */
  codesWithoutFees: string[];
}

export interface FollowedPeriod extends RebalanceCost {
  /** Each fund's value just before the trades. */
  heldBefore: [fundCode: string, value: number][];
  endValue: number;
}

export interface AfterFees extends TradingCosts {
  return: number;
  /** Starts at the 1 yuan paid in, so that the first buying fee counts. Each later day is after its trades. */
  curve: TradingCurve;
  periods: FollowedPeriod[];
  /** On the last day. */
  follower: Follower;
}

function growHoldings({ holdings }: Follower, { start, end, mix, growths }: HoldingPeriod): void {
  mix.forEach(({ fundCode }, fund) => {
    const holding = holdings.get(fundCode);
    if (!holding) return;
    const ratio = growths[fund][end - start] / growths[fund][0];
    holding.unitPrice *= ratio;
    holding.value *= ratio;
  });
}

/** What a follower of a backtest or a live portfolio would have, who put in 1 yuan and paid every fee. */
export function afterFeesOf({ curve: { days }, periods, markets }: Simulation): AfterFees {
  const follower = newFollower(1);
  const values = new Float64Array(days.length);
  const followed = periods.map((period): FollowedPeriod => {
    const heldBefore = [...follower.holdings].map(([code, { value }]): [string, number] => [code, value]);
    const cost = rebalanceTo(follower, period.mix, days[period.start], markets);
    values[period.start] = period.start === 0 ? 1 : followerValue(follower);
    const amounts = period.mix.map(({ fundCode }) => follower.holdings.get(fundCode)?.value ?? 0);
    addHoldings(values, period, amounts);
    growHoldings(follower, period);
    return { ...cost, heldBefore, endValue: followerValue(follower) };
  });
  const rebalances = followed.filter((_, place) => periods[place].mix.length > 0);
  const traded = [...follower.cashFlows.keys()].flatMap((code) => markets.get(code) ?? []);
  return {
    return: followerValue(follower) - 1,
    curve: { days, values },
    feesPaid: sum(followed, ({ sellFees, buyFees }) => sellFees + buyFees),
    turnover: sum(rebalances, ({ sold, valueBefore }) => sold / valueBefore),
    codesWithoutFees: traded.filter(lacksFees).map(({ fund }) => fund.code),
    periods: followed,
    follower,
  };
}

/** What each fund made after its fees, as a share of the money first put in. They add up to the return after fees. */
export function contributionsOf({ holdings, cashFlows }: Follower): Record<string, number> {
  return Object.fromEntries([...cashFlows].map(([code, cash]) => [code, cash + (holdings.get(code)?.value ?? 0)]));
}
