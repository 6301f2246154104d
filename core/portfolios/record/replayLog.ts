import type { EpochDay } from '../../common/dates';
import { valuesOn, type Curve } from '../../market/growth';
import { indexAtOrAfter, indexAtOrBefore } from '../../common/collections/sorted';
import { sum } from '../../common/math/sum';
import { WHOLE_BP } from '../mix';
import { mixOf, targetOf, type Target } from '../portfolio';
import type { Rebalance } from '../rebalance';
import {
  addHoldings,
  targetAmounts,
  type HoldingPeriod,
  type PeriodGrowth,
  type Simulation,
} from '../simulation/simulation';
import { navRowOn } from './navRow';
import { isReplaced, timingOf, type FundGrowth, type LogMarket } from './timing';

export type LogEntry = Pick<Rebalance<number>, 'at' | 'after'>;

/** Its curve is empty until the first entry has taken effect. */
export interface Replay extends Simulation {
  /** One for each entry that has taken effect and was not replaced. */
  periods: (HoldingPeriod & { seq: number })[];
  effectiveDays: EpochDay[];
  /** The weights on the curve's last day, not rounded. */
  drifted: Target;
  /** Its closing has taken effect. */
  isFrozen: boolean;
}

const CASH: Curve = { days: [], values: [] };

/** One fund's part of a portfolio, from one entry to the next. */
interface Holding extends PeriodGrowth {
  fundCode: string;
  endValue: number;
  /** The part of that value which has been in the fund since its last NAV. */
  pricedValue: number;
}

/** A value for each NAV, in proportion to the growth between two days. Without a payout or split, the NAVs themselves are. */
export function growthValues({ fund, growth }: FundGrowth, from: EpochDay, to: EpochDay): ArrayLike<number> {
  const followsNav = fund.type !== 'money' && !fund.series.events.some(({ day }) => day > from && day <= to);
  return followsNav ? fund.series.navE4 : growth().values;
}

/**
 * Money added while a fund publishes no NAVs misses the jump at its next NAV. Otherwise an owner could buy a rise that
 * had already happened.
 */
function holdWithGaps(
  fundCode: string,
  curve: Curve,
  days: readonly EpochDay[],
  invested: number,
  before: readonly Holding[],
): Holding {
  const growth = valuesOn(curve, days);
  const row = indexAtOrAfter(curve.days, days[0]);
  const silentDays = indexAtOrAfter(days, curve.days[row] ?? Infinity);
  let kept = invested;
  // Growth starts at 1, so a fund is cash until its first NAV.
  if (row === 0) growth.fill(1, 0, silentDays);
  else if (silentDays > 0) {
    kept = Math.min(invested, before.find((each) => each.fundCode === fundCode)?.pricedValue ?? 0);
    const scale = (kept + ((invested - kept) * growth[0]) / curve.values[row]) / invested;
    for (let index = silentDays; index < growth.length; index++) growth[index] *= scale;
  }
  const endValue = (invested * growth[growth.length - 1]) / growth[0];
  return { fundCode, values: growth, firstRow: 0, endValue, pricedValue: silentDays < days.length ? endValue : kept };
}

/** A fund nearly always has one NAV for each of the days, so nothing need be copied. Null if it has not. */
function holdWithoutGaps(market: FundGrowth, days: readonly EpochDay[], invested: number): Holding | null {
  const { code: fundCode, series } = market.fund;
  const firstRow = navRowOn(series.days, days[0]);
  if (!days.every((day, index) => series.days[firstRow + index] === day)) return null;
  const values = growthValues(market, days[0], days[days.length - 1]);
  const endValue = (invested * values[firstRow + days.length - 1]) / values[firstRow];
  return { fundCode, values, firstRow, endValue, pricedValue: endValue };
}

function weightsOf(holdings: readonly Holding[]): Target {
  const total = sum(holdings, ({ endValue }) => endValue);
  return targetOf(holdings.map(({ fundCode, endValue }) => ({ fundCode, weight: (WHOLE_BP * endValue) / total })));
}

/** A live portfolio's whole past, from nothing but its log and the NAVs. */
export function replayLog(log: readonly LogEntry[], market: LogMarket): Replay {
  const { calendar } = market;
  const moves = log.map(({ at, after }) => ({ atMs: at, mix: mixOf(after) }));
  const { effectiveDays, settledDay } = timingOf(moves, market);
  const first = indexAtOrAfter(calendar, effectiveDays[0] ?? Infinity);
  const indexOf = (day: EpochDay): number => indexAtOrBefore(calendar, day) - first;
  const applied = effectiveDays
    .map((day, place) => ({ seq: place + 1, start: indexOf(day), mix: moves[place].mix }))
    .filter(({ seq }) => !isReplaced(effectiveDays, seq));
  const closing = applied.find(({ mix }) => mix.length === 0);
  const last = closing?.start ?? indexOf(settledDay);
  const days = calendar.slice(first, first + last + 1);
  const values = new Float64Array(days.length).fill(1, 0, 1);

  let holdings: Holding[] = [];
  const periods = applied.map(({ seq, start, mix }, place) => {
    const end = applied[place + 1]?.start ?? last;
    const heldDays = days.slice(start, end + 1);
    const amounts = targetAmounts(mix, values[start]);
    const bought = mix.map(({ fundCode }, index) => {
      const fund = market.funds.get(fundCode);
      return (
        (fund && holdWithoutGaps(fund, heldDays, amounts[index])) ??
        holdWithGaps(fundCode, fund?.growth() ?? CASH, heldDays, amounts[index], holdings)
      );
    });
    const period = { seq, start, end, mix, growths: bought };
    addHoldings(values, period, amounts);
    if (bought.length > 0) holdings = bought;
    return period;
  });
  const [curve, drifted] = [{ days, values }, weightsOf(holdings)];
  return { effectiveDays, curve, periods, markets: market.funds, drifted, isFrozen: closing !== undefined };
}
