import { E2, E8, roundScaled, YUAN } from '../common/money';

export const BUY_STATUSES = ['open', 'limited', 'closed', 'exchange'] as const;

export type BuyStatus = (typeof BUY_STATUSES)[number];

/** The terms on which a fund is bought and sold, as the feed's `funds` table states them. */
export interface StatedTerms {
  buyFeePct: number | null;
  /** Rates from a number of days held on: `0:1.5;7:0.5;30:0`. */
  sellFeePct: string | null;
  lockDays: number | null;
  buyStatus: BuyStatus | null;
  currency: string | null;
}

export interface SellFeeStep {
  fromDays: number;
  rateE8: number;
}

/** The same terms, ready for arithmetic. A rate or a schedule is null when the feed has none. */
export interface FundTerms {
  buyRateE8: number | null;
  /** Ascending, from 0 days. */
  sellSchedule: SellFeeStep[] | null;
  lockDays: number;
  buyStatus: BuyStatus | null;
  currency: string;
}

export function rateE8Of(percent: number): number {
  return roundScaled(percent, E8 / E2);
}

export function sellScheduleOf(sellFeePct: string): SellFeeStep[] {
  return sellFeePct.split(';').map((step) => {
    const [fromDays, percent] = step.split(':').map(Number);
    return { fromDays, rateE8: rateE8Of(percent) };
  });
}

export function termsOf({
  buyFeePct = null,
  sellFeePct,
  lockDays,
  buyStatus,
  currency,
}: Partial<StatedTerms>): FundTerms {
  return {
    buyRateE8: buyFeePct === null ? null : rateE8Of(buyFeePct),
    sellSchedule: sellFeePct ? sellScheduleOf(sellFeePct) : null,
    lockDays: lockDays ?? 0,
    buyStatus: buyStatus ?? null,
    currency: currency ?? YUAN,
  };
}
