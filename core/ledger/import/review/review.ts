import { groupBy } from '../../../common/collections/groupBy';
import { shortHash } from '../../../common/documents/shortHash';
import { accountFirstNamed, accountNamed, MAX_ACCOUNTS, newAccount, type LedgerAccount } from '../../model/account';
import type { ReplayInputs } from '../../accounting/replay';
import { exportFormatOf } from '../exportCsv';
import { orderDay, switchLegs, TRADE_SCHEMA, type LedgerTrade } from '../../model/trade';
import { duplicatesOf } from './duplicates';
import { warningOf, type Warning } from './warnings';
import { kindKey, withoutAlreadyImported } from './alreadyImported';
import { refusedSells } from './oversells';
import { checkedTerms } from './pricing';
import { pairSwitches } from './switches';
import type { ParsedFile } from '../read/reading';
import type { FileTrade, RefusedRow, RowError } from '../read/rows';
import type { Line } from '../read/sheet';

export const ROW_STATUSES = ['new', 'alreadyImported', 'refused'] as const;

export type RowStatus = (typeof ROW_STATUSES)[number];

export type ReviewedRow =
  | { status: 'new' | 'alreadyImported'; line: Line; trade: LedgerTrade; warning: Warning | null }
  | ({ status: 'refused' } & RefusedRow);

/** The ledger that a file is to join. */
export interface Destination extends ReplayInputs {
  /** For the rows that name none. */
  accountId: string;
  nowMs: number;
  /** The user says that the rows which look counted already are trades of their own. */
  takesDuplicates?: boolean;
}

export interface ImportReview {
  /** In the file's order. */
  rows: ReviewedRow[];
  /** What importing adds. */
  trades: LedgerTrade[];
  accounts: LedgerAccount[];
  /** The rows that look counted already, whether they are taken or not. */
  duplicateCount: number;
}

/** By date, time and content, so that the order of a file's rows changes nothing. */
function inOwnOrder(rows: readonly FileTrade[]): { row: FileTrade; content: string }[] {
  return rows
    .map((row) => {
      const { date, fundCode, afterCutoff, amount, units, nav, fee } = row.terms;
      const content = `${date} ${fundCode} ${kindKey(row.terms)} ${+afterCutoff} ${amount} ${units} ${nav} ${fee ?? 0}`;
      return { row, content, day: orderDay(row.terms), text: `${content} ${row.accountName}` };
    })
    .sort((a, b) => a.day - b.day || a.row.seconds - b.row.seconds || (a.text < b.text ? -1 : Number(a.text > b.text)));
}

/** Finds each name's account, adding those that the ledger lacks to the list. Null once the list is full. */
function accountFinder(accounts: LedgerAccount[], { accountId, nowMs }: Destination): (name: string) => string | null {
  const ids = new Map<string, string | null>([['', accountId]]);
  return (name) => {
    if (!ids.has(name)) {
      const found = accountNamed(accounts, name) ?? accountFirstNamed(accounts, name);
      const made = !found && accounts.length < MAX_ACCOUNTS ? newAccount(name, accounts, nowMs) : undefined;
      if (made) accounts.push(made);
      ids.set(name, (found ?? made)?.id ?? null);
    }
    return ids.get(name) ?? null;
  };
}

/** An id comes from its row's content and how many alike came before, so two devices that import one file agree. */
function idMaker(): (content: string) => string {
  const counts = new Map<string, number>();
  return (content) => {
    const count = counts.get(content) ?? 0;
    counts.set(content, count + 1);
    return `${shortHash(content)}_${count}`;
  };
}

/** Marks each row as new, already in the ledger, or refused. */
export function reviewOf(
  reading: Pick<ParsedFile, 'layout' | 'trades' | 'refused'>,
  destination: Destination,
): ImportReview {
  const { markets, nowMs } = destination;
  const accounts = [...destination.accounts];
  const [accountIdOf, idOf] = [accountFinder(accounts, destination), idMaker()];
  const rows = reading.refused.map((row): ReviewedRow => ({ ...row, status: 'refused' }));
  const refuse = (line: Line, error: RowError): void => void rows.push({ status: 'refused', line, error });

  const fromFile = new Map<LedgerTrade, FileTrade>();
  const exportedBy = reading.layout && exportFormatOf(reading.layout);
  const schema = exportedBy === 'legacy' ? undefined : TRADE_SCHEMA;
  for (const { row, content } of inOwnOrder(reading.trades)) {
    const market = markets.get(row.terms.fundCode);
    const terms = market && checkedTerms(row.terms, market);
    const accountId = accountIdOf(row.accountName);
    if (!terms) refuse(row.line, { of: 'fund', code: row.terms.fundCode });
    else if (typeof terms === 'string') refuse(row.line, { of: 'row', reason: terms });
    else if (accountId === null) refuse(row.line, { of: 'row', reason: 'tooManyAccounts' });
    else {
      const id = idOf(`${content} ${accountId}`);
      fromFile.set({ id, accountId, createdAt: nowMs + fromFile.size, importedAt: nowMs, schema, ...terms }, row);
    }
  }

  const unmatched = withoutAlreadyImported([...fromFile.keys()], destination);
  const added = new Set(unmatched.rows);
  function withdraw(trade: LedgerTrade, error: RowError): void {
    const row = fromFile.get(trade);
    if (row) refuse(row.line, error);
    fromFile.delete(trade);
    added.delete(trade);
  }

  // A trade that was imported and then edited into another row of this file keeps its id.
  const takenIds = new Set(destination.trades.map(({ id }) => id));
  for (const trade of added) while (takenIds.has(trade.id)) trade.id = idOf(trade.id);
  pairSwitches(fromFile, markets);

  const [newByFund, heldByFund, freeByFund] = [unmatched.rows, destination.trades, unmatched.free].map((all) =>
    groupBy(all, (trade) => trade.fundCode),
  );
  let duplicateCount = 0;
  for (const [code, market] of markets) {
    const [own = [], held = [], free = []] = [newByFund, heldByFund, freeByFund].map((byFund) => byFund.get(code));
    const duplicates = duplicatesOf({ rows: own, free }, held, market, !!exportedBy);
    duplicateCount += duplicates.size;
    if (!destination.takesDuplicates)
      duplicates.forEach((duplicate, trade) => withdraw(trade, { of: 'duplicate', ...duplicate }));
  }
  for (const [sell, posting] of refusedSells([...added], destination))
    withdraw(sell, { of: 'sell', posting, isOwn: posting.trade.id === sell.id });

  // A leg whose partner is not imported with it is a plain buy or sell.
  for (const [leg, partner] of switchLegs([...added])) {
    if (partner) continue;
    delete leg.switchId;
    if (leg.amount === null && leg.units === null && !leg.isSellAll) withdraw(leg, { of: 'row', reason: 'noFigure' });
  }

  fromFile.forEach(({ line }, trade) => {
    const isNew = added.has(trade);
    const warning = isNew ? warningOf(trade, markets.get(trade.fundCode)) : null;
    rows.push({ status: isNew ? 'new' : 'alreadyImported', line, trade, warning });
  });
  const trades = [...added];
  const usedIds = new Set(trades.map((trade) => trade.accountId));
  return {
    rows: rows.sort((a, b) => a.line.number - b.line.number),
    trades,
    duplicateCount,
    accounts: accounts.slice(destination.accounts.length).filter(({ id }) => usedIds.has(id)),
  };
}
