import { epochDay, isoDate, periodStartsBetween, type EpochDay, type IsoDate } from '../../common/dates';
import type { Calendar } from '../../market/calendar';
import { growthCurve, onTradingDays, type TradingCurve } from '../../market/growth';
import type { FundSeries } from '../../market/navSeries';
import { MIN_DAILY_VALUES, performanceOf, type Performance } from '../../market/risk';
import { indexAtOrAfter, indexAtOrBefore } from '../../common/collections/sorted';
import { holdMix } from '../holdMix';
import { mixError, type Mix, type MixError } from '../mix';

export const REBALANCE_RULES = ['none', 'quarterly', 'yearly'] as const;

export type RebalanceRule = (typeof REBALANCE_RULES)[number];

export const MIN_BACKTEST_DAYS = 30;

export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export interface BacktestSettings extends DateRange {
  rebalance: RebalanceRule;
}

export interface BacktestRequest extends BacktestSettings {
  mix: Mix;
}

/** A fund's growth on trading days. It is computed once, when the fund is picked, and used for every run. */
export interface TestableFund {
  /** Its first and last NAV dates; null when it has none. */
  history: DateRange | null;
  growth: TradingCurve;
}

export type BacktestError =
  | MixError
  | { kind: 'noHistory'; fundCode: string }
  | { kind: 'noCommonHistory' }
  | { kind: 'rangeTooShort' }
  | { kind: 'outsideHistory'; common: DateRange };

export interface Backtest {
  performance: Performance;
  /** The worth of 1 yuan put in on the first trading day. */
  curve: TradingCurve;
}

export type BacktestOutcome =
  { backtest: Backtest; error?: undefined } | { backtest?: undefined; error: BacktestError };

export function testableFund({ type, series }: Pick<FundSeries, 'type' | 'series'>, calendar: Calendar): TestableFund {
  const growth = onTradingDays(growthCurve(type, series), calendar);
  if (growth.days.length === 0) return { history: null, growth };
  // Outside the calendar nobody knows which days traded, so that part of a history cannot be tested.
  const firstDay = Math.max(series.days[0], calendar[0]);
  const lastDay = Math.min(series.days[series.days.length - 1], calendar[calendar.length - 1]);
  return { history: { from: isoDate(firstDay), to: isoDate(lastDay) }, growth };
}

function isLongEnough({ from, to }: DateRange): boolean {
  return epochDay(to) - epochDay(from) >= MIN_BACKTEST_DAYS;
}

/** The dates that all the funds' histories cover, or null when they share too few for a backtest. */
export function commonHistory(funds: readonly TestableFund[]): DateRange | null {
  const histories = funds.flatMap((fund) => fund.history ?? []);
  if (histories.length === 0 || histories.length < funds.length) return null;
  const common = histories.reduce((a, b) => ({
    from: a.from > b.from ? a.from : b.from,
    to: a.to < b.to ? a.to : b.to,
  }));
  return isLongEnough(common) ? common : null;
}

function rangeError(request: BacktestRequest, funds: readonly TestableFund[]): BacktestError | null {
  const unpriced = request.mix.find((_, index) => funds[index].history === null);
  if (unpriced) return { kind: 'noHistory', fundCode: unpriced.fundCode };
  const common = commonHistory(funds);
  if (!common) return { kind: 'noCommonHistory' };
  if (!isLongEnough(request)) return { kind: 'rangeTooShort' };
  return request.from < common.from || request.to > common.to ? { kind: 'outsideHistory', common } : null;
}

/** The index of each rebalance day, and then of the last day. Weights drift between them. */
function periodEnds(days: readonly EpochDay[], rule: RebalanceRule): number[] {
  const last = days.length - 1;
  const starts = rule === 'none' ? [] : periodStartsBetween(days[0], days[last], rule === 'yearly' ? 12 : 3);
  return [...starts.map((start) => indexAtOrAfter(days, start)), last];
}

function mixValues(request: BacktestRequest, funds: readonly TestableFund[], days: readonly EpochDay[]): Float64Array {
  const growths = funds.map(({ growth }) => growth.values.subarray(indexAtOrAfter(growth.days, days[0])));
  const values = new Float64Array(days.length);
  values[0] = 1;
  let start = 0;
  for (const end of periodEnds(days, request.rebalance)) {
    holdMix(values, request.mix, growths, start, end);
    start = end;
  }
  return values;
}

/** `funds` are the mix's own, in its order. */
export function runBacktest(request: BacktestRequest, funds: readonly TestableFund[]): BacktestOutcome {
  const error = mixError(request.mix) ?? rangeError(request, funds);
  if (error) return { error };

  const tradingDays = funds[0].growth.days;
  const days = tradingDays.slice(
    indexAtOrAfter(tradingDays, epochDay(request.from)),
    indexAtOrBefore(tradingDays, epochDay(request.to)) + 1,
  );
  if (days.length < MIN_DAILY_VALUES) return { error: { kind: 'rangeTooShort' } };

  const values = mixValues(request, funds, days);
  return { backtest: { performance: performanceOf(values), curve: { days, values } } };
}
