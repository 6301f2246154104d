import { mulDiv, YUAN, type Fen } from '../common/money';
import { sum } from '../common/math/sum';
import type { FundMarket } from '../market/dealing';

export const MAX_FUNDS_IN_MIX = 10;
export const WHOLE_BP = 10_000;

/** Lets three thirds be typed as 33.33 each. */
const TOTAL_TOLERANCE_BP = 1;

export interface PortfolioPosition {
  fundCode: string;
  /** Whole basis points. */
  weight: number;
}

export type Mix = readonly PortfolioPosition[];

export type MixError =
  | { kind: 'fundCount' }
  | { kind: 'repeatedFund'; fundCode: string }
  | { kind: 'weightNotPositive'; fundCode: string }
  | { kind: 'weightTotal'; totalBp: number };

/** Names a fund that is not in the currency of the others. */
export interface CurrencyError {
  kind: 'mixedCurrencies';
  fundCode: string;
  name: string;
  currency: string;
  otherCurrency: string;
}

export function currencyError(markets: readonly FundMarket[]): CurrencyError | null {
  const funds = markets.map(({ fund }) => ({ fundCode: fund.code, name: fund.name, currency: fund.terms.currency }));
  const foreign = funds.find(({ currency }) => currency !== YUAN);
  const other = foreign && funds.find(({ currency }) => currency !== foreign.currency);
  return other ? { kind: 'mixedCurrencies', ...foreign, otherCurrency: other.currency } : null;
}

export function totalWeightBp(mix: Mix): number {
  return sum(mix, (position) => position.weight);
}

export function mixError(mix: Mix): MixError | null {
  if (mix.length === 0 || mix.length > MAX_FUNDS_IN_MIX) return { kind: 'fundCount' };
  const codes = mix.map((position) => position.fundCode);
  const repeated = codes.find((code, index) => codes.indexOf(code) < index);
  if (repeated !== undefined) return { kind: 'repeatedFund', fundCode: repeated };
  const weightless = mix.find(({ weight }) => !Number.isInteger(weight) || weight <= 0);
  if (weightless) return { kind: 'weightNotPositive', fundCode: weightless.fundCode };
  const totalBp = totalWeightBp(mix);
  return Math.abs(totalBp - WHOLE_BP) > TOTAL_TOLERANCE_BP ? { kind: 'weightTotal', totalBp } : null;
}

/** Equal weights that total exactly 100%: the first funds take the odd basis points. */
export function equalWeightsBp(count: number): number[] {
  return Array.from({ length: count }, (_, index) => Math.floor(WHOLE_BP / count) + (index < WHOLE_BP % count ? 1 : 0));
}

/** The ten heaviest of any weights, scaled to whole basis points that total exactly 100%. */
export function roundedMix(weights: Mix): Mix {
  const heaviest = [...weights].sort((a, b) => b.weight - a.weight).slice(0, MAX_FUNDS_IN_MIX);
  const firstBp = (count: number): number =>
    Math.round((WHOLE_BP * totalWeightBp(heaviest.slice(0, count))) / totalWeightBp(heaviest));
  return heaviest
    .map(({ fundCode }, index) => ({ fundCode, weight: firstBp(index + 1) - firstBp(index) }))
    .filter(({ weight }) => weight > 0);
}

/** Splits an amount by the mix's weights. Running totals are rounded, so the parts add up exactly. */
export function splitAmountFen(mix: Mix, sumFen: Fen): Fen[] {
  const firstFen = (count: number): Fen => mulDiv(sumFen, totalWeightBp(mix.slice(0, count)), totalWeightBp(mix));
  return mix.map((_, index) => firstFen(index + 1) - firstFen(index));
}
