import { matchOpenings, matchTrades, type Match, type MatchedLedger } from '../../matching/matchTrades';
import { mayShareAccount } from '../../model/account';
import type { LedgerTrade } from '../../model/trade';
import { confirmedBy, settlePendingOrders } from './confirmations';
import { tradesOf, unsettled, type Entry } from './entries';

/**
 * Settles the rows that the ledger surely has. Returns the rest of those that it, or an opening balance in the file,
 * probably counts already. An export's rows were one ledger, so they are not held against each other.
 */
export function matchWithLedger(
  entries: readonly Entry[],
  ledger: MatchedLedger,
  isExport: boolean,
): Map<Entry, Match> {
  const matches = matchTrades(tradesOf(unsettled(entries)), ledger);
  const free = new Set(ledger.trades);
  unsettled(entries).forEach((entry) => {
    const found = matches.get(entry.trade);
    if (found?.relation !== 'same') return;
    const confirmed = isExport ? null : confirmedBy(entry.trade, found.trade);
    entry.outcome = {
      status: confirmed ? 'updated' : 'alreadyImported',
      trade: confirmed ?? entry.trade,
      match: found.trade,
    };
    free.delete(found.trade);
  });
  settlePendingOrders(
    entries,
    { ...ledger, trades: [...free] },
    ledger.trades.filter(({ type }) => type === 'sell'),
  );

  const duplicates = new Map<Entry, Match>();
  let rest = unsettled(entries);
  function addDuplicates(found: ReadonlyMap<LedgerTrade, Match>): void {
    rest = rest.filter((entry) => {
      const match = found.get(entry.trade);
      if (match) duplicates.set(entry, match);
      return !match;
    });
  }
  addDuplicates(matches);
  addDuplicates(matchOpenings(tradesOf(rest), isExport ? [...free] : ledger.trades, mayShareAccount));
  const ownOpenings = isExport ? [] : tradesOf(rest).filter((trade) => trade.isOpening);
  addDuplicates(
    new Map([...matchOpenings(tradesOf(rest), ownOpenings)].filter(([, { relation }]) => relation === 'beforeOpening')),
  );
  return duplicates;
}
