import type { EpochDay } from '../../common/dates';
import { groupBy } from '../../common/collections/groupBy';
import { dealingFor, type FundMarket } from '../../market/dealing';
import { E8, E9, mulDiv, type Fen, type UnitsE2 } from '../../common/money';
import { recordOf } from '../../common/collections/records';
import { indexAtOrAfter, indexAtOrBefore } from '../../common/collections/sorted';
import { stepsOf, type IncomeStep, type SplitStep, type TradeStep } from './steps';
import { figuresAt, type LedgerTrade, type TradeFigures } from '../model/trade';

export interface TradeLine {
  kind: 'trade';
  day: EpochDay;
  trade: LedgerTrade;
  /** Only a settled trade is in the figures. */
  state: 'settled' | 'pending' | 'oversold';
  figures: TradeFigures | null;
  /** The units that could be sold just before it. */
  sellableE2: UnitsE2;
  /** The units of a money fund's income whose place this dividend took. */
  replacedE2: UnitsE2;
}

export interface SplitLine {
  kind: 'split';
  day: EpochDay;
  accountId: string;
  splitE9: number;
  beforeE2: UnitsE2;
  afterE2: UnitsE2;
}

export type HistoryLine = TradeLine | SplitLine;

/** Where one account's trades in one fund leave their owner. */
export interface Position {
  unitsE2: UnitsE2;
  /** The average cost of the units held, fees included. */
  costFen: Fen;
  realisedFen: Fen;
  cashDividendsFen: Fen;
  /** All that a money fund has paid, as units. */
  incomeE2: UnitsE2;
  /** The part of that income which recorded dividends have stood for. */
  recordedIncomeE2: UnitsE2;
  /** Units that pending sells have spoken for. */
  reservedE2: UnitsE2;
  lines: HistoryLine[];
  /** The running totals after each step, for asking about a past day. */
  past: Record<'days' | 'unitsE2' | 'incomeE2', Float64Array>;
  /** Money-fund units that have changed hands, but whose income has not yet followed them. */
  inTransit: { deltaE2: UnitsE2; until: EpochDay }[];
}

function emptyPosition(stepCount: number): Position {
  return {
    unitsE2: 0,
    costFen: 0,
    realisedFen: 0,
    cashDividendsFen: 0,
    incomeE2: 0,
    recordedIncomeE2: 0,
    reservedE2: 0,
    lines: [],
    past: recordOf(['days', 'unitsE2', 'incomeE2'], () => new Float64Array(stepCount)),
    inTransit: [],
  };
}

function applySplit(position: Position, { event }: SplitStep, accountId: string): void {
  const beforeE2 = position.unitsE2;
  if (beforeE2 === 0) return;
  position.unitsE2 = mulDiv(beforeE2, event.splitE9, E9);
  const { day, splitE9 } = event;
  position.lines.push({ kind: 'split', day, accountId, splitE9, beforeE2, afterE2: position.unitsE2 });
}

/** A row may cover a weekend or a holiday, so income is shared by the days that each unit earned. */
function applyIncome(position: Position, { day, dayCount, incomePer10kE4 }: IncomeStep): void {
  let unitDaysE2 = position.unitsE2 * dayCount;
  if (position.inTransit.length > 0) {
    const firstDay = day - dayCount + 1;
    position.inTransit = position.inTransit.filter(({ until }) => until > firstDay);
    for (const { deltaE2, until } of position.inTransit) unitDaysE2 -= deltaE2 * Math.min(until - firstDay, dayCount);
  }
  const earnedE2 = mulDiv(unitDaysE2, incomePer10kE4, E8 * dayCount);
  position.unitsE2 += earnedE2;
  position.incomeE2 += earnedE2;
}

/**
 * A money fund's dividend is income that the feed has been adding as units, so it takes their place. Only what it pays
 * beyond them is new. A unit is worth one yuan.
 */
function replaceIncome(position: Position, { amountFen, unitsE2 }: TradeFigures): UnitsE2 {
  const unrecordedE2 = position.incomeE2 - position.recordedIncomeE2;
  const paidE2 = unitsE2 || Math.min(amountFen, position.unitsE2 - position.reservedE2);
  const replacedE2 = Math.max(0, Math.min(paidE2, unrecordedE2));
  position.recordedIncomeE2 += replacedE2;
  return replacedE2;
}

