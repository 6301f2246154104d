import type { EpochDay } from '../../common/dates';
import { E8, mulDiv, unitsE2For, type Fen, type UnitsE2 } from '../../common/money';
import { figuresAt, type LedgerTrade, type TradeTerms } from '../model/trade';
import type { IncomeEvent, LedgerEvent, SplitEvent, TradeEvent } from './events';
import { lastIncomeE2, rowIncomeE2 } from './moneyFund';
import { addPosting, type Position } from './position';
import type { Payout, Posting } from './posting';
import { buyFigures, sellFigures } from './pricing';
import { adjustedUnitsE2, adjustmentFor, isPosted, splitChangeE2 } from './splits';

function pendingPosting(position: Position, kind: Posting['kind'], day: EpochDay, trade: LedgerTrade | null): Posting {
  return {
    kind,
    day,
    accountId: position.accountId,
    trade,
    state: 'pending',
    unitsE2: 0,
    costFen: 0,
    cashFen: 0,
    figures: null,
    sellableE2: position.unitsE2 - position.reservedE2,
    payout: null,
    takenLots: null,
    unitsByRowE2: null,
  };
}

function settle(posting: Posting, unitsE2: UnitsE2, costFen: Fen, cashFen: Fen): Posting {
  posting.state = 'settled';
  posting.unitsE2 = unitsE2;
  posting.costFen = costFen;
  posting.cashFen = cashFen;
  return posting;
}

function unitsPosting(position: Position, kind: 'split' | 'income', day: EpochDay, unitsE2: UnitsE2): Posting | null {
  return unitsE2 === 0 ? null : settle(pendingPosting(position, kind, day, null), unitsE2, 0, 0);
}

function incomePosting(position: Position, { day, firstRow, endRow }: IncomeEvent): Posting | null {
  const { unitsE2, inTransit } = position;
  const { series } = position.market.fund;
  const unitsByRowE2 = new Array<UnitsE2>(endRow - firstRow);
  let earnedE2 = 0;
  for (let row = firstRow; row < endRow; row++)
    earnedE2 += unitsByRowE2[row - firstRow] = rowIncomeE2(series, row, unitsE2 + earnedE2, inTransit);
  const posting = unitsPosting(position, 'income', day, earnedE2);
  if (posting) posting.unitsByRowE2 = unitsByRowE2;
  return posting;
}

function buyPosting(position: Position, { kind, day, trade, navE4 }: TradeEvent, terms: TradeTerms = trade): Posting {
  const posting = pendingPosting(position, kind, day, trade);
  const figures = (posting.figures = buyFigures(position, terms, navE4));
  return figures ? settle(posting, figures.unitsE2, figures.amountFen, -figures.amountFen) : posting;
}

/** "Sell all" pays out the income that a money fund earns up to the next trading day, so that nothing is left. */
function addLastIncome(position: Position, day: EpochDay): void {
  const { market, unitsE2, inTransit } = position;
  const income = unitsPosting(position, 'income', day, lastIncomeE2(market, day, unitsE2, inTransit));
  if (income) addPosting(position, income);
}

function sellPosting(position: Position, { kind, day, trade, navE4 }: TradeEvent): Posting {
  const { fund } = position.market;
  if (trade.isSellAll && fund.type === 'money' && navE4 !== null && position.unitsE2 > 0) addLastIncome(position, day);
  const posting = pendingPosting(position, kind, day, trade);
  const terms = trade.isSellAll ? { ...trade, units: trade.units ?? posting.sellableE2 } : trade;
  const figures = (posting.figures = sellFigures(position, terms, navE4, day));
  // A pending sell by amount reserves the units that it would take at the latest NAV.
  const orderedE2 = (figures ?? figuresAt(terms, fund.series.navE4.at(-1) ?? null))?.unitsE2 ?? 0;
  const soldE2 = trade.isSellAll ? posting.sellableE2 : orderedE2;
  if (soldE2 > posting.sellableE2 || posting.sellableE2 === 0) posting.state = 'oversold';
  else if (figures) settle(posting, -soldE2, 0 - mulDiv(position.costFen, soldE2, position.unitsE2), figures.amountFen);
  else position.reservedE2 += soldE2;
  return posting;
}

/** Cost stays as it is, unless no unit is left to carry it. */
function settleUnitsOnly(position: Position, posting: Posting, unitsE2: UnitsE2, cashFen: Fen): Posting {
  return settle(posting, unitsE2, position.unitsE2 + unitsE2 === 0 ? -position.costFen : 0, cashFen);
}

