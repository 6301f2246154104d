import type { EpochDay } from '../../common/dates';
import { growthBetween, type Curve } from '../../market/growth';
import type { DailyResults } from '../reports/dailyResults';
import { timeWeightedCurve } from '../reports/realReturn';
import { dealingDayAt } from '../reports/saleQuote';

/** An account beside the live portfolio that is its target. `mine` − `portfolio` = `fees` + `rest`. */
export interface AgainstRecord {
  from: EpochDay;
  to: EpochDay;
  /** Time-weighted, so that paying in or taking out does not move it. */
  mine: number;
  /** Before fees. */
  portfolio: number;
  portfolioAfterFees: number | null;
  /** What the account's own fees took from its return. */
  fees: number;
  /** What came of holding other weights, and of trading on other days. */
  rest: number;
}

function withoutTradingCosts(results: DailyResults): DailyResults {
  const { profit, buying, selling } = results;
  const none = new Float64Array(profit.length);
  const marketProfit = profit.map((fen, place) => fen - buying[place] - selling[place]);
  return { ...results, profit: marketProfit, buying: none, selling: none };
}

/** From the NAV at which an order placed at `sinceMs` was dealt, with that day's fees. Null until both have that NAV. */
export function againstRecord(
  results: DailyResults,
  record: { curve: Curve; curveAfterFees: Curve },
  sinceMs: number,
): AgainstRecord | null {
  const [net, gross] = [results, withoutTradingCosts(results)].map(timeWeightedCurve);
  const firstDealingDay = dealingDayAt(results.calendar, sinceMs);
  const from = Math.max(firstDealingDay, record.curve.days.at(0) ?? Infinity);
  const to = Math.min(...[net, record.curve].map(({ days }) => days.at(-1) ?? -Infinity));
  if (to < from) return null;

  const keptShare = growthBetween(net, firstDealingDay - 1, to) / growthBetween(gross, firstDealingDay - 1, to);
  const [beforeFees, portfolio] = [gross, record.curve].map((curve) => growthBetween(curve, from, to) - 1);
  const mine = (1 + beforeFees) * keptShare - 1;
  const portfolioAfterFees =
    record.curveAfterFees.days.length === 0 ? null : growthBetween(record.curveAfterFees, from, to) - 1;
  return { from, to, mine, portfolio, portfolioAfterFees, fees: mine - beforeFees, rest: beforeFees - portfolio };
}
