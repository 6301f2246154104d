import type { EpochDay } from '../../common/dates';
import { irrOf, type CashFlow } from '../../common/math/irr';
import type { Benchmark } from '../../market/benchmark';
import { valueOn, type Curve } from '../../market/growth';
import type { Fen } from '../../common/money';
import { indexAtOrBefore } from '../../common/collections/sorted';
import { sum } from '../../common/math/sum';
import { cashFlowsOf, type DailyResults } from './dailyResults';

/** A yearly rate from a few days says nothing: 1% in a day is 3,678% a year. */
export const MIN_IRR_DAYS = 30;

export interface InvestmentResult {
  valueFen: Fen;
  /** The value, plus all that was received, less all that was paid. */
  gainFen: Fen;
  irr: number | null;
}

export interface RealReturn {
  from: EpochDay;
  to: EpochDay;
  paidFen: Fen;
  receivedFen: Fen;
  mine: InvestmentResult;
  /** What 1 has become, from the eve of the first day. Empty while nothing has been valued. */
  timeWeighted: Curve;
  /** The same cash flows in the benchmark. Null when it does not reach back to the first. */
  against: { benchmark: Benchmark; outcome: InvestmentResult } | null;
}

/**
 * Trades are dealt at the close, so a day has three steps: the market's move on what was held, the cost of selling
 * on that, then the cost of buying on what is left and the money put in. In fewer, the fee of a large buy would wipe
 * out a small holding's return, and a switch would count its money twice.
 */
export function timeWeightedCurve(results: DailyResults): Curve {
  const { calendar, isValued, profit, buying, selling, paid, sold, valueChange, soldButEarning } = results;
  const curve = { days: [] as EpochDay[], values: [] as number[] };
  let [heldFen, growth] = [0, 1];
  const extend = (day: EpochDay): void => {
    curve.days.push(day);
    curve.values.push(growth);
  };
  calendar.forEach((day, place) => {
    if (!isValued[place]) return;
    if (curve.days.length === 0) extend(day - 1);
    const marketFen = profit[place] - buying[place] - selling[place];
    const earningFen = heldFen + soldButEarning[place];
    // Units can be sold on the day that they are bought.
    const beforeSellsFen = Math.max(heldFen + marketFen, sold[place]);
    const withBuysFen = beforeSellsFen - sold[place] + paid[place];
    if (earningFen > 0) growth *= 1 + marketFen / earningFen;
    if (beforeSellsFen > 0) growth *= 1 + selling[place] / beforeSellsFen;
    if (withBuysFen > 0) growth *= 1 + buying[place] / withBuysFen;
    heldFen += valueChange[place];
    extend(day);
  });
  return curve;
}

function outcomeOf(flows: readonly CashFlow[], valueFen: Fen, day: EpochDay): InvestmentResult {
  const irr = day - flows[0].day < MIN_IRR_DAYS ? null : irrOf([...flows, { day, amount: valueFen }]);
  return { valueFen, gainFen: valueFen + sum(flows, (flow) => flow.amount), irr };
}

/** Each payment buys the index at that day's close, each receipt sells it, and its dividends are reinvested. */
function againstBenchmark(flows: readonly CashFlow[], to: EpochDay, benchmark: Benchmark): RealReturn['against'] {
  const { days, values } = benchmark.growth;
  const first = indexAtOrBefore(days, flows[0].day);
  if (first < 0) return null;
  // Nothing was held through the first day, so the benchmark's line starts level too.
  const growth = {
    days: [days[first] - 1, ...days.slice(first)],
    values: [values[first], ...Array.from(values).slice(first)],
  };
  const closeOn = (day: EpochDay): number => valueOn(growth, day) ?? NaN;
  const valueFen = Math.round(closeOn(to) * sum(flows, ({ day, amount }) => -amount / closeOn(day)));
  return { benchmark: { ...benchmark, growth }, outcome: outcomeOf(flows, valueFen, to) };
}

/** Null while no trade has settled. */
export function realReturnOf(results: DailyResults, benchmark: Benchmark | null): RealReturn | null {
  const { valueFen, valueDay } = results;
  const flows = cashFlowsOf(results);
  if (flows.length === 0) return null;
  const to = Math.max(valueDay, flows[flows.length - 1].day);
  return {
    from: flows[0].day,
    to,
    paidFen: sum(flows, ({ amount }) => Math.max(0, -amount)),
    receivedFen: sum(flows, ({ amount }) => Math.max(0, amount)),
    mine: outcomeOf(flows, valueFen, to),
    timeWeighted: timeWeightedCurve(results),
    against: benchmark && againstBenchmark(flows, to, benchmark),
  };
}