/** An adjustment that repeats the split gives it the platform's own figure, and does not count a second time. */
function splitPosting(position: Position, event: SplitEvent): Posting | null {
  const adjustment = adjustmentFor(position, event);
  if (!adjustment) return unitsPosting(position, 'split', event.day, splitChangeE2(position.unitsE2, event.splitE9));
  if (isPosted(position, adjustment)) return null;
  return settle(pendingPosting(position, 'split', event.day, adjustment), adjustedUnitsE2(adjustment), 0, 0);
}

function adjustmentPosting(position: Position, { kind, day, trade }: TradeEvent): Posting | null {
  if (isPosted(position, trade)) return null;
  const posting = pendingPosting(position, kind, day, trade);
  const unitsE2 = adjustedUnitsE2(trade);
  if (posting.sellableE2 + unitsE2 >= 0) return settleUnitsOnly(position, posting, unitsE2, 0);
  posting.state = 'oversold';
  return posting;
}

/** A money fund's dividend replaces income that the feed has added, held or sold since, so only what exceeds that income is new. */
function recordedDividendPosting(position: Position, { kind, day, trade, navE4 }: TradeEvent): Posting {
  const posting = pendingPosting(position, kind, day, trade);
  const figures = (posting.figures = figuresAt(trade, navE4));
  posting.payout = position.payouts.find(({ record }) => record === trade) ?? null;
  if (trade.amount !== 0) position.dividendChoice = kind === 'cashDividend' ? 'cash' : 'reinvest';
  if (!figures) return posting;
  const beyondHeldIncomeFen = Math.max(0, figures.amountFen - position.unrecordedIncomeE2);
  const soldFen = Math.min(beyondHeldIncomeFen, position.soldIncomeFen);
  position.soldIncomeFen -= soldFen;
  const [cashFen, unitsE2] =
    kind === 'cashDividend' ? [figures.amountFen - soldFen, 0] : [0, Math.max(0, figures.unitsE2 - soldFen)];
  const paidE2 = unitsE2 || Math.min(cashFen, posting.sellableE2);
  const replacedE2 = Math.max(0, Math.min(paidE2, position.unrecordedIncomeE2));
  return settleUnitsOnly(position, posting, unitsE2 - replacedE2, cashFen);
}

function calculatedDividendPosting(position: Position, payout: Payout): Posting | null {
  const amountFen = (payout.earnedFen = mulDiv(position.unitsE2, payout.dividendE8, E8));
  if (amountFen === 0 || payout.record) return null;
  const isCash = position.dividendChoice === 'cash';
  const unitsE2 = isCash ? 0 : unitsE2For(amountFen, payout.navE4);
  const posting = pendingPosting(position, isCash ? 'cashDividend' : 'reinvestedDividend', payout.exDay, null);
  posting.payout = payout;
  posting.figures = { amountFen, unitsE2, navE4: isCash ? null : payout.navE4, feeFen: 0 };
  return settle(posting, unitsE2, 0, isCash ? amountFen : 0);
}

/**
 * The one place that says what each kind of event does to a position. Null when it does nothing.
 * A switch's sell leaves its cash in `switchCashFen`, by switch id, and its buy takes it from there.
 */
export function postingOf(
  position: Position,
  event: LedgerEvent,
  switchCashFen: Map<string | undefined, Fen>,
): Posting | null {
  switch (event.kind) {
    case 'buy':
    case 'opening':
      return buyPosting(position, event);
    case 'sell':
      return sellPosting(position, event);
    case 'switchOut': {
      const posting = sellPosting(position, event);
      if (posting.cashFen !== 0) switchCashFen.set(event.trade.switchId, posting.cashFen);
      return posting;
    }
    case 'switchIn': {
      const { trade } = event;
      const amount = trade.amount ?? switchCashFen.get(trade.switchId) ?? null;
      // The cash follows edits of earlier trades, and may have shrunk below a stated fee.
      const fee = trade.fee && Math.min(trade.fee, amount ?? trade.fee);
      return buyPosting(position, event, { ...trade, amount, fee });
    }
    case 'adjustment':
      return adjustmentPosting(position, event);
    case 'cashDividend':
    case 'reinvestedDividend':
      return recordedDividendPosting(position, event);
    case 'dividendChoice':
      position.dividendChoice = event.trade.dividendChoice ?? position.dividendChoice;
      return settle(pendingPosting(position, event.kind, event.day, event.trade), 0, 0, 0);
    case 'payout':
      return calculatedDividendPosting(position, event.payout);
    case 'split':
      return splitPosting(position, event);
    case 'income':
      return incomePosting(position, event);
  }
}
