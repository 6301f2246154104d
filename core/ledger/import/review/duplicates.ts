import type { IsoDate } from '../../../common/dates';
import { groupBy } from '../../../common/collections/groupBy';
import { dealingFor, type FundMarket } from '../../../market/dealing';
import { mayShareAccount } from '../../model/account';
import { inReplayOrder } from '../../accounting/events';
import { CONFIRMED_WITHIN_DAYS, dealingPlace, orderDay, standsFor, type LedgerTrade } from '../../model/trade';
import type { Unmatched } from './alreadyImported';

/** Why a row would probably count something twice, with the date of the trade that counts it already. */
export interface Duplicate {
  about: 'twin' | 'otherAccount' | 'beforeOpening' | 'afterHistory';
  date: IsoDate;
}

/** A dividend is recorded on its ex-date, and paid up to this many trading days later. */
const PAID_WITHIN_DAYS = 7;

/** In trading days, nearest first. */
const LAGS = Array.from({ length: 2 * PAID_WITHIN_DAYS + 1 }, (_, place) => place - PAID_WITHIN_DAYS).sort(
  (a, b) => Math.abs(a) - Math.abs(b),
);

function haveOneSize(row: LedgerTrade, trade: LedgerTrade): boolean {
  const isAlike = (!!row.amount && row.amount === trade.amount) || (!!row.units && row.units === trade.units);
  return (
    isAlike && row.type === trade.type && row.isOpening === trade.isOpening && row.isAdjustment === trade.isAdjustment
  );
}

/** Whether a row and a trade of its size, so many trading days apart, are one trade under two dates or accounts. */
function areTwins(row: LedgerTrade, trade: LedgerTrade, lagDays: number, market: FundMarket): boolean {
  const withinDays = row.type === 'dividend' ? PAID_WITHIN_DAYS : CONFIRMED_WITHIN_DAYS;
  if (Math.abs(lagDays) > withinDays || !mayShareAccount(row, trade)) return false;
  if (lagDays === 0 || trade.importedAt === undefined) return true;
  // Two statements of a daily plan meet at like buys, so only the other day's price shows one trade.
  const [own, other] = [row, trade].map((each) => dealingFor(market, orderDay(each))?.navE4);
  return row.amount === trade.amount && row.units === trade.units && own !== other;
}

/** Each trade of the ledger is the twin of one row, the nearest in time. */
function twinsOf({ rows, free }: Unmatched, market: FundMarket): Map<LedgerTrade, Duplicate> {
  const byPlace = groupBy(free, (trade) => dealingPlace(trade, market.calendar));
  const placed = free.length === 0 ? [] : rows.map((row) => ({ row, place: dealingPlace(row, market.calendar) }));
  const twins = new Map<LedgerTrade, Duplicate>();
  for (const lagDays of LAGS) {
    for (const { row, place } of placed) {
      const near = byPlace.get(place + lagDays);
      const twin =
        !twins.has(row) && near?.find((trade) => haveOneSize(row, trade) && areTwins(row, trade, lagDays, market));
      if (!near || !twin) continue;
      near.splice(near.indexOf(twin), 1);
      twins.set(row, { about: twin.accountId === row.accountId ? 'twin' : 'otherAccount', date: twin.date });
    }
  }
  return twins;
}

/** Each account's latest opening balance, which stands for all that an earlier one does. */
function latestOpenings(trades: readonly LedgerTrade[]): LedgerTrade[] {
  const openings = inReplayOrder(trades.filter((trade) => trade.isOpening));
  return [...new Map(openings.map((opening) => [opening.accountId, opening])).values()];
}

/**
 * The new rows of one fund that the ledger, or an opening balance among them, probably counts already. An export's
 * rows were one ledger, so they are not held against each other.
 */
export function duplicatesOf(
  unmatched: Unmatched,
  ledger: readonly LedgerTrade[],
  market: FundMarket,
  isExport: boolean,
): Map<LedgerTrade, Duplicate> {
  const duplicates = twinsOf(unmatched, market);
  function mark(about: Duplicate['about'], causeOf: (row: LedgerTrade) => LedgerTrade | undefined): void {
    for (const row of unmatched.rows) {
      const cause = !duplicates.has(row) && causeOf(row);
      if (cause) duplicates.set(row, { about, date: cause.date });
    }
  }
  const held = isExport ? unmatched.free : ledger;
  const openings = latestOpenings(held);
  mark('beforeOpening', (row) => openings.find((opening) => mayShareAccount(opening, row) && standsFor(opening, row)));
  mark(
    'afterHistory',
    (row) => row.isOpening && held.find((trade) => mayShareAccount(row, trade) && standsFor(row, trade)),
  );
  const own = isExport ? [] : latestOpenings(unmatched.rows.filter((row) => !duplicates.has(row)));
  mark('beforeOpening', (row) => own.find((opening) => opening.accountId === row.accountId && standsFor(opening, row)));
  return duplicates;
}
