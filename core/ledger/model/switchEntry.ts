import type { IsoDate } from '../../common/dates';
import type { FundMarket } from '../../market/dealing';
import { MAX_SWITCH_DAYS, orderDay, TRADE_SCHEMA, type LedgerTrade } from './trade';
import { blankEntry, entryOf, readEntry, type EntryErrors, type ReadEntry, type TradeEntry } from './tradeEntry';

/** The buy of a switch is in its sell's account, and on its date unless the user gives a later one. */
export function switchInEntry(sell: TradeEntry, typed: Partial<TradeEntry>): TradeEntry {
  const entry = { ...blankEntry('', 'switchIn', sell.date), ...typed };
  return { ...entry, accountId: sell.accountId, afterCutoff: sell.afterCutoff && entry.date === sell.date };
}

function switchErrors(sell: TradeEntry, buy: TradeEntry, markets: ReadonlyMap<string, FundMarket>): EntryErrors {
  const [from, to] = [sell, buy].map(({ fundCode }) => markets.get(fundCode)?.fund.terms.currency);
  const gapDays = orderDay(buy) - orderDay(sell);
  return {
    ...(from && to && from !== to && { fundCode: 'otherCurrency' }),
    ...(buy.fundCode && buy.fundCode === sell.fundCode && { fundCode: 'sameFund' }),
    ...((gapDays < 0 || gapDays > MAX_SWITCH_DAYS) && { date: 'outsideSwitch' }),
  };
}

/** Reads the form's one trade, or the sell and the buy of a switch. */
export function readEntries(
  entries: readonly TradeEntry[],
  markets: ReadonlyMap<string, FundMarket>,
  today: IsoDate,
): ReadEntry[] {
  return entries.map((entry, place) => {
    const read = readEntry(entry, markets.get(entry.fundCode), today);
    const errors = place === 0 ? {} : switchErrors(entries[0], entry, markets);
    return Object.keys(errors).length === 0 ? read : { ...read, terms: null, errors: { ...read.errors, ...errors } };
  });
}

/** It comes from the sell's id, so that two devices which both turn one sell into a switch store one buy. */
function switchInId(sellId: string, ledger: readonly LedgerTrade[]): string {
  const id = `${sellId}-in`;
  return ledger.some((trade) => trade.id === id && trade.switchId !== sellId) ? switchInId(id, ledger) : id;
}

/** What saving the form stores, or null while it has an error. Edited trades keep their identity, and a new one takes `fresh`. */
export function tradesToStore(
  read: readonly ReadEntry[],
  accountId: string,
  existing: readonly LedgerTrade[],
  fresh: Pick<LedgerTrade, 'id' | 'createdAt' | 'importedAt'>,
  ledger: readonly LedgerTrade[] = [],
): LedgerTrade[] | null {
  const first = existing.at(0) ?? fresh;
  const switchId = read.length > 1 ? (existing.at(1)?.switchId ?? first.id) : undefined;
  const trades = read.flatMap(({ terms }, place): LedgerTrade[] => {
    const { id, createdAt, importedAt } =
      existing.at(place) ?? (place === 0 ? first : { ...first, id: switchInId(first.id, ledger) });
    return terms ? [{ ...terms, id, createdAt, importedAt, accountId, switchId, schema: TRADE_SCHEMA }] : [];
  });
  return trades.length === read.length ? trades : null;
}

/** The form for one stored trade, or for both legs of a switch. A leg that has lost the other is a plain buy or sell. */
export function formEntriesOf(trades: readonly LedgerTrade[], markets: ReadonlyMap<string, FundMarket>): TradeEntry[] {
  return trades.map((trade) =>
    entryOf(trades.length > 1 ? trade : { ...trade, switchId: undefined }, markets.get(trade.fundCode)),
  );
}
