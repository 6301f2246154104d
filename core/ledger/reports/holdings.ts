import { groupBy } from '../../common/collections/groupBy';
import { isoDate, type EpochDay, type IsoDate } from '../../common/dates';
import { sum } from '../../common/math/sum';
import { E4, mulDiv, YUAN, type Fen, type NavE4, type UnitsE2 } from '../../common/money';
import { lastDateOf } from '../../market/growth';
import type { FundSeries } from '../../market/navSeries';
import type { LedgerTrade } from '../model/trade';
import { dayMove, latestQuotedDay, valueBeforeFen, type DayMove, type LiveFundMarket } from './dayMove';
import { unitsAtCloseE2, type Position } from '../accounting/position';
import { shareOf, totalsOf, valuationOf, type Valuation } from './valuation';

/** One fund, over all the accounts in view. */
export interface Holding extends Valuation {
  fund: FundSeries;
  positions: Position[];
  unitsE2: UnitsE2;
  averageCostE4: NavE4 | null;
  navE4: NavE4 | null;
  navDate: IsoDate | null;
  incomeE2: UnitsE2;
  /** Null when the fund is left out of the day's figure, or takes no part in it. */
  move: DayMove | null;
  /** The move, over what its units were worth the day before. */
  dayReturn: number | null;
  /** Its share of the value of all funds in its currency. */
  weight: number | null;
  leftOutOfDay: boolean;
  pendingCount: number;
  oversoldCount: number;
}

export interface LedgerDay {
  date: IsoDate;
  /** In the currency of the main total. Null when every fund is left out. */
  changeFen: Fen | null;
  estimated: boolean;
  leftOutCount: number;
}

export interface Ledger {
  /** Largest first, sold-out funds last. */
  holdings: Holding[];
  /** Funds with trades whose market data is not on the device. Without their splits, not even their units are known. */
  unknownFundCodes: string[];
  /** Over the funds that can be valued. Currencies are never added up, and yuan come first. */
  total: Valuation;
  otherTotals: Valuation[];
  unvaluedCount: number;
  /** What the reports are over: the yuan funds that can be valued. */
  yuanPositions: Position[];
  day: LedgerDay | null;
}

interface FundPositions {
  market: LiveFundMarket;
  positions: Position[];
}

/** A fund that was sold out on the day still took part in that day's move. */
function isHeldOn(day: EpochDay, positions: readonly Position[]): boolean {
  return positions.some((position) => position.unitsE2 > 0 || unitsAtCloseE2(position, day - 1) > 0);
}

/** Whether a day's move is known depends on the fund alone, so its accounts all have one or all have none. */
function combinedMove(moves: readonly (DayMove | null)[]): DayMove | null {
  return moves[0] && { ...moves[0], changeFen: sum(moves, (move) => move?.changeFen ?? 0) };
}

function holdingOf({ market, positions }: FundPositions, day: EpochDay | null): Omit<Holding, 'weight'> {
  const valuation = valuationOf(positions);
  const unitsE2 = sum(positions, (position) => position.unitsE2);
  const isInDay = day !== null && isHeldOn(day, positions);
  const move = isInDay ? combinedMove(positions.map((position) => dayMove(position, market, day))) : null;
  return {
    ...valuation,
    fund: market.fund,
    positions,
    unitsE2,
    averageCostE4: unitsE2 > 0 ? mulDiv(valuation.costFen, E4, unitsE2) : null,
    navE4: market.fund.series.navE4.at(-1) ?? null,
    navDate: lastDateOf(market.fund.series),
    incomeE2: sum(positions, (position) => position.incomeE2),
    move,
    dayReturn:
      move && day !== null
        ? shareOf(
            move.changeFen,
            sum(positions, (position) => valueBeforeFen(position, day)),
          )
        : null,
    leftOutOfDay: isInDay && move === null,
    pendingCount: sum(positions, ({ counts }) => counts.pending),
    oversoldCount: sum(positions, ({ counts }) => counts.oversold),
  };
}

function withWeights(holdings: readonly Omit<Holding, 'weight'>[]): Holding[] {
  return [...groupBy(holdings, ({ currency }) => currency).values()].flatMap((inCurrency) => {
    const totalFen = sum(inCurrency, ({ marketValueFen }) => marketValueFen ?? 0);
    return inCurrency.map((holding) => ({ ...holding, weight: shareOf(holding.marketValueFen, totalFen) }));
  });
}

/** The day that the ledger reports on: the latest for which any fund held then has a figure. */
function reportedDay(funds: readonly FundPositions[]): EpochDay | null {
  const days = funds.flatMap(({ market, positions }) => {
    const day = latestQuotedDay(market);
    return day !== null && isHeldOn(day, positions) ? day : [];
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

/** A choice of dividends that has outlived its fund's trades is no holding. */
function tradedFundCodes(trades: readonly LedgerTrade[]): string[] {
  const codes = new Set(trades.map((trade) => (trade.dividendChoice ? null : trade.fundCode)));
  return [...codes].filter((code) => code !== null).sort();
}

/** The holdings in these trades' funds. `replayed` may have more, such as the funds that switches link them to. */
export function ledgerOf(
  trades: readonly LedgerTrade[],
  replayed: readonly Position[],
  markets: ReadonlyMap<string, LiveFundMarket>,
): Ledger {
  const codes = tradedFundCodes(trades);
  const traded = replayed.filter((position) => position.trades.some((trade) => !trade.dividendChoice));
  const byFund = groupBy(traded, ({ market }) => market.fund.code);
  const funds = codes.flatMap((code) => {
    const [market, positions] = [markets.get(code), byFund.get(code)];
    return market && positions ? { market, positions } : [];
  });
  const day = reportedDay(funds);
  const holdings = withWeights(funds.map((fund) => holdingOf(fund, day))).sort(bySize);
  const valued = holdings.filter((holding) => holding.marketValueFen !== null);
  const [total = valuationOf([]), ...otherTotals] = totalsOf(valued.flatMap(({ positions }) => positions));
  const inMainCurrency = holdings.filter(({ currency }) => currency === total.currency);
  return {
    holdings,
    unknownFundCodes: codes.filter((code) => !markets.has(code)),
    total,
    otherTotals,
    unvaluedCount: codes.length - valued.length,
    yuanPositions: valued.flatMap(({ currency, positions }) => (currency === YUAN ? positions : [])),
    day: day === null ? null : dayTotal(inMainCurrency, day),
  };
}
