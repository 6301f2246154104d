import { epochDay, isoDate, shanghaiMidnightMs, type EpochDay } from '../../common/dates';
import type { Fen, NavE4 } from '../../common/money';
import { DEFAULT_ACCOUNT_ID } from '../model/account';
import { pricedAt, type LedgerTrade, type TradeTerms } from '../model/trade';
import type { Position } from './position';
import type { Payout } from './posting';

/** People record a dividend on its ex-date, on the day it was paid, or on the day they noticed it. */
export const MATCH_WITHIN_DAYS = 10;

/** Gives each of the feed's dividends its record, closest first, so that one record never covers two. */
export function matchByDate(payouts: readonly Payout[], trades: readonly LedgerTrade[]): void {
  if (payouts.length === 0) return;
  const records = new Set(trades.filter((trade) => trade.type === 'dividend'));
  const pairs = [...records].flatMap((record) => {
    const day = epochDay(record.date);
    const near = payouts.filter(({ exDay }) => Math.abs(exDay - day) <= MATCH_WITHIN_DAYS);
    return near.map((payout) => ({ record, payout, gapDays: Math.abs(payout.exDay - day) }));
  });
  pairs.sort((a, b) => a.gapDays - b.gapDays || (a.record.id < b.record.id ? -1 : Number(a.record.id > b.record.id)));
  for (const { record, payout } of pairs) if (!payout.record && records.delete(record)) payout.record = record;
}

export interface OwedDividend {
  accountId: string;
  day: EpochDay;
  amountFen: Fen;
  navE4: NavE4;
}

export function unrecordedDividends({ accountId, payouts }: Position): OwedDividend[] {
  return payouts
    .filter(({ earnedFen, record }) => earnedFen > 0 && !record)
    .map(({ exDay, earnedFen, navE4 }) => ({ accountId, day: exDay, amountFen: earnedFen, navE4 }));
}

/** The same on every device, so that two which both record a dividend make one trade. */
function dividendId(stem: string, trades: readonly LedgerTrade[]): string {
  return trades.some((trade) => trade.id === stem) ? dividendId(`${stem}_`, trades) : stem;
}

/** The trade that one tap on "cash" or "reinvested" adds to the others. */
export function dividendTrade(
  fundCode: string,
  owed: OwedDividend,
  reinvested: boolean,
  others: readonly LedgerTrade[],
): LedgerTrade {
  const date = isoDate(owed.day);
  const cash: TradeTerms = {
    fundCode,
    type: 'dividend',
    date,
    afterCutoff: false,
    amount: owed.amountFen,
    units: 0,
    nav: null,
    fee: 0,
  };
  const terms = reinvested ? pricedAt({ ...cash, units: null }, owed.navE4) : cash;
  const { accountId } = owed;
  const stem = `dividend-${fundCode}-${date}${accountId === DEFAULT_ACCOUNT_ID ? '' : `-${accountId}`}`;
  return { ...terms, accountId, id: dividendId(stem, others), createdAt: shanghaiMidnightMs(owed.day) };
}
