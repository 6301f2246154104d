import { epochDay, isoDate, shanghaiMidnightMs, type EpochDay } from '../../common/dates';
import { lastOrderDayBefore, type FundMarket } from '../../market/dealing';
import type { NavEvent } from '../../market/navSeries';
import { E8, E9, mulDiv, worthFen, type Fen, type NavE4, type UnitsE2 } from '../../common/money';
import { indexAtOrBefore } from '../../common/collections/sorted';
import { DEFAULT_ACCOUNT_ID } from '../model/account';
import { totalAfter, tradeLines, type Replayed } from './replay';
import { pricedAt, type LedgerTrade, type TradeTerms } from '../model/trade';

/** People record a dividend on its ex-date, on the day it was paid, or on the day they noticed it. */
const MATCH_WITHIN_DAYS = 10;

export interface OwedDividend {
  accountId: string;
  day: EpochDay;
  amountFen: Fen;
  navE4: NavE4;
}

export interface DividendMatch {
  /** In the feed, and not in the ledger. */
  unrecorded: OwedDividend[];
  /** In the ledger, and not (or not yet) in the feed. */
  unannounced: LedgerTrade[];
  /** In both, each with its ex-date. */
  exDays: Map<LedgerTrade, EpochDay>;
}

/** What the units held before an event become, and what they are paid. */
export function throughEvent(heldE2: UnitsE2, event: NavEvent): { unitsE2: UnitsE2; payoutFen: Fen } {
  const unitsE2 = mulDiv(heldE2, event.splitE9, E9);
  return { unitsE2, payoutFen: mulDiv(unitsE2, event.dividendE8, E8) };
}

function owedDividends({ trades, position }: Replayed, market: FundMarket): OwedDividend[] {
  const { days, navE4, events } = market.fund.series;
  return events
    .map((event) => ({
      accountId: trades[0].accountId,
      day: event.day,
      amountFen: throughEvent(totalAfter(position, 'unitsE2', lastOrderDayBefore(market, event.day)), event).payoutFen,
      navE4: navE4[indexAtOrBefore(days, event.day)],
    }))
    .filter((owed) => owed.amountFen > 0);
}

/** Pairs the feed's dividends with the recorded ones, closest first, so that one record never covers two. */
export function matchDividends(replayed: Replayed, market: FundMarket): DividendMatch {
  const owed = owedDividends(replayed, market);
  const recorded = replayed.trades.filter((trade) => trade.type === 'dividend');
  const pairs = recorded.flatMap((trade) => {
    const day = epochDay(trade.date);
    const near = owed.filter((dividend) => Math.abs(dividend.day - day) <= MATCH_WITHIN_DAYS);
    return near.map((dividend) => ({ trade, dividend, gapDays: Math.abs(dividend.day - day) }));
  });

  const unrecorded = new Set(owed);
  const unannounced = new Set(recorded);
  const exDays = new Map<LedgerTrade, EpochDay>();
  for (const { trade, dividend } of pairs.sort((a, b) => a.gapDays - b.gapDays)) {
    if (!unrecorded.has(dividend) || !unannounced.delete(trade)) continue;
    unrecorded.delete(dividend);
    exDays.set(trade, dividend.day);
  }
  return { unrecorded: [...unrecorded], unannounced: [...unannounced], exDays };
}

/** A payout above this share of a holding's value was most likely earned by units that have been sold since. */
const LIKELY_YIELD = 0.25;

/** A late record is known for a dividend of the feed by an amount this near. */
const LIKE_AMOUNT_SHARE = 0.05;

/**
 * The day on which each recorded dividend was earned: its ex-date, however late it was recorded. One that the feed
 * lacks stays on its own day, unless too little was held by then: it then goes back to the sell of what earned it.
 */
export function earningDays(replayed: Replayed, market: FundMarket): Map<LedgerTrade, EpochDay> {
  const { exDays, unrecorded, unannounced } = matchDividends(replayed, market);
  if (unannounced.length === 0) return exDays;
  const { position } = replayed;
  const { days, navE4 } = market.fund.series;
  const heldFenBefore = (day: EpochDay): Fen => {
    const eve = lastOrderDayBefore(market, day);
    return worthFen(totalAfter(position, 'unitsE2', eve), navE4[indexAtOrBefore(days, eve)] ?? 0);
  };
  // Latest first, without those that a later one of a larger holding outdoes.
  let sells: { day: EpochDay; heldFen: Fen }[] = [];
  for (const { trade, day, figures, state, replacedE2 } of tradeLines(position)) {
    if (state !== 'settled' || !figures || trade.type === 'buy' || exDays.has(trade)) continue;
    const heldFen = heldFenBefore(day);
    const choices = [{ day, heldFen }, ...sells.filter((sell) => sell.heldFen > heldFen)];
    if (trade.type === 'sell') {
      sells = choices;
      continue;
    }
    const amountFen = figures.amountFen - replacedE2;
    const owed = unrecorded
      .filter((each) => each.day < day && Math.abs(each.amountFen - amountFen) <= LIKE_AMOUNT_SHARE * amountFen)
      .at(-1);
    if (owed) unrecorded.splice(unrecorded.indexOf(owed), 1);
    const earner = choices.find((each) => each.heldFen * LIKELY_YIELD >= amountFen) ?? choices[choices.length - 1];
    exDays.set(trade, (owed ?? earner).day);
  }
  return exDays;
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
