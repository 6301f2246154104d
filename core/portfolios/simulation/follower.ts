import type { EpochDay } from '../../common/dates';
import { sum } from '../../common/math/sum';
import { E8 } from '../../common/money';
import { discountedRateE8, sellRateE8 } from '../../funds/fees';
import { daysHeld, takeOldestUnits, type Lot } from '../../ledger/accounting/lots';
import type { FundMarket } from '../../market/dealing';
import type { Mix } from '../mix';
import { targetAmounts } from './simulation';

/** Its units are not rounded. Payouts raise their price, and so stay in their lot. */
export interface FollowerHolding {
  lots: Lot[];
  unitPrice: number;
  value: number;
}

/** An imagined investor who copies every trade of a portfolio, and pays the funds' fees for it. */
export interface Follower {
  cash: number;
  holdings: Map<string, FollowerHolding>;
  /** Cash received less cash paid, by fund. */
  cashFlows: Map<string, number>;
}

export interface RebalanceCost {
  valueBefore: number;
  sold: number;
  sellFees: number;
  buyFees: number;
}

type Markets = ReadonlyMap<string, FundMarket>;

export function newFollower(cash: number, holdings = new Map<string, FollowerHolding>()): Follower {
  return { cash, holdings, cashFlows: new Map() };
}

export function followerValue({ cash, holdings }: Follower): number {
  return cash + sum([...holdings.values()], ({ value }) => value);
}

/** What a payment buys, at a tenth of the fund's list rate. */
export function lessBuyFee(market: FundMarket | undefined, paid: number): number {
  return paid / (1 + discountedRateE8(market?.fund.terms.buyRateE8 ?? 0) / E8);
}

export function lacksFees({ fund: { terms } }: FundMarket): boolean {
  return terms.buyRateE8 === null || terms.sellSchedule === null;
}

function unitsChargedAsFee(market: FundMarket | undefined, soldLots: readonly Lot[], day: EpochDay): number {
  const schedule = market?.fund.terms.sellSchedule;
  return schedule ? sum(soldLots, (lot) => lot.unitsE2 * sellRateE8(schedule, daysHeld(market, lot, day))) / E8 : 0;
}

function addCash(follower: Follower, fundCode: string, amount: number): void {
  follower.cash += amount;
  follower.cashFlows.set(fundCode, (follower.cashFlows.get(fundCode) ?? 0) + amount);
}

/** Sells each excess, oldest lots first, and shares the cash among the shortfalls in proportion. */
export function rebalanceTo(follower: Follower, mix: Mix, day: EpochDay, markets: Markets): RebalanceCost {
  const { holdings } = follower;
  const cost = { valueBefore: followerValue(follower), sold: 0, sellFees: 0, buyFees: 0 };
  const targets = targetAmounts(mix, cost.valueBefore);
  const codes = mix.map(({ fundCode }) => fundCode);

  holdings.forEach((holding, code) => {
    const target = targets[codes.indexOf(code)] ?? 0;
    const excess = holding.value - target;
    if (excess <= 0) return;
    const soldLots = takeOldestUnits(holding.lots, excess / holding.unitPrice);
    const fee = holding.unitPrice * unitsChargedAsFee(markets.get(code), soldLots, day);
    holding.value = target;
    if (target === 0) holdings.delete(code);
    addCash(follower, code, excess - fee);
    cost.sold += excess;
    cost.sellFees += fee;
  });

  const shortfalls = codes.map((code, place) => targets[place] - (holdings.get(code)?.value ?? 0));
  const cashPerShortfall = follower.cash / sum(shortfalls, Number);
  codes.forEach((code, place) => {
    if (shortfalls[place] <= 0) return;
    const paid = shortfalls[place] * cashPerShortfall;
    const bought = lessBuyFee(markets.get(code), paid);
    const holding = holdings.get(code) ?? { lots: [], unitPrice: 1, value: 0 };
    holding.lots.push({ day, unitsE2: bought / holding.unitPrice });
    holding.value += bought;
    holdings.set(code, holding);
    addCash(follower, code, -paid);
    cost.buyFees += paid - bought;
  });
  return cost;
}

type PackedHolding = [fundCode: string, lots: [day: EpochDay, value: number][]];

/** A follower's lots as JSON, which Firestore holds as one unindexed string. */
export function packFollower({ holdings }: Follower): string {
  const packed = [...holdings].map(([code, { lots, unitPrice }]): PackedHolding => [
    code,
    lots.map((lot) => [lot.day, lot.unitsE2 * unitPrice]),
  ]);
  return JSON.stringify(packed);
}

/** A follower who holds nothing yet has 1 yuan to put in. */
export function unpackFollower(packed: string): Follower {
  const holdings = (JSON.parse(packed) as PackedHolding[]).map(([code, values]): [string, FollowerHolding] => {
    const lots = values.map(([day, unitsE2]) => ({ day, unitsE2 }));
    return [code, { lots, unitPrice: 1, value: sum(lots, (lot) => lot.unitsE2) }];
  });
  return newFollower(holdings.length === 0 ? 1 : 0, new Map(holdings));
}
