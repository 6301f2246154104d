import { epochDay } from '../../common/dates';
import type { Fen } from '../../common/money';
import type { FundSeries } from '../../market/navSeries';
import type { LedgerTrade } from '../model/trade';
import type { Position } from './position';
import { isDividend, type Payout, type Posting, type TradePosting } from './posting';

/** People record a dividend on its ex-date, on the day it was paid, or on the day they noticed it. */
export const MATCH_WITHIN_DAYS = 10;

/** A later record still stands for a dividend if their amounts agree. */
const LATE_MATCH_WITHIN_DAYS = 90;
const SAME_AMOUNT_SHARE = 0.05;

export function isCloseToPayout(amountFen: Fen, { earnedFen }: Payout, share = SAME_AMOUNT_SHARE): boolean {
  return earnedFen > 0 && Math.abs(amountFen - earnedFen) <= share * earnedFen;
}

/** Gives each of the feed's dividends its record, closest first, so that one record never covers two. */
export function matchByDate(payouts: readonly Payout[], trades: readonly LedgerTrade[]): void {
  if (payouts.length === 0) return;
  const records = new Set(trades.filter((trade) => trade.type === 'dividend' && !trade.dividendChoice));
  const pairs = [...records].flatMap((record) => {
    const day = epochDay(record.date);
    const near = payouts.filter(({ exDay }) => Math.abs(exDay - day) <= MATCH_WITHIN_DAYS);
    return near.map((payout) => ({ record, payout, day, gapDays: Math.abs(payout.exDay - day) }));
  });
  pairs.sort((a, b) => a.gapDays - b.gapDays || a.day - b.day || (b.record.amount ?? 0) - (a.record.amount ?? 0));
  for (const { record, payout } of pairs) if (!payout.record && records.delete(record)) payout.record = record;
}

function hasFeedPassed({ series }: FundSeries, { day }: Posting): boolean {
  return day <= series.days[series.days.length - 1];
}

/**
 * Matches the first record that stands for no dividend yet to an earlier one of its amount. Amounts are known only
 * after a replay, and a match changes the later ones, so true means that the position must be replayed.
 */
export function matchOneByAmount({ postings, payouts, market }: Position): boolean {
  if (payouts.length === 0) return false;
  for (const posting of postings) {
    const { trade, figures } = posting;
    if (trade?.type !== 'dividend' || !figures || posting.payout?.earnedFen || !hasFeedPassed(market.fund, posting))
      continue;
    const day = epochDay(trade.date);
    const payout = payouts.findLast(
      (each) =>
        !each.record &&
        each.exDay <= day &&
        day - each.exDay <= LATE_MATCH_WITHIN_DAYS &&
        isCloseToPayout(figures.amountFen, each),
    );
    if (!payout) continue;
    if (posting.payout) posting.payout.record = null;
    payout.record = trade;
    return true;
  }
  return false;
}

/** How a dividend in a holding's history stands against the feed. Null for anything else, or when there is no remark. */
export function dividendStatus(
  posting: Posting,
  fund: FundSeries,
): 'calculated' | 'notReceived' | 'differs' | 'notInFeed' | null {
  const { trade, payout, figures } = posting;
  if (!isDividend(posting) || !figures) return null;
  if (!trade) return 'calculated';
  if (figures.amountFen === 0) return 'notReceived';
  if (payout) return isCloseToPayout(figures.amountFen, payout) ? null : 'differs';
  return fund.type !== 'money' && hasFeedPassed(fund, posting) ? 'notInFeed' : null;
}

/** The recorded dividends that are over 5% from what the units earned. */
export function differingDividends({ postings, market }: Position): TradePosting[] {
  return postings.filter((posting): posting is TradePosting => dividendStatus(posting, market.fund) === 'differs');
}
