import { isIsoDate, latestDate, plusMonths, type IsoDate } from '../../common/dates';
import { isFundCode } from '../../funds/fund';
import { E2 } from '../../common/money';
import { readTypedNumber, type NumberError } from '../../common/typedNumber';
import { REBALANCE_RULES, type BacktestRequest, type DateRange, type RebalanceRule } from './backtest';
import { equalWeightsBp, MAX_FUNDS_IN_MIX, totalWeightBp, WHOLE_BP, type Mix } from '../mix';

export interface WeightEntry {
  fundCode: string;
  percent: string;
}

/** The backtest form, as typed. A date is null until the user sets it, and follows the funds' history meanwhile. */
export interface BacktestEntry {
  weights: WeightEntry[];
  from: string | null;
  to: string | null;
  rebalance: RebalanceRule;
}

/** A backtest as a route's parameters, with its mix as "000001:60,000002:40". */
export type BacktestLink = Partial<Record<'mix' | 'from' | 'to' | 'rebalance', string>>;

const DEFAULT_MONTHS = 36;

function percentText(weightBp: number): string {
  return String(weightBp / E2);
}

export function weightEntriesOf(mix: Mix): WeightEntry[] {
  return mix.map(({ fundCode, weight }) => ({ fundCode, percent: percentText(weight) }));
}

export function mixParamOf(mix: Mix): string {
  return mix.map(({ fundCode, weight }) => `${fundCode}:${percentText(weight)}`).join();
}

export function linkOf({ mix, from, to, rebalance }: BacktestRequest): BacktestLink {
  return { mix: mixParamOf(mix), from, to, rebalance };
}

export function entryOfLink({ mix = '', from, to, rebalance }: BacktestLink): BacktestEntry {
  const pairs = mix
    .split(',')
    .map((pair) => pair.split(':'))
    .filter(([code]) => isFundCode(code));
  const percents = new Map(pairs.map(([code, percent = '']) => [code, percent]));
  return {
    weights: [...percents].slice(0, MAX_FUNDS_IN_MIX).map(([fundCode, percent]) => ({ fundCode, percent })),
    from: from ?? null,
    to: to ?? null,
    rebalance: REBALANCE_RULES.find((rule) => rule === rebalance) ?? 'none',
  };
}

export function weightError({ percent }: WeightEntry): NumberError | 'zero' | undefined {
  const { scaled, error } = readTypedNumber(percent, 2, 'percent');
  return scaled === 0 ? 'zero' : error;
}

/** A weight that cannot be read counts as none, which no backtest accepts. */
export function mixOfEntry(weights: readonly WeightEntry[]): Mix {
  return weights.map(({ fundCode, percent }) => ({
    fundCode,
    weight: readTypedNumber(percent, 2, 'percent').scaled ?? 0,
  }));
}

export function withEqualWeights(weights: readonly Pick<WeightEntry, 'fundCode'>[]): WeightEntry[] {
  return equalWeightsBp(weights.length).map((weightBp, index) => ({
    fundCode: weights[index].fundCode,
    percent: percentText(weightBp),
  }));
}

function isEven(weights: readonly WeightEntry[]): boolean {
  return withEqualWeights(weights).every(({ percent }, index) => percent === weights[index].percent);
}

/** An even mix stays even. Weights that the user has set stay as they are, and the new fund gets what is left. */
export function withFund(weights: readonly WeightEntry[], fundCode: string): WeightEntry[] {
  if (isEven(weights)) return withEqualWeights([...weights, { fundCode }]);
  const leftBp = WHOLE_BP - totalWeightBp(mixOfEntry(weights));
  return [...weights, { fundCode, percent: leftBp > 0 ? percentText(leftBp) : '' }];
}

export function withoutFund(weights: readonly WeightEntry[], fundCode: string): WeightEntry[] {
  const others = weights.filter((weight) => weight.fundCode !== fundCode);
  return isEven(weights) ? withEqualWeights(others) : others;
}

/** Dates that the user has not set are the last three years of the common history, or as many as it has. */
export function rangeOfEntry(
  entry: Pick<BacktestEntry, 'from' | 'to'>,
  common: DateRange | null,
  today: IsoDate,
): DateRange {
  const to = entry.to ?? common?.to ?? today;
  const usualFrom = plusMonths(isIsoDate(to) ? to : today, -DEFAULT_MONTHS);
  return { from: entry.from ?? latestDate([usualFrom, common?.from]) ?? usualFrom, to };
}

/** Null while a date cannot be read. */
export function requestOfEntry(entry: BacktestEntry, range: DateRange): BacktestRequest | null {
  return isIsoDate(range.from) && isIsoDate(range.to)
    ? { ...range, mix: mixOfEntry(entry.weights), rebalance: entry.rebalance }
    : null;
}
