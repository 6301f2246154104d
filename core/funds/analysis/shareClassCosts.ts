import { E8, mulDiv, YUAN, type Fen } from '../../common/money';
import { discountedRateE8, sellRateE8 } from '../fees';
import type { FundProfile } from '../fund';
import { rateE8Of, termsOf, type SellFeeStep } from '../terms';

export type ShareClassFees = Pick<
  FundProfile,
  'code' | 'name' | 'buyFeePct' | 'sellFeePct' | 'yearlyFeePct' | 'buyStatus'
>;

/** A class whose three fees are all known. The buying rate is what the platform charges. */
export interface PricedClass extends ShareClassFees {
  buyRateE8: number;
  sellSchedule: SellFeeStep[];
  yearlyRateE8: number;
}

/** One class is the cheapest from so many days held, up to and including `toDays`, or for good when that is null. */
export interface CheapestRange {
  shareClass: PricedClass;
  fromDays: number;
  toDays: number | null;
}

const DAYS_PER_YEAR = 365;
export const MAX_HOLDING_DAYS = 10 * DAYS_PER_YEAR;

/** The classes of a family that could be bought in place of this one. */
export function alternativesTo(own: FundProfile, family: readonly FundProfile[]): ShareClassFees[] {
  return family
    .filter(({ code, currency }) => code !== own.code && (currency ?? YUAN) === (own.currency ?? YUAN))
    .map(({ code, name, buyFeePct, sellFeePct, yearlyFeePct, buyStatus }) => ({
      code,
      name,
      buyFeePct,
      sellFeePct,
      yearlyFeePct,
      buyStatus,
    }));
}

/** Null when the feed lacks any of its fees. */
export function pricedClassOf(fees: ShareClassFees, buyFeeShareBp?: number): PricedClass | null {
  const { buyRateE8, sellSchedule } = termsOf(fees);
  if (buyRateE8 === null || sellSchedule === null || fees.yearlyFeePct === null) return null;
  const yearlyRateE8 = rateE8Of(fees.yearlyFeePct);
  return { ...fees, buyRateE8: discountedRateE8(buyRateE8, buyFeeShareBp), sellSchedule, yearlyRateE8 };
}

/** Buying rate + selling rate + yearly fee × days / 365. */
export function holdingRateE8({ buyRateE8, sellSchedule, yearlyRateE8 }: PricedClass, daysHeld: number): number {
  return buyRateE8 + sellRateE8(sellSchedule, daysHeld) + mulDiv(yearlyRateE8, daysHeld, DAYS_PER_YEAR);
}

export function holdingCostFen(shareClass: PricedClass, amountFen: Fen, daysHeld: number): Fen {
  return mulDiv(amountFen, holdingRateE8(shareClass, daysHeld), E8);
}

/** Which class is cheapest for each holding time. Selling fees fall in steps, so the lead can change more than once. */
export function cheapestRanges(classes: readonly PricedClass[]): CheapestRange[] {
  const ranges: CheapestRange[] = [];
  for (let days = 1; days <= MAX_HOLDING_DAYS; days++) {
    const current = ranges.at(-1);
    const cheapest = classes.reduce(
      (best, other) => (holdingRateE8(other, days) < holdingRateE8(best, days) ? other : best),
      current?.shareClass ?? classes[0],
    );
    if (cheapest === current?.shareClass) continue;
    if (current) current.toDays = days - 1;
    ranges.push({ shareClass: cheapest, fromDays: days, toDays: null });
  }
  return ranges;
}
