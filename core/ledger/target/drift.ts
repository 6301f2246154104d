import { sum } from '../../common/math/sum';
import { totalWeightBp } from '../../portfolios/mix';
import type { ProjectedHolding } from './projection';

/** All three are fractions of the account. The first and the last are null while it is empty. */
export interface FundDrift {
  fundCode: string;
  actual: number | null;
  target: number;
  /** Actual minus target. */
  drift: number | null;
}

export function driftsOf(holdings: readonly ProjectedHolding[]): FundDrift[] {
  const [totalFen, totalBp] = [sum(holdings, ({ valueFen }) => valueFen), totalWeightBp(holdings)];
  return holdings.map(({ fundCode, weight, valueFen }) => {
    const [actual, target] = [totalFen === 0 ? null : valueFen / totalFen, weight && weight / totalBp];
    return { fundCode, actual, target, drift: actual === null ? null : actual - target };
  });
}

export function largestDrift(drifts: readonly FundDrift[]): number | null {
  const sizes = drifts.flatMap(({ drift }) => (drift === null ? [] : Math.abs(drift)));
  return sizes.length === 0 ? null : Math.max(...sizes);
}
