import { isoDate, type EpochDay, type IsoDate } from '../../common/dates';
import { groupBy } from '../../common/collections/groupBy';
import { lastOrderDayBefore } from '../../market/dealing';
import { lastDateOf } from '../../market/growth';
import type { FundSeries } from '../../market/navSeries';
import { E4, mulDiv, worthFen, type Fen, type NavE4, type UnitsE2 } from '../../common/money';
import { sum } from '../../common/math/sum';
import { dayMove, latestQuotedDay, type DayMove, type LiveFundMarket } from './dayMove';
import { unrecordedDividends, type OwedDividend } from './dividends';
import { unitsAtCloseE2, type Position } from './position';
import type { Posting } from './posting';
import { replayAccounts } from './replay';
import type { LedgerTrade } from '../model/trade';

/** P/L and its three parts. What needs a NAV is null without one. */
export interface Valuation {
  costFen: Fen;
  marketValueFen: Fen | null;
  profitFen: Fen | null;
  holdingProfitFen: Fen | null;
  /** Holding P/L over the cost of the units held. Net cost can be negative, so no percentage is taken over it. */
  holdingReturn: number | null;
  realisedFen: Fen;
  cashDividendsFen: Fen;
}

export interface Holding extends Valuation {
  fund: FundSeries;
  unitsE2: UnitsE2;
  averageCostE4: NavE4 | null;
  navE4: NavE4 | null;
  navDate: IsoDate | null;
  incomeE2: UnitsE2;
  /** Null when the fund is left out of the day's figure, or takes no part in it. */
  move: DayMove | null;
  leftOutOfDay: boolean;
  unrecordedDividends: OwedDividend[];
  pendingCount: number;
  oversoldCount: number;
  /** Of all its accounts, oldest first. */
  lines: Posting[];
}

export interface LedgerDay {
  date: IsoDate;
  /** Null when every fund is left out. */
  changeFen: Fen | null;
  estimated: boolean;
  leftOutCount: number;
}

export interface Ledger {
  /** Largest first, sold-out funds last. */
  holdings: Holding[];
  /** Funds with trades whose market data is not at hand. Without their splits, not even their units are known. */
  unknownFundCodes: string[];
  /** Over the funds that can be valued. */
  total: Valuation;
  positions: Position[];
  unvaluedCount: number;
  day: LedgerDay | null;
}

interface ReplayedFund {
  market: LiveFundMarket;
  accounts: Position[];
}

function valuation(
  marketValueFen: Fen | null,
  { costFen, realisedFen, cashDividendsFen }: Pick<Valuation, 'costFen' | 'realisedFen' | 'cashDividendsFen'>,
): Valuation {
  const holdingProfitFen = marketValueFen === null ? null : marketValueFen - costFen;
  return {
    costFen,
    marketValueFen,
    profitFen: holdingProfitFen === null ? null : holdingProfitFen + realisedFen + cashDividendsFen,
    holdingProfitFen,
    holdingReturn: holdingProfitFen === null || costFen === 0 ? null : holdingProfitFen / costFen,
    realisedFen,
    cashDividendsFen,
  };
}

function marketValueFen(unitsE2: UnitsE2, navE4: NavE4 | null): Fen | null {
  if (unitsE2 === 0) return 0;
  return navE4 === null ? null : worthFen(unitsE2, navE4);
}

function totalOf(parts: readonly Valuation[]): Valuation {
  const isKnown = parts.length > 0 && parts.every((part) => part.marketValueFen !== null);
  return valuation(isKnown ? sum(parts, (part) => part.marketValueFen ?? 0) : null, {
    costFen: sum(parts, (part) => part.costFen),
    realisedFen: sum(parts, (part) => part.realisedFen),
    cashDividendsFen: sum(parts, (part) => part.cashDividendsFen),
  });
}

/** A fund that was sold out on the day still took part in that day's move. */
function isHeldOn(day: EpochDay, { accounts, market }: ReplayedFund): boolean {
  const wasDealt = (market.fund.series.days.at(-1) ?? -Infinity) >= day;
  const eve = wasDealt ? lastOrderDayBefore(market, day) : day - 1;
  return accounts.some((position) => position.unitsE2 > 0 || unitsAtCloseE2(position, eve) > 0);
}