function settle(
  position: Position,
  { trade, day, replacedE2 }: TradeLine,
  figures: TradeFigures,
  market: FundMarket,
): void {
  const { amountFen, unitsE2 } = figures;
  if (trade.type === 'sell') {
    const soldCostFen = mulDiv(position.costFen, unitsE2, position.unitsE2);
    position.costFen -= soldCostFen;
    position.realisedFen += amountFen - soldCostFen;
  } else if (trade.type === 'buy') position.costFen += amountFen;
  else if (trade.units === 0) position.cashDividendsFen += amountFen;

  const deltaE2 = trade.type === 'sell' ? -unitsE2 : unitsE2 - replacedE2;
  position.unitsE2 += deltaE2;
  if (replacedE2 > 0 && position.unitsE2 === 0) {
    position.realisedFen -= position.costFen;
    position.costFen = 0;
  }
  if (market.fund.type === 'money' && !trade.isOpening) {
    const until = market.calendar[indexAtOrAfter(market.calendar, day) + 1] ?? Infinity;
    position.inTransit.push({ deltaE2, until });
  }
}

/** The units that a sell takes. A pending sell by amount is only weighed at the latest NAV, never priced at it. */
function claimedE2(trade: LedgerTrade, figures: TradeFigures | null, { fund }: FundMarket): UnitsE2 {
  return (figures ?? figuresAt(trade, fund.series.navE4.at(-1) ?? null))?.unitsE2 ?? 0;
}

function applyTrade(position: Position, step: TradeStep, market: FundMarket): void {
  const { trade } = step;
  const figures = figuresAt(trade, trade.nav) ?? figuresAt(trade, dealingFor(market, step.day)?.navE4 ?? null);
  const sellableE2 = position.unitsE2 - position.reservedE2;
  const soldE2 = trade.type === 'sell' ? claimedE2(trade, figures, market) : 0;
  const oversold = trade.type === 'sell' && (soldE2 > sellableE2 || sellableE2 === 0);
  const state = oversold ? 'oversold' : figures ? 'settled' : 'pending';
  const replacedE2 =
    figures && trade.type === 'dividend' && market.fund.type === 'money' ? replaceIncome(position, figures) : 0;
  const line: TradeLine = { kind: 'trade', day: step.day, trade, state, figures, sellableE2, replacedE2 };
  position.lines.push(line);

  if (oversold) return;
  if (figures) settle(position, line, figures, market);
  else position.reservedE2 += soldE2;
}

/** The ledger of one fund in one account: a fold over its trades, in step with the feed. */
export function replay(trades: readonly LedgerTrade[], market: FundMarket): Position {
  const steps = stepsOf(trades, market);
  return steps.reduce((position, step, place) => {
    if (step.kind === 'trade') applyTrade(position, step, market);
    else if (step.kind === 'income') applyIncome(position, step);
    else applySplit(position, step, trades[0].accountId);
    const { past } = position;
    past.days[place] = step.day;
    past.unitsE2[place] = position.unitsE2;
    past.incomeE2[place] = position.incomeE2;
    return position;
  }, emptyPosition(steps.length));
}

export interface Replayed {
  trades: LedgerTrade[];
  position: Position;
}

/** Each account has its own units and its own average cost, as each platform does. */
export function replayAccounts(fundTrades: readonly LedgerTrade[], market: FundMarket): Replayed[] {
  const byAccount = groupBy(fundTrades, (trade) => trade.accountId);
  return [...byAccount.values()].map((trades) => ({ trades, position: replay(trades, market) }));
}

/** A running total once every step up to and including the day has applied. */
export function totalAfter({ past }: Position, total: 'unitsE2' | 'incomeE2', day: EpochDay): UnitsE2 {
  return past[total][indexAtOrBefore(past.days, day)] ?? 0;
}

export function tradeLines({ lines }: Position): TradeLine[] {
  return lines.filter((line) => line.kind === 'trade');
}
