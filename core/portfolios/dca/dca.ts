import { epochDay, isoDate, plusMonths, type EpochDay, type IsoDate } from '../../common/dates';
import { dealingFor, lastOrderDayBefore, type FundMarket } from '../../market/dealing';
import { periodDays } from '../../funds/figures';
import { growthCurve, valuesOn, type Curve } from '../../market/growth';
import type { Fen } from '../../common/money';
import type { DateRange } from '../backtest/backtest';
import { irrOf } from '../../common/math/irr';

export const FREQUENCIES = ['weekly', 'biweekly', 'monthly'] as const;

export type Frequency = (typeof FREQUENCIES)[number];

export interface DcaPlan extends DateRange {
  amountFen: Fen;
  every: Frequency;
}

export type DcaError =
  | { kind: 'noHistory' | 'endNotAfterStart' | 'noBuys' }
  | { kind: 'startsBeforeHistory' | 'startsAfterHistory'; date: IsoDate };

export interface Dca {
  buyDays: EpochDay[];
  investedFen: Fen;
  finalValueFen: Fen;
  return: number;
  irr: number | null;
  /** The same total, all put in on the first buy's day. */
  lumpSum: { finalValueFen: Fen; return: number };
  /** In fen, on each trading day up to the one that the plan is valued on. */
  curves: { value: Curve; invested: Curve };
}

export type DcaOutcome = { dca: Dca; error?: undefined } | { dca?: undefined; error: DcaError };

/** Counted from the start each time, so that a short month does not drag later instalments off the 31st. */
export function plannedDay({ from, every }: Pick<DcaPlan, 'from' | 'every'>, instalment: number): EpochDay {
  if (every === 'monthly') return epochDay(plusMonths(from, instalment));
  return epochDay(from) + instalment * (every === 'weekly' ? 7 : 14);
}

function buyDaysOf(plan: DcaPlan, market: FundMarket): EpochDay[] {
  const endDay = epochDay(plan.to);
  const days: EpochDay[] = [];
  for (let planned = plannedDay(plan, 0); planned < endDay; planned = plannedDay(plan, days.length)) {
    const dealing = dealingFor(market, planned);
    if (!dealing || dealing.day > endDay) break;
    days.push(dealing.day);
  }
  return days;
}

function errorOf({ from, to }: DcaPlan, { fund: { series }, calendar }: FundMarket): DcaError | null {
  if (series.days.length === 0) return { kind: 'noHistory' };
  const [first, last] = [Math.max(series.days[0], calendar[0]), series.days[series.days.length - 1]].map(isoDate);
  if (from < first) return { kind: 'startsBeforeHistory', date: first };
  if (from > last) return { kind: 'startsAfterHistory', date: last };
  return to <= from ? { kind: 'endNotAfterStart' } : null;
}

function simulate({ amountFen, to }: DcaPlan, buyDays: EpochDay[], market: FundMarket): Dca {
  const lastDay = lastOrderDayBefore(market, epochDay(to) + 1);
  const days = periodDays(market.calendar, buyDays[0], lastDay);
  const prices = valuesOn(growthCurve(market.fund.type, market.fund.series), days);
  const [value, invested] = [new Float64Array(days.length), new Float64Array(days.length)];
  let units = 0;
  let buyCount = 0;
  for (let row = 0; row < days.length; row++) {
    for (; buyDays[buyCount] === days[row]; buyCount++) units += amountFen / prices[row];
    value[row] = units * prices[row];
    invested[row] = buyCount * amountFen;
  }

  const investedFen = buyCount * amountFen;
  const finalValue = value[days.length - 1];
  const lumpGrowth = prices[days.length - 1] / prices[0];
  return {
    buyDays,
    investedFen,
    finalValueFen: Math.round(finalValue),
    return: finalValue / investedFen - 1,
    irr: irrOf([...buyDays.map((day) => ({ day, amount: -amountFen })), { day: lastDay, amount: finalValue }]),
    lumpSum: { finalValueFen: Math.round(investedFen * lumpGrowth), return: lumpGrowth - 1 },
    curves: { value: { days, values: value }, invested: { days, values: invested } },
  };
}

export function runDca(plan: DcaPlan, market: FundMarket): DcaOutcome {
  const error = errorOf(plan, market);
  if (error) return { error };
  const buyDays = buyDaysOf(plan, market);
  return buyDays.length === 0 ? { error: { kind: 'noBuys' } } : { dca: simulate(plan, buyDays, market) };
}
