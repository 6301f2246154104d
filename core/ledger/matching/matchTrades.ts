import { groupBy } from '../../common/collections/groupBy';
import type { Calendar } from '../../market/calendar';
import { inReplayOrder } from '../accounting/events';
import { isTradePosting } from '../accounting/posting';
import { replay, type ReplayInputs } from '../accounting/replay';
import { isLegacy } from '../accounting/upgrade';
import { orderDay, type LedgerTrade, type TradeTerms } from '../model/trade';
import { comparableTradeOf, kindKey, matchCertaintyOf, type ComparableTrade, type MatchCertainty } from './sameTrade';

/** The ledger's entry that counts a new one already, and why. */
export interface Match {
  trade: LedgerTrade;
  relation: MatchCertainty | 'beforeOpening' | 'afterHistory';
}

/** Without a fund's market, its entries are compared as they are stored, by their order dates. */
export interface MatchedLedger extends ReplayInputs {
  calendar: Calendar;
}

/** In trading days. A platform confirms an order within two, and pays a dividend within seven. */
const MAX_LAG_DAYS = { buy: 2, sell: 2, dividend: 7 };

interface Pair {
  entry: LedgerTrade;
  /** The ledger's entries that are alike in every way, and not matched yet. */
  stack: LedgerTrade[];
  relation: MatchCertainty;
  distance: number;
}

function exactKey(trade: LedgerTrade): string {
  const { fundCode, accountId, date, afterCutoff, amount, units, fee } = trade;
  return `${fundCode} ${accountId} ${kindKey(trade)} ${date} ${afterCutoff} ${amount} ${units} ${fee}`;
}

/**
 * An entry that shares one of these with the ledger's is that trade. An imported trade's id comes from its row, so it
 * finds the row again after an edit. For 0.2.1's imports it goes first, since a row may now be given another date.
 */
const IDENTITIES: { keyOf: (trade: LedgerTrade) => string; appliesTo: (stored: LedgerTrade) => boolean }[] = [
  { keyOf: ({ id }) => id, appliesTo: isLegacy },
  { keyOf: exactKey, appliesTo: () => true },
  { keyOf: ({ id }) => id, appliesTo: () => true },
];

/** Lower is closer: sure before probable, then the entry's own account, its own date, and the nearest day. */
function distanceOf(entry: ComparableTrade, other: ComparableTrade, likeness: MatchCertainty): number {
  const differences = [
    likeness !== 'same',
    entry.trade.accountId !== other.trade.accountId,
    entry.trade.date !== other.trade.date,
  ];
  const rank = differences.reduce((total, differs) => 2 * total + Number(differs), 0);
  return rank * (MAX_LAG_DAYS.dividend + 1) + Math.abs(entry.place - other.place);
}

function likelyPairs(entries: readonly LedgerTrade[], free: readonly LedgerTrade[], ledger: MatchedLedger): Pair[] {
  const { markets, calendar } = ledger;
  const postings = replay(ledger).flatMap((position) => position.postings.filter(isTradePosting));
  const postingsById = new Map(postings.map((posting) => [posting.trade.id, posting]));
  const freeByFund = groupBy(free, (trade) => trade.fundCode);
  const pairs: Pair[] = [];
  groupBy(entries, (entry) => entry.fundCode).forEach((own, code) => {
    const market = markets.get(code);
    const stacks = [...groupBy(freeByFund.get(code) ?? [], exactKey).values()].map((stack) => {
      const { trade = stack[0], figures = null } = postingsById.get(stack[0].id) ?? {};
      return { stack, other: comparableTradeOf(trade, figures, market, calendar) };
    });
    const byPlace = groupBy(stacks, ({ other }) => other.place);
    for (const entry of stacks.length > 0 ? own : []) {
      const compared = comparableTradeOf(entry, null, market, calendar);
      for (let lagDays = -MAX_LAG_DAYS[entry.type]; lagDays <= MAX_LAG_DAYS[entry.type]; lagDays++)
        byPlace.get(compared.place + lagDays)?.forEach(({ stack, other }) => {
          const relation = matchCertaintyOf(compared, other);
          if (relation) pairs.push({ entry, stack, relation, distance: distanceOf(compared, other, relation) });
        });
    }
  });
  return pairs;
}

/**
 * Finds which new entries the ledger has already, be they a file's rows or a plan's instalments. Each of the ledger's
 * trades matches at most one, the closest, so two identical rows stay two trades.
 */
export function matchTrades(entries: readonly LedgerTrade[], ledger: MatchedLedger): Map<LedgerTrade, Match> {
  const matches = new Map<LedgerTrade, Match>();
  const free = new Set(ledger.trades);
  function take(entry: LedgerTrade, stack: LedgerTrade[] | undefined, relation: MatchCertainty): boolean {
    const trade = stack?.pop();
    if (trade) matches.set(entry, { trade, relation });
    return !!trade && free.delete(trade);
  }

  let unmatched = entries;
  for (const { keyOf, appliesTo } of IDENTITIES) {
    const stacks = groupBy([...free].filter(appliesTo), keyOf);
    if (stacks.size > 0) unmatched = unmatched.filter((entry) => !take(entry, stacks.get(keyOf(entry)), 'same'));
  }
  if (unmatched.length === 0 || free.size === 0) return matches;
  for (const { entry, stack, relation } of likelyPairs(unmatched, [...free], ledger).sort(
    (a, b) => a.distance - b.distance,
  ))
    if (!matches.has(entry)) take(entry, stack, relation);
  return matches;
}

/** Whether the first is an opening balance that counts the second. Two balances of one day are two lots. */
function covers(opening: TradeTerms, trade: TradeTerms): boolean {
  if (!opening.isOpening || trade.dividendChoice) return false;
  return orderDay(trade) + (trade.isOpening || trade.isAdjustment ? 1 : 0) <= orderDay(opening);
}

function haveOneAccount(one: LedgerTrade, other: LedgerTrade): boolean {
  return one.accountId === other.accountId;
}

/**
 * An opening balance stands for all of its holding's trades up to its date. This finds the new entries that one of the
 * ledger's balances counts, and the new balances that would count the ledger's trades again.
 */
export function matchOpenings(
  entries: readonly LedgerTrade[],
  ledger: readonly LedgerTrade[],
  shareAccount = haveOneAccount,
): Map<LedgerTrade, Match> {
  const matches = new Map<LedgerTrade, Match>();
  const ledgerByFund = groupBy(ledger, (trade) => trade.fundCode);
  const openingsByFund = groupBy(inReplayOrder(ledger.filter((trade) => trade.isOpening)), (trade) => trade.fundCode);
  // An account's latest balance stands for all that an earlier one does.
  openingsByFund.forEach((openings, code) =>
    openingsByFund.set(code, [...new Map(openings.map((opening) => [opening.accountId, opening])).values()]),
  );
  entries.forEach((entry) => {
    const isBeside = (other: LedgerTrade): boolean => other.id !== entry.id && shareAccount(entry, other);
    const opening = openingsByFund.get(entry.fundCode)?.find((other) => isBeside(other) && covers(other, entry));
    const covered =
      entry.isOpening && ledgerByFund.get(entry.fundCode)?.find((other) => isBeside(other) && covers(entry, other));
    if (opening) matches.set(entry, { trade: opening, relation: 'beforeOpening' });
    else if (covered) matches.set(entry, { trade: covered, relation: 'afterHistory' });
  });
  return matches;
}
