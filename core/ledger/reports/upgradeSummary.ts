import { epochDay } from '../../common/dates';
import { sum } from '../../common/math/sum';
import type { Fen } from '../../common/money';
import { isCloseToPayout, MATCH_WITHIN_DAYS } from '../accounting/dividends';
import { foldPositions } from '../accounting/fold';
import type { Position } from '../accounting/position';
import { isDividend, isTradePosting } from '../accounting/posting';
import { isLegacy, withoutFeedDividends } from '../accounting/upgrade';
import { TRADE_SCHEMA, type LedgerTrade } from '../model/trade';
import { valuationOf } from './valuation';

/** How the total P/L of a ledger that 0.2.1 stored differs from what 0.2.1 would show today, and why. */
export interface UpgradeSummary {
  beforeFen: Fen;
  afterFen: Fen;
  calculatedFen: Fen;
  counts: Record<'calculated' | 'recalculated' | 'soldAll' | 'redated', number>;
}

/** Null when nothing changed. */
export function upgradeSummaryOf(
  positions: readonly Position[],
  stored: readonly LedgerTrade[],
): UpgradeSummary | null {
  const legacy = new Map(stored.filter(isLegacy).map((trade) => [trade.id, trade]));
  if (legacy.size === 0) return null;
  const asBefore = positions.map((position) => ({
    ...position,
    market: withoutFeedDividends(position.market),
    trades: position.trades.map((trade) => legacy.get(trade.id) ?? trade),
  }));
  const [beforeFen, afterFen] = [foldPositions(asBefore), positions].map((each) => valuationOf(each).profitFen ?? 0);
  if (beforeFen === afterFen) return null;

  const postings = positions.flatMap((position) => position.postings);
  const calculated = postings.filter((posting) => isDividend(posting) && !posting.trade);
  const upgraded = postings.filter(isTradePosting).filter(({ trade }) => isLegacy(trade));
  const orders = upgraded.filter(({ trade }) => !trade.dividendChoice);
  return {
    beforeFen,
    afterFen,
    calculatedFen: sum(calculated, ({ figures }) => figures?.amountFen ?? 0),
    counts: {
      calculated: calculated.length,
      recalculated: upgraded.length - orders.length,
      soldAll: orders.filter(({ trade, unitsE2 }) => trade.isSellAll && -unitsE2 !== legacy.get(trade.id)?.units)
        .length,
      redated: orders.filter(({ trade }) => trade.date !== legacy.get(trade.id)?.date).length,
    },
  };
}

/** Buys that 0.2.1 stored near a calculated dividend of about their amount, which they probably were. */
export function likelyReinvestments({ trades, payouts }: Position): LedgerTrade[] {
  const buys = trades.filter((trade) => isLegacy(trade) && trade.type === 'buy' && !trade.isOpening);
  const found = payouts.flatMap((payout) => {
    const isNear = ({ date, amount }: LedgerTrade): boolean =>
      isCloseToPayout(amount ?? 0, payout) && Math.abs(epochDay(date) - payout.exDay) <= MATCH_WITHIN_DAYS;
    return (!payout.record && buys.find(isNear)) || [];
  });
  return [...new Set(found)];
}

/** The buy once its owner has answered, after which it is not asked about again. */
export function withReinvestmentAnswer(buy: LedgerTrade, wasReinvestment: boolean): LedgerTrade {
  return { ...buy, schema: TRADE_SCHEMA, ...(wasReinvestment && { type: 'dividend', afterCutoff: false }) };
}
