import type { EpochDay } from '../dates';

/** Money paid in is negative. */
export interface CashFlow {
  day: EpochDay;
  amount: number;
}

const DAYS_PER_YEAR = 365;
const MAX_STEPS = 50;

/** Newton's method squares its error at each step, so after a step this small the rest is below 1e-12. */
const LAST_STEP = 1e-7;

/**
 * The yearly rate at which the flows break even, or null if none is found. Newton's method runs on ln(1 + rate),
 * and on the log of received over paid: that is nearly a straight line, so even a crash takes only a few steps.
 */
export function irrOf(flows: readonly CashFlow[]): number | null {
  const lastDay = flows.at(-1)?.day ?? 0;
  let logRate = 0;
  for (let steps = 0; steps < MAX_STEPS; steps++) {
    let [received, paid, receivedYears, paidYears] = [0, 0, 0, 0];
    for (let index = 0; index < flows.length; index++) {
      const years = (lastDay - flows[index].day) / DAYS_PER_YEAR;
      const grown = flows[index].amount * Math.exp(logRate * years);
      if (grown > 0) {
        received += grown;
        receivedYears += grown * years;
      } else {
        paid -= grown;
        paidYears -= grown * years;
      }
    }
    const step = Math.log(received / paid) / (paidYears / paid - receivedYears / received);
    logRate += step;
    if (!Number.isFinite(step) || !Number.isFinite(Math.expm1(logRate))) return null;
    if (Math.abs(step) < LAST_STEP) return Math.expm1(logRate);
  }
  return null;
}
