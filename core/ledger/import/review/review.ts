import { groupBy } from '../../../common/collections/groupBy';
import type { IsoDate } from '../../../common/dates';
import type { ReplayInputs } from '../../accounting/replay';
import { DEFAULT_ACCOUNT_ID, type LedgerAccount } from '../../model/account';
import { TRADE_SCHEMA, type LedgerTrade } from '../../model/trade';
import { savedVersion, deletedVersion, withChanges, type Version } from '../../sync/merge';
import { exportFormatOf } from '../exportCsv';
import type { Statement } from '../read/statement';
import type { Outcome, ReviewedRow } from '../rowOutcomes';
import type { Line } from '../sheet';
import { accountWithMost, assignAccounts, newIdGenerator } from './accounts';
import { joinOrdersInFile } from './confirmations';
import { contentOf, entriesOf, refuse, tradesOf, unsettled, type Entry } from './entries';
import { matchWithLedger } from './ledgerMatches';
import { settleSells, type ReinvestQuestion } from './sells';
import { pairSwitches, unpairLoneLegs } from './switches';
import { warningOf } from './warnings';

/** The ledger that a file is to join, and what the user has chosen. */
export interface Destination extends ReplayInputs {
  nowMs: number;
  marketDate: IsoDate | null;
  /** For the rows that name no account: the one that the user picked, and the one whose ledger they came from. */
  chosenAccountId?: string;
  viewedAccountId?: string;
  /** The rows which look counted already are trades of their own. */
  takesDuplicates?: boolean;
  wasReinvested?: (question: ReinvestQuestion) => boolean | undefined;
}

/** It concerns only some rows, which stay refused until it is answered. */
export type RowQuestion = { about: 'typeWord' | 'fundName'; text: string; rowCount: number } | ReinvestQuestion;

export interface ImportReview {
  /** In the file's order. */
  rows: ReviewedRow[];
  questions: RowQuestion[];
  /** What importing adds. */
  trades: LedgerTrade[];
  accounts: LedgerAccount[];
  /** What it does to trades that the ledger has. */
  updates: Version<LedgerTrade>[];
  /** The rows that look counted already, whether they are taken or not. */
  duplicateCount: number;
  /** Where the rows that name no account go, and the account that has most of them already. */
  accountId: string;
  accountWithMostId: string | undefined;
}

function wordQuestionsOf({ refused }: Statement): RowQuestion[] {
  const errors = refused.flatMap(({ error }) => (error.of === 'typeWord' || error.of === 'fundName' ? error : []));
  return [...groupBy(errors, ({ of, text }) => `${of} ${text}`).values()].map((own) => ({
    about: own[0].of,
    text: own[0].text,
    rowCount: own.length,
  }));
}

function updatesOf(entries: readonly Entry[]): Version<LedgerTrade>[] {
  const outcomes = entries.map(({ outcome }) => outcome).filter((outcome) => outcome?.status === 'updated');
  return outcomes.map(({ trade, isCancelled }) => (isCancelled ? deletedVersion(trade) : savedVersion(trade)));
}

function reviewedRows(statement: Statement, entries: readonly Entry[], { markets }: Destination): ReviewedRow[] {
  const rows: ReviewedRow[] = [];
  const add = (line: Line, outcome: Outcome): void => void rows.push({ key: rows.length, line, ...outcome });
  statement.refused.forEach(({ line, error }) => add(line, { status: 'refused', error }));
  statement.passedOver.forEach(({ line, reason }) => add(line, { status: 'passedOver', reason }));
  entries.forEach((entry) => {
    const { row, trade, outcome } = entry;
    add(row.line, outcome ?? { status: 'new', trade, warning: warningOf(entry, markets.get(trade.fundCode)) });
  });
  return rows.sort((a, b) => a.line.number - b.line.number);
}

/** Decides what importing would do with each row. */
export function reviewOf(statement: Statement, destination: Destination): ImportReview {
  const { markets, nowMs, marketDate, wasReinvested = () => undefined } = destination;
  const ledger = { ...destination, calendar: [...markets.values()].at(0)?.calendar ?? [] };
  const exportFormat = statement.layout && exportFormatOf(statement.layout);
  const isExport = !!exportFormat;
  const schema = exportFormat === 'legacy' ? undefined : TRADE_SCHEMA;
  const entries = entriesOf(statement.trades, markets, { nowMs, marketDate, isExport, schema });

  // In an export, or beside rows that name their accounts, a row with none is the default account's.
  const namesAccounts = isExport || statement.trades.some((row) => row.accountName);
  const accountWithMostId = accountWithMost(entries, ledger);
  const suggestedId = namesAccounts ? undefined : (destination.viewedAccountId ?? accountWithMostId);
  const accountId = destination.chosenAccountId ?? suggestedId ?? DEFAULT_ACCOUNT_ID;
  const accounts = assignAccounts(entries, destination.accounts, accountId, nowMs);
  const idOf = newIdGenerator();
  entries.forEach(
    ({ trade, row }) => (trade.id = idOf(`${contentOf(row)} ${trade.accountId}${row.voidError ? ' void' : ''}`)),
  );

  joinOrdersInFile(entries, ledger);
  const duplicates = matchWithLedger(entries, ledger, isExport);
  // A trade that was imported and then edited into another row of this file keeps its id.
  const storedIds = new Set(destination.trades.map(({ id }) => id));
  for (const { trade } of unsettled(entries)) while (storedIds.has(trade.id)) trade.id = idOf(trade.id);
  pairSwitches(entries, markets);
  if (!destination.takesDuplicates) duplicates.forEach((match, entry) => refuse(entry, { of: 'duplicate', match }));

  const withoutCancelled = withChanges(
    destination.trades,
    updatesOf(entries).filter(({ deleted }) => deleted),
  );
  const { questions, addedChoices, changedSells } = settleSells(
    entries,
    { ...ledger, trades: withoutCancelled },
    wasReinvested,
  );
  entries.push(...addedChoices);
  unpairLoneLegs(entries);

  const trades = tradesOf(unsettled(entries));
  const usedAccountIds = new Set(trades.map((trade) => trade.accountId));
  return {
    rows: reviewedRows(statement, entries, destination),
    questions: [...wordQuestionsOf(statement), ...questions],
    trades,
    accounts: accounts.filter(({ id }) => usedAccountIds.has(id)),
    updates: [...updatesOf(entries), ...changedSells.map(savedVersion)],
    duplicateCount: duplicates.size,
    accountId,
    accountWithMostId,
  };
}
