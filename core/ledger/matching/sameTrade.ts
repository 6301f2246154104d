import { epochDay, type EpochDay } from '../../common/dates';
import type { NavE4 } from '../../common/money';
import { tradingDayIndex, type Calendar } from '../../market/calendar';
import { dealingFor, launchDayFor, type FundMarket } from '../../market/dealing';
import { MATCH_WITHIN_DAYS } from '../accounting/dividends';
import { isLegacy } from '../accounting/upgrade';
import { mayShareAccount } from '../model/account';
import {
  isFullyStated,
  orderDay,
  tradeKind,
  type LedgerTrade,
  type TradeFigures,
  type TradeTerms,
} from '../model/trade';
import { INSTALMENT_ID_PREFIX } from '../plans/plan';

/** Two entries are surely one trade, or probably one, and then only the user can tell. */
export type MatchCertainty = 'same' | 'similar';

/** An entry with all that the comparison needs to know of it. */
export interface ComparableTrade {
  trade: LedgerTrade;
  kind: string;
  /** With the figures that the replay derived, if it is in the ledger. */
  figures: Pick<TradeTerms, 'amount' | 'units' | 'nav'>;
  /** The place in the trading calendar of its dealing day, or of a dividend's ex-date. */
  place: number;
  publishedNavE4: NavE4 | undefined;
  /** The name of what it records, if a holding has only one such thing a day, whatever its size. */
  occasion: 'opening' | 'instalment' | 'payout' | 'launch' | null;
}

/** What a trade does, whether or not it is part of a switch, since a file may list only one leg. */
export function kindKey(terms: TradeTerms): string {
  if (terms.isAdjustment) return `adjustment-${terms.type}`;
  return terms.dividendChoice ?? (terms.switchId === undefined ? tradeKind(terms) : terms.type);
}

function exDayOf({ date }: TradeTerms, { fund }: FundMarket): EpochDay | null {
  const day = epochDay(date);
  const near = fund.series.events.filter(
    (event) => event.dividendE8 > 0 && Math.abs(event.day - day) <= MATCH_WITHIN_DAYS,
  );
  return near.sort((a, b) => Math.abs(a.day - day) - Math.abs(b.day - day)).at(0)?.day ?? null;
}

function occasionOf(trade: LedgerTrade, isPayout: boolean, isAtLaunch: boolean): ComparableTrade['occasion'] {
  if (trade.isOpening) return 'opening';
  if (trade.id.startsWith(INSTALMENT_ID_PREFIX)) return 'instalment';
  return isPayout ? 'payout' : isAtLaunch ? 'launch' : null;
}

export function comparableTradeOf(
  trade: LedgerTrade,
  derived: TradeFigures | null,
  market: FundMarket | undefined,
  calendar: Calendar,
): ComparableTrade {
  const exDay = market && trade.type === 'dividend' && !trade.dividendChoice ? exDayOf(trade, market) : null;
  const isBeforeLaunch = market && trade.type === 'buy' && orderDay(trade) <= market.fund.series.days[0];
  const launchDay = isBeforeLaunch ? launchDayFor(market, orderDay(trade), trade.nav) : null;
  const day = exDay ?? launchDay ?? orderDay(trade);
  const dealing = market && dealingFor(market, day);
  return {
    trade,
    kind: kindKey(trade),
    figures: derived ? { amount: derived.amountFen, units: derived.unitsE2, nav: derived.navE4 } : trade,
    place: tradingDayIndex(calendar, dealing && !trade.isOpening && trade.units !== 0 ? dealing.day : day),
    publishedNavE4: dealing?.navE4,
    occasion: occasionOf(trade, exDay !== null, launchDay !== null),
  };
}

function haveOneSize(entry: ComparableTrade, other: ComparableTrade): boolean {
  const { amount, units, dividendChoice } = entry.trade;
  if (entry.kind !== other.kind) return false;
  if (dividendChoice || (amount === other.trade.amount && units === other.trade.units)) return true;
  return (!!amount && amount === other.figures.amount) || (!!units && units === other.figures.units);
}

/** 0.2.1 knew fewer columns, so it may have taken a row's sum before its charges, or its confirmation's date. */
function isOldImport({ trade }: ComparableTrade): boolean {
  return isLegacy(trade) && trade.importedAt !== undefined;
}

function differByCharges({ trade: { amount, fee } }: ComparableTrade, { figures }: ComparableTrade): boolean {
  return !!amount && !!figures.amount && Math.abs(amount - figures.amount) <= (fee ?? 0);
}

/** Two records of one opening balance, dividend or instalment would count it twice, even if their sizes differ. */
function recordOneOccasion(entry: ComparableTrade, other: ComparableTrade): boolean {
  if (entry.place !== other.place || entry.trade.accountId !== other.trade.accountId) return false;
  if (entry.kind === other.kind && isOldImport(other) && differByCharges(entry, other)) return true;
  if (entry.kind === 'sell') return !!other.trade.isSellAll && other.trade.importedAt === undefined;
  return entry.occasion !== null && entry.occasion === other.occasion;
}

/** For entries of one size that are a few days apart. */
function likenessAcrossDays(
  entry: ComparableTrade,
  other: ComparableTrade,
  areBothImported: boolean,
): MatchCertainty | null {
  // A plan's date is exact, so nothing earlier is its instalment.
  if (entry.occasion === 'instalment' && other.place < entry.place) return null;
  const { amount, units, nav } = entry.figures;
  const haveOnePrice = nav === other.figures.nav && entry.publishedNavE4 !== other.publishedNavE4;
  if (!areBothImported) return haveOnePrice && nav !== null ? 'same' : 'similar';
  if (isOldImport(other) && other.place > entry.place) return 'similar';
  // Two statements of a daily plan meet at like buys, so only the other day's price shows one trade.
  return haveOnePrice && amount === other.figures.amount && units === other.figures.units ? 'similar' : null;
}

/** Whether a new entry is an entry of the ledger. They are of one fund, and at most a few trading days apart. */
export function matchCertaintyOf(entry: ComparableTrade, other: ComparableTrade): MatchCertainty | null {
  if (!haveOneSize(entry, other)) return recordOneOccasion(entry, other) ? 'similar' : null;
  if (!mayShareAccount(entry.trade, other.trade)) return null;
  const areBothImported = entry.trade.importedAt !== undefined && other.trade.importedAt !== undefined;
  const [haveOneDay, haveOneDate] = [entry.place === other.place, entry.trade.date === other.trade.date];
  // Statements of one sort date a trade alike, so Friday evening's buy in one need not be Monday morning's in the next.
  const mayBeTwo =
    areBothImported &&
    haveOneDay !== haveOneDate &&
    entry.occasion === null &&
    !isLegacy(other.trade) &&
    isFullyStated(entry.trade) === isFullyStated(other.trade);
  const likeness = haveOneDay || haveOneDate ? 'same' : likenessAcrossDays(entry, other, areBothImported);
  return likeness && (mayBeTwo || entry.trade.accountId !== other.trade.accountId ? 'similar' : likeness);
}