/** Whether a day's move is known depends on the fund alone, so its accounts all have one or all have none. */
function combinedMove(moves: readonly (DayMove | null)[]): DayMove | null {
  return moves[0] && { ...moves[0], changeFen: sum(moves, (move) => move?.changeFen ?? 0) };
}

/** Each account is valued by itself, so that the accounts' subtotals add up to the combined view. */
function holdingOf(replayed: ReplayedFund, day: EpochDay | null): Holding {
  const { market, accounts: positions } = replayed;
  const navE4 = market.fund.series.navE4.at(-1) ?? null;
  const total = totalOf(
    positions.map((position) =>
      valuation(marketValueFen(position.unitsE2, navE4), {
        ...position,
        realisedFen: position.cashFen + position.costFen - position.cashDividendsFen,
      }),
    ),
  );
  const unitsE2 = sum(positions, (position) => position.unitsE2);
  const isInDay = day !== null && isHeldOn(day, replayed);
  const move = isInDay ? combinedMove(positions.map((position) => dayMove(position, market, day))) : null;
  const lines = positions.flatMap(({ postings }) => postings.filter(({ kind }) => kind !== 'income'));
  if (positions.length > 1) lines.sort((a, b) => a.day - b.day);
  const unsettled = lines.filter((line) => line.state !== 'settled');
  const pendingCount = unsettled.filter((line) => line.state === 'pending').length;
  return {
    ...total,
    fund: market.fund,
    unitsE2,
    averageCostE4: unitsE2 > 0 ? mulDiv(total.costFen, E4, unitsE2) : null,
    navE4,
    navDate: lastDateOf(market.fund.series),
    incomeE2: sum(positions, (position) => position.incomeE2),
    move,
    leftOutOfDay: isInDay && move === null,
    unrecordedDividends: positions.flatMap(unrecordedDividends).sort((a, b) => a.day - b.day),
    pendingCount,
    oversoldCount: unsettled.length - pendingCount,
    lines,
  };
}

/** The day that the ledger reports on: the latest for which any fund held then has a figure. */
function reportedDay(funds: readonly ReplayedFund[]): EpochDay | null {
  const days = funds.flatMap((replayed) => {
    const day = latestQuotedDay(replayed.market);
    return day !== null && isHeldOn(day, replayed) ? day : [];
  });
  return days.length === 0 ? null : Math.max(...days);
}

function dayTotal(holdings: readonly Holding[], day: EpochDay): LedgerDay {
  const moves = holdings.flatMap((holding) => holding.move ?? []);
  return {
    date: isoDate(day),
    changeFen: moves.length === 0 ? null : sum(moves, (move) => move.changeFen),
    estimated: moves.some((move) => move.estimated),
    leftOutCount: holdings.filter((holding) => holding.leftOutOfDay).length,
  };
}

function bySize(a: Holding, b: Holding): number {
  return (
    (b.marketValueFen ?? b.costFen) - (a.marketValueFen ?? a.costFen) ||
    b.pendingCount - a.pendingCount ||
    Number(a.fund.code) - Number(b.fund.code)
  );
}

export function ledgerOf(trades: readonly LedgerTrade[], markets: ReadonlyMap<string, LiveFundMarket>): Ledger {
  const byFund = [...groupBy(trades, (trade) => trade.fundCode)];
  const funds = byFund.flatMap(([code, own]): ReplayedFund[] => {
    const market = markets.get(code);
    return market ? [{ market, accounts: replayAccounts(own, market) }] : [];
  });
  const day = reportedDay(funds);
  const holdings = funds.map((replayed) => holdingOf(replayed, day)).sort(bySize);
  const valued = holdings.filter((holding) => holding.marketValueFen !== null);
  return {
    holdings,
    unknownFundCodes: byFund.map(([code]) => code).filter((code) => !markets.has(code)),
    total: totalOf(valued),
    positions: funds.flatMap(({ market, accounts }) =>
      valued.some(({ fund }) => fund === market.fund) ? accounts : [],
    ),
    unvaluedCount: byFund.length - valued.length,
    day: day === null ? null : dayTotal(holdings, day),
  };
}
