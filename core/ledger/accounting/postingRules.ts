import type { EpochDay } from '../../common/dates';
import { E8, E9, mulDiv, type Fen, type UnitsE2 } from '../../common/money';
import { figuresAt, type LedgerTrade, type TradeFigures } from '../model/trade';
import type { LedgerEvent, TradeEvent } from './events';
import { rowIncomeE2 } from './moneyFund';
import type { Position } from './position';
import type { Posting } from './posting';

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
  };
}

function settled(posting: Posting, unitsE2: UnitsE2, costFen: Fen, cashFen: Fen): Posting {
  posting.state = 'settled';
  posting.unitsE2 = unitsE2;
  posting.costFen = costFen;
  posting.cashFen = cashFen;
  return posting;
}

function tradePosting(position: Position, { kind, day, trade }: TradeEvent, figures: TradeFigures | null): Posting {
  const posting = pendingPosting(position, kind, day, trade);
  posting.figures = figures;
  return posting;
}

function statedFigures({ trade, publishedE4 }: TradeEvent): TradeFigures | null {
  return figuresAt(trade, trade.nav) ?? figuresAt(trade, publishedE4);
}

function unitsPosting(position: Position, kind: 'split' | 'income', day: EpochDay, unitsE2: UnitsE2): Posting | null {
  return unitsE2 === 0 ? null : settled(pendingPosting(position, kind, day, null), unitsE2, 0, 0);
}

function buyPosting(position: Position, event: TradeEvent): Posting {
  const figures = statedFigures(event);
  const posting = tradePosting(position, event, figures);
  return figures ? settled(posting, figures.unitsE2, figures.amountFen, -figures.amountFen) : posting;
}

function sellPosting(position: Position, event: TradeEvent): Posting {
  const figures = statedFigures(event);
  const posting = tradePosting(position, event, figures);
  // A pending sell by amount is only weighed at the latest NAV, never priced at it.
  const soldE2 = (figures ?? figuresAt(event.trade, position.market.fund.series.navE4.at(-1) ?? null))?.unitsE2 ?? 0;
  if (soldE2 > posting.sellableE2 || posting.sellableE2 === 0) posting.state = 'oversold';
  else if (figures) settled(posting, -soldE2, -mulDiv(position.costFen, soldE2, position.unitsE2), figures.amountFen);
  else position.reservedE2 += soldE2;
  return posting;
}

/** A money fund's dividend replaces income that the feed has added as units, so only what exceeds that income is new. */
function recordedDividendPosting(position: Position, event: TradeEvent): Posting {
  const figures = statedFigures(event);
  const posting = tradePosting(position, event, figures);
  posting.payout = position.payouts.find(({ record }) => record === event.trade) ?? null;
  if (!figures) return posting;
  const cashFen = event.kind === 'cashDividend' ? figures.amountFen : 0;
  const paidE2 = figures.unitsE2 || Math.min(cashFen, posting.sellableE2);
  const unitsE2 = figures.unitsE2 - Math.max(0, Math.min(paidE2, position.unrecordedIncomeE2));
  return settled(posting, unitsE2, position.unitsE2 + unitsE2 === 0 ? -position.costFen : 0, cashFen);
}

/** The one place that says what each kind of event does to a position. Null when it does nothing. */
export function postingOf(position: Position, event: LedgerEvent): Posting | null {
  const { unitsE2, market } = position;
  switch (event.kind) {
    case 'buy':
    case 'opening':
      return buyPosting(position, event);
    case 'sell':
      return sellPosting(position, event);
    case 'cashDividend':
    case 'reinvestedDividend':
      return recordedDividendPosting(position, event);
    case 'income':
      return unitsPosting(
        position,
        'income',
        event.day,
        rowIncomeE2(market.fund.series, event.row, unitsE2, position.inTransit),
      );
    case 'split':
      return unitsPosting(position, 'split', event.day, mulDiv(unitsE2, event.splitE9, E9) - unitsE2);
    case 'payout':
      event.payout.earnedFen = mulDiv(unitsE2, event.payout.dividendE8, E8);
      return null;
  }
}
