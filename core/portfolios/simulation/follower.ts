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
  fundCode: string;
  /** Undefined for an unknown code, which is cash. */
  market: FundMarket | undefined;
  lots: Lot[];
  unitPrice: number;
  value: number;
  /** Cash received less cash paid. */
  cashFlow: number;
}

type Markets = ReadonlyMap<string, FundMarket>;

/** An imagined investor who copies every trade of a portfolio, and pays the funds' fees for it. */
export interface Follower {
  markets: Markets;
  cash: number;
  /** The funds of the latest mix, in its order. */
  holdings: FollowerHolding[];
  /** Every fund that was ever held, by its code. */
  traded: Map<string, FollowerHolding>;
}

export interface RebalanceCost {
  valueBefore: number;
  sold: number;
  sellFees: number;
  buyFees: number;
}

/** Has 1 yuan to put in. */
export function newFollower(markets: Markets): Follower {
  return { markets, cash: 1, holdings: [], traded: new Map() };
}

export function followerValue({ cash, holdings }: Follower): number {
  return holdings.reduce((total, { value }) => total + value, cash);
}

/** What a payment buys, at a tenth of the fund's list rate. */
export function lessBuyFee(market: FundMarket | undefined, paid: number): number {
  return paid / (1 + discountedRateE8(market?.fund.terms.buyRateE8 ?? 0) / E8);
}

export function lacksFees({ fund: { terms } }: FundMarket): boolean {
  return terms.buyRateE8 === null || terms.sellSchedule === null;
}

function holdingOf({ traded, markets }: Follower, fundCode: string): FollowerHolding {
  const known = traded.get(fundCode);
  if (known) return known;
  const holding = { fundCode, market: markets.get(fundCode), lots: [], unitPrice: 1, value: 0, cashFlow: 0 };
  traded.set(fundCode, holding);
  return holding;
}

function sellFee({ market, unitPrice }: FollowerHolding, soldLots: readonly Lot[], day: EpochDay): number {
  const schedule = market?.fund.terms.sellSchedule;
  if (!schedule) return 0;
  let chargedUnitsE8 = 0;
  for (const lot of soldLots) chargedUnitsE8 += lot.unitsE2 * sellRateE8(schedule, daysHeld(market, lot, day));
  return (unitPrice * chargedUnitsE8) / E8;
}

function sellDownTo(holding: FollowerHolding, target: number, day: EpochDay, cost: RebalanceCost): void {
  const { lots, value, unitPrice } = holding;
  const excess = value - target;
  if (excess <= 0) return;
  if (target === 0) holding.lots = [];
  const fee = sellFee(holding, target === 0 ? lots : takeOldestUnits(lots, excess / unitPrice), day);
  holding.value = target;
  holding.cashFlow += excess - fee;
  cost.sold += excess;
  cost.sellFees += fee;
}

function buy(holding: FollowerHolding, paid: number, day: EpochDay, cost: RebalanceCost): void {
  const bought = lessBuyFee(holding.market, paid);
  holding.lots.push({ day, unitsE2: bought / holding.unitPrice });
  holding.value += bought;
  holding.cashFlow -= paid;
  cost.buyFees += paid - bought;
}

/** Sells each excess, oldest lots first, and shares the cash among the shortfalls in proportion. */
export function rebalanceTo(follower: Follower, mix: Mix, day: EpochDay): RebalanceCost {
  const cost = { valueBefore: followerValue(follower), sold: 0, sellFees: 0, buyFees: 0 };
  const targets = targetAmounts(mix, cost.valueBefore);
  const wanted = mix.map(({ fundCode }) => holdingOf(follower, fundCode));
  for (const holding of follower.holdings) {
    const place = wanted.indexOf(holding);
    sellDownTo(holding, place < 0 ? 0 : targets[place], day, cost);
  }

  const cash = follower.cash + cost.sold - cost.sellFees;
  const totalShortfall = wanted.reduce((total, { value }, place) => total + (targets[place] - value), 0);
  wanted.forEach((holding, place) => {
    const shortfall = targets[place] - holding.value;
    if (shortfall > 0) buy(holding, (cash * shortfall) / totalShortfall, day, cost);
  });
  follower.cash = totalShortfall > 0 ? 0 : cash;
  follower.holdings = wanted;
  return cost;
}

type PackedHolding = [fundCode: string, lots: [day: EpochDay, value: number][]];

/** A follower's lots as JSON, which Firestore holds as one unindexed string. */
export function packFollower({ holdings }: Follower): string {
  const packed = holdings.map(({ fundCode, lots, unitPrice }): PackedHolding => [
    fundCode,
    lots.map((lot) => [lot.day, lot.unitsE2 * unitPrice]),
  ]);
  return JSON.stringify(packed);
}

export function unpackFollower(packed: string, markets: Markets): Follower {
  const follower = newFollower(markets);
  const holdings = (JSON.parse(packed) as PackedHolding[]).map(([fundCode, values]) => {
    const holding = holdingOf(follower, fundCode);
    holding.lots = values.map(([day, unitsE2]) => ({ day, unitsE2 }));
    holding.value = sum(holding.lots, (lot) => lot.unitsE2);
    return holding;
  });
  return holdings.length === 0 ? follower : { ...follower, cash: 0, holdings };
}
