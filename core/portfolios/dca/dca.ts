import { epochDay, isoDate, plusMonths, type EpochDay, type IsoDate } from '../../common/dates';
import { tradingDaysBetween } from '../../market/calendar';
import { dealingFor, lastOrderDayBefore, type FundMarket } from '../../market/dealing';
import { periodDays } from '../../funds/figures';
import { growthCurve, valueOn, valuesOn, type Curve } from '../../market/growth';
import type { Fen } from '../../common/money';
import type { DateRange } from '../backtest/backtest';
import { irrOf } from '../../common/math/irr';
import { lessBuyFee } from '../simulation/follower';

export const FREQUENCIES = ['weekly', 'biweekly', 'monthly'] as const;

export type Frequency = (typeof FREQUENCIES)[number];

export interface DcaPlan extends DateRange {
  amountFen: Fen;
  every: Frequency;
}

export type DcaError =
  | { kind: 'noHistory' | 'endNotAfterStart' | 'noBuys' | 'alwaysExpensive' }
  | { kind: 'startsBeforeHistory' | 'startsAfterHistory'; date: IsoDate };

/** What one way of putting the money in came to. */
export interface DcaResult {
  buyDays: EpochDay[];
  investedFen: Fen;
  finalValueFen: Fen;
  return: number;
  irr: number | null;
  /** The lowest that value ÷ invested so far − 1 has been. */
  worstReturn: number;
  afterFees: { return: number; finalValueFen: Fen; feesFen: Fen };
  /** In fen, on each trading day up to the one that the plan is valued on. */
  curves: Record<'value' | 'valueAfterFees' | 'invested', Curve>;
}

export interface Dca extends DcaResult {
  /** The same total, all put in on the first instalment's day. */
  lumpSum: DcaResult;
  /** For a plan by valuation, the same plan with a fixed amount. */
  plain: DcaResult | null;
}

export type DcaOutcome = { dca: Dca; error?: undefined } | { dca?: undefined; error: DcaError };

interface Buy {
  day: EpochDay;
  amountFen: number;
}

const VALUATION_STEPS = [
  { underPercentile: 20, multiple: 2 },
  { underPercentile: 40, multiple: 1.5 },
  { underPercentile: 60, multiple: 1 },
  { underPercentile: 80, multiple: 0.5 },
];

/** A QDII fund's latest NAV can be this many trading days old, today included, without being late. */
const MAX_NAV_LAG_DAYS = 3;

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

/** The buy day's own percentile is not known until its close, which is after the order. */
function valuationMultiple(pePercentiles: Curve, buyDay: EpochDay): number {
  const percentile = valueOn(pePercentiles, buyDay - 1);
  if (percentile === null) return 1;
  return VALUATION_STEPS.find(({ underPercentile }) => percentile < underPercentile)?.multiple ?? 0;
}

function errorOf({ from, to }: DcaPlan, { fund: { series }, calendar }: FundMarket): DcaError | null {
  if (series.days.length === 0) return { kind: 'noHistory' };
  const [first, last] = [Math.max(series.days[0], calendar[0]), series.days[series.days.length - 1]].map(isoDate);
  if (from < first) return { kind: 'startsBeforeHistory', date: first };
  if (from > last) return { kind: 'startsAfterHistory', date: last };
  return to <= from ? { kind: 'endNotAfterStart' } : null;
}

function simulate(buys: readonly Buy[], { days, values: prices }: Curve, market: FundMarket): DcaResult {
  const [value, invested] = [new Float64Array(days.length), new Float64Array(days.length)];
  let [units, investedFen, next, lowestRatio] = [0, 0, 0, 1];
  for (let row = 0; row < days.length; row++) {
    for (; buys[next]?.day === days[row]; next++) {
      units += buys[next].amountFen / prices[row];
      investedFen += buys[next].amountFen;
    }
    value[row] = units * prices[row];
    invested[row] = investedFen;
    if (value[row] < lowestRatio * investedFen) lowestRatio = value[row] / investedFen;
  }

  const finalValue = value[days.length - 1];
  const payments = buys.map(({ day, amountFen }) => ({ day, amount: -amountFen }));
  // Every instalment pays the same rate and nothing is sold, so fees take the same share of each day's value.
  const keptShare = lessBuyFee(market, 1);
  return {
    buyDays: buys.map(({ day }) => day),
    investedFen: Math.round(investedFen),
    finalValueFen: Math.round(finalValue),
    return: finalValue / investedFen - 1,
    irr: irrOf([...payments, { day: days[days.length - 1], amount: finalValue }]),
    worstReturn: lowestRatio - 1,
    afterFees: {
      return: (keptShare * finalValue) / investedFen - 1,
      finalValueFen: Math.round(keptShare * finalValue),
      feesFen: Math.round((1 - keptShare) * investedFen),
    },
    curves: {
      value: { days, values: value },
      valueAfterFees: { days, values: value.map((each) => keptShare * each) },
      invested: { days, values: invested },
    },
  };
}

/** With an index's PE percentiles, the plan is by valuation: it buys more when they are low. */
export function runDca(plan: DcaPlan, market: FundMarket, pePercentiles?: Curve): DcaOutcome {
  const error = errorOf(plan, market);
  if (error) return { error };
  const { amountFen } = plan;
  const fixedBuys = buyDaysOf(plan, market).map((day) => ({ day, amountFen }));
  if (fixedBuys.length === 0) return { error: { kind: 'noBuys' } };
  const buys = fixedBuys
    .map(({ day }) => ({ day, amountFen: amountFen * (pePercentiles ? valuationMultiple(pePercentiles, day) : 1) }))
    .filter((buy) => buy.amountFen > 0);
  if (buys.length === 0) return { error: { kind: 'alwaysExpensive' } };

  const days = periodDays(market.calendar, fixedBuys[0].day, lastOrderDayBefore(market, epochDay(plan.to) + 1));
  const prices = { days, values: valuesOn(growthCurve(market.fund.type, market.fund.series), days) };
  const result = simulate(buys, prices, market);
  const lumpSum = simulate([{ day: days[0], amountFen: result.investedFen }], prices, market);
  return { dca: { ...result, lumpSum, plain: pePercentiles ? simulate(fixedBuys, prices, market) : null } };
}

/** The fund's NAVs end before the plan does, and not merely because the latest are still to be published. */
export function stopsEarly({ to }: DcaPlan, { fund, calendar }: FundMarket, today: IsoDate): boolean {
  const [lastNavDay, endDay] = [fund.series.days[fund.series.days.length - 1], epochDay(to)];
  if (endDay > Math.max(lastNavDay, calendar[calendar.length - 1])) return true;
  const isLate = tradingDaysBetween(calendar, lastNavDay, Math.max(endDay, epochDay(today))) > MAX_NAV_LAG_DAYS;
  return isLate && tradingDaysBetween(calendar, lastNavDay, endDay) > 0;
}
