import { epochDay, isoDate, type EpochDay } from '../../../common/dates';
import { E4, type NavE4 } from '../../../common/money';
import { confirmationDay } from '../../../funds/fees';
import { tradingDayIndex } from '../../../market/calendar';
import {
  dealingFor,
  launchDayFor,
  MAX_CONFIRMATION_LAG_DAYS,
  predatesHistory,
  type FundMarket,
} from '../../../market/dealing';
import { MATCH_WITHIN_DAYS } from '../../accounting/dividends';
import { figuresAt, isOrder, orderDay, tradeKind, type TradeTerms } from '../../model/trade';
import type { FileTrade } from '../read/rows';

/** Some funds cut the last digit off where others round it. */
function isAbout(derived: number | undefined, stated: number): boolean {
  return derived !== undefined && Math.abs(derived - stated) <= 1;
}

/** Whether a NAV is the row's own: the one that it states, or else the one that turns its amount into its units. */
export function isOwnNav(terms: TradeTerms, navE4: NavE4 | undefined): boolean {
  const { amount, units, nav } = terms;
  if (nav !== null || !amount || !units || !navE4) return nav === navE4;
  return (
    isAbout(figuresAt({ ...terms, units: null }, navE4)?.unitsE2, units) ||
    isAbout(figuresAt({ ...terms, amount: null }, navE4)?.amountFen, amount)
  );
}

function hasNavOfDay(terms: TradeTerms, market: FundMarket, day: EpochDay): boolean {
  return isOwnNav(terms, dealingFor(market, day)?.navE4);
}

function tradingDaysBefore({ calendar }: FundMarket, confirmedDay: EpochDay): EpochDay[] {
  const place = Math.max(0, tradingDayIndex(calendar, confirmedDay));
  return calendar.slice(Math.max(0, place - MAX_CONFIRMATION_LAG_DAYS), place);
}

/** The latest of the row's day and the three trading days before whose NAV is the row's. */
function dayOfOwnNav(terms: TradeTerms, market: FundMarket): EpochDay | undefined {
  const days = [...tradingDaysBefore(market, epochDay(terms.date)), epochDay(terms.date)];
  return days.findLast((day) => hasNavOfDay(terms, market, day));
}

/** For a row that is dated by its confirmation: the day of its NAV, or else the day that the usual delay gives. */
function dayDealt(terms: TradeTerms, market: FundMarket): EpochDay {
  const confirmedDay = epochDay(terms.date);
  const usualDay = tradingDaysBefore(market, confirmedDay).findLast(
    (day) => confirmationDay(market, day) <= confirmedDay && !predatesHistory(market, day),
  );
  // A small trade's rounded units fit several days' NAVs, which is no proof against the usual day.
  if (usualDay !== undefined && terms.nav === null && hasNavOfDay(terms, market, usualDay)) return usualDay;
  return dayOfOwnNav(terms, market) ?? usualDay ?? confirmedDay;
}

/** A dividend is reinvested at its ex-date's NAV, and confirmed later. */
function dayReinvested({ date }: TradeTerms, { fund }: FundMarket): EpochDay {
  const day = epochDay(date);
  const payout = fund.series.events.findLast((event) => event.dividendE8 > 0 && event.day <= day);
  return payout && day - payout.day <= MATCH_WITHIN_DAYS ? payout.day : day;
}

/** A subscription buys at 1.00 on the fund's first day. Null for one that was really a later buy. */
function asSubscription(terms: TradeTerms, market: FundMarket): TradeTerms | null {
  const nav = terms.nav ?? E4;
  if (market.fund.series.days.length === 0) return { ...terms, nav };
  const launchDay = launchDayFor(market, orderDay(terms), nav);
  return launchDay === null ? null : { ...terms, nav, date: isoDate(launchDay), afterCutoff: false };
}

/** An order's time says "next NAV", but the row's own NAV may say otherwise, and an exchange has no cut-off. */
function isDealtOnItsDate(terms: TradeTerms, market: FundMarket): boolean {
  if (market.fund.terms.buyStatus === 'exchange') return true;
  return hasNavOfDay(terms, market, epochDay(terms.date)) && !hasNavOfDay(terms, market, orderDay(terms));
}

/** A row's trade on the day whose NAV priced it, which decides its side of a split or a dividend. */
export function onDealingDay({ type, dateOf }: FileTrade, terms: TradeTerms, market: FundMarket): TradeTerms {
  const subscription = type.isSubscription && asSubscription(terms, market);
  if (subscription) return subscription;
  if (dateOf === 'confirmation') {
    const kind = tradeKind(terms);
    if (isOrder(kind)) return { ...terms, date: isoDate(dayDealt(terms, market)), afterCutoff: false };
    return kind === 'reinvestedDividend' ? { ...terms, date: isoDate(dayReinvested(terms, market)) } : terms;
  }
  // The word 确认 alone does not say that the date is the confirmation's, so only the NAV can move it.
  const provenDay = type.stage === 'confirmation' && !terms.afterCutoff ? dayOfOwnNav(terms, market) : undefined;
  if (provenDay !== undefined) return { ...terms, date: isoDate(provenDay) };
  return terms.afterCutoff && !type.afterCutoff && isDealtOnItsDate(terms, market)
    ? { ...terms, afterCutoff: false }
    : terms;
}
