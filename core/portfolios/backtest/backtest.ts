import { epochDay, isoDate, periodStartsBetween, type EpochDay, type IsoDate } from '../../common/dates';
import type { Calendar } from '../../market/calendar';
import { growthCurve, onTradingDays, type TradingCurve } from '../../market/growth';
import type { FundSeries } from '../../market/navSeries';
import { MIN_DAILY_VALUES, performanceOf, type Performance } from '../../market/risk';
import { indexAtOrAfter, indexAtOrBefore } from '../../common/collections/sorted';
import { marketsByCode, type FundMarket } from '../../market/dealing';
import { currencyError, mixError, type CurrencyError, type Mix, type MixError } from '../mix';
import { addHoldings, targetAmounts, type HoldingPeriod, type Simulation } from '../simulation/simulation';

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
export interface TestableFund extends FundMarket {
  /** Its first and last NAV dates; null when it has none. */
  history: DateRange | null;
  growth: TradingCurve;
}

export type BacktestError =
  | MixError
  | CurrencyError
  | { kind: 'noHistory'; fundCode: string }
  | { kind: 'noCommonHistory' }
  | { kind: 'rangeTooShort' }
  | { kind: 'outsideHistory'; common: DateRange; nearest: DateRange };

/** Before fees. `afterFeesOf` gives what a follower would have. */
export interface Backtest extends Simulation {
  performance: Performance;
}

export type BacktestOutcome =
  { backtest: Backtest; error?: undefined } | { backtest?: undefined; error: BacktestError };

export function testableFund(fund: FundSeries, calendar: Calendar): TestableFund {
  const { type, series } = fund;
  const growth = onTradingDays(growthCurve(type, series), calendar);
  if (growth.days.length === 0) return { fund, calendar, history: null, growth };
  // Outside the calendar nobody knows which days traded, so that part of a history cannot be tested.
  const firstDay = Math.max(series.days[0], calendar[0]);
  const lastDay = Math.min(series.days[series.days.length - 1], calendar[calendar.length - 1]);
  return { fund, calendar, history: { from: isoDate(firstDay), to: isoDate(lastDay) }, growth };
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

/**
 * Moves the dates that are outside the common history, and the other only as far as a backtest needs. A range that is
 * wholly outside becomes all of that history.
 */
function nearestRange({ from, to }: DateRange, common: DateRange): DateRange {
  if (to < common.from || from > common.to) return common;
  const within = { from: from > common.from ? from : common.from, to: to < common.to ? to : common.to };
  if (isLongEnough(within)) return within;
  return to > common.to
    ? { from: isoDate(epochDay(common.to) - MIN_BACKTEST_DAYS), to: common.to }
    : { from: common.from, to: isoDate(epochDay(common.from) + MIN_BACKTEST_DAYS) };
}

function rangeError(request: BacktestRequest, funds: readonly TestableFund[]): BacktestError | null {
  const unpriced = request.mix.find((_, index) => funds[index].history === null);
  if (unpriced) return { kind: 'noHistory', fundCode: unpriced.fundCode };
  const common = commonHistory(funds);
  if (!common) return { kind: 'noCommonHistory' };
  if (!isLongEnough(request)) return { kind: 'rangeTooShort' };
  const isOutside = request.from < common.from || request.to > common.to;
  return isOutside ? { kind: 'outsideHistory', common, nearest: nearestRange(request, common) } : null;
}

/** The index of the first day, and of each rebalance day. */
function periodStarts(days: readonly EpochDay[], rule: RebalanceRule): number[] {
  const lastDay = days[days.length - 1];
  const firstDays = rule === 'none' ? [] : periodStartsBetween(days[0], lastDay, rule === 'yearly' ? 12 : 3);
  return [0, ...firstDays.map((day) => indexAtOrAfter(days, day))];
}

function periodsOf(
  { mix, rebalance }: BacktestRequest,
  funds: readonly TestableFund[],
  days: readonly EpochDay[],
): HoldingPeriod[] {
  const firstRows = funds.map(({ growth }) => indexAtOrAfter(growth.days, days[0]));
  return periodStarts(days, rebalance).map((start, place, starts) => ({
    start,
    end: starts[place + 1] ?? days.length - 1,
    mix,
    growths: funds.map(({ growth }, fund) => ({ values: growth.values, firstRow: firstRows[fund] + start })),
  }));
}

/** `funds` are the mix's own, in its order. */
export function runBacktest(request: BacktestRequest, funds: readonly TestableFund[]): BacktestOutcome {
  const error = mixError(request.mix) ?? currencyError(funds) ?? rangeError(request, funds);
  if (error) return { error };

  const tradingDays = funds[0].growth.days;
  const days = tradingDays.slice(
    indexAtOrAfter(tradingDays, epochDay(request.from)),
    indexAtOrBefore(tradingDays, epochDay(request.to)) + 1,
  );
  if (days.length < MIN_DAILY_VALUES) return { error: { kind: 'rangeTooShort' } };

  const periods = periodsOf(request, funds, days);
  const values = new Float64Array(days.length).fill(1, 0, 1);
  for (const period of periods) addHoldings(values, period, targetAmounts(period.mix, values[period.start]));
  const performance = performanceOf(values);
  return { backtest: { performance, curve: { days, values }, periods, markets: marketsByCode(funds) } };
}
