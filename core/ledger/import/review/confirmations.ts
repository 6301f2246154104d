import { groupBy } from '../../../common/collections/groupBy';
import { sum } from '../../../common/math/sum';
import { isLegacy } from '../../accounting/upgrade';
import { matchTrades, type MatchedLedger } from '../../matching/matchTrades';
import { figuresAt, holdingKey, isFullyStated, orderDay, tradeKind, type LedgerTrade } from '../../model/trade';
import { tradesOf, unsettled, type Entry } from './entries';

function passOver(order: Entry): void {
  order.outcome = { status: 'passedOver', reason: 'confirmedInFile' };
}

/** All of a holding's subscriptions are settled together at the launch, in one row of results or in several. */
function joinSubscriptions(entries: readonly Entry[]): void {
  const subscriptions = unsettled(entries).filter(({ row }) => row.type.isSubscription);
  for (const own of groupBy(subscriptions, ({ trade }) => `${holdingKey(trade)} ${trade.date}`).values()) {
    const namedResults = own.filter(({ row, trade }) => row.type.stage === 'result' && trade.units);
    const results = namedResults.length > 0 ? namedResults : own.filter(({ trade }) => trade.units);
    const orders = results.length > 0 ? own.filter((entry) => !results.includes(entry)) : [];
    if (results.length === 1 && orders.length > 0)
      results[0].trade.amount ??= sum(orders, ({ trade }) => trade.amount ?? 0) || null;
    orders.forEach(passOver);
  }
}

/** Where a file lists both an order and its confirmation, only the confirmation counts. */
export function joinOrdersInFile(entries: readonly Entry[], ledger: MatchedLedger): void {
  joinSubscriptions(entries);
  const orders = unsettled(entries).filter(({ row, trade }) => row.isPending && !isFullyStated(trade));
  if (orders.length === 0) return;
  const confirmed = tradesOf(unsettled(entries)).filter(isFullyStated);
  // As if typed, an order matches a later row that has its NAV.
  const byTrade = new Map(
    orders.map((order): [LedgerTrade, Entry] => [{ ...order.trade, importedAt: undefined }, order]),
  );
  for (const [confirmation, { trade, relation }] of matchTrades(confirmed, {
    ...ledger,
    trades: [...byTrade.keys()],
  })) {
    const order = byTrade.get(trade);
    // The evening's order is still pending when the morning's is confirmed.
    if (order && relation === 'same' && orderDay(trade) <= orderDay(confirmation)) passOver(order);
  }
}

/** 0.2.1 stored a buy's estimated units as if they were confirmed, with no fee. */
function isEstimated(trade: LedgerTrade): boolean {
  if (!isFullyStated(trade)) return true;
  const isOldBuy = isLegacy(trade) && tradeKind(trade) === 'buy' && trade.fee === 0;
  return isOldBuy && figuresAt({ ...trade, units: null }, trade.nav)?.unitsE2 === trade.units;
}

/** The ledger's trade with a row's confirmed figures in place of its estimated ones. Null if the row adds nothing. */
export function confirmedBy(row: LedgerTrade, stored: LedgerTrade): LedgerTrade | null {
  // With its id, the row is where the trade came from, and any difference is the user's own edit.
  if (row.id === stored.id || !isEstimated(stored)) return null;
  const { date, afterCutoff, amount, units, nav, fee } = row;
  if (!isFullyStated(row)) return stored.fee === null && fee !== null ? { ...stored, fee } : null;
  return amount === stored.amount && units === stored.units
    ? null
    : { ...stored, date, afterCutoff, amount, units, nav, fee };
}

/** A row as it stood while it was pending: what was applied for, and nothing confirmed. */
function asOrdered({ trade, row: { figures } }: Entry): LedgerTrade {
  const { appliedAmount, appliedUnits } = figures;
  return appliedAmount || appliedUnits
    ? { ...trade, amount: appliedAmount || null, units: appliedUnits || null }
    : trade;
}

/**
 * Settles the orders that an earlier file left pending, and that then went through only in part or not at all.
 * `ledger` has the trades that no row has matched.
 */
export function settlePendingOrders(
  entries: readonly Entry[],
  ledger: MatchedLedger,
  sells: readonly LedgerTrade[],
): void {
  const pending = ledger.trades.filter((trade) => trade.importedAt !== undefined && !isFullyStated(trade));
  if (pending.length === 0) return;
  const isPartial = ({ outcome, trade, row: { figures } }: Entry): boolean =>
    !outcome &&
    (figures.appliedAmount > (trade.amount ?? Infinity) || figures.appliedUnits > (trade.units ?? Infinity));
  const byOrder = new Map(
    entries.filter((entry) => entry.row.voidError ?? isPartial(entry)).map((entry) => [asOrdered(entry), entry]),
  );
  const matches = matchTrades([...byOrder.keys()], { ...ledger, trades: pending });
  byOrder.forEach((entry, order) => {
    const { trade: match, relation } = matches.get(order) ?? {};
    if (!match || relation !== 'same' || match.date !== order.date || match.afterCutoff !== order.afterCutoff) return;
    const mayBeNeeded =
      match.type === 'buy' &&
      sells.some((sell) => holdingKey(sell) === holdingKey(match) && orderDay(sell) >= orderDay(match));
    const { amount, units, nav, fee } = entry.trade;
    if (!entry.row.voidError)
      entry.outcome = { status: 'updated', match, trade: { ...match, amount, units, nav, fee } };
    else if (!mayBeNeeded && !match.switchId)
      entry.outcome = { status: 'updated', match, trade: match, isCancelled: true };
  });
}
